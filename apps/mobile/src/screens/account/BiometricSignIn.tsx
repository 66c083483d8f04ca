import { adoptSession } from '@/api/session';
import { Button } from '@/components';
import { useStrings } from '@/lang';
import { useBiometricWording } from '../authentication/biometric-wording';
import { useBiometricSignIn } from '../authentication/use-biometric-sign-in';

interface BiometricSignInProps {
  typedEmail: string;
  disabled: boolean;
  onAttempt: (enter: () => Promise<void>) => void;
}

/** Nothing until someone has turned biometrics on here. It shows nothing of who that was. */
export function BiometricSignIn({ typedEmail, disabled, onAttempt }: BiometricSignInProps) {
  const t = useStrings();
  const enrolled = useBiometricSignIn(typedEmail);
  const { name, icon } = useBiometricWording(enrolled?.method ?? null);
  if (!enrolled) return null;

  const enter = async () => {
    const session = await enrolled.signIn();
    if (session) await adoptSession(session);
  };
  return (
    <Button
      variant="tinted"
      icon={icon}
      label={t.account.signInWith(name)}
      disabled={disabled}
      onPress={() => onAttempt(enter)}
    />
  );
}
