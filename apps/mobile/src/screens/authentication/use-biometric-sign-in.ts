import type { Session } from '@esign/domain';
import { signInWithBiometrics, useBiometricSetup } from '@/api/biometrics';
import { useStrings } from '@/lang';

/**
 * Sign-in for whoever turned biometrics on here: the owner of the typed email, or else the latest.
 * Null when nobody has. `signIn` answers null when the user would rather type their password.
 */
export function useBiometricSignIn(typedEmail = '') {
  const t = useStrings();
  const { data } = useBiometricSetup();
  const typed = typedEmail.trim().toLowerCase();
  const account = data?.accounts.find(({ email }) => email === typed) ?? data?.accounts[0];
  if (!account || !data?.method) return null;

  const signIn = async (): Promise<Session | null> => {
    const outcome = await signInWithBiometrics(account.userId, {
      message: t.authentication.signIn,
      cancelLabel: t.common.dismiss,
      fallbackLabel: t.authentication.withPassword
    });
    return typeof outcome === 'string' ? null : outcome;
  };
  return { method: data.method, signIn };
}
