import { heightOf, onOneLine, rectBetween, scaled, union, type Rect } from '../rect';
import { frameOf } from './frame';
import type { Pdf } from './pdf';

/** Several times what the smallest print fits on a page. */
const MOST_CHARACTERS = 100_000;
const WHOLE_PAGE: Rect = { left: 0, top: 0, right: 1, bottom: 1 };

export interface Word extends Rect {
  text: string;
}

function withText<Result>(pdf: Pdf, page: number, use: (text: number, count: number) => Result) {
  const { api } = pdf.engine;
  const text = api.FPDFText_LoadPage(pdf.page(page));
  const result = use(text, Math.min(Math.max(api.FPDFText_CountChars(text), 0), MOST_CHARACTERS));
  api.FPDFText_ClosePage(text);
  return result;
}

/** The text within each area, which is given in fractions of the page. */
export function textsWithin(pdf: Pdf, page: number, areas: Rect[]): string[] {
  const { engine } = pdf;
  const { toPage } = frameOf(pdf, page);
  return withText(pdf, page, (text, count) => {
    // PDFium may put a line break after any character.
    const room = 3 * count + 1;
    return engine.withMemory(2 * room, address =>
      areas.map(area => {
        const own = rectBetween(toPage(area.left, area.top), toPage(area.right, area.bottom));
        const bounds = [own.left, own.bottom, own.right, own.top] as const;
        const length = engine.api.FPDFText_GetBoundedText(text, ...bounds, address, room);
        return Buffer.from(engine.heap.buffer, address, 2 * length)
          .toString('utf16le')
          .replaceAll('\u0002', '-')
          .replace(/(?![\n\t])[\p{Cc}\p{Cs}\ufffe]/gu, '')
          .replace(/ +\n/g, '\n')
          .trim();
      })
    );
  });
}

export const pageText = (pdf: Pdf, page: number): string =>
  textsWithin(pdf, page, [WHOLE_PAGE]).join('');

/** Each word and where it stands, on a page of that size. A row of underscores is a word. */
export function pageWords(pdf: Pdf, page: number, size = pdf.size(page)): Word[] {
  const { engine } = pdf;
  const { toDisplay } = frameOf(pdf, page);
  const words: Word[] = [];
  withText(pdf, page, (text, count) =>
    engine.withMemory(16, address => {
      let word: Word | undefined;
      for (let index = 0; index < count; index++) {
        const letter = String.fromCharCode(engine.api.FPDFText_GetUnicode(text, index));
        if (!letter.trim() || !engine.api.FPDFText_GetLooseCharBox(text, index, address)) {
          word = undefined;
          continue;
        }
        const [left = 0, top = 0, right = 0, bottom = 0] = engine.floats(address, 4);
        const rect = scaled(rectBetween(toDisplay(left, top), toDisplay(right, bottom)), size);
        if (word && continues(word, letter, rect)) {
          Object.assign(word, union(word, rect)).text += letter;
        } else words.push((word = { ...rect, text: letter }));
      }
    })
  );
  return words;
}

const continues = (word: Word, letter: string, rect: Rect) =>
  onOneLine(word, rect) &&
  Math.max(rect.left - word.right, word.left - rect.right) < heightOf(rect) / 2 &&
  word.text.endsWith('_') === (letter === '_');
