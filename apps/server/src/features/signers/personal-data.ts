import { foldForSearch, type RegisterSignerRequest, type SignerPhoto } from '@esign/domain';
import type { Services } from '../../platform/services';
import type { SignerRow } from './tables';

export type Person = Omit<RegisterSignerRequest, 'consent'>;

const PHOTO_COLUMNS = { idPhoto: 'idPhotoKey', selfie: 'selfieKey' } as const;

/** The columns that describe the person, as one submission gives them. */
export function personColumns({ vault }: Services, submissionId: string, person: Person) {
  return {
    submissionId,
    fullName: person.fullName,
    email: person.email,
    phone: person.phone,
    searchText: `${foldForSearch(person.fullName)} ${person.email}`,
    sealedNationalId: vault.seal(`national-id:${submissionId}`, person.nationalId)
  };
}

export function readNationalId({ vault }: Services, signer: SignerRow): string {
  return vault.open(`national-id:${signer.submissionId}`, signer.sealedNationalId).toString();
}

export function sealPhoto(
  { vault }: Services,
  submissionId: string,
  photo: SignerPhoto,
  jpeg: Uint8Array
): Buffer {
  return vault.seal(`${photo}:${submissionId}`, jpeg);
}

export async function readPhoto({ files, vault }: Services, signer: SignerRow, photo: SignerPhoto) {
  const key = signer[PHOTO_COLUMNS[photo]];
  return key ? vault.open(`${photo}:${signer.submissionId}`, await files.read(key)) : undefined;
}
