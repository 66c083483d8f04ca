import { can } from '@esign/domain';
import type { Member } from '../../platform/http/caller';
import { instant } from '../../platform/clock';
import { ApiError, invalidInput } from '../../platform/http/api-error';
import { hashToken } from '../../platform/keys/tokens';
import type { Services } from '../../platform/services';
import { isOpenToSubmission, signerByEmail } from './find-signer';
import { requireDrawable } from './open-record';
import { photosNeeded, readNationalId, type Person } from './personal-data';
import { missingPhotos, submitIdentity, type UploadedPhotos } from './submit-identity';
import type { SignerRow } from './tables';

/** Whoever may sign may register themselves. */
export function mayRegister({ role, email }: Member, signerEmail: string): boolean {
  return can(role, 'registerSigners') || (can(role, 'sign') && email === signerEmail);
}

const describes = (services: Services, signer: SignerRow, person: Person) =>
  signer.fullName === person.fullName &&
  signer.phone === person.phone &&
  readNationalId(services, signer) === person.nationalId;

/**
 * A member registers someone in person, or themselves. Under the same `idempotencyKey` they can
 * repeat that, and correct it until it is verified. Answers with the record's id.
 */
export async function registerSigner(
  services: Services,
  caller: Member,
  person: Person,
  uploads: UploadedPhotos,
  idempotencyKey?: string
): Promise<string> {
  const { companyId, userId } = caller;
  if (!mayRegister(caller, person.email)) throw new ApiError('role_forbidden');
  await requireDrawable({ fullName: person.fullName });

  const submissionKey = idempotencyKey ? hashToken(`${userId}:${idempotencyKey}`) : null;
  const isOwnTry = (signer: SignerRow) => !!submissionKey && signer.submissionKey === submissionKey;
  /** So that nobody takes over a record that is in use. */
  function requireReplaceable(signer: SignerRow | undefined) {
    if (!signer || isOpenToSubmission(signer)) return;
    if (signer.verification === 'verified' || !isOwnTry(signer))
      throw new ApiError('signer_exists');
  }

  const earlier = await signerByEmail(services, companyId, person.email);
  const isVerifiedAsAsked =
    earlier?.verification === 'verified' &&
    isOwnTry(earlier) &&
    describes(services, earlier, person);
  if (isVerifiedAsAsked) return earlier.id;
  requireReplaceable(earlier);
  const missing = missingPhotos(photosNeeded(earlier), uploads);
  if (Object.keys(missing).length > 0) throw invalidInput(missing);

  const isSelf = caller.email === person.email;
  // What was shown holds for the face in the selfie, and for no other.
  const stillShownAt = uploads.selfie ? null : earlier?.addressShownAt;
  return submitIdentity(services, {
    companyId,
    person,
    uploads,
    earlier,
    vouch(current) {
      requireReplaceable(current);
      return {
        submissionKey,
        submittedBy: userId,
        askedBy: isSelf ? current?.askedBy : userId,
        addressShownAt: isSelf ? instant(services.clock) : stillShownAt,
        linkChecks: 0
      };
    }
  });
}
