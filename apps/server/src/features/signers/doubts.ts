import { isPlausibleNationalId, type SignerDetail } from '@esign/domain';
import type { Services } from '../../platform/services';
import { isSameName, nationalIdPrint, readNationalId } from './personal-data';
import type { SignerRow } from './tables';

/** What a reviewer cannot see in the photos. None of it refuses anyone by itself. */
export async function doubtsAbout(
  services: Services,
  signer: SignerRow
): Promise<SignerDetail['doubts']> {
  const nationalId = readNationalId(services, signer);
  if (!nationalId) return null;

  const print = nationalIdPrint(services, nationalId);
  const candidates = await services.db
    .selectFrom('signers')
    .select(['fullName', 'submissionId', 'sealedNationalId'])
    .where('companyId', '=', signer.companyId)
    .where(row => row('nationalIdPrint', '=', print).or('nationalIdPrint', 'is', null))
    .where('sealedNationalId', 'is not', null)
    .execute();
  const otherNames = candidates
    .filter(other => readNationalId(services, other) === nationalId)
    .map(other => other.fullName)
    .filter(name => !isSameName(name, signer.fullName));
  return {
    impossibleId: !isPlausibleNationalId(nationalId),
    sameIdAs: [...new Set(otherNames)].sort(),
    invitedAs: signer.invitedAs
  };
}
