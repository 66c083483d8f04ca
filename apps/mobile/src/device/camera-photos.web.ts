import { toByteArray } from 'base64-js';
import type { CameraPhotos } from '@/types/camera';

// In a browser a photo is a data URI, which leaves nothing behind.
export const cameraPhotos: CameraPhotos = {
  async uploadPart(uri) {
    const bytes = toByteArray(uri.slice(uri.indexOf(',') + 1));
    return new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
  },
  discard: () => undefined
};
