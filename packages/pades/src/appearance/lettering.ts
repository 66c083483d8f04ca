import type { Font, Glyph } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { deflateSync } from 'node:zlib';
import { dictOf, PdfStream } from '../syntax/objects';

/** One line of text as outlines, ready to be written into any file. */
export interface Lettering {
  text: string;
  /** At a size of one point. */
  width: number;
  /** A form of one point's size: letters in the fill colour, on a halo in the stroke colour. */
  form: PdfStream;
}

/** Keeps letters readable over a dark or busy page, in parts of their size. */
const HALO = 0.25;

const glyphPaths = new Map<number, string>();
// A batch repeats one name and, within each second, one time.
const lines = new LRUCache<string, Lettering>({ max: 500 });

export function letter(font: Font, text: string): Lettering {
  const lettering = lines.get(text) ?? outline(font, text);
  lines.set(text, lettering);
  return lettering;
}

function outline(font: Font, text: string): Lettering {
  const { glyphs, positions } = font.layout(text);
  let pen = 0;
  const placed: string[] = [];
  glyphs.forEach((glyph, index) => {
    const { xAdvance = 0, xOffset = 0, yOffset = 0 } = positions[index] ?? {};
    const path = glyphPath(glyph);
    if (path) placed.push(`q 1 0 0 1 ${pen + xOffset} ${yOffset} cm\n${path}`);
    pen += xAdvance;
  });
  const em = font.unitsPerEm;
  const paint = (operator: string) => placed.map(path => `${path}${operator} Q\n`).join('');
  const content = `1 j 1 J ${HALO * em} w\n${paint('S')}${paint('f')}`;
  const dict = dictOf({
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [-em, -em, pen + em, 2 * em],
    Matrix: [1 / em, 0, 0, 1 / em, 0, 0],
    Resources: dictOf({}),
    Filter: 'FlateDecode'
  });
  return { text, width: pen / em, form: new PdfStream(dict, deflateSync(content)) };
}

function glyphPath(glyph: Glyph): string {
  const known = glyphPaths.get(glyph.id);
  if (known !== undefined) return known;

  let path = '';
  let [x, y] = [0, 0];
  const add = (operator: string, ...operands: number[]) => {
    path += `${operands.map(Math.round).join(' ')} ${operator}\n`;
    [x = 0, y = 0] = operands.slice(-2);
  };
  for (const { command, args } of glyph.path.commands) {
    if (command === 'moveTo') add('m', ...args);
    else if (command === 'lineTo') add('l', ...args);
    else if (command === 'closePath') path += 'h\n';
    else if (command === 'bezierCurveTo') add('c', ...args);
    else if (command === 'quadraticCurveTo') {
      // PDF has only cubic curves: their handles lie two thirds of the way to the one control point.
      const [controlX = 0, controlY = 0, endX = 0, endY = 0] = args;
      const handle = (fromX: number, fromY: number) => [
        (fromX + 2 * controlX) / 3,
        (fromY + 2 * controlY) / 3
      ];
      add('c', ...handle(x, y), ...handle(endX, endY), endX, endY);
    }
  }
  glyphPaths.set(glyph.id, path);
  return path;
}
