/**
 * Names a file on the device; the bytes behind a key never change. Keys are stored instead of
 * paths because iOS moves the app's folder with each update.
 */
export type FileKey = `drafts/${string}` | `downloads/${string}`;

export interface FileStore {
  has(key: FileKey): Promise<boolean>;
  write(key: FileKey, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  readBytes(key: FileKey): Promise<Uint8Array<ArrayBuffer>>;
  readText(key: FileKey): Promise<string>;
  /** Every download whose key starts with this. */
  list(keyStart: FileKey): FileKey[];
  /** Removes every file whose key starts with this. */
  remove(keyStart: FileKey): Promise<void>;
  /** What to append to a `FormData` to upload the file. */
  uploadPart(key: FileKey): Promise<Blob>;
  /** Opens the share sheet; a browser saves the file. */
  share(key: FileKey, fileName: string): Promise<void>;
  /** Removes downloads and whatever the picker and the camera left behind. Drafts stay. */
  clearCaches(): Promise<void>;
  /** Removes everyone's drafts as well. */
  clear(): Promise<void>;
}
