import { can, type RejectCode, type SignerPhoto } from '@esign/domain';
import { canDrawName } from '@esign/pades/names';
import type { Member } from '../../platform/http/caller';
import { instant } from '../../platform/clock';
import { ApiError, invalidInput } from '../../platform/http/api-error';
import { enqueue } from '../../platform/jobs/job';
import type { Services } from '../../platform/services';
import { removeFileJob, withNewFile, type NewFile } from '../../platform/storage/new-file';
import { newId } from '../../platform/storage/new-id';
import { lock, transact, type Tx } from '../../platform/storage/transaction';
import { askRegistry } from './ask-registry';
import { signerByEmail } from './find-signer';
import { personColumns, sealPhoto, type Person } from './personal-data';
import { REGISTRY_TIMEOUT } from './registry';

/** Whoever may sign may register themselves. */
export function mayRegister({ role, email }: Member, signerEmail: string): boolean {
  return can(role, 'registerSigners') || (can(role, 'sign') && email === signerEmail);
}

/** Registers a person, or submits a rejected one again, and answers with the record's id. */
export async function registerSigner(
  services: Services,
  caller: Member,
  person: Person,
  photoPaths: Record<SignerPhoto, string>
): Promise<string> {
  if (!mayRegister(caller, person.email)) throw new ApiError('role_forbidden');
  if (!(await canDrawName(person.fullName))) throw invalidInput({ fullName: 'name_not_drawable' });
  await rejectedRecord(services, caller, person.email);

  const verdict = await services.photoChecker.check(photoPaths);
  if (!verdict.usable) throw invalidInput(verdict.problems);

  const submissionId = newId();
  const { photos, rejectCode } = verdict;
  const sealed = (photo: SignerPhoto) => sealPhoto(services, submissionId, photo, photos[photo]);
  const signerId = await withNewFile(services, sealed('idPhoto'), idPhoto =>
    withNewFile(services, sealed('selfie'), selfie =>
      transact(services, tx =>
        save(tx, caller, { submissionId, person, idPhoto, selfie, rejectCode })
      )
    )
  );

  if (services.registry) {
    await askRegistry
      .run(services, { signerId, submissionId }, 1)
      .catch((err: unknown) => services.log.warn({ err }, 'the registry will be asked again'));
  }
  return signerId;
}

/** Only a rejected record can be written over, so nobody takes over one that is in use. */
async function rejectedRecord(services: Services, { companyId }: Member, email: string) {
  const existing = await signerByEmail(services, companyId, email);
  if (existing && existing.verification !== 'rejected') throw new ApiError('signer_exists');
  return existing;
}

interface Submission {
  submissionId: string;
  person: Person;
  idPhoto: NewFile;
  selfie: NewFile;
  rejectCode: RejectCode | null;
}

async function save(tx: Tx, caller: Member, submission: Submission) {
  const { submissionId, person, idPhoto, selfie, rejectCode } = submission;
  await lock(tx, `signer-email:${caller.companyId}:${person.email}`);
  const replaced = await rejectedRecord(tx, caller, person.email);

  const now = instant(tx.clock);
  const verifier = tx.registry ? 'registry' : 'admin';
  const columns = {
    ...personColumns(tx, submissionId, person),
    idPhotoKey: idPhoto.key,
    selfieKey: selfie.key,
    submittedBy: caller.userId,
    consentAt: now,
    verification: rejectCode ? 'rejected' : 'pending',
    verifier: rejectCode ? null : verifier,
    decidedAt: rejectCode ? now : null,
    reviewedBy: null,
    rejectCode,
    rejectNote: null
  } as const;
  const id = replaced?.id ?? newId();
  await tx.db
    .insertInto('signers')
    .values({ ...columns, id, companyId: caller.companyId })
    .onConflict(conflict => conflict.column('id').doUpdateSet(columns))
    .execute();

  for (const photo of [idPhoto, selfie]) await photo.keep(tx);
  for (const key of [replaced?.idPhotoKey, replaced?.selfieKey]) {
    if (key) await enqueue(tx, removeFileJob, key);
  }

  if (columns.verifier === 'registry') {
    // The request itself asks first. This is for an outage, or a crash before the answer.
    await enqueue(tx, askRegistry, { signerId: id, submissionId }, { delay: 2 * REGISTRY_TIMEOUT });
  }
  return id;
}
