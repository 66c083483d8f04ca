import {
  liesOnPage,
  overlaps,
  squareSize,
  type Box,
  type BoxSize,
  type PageSize,
  type SquareKind
} from '@esign/domain';
import { clamp } from '@/screens/reader/page-fit';

export type MarkKind = 'signature' | SquareKind;

/** Distances here are in points of the page, so that they mean the same on every paper size. */
const MIN_SIGNATURE = { width: 60, height: 24 };
const CLEARANCE = 2;

export function minSignatureSize(page: PageSize): BoxSize {
  'worklet';
  return {
    w: Math.min(MIN_SIGNATURE.width / page.width, 0.2),
    h: Math.min(MIN_SIGNATURE.height / page.height, 0.1)
  };
}

/** Moves a box by fractions of the page, as far as the page's edges let it. */
export function movedBy(box: Box, dx: number, dy: number): Box {
  'worklet';
  return { ...box, x: clamp(box.x + dx, 0, 1 - box.w), y: clamp(box.y + dy, 0, 1 - box.h) };
}

/** Moves a box's bottom right corner, keeping it on the page and big enough to read. */
export function resizedBy(box: Box, dw: number, dh: number, page: PageSize): Box {
  'worklet';
  const least = minSignatureSize(page);
  return {
    ...box,
    w: clamp(box.w + dw, Math.min(least.w, box.w), 1 - box.x),
    h: clamp(box.h + dh, Math.min(least.h, box.h), 1 - box.y)
  };
}

export function isFree(box: Box, taken: readonly Box[]) {
  return liesOnPage(box) && !taken.some(other => overlaps(box, other));
}

/**
 * The free place closest to where a box was let go, or undefined on a full page. That place is
 * always level with the wanted one, with a page edge, or with the side of a neighbour.
 */
export function nearestFree(wanted: Box, taken: readonly Box[], page: PageSize): Box | undefined {
  const start = movedBy(wanted, 0, 0);
  const neighbours = taken.filter(other => other.page === wanted.page);
  if (isFree(start, neighbours)) return start;

  const [gapX, gapY] = [CLEARANCE / page.width, CLEARANCE / page.height];
  const xs = neighbours.flatMap(({ x, w }) => [x - start.w - gapX, x + w + gapX]);
  const ys = neighbours.flatMap(({ y, h }) => [y - start.h - gapY, y + h + gapY]);
  const distance = ({ x, y }: Box) =>
    Math.hypot((x - start.x) * page.width, (y - start.y) * page.height);

  let nearest: Box | undefined;
  for (const x of [start.x, ...xs]) {
    for (const y of [start.y, ...ys]) {
      const place = movedBy({ ...start, x, y }, 0, 0);
      if (nearest && distance(place) >= distance(nearest)) continue;
      if (isFree(place, neighbours)) nearest = place;
    }
  }
  return nearest;
}

/** As much of a resize as fits before the box meets a neighbour. */
export function resizeUntilBlocked(from: Box, to: Box, taken: readonly Box[]): Box {
  let box = to;
  for (const other of taken) {
    if (!overlaps(box, other)) continue;
    const narrower = { ...box, w: other.x - box.x };
    const shorter = { ...box, h: other.y - box.y };
    const cuts = [narrower, shorter].filter(
      cut => cut.w >= Math.min(from.w, to.w) && cut.h >= Math.min(from.h, to.h)
    );
    box = cuts.sort((a, b) => b.w * b.h - a.w * a.h)[0] ?? from;
  }
  return isFree(box, taken) ? box : from;
}

/** One press of an arrow: a step, which carries on past any neighbour that is in the way. */
export function stepped(box: Box, dx: number, dy: number, taken: readonly Box[]): Box {
  let place = movedBy(box, dx, dy);
  while (!isFree(place, taken)) {
    const next = movedBy(place, dx, dy);
    if (next.x === place.x && next.y === place.y) return box;
    place = next;
  }
  return place;
}

/** The same size in points and the same relative centre, on a page that may differ in size. */
export function carriedOver(
  kind: MarkKind,
  box: Box,
  from: PageSize,
  to: PageSize,
  page: number
): Box {
  if (from.width === to.width && from.height === to.height) return { ...box, page };
  const least = minSignatureSize(to);
  const { w, h } =
    kind === 'signature'
      ? {
          w: clamp((box.w * from.width) / to.width, least.w, 1),
          h: clamp((box.h * from.height) / to.height, least.h, 1)
        }
      : squareSize(kind, to);
  return movedBy({ page, w, h, x: box.x, y: box.y }, (box.w - w) / 2, (box.h - h) / 2);
}
