import {
  can,
  maskNationalId,
  rejectMessage,
  type Language,
  type Signer,
  type SignerDetail
} from '@esign/domain';
import type { Member } from '../../platform/http/caller';
import type { Services } from '../../platform/services';
import { visibleSigner, type LinkedSigner } from './find-signer';
import { readNationalId } from './personal-data';
import { mayRegister } from './register-signer';
import { mayApprove, mayReject } from './review-signer';

export function presentSigner(signer: LinkedSigner, language: Language): Signer {
  const { id, fullName, email, verification, rejectCode, rejectNote, userId } = signer;
  const rejectReason = rejectCode && rejectMessage(rejectCode, language, rejectNote);
  return { id, fullName, email, verification, rejectReason, isMember: userId !== null };
}

export async function signerDetail(
  services: Services,
  caller: Member,
  id: string,
  language: Language
): Promise<SignerDetail> {
  const signer = await visibleSigner(services, caller, id);
  const { verification, verifier } = signer;
  const isRegistrar = mayRegister(caller, signer.email);
  return {
    ...presentSigner(signer, language),
    rejectCode: signer.rejectCode,
    awaiting: verification === 'pending' && verifier !== 'demo' ? verifier : null,
    verifiedBy: verification === 'verified' ? verifier : null,
    phone: isRegistrar ? signer.phone : null,
    maskedNationalId: isRegistrar ? maskNationalId(readNationalId(services, signer)) : null,
    consentAt: signer.consentAt,
    submissionId: signer.submissionId,
    canSeePhotos: can(caller.role, 'reviewIdentities') && signer.selfieKey !== null,
    canApprove: await mayApprove(services, caller, signer),
    canReject: await mayReject(services, caller, signer),
    canResubmit: isRegistrar && verification === 'rejected'
  };
}
