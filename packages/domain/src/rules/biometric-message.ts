export interface BiometricChallengeTerms {
  purpose: 'sign' | 'login';
  challengeId: string;
  nonce: string;
  /** Empty for a sign-in. */
  documentIds: readonly string[];
}

/**
 * The text whose UTF-8 bytes a device key signs (Ed25519). The phone builds it from what the user
 * agreed to and the server from what it stored, so a signature serves no other purpose.
 */
export function biometricMessage(terms: BiometricChallengeTerms): string {
  const documents = [...new Set(terms.documentIds)].sort();
  return ['esign-biometric-1', terms.purpose, terms.challengeId, terms.nonce, ...documents].join(
    '\n'
  );
}
