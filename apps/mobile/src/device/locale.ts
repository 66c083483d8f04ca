import { getLocales } from 'expo-localization';
import type { Language } from '@esign/domain';

/** The first of the device's languages that the app speaks. Older Androids call Indonesian "in". */
export function deviceLanguage(): Language {
  const spoken = getLocales().find(({ languageCode }) => /^(id|in|en)$/.test(languageCode ?? ''));
  return spoken && spoken.languageCode !== 'en' ? 'id' : 'en';
}

/** Tells a browser's screen reader which voice to use. A phone has no document. */
export function declareLanguage(language: Language) {
  if (typeof document !== 'undefined') document.documentElement.lang = language;
}
