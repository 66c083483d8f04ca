/** `biometrics` stands for a phone with several sensors, where the system picks one. */
export type BiometricMethod = 'face' | 'fingerprint' | 'iris' | 'biometrics';

export interface BiometricPromptWording {
  message: string;
  cancelLabel: string;
  /** The button that iOS adds after a failed try. An empty label hides it. */
  fallbackLabel: string;
}

/** `fallback`: the user asked for another way, or the sensor is locked or out of order. */
export type BiometricOutcome = 'passed' | 'cancelled' | 'fallback';

/** What this phone keeps to prove itself to one server, for one user. */
export interface DeviceKey {
  server: string;
  userId: string;
  email: string;
  deviceId: string;
  /** An Ed25519 secret key, in hex. */
  secretKey: string;
}
