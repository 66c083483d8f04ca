import { centreOf, onOneLine, widthOf } from '../rect';
import type { Sheet } from '../space/sheet';
import { nameKey } from './names';
import { continuationOf, isSignatureLabel, type Phrase } from './phrases';
import type { Place } from './place';
import { placeAbove } from './place-above';
import { placeInRowBelow, placeOnLineBelow } from './places-marked-out';
import { placeInColumn, type SigningTable } from './signing-table';
import { NAME_LABEL, ROLE } from './vocabulary';

const MOST_NAME_WORDS = 7;
const LONGEST_PRINTED_NAME = 120;

/** A name that is printed as in a signature block, with the place to sign that goes with it. */
export interface PrintedName extends Place {
  /** The `nameKey` of its line, and of that with the next, since a long name may be wrapped. */
  keys: string[];
  /** The line is full, so that its key alone may be only the start of a name. */
  mayBeCutShort: boolean;
  page: number;
}

export function printedNamesOn(
  sheet: Sheet,
  phrases: Phrase[],
  tables: SigningTable[],
  isWanted: (key: string) => boolean
): PrintedName[] {
  const names = phrases.filter(looksLikeName);
  const labels = phrases.filter(isSignatureLabel);
  return names.flatMap(name => {
    const rest = continuationOf(name, phrases);
    const keys = [nameKey(name.text)];
    // A position is sometimes printed first, with the name under it.
    if (rest) keys.push(nameKey(ROLE.test(name.folded) ? rest.text : `${name.text} ${rest.text}`));
    if (!keys.some(isWanted)) return [];
    const place =
      placeInColumn(name, tables, phrases, sheet) ??
      placeInRowBelow(name, labels, phrases) ??
      placeAbove(name, names, phrases, sheet) ??
      placeOnLineBelow(name, phrases);
    const mayBeCutShort = rest !== undefined && wouldNotFit(name, rest, phrases);
    return place ? [{ keys, mayBeCutShort, page: sheet.page, ...place }] : [];
  });
}

/** Whether the next line's first word has no room beside the name, between the columns around it. */
function wouldNotFit(name: Phrase, rest: Phrase, phrases: Phrase[]): boolean {
  const firstWord = (widthOf(rest) * `${rest.text} `.indexOf(' ')) / rest.text.length;
  const pitches = phrases
    .filter(other => other !== name && onOneLine(other, name))
    .map(other =>
      Math.max(Math.abs(other.left - name.left), Math.abs(centreOf(other).x - centreOf(name).x))
    );
  return rest.text.endsWith(')') || widthOf(name) + firstWord > 0.85 * Math.min(...pitches);
}

function looksLikeName(phrase: Phrase): boolean {
  if (phrase.text.length > LONGEST_PRINTED_NAME || phrase.standsInGap) return false;
  if (NAME_LABEL.test(phrase.folded)) return false;
  const key = nameKey(phrase.text);
  return /^\D{2,}$/.test(key) && key.split(' ').length <= MOST_NAME_WORDS;
}
