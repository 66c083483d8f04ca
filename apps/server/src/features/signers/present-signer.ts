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
import { isInUse } from './delete-signer';
import { doubtsAbout } from './doubts';
import { isOpenToSubmission, visibleSigner, type LinkedSigner } from './find-signer';
import { photosNeeded, readNationalId } from './personal-data';
import { mayRegister } from './register-signer';
import { lastLinkSentAt } from './registration-links';
import { mayApprove, mayReject } from './review-signer';

export function presentSigner(signer: LinkedSigner, language: Language): Signer {
  const { id, fullName, email, verification, verifier, rejectCode, rejectNote, role } = signer;
  return {
    id,
    fullName,
    email,
    verification,
    awaiting: verification === 'pending' && verifier !== 'demo' ? (verifier ?? 'signer') : null,
    rejectReason: rejectCode && rejectMessage(rejectCode, language, rejectNote),
    isMember: role !== null,
    roleCanSign: role === null || can(role, 'sign')
  };
}

export async function signerDetail(
  services: Services,
  caller: Member,
  id: string,
  language: Language
): Promise<SignerDetail> {
  const signer = await visibleSigner(services, caller, id);
  const isRegistrar = mayRegister(caller, signer.email);
  const isReviewer = can(caller.role, 'reviewIdentities');
  const canSeePhotos = isReviewer && signer.selfieKey !== null;
  const nationalId = isRegistrar ? readNationalId(services, signer) : null;
  return {
    ...presentSigner(signer, language),
    rejectCode: signer.rejectCode,
    photosNeeded: photosNeeded(signer),
    verifiedBy: signer.verification === 'verified' ? signer.verifier : null,
    phone: isRegistrar ? signer.phone : null,
    maskedNationalId: nationalId && maskNationalId(nationalId),
    consentAt: signer.consentAt,
    linkSentAt: await lastLinkSentAt(services, id),
    submissionId: signer.submissionId,
    doubts: canSeePhotos ? await doubtsAbout(services, signer) : null,
    canSeePhotos,
    canApprove: await mayApprove(services, caller, signer),
    canReject: await mayReject(services, caller, signer),
    canResubmit: isRegistrar && isOpenToSubmission(signer),
    canDelete: isReviewer && !(await isInUse(services, id))
  };
}
