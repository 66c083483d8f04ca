import type { Box, PageSize } from '@esign/domain';
import type { Pdf } from '../pdfium/pdf';
import { pageWords, type Word } from '../pdfium/text';
import { boxOf, rectOf, type Rect } from '../rect';
import { InkMap, measureContrast, SOLID, type Contrast } from './ink-map';

/** The contrast of what may be overlooked. Words never are, however faint, unless in a watermark. */
const TOLERANCES = { nothing: 4, grain: 24, watermark: 70, pictures: SOLID } as const;
export type Overlooking = keyof typeof TOLERANCES;

const LARGEST_PRINT = 36;
const TYPED_LINE = /^[_.…]{5,}$/;
const BLANK: Contrast = { width: 1, height: 1, levels: new Uint8Array(1) };

/**
 * What is on one page, in points. Each part is read when first asked for. A page past the file's
 * last is blank.
 */
export class Sheet {
  private knownWords: Word[] | undefined;
  private contrast: Contrast | undefined;
  private readonly maps: Partial<Record<Overlooking, InkMap>> = {};

  constructor(
    private readonly pdf: Pdf,
    readonly page: number,
    readonly size: PageSize
  ) {
    if (page > pdf.pageCount) [this.knownWords, this.contrast] = [[], BLANK];
  }

  get words(): Word[] {
    return (this.knownWords ??= pageWords(this.pdf, this.page, this.size));
  }

  /** The words but for those of a watermark. */
  get print(): Word[] {
    return this.words.filter(word => word.bottom - word.top <= LARGEST_PRINT);
  }

  ink(overlooking: Overlooking): InkMap {
    return (this.maps[overlooking] ??= this.inkWithout([], overlooking));
  }

  inkWithout(blank: Rect[], overlooking: Overlooking): InkMap {
    this.contrast ??= measureContrast(this.pdf, this.page, this.size);
    // A line of underscores or dots is as high as a word, but one signs right on it.
    const inked =
      overlooking === 'nothing' ? [] : this.print.filter(({ text }) => !TYPED_LINE.test(text));
    return new InkMap(this.contrast, this.size, TOLERANCES[overlooking], { inked, blank });
  }

  boxOf(rect: Rect): Box {
    return boxOf(this.page, rect, this.size);
  }

  rectOf(box: Box): Rect {
    return rectOf(box, this.size);
  }
}

/** Each holds a megabyte or more once it has been drawn. */
const SHEETS_KEPT = 6;

export type Sheets = (page: number) => Sheet;

/** `sizes` are in points, which PDFium cannot tell. A page past the last has the last one's size. */
export function sheetsOf(pdf: Pdf, sizes: readonly PageSize[]): Sheets {
  let recent: Sheet[] = [];
  return page => {
    const sheet =
      recent.find(each => each.page === page) ??
      new Sheet(pdf, page, sizes[Math.min(page, sizes.length) - 1]!);
    recent = [...new Set([sheet, ...recent])].slice(0, SHEETS_KEPT);
    return sheet;
  };
}
