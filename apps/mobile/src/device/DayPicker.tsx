import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { Row } from '@/components';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useFormat } from '@/lang';
import type { DayPickerProps } from '@/types/day-picker';

/** A card's row that opens the system's calendar. */
export function DayPicker({ label, value, first, last, onChange }: DayPickerProps) {
  const { language, scheme } = usePreferences();
  const day = useFormat().longDate(value);
  // The picker only carries calendar days here, so the device's own zone does for all of them.
  const calendar = {
    mode: 'date',
    value: parseISO(`${value}T12:00`),
    minimumDate: parseISO(`${first}T00:00`),
    maximumDate: parseISO(`${last}T23:59`),
    onValueChange: (_: unknown, date: Date) => onChange(format(date, 'yyyy-MM-dd'))
  } as const;

  return Platform.OS === 'android' ? (
    <Row title={label} subtitle={day} onPress={() => DateTimePickerAndroid.open(calendar)} />
  ) : (
    <Row
      title={label}
      subtitle={day}
      trailing={
        <DateTimePicker
          {...calendar}
          accessibilityLabel={label}
          display="compact"
          locale={language}
          themeVariant={scheme}
        />
      }
    />
  );
}
