import { OTP } from '@esign/domain';
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { defineStyles, Text } from '@/components';
import { useStrings } from '@/lang';
import { corner, gap, lettering, size } from '@/theme';

interface CodeCellsProps {
  digits: string;
  onEdit: (text: string) => void;
  wrong: boolean;
  autoFocus?: boolean;
}

/** Six drawn cells under one real input, which is what autofill, paste and screen readers meet. */
export function CodeCells({ digits, onEdit, wrong, autoFocus }: CodeCellsProps) {
  const styles = useStyles();
  const t = useStrings();
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: OTP.digits }, (_, position) => (
          <View
            key={position}
            style={[
              styles.cell,
              wrong && styles.wrong,
              focused && position === digits.length && styles.next
            ]}
          >
            <Text variant="headline" maxFontSizeMultiplier={1.5}>
              {digits[position] ?? ' '}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t.authentication.codeLabel}
        aria-invalid={wrong}
        value={digits}
        onChangeText={onEdit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  cells: { flexDirection: 'row', justifyContent: 'center', gap: gap.xs + 2 },
  cell: {
    flex: 1,
    maxWidth: size.row + gap.sm,
    minHeight: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card
  },
  wrong: { borderColor: palette.tones.bad.ink },
  next: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  // Not quite invisible: iOS gives no touches to a view that is.
  input: { opacity: 0.02, color: 'transparent', fontSize: lettering.entry.fontSize }
}));
