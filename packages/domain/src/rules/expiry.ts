import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { addHours } from 'date-fns/addHours';

export const DEFAULT_TIME_ZONE = 'Asia/Jakarta';
const EXPIRY_DAYS = { min: 1, max: 90 } as const;

/** A calendar day, written `2027-02-01`. */
export type Day = string;

export function isExpiryInRange(expiresAt: Date, now: Date): boolean {
  return (
    expiresAt >= addHours(now, EXPIRY_DAYS.min * 24) &&
    expiresAt <= addHours(now, EXPIRY_DAYS.max * 24)
  );
}

export function hasExpired(expiresAt: Date, now: Date): boolean {
  return expiresAt <= now;
}

export function dayInZone(instant: Date, timeZone: string): Day {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

export function endOfDayInZone(day: Day, timeZone: string): Date {
  return fromZonedTime(`${day}T23:59:59`, timeZone);
}

export function shiftDay(day: Day, days: number): Day {
  return addHours(new Date(`${day}T00:00:00Z`), days * 24)
    .toISOString()
    .slice(0, 10);
}

/** The first and last day whose end, in the company's zone, is an allowed expiry. */
export function expiryDayRange(now: Date, timeZone: string): { first: Day; last: Day } {
  const nearestAllowed = (daysAhead: number, inward: number) => {
    const day = dayInZone(addHours(now, daysAhead * 24), timeZone);
    return isExpiryInRange(endOfDayInZone(day, timeZone), now) ? day : shiftDay(day, inward);
  };
  return { first: nearestAllowed(EXPIRY_DAYS.min, 1), last: nearestAllowed(EXPIRY_DAYS.max, -1) };
}
