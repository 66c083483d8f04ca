import type { Box, PageSize } from '@esign/domain';
import type { Pdf, Raster } from '../pdfium/pdf';
import { joinWords, pageWords } from '../pdfium/text';
import { undrawnAreas } from '../pdfium/undrawn';
import { centreOf, grown, rectOf, type Rect } from '../rect';
import { cutIntoBands, WHITE, type Band } from './bands';
import { snapToRows } from './snap';

/** Makes an A4 page 1,000 pixels wide. */
const PIXELS_PER_POINT = 1.68;
/** A2 fits. A larger page is not drawn smaller, since its small print would then blur. */
const MOST_PIXELS = 6_000_000;
const MOST_PAGES = 100;
const MOST_LINES = 10_000;

export interface Line extends Band {
  page: number;
  text: string;
}

/** All that comparing needs of a document. It is plain data, to be kept or passed to a thread. */
export interface Fingerprint {
  /** In pixels, as the lines are. */
  pages: PageSize[];
  lines: Line[];
}

/** Gives nothing for a document that is too large, or cannot be drawn whole. `qr` is where ours stands. */
export function fingerprintOf(
  pdf: Pdf,
  sizes: readonly PageSize[],
  qr: Box | null
): Fingerprint | undefined {
  const pages = sizes.map(({ width, height }) => ({
    width: Math.round(width * PIXELS_PER_POINT) || 1,
    height: Math.round(height * PIXELS_PER_POINT) || 1
  }));
  const isTooLarge =
    pages.length > MOST_PAGES || pages.some(each => each.width * each.height > MOST_PIXELS);
  if (isTooLarge || pages.length !== pdf.pageCount) return undefined;

  const lines: Line[] = [];
  for (const [index, size] of pages.entries()) {
    if (undrawnAreas(pdf, index + 1).length > 0) return undefined;
    lines.push(...linesOn(pdf, index + 1, size, qr?.page === index + 1 ? qr : null));
    if (lines.length > MOST_LINES) return undefined;
  }
  return { pages, lines };
}

function linesOn(pdf: Pdf, page: number, size: PageSize, qr: Box | null): Line[] {
  const words = pageWords(pdf, page, size).map(word => ({ word, y: centreOf(word).y }));
  snapToRows(pdf, page, size.height);
  const bands = pdf.draw(page, size, raster => {
    if (qr) blankOut(raster, qr);
    return cutIntoBands(raster);
  });
  // Whoever draws it next gets it as it was before the snapping.
  pdf.closePage();
  // A page that was added only to carry the QR is no page of the document's.
  if (bands.length === 0 && !qr) bands.push(BLANK_PAGE);
  return bands.map(band => {
    const own = words.filter(({ y }) => y >= band.top && y < band.bottom);
    return { ...band, page, text: joinWords(own.map(({ word }) => word)) };
  });
}

const BLANK_PAGE: Band = {
  left: 0,
  top: 0,
  right: 1,
  bottom: 1,
  hash: '',
  paddings: [],
  pieces: []
};

/**
 * Paints the QR over, in the paper's colour where that is all around it. What lies under it is
 * hidden from a reader, and so differs from where it can be seen.
 */
function blankOut(raster: Raster, qr: Box): void {
  const { width, height, pixels } = raster;
  const colours = new Int32Array(pixels.buffer, pixels.byteOffset, width * height);
  const rowsOf = ({ left, top, right, bottom }: Rect) =>
    Array.from({ length: height }, (_, y) => colours.subarray(y * width, (y + 1) * width))
      .slice(Math.max(0, Math.round(top)), Math.round(bottom))
      .map(row => row.subarray(Math.max(0, Math.round(left)), Math.round(right)));

  const around = rowsOf(grown(rectOf(qr, raster), 2));
  const [paper = WHITE, ...others] = new Set([
    ...(around[0] ?? []),
    ...(around.at(-1) ?? []),
    ...around.flatMap(row => [row[0], row.at(-1)])
  ]);
  if (others.length === 0) for (const row of around) row.fill(paper);
  else for (const row of rowsOf(rectOf(qr, raster))) row.fill(WHITE);
}
