import type { RejectCode, Verifier } from '@esign/domain';
import { issueUnlessFresh } from '../certificates/certificate-store';
import { instant } from '../../platform/clock';
import { enqueue } from '../../platform/jobs/job';
import type { Tx } from '../../platform/storage/transaction';
import { awaitsAdmin } from './find-signer';
import { mailRejection, mailReviewers } from './mails';
import { personChanged } from './person-changed';
import type { SignerRow } from './tables';

/** Every change of an identity goes through here, so that everyone hears. Lock the holder first. */
export async function changeIdentity(tx: Tx, before: SignerRow, columns: Partial<SignerRow>) {
  const signer = await tx.db
    .updateTable('signers')
    .set(columns)
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const { companyId, email, verification, rejectCode, submissionId } = signer;

  if (awaitsAdmin(signer) && !awaitsAdmin(before)) await mailReviewers(tx, signer);
  // An address whose reader seems to be someone else is offered no other way in.
  if (rejectCode && rejectCode !== 'address_not_shown') await mailRejection(tx, signer, rejectCode);
  const verifiedSubmission = verification === 'verified' ? submissionId : undefined;
  await enqueue(tx, personChanged, { companyId, email, verifiedSubmission });
  return signer;
}

interface Decision {
  verifier: Verifier | null;
  reviewedBy?: string;
  /** Absent for a pass. */
  rejectCode?: RejectCode;
  rejectNote?: string;
  keepsPhotos?: number;
}

/** Ends the verification, and issues a certificate that was waiting for it. Lock the holder first. */
export async function decide(tx: Tx, signer: SignerRow, decision: Decision): Promise<void> {
  const isVerified = decision.rejectCode === undefined;
  await changeIdentity(tx, signer, {
    ...decision,
    verification: isVerified ? 'verified' : 'rejected',
    decidedAt: instant(tx.clock),
    certificateRequestedAt: null,
    // An admin who rejects asks for another try.
    ...(decision.reviewedBy && { linkChecks: 0 })
  });
  if (isVerified && signer.certificateRequestedAt) await issueUnlessFresh(tx, signer);
}
