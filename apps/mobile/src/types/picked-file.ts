export interface PickedFile {
  name: string;
  /** Null for a file over the limit, which is never read. */
  read: () => Promise<Uint8Array<ArrayBuffer> | null>;
}
