import { startEnrolmentRequest } from '@esign/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { refusalOf } from '@/api';
import { enrolDevice } from '@/api/biometrics';
import { sendEnrolmentCode } from '@/api/codes';
import { Button, FailureNotice, FormField, showFieldErrors, Text } from '@/components';
import { useUser } from '@/contexts/SessionContext';
import { haptics } from '@/device/haptics';
import { useStrings } from '@/lang';
import { rememberCode } from './mailed-codes';
import { MailedCodeForm } from './MailedCodeForm';

const SCOPE = 'enrolment';

/** The password, then an emailed code: a password alone must never be enough to sign. */
export function EnrolmentSteps({
  methodName,
  onEnrolled
}: {
  methodName: string;
  onEnrolled: () => void;
}) {
  const user = useUser();
  const [password, setPassword] = useState<string>();

  if (password === undefined)
    return <PasswordStep methodName={methodName} onAccepted={setPassword} />;
  return (
    <MailedCodeForm
      scope={SCOPE}
      send={() => sendEnrolmentCode(password)}
      verify={async (challengeId, code) => {
        await enrolDevice(user, challengeId, code);
        haptics.succeed();
        onEnrolled();
      }}
    />
  );
}

function PasswordStep(props: { methodName: string; onAccepted: (password: string) => void }) {
  const t = useStrings().authentication;
  const [failure, setFailure] = useState<unknown>();
  const form = useForm({
    resolver: zodResolver(startEnrolmentRequest),
    defaultValues: { password: '' }
  });

  const submit = form.handleSubmit(async ({ password }) => {
    setFailure(undefined);
    try {
      rememberCode(SCOPE, await sendEnrolmentCode(password));
      props.onAccepted(password);
    } catch (error) {
      // The password was right. The next step takes the code already sent, or waits for another.
      if (refusalOf(error, 'otp_too_soon')) props.onAccepted(password);
      else if (!showFieldErrors(form, error)) setFailure(error);
    }
  });

  return (
    <>
      <Text tone="muted">{t.enrolIntro(props.methodName)}</Text>
      <FormField
        control={form.control}
        name="password"
        kind="password"
        label={t.password}
        autoFocus
        onSubmitEditing={() => void submit()}
      />
      <FailureNotice error={failure} />
      <Button
        label={t.sendCode}
        needsConnection
        busy={form.formState.isSubmitting}
        onPress={() => void submit()}
      />
    </>
  );
}
