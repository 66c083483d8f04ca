import { DAY, HOUR } from '../../../platform/clock';

interface Asking {
  askedAt: string;
  /** The request itself, or the latest reminder. */
  lastAt: string;
  expiresAt: string;
}

/** Three days after the request, and when a day is left, but never within an hour of another. */
export function nextReminderAt({ askedAt, lastAt, expiresAt }: Asking): string | null {
  const end = Date.parse(expiresAt);
  const times = [Date.parse(askedAt) + 3 * DAY, end - DAY].filter(
    time => time >= Date.parse(lastAt) + HOUR && time <= end - DAY
  );
  return times.length > 0 ? new Date(Math.min(...times)).toISOString() : null;
}
