import {
  freeQrCorner,
  squareBox,
  squareSize,
  type Box,
  type BoxSize,
  type PageSize
} from '@esign/domain';
import { clamp } from '@/screens/reader/page-fit';
import { isFree, minSignatureSize, nearestFree } from './geometry';

const A4 = { width: 595, height: 842 };
// In points of an A4 page. The foot is left to the QR code and the page number.
const SIGNATURE = { width: 170, height: 60 };
const MARGIN = { side: 60, foot: 92 };
const ROW_GAP = 30;
const STAMP_GAP = 8;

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

/** Tries a page, then those before it, then those after. */
function onAnyPage(
  pages: Paper['pages'],
  first: number,
  place: (page: number, size: PageSize) => Box | undefined
) {
  for (let turn = 0; turn < pages.length; turn += 1) {
    const page = turn < first ? first - turn : turn + 1;
    const size = pages[page - 1];
    const box = size && place(page, size);
    if (box) return box;
  }
  return undefined;
}

const atFoot = (page: number, { w, h }: BoxSize): Box => ({
  page,
  x: (1 - w) / 2,
  y: 0.88 - h,
  w,
  h
});

export function startSignature({ pages, taken }: Paper): Box | undefined {
  const inSlot = (page: number, size: PageSize) =>
    signatureSlots(page, size).find(slot => isFree(slot, taken));
  const squeezedIn = (page: number, size: PageSize) =>
    nearestFree(atFoot(page, minSignatureSize(size)), taken, size);
  return onAnyPage(pages, pages.length, inSlot) ?? onAnyPage(pages, pages.length, squeezedIn);
}

/** A duty stamp belongs beside a signature, so it starts next to one where the page has any. */
export function startStamp({ pages, taken }: Paper, first: number, signatures: readonly Box[]) {
  return onAnyPage(pages, first, (page, size) => {
    const square = squareSize('stamp', size);
    const gap = STAMP_GAP / size.width;
    const beside = signatures
      .filter(box => box.page === page)
      .flatMap(({ x, y, w, h }) => {
        const level = clamp(y + (h - square.h) / 2, 0, 1 - square.h);
        return [x - gap - square.w, x + w + gap].map(left => ({
          page,
          x: left,
          y: level,
          ...square
        }));
      });
    return beside.find(box => isFree(box, taken)) ?? nearestFree(atFoot(page, square), taken, size);
  });
}

export function startQr({ pages, taken }: Paper): Box | undefined {
  return onAnyPage(pages, 1, (page, size) => {
    const corner = page === 1 && freeQrCorner(size, taken);
    return corner
      ? squareBox('qr', corner, size)
      : nearestFree(squareBox('qr', { page, x: 1, y: 1 }, size), taken, size);
  });
}
