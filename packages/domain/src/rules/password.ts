import { differenceInHours } from 'date-fns/differenceInHours';

const PASSWORD_MAX_AGE_DAYS = 180;

/** Patterns, so that a portal page can carry them to the browser. */
export const PASSWORD_PATTERNS = {
  length: /[^]{8}/u,
  upperCase: /\p{Lu}/u,
  digit: /\p{Nd}/u,
  symbol: /[\p{P}\p{S}]/u
};

export type PasswordRule = keyof typeof PASSWORD_PATTERNS;
export const PASSWORD_RULES = Object.keys(PASSWORD_PATTERNS) as PasswordRule[];

export function unmetPasswordRules(password: string): PasswordRule[] {
  return PASSWORD_RULES.filter(rule => !PASSWORD_PATTERNS[rule].test(password));
}

/** Counted in hours, so that the answer is the same in every time zone. */
export function isPasswordOverdue(changedAt: Date, now: Date): boolean {
  return differenceInHours(now, changedAt) >= PASSWORD_MAX_AGE_DAYS * 24;
}
