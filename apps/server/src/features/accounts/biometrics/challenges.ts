import { biometricMessage, type BiometricChallenge, type Proof, type Session } from '@esign/domain';
import { createPublicKey, randomUUID, verify } from 'node:crypto';
import { instant, MINUTE } from '../../../platform/clock';
import { ApiError } from '../../../platform/http/api-error';
import { newToken } from '../../../platform/keys/tokens';
import type { Services } from '../../../platform/services';
import { transact, type Tx } from '../../../platform/storage/transaction';
import type { Member } from '../../../platform/http/caller';
import { refuseIfLocked } from '../check-password';
import { issueProof, type SigningScope } from '../proofs';
import { startSession } from '../sessions';
import { lockUser, type UserRow } from '../users';

const LIFETIME = 2 * MINUTE;
const NOTHING_TO_SIGN: SigningScope = { companyId: '', documentIds: [] };

interface Answer {
  challengeId: string;
  signature: string;
}

/** A challenge to sign in with, or, given a member and their documents, to sign those. */
export function challengeDevice(
  services: Services,
  deviceId: string,
  signing?: { member: Member; documentIds: string[] }
): Promise<BiometricChallenge> {
  return transact(services, async tx => {
    const device = await tx.db
      .selectFrom('devices')
      .select('userId')
      .where('id', '=', deviceId)
      .executeTakeFirst();
    if (!device || (signing && signing.member.userId !== device.userId)) {
      throw new ApiError('biometric_rejected');
    }
    const scope: SigningScope = signing
      ? { companyId: signing.member.companyId, documentIds: signing.documentIds }
      : NOTHING_TO_SIGN;
    const id = randomUUID();
    const terms = { nonce: newToken(), expiresAt: instant(tx.clock, LIFETIME) };
    const purpose = signing ? 'sign' : 'login';
    await tx.db
      .insertInto('deviceChallenges')
      .values({ ...terms, id, deviceId, purpose, scope: JSON.stringify(scope) })
      .execute();
    return { ...terms, challengeId: id };
  });
}

function isSignedBy(publicKey: string, message: string, signature: string): boolean {
  const x = Buffer.from(publicKey, 'hex').toString('base64url');
  const key = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } });
  return verify(null, Buffer.from(message), key, Buffer.from(signature, 'hex'));
}

/** Spends the challenge whatever the answer, and runs `grant` if its device signed it. */
async function redeemChallenge<T extends object>(
  services: Services,
  purpose: 'login' | 'sign',
  { challengeId, signature }: Answer,
  grant: (tx: Tx, user: UserRow, scope: SigningScope) => Promise<T | undefined>
): Promise<T> {
  const granted = await transact(services, async tx => {
    const found = await tx.db
      .selectFrom('deviceChallenges')
      .innerJoin('devices', 'devices.id', 'deviceChallenges.deviceId')
      .select(['userId', 'publicKey', 'nonce', 'scope'])
      .where('deviceChallenges.id', '=', challengeId)
      .where('purpose', '=', purpose)
      .where('expiresAt', '>', instant(tx.clock))
      .executeTakeFirst();
    if (!found) return undefined;

    const user = await lockUser(tx, found.userId);
    const { numDeletedRows } = await tx.db
      .deleteFrom('deviceChallenges')
      .where('id', '=', challengeId)
      .executeTakeFirstOrThrow();
    const scope = JSON.parse(found.scope) as SigningScope;
    const { documentIds } = scope;
    const message = biometricMessage({ purpose, challengeId, nonce: found.nonce, documentIds });
    const genuine = numDeletedRows > 0 && isSignedBy(found.publicKey, message, signature);
    return genuine ? grant(tx, user, scope) : undefined;
  });
  if (!granted) throw new ApiError('biometric_rejected');
  return granted;
}

export const loginWithDevice = (services: Services, answer: Answer): Promise<Session> =>
  redeemChallenge(services, 'login', answer, (tx, user) => {
    refuseIfLocked(tx, user);
    return startSession(tx, user);
  });

export const proveWithDevice = (
  services: Services,
  member: Member,
  answer: Answer
): Promise<Proof> =>
  redeemChallenge(services, 'sign', answer, async (tx, { id }, scope) =>
    id === member.userId ? issueProof(tx, id, scope, 'biometric') : undefined
  );
