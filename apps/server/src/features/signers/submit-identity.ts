import { SIGNER_PHOTOS, type RejectCode, type SignerPhoto } from '@esign/domain';
import { rm, writeFile } from 'node:fs/promises';
import { instant } from '../../platform/clock';
import { invalidInput } from '../../platform/http/api-error';
import { enqueue } from '../../platform/jobs/job';
import type { Services } from '../../platform/services';
import { withNewFile, type NewFile } from '../../platform/storage/new-file';
import { newId } from '../../platform/storage/new-id';
import { transact, type Tx } from '../../platform/storage/transaction';
import { askRegistry } from './ask-registry';
import { changeIdentity } from './decide';
import { createRecord, lockRecord } from './open-record';
import {
  personColumns,
  readPhoto,
  removePhotos,
  sealPhoto,
  UNREGISTERED,
  type Person
} from './personal-data';
import { REGISTRY_TIMEOUT } from './registry';
import type { SignerRow } from './tables';

export type UploadedPhotos = Partial<Record<SignerPhoto, { path: string }>>;

interface Submission {
  companyId: string;
  person: Person;
  uploads: UploadedPhotos;
  /** The record as it was when the request came. Its photos stand in for those not uploaded. */
  earlier: SignerRow | undefined;
  /** Gets the locked record. Throws unless it may be written over, or says who is behind this. */
  vouch(current: SignerRow | undefined): Partial<SignerRow>;
}

export const missingPhotos = (needed: readonly SignerPhoto[], uploads: UploadedPhotos) =>
  Object.fromEntries(
    needed.filter(photo => !uploads[photo]).map(photo => [photo, 'required' as const])
  );

/** Checks the photos, stores the person, and starts their verification. Answers with their id. */
export async function submitIdentity(services: Services, submission: Submission): Promise<string> {
  const verdict = await checkPhotos(services, submission);
  if (!verdict.usable) throw invalidInput(verdict.problems);

  const submissionId = newId();
  const { photos, rejectCode } = verdict;
  const sealed = (photo: SignerPhoto) => sealPhoto(services, submissionId, photo, photos[photo]);
  const signerId = await withNewFile(services, sealed('idPhoto'), idPhoto =>
    withNewFile(services, sealed('selfie'), selfie =>
      transact(services, tx => save(tx, submission, { submissionId, idPhoto, selfie, rejectCode }))
    )
  );

  if (services.registry) {
    await askRegistry
      .run(services, { signerId, submissionId }, 1)
      .catch((err: unknown) => services.log.warn({ err }, 'the registry will be asked again'));
  }
  return signerId;
}

async function checkPhotos(services: Services, { uploads, earlier }: Submission) {
  const pathOf = (photo: SignerPhoto) => uploads[photo]?.path ?? services.files.tempPath();
  const paths = { idPhoto: pathOf('idPhoto'), selfie: pathOf('selfie') };
  const kept = SIGNER_PHOTOS.filter(photo => !uploads[photo]);
  try {
    for (const photo of kept) {
      const jpeg = earlier && (await readPhoto(services, earlier, photo));
      if (!jpeg) throw invalidInput({ [photo]: 'required' });
      await writeFile(paths[photo], jpeg, { mode: 0o600 });
    }
    return await services.photoChecker.check(paths);
  } finally {
    await Promise.all(kept.map(photo => rm(paths[photo], { force: true })));
  }
}

interface Checked extends Record<SignerPhoto, NewFile> {
  submissionId: string;
  rejectCode: RejectCode | null;
}

async function save(tx: Tx, { companyId, person, vouch }: Submission, checked: Checked) {
  const { submissionId, idPhoto, selfie, rejectCode } = checked;
  const current = await lockRecord(tx, companyId, person.email);
  const origin = vouch(current);
  const replaced = current ?? (await createRecord(tx, companyId, person));

  for (const photo of [idPhoto, selfie]) await photo.keep(tx);
  await removePhotos(tx, replaced);

  const now = instant(tx.clock);
  const { id, verifier } = await changeIdentity(tx, replaced, {
    ...UNREGISTERED,
    ...personColumns(tx, submissionId, person),
    ...origin,
    idPhotoKey: idPhoto.key,
    selfieKey: selfie.key,
    consentAt: now,
    mailId: null,
    ...(rejectCode
      ? { verification: 'rejected', rejectCode, decidedAt: now }
      : { verifier: tx.registry ? 'registry' : 'admin' })
  });

  if (verifier === 'registry') {
    // The request itself asks first. This is for an outage, or a crash before the answer.
    await enqueue(tx, askRegistry, { signerId: id, submissionId }, { delay: 2 * REGISTRY_TIMEOUT });
  }
  return id;
}
