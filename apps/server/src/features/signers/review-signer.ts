import { can, type ReviewSignerRequest } from '@esign/domain';
import type { Member } from '../../platform/http/caller';
import { currentCertificate, lockHolder } from '../certificates/certificate-store';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/storage/transaction';
import { decide } from './decide';
import { awaitsAdmin, isOpenToSubmission, visibleSigner, type LinkedSigner } from './find-signer';
import { approversOf } from './reviewers';

export async function mayApprove(services: Services, caller: Member, signer: LinkedSigner) {
  if (!can(caller.role, 'reviewIdentities') || !awaitsAdmin(signer)) return false;
  return (await approversOf(services, signer)).some(({ userId }) => userId === caller.userId);
}

/**
 * Any admin may reject a record until it has had a certificate. That frees an email that was
 * registered as the wrong person, and never changes the name behind a signature.
 */
export async function mayReject(services: Services, caller: Member, signer: LinkedSigner) {
  if (!can(caller.role, 'reviewIdentities') || isOpenToSubmission(signer)) return false;
  return (await currentCertificate(services, signer.id)) === undefined;
}

export function reviewSigner(
  services: Services,
  caller: Member,
  id: string,
  review: ReviewSignerRequest
): Promise<void> {
  return transact(services, async tx => {
    await lockHolder(tx, id);
    const signer = await visibleSigner(tx, caller, id);
    const isSameSubmission = (review.submissionId ?? signer.submissionId) === signer.submissionId;
    const isOpen =
      review.decision === 'approve' ? awaitsAdmin(signer) : await mayReject(tx, caller, signer);
    if (!isSameSubmission || !isOpen) throw new ApiError('review_not_open');

    const reviewer = { verifier: 'admin', reviewedBy: caller.userId } as const;
    if (review.decision === 'reject') {
      const rejection = { rejectCode: 'admin_rejected', rejectNote: review.reason } as const;
      return decide(tx, signer, {
        ...reviewer,
        ...rejection,
        keepsPhotos: review.keepPhotos ? 1 : 0
      });
    }
    if (!(await mayApprove(tx, caller, signer))) throw new ApiError('review_by_another_admin');
    return decide(tx, signer, reviewer);
  });
}
