import { OTP } from '@esign/domain';
import { Button, FailureNotice, LoadingState, Notice, Text } from '@/components';
import { useUser } from '@/contexts/SessionContext';
import { useFailureText, useStrings } from '@/lang';
import { CodeEntry } from './CodeEntry';
import { useMailedCode, type CodeErrand } from './use-mailed-code';

/** The inside of a sheet that mails a code and takes it back, for signing and for enrolment. */
export function MailedCodeForm(errand: CodeErrand) {
  const t = useStrings();
  const explain = useFailureText();
  const { email } = useUser();
  const { code, secondsToWait, sendError, checkError, ...mail } = useMailedCode(errand);

  if (secondsToWait !== undefined) {
    const { tooSoonTitle, tooSoon } = t.authentication;
    return <Notice icon="time-outline" title={tooSoonTitle} message={tooSoon(secondsToWait)} />;
  }
  if (!code && sendError) {
    return (
      <>
        <FailureNotice error={sendError} />
        <Button label={t.common.tryAgain} needsConnection onPress={mail.resend} />
      </>
    );
  }
  if (!code || mail.isSending) return <LoadingState label={t.authentication.sending} />;

  const failure = sendError ?? checkError;
  const problem = failure ? explain(failure) : undefined;
  return (
    <>
      <Text tone="muted">{t.authentication.sentTo(email, OTP.validMinutes)}</Text>
      <CodeEntry
        autoFocus
        onComplete={mail.check}
        busy={mail.isChecking}
        error={mail.isSpent && !sendError ? t.authentication.spent : problem}
        resendAt={new Date(code.resendAt)}
        onResend={mail.resend}
      />
    </>
  );
}
