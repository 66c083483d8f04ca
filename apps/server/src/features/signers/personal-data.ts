import {
  foldForSearch,
  SIGNER_PHOTOS,
  type RegisterSignerRequest,
  type RejectCode,
  type SignerPhoto
} from '@esign/domain';
import { enqueue } from '../../platform/jobs/job';
import type { Services } from '../../platform/services';
import { removeFileJob } from '../../platform/storage/new-file';
import type { Tx } from '../../platform/storage/transaction';
import type { SignerRow } from './tables';

export type Person = Omit<RegisterSignerRequest, 'consent'>;

const PHOTO_COLUMNS = { idPhoto: 'idPhotoKey', selfie: 'selfieKey' } as const;

/** A record without a submission, or anything that was concluded from one. */
export const UNREGISTERED = {
  invitedAs: null,
  phone: null,
  sealedNationalId: null,
  nationalIdPrint: null,
  idPhotoKey: null,
  selfieKey: null,
  consentAt: null,
  submissionKey: null,
  submittedBy: null,
  verification: 'pending',
  verifier: null,
  reviewedBy: null,
  decidedAt: null,
  rejectCode: null,
  rejectNote: null,
  keepsPhotos: 0,
  addressShownAt: null,
  wrongIdTries: 0
} satisfies Partial<SignerRow>;

export const isSameName = (a: string, b: string) => foldForSearch(a) === foldForSearch(b);

export const nameColumns = ({ fullName, email }: Pick<Person, 'fullName' | 'email'>) => ({
  fullName,
  email,
  searchText: `${foldForSearch(fullName)} ${email}`
});

/** The columns that describe the person, as one submission gives them. */
export function personColumns(services: Services, submissionId: string, person: Person) {
  return {
    ...nameColumns(person),
    submissionId,
    phone: person.phone,
    sealedNationalId: services.vault.seal(`national-id:${submissionId}`, person.nationalId),
    nationalIdPrint: nationalIdPrint(services, person.nationalId)
  };
}

export const nationalIdPrint = ({ vault }: Services, nationalId: string) =>
  vault.fingerprint('national-id', nationalId);

export function readNationalId(
  { vault }: Services,
  { submissionId, sealedNationalId }: Pick<SignerRow, 'submissionId' | 'sealedNationalId'>
): string | null {
  return sealedNationalId && vault.open(`national-id:${submissionId}`, sealedNationalId).toString();
}

export function sealPhoto(
  { vault }: Services,
  submissionId: string,
  photo: SignerPhoto,
  jpeg: Uint8Array
): Buffer {
  return vault.seal(`${photo}:${submissionId}`, jpeg);
}

export async function readPhoto(
  { files, vault }: Pick<Services, 'files' | 'vault'>,
  signer: SignerRow,
  photo: SignerPhoto
) {
  const key = signer[PHOTO_COLUMNS[photo]];
  return key ? vault.open(`${photo}:${signer.submissionId}`, await files.read(key)) : undefined;
}

/** Call it in the transaction that takes the keys out of the row. */
export async function removePhotos(tx: Tx, { idPhotoKey, selfieKey }: SignerRow): Promise<void> {
  for (const key of [idPhotoKey, selfieKey]) if (key) await enqueue(tx, removeFileJob, key);
}

const AT_FAULT: Record<RejectCode, readonly SignerPhoto[]> = {
  selfie_no_face: ['selfie'],
  selfie_several_faces: ['selfie'],
  selfie_too_far: ['selfie'],
  selfie_not_live: ['selfie'],
  card_no_face: ['idPhoto'],
  faces_differ: SIGNER_PHOTOS,
  admin_rejected: SIGNER_PHOTOS,
  registry_mismatch: [],
  address_not_shown: []
};

/** What the next submission must bring: the photos that are missing, or were at fault. */
export function photosNeeded(signer: SignerRow | undefined): SignerPhoto[] {
  const atFault = signer?.rejectCode && !signer.keepsPhotos ? AT_FAULT[signer.rejectCode] : [];
  return SIGNER_PHOTOS.filter(photo => !signer?.[PHOTO_COLUMNS[photo]] || atFault.includes(photo));
}
