import type { DocumentDetail } from '@esign/domain';
import {
  Button,
  Card,
  Docked,
  FailureNotice,
  Hero,
  LabelledValue,
  Notice,
  Screen,
  Sheet,
  Text
} from '@/components';
import { useCompany } from '@/contexts/CompanyContext';
import { useOnline } from '@/contexts/ConnectionContext';
import { useStrings } from '@/lang';
import { useBiometricWording } from '../authentication/biometric-wording';
import type { SignAttempt } from './use-sign-attempt';

interface ConfirmStepProps {
  document: DocumentDetail;
  attempt: SignAttempt;
  onBack: () => void;
}

export function ConfirmStep({ document, attempt, onBack }: ConfirmStepProps) {
  const t = useStrings().sign;
  const company = useCompany();
  const mine = document.signatures.find(({ isMine }) => isMine);
  return (
    <Screen title={t.confirmTitle} onBack={onBack} footer={<ConfirmActions attempt={attempt} />}>
      <Hero icon="create" title={document.title} message={t.agreement} />
      {document.note ? (
        <Notice
          icon="chatbubble-outline"
          title={t.noteFrom(document.senderName)}
          message={document.note}
        />
      ) : null}
      <Card padded>
        <LabelledValue label={t.signingAs} value={mine?.fullName} />
        <LabelledValue label={t.company} value={company.name} />
        <LabelledValue label={t.sender} value={document.senderName} />
        <LabelledValue
          label={t.signature}
          value={mine?.box ? t.visibleOn(mine.box.page, document.pageCount) : t.invisible}
        />
      </Card>
      <Sheet {...attempt.codeSheet} />
    </Screen>
  );
}

function ConfirmActions({
  attempt: { sign, phase, failure, biometricMethod }
}: {
  attempt: SignAttempt;
}) {
  const t = useStrings();
  const isOnline = useOnline();
  const biometrics = useBiometricWording(biometricMethod);
  const busy = phase === 'authenticating' || phase === 'signing';
  const hasFailed = Boolean(failure) || phase === 'notReceived';
  return (
    <>
      <Docked>
        <FailureNotice error={failure} />
        {phase === 'notReceived' && <Notice tone="bad" message={t.sign.notReceived} />}
        {!hasFailed && (
          <Text variant="caption" tone="muted" centered>
            {biometricMethod ? t.sign.byBiometrics(biometrics.name) : t.sign.byCode}
          </Text>
        )}
      </Docked>
      <Button
        icon={biometricMethod ? biometrics.icon : undefined}
        label={phase === 'signing' ? t.sign.signing : t.sign.confirmAndSign}
        needsConnection
        busy={busy}
        onPress={() => void sign()}
      />
      {biometricMethod && (
        <Button
          compact
          variant="plain"
          label={t.authentication.withCode}
          disabled={busy || !isOnline}
          onPress={() => void sign({ byCode: true })}
        />
      )}
    </>
  );
}
