/** A page as displayed (cropped, rotated, user units applied), in points. */
export interface PageSize {
  width: number;
  height: number;
}

/** A top left corner, in fractions of the displayed page. Pages count from 1. */
export interface Spot {
  page: number;
  x: number;
  y: number;
}

export const isSpot = (spot: Partial<Spot>): spot is Spot =>
  spot.page !== undefined && spot.x !== undefined && spot.y !== undefined;

/** A box of which only the page is chosen. */
export type OnPage = Pick<Spot, 'page'>;

export const isBox = (place: Box | OnPage): place is Box => isSpot(place);

export interface BoxSize {
  w: number;
  h: number;
}

export interface Box extends Spot, BoxSize {}

const SQUARE_POINTS = { stamp: 85, qr: 64 } as const;
export type SquareKind = keyof typeof SQUARE_POINTS;

// Fractions arrive rounded, so edges that touch must not count as crossing.
const SLACK = 1e-4;

export function squareSize(kind: SquareKind, page: PageSize): BoxSize {
  const side = Math.min(SQUARE_POINTS[kind], Math.min(page.width, page.height) / 4);
  return { w: side / page.width, h: side / page.height };
}

export function squareBox(kind: SquareKind, spot: Spot, page: PageSize): Box {
  return { page: spot.page, x: spot.x, y: spot.y, ...squareSize(kind, page) };
}

export function liesOnPage({ x, y, w, h }: Box): boolean {
  return x >= -SLACK && y >= -SLACK && x + w <= 1 + SLACK && y + h <= 1 + SLACK;
}

export function overlaps(a: Box, b: Box): boolean {
  return (
    a.page === b.page &&
    a.x < b.x + b.w - SLACK &&
    b.x < a.x + a.w - SLACK &&
    a.y < b.y + b.h - SLACK &&
    b.y < a.y + a.h - SLACK
  );
}
