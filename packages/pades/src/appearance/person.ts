import type { Font } from 'fontkit';
import { Colour } from './colour';
import type { Drawing } from './drawing';
import { drawnForm } from './font';
import { letter } from './lettering';
import type { Lettering } from './lettering';

const CAPTION = 'Ditandatangani oleh / Signed by';
export const LINE_HEIGHT = 1.3;
/** From the top of a line to its baseline, with room for stacked Vietnamese accents. */
export const ASCENT = 1;
const MAX_NAME_LINES = 5;

/** Has no background, so that the document shows through it. */
export function drawPerson(drawing: Drawing, font: Font, name: string, time: string): void {
  const { width, height } = drawing;
  const unit = Math.min(height / 60, width / 150);
  const left = 10 * unit;
  const room = width - left - 6 * unit;
  drawing.border(Colour.brand, 0.75 * unit, width, height);
  drawing.fill(Colour.brand, 0, 0, 3.5 * unit, height);

  const caption = letter(font, CAPTION);
  const when = letter(font, time);
  // A flat box has width to spare, and its small print would otherwise be too small to read.
  const wanted = Math.max(7 * unit, Math.min(5, height / 5.5));
  const small = Math.min(wanted, room / Math.max(caption.width, when.width));
  const nameHeight = height - 2 * small * LINE_HEIGHT - 8 * unit;
  const { lines, size } = fitName(font, drawnForm(name), room, nameHeight, 2.3 * wanted);

  const used = (2 * small + lines.length * size) * LINE_HEIGHT;
  const gap = Math.min(2 * unit, (height - used) / 4);
  let top = (height + used) / 2 + gap;
  const writeLine = (colour: keyof typeof Colour, line: Lettering, lineSize: number) => {
    drawing.write(Colour[colour], line, lineSize, left, top - lineSize * ASCENT);
    top -= lineSize * LINE_HEIGHT;
  };
  writeLine('muted', caption, small);
  top -= gap;
  for (const line of lines) writeLine('ink', line, size);
  top -= gap;
  writeLine('muted', when, small);
}

/** The whole name, on as many lines as lets it be largest. It is never cut short. */
export function fitName(font: Font, name: string, width: number, height: number, largest: number) {
  let best = { lines: [] as Lettering[], size: 0 };
  for (let count = 1; count <= MAX_NAME_LINES; count++) {
    const limit = Math.min(largest, height / (count * LINE_HEIGHT));
    // Another line has to earn its place.
    if (limit < best.size * 1.25) break;
    const lines = wrap(name, count).map(line => letter(font, line));
    const size = Math.min(limit, ...lines.map(line => width / line.width));
    if (size > best.size * 1.25) best = { lines, size };
  }
  return best;
}

/** At most `count` lines of like length, broken inside a word only when it is very long. */
function wrap(text: string, count: number): string[] {
  if (count === 1) return [text];
  for (let length = Math.ceil(text.length / count); ; length++) {
    const line = new RegExp(`\\S.{0,${length - 1}}(?= |$)|\\S{1,${Math.max(length, 30)}}`, 'gu');
    const lines = text.match(line) ?? [];
    if (lines.length <= count) return lines;
  }
}
