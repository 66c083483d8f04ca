// Direction marks and zero-width spaces ride along when text is pasted from chats and contacts.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\p{Cs}]/gu;

/** Typed text as one clean line: composed accents, single spaces, nothing invisible. */
export function tidyLine(typed: string): string {
  return typed
    .replace(INVISIBLE, '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** A typed number without the spaces, dots and dashes that people group its digits with. */
export function ungroupDigits(typed: string): string {
  return tidyLine(typed)
    .normalize('NFKC')
    .replace(/[ .\p{Pd}\u2212]/gu, '');
}

/** The form in which text is searched: letter case and accents make no difference. */
export function foldForSearch(text: string): string {
  return tidyLine(text).normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(/đ/g, 'd');
}
