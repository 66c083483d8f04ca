import { PADS } from '@esign/domain';
import type { Drawing as Strokes } from '@esign/domain';
import type { Font } from 'fontkit';
import { Colour } from './colour';
import type { Drawing } from './drawing';
import { drawnForm } from './font';
import { drawInk } from './ink';
import { letter } from './lettering';

const TITLES = /^((prof|dr|dra|drs|drg|ir|hj?|mrs?|ms)(\. ?| ))+/i;

/** Of the first two names and the last, without the titles before them or the degrees after. */
export function initialsOf(fullName: string): string {
  const name = drawnForm(fullName);
  const bare = name.replace(/,.*/, '').replace(TITLES, '');
  const firstLetters = (text: string) => text.match(/(?<![\p{L}\p{M}'’-])\p{L}/gu);
  const [first = '', second = '', ...rest] = firstLetters(bare) ?? firstLetters(name) ?? name;
  return `${first}${second}${rest.at(-1) ?? ''}`.toUpperCase();
}

/** A paraf: the initials that the person drew, or else their first letters in a frame. */
export function drawInitials(drawing: Drawing, font: Font, name: string, strokes?: Strokes | null) {
  const { width, height } = drawing;
  if (strokes) return drawInk(drawing, strokes, PADS.initials.pen, { x: 0, y: 0, width, height });

  const letters = letter(font, initialsOf(name));
  const size = Math.min(0.55 * height, (0.8 * width) / letters.width);
  const baseline = (height - (size * font.capHeight) / font.unitsPerEm) / 2;
  drawing.border(Colour.brand, height / 40, width, height);
  drawing.write(Colour.brand, letters, size, (width - letters.width * size) / 2, baseline);
}
