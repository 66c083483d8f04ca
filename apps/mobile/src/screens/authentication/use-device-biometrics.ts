import { useBiometricSetup } from '@/api/biometrics';
import { useUser } from '@/contexts/SessionContext';

/** What this device offers, and whether the user has turned it on here. It never prompts. */
export function useDeviceBiometrics() {
  const { id, biometricEnabled } = useUser();
  const { data, isPending } = useBiometricSetup();
  const holdsKey = data?.accounts.some(account => account.userId === id) ?? false;
  return {
    method: data?.method ?? null,
    // The server drops every key when the password changes, wherever that was done.
    isEnrolled: holdsKey && biometricEnabled,
    isLoading: isPending
  };
}
