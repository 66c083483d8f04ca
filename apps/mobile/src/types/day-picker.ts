import type { Day } from '@esign/domain';

export interface DayPickerProps {
  label: string;
  value: Day;
  /** The range on offer. */
  first: Day;
  last: Day;
  onChange: (day: Day) => void;
}
