import type { Matrix } from '../geometry';
import { dictOf, PdfStream } from '../syntax/objects';
import type { PdfDict, PdfRef } from '../syntax/objects';
import { decimals } from '../syntax/serialize';
import { textString } from '../syntax/strings';
import { Colour, COLOUR_RESOURCES, USE_COLOURS } from './colour';
import type { Lettering } from './lettering';

const BLANK_WIDTH = 0.5;
const BLANK_GLYPH = new PdfStream(new Map(), Buffer.from(`${BLANK_WIDTH * 1000} 0 d0`));
/** PDF/A's levels a and u ask every font what its characters mean. */
const BLANK_TO_UNICODE = new PdfStream(
  new Map(),
  Buffer.from(`/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo <</Registry (Adobe) /Ordering (UCS) /Supplement 0>> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <00> <ff> endcodespacerange
1 beginbfchar <20> <0020> endbfchar
endcmap CMapName currentdict /CMap defineresource pop end end`)
);

/** An upright picture in points, with its origin at the bottom left. */
export class Drawing {
  content = USE_COLOURS;
  private readonly forms: PdfStream[] = [];

  constructor(
    readonly width: number,
    readonly height: number
  ) {}

  scale(factor: number): void {
    this.content += `${decimals(factor, 0, 0, factor, 0, 0)} cm\n`;
  }

  fill(colour: Colour, x: number, y: number, width: number, height: number): void {
    this.content += `${colour} sc ${decimals(x, y, width, height)} re f\n`;
  }

  /** A line that lies wholly inside the given size. */
  border(colour: Colour, thickness: number, width: number, height: number): void {
    const rect = decimals(thickness / 2, thickness / 2, width - thickness, height - thickness);
    this.content += `${colour} SC ${decimals(thickness)} w ${rect} re S\n`;
  }

  show(form: PdfStream, matrix: Matrix): void {
    this.content += `q ${decimals(...matrix)} cm ${this.nameFor(form)} Do Q\n`;
  }

  /** Outlines are not text, so blanks that stand for the words lie on them, to search and copy. */
  write(colour: Colour, lettering: Lettering, size: number, x: number, baseline: number): void {
    const name = this.nameFor(lettering.form);
    const blanks = ' '.repeat(Math.max(1, Math.floor(lettering.width / BLANK_WIDTH)));
    const halo = colour === Colour.paper ? Colour.brand : Colour.paper;
    const words = textString(lettering.text).spelling;
    this.content +=
      `q ${colour} sc ${halo} SC ${decimals(size, 0, 0, size, x, baseline)} cm ${name} Do\n` +
      `/Span<</ActualText${words}>>BDC BT /Blank 1 Tf (${blanks})Tj ET EMC Q\n`;
  }

  resources(add: (stream: PdfStream) => PdfRef): PdfDict {
    if (this.forms.length === 0) return dictOf(COLOUR_RESOURCES);
    const blankFont = dictOf({
      Type: 'Font',
      Subtype: 'Type3',
      FontBBox: [0, 0, 0, 0],
      FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
      CharProcs: dictOf({ space: add(BLANK_GLYPH) }),
      Encoding: dictOf({ Differences: [32, 'space'] }),
      FirstChar: 32,
      LastChar: 32,
      Widths: [BLANK_WIDTH * 1000],
      ToUnicode: add(BLANK_TO_UNICODE)
    });
    return dictOf({
      ...COLOUR_RESOURCES,
      XObject: new Map(this.forms.map((form, index) => [`L${index + 1}`, add(form)])),
      Font: dictOf({ Blank: blankFont })
    });
  }

  private nameFor(form: PdfStream): string {
    return `/L${this.forms.push(form)}`;
  }
}
