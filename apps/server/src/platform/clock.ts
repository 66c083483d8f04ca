export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Now, or `offset` milliseconds from now, as times are stored and sent: ISO text, which sorts. */
export function instant(clock: Clock, offset = 0): string {
  return new Date(clock.now().getTime() + offset).toISOString();
}
