import type { SignerDetail } from '@esign/domain';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Button, goBack, Notice, Screen } from '@/components';
import { useStrings } from '@/lang';
import { VerificationHero } from './Verification';

interface RegistrationOutcomeProps {
  title: string;
  signer: SignerDetail;
  /** Other addresses that this form was submitted for, without an answer. */
  strays: string[];
  /** Back to the form, which still holds what was typed. */
  onRetry: () => void;
}

export function RegistrationOutcome({ title, signer, strays, onRetry }: RegistrationOutcomeProps) {
  const { common, signers: t } = useStrings();
  const { canResubmit, canApprove, id } = signer;
  return (
    <Screen
      title={title}
      footer={
        <>
          {canResubmit && <Button label={t.submitAgain} onPress={onRetry} />}
          {canApprove && (
            <Button label={t.review} onPress={() => router.replace(`/signers/${id}`)} />
          )}
          <Button
            variant={canResubmit || canApprove ? 'plain' : 'filled'}
            label={common.done}
            onPress={goBack}
          />
        </>
      }
    >
      <View aria-live="polite" style={{ flexGrow: 1, justifyContent: 'center' }}>
        <VerificationHero signer={signer} />
      </View>
      {strays.map(email => (
        <Notice key={email} tone="caution" message={t.strayTry(email)} />
      ))}
    </Screen>
  );
}
