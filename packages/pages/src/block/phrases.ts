import { foldForSearch } from '@esign/domain';
import type { Word } from '../pdfium/text';
import { heightOf, isAbove, onOneLine, sharedWidth, union } from '../rect';
import { INTRODUCTION, LEAD_IN, NAME_LABEL, PLACEHOLDER, ROLE, SIGNATURE } from './vocabulary';

/** How far a value may stand from its label, in points. */
const WIDEST_TAB = 120;
const LONGEST_PLACEHOLDER = 60;

/** Words that stand together on a line: a whole line of a paragraph, or one cell of a table. */
export interface Phrase extends Word {
  folded: string;
  /** It may stand between a name and the words that lead up to the signature. */
  standsInGap: boolean;
}

/** From the top of the page, and from the left within a line. */
export function phrasesOf(words: readonly Word[]): Phrase[] {
  const lines: Word[][] = [];
  for (const word of words.toSorted((a, b) => a.top + a.bottom - b.top - b.bottom)) {
    const line = lines.at(-1);
    if (line && onOneLine(line[0]!, word)) line.push(word);
    else lines.push([word]);
  }
  return lines.flatMap(unordered => {
    const phrases: Word[] = [];
    const line = closedUp(unordered.sort((a, b) => a.left - b.left));
    const usualGap = usualGapIn(line);
    for (const word of line) {
      const last = phrases.at(-1);
      if (last && belongsTo(last, word, usualGap))
        Object.assign(last, union(last, word)).text += ` ${word.text}`;
      else phrases.push({ ...word });
    }
    return phrases.map(phraseOf);
  });
}

function usualGapIn(line: Word[]): number {
  const gaps = line.slice(1).map((word, at) => word.left - line[at]!.right);
  return gaps.sort((a, b) => a - b)[Math.floor(gaps.length / 3)] ?? 0;
}

/** Makes words again of letters that are set wide apart. */
function closedUp(line: Word[]): Word[] {
  const letters = line.filter(word => word.text.length === 1);
  if (letters.length < 0.7 * line.length) return line;
  const widest = 1.5 * usualGapIn(letters);
  return line.reduce<Word[]>((words, word, at) => {
    const last = words.at(-1);
    const follows =
      last &&
      word.text.length === 1 &&
      line[at - 1]?.text.length === 1 &&
      word.left - last.right <= widest;
    return follows
      ? words.with(-1, { ...union(last, word), text: last.text + word.text })
      : [...words, word];
  }, []);
}

function phraseOf({ left, top, right, bottom, text }: Word): Phrase {
  const phrase = {
    left,
    top,
    right,
    bottom,
    text,
    folded: foldForSearch(text),
    standsInGap: false
  };
  phrase.standsInGap = isPlaceholder(phrase) || isTypedLine(phrase) || isStampValue(phrase);
  return phrase;
}

function belongsTo(phrase: Word, word: Word, usualGap: number): boolean {
  const gap = word.left - phrase.right;
  if (phrase.text.endsWith(')') && word.text.startsWith('(')) return false;
  if (word.text.endsWith(':') && gap > 1.5 * usualGap && NAME_LABEL.test(word.text.toLowerCase()))
    return false;
  // Justified text has wide spaces, but all of one width.
  const height = Math.max(heightOf(word), heightOf(phrase));
  if (gap < Math.min(1.1 * height, Math.max(0.55 * height, 2.2 * usualGap))) return true;
  const hasColon = phrase.text.endsWith(':') || word.text.startsWith(':');
  return hasColon && gap < WIDEST_TAB && NAME_LABEL.test(foldForSearch(phrase.text));
}

export const isPlaceholder = ({ folded }: Phrase) =>
  folded.length <= LONGEST_PLACEHOLDER && PLACEHOLDER.test(folded) && !INTRODUCTION.test(folded);

export const isSignatureLabel = (phrase: Phrase) =>
  isPlaceholder(phrase) && SIGNATURE.test(phrase.folded);

/** A line to sign on, typed as underscores, dots or dashes. */
export const isTypedLine = ({ folded }: Phrase) => /^[ ()]*[_.-][ ()_.-]{4,}$/.test(folded);

/** The stamp's value, on a line of its own under the word. */
export const isStampValue = ({ folded }: Phrase) =>
  /^\W*(rp\W*)?(10|6)[.,]?000[\W0]*$/.test(folded);

export const announcesSignature = ({ folded }: Phrase) => LEAD_IN.test(folded) || ROLE.test(folded);

export const isUnder = (phrase: Phrase, name: Phrase) =>
  isAbove(name, phrase) && sharedWidth(phrase, name) > 0;

export const lineUnder = (name: Phrase, phrases: Phrase[]) =>
  phrases.find(each => isUnder(each, name));

/** The next line, if it could be the rest of a name. */
export function continuationOf(name: Phrase, phrases: Phrase[]): Phrase | undefined {
  const next = lineUnder(name, phrases);
  const isClose = next && next.top - name.bottom < 0.7 * heightOf(name);
  return isClose &&
    !announcesSignature(next) &&
    !/[\d:]/.test(next.text) &&
    !name.text.endsWith(')')
    ? next
    : undefined;
}
