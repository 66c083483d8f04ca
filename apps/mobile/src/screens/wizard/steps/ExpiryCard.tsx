import { expiryDayRange, fieldMessage, type Day } from '@esign/domain';
import { View } from 'react-native';
import { Card, Notice, Segmented } from '@/components';
import { useCompany } from '@/contexts/CompanyContext';
import { DayPicker } from '@/device/DayPicker';
import { useLanguage, useStrings } from '@/lang';
import { gap } from '@/theme';
import { daysFromNow, expiryDayOf } from '../request';
import type { Wizard } from '../use-wizard';

const QUICK_CHOICES = [7, 14, 30];

export function ExpiryCard({ wizard: { draft, edit, problems } }: { wizard: Wizard }) {
  const t = useStrings().wizard.review;
  const language = useLanguage();
  const { timeZone } = useCompany();
  const day = expiryDayOf(draft, timeZone);
  const range = expiryDayRange(new Date(), timeZone);
  const choose = (expiryDay: Day) => edit(current => ({ ...current, expiryDay }));
  const city = timeZone.replace(/^.*\//, '').replace(/_/g, ' ');

  const tooLate = day > range.last ? fieldMessage('expiry_out_of_range', language) : undefined;
  const problem = day < range.first ? t.staleDay : (tooLate ?? Object.values(problems)[0]);

  return (
    <>
      {problem && <Notice tone="bad" message={problem} />}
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
    </>
  );
}
