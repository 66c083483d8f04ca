import { resubmitSignerRequest, SIGNER_PHOTOS, type SignerPhoto } from '@esign/domain';
import { instant } from '../../platform/clock';
import { ApiError, InvalidInput, problemsOf } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { requireDrawable } from './open-record';
import { isSameName, photosNeeded, readNationalId } from './personal-data';
import { missingPhotos, submitIdentity, type UploadedPhotos } from './submit-identity';
import type { SignerRow } from './tables';

/** How often one invitation may run the photo check, over all the links that follow from it. */
export const MAX_LINK_CHECKS = 8;

/** Photos that someone else sent prove nothing about the link's holder, who must bring their own. */
export const photosNeededByLink = (signer: SignerRow): readonly SignerPhoto[] =>
  signer.addressShownAt ? photosNeeded(signer) : SIGNER_PHOTOS;

/** False if that would pass the limit. */
async function countChecks({ db }: Services, id: string, change: 1 | -1): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('signers')
    .set(row => ({ linkChecks: row('linkChecks', '+', change) }))
    .where('id', '=', id)
    .where('linkChecks', '<=', MAX_LINK_CHECKS - change)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** The holder of a link registers themselves, on a record that `isOpenToLink`. */
export async function registerThroughLink(
  services: Services,
  earlier: SignerRow,
  typed: object,
  uploads: UploadedPhotos
): Promise<void> {
  const { id, companyId, email, fullName } = earlier;
  const { data, error } = resubmitSignerRequest.safeParse({ fullName, ...typed });
  const problems = { ...problemsOf(error), ...missingPhotos(photosNeededByLink(earlier), uploads) };
  if (!data || Object.keys(problems).length > 0) throw new InvalidInput(problems);
  await requireDrawable({ fullName: data.fullName });

  // Either may be a correction, or a stranger at a mistyped address.
  const idGivenInPerson = earlier.addressShownAt ? null : readNationalId(services, earlier);
  const isAsExpected =
    isSameName(fullName, data.fullName) && (idGivenInPerson ?? data.nationalId) === data.nationalId;
  const invitedAs = earlier.invitedAs ?? (isAsExpected ? null : fullName);
  function vouch(current: SignerRow | undefined) {
    if (current?.submissionId !== earlier.submissionId) throw new ApiError('signer_exists');
    return { addressShownAt: instant(services.clock), invitedAs };
  }

  const person = { ...data, email };
  if (!(await countChecks(services, id, 1))) throw new ApiError('photo_checks_spent');
  try {
    await submitIdentity(services, { companyId, person, uploads, earlier, vouch });
  } catch (failure) {
    const wasNotRun = failure instanceof ApiError && failure.code === 'identity_check_busy';
    if (wasNotRun) await countChecks(services, id, -1);
    throw failure;
  }
}
