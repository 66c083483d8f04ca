import type { Language } from '@esign/domain';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { isOffline, refusalOf } from '@/api/failure';
import { usePreferences } from '@/contexts/PreferencesContext';
import * as en from './en';
import { formats } from './format';
import * as id from './id';

export type Strings = typeof en;

const dictionaries: Record<Language, Strings> = { en, id };

/** Each in its own language, so that a person finds theirs whichever is showing. */
export const languageNames: Record<Language, string> = { id: 'Indonesia', en: 'English' };

export function useLanguage() {
  return usePreferences().language;
}

export function useStrings() {
  return dictionaries[useLanguage()];
}

export function useFormat() {
  return formats[useLanguage()];
}

/** Words a failed call: the server's own reason, which comes in the user's language, if it gave one. */
export function useFailureText() {
  const { unreachable, unexpected, tryAgainAt } = useStrings().common;
  const format = useFormat();
  return (error: unknown) => {
    const refusal = refusalOf(error);
    if (!refusal) return isOffline(error) ? unreachable : unexpected;
    const details = new Set(Object.values(refusal.fields ?? {}));
    if (refusal.lockedUntil) {
      // Rounded up: at the minute shown, the lock is over.
      details.add(
        tryAgainAt(
          format.time(roundToNearestMinutes(refusal.lockedUntil, { roundingMethod: 'ceil' }))
        )
      );
    }
    return [refusal.message, ...details].join(' ');
  };
}
