import { differenceInHours } from 'date-fns/differenceInHours';

export const PASSWORD_MAX_AGE_DAYS = 180;

const RULES = {
  length: (password: string) => [...password].length >= 8,
  upperCase: (password: string) => /\p{Lu}/u.test(password),
  digit: (password: string) => /\p{Nd}/u.test(password),
  symbol: (password: string) => /[\p{P}\p{S}]/u.test(password)
};

export type PasswordRule = keyof typeof RULES;
export const PASSWORD_RULES = Object.keys(RULES) as PasswordRule[];

export function unmetPasswordRules(password: string): PasswordRule[] {
  return PASSWORD_RULES.filter(rule => !RULES[rule](password));
}

/** Counted in hours, so that the answer is the same in every time zone. */
export function isPasswordOverdue(changedAt: Date, now: Date): boolean {
  return differenceInHours(now, changedAt) >= PASSWORD_MAX_AGE_DAYS * 24;
}
