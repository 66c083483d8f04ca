import { OTP } from '@esign/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, defineStyles, Notice } from '@/components';
import { clipboard } from '@/device/clipboard';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { CodeCells } from './CodeCells';
import { digitsAfterEdit, findCode } from './typed-code';
import { useSecondsUntil } from './use-seconds-until';

interface CodeEntryProps {
  /** Called with the sixth digit. The cells empty themselves once it has finished. */
  onComplete: (code: string) => unknown;
  busy?: boolean;
  error?: string;
  resendAt?: Date;
  onResend?: () => void;
  autoFocus?: boolean;
}

/** Takes a 6-digit code by typing, autofill or paste. It calls no service itself. */
export function CodeEntry({
  onComplete,
  busy,
  error,
  resendAt,
  onResend,
  autoFocus
}: CodeEntryProps) {
  const styles = useStyles();
  const t = useStrings().authentication;
  const [digits, setDigits] = useState('');
  const [nothingToPaste, setNothingToPaste] = useState(false);
  const isComplete = digits.length === OTP.digits;
  const problem = nothingToPaste ? t.nothingToPaste : error;

  const enter = async (entered: string) => {
    // The input stays editable while a code is checked, or the keyboard would close.
    if (isComplete) return;
    setNothingToPaste(false);
    setDigits(entered);
    if (entered.length < OTP.digits) return;
    try {
      await onComplete(entered);
    } finally {
      setDigits('');
    }
  };

  const paste = async () => {
    const code = findCode(await clipboard.read());
    if (code) await enter(code);
    else setNothingToPaste(true);
  };

  return (
    <View style={styles.entry}>
      <CodeCells
        digits={digits}
        onEdit={edited => void enter(digitsAfterEdit(digits, edited))}
        wrong={Boolean(error) && digits === ''}
        autoFocus={autoFocus}
      />
      {problem ? <Notice tone={nothingToPaste ? 'caution' : 'bad'} message={problem} /> : null}
      <View style={styles.helpers}>
        <Button
          compact
          variant="plain"
          icon="clipboard-outline"
          label={busy ? t.checking : t.paste}
          busy={busy}
          onPress={() => void paste()}
        />
        {onResend && <ResendButton resendAt={resendAt} onResend={onResend} disabled={busy} />}
      </View>
    </View>
  );
}

function ResendButton(props: { resendAt?: Date; onResend: () => void; disabled?: boolean }) {
  const t = useStrings().authentication;
  const seconds = useSecondsUntil(props.resendAt);
  return (
    <Button
      compact
      variant="plain"
      label={seconds > 0 ? t.resendIn(seconds) : t.resend}
      disabled={seconds > 0 || props.disabled}
      onPress={props.onResend}
    />
  );
}

const useStyles = defineStyles(() => ({
  entry: { gap: gap.md },
  helpers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' }
}));
