import { PADS } from '@esign/domain';
import type { Drawing as Strokes } from '@esign/domain';
import type { Font } from 'fontkit';
import { Colour } from './colour';
import type { Drawing } from './drawing';
import { drawnForm } from './font';
import { drawInk } from './ink';
import { letter } from './lettering';
import type { Lettering } from './lettering';
import { ASCENT, fitName, LINE_HEIGHT } from './person';

/** The strokes that a person drew, above their name and the time in small type. */
export function drawHandwritten(
  drawing: Drawing,
  font: Font,
  strokes: Strokes,
  name: string,
  time: string
): void {
  const { width, height } = drawing;
  const room = 0.96 * width;
  const when = letter(font, time);
  const wanted = Math.max(Math.min(height / 10, 8), Math.min(height / 6.5, 5));
  const small = Math.min(wanted, room / when.width);
  const { lines, size } = fitName(font, drawnForm(name), room, height / 4, 1.1 * wanted);

  let top = (small + lines.length * size) * LINE_HEIGHT;
  drawInk(drawing, strokes, PADS.signature.pen, { x: 0, y: top, width, height: height - top });
  const writeLine = (colour: Colour, line: Lettering, lineSize: number) => {
    const left = (width - line.width * lineSize) / 2;
    drawing.write(colour, line, lineSize, left, top - lineSize * ASCENT);
    top -= lineSize * LINE_HEIGHT;
  };
  for (const line of lines) writeLine(Colour.ink, line, size);
  writeLine(Colour.muted, when, small);
}
