import type { BiometricMethod, BiometricOutcome } from '@/types/biometrics';

// A browser has no biometrics, so it always signs with an emailed code.

export function findBiometricMethod(): Promise<BiometricMethod | null> {
  return Promise.resolve(null);
}

export function promptBiometrics(): Promise<BiometricOutcome> {
  return Promise.resolve('fallback');
}
