import { PROOF_MINUTES, type Proof } from '@esign/domain';
import { instant, MINUTE } from '../../platform/clock';
import { ApiError } from '../../platform/http/api-error';
import { hashToken, newToken } from '../../platform/keys/tokens';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/storage/transaction';
import type { Member } from '../../platform/http/caller';

export type ProofMethod = 'otp' | 'biometric';

/** What a challenge was asked for, and so what its proof will cover. */
export interface SigningScope {
  companyId: string;
  documentIds: string[];
}

/** A proof, and the name that the caller gave to the request that brings it. */
export interface ProofUse {
  proof: string;
  attemptId?: string;
}

export interface HeldProof {
  method: ProofMethod;
  inBatch: boolean;
  covers(documentId: string): boolean;
  hold(tx: Tx): Promise<void>;
}

export async function issueProof(
  tx: Tx,
  userId: string,
  { companyId, documentIds }: SigningScope,
  method: ProofMethod
): Promise<Proof> {
  const proof = newToken();
  const expiresAt = instant(tx.clock, PROOF_MINUTES * MINUTE);
  const row = { userId, companyId, documentIds: JSON.stringify(documentIds), method, expiresAt };
  await tx.db
    .insertInto('proofs')
    .values({ ...row, hash: hashToken(proof) })
    .execute();
  return { proof, expiresAt };
}

/** The proof, if it is this member's, in this company, and has not run out. */
export async function requireProof(
  { db, clock }: Services,
  member: Member,
  { proof, attemptId }: ProofUse
): Promise<HeldProof> {
  const row = await db
    .selectFrom('proofs')
    .select(['documentIds', 'method'])
    .where('hash', '=', hashToken(proof))
    .where('userId', '=', member.userId)
    .where('companyId', '=', member.companyId)
    .where('expiresAt', '>', instant(clock))
    .executeTakeFirst();
  if (!row) throw new ApiError('proof_invalid');

  const documentIds = JSON.parse(row.documentIds) as string[];
  return {
    method: row.method,
    inBatch: new Set(documentIds).size > 1,
    covers: documentId => documentIds.includes(documentId),
    hold: tx => holdProof(tx, { proof, attemptId })
  };
}

/** Throws unless the proof still stands for this request. It then does until the transaction ends. */
async function holdProof(tx: Tx, { proof, attemptId }: ProofUse): Promise<void> {
  const row = await tx.db
    .selectFrom('proofs')
    .select('settledAttempts')
    .where('hash', '=', hashToken(proof))
    .$if(tx.dialect === 'postgres', query => query.forShare())
    .executeTakeFirst();
  if (!row) throw new ApiError('proof_invalid');
  if (attemptId && row.settledAttempts.split(' ').includes(attemptId)) {
    throw new ApiError('signing_stopped');
  }
}

/**
 * Once this answers, that request stores nothing more, whether it is running or has yet to arrive:
 * its proof is among those marked here, and the update waits for a transaction that holds it.
 */
export async function settleAttempt({ db }: Services, member: Member, attemptId: string) {
  await db
    .updateTable('proofs')
    .set(eb => ({ settledAttempts: eb('settledAttempts', '||', `${attemptId} `) }))
    .where('userId', '=', member.userId)
    .where('companyId', '=', member.companyId)
    .execute();
}
