import { isReadyToSign, nextCertificateStep, type Certificate } from '@esign/domain';
import { router } from 'expo-router';
import { useCertificate, useRequestCertificate } from '@/api/certificate';
import { Button, FailureNotice, Loaded, Notice, Screen } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { haptics } from '@/device/haptics';
import { useStrings } from '@/lang';
import { CertificateFacts } from './CertificateFacts';
import { CertificateHero } from './CertificateHero';
import { RoadAhead } from './RoadAhead';

interface CertificateViewProps {
  /** Given when the user was on their way to sign: takes them on once they are able to. */
  onContinue?: () => void;
}

export function CertificateView({ onContinue }: CertificateViewProps) {
  const t = useStrings();
  const query = useCertificate();
  const signs = useCan('sign');
  return (
    <Screen
      title={t.menu.certificate}
      leading={onContinue ? 'back' : 'menu'}
      onRefresh={query.refetch}
      footer={signs && query.data && <NextStep certificate={query.data} onContinue={onContinue} />}
    >
      <Loaded query={query}>
        {certificate => (
          <>
            {onContinue && signs && !isReadyToSign(certificate) && (
              <Notice message={t.certificate.neededToSign} />
            )}
            <CertificateHero certificate={certificate} />
            {signs && !certificate.signer && <RoadAhead />}
            <CertificateFacts certificate={certificate} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function NextStep({
  certificate,
  onContinue
}: CertificateViewProps & { certificate: Certificate }) {
  const t = useStrings().certificate;
  const request = useRequestCertificate();
  const step = nextCertificateStep(certificate, new Date());

  if (onContinue && isReadyToSign(certificate))
    return <Button label={t.continueToSign} onPress={onContinue} />;
  if (step === 'verify') {
    return (
      <Button
        icon="id-card-outline"
        label={t.steps.verify}
        needsConnection
        onPress={() => router.push('/signers/new?self=1')}
      />
    );
  }
  if (!step) return null;
  return (
    <>
      <FailureNotice error={request.error} />
      <Button
        icon="ribbon-outline"
        label={t.steps[step]}
        needsConnection
        busy={request.isPending}
        onPress={() => request.mutateAsync().then(haptics.succeed, haptics.fail)}
      />
    </>
  );
}
