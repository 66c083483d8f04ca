import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: string;
    email: string;
    fullName: string;
    phone: string;
    passwordHash: string;
    passwordChangedAt: string;
    failedLogins: Generated<number>;
    lockedUntil: string | null;
    createdAt: string;
  };
  /** A session is the chain of tokens that one sign-in leads to. */
  sessionTokens: {
    hash: string;
    kind: 'access' | 'refresh';
    sessionId: string;
    userId: string;
    expiresAt: string;
    usedAt: string | null;
    /** On the refresh token spent last: what its holder may repeat that call with. */
    retryKeyHash: string | null;
  };
  accountLinks: {
    hash: string;
    purpose: 'invite' | 'reset';
    /** The membership that is offered, or the user whose password is reset. */
    subjectId: string;
    createdAt: string;
    expiresAt: string;
    /** A used link opens nothing. It is kept to tell its holder that it did its work. */
    usedAt: string | null;
  };
  drawnSignatures: { ownerId: string; sealedStrokes: Uint8Array };
  otpChallenges: {
    id: string;
    holder: string;
    purpose: 'sign' | 'enrol';
    scope: string;
    codeHash: string;
    state: 'open' | 'used' | 'replaced';
    /** Wrong codes entered. */
    attempts: Generated<number>;
    createdAt: string;
    expiresAt: string;
  };
  devices: { id: string; userId: string; publicKey: string; createdAt: string };
  deviceChallenges: {
    id: string;
    deviceId: string;
    purpose: 'login' | 'sign';
    scope: string;
    nonce: string;
    expiresAt: string;
  };
  proofs: {
    hash: string;
    userId: string;
    companyId: string;
    documentIds: string;
    method: 'otp' | 'biometric';
    /** The sign requests that may no longer use it, each followed by a space. */
    settledAttempts: Generated<string>;
    expiresAt: string;
  };
}
