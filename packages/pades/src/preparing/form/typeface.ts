import { Encodings, Font, FontNames } from '@pdf-lib/standard-fonts';
import { loadFont } from '../../appearance/font';
import { letter } from '../../appearance/lettering';
import { canDrawName } from '../../names';
import type { PdfFile } from '../../reading/pdf-file';
import { dictOf } from '../../syntax/objects';
import type { PdfDict, PdfValue } from '../../syntax/objects';
import { byteString } from '../../syntax/strings';

/** Letters at a size of one point. */
export interface Typeface {
  widthOf(line: string): number;
  /** The operators that draw a line from the origin. */
  show(line: string): string;
  resources: PdfDict;
}

const HELVETICA = {
  Type: 'Font',
  Subtype: 'Type1',
  BaseFont: 'Helvetica',
  Encoding: 'WinAnsiEncoding'
};
const SUBSET_NAME = /^[A-Z]{6}\+/;
/** Every Latin encoding has these at their ASCII codes. */
const SAME_EVERYWHERE = /[ -&(-_a-~]/;

/** The first to have every letter of the text: the field's own font, Helvetica, or our outlines. */
export async function typefaceFor(file: PdfFile, ownFont: PdfValue | undefined, text: string) {
  return (
    latinFont(file, ownFont ?? null, text) ??
    latinFont(file, dictOf(HELVETICA), text) ??
    ((await canDrawName(text)) ? outlines(file) : undefined)
  );
}

function latinFont(file: PdfFile, font: PdfValue, text: string): Typeface | undefined {
  const glyphOf = readGlyphs(file, file.dict(font) ?? new Map());
  const glyphsOf = (line: string) => [...line].flatMap(character => glyphOf?.(character) ?? []);
  if (![...text.replace(/\n/g, ' ')].every(character => glyphOf?.(character))) return undefined;
  return {
    resources: dictOf({ Font: dictOf({ Value: file.indirect(font) }) }),
    widthOf: line => glyphsOf(line).reduce((sum, { width }) => sum + width / 1000, 0),
    show(line) {
      const codes = Buffer.from(glyphsOf(line).map(({ code }) => code));
      return `BT /Value 1 Tf ${byteString(codes).spelling} Tj ET`;
    }
  };
}

/** Looks up characters in a whole, one-byte font. Of any other, the letters are not known. */
function readGlyphs(file: PdfFile, font: PdfDict) {
  const [subtype, name, encoding] = ['Subtype', 'BaseFont', 'Encoding'].map(key =>
    file.resolve(font.get(key))
  );
  const isSimple = subtype === 'Type1' || subtype === 'TrueType';
  if (!isSimple || typeof name !== 'string' || SUBSET_NAME.test(name)) return undefined;

  const isWinAnsi = (file.dict(encoding)?.get('BaseEncoding') ?? encoding) === 'WinAnsiEncoding';
  const differences = readDifferences(file, file.dict(encoding)?.get('Differences'));
  const reassigned = new Set(differences.values());
  const standard = Object.values(FontNames).find(known => known === name);
  const widths = file.array(font.get('Widths'));
  const firstCode = file.number(font.get('FirstChar')) ?? 0;

  return (character: string) => {
    const point = character.codePointAt(0) ?? 0;
    if (!Encodings.WinAnsi.canEncodeUnicodeCodePoint(point)) return undefined;
    const usual = Encodings.WinAnsi.encodeUnicodeCodePoint(point);
    const isUsual = (isWinAnsi || SAME_EVERYWHERE.test(character)) && !reassigned.has(usual.code);
    const code = isUsual ? usual.code : differences.get(usual.name);
    if (code === undefined) return undefined;
    const width =
      file.number(widths[code - firstCode]) ??
      (standard && Font.load(standard).getWidthOfGlyph(usual.name));
    return width ? { code, width } : undefined;
  };
}

function readDifferences(file: PdfFile, list: PdfValue | undefined): Map<string, number> {
  const codes = new Map<string, number>();
  let code = 0;
  for (const item of file.array(list)) {
    if (typeof item === 'string') codes.set(item, code++);
    else code = file.number(item) ?? code;
  }
  return codes;
}

async function outlines(file: PdfFile): Promise<Typeface> {
  const font = await loadFont();
  const lines: PdfDict = new Map();
  return {
    resources: dictOf({ XObject: lines }),
    widthOf: line => font.layout(line).advanceWidth / font.unitsPerEm,
    show(line) {
      const name = `Line${lines.size}`;
      lines.set(name, file.add(letter(font, line).form));
      return `1 G /${name} Do`;
    }
  };
}
