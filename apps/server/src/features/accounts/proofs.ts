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

export interface HeldProof {
  method: ProofMethod;
  covers(documentId: string): boolean;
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
  proof: string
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
  return { method: row.method, covers: documentId => documentIds.includes(documentId) };
}
