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

/** The strokes that a person drew, with their name and the time in small type: below, or in a flat box beside. */
export function drawHandwritten(
  drawing: Drawing,
  font: Font,
  strokes: Strokes,
  name: string,
  time: string
): void {
  const { width, height } = drawing;
  const isFlat = width > 4 * height;
  const textLeft = isFlat ? 0.45 * width : 0;
  const room = 0.96 * (width - textLeft);
  const when = letter(font, time);
  const share = isFlat ? 2 * height : height;
  const wanted = Math.max(Math.min(share / 10, 8), Math.min(share / 6.5, 5, height / 3.5));
  const small = Math.min(wanted, room / when.width);
  const { lines, size } = fitName(font, drawnForm(name), room, share / 4, 1.1 * wanted);

  const textHeight = (small + lines.length * size) * LINE_HEIGHT;
  const area = isFlat
    ? { x: 0, y: 0, width: textLeft, height }
    : { x: 0, y: textHeight, width, height: height - textHeight };
  drawInk(drawing, strokes, PADS.signature.pen, area);

  let top = isFlat ? (height + textHeight) / 2 : textHeight;
  const writeLine = (colour: Colour, line: Lettering, lineSize: number) => {
    const left = (textLeft + width - line.width * lineSize) / 2;
    drawing.write(colour, line, lineSize, left, top - lineSize * ASCENT);
    top -= lineSize * LINE_HEIGHT;
  };
  for (const line of lines) writeLine(Colour.ink, line, size);
  writeLine(Colour.muted, when, small);
}
