import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError
} from 'expo-local-authentication';
import type { BiometricMethod, BiometricOutcome, BiometricPromptWording } from '@/types/biometrics';

const CANCELLATIONS: LocalAuthenticationError[] = ['user_cancel', 'app_cancel', 'system_cancel'];

/** The strong biometric that is set up on this phone, if any. It never prompts. */
export async function findBiometricMethod(): Promise<BiometricMethod | null> {
  if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
  const sensors = await supportedAuthenticationTypesAsync();
  if (sensors.length !== 1) return 'biometrics';
  if (sensors[0] === AuthenticationType.FACIAL_RECOGNITION) return 'face';
  return sensors[0] === AuthenticationType.IRIS ? 'iris' : 'fingerprint';
}

export async function promptBiometrics(wording: BiometricPromptWording): Promise<BiometricOutcome> {
  const result = await authenticateAsync({
    promptMessage: wording.message,
    cancelLabel: wording.cancelLabel,
    fallbackLabel: wording.fallbackLabel,
    // By default a weak face unlock or the phone's passcode would do.
    biometricsSecurityLevel: 'strong',
    disableDeviceFallback: true
  });
  if (result.success) return 'passed';
  return CANCELLATIONS.includes(result.error) ? 'cancelled' : 'fallback';
}
