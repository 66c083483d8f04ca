import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useStrings } from '@/lang';
import { corner, gap, lettering, size } from '@/theme';
import { RoundButton } from './RoundButton';
import { defineStyles, usePalette } from './styles';
import { Text } from './Text';

/** The keypad, capitals and autofill that each kind of answer wants. */
const keypads = {
  text: {},
  name: { autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'email', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  digits: { inputMode: 'numeric' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  password: { autoCapitalize: 'none', autoComplete: 'current-password', autoCorrect: false },
  newPassword: { autoCapitalize: 'none', autoComplete: 'new-password', autoCorrect: false }
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends TextInputProps {
  label: string;
  kind?: keyof typeof keypads;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, kind = 'text', hint, error, style, ...input }: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const t = useStrings();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" tone="muted">
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.wrong]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.inkMuted}
          secureTextEntry={secret && !revealed}
          {...keypads[kind]}
          {...input}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.tall, style]}
        />
        {secret && (
          <RoundButton
            variant="bare"
            tone="muted"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? t.common.conceal : t.common.reveal}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" tone="bad">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  field: { gap: gap.xs + 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  wrong: { borderColor: palette.tones.bad.ink, boxShadow: `0 0 0 1px ${palette.tones.bad.ink}` },
  input: {
    fontFamily: lettering.entry.fontFamily,
    fontSize: lettering.entry.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: size.target + 2,
    paddingHorizontal: gap.md + 2,
    paddingVertical: gap.md,
    color: palette.ink,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0
  },
  tall: { minHeight: size.target * 2, textAlignVertical: 'top' }
}));
