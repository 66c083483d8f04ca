import type { PageSize } from '@esign/domain';
import type { Pdf, Raster } from '../pdfium/pdf';
import { drawMarkingGaps } from '../pdfium/undrawn';
import type { Rect } from '../rect';

const PIXELS_PER_POINT = 0.7;
const LONGER_SIDE = { least: 300, most: 1200 };
/** Darker than this is never paper, however even it is. */
const DARKEST_PAPER = 170;
const FAINTEST_HAIRLINE = 24;
/** The most that anything drawn stands out. Only a word, whose place is known, ranks higher. */
export const SOLID = 254;

/** How much each pixel of a small drawing of the page stands out, from 0 to `SOLID`. */
export interface Contrast extends PageSize {
  levels: Uint8Array;
}

export function measureContrast(pdf: Pdf, page: number, size: PageSize): Contrast {
  const longer = Math.max(size.width, size.height);
  const pixels = Math.min(Math.max(longer * PIXELS_PER_POINT, LONGER_SIDE.least), LONGER_SIDE.most);
  const width = Math.ceil((size.width * pixels) / longer);
  const height = Math.ceil((size.height * pixels) / longer);
  return drawMarkingGaps(pdf, page, { width, height }, contrastOf);
}

/** Against its neighbours and not against white, so that tinted or unevenly lit paper is blank. */
function contrastOf({ width, height, pixels }: Raster): Contrast {
  const light = new Uint8Array(width * height);
  const levels = new Uint8Array(width * height);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const own = Math.min(pixels[4 * at]!, pixels[4 * at + 1]!, pixels[4 * at + 2]!);
      light[at] = own;
      const fromLeft = x > 0 ? Math.abs(own - light[at - 1]!) : 0;
      const fromAbove = y > 0 ? Math.abs(own - light[at - width]!) : 0;
      levels[at] = own < DARKEST_PAPER ? SOLID : Math.min(SOLID, Math.max(fromLeft, fromAbove));
    }
  }
  // A hairline comes out as pale as a watermark at this size, but has paper on both sides.
  const depth = (at: number, step: number) =>
    Math.min(light[at - step] ?? 0, light[at + step] ?? 0) - light[at]!;
  for (let at = 0; at < levels.length; at++) {
    if (levels[at] && Math.max(depth(at, 2), depth(at, 2 * width)) > FAINTEST_HAIRLINE)
      levels[at] = SOLID;
  }
  return { width, height, levels };
}

/** Says in constant time whether a rectangle, in points, holds anything above a given contrast. */
export class InkMap {
  /** For each corner between pixels, the count of inked pixels above it and to its left. */
  private readonly sums: Uint32Array;

  constructor(
    private readonly contrast: Contrast,
    private readonly size: PageSize,
    tolerance: number,
    { inked = [], blank = [] }: { inked?: readonly Rect[]; blank?: readonly Rect[] } = {}
  ) {
    const { width, height } = contrast;
    const levels = contrast.levels.slice();
    const paint = (rect: Rect, level: number) => {
      const { left, top, right, bottom } = this.pixelsOf(rect);
      for (let y = top; y < bottom; y++) levels.fill(level, y * width + left, y * width + right);
    };
    for (const rect of inked) paint(rect, SOLID + 1);
    for (const rect of blank) paint(rect, 0);

    const sums = (this.sums = new Uint32Array((width + 1) * (height + 1)));
    for (let y = 0; y < height; y++) {
      for (let x = 0, inRow = 0, above = y * (width + 1) + 1; x < width; x++, above++) {
        if (levels[y * width + x]! > tolerance) inRow++;
        sums[above + width + 1] = sums[above]! + inRow;
      }
    }
  }

  isBlank(rect: Rect): boolean {
    const { left, top, right, bottom } = this.pixelsOf(rect);
    const { sums } = this;
    const [upper, lower] = [top * (this.contrast.width + 1), bottom * (this.contrast.width + 1)];
    return (
      sums[lower + right]! - sums[lower + left]! === sums[upper + right]! - sums[upper + left]!
    );
  }

  /** Whether a line runs through its whole width. Words would leave gaps. */
  isRuled({ left, top, right, bottom }: Rect): boolean {
    return Array.from({ length: right - left }, (_, step) => left + step).every(
      x => !this.isBlank({ left: x, top, right: x + 1, bottom })
    );
  }

  private pixelsOf(rect: Rect): Rect {
    const { width, height } = this.contrast;
    const across = width / this.size.width;
    const down = height / this.size.height;
    return {
      left: within(Math.floor(rect.left * across), width),
      top: within(Math.floor(rect.top * down), height),
      right: within(Math.ceil(rect.right * across), width),
      bottom: within(Math.ceil(rect.bottom * down), height)
    };
  }
}

const within = (value: number, most: number) => Math.min(Math.max(value, 0), most);
