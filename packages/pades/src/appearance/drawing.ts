import { dictOf, PdfStream } from '../syntax/objects';
import type { PdfDict, PdfRef } from '../syntax/objects';
import { decimals } from '../syntax/serialize';
import { textString } from '../syntax/strings';
import type { Lettering } from './lettering';

export const Colour = {
  ink: '0.07 0.09 0.15',
  muted: '0.33 0.36 0.43',
  brand: '0.04 0.24 0.57',
  paper: '1 1 1'
} as const;
type Colour = (typeof Colour)[keyof typeof Colour];

const BLANK_WIDTH = 0.5;
const BLANK_GLYPH = new PdfStream(new Map(), Buffer.from(`${BLANK_WIDTH * 1000} 0 d0`));

/** An upright picture in points, with its origin at the bottom left. */
export class Drawing {
  content = '';
  private readonly letterings: Lettering[] = [];

  constructor(
    readonly width: number,
    readonly height: number
  ) {}

  scale(factor: number): void {
    this.content += `${decimals(factor, 0, 0, factor, 0, 0)} cm\n`;
  }

  fill(colour: Colour, x: number, y: number, width: number, height: number): void {
    this.content += `${colour} rg ${decimals(x, y, width, height)} re f\n`;
  }

  /** A line that lies wholly inside the given size. */
  border(colour: Colour, thickness: number, width: number, height: number): void {
    const rect = decimals(thickness / 2, thickness / 2, width - thickness, height - thickness);
    this.content += `${colour} RG ${decimals(thickness)} w ${rect} re S\n`;
  }

  /** Outlines are not text, so blanks that stand for the words lie on them, to search and copy. */
  write(colour: Colour, lettering: Lettering, size: number, x: number, baseline: number): void {
    const name = `/L${this.letterings.push(lettering)}`;
    const blanks = ' '.repeat(Math.max(1, Math.floor(lettering.width / BLANK_WIDTH)));
    const halo = colour === Colour.paper ? Colour.brand : Colour.paper;
    const words = textString(lettering.text).spelling;
    this.content +=
      `q ${colour} rg ${halo} RG ${decimals(size, 0, 0, size, x, baseline)} cm ${name} Do\n` +
      `/Span<</ActualText${words}>>BDC BT /Blank 1 Tf (${blanks})Tj ET EMC Q\n`;
  }

  resources(add: (stream: PdfStream) => PdfRef): PdfDict {
    if (this.letterings.length === 0) return new Map();
    const blankFont = dictOf({
      Type: 'Font',
      Subtype: 'Type3',
      FontBBox: [0, 0, 0, 0],
      FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
      CharProcs: dictOf({ space: add(BLANK_GLYPH) }),
      Encoding: dictOf({ Differences: [32, 'space'] }),
      FirstChar: 32,
      LastChar: 32,
      Widths: [BLANK_WIDTH * 1000]
    });
    return dictOf({
      XObject: new Map(this.letterings.map(({ form }, index) => [`L${index + 1}`, add(form)])),
      Font: dictOf({ Blank: blankFont })
    });
  }
}
