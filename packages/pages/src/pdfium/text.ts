import {
  crosses,
  distanceBetween,
  heightOf,
  onOneLine,
  rectBetween,
  scaled,
  union,
  type Rect
} from '../rect';
import { frameOf } from './frame';
import type { Pdf } from './pdf';

/** Several times what the smallest print fits on a page. */
const MOST_CHARACTERS = 100_000;
/** How PDFium gives a hyphen that ends a line. */
const LAST_HYPHEN = 2;

export interface Word extends Rect {
  text: string;
}

/** Each word and where it stands, on a page of that size. A row of underscores is a word. */
export function pageWords(pdf: Pdf, page: number, size = pdf.size(page)): Word[] {
  const { engine } = pdf;
  const { api } = engine;
  const { toDisplay } = frameOf(pdf, page);
  const text = pdf.text(page);
  const count = Math.min(api.FPDFText_CountChars(text), MOST_CHARACTERS);
  const words: Word[] = [];
  engine.withMemory(16, address => {
    let word: Word | undefined;
    for (let index = 0; index < count; index++) {
      const code = api.FPDFText_GetUnicode(text, index);
      const letter = code === LAST_HYPHEN ? '-' : String.fromCharCode(code);
      if (/[\s\p{Cc}]/u.test(letter) || !api.FPDFText_GetLooseCharBox(text, index, address)) {
        word = undefined;
        continue;
      }
      const own = engine.floats(address, 4);
      const rect = scaled(
        rectBetween(toDisplay(own[0]!, own[1]!), toDisplay(own[2]!, own[3]!)),
        size
      );
      if (word && continues(word, letter, rect))
        Object.assign(word, union(word, rect)).text += letter;
      else words.push((word = { ...rect, text: letter }));
    }
  });
  engine.assertSound();
  const shown = { left: 0, top: 0, right: size.width, bottom: size.height };
  return words.filter(word => crosses(word, shown));
}

const continues = (word: Word, letter: string, rect: Rect) =>
  distanceBetween(word, rect) < heightOf(rect) / 2 && word.text.endsWith('_') === (letter === '_');

export const joinWords = (words: readonly Word[]): string =>
  words
    .map((word, index) => {
      const next = words[index + 1];
      return next ? word.text + (onOneLine(word, next) ? ' ' : '\n') : word.text;
    })
    .join('');

export const pageText = (pdf: Pdf, page: number): string => joinWords(pageWords(pdf, page));
