import type { Box, PageSize } from '@esign/domain';
import { crosses, grown, rectAround, type Point, type Rect } from '../rect';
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
    const across = outwards(step, Math.min(reach.x, width));
    let best: Rect | undefined;
    let least = Infinity;
    for (const dy of outwards(step, Math.min(reach.y, height))) {
      const y = target.y + dy;
      if (y < 0 || y > height) continue;
      for (const dx of across) {
        const distance = dx * dx + dy * dy;
        if (distance >= least) break;
        const rect = rectAround({ x: target.x + dx, y }, size);
        if (this.holds(rect)) [best, least] = [rect, distance];
      }
    }
    return best;
  }
}

/** 0, then a step to either side, then two. */
export const outwards = (step: number, most: number) =>
  Array.from(
    { length: 2 * Math.floor(most / step) + 1 },
    (_, index) => Math.ceil(index / 2) * (index % 2 ? -step : step)
  );
