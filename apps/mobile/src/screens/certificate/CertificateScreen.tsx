import { isReadyToSign, nextCertificateStep } from '@esign/domain';
import { router } from 'expo-router';
import { useCertificate, useRequestCertificate } from '@/api/certificate';
import { Button, Card, FailureNotice, Loaded, Notice, Screen } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { haptics } from '@/device/haptics';
import { useStrings } from '@/lang';
import { DrawnSignatureRow } from '@/screens/drawn-signature/DrawnSignatureRow';
import { CertificateFacts } from './CertificateFacts';
import { CertificateHero } from './CertificateHero';
import { RoadAhead } from './RoadAhead';

interface CertificateScreenProps {
  /** Given when the user was on their way to sign: takes them on once they are able to. */
  onContinue?: () => void;
}

export function CertificateScreen({ onContinue }: CertificateScreenProps) {
  const t = useStrings();
  const query = useCertificate();
  const signs = useCan('sign');
  const isReady = query.data && isReadyToSign(query.data);
  const step = query.data && nextCertificateStep(query.data, new Date());
  const action =
    onContinue && isReady ? (
      <Button label={t.certificate.continueToSign} onPress={onContinue} />
    ) : (
      step && <StepButton step={step} />
    );

  return (
    <Screen
      title={t.menu.certificate}
      leading={onContinue ? 'back' : 'menu'}
      onRefresh={query.refetch}
      footer={signs && action}
    >
      <Loaded query={query}>
        {certificate => (
          <>
            {onContinue && signs && !isReady && <Notice message={t.certificate.neededToSign} />}
            <CertificateHero certificate={certificate} />
            {signs && step === 'verify' && !certificate.signer?.rejectReason && <RoadAhead />}
            <CertificateFacts certificate={certificate} />
            {signs && isReady && (
              <Card>
                <DrawnSignatureRow />
              </Card>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function StepButton({ step }: { step: NonNullable<ReturnType<typeof nextCertificateStep>> }) {
  const label = useStrings().certificate.steps[step];
  const request = useRequestCertificate();

  if (step === 'verify') {
    return (
      <Button
        icon="id-card-outline"
        label={label}
        needsConnection
        onPress={() => router.push('/signers/new?self=1')}
      />
    );
  }
  return (
    <>
      <FailureNotice error={request.error} />
      <Button
        icon="ribbon-outline"
        label={label}
        needsConnection
        busy={request.isPending}
        onPress={() => request.mutateAsync().then(haptics.succeed, haptics.fail)}
      />
    </>
  );
}
