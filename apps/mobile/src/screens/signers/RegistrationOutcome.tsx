import type { SignerDetail } from '@esign/domain';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Button, goBack, Screen } from '@/components';
import { useStrings } from '@/lang';
import { VerificationHero } from './Verification';

interface RegistrationOutcomeProps {
  title: string;
  signer: SignerDetail;
  /** Back to the form, which still holds what was typed. */
  onRetry: () => void;
}

export function RegistrationOutcome({ title, signer, onRetry }: RegistrationOutcomeProps) {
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
    </Screen>
  );
}
