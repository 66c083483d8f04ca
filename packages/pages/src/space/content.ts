import type { Box, PageSize } from '@esign/domain';
import { findSignatureBlock } from '../block/signature-block';
import type { Pdf } from '../pdfium/pdf';
import type { Rect } from '../rect';
import { sheetsOf } from './sheet';

const TILES_ALONG_LONGER_SIDE = 280;
/** Gaps of up to this many tiles, as between words, are too small to put anything in. */
const BRIDGED_TILES = 6;

/** Whether something opaque in that place would hide any of the page. A stamp may hide its word. */
export function hidesContent(
  pdf: Pdf,
  sizes: readonly PageSize[],
  box: Box,
  isStamp = false
): boolean {
  const sheet = sheetsOf(pdf, sizes)(box.page);
  const meant = isStamp
    ? findSignatureBlock(() => sheet, [box.page], []).stampPlaces.map(({ rect }) => rect)
    : [];
  return !sheet.inkWithout(meant, 'grain').isBlank(sheet.rectOf(box));
}

/** Rectangles that together cover all that is on a page, to within about three points on A4. */
export function contentAreas(pdf: Pdf, sizes: readonly PageSize[], page: number): Box[] {
  const sheet = sheetsOf(pdf, sizes)(page);
  const ink = sheet.ink('grain');
  const { width, height } = sheet.size;
  const tile = Math.max(width, height) / TILES_ALONG_LONGER_SIDE;
  const areas: Rect[] = [];
  let above: Rect[] = [];
  for (let top = 0; top < height; top += tile) {
    const bottom = Math.min(top + tile, height);
    const runs: Rect[] = [];
    for (let left = 0; left < width; left += tile) {
      const rect = { left, top, right: Math.min(left + tile, width), bottom };
      if (ink.isBlank(rect)) continue;
      const last = runs.at(-1);
      if (last && left - last.right <= BRIDGED_TILES * tile) last.right = rect.right;
      else runs.push(rect);
    }
    above = runs.map(run => {
      const same = above.find(({ left, right }) => left === run.left && right === run.right);
      if (!same) areas.push(run);
      return Object.assign(same ?? run, { bottom });
    });
  }
  return areas.map(area => sheet.boxOf(area));
}
