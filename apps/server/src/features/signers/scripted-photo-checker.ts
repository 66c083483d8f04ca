import type { RejectCode } from '@esign/domain';
import { readFile } from 'node:fs/promises';
import type { PhotoChecker } from './photo-check';

/** For the in-memory server: passes any photos, except a "selfie" that reads `reject:<code>`. */
export const scriptedPhotoChecker: PhotoChecker = {
  async check(paths) {
    const photos = { idPhoto: await readFile(paths.idPhoto), selfie: await readFile(paths.selfie) };
    const code = /^reject:(\w+)$/.exec(photos.selfie.toString())?.[1] as RejectCode | undefined;
    return { usable: true, rejectCode: code ?? null, photos };
  },
  close: async () => undefined
};
