// Where a mark lies until the server has read the pages, as in a draft that is made offline.
import { squareSize, type Box, type PageSize } from '@esign/domain';
import { isFree, minSignatureSize, nearestFree, type MarkKind } from './geometry';

export const A4 = { width: 595, height: 842 };
// In points of an A4 page. The foot is left to the QR code and the page number.
const SIGNATURE = { width: 170, height: 60 };
const MARGIN = { side: 60, foot: 92 };
const ROW_GAP = 30;

export interface Paper {
  pages: readonly PageSize[];
  taken: readonly Box[];
}

/** Makes A4 measures suit a receipt or a poster. */
function scaleOf({ width, height }: PageSize) {
  const ratio = Math.min(width, height) / A4.width;
  return ratio > 0.9 && ratio < 1.5 ? 1 : ratio;
}

/** Left and right at the foot of the page, then the rows above: where contracts are signed. */
function signatureSlots(page: number, size: PageSize): Box[] {
  const across = (points: number) => (points * scaleOf(size)) / size.width;
  const down = (points: number) => (points * scaleOf(size)) / size.height;
  const least = minSignatureSize(size);
  const w = Math.max(across(SIGNATURE.width), least.w);
  const h = Math.max(down(SIGNATURE.height), least.h);
  const slots: Box[] = [];
  for (let y = 1 - down(MARGIN.foot) - h; y >= 0; y -= h + down(ROW_GAP)) {
    slots.push({ page, x: across(MARGIN.side), y, w, h });
    slots.push({ page, x: 1 - across(MARGIN.side) - w, y, w, h });
  }
  return slots;
}

export function startOnPage(kind: MarkKind, page: number, size: PageSize, taken: readonly Box[]) {
  const slot = kind === 'signature' && signatureSlots(page, size).find(box => isFree(box, taken));
  if (slot) return slot;
  const { w, h } = kind === 'signature' ? minSignatureSize(size) : squareSize(kind, size);
  const corner = kind === 'qr' ? { x: 0.97 - w, y: 0.98 - h } : { x: (1 - w) / 2, y: 0.9 - h };
  return nearestFree({ page, w, h, ...corner }, taken, size);
}

/** The QR code on the first page with room, and anything else on the last. */
export function startAnywhere(kind: MarkKind, { pages, taken }: Paper) {
  const numbered = [...pages.entries()];
  for (const [index, size] of kind === 'qr' ? numbered : numbered.reverse()) {
    const box = startOnPage(kind, index + 1, size, taken);
    if (box) return box;
  }
  return null;
}
