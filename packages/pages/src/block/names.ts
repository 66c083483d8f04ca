import { foldForSearch } from '@esign/domain';
import { ROLE } from './vocabulary';

const LABEL =
  /^[^:]*\b(nama|name|oleh|by)\b[^:]*:|^\s*:|^(signed by|ditandatangani oleh) |^\d{1,2}[.)]/;
const TITLES =
  /^((prof|dr|drs|dra|drg|drh|ir|hj|kh|apt|ns|bpk|bapak|ibu|sdr|sdri|tn|tuan|ny|nyonya|nn|haji|hajjah|mr|mrs|ms|miss)[. ]+|h\. *)+/;
const DEGREE =
  /^([a-z]{1,4}\.([a-z]{1,5}\.?)+|se|sh|st|mm|mh|mt|msi|msc|bsc|mba|phd|skom|mkom|spd|mpd|ssos|spsi|ssi|mkn|amd|llm|llb|ak|akt|ca|cpa|cfa|cma|bkp|pmp|ipm|chrp|esq)\.?$/;
/** Without a comma before it, only what cannot be a person's initials is taken for a degree. */
const UNMISTAKABLE_DEGREES =
  /( (s\.?[eht]|m\.?[mht]|[sm]\.?(kom|pd|si|sos|psi|sc|kn|hum|ak)|a\.?md|m\.?b\.?a|ph\.?d|ll\.?m)\.?)+$/;

/**
 * A name without what is printed around it: brackets, a label, titles, degrees and a position.
 * Letter case, accents and punctuation make no difference. Equal keys mean the same name.
 */
export function nameKey(printed: string): string {
  const [name = '', ...rest] = foldForSearch(printed)
    .replace(/_+|\.{3,}/g, ' ')
    .replace(LABEL, '')
    .split(/[,()[\]/|]| \p{Pd} /u)
    .map(part => part.trim())
    .filter(Boolean);
  // What else follows a comma may be the rest of the name, as in "Santoso, Budi".
  const unexplained = rest.filter(
    part => !ROLE.test(part) && !DEGREE.test(part.replaceAll(' ', ''))
  );
  return [name.replace(TITLES, '').replace(UNMISTAKABLE_DEGREES, ''), ...unexplained]
    .join(' ')
    .replace(/['’‘`ʼ]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export const hasTitles = (folded: string) =>
  TITLES.test(folded) || UNMISTAKABLE_DEGREES.test(folded);

/**
 * Whether two keys may be one person's: "m rizki pratama" or "muhammad rizki" for "muhammad rizki
 * pratama". Enough to place a chosen signer's box, and never to choose a signer.
 */
export function mayBeSameName(one: string, other: string): boolean {
  const [short = [], long = []] = [one, other]
    .map(key => key.split(' '))
    .sort((a, b) => a.length - b.length);
  let next = 0;
  const isInOrder = short.every(word => {
    next = long.findIndex((each, at) => at >= next && mayBeSameWord(word, each)) + 1;
    return next > 0;
  });
  return isInOrder && short.some(word => word.length > 2 && long.includes(word));
}

const shortens = (short: string, long: string) => short.length <= 3 && long.startsWith(short);
const mayBeSameWord = (one: string, other: string) =>
  one === other || shortens(one, other) || shortens(other, one);
