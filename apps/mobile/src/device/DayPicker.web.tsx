import { Row, usePalette } from '@/components';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useFormat } from '@/lang';
import { corner, gap, lettering, size } from '@/theme';
import type { DayPickerProps } from '@/types/day-picker';

export function DayPicker({ label, value, first, last, onChange }: DayPickerProps) {
  const palette = usePalette();
  const { scheme } = usePreferences();
  return (
    <Row title={label} subtitle={useFormat().longDate(value)}>
      <input
        type="date"
        aria-label={label}
        required
        value={value}
        min={first}
        max={last}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          boxSizing: 'border-box',
          minHeight: size.target,
          marginTop: gap.sm,
          paddingInline: gap.md,
          border: `1px solid ${palette.outline}`,
          borderRadius: corner.control,
          background: palette.card,
          color: palette.ink,
          colorScheme: scheme,
          fontFamily: lettering.entry.fontFamily,
          fontSize: lettering.entry.fontSize
        }}
      />
    </Row>
  );
}
