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

/** The form in which text is searched: case, accents and the kind of dash make no difference. */
export function foldForSearch(text: string): string {
  return tidyLine(text)
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .toLowerCase()
    .replace(/đ/g, 'd');
}

/** What a search asks for: each of these, in any order. A dash between words is not one. */
export function searchWords(query: string): string[] {
  const words = [...new Set(foldForSearch(query).match(/\S+/g))];
  return words.length > 1 ? words.filter(word => word !== '-') : words;
}

export function matchesSearch(text: string, query: string): boolean {
  const folded = foldForSearch(text);
  return searchWords(query).every(word => folded.includes(word));
}
