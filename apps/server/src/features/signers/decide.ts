import type { RejectCode, Verifier } from '@esign/domain';
import { issueUnlessFresh } from '../certificates/certificate-store';
import { instant } from '../../platform/clock';
import type { Tx } from '../../platform/storage/transaction';
import type { SignerRow } from './tables';

interface Decision {
  verifier: Verifier;
  reviewedBy?: string;
  /** Absent for a pass. */
  rejectCode?: RejectCode;
  rejectNote?: string;
}

/** Ends the verification, and issues a certificate that was waiting for it. Lock the holder first. */
export async function decide(tx: Tx, signer: SignerRow, decision: Decision): Promise<void> {
  const isVerified = decision.rejectCode === undefined;
  await tx.db
    .updateTable('signers')
    .set({
      ...decision,
      verification: isVerified ? 'verified' : 'rejected',
      decidedAt: instant(tx.clock),
      certificateRequestedAt: null
    })
    .where('id', '=', signer.id)
    .execute();
  if (isVerified && signer.certificateRequestedAt) await issueUnlessFresh(tx, signer);
}
