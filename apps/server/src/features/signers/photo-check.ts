import { LIMITS, type FieldProblem, type RejectCode, type SignerPhoto } from '@esign/domain';
import type { UploadRule } from '../../platform/http/multipart';

export const PHOTO_UPLOAD: UploadRule<SignerPhoto> = {
  files: { idPhoto: LIMITS.photoBytes, selfie: LIMITS.photoBytes },
  tooLarge: 'photo_too_large'
};

export type Photos = Record<SignerPhoto, Uint8Array>;

export type PhotoVerdict =
  | { usable: false; problems: Partial<Record<SignerPhoto, FieldProblem>> }
  /** `photos` are upright JPEGs without metadata. A null `rejectCode` is a pass. */
  | { usable: true; rejectCode: RejectCode | null; photos: Photos };

/** Decides whether a selfie shows one live face, and whether that is the face on the card. */
export interface PhotoChecker {
  /** Takes the paths of the uploads, so that those waiting their turn take no memory. */
  check(paths: Record<SignerPhoto, string>): Promise<PhotoVerdict>;
  close(): Promise<void>;
}

declare module '../../platform/services' {
  interface Services {
    photoChecker: PhotoChecker;
  }
}
