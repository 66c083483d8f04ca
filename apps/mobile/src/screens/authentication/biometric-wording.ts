import { Platform } from 'react-native';
import type { IconName } from '@/components';
import { useStrings } from '@/lang';
import type { BiometricMethod } from '@/types/biometrics';

const ICONS: Record<BiometricMethod, IconName> = {
  face: 'scan-outline',
  fingerprint: 'finger-print',
  iris: 'eye-outline',
  biometrics: 'finger-print'
};
const APPLE_NAMES: Partial<Record<BiometricMethod, string>> = {
  face: 'Face ID',
  fingerprint: 'Touch ID'
};

/** What the phone's owner calls a method, written for the middle of a sentence, and its icon. */
export function useBiometricWording(method: BiometricMethod | null) {
  const known = method ?? 'biometrics';
  const ordinaryName = useStrings().authentication.methods[known];
  const name = (Platform.OS === 'ios' && APPLE_NAMES[known]) || ordinaryName;
  return { name, icon: ICONS[known] };
}
