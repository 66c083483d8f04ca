import type { OtpChallenge, Proof } from '@esign/domain';
import type { Services } from '../../../platform/services';
import type { Member } from '../../../platform/http/caller';
import { issueProof, type SigningScope } from '../proofs';
import { userKey } from '../users';
import { sendOtp } from './send-otp';
import { redeemOtp } from './verify-otp';

/** The documents are not looked at here: signing each one says what is wrong with it. */
export function sendSigningOtp(
  services: Services,
  { userId, email, companyId, companyName }: Member,
  documentIds: string[]
): Promise<OtpChallenge> {
  const count = new Set(documentIds).size;
  return sendOtp(services, {
    holder: userKey(userId),
    purpose: 'sign',
    scope: JSON.stringify({ companyId, documentIds } satisfies SigningScope),
    email,
    reason: {
      id: `Kode ini untuk menandatangani ${count} dokumen di ${companyName}.`,
      en: `It signs ${count} ${count === 1 ? 'document' : 'documents'} at ${companyName}.`
    }
  });
}

export function verifySigningOtp(
  services: Services,
  { userId }: Member,
  answer: { challengeId: string; code: string }
): Promise<Proof> {
  return redeemOtp(services, { ...answer, holder: userKey(userId), purpose: 'sign' }, (tx, scope) =>
    issueProof(tx, userId, JSON.parse(scope) as SigningScope, 'otp')
  );
}
