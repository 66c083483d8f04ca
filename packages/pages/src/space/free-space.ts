import type { Box, PageSize } from '@esign/domain';
import {
  crosses,
  distanceBetween,
  grown,
  heightOf,
  rectAround,
  widthOf,
  type Point,
  type Rect
} from '../rect';
import type { InkMap } from './ink-map';
import type { Sheet } from './sheet';

// In points, on a page of ordinary size.
const CLEARANCE = 2;
/** Printers leave the very edge out. */
const EDGE = 6;
const STEPS_ALONG_LONGER_SIDE = 420;

/** The parts of a page that hold neither ink nor anything that was placed there. */
export class FreeSpace {
  private readonly taken: Rect[];
  private readonly bounds: Rect;

  constructor(
    readonly sheet: Sheet,
    private readonly ink: InkMap,
    taken: readonly Box[]
  ) {
    const { width, height } = sheet.size;
    this.taken = taken.filter(box => box.page === sheet.page).map(box => sheet.rectOf(box));
    const edge = Math.min(EDGE, width / 50, height / 50);
    this.bounds = grown({ left: 0, top: 0, right: width, bottom: height }, -edge);
  }

  holds(rect: Rect, clearance = CLEARANCE): boolean {
    const { left, top, right, bottom } = this.bounds;
    if (rect.left < left || rect.top < top || rect.right > right || rect.bottom > bottom)
      return false;
    if (!this.ink.isBlank(grown(rect, clearance))) return false;
    const padded = grown(rect, CLEARANCE);
    return !this.taken.some(other => crosses(other, padded));
  }

  /** The free rectangle of that size whose centre is nearest to `target`, and within `reach`. */
  nearest(
    size: PageSize,
    target: Point,
    reach: Point = { x: Infinity, y: Infinity }
  ): Rect | undefined {
    const { width, height } = this.sheet.size;
    const step = Math.max(width, height) / STEPS_ALONG_LONGER_SIDE;
    const rectAt = (x: number, y: number) =>
      rectAround({ x: target.x + x * step, y: target.y + y * step }, size);
    let best: Rect | undefined;
    let least = Infinity;

    // Halves a range of steps from the target, and drops it when what all its places share is taken.
    const search = (range: Rect) => {
      if (distanceOf(range) >= least) return;
      const [first, last] = [rectAt(range.left, range.top), rectAt(range.right, range.bottom)];
      const shared = { left: last.left, top: last.top, right: first.right, bottom: first.bottom };
      if (widthOf(shared) > 0 && heightOf(shared) > 0 && !this.holds(shared)) return;
      if (widthOf(range) + heightOf(range) === 0) [best, least] = [first, distanceOf(range)];
      else halvesOf(range).forEach(search);
    };
    const across = Math.floor(Math.min(reach.x, width) / step);
    const down = Math.floor(Math.min(reach.y, height) / step);
    search({ left: -across, top: -down, right: across, bottom: down });
    return best;
  }
}

const distanceOf = (range: Rect) =>
  distanceBetween(range, { left: 0, top: 0, right: 0, bottom: 0 });

/** The nearer first. */
function halvesOf({ left, top, right, bottom }: Rect): Rect[] {
  const [x, y] = [Math.floor((left + right) / 2), Math.floor((top + bottom) / 2)];
  const [one, other] =
    right - left > bottom - top
      ? [
          { left, top, right: x, bottom },
          { left: x + 1, top, right, bottom }
        ]
      : [
          { left, top, right, bottom: y },
          { left, top: y + 1, right, bottom }
        ];
  return distanceOf(one) <= distanceOf(other) ? [one, other] : [other, one];
}

/** 0, then a step to either side, then two. */
export const outwards = (step: number, most: number) =>
  Array.from(
    { length: 2 * Math.floor(most / step) + 1 },
    (_, index) => Math.ceil(index / 2) * (index % 2 ? -step : step)
  );
