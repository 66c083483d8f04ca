/** What differs between a phone and a browser about the photos that the camera hands over. */
export interface CameraPhotos {
  /** What to append to a `FormData` to upload the photo. */
  uploadPart(uri: string): Promise<Blob>;
  discard(uri: string): void;
  /** Absent in a browser, whose settings a page cannot open. */
  openSettings?: () => Promise<void>;
}
