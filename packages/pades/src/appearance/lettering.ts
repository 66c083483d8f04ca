import type { Font, Glyph } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { deflateSync } from 'node:zlib';
import { dictOf, PdfStream } from '../syntax/objects';
import { pdfPath } from './path';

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
  const path = glyphPaths.get(glyph.id) ?? pdfPath(glyph.path.commands);
  glyphPaths.set(glyph.id, path);
  return path;
}
