import { expiryDayRange, type Day } from '@esign/domain';
import { View } from 'react-native';
import { Card, Segmented } from '@/components';
import { useCompany } from '@/contexts/CompanyContext';
import { DayPicker } from '@/device/DayPicker';
import { useFormat, useStrings } from '@/lang';
import { gap } from '@/theme';
import { daysFromNow, expiryDayOf } from '../request';
import type { Wizard } from '../use-wizard';

const QUICK_CHOICES = [7, 14, 30];

/** Names the days that the picker offers, if the chosen one is not among them. */
export function useExpiryProblem({ draft, problems }: Wizard) {
  const t = useStrings().wizard.review;
  const { date } = useFormat();
  const { timeZone } = useCompany();
  const day = expiryDayOf(draft, timeZone);
  const { first, last } = expiryDayRange(new Date(), timeZone);
  return day < first || day > last ? t.dayRange(date(first), date(last)) : problems.expiresAt;
}

export function ExpiryCard({ wizard: { draft, edit } }: { wizard: Wizard }) {
  const t = useStrings().wizard.review;
  const { timeZone } = useCompany();
  const day = expiryDayOf(draft, timeZone);
  const range = expiryDayRange(new Date(), timeZone);
  const choose = (expiryDay: Day) => edit(current => ({ ...current, expiryDay }));
  const city = timeZone.replace(/^.*\//, '').replace(/_/g, ' ');

  return (
    <Card heading={t.expiry} footnote={t.endsAt(city)}>
      <View style={{ padding: gap.md }}>
        <Segmented
          label={t.expiry}
          options={QUICK_CHOICES.map(days => ({
            value: daysFromNow(days, timeZone),
            label: t.days(days)
          }))}
          value={day}
          onChange={choose}
        />
      </View>
      <DayPicker label={t.lastDay} value={day} {...range} onChange={choose} />
    </Card>
  );
}
