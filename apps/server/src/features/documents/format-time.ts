import type { Language } from '@esign/domain';

const LOCALES: Record<Language, string> = { id: 'id-ID', en: 'en-GB' };
const formats = new Map<string, Intl.DateTimeFormat>();

/** An instant as a person reads it, with its zone: "6 Januari 2027 pukul 14.05 WIB". */
export function formatTime(instant: string, timeZone: string, language: Language): string {
  const key = `${language} ${timeZone}`;
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat(LOCALES[language], {
      timeZone,
      day: 'numeric',
      month: 'long',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      timeZoneName: 'short'
    });
  formats.set(key, format);
  return format.format(new Date(instant));
}
