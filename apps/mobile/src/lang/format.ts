import type { Language } from '@esign/domain';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { id } from 'date-fns/locale/id';
import { parseISO } from 'date-fns/parseISO';

/** A `Date`, an ISO instant, or a calendar day such as `2027-02-01`. */
type Moment = Date | string;

const asDate = (moment: Moment) => (typeof moment === 'string' ? parseISO(moment) : moment);

function formatsFor(locale: typeof id, clock: string) {
  const as = (pattern: string) => (moment: Moment) => format(asDate(moment), pattern, { locale });
  const numbers = new Intl.NumberFormat(locale.code, { maximumFractionDigits: 1 });
  return {
    date: as('d MMM yyyy'),
    longDate: as('EEEE, d MMMM yyyy'),
    time: as(clock),
    dateTime: as(`d MMM yyyy, ${clock}`),
    relative: (moment: Moment) =>
      formatDistanceStrict(asDate(moment), Date.now(), { locale, addSuffix: true }),
    number: (value: number) => numbers.format(value)
  };
}

/** Times are shown in the device's zone. */
export const formats = {
  en: formatsFor(enGB, 'HH:mm'),
  id: formatsFor(id, 'HH.mm')
} satisfies Record<Language, unknown>;
