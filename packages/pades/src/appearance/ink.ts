import { drawingBounds, drawingPath } from '@esign/domain';
import type { Drawing as Strokes } from '@esign/domain';
import { deflateSync } from 'node:zlib';
import { dictOf, PdfStream } from '../syntax/objects';
import { Colour, COLOUR_RESOURCES, USE_COLOURS } from './colour';
import type { Drawing } from './drawing';
import { pdfPath } from './path';
import type { PathCommand } from './path';

interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** In points: a real pen's line, however small or large the box. */
const [THINNEST, THICKEST] = [0.6, 1.6];
/** Keeps ink readable over a dark or busy page, in widths of the pen. */
const HALO = 2;
const COMMANDS = { M: 'moveTo', L: 'lineTo', Q: 'quadraticCurveTo' } as const;

// A batch, and the pages of one document, repeat the same strokes.
const known = new WeakMap<Strokes, { bounds: Area; forms: Map<number, PdfStream> }>();

/** Draws strokes as large as fits in the middle of the area. `pen` is in the strokes' own units. */
export function drawInk(drawing: Drawing, strokes: Strokes, pen: number, area: Area): void {
  const { bounds, forms } = known.get(strokes) ?? {
    bounds: drawingBounds(strokes),
    forms: new Map<number, PdfStream>()
  };
  known.set(strokes, { bounds, forms });

  const margin = Math.min(THICKEST * HALO, area.width / 8, area.height / 8);
  const scale = Math.min(
    (area.width - margin) / Math.max(bounds.width, pen),
    (area.height - margin) / Math.max(bounds.height, pen)
  );
  const line = Math.ceil(Math.min(Math.max(pen, THINNEST / scale), THICKEST / scale));
  const form = forms.get(line) ?? formOf(strokes, bounds, line);
  forms.set(line, form);

  // The strokes count from the top, and a PDF from the bottom.
  const x = area.x + area.width / 2 - (bounds.x + bounds.width / 2) * scale;
  const y = area.y + area.height / 2 + (bounds.y + bounds.height / 2) * scale;
  drawing.show(form, [scale, 0, 0, -scale, x, y]);
}

function formOf(strokes: Strokes, { x, y, width, height }: Area, line: number): PdfStream {
  const commands = [...drawingPath(strokes).matchAll(/([MLQ])([^MLQ]+)/g)].map(
    ([, letter, numbers = '']): PathCommand => ({
      command: COMMANDS[letter as keyof typeof COMMANDS],
      args: numbers.split(' ').map(Number)
    })
  );
  const path = pdfPath(commands, 10);
  const halo = HALO * line;
  const content =
    `${USE_COLOURS}1 j 1 J ${Colour.paper} SC ${halo} w\n${path}S\n` +
    `${Colour.pen} SC ${line} w\n${path}S\n`;
  const dict = dictOf({
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [x - halo, y - halo, x + width + halo, y + height + halo],
    Resources: dictOf(COLOUR_RESOURCES),
    Filter: 'FlateDecode'
  });
  return new PdfStream(dict, deflateSync(content));
}
