import { overlaps, type Box } from '@esign/domain';
import { centreOf, distanceBetween, heightOf, sharedWidth, widthOf, type Rect } from '../rect';
import { outwards, type FreeSpace } from '../space/free-space';
import { squareInPoints, type Board, type Placed } from './board';
import { isSure, type PrintedName } from './printed-names';
import type { StampPlace } from './stamp-places';

// In points.
const WIDTHS = [150, 135, 120, 105, 90, 75, 60];
const HEIGHTS = [60, 54, 48, 42, 36, 32, 28, 24, 20, 16];
const SMALLEST_FIELD = { width: 24, height: 8 };
const FIELD_TO_NAME = 60;
const STAMP_TO_WORD = { x: 170, y: 60 };

/**
 * Shares out the upload's empty signature fields: each to the name that it stands by, and the
 * rest in reading order to those whose names are not printed.
 */
export function takeFields(
  board: Board,
  fields: readonly Box[],
  names: readonly (PrintedName | undefined)[]
): (Placed | undefined)[] {
  const rectOf = (field: Box) => board.sheets(field.page).rectOf(field);
  const usable = fields
    .filter(field => widthOf(rectOf(field)) >= SMALLEST_FIELD.width)
    .filter(field => heightOf(rectOf(field)) >= SMALLEST_FIELD.height)
    .sort((a, b) => a.page - b.page || (Math.abs(a.y - b.y) > a.h / 2 ? a.y - b.y : a.x - b.x));
  const distanceTo = (field: Box, name: PrintedName | undefined) => {
    const apart =
      name?.page === field.page ? distanceBetween(rectOf(field), name.anchor) : Infinity;
    return name && isSure(name) ? apart : Math.min(apart, FIELD_TO_NAME);
  };
  const offers = names
    .flatMap((name, signer) =>
      usable.map(field => ({ signer, field, apart: distanceTo(field, name) }))
    )
    .filter(({ apart }) => apart <= FIELD_TO_NAME)
    .sort((a, b) => a.apart - b.apart);

  const placed = names.map((): Placed | undefined => undefined);
  for (const { signer, field } of offers) {
    if (placed[signer] || board.taken.some(box => overlaps(box, field))) continue;
    board.taken.push(field);
    placed[signer] = { ...field, needsLook: false };
  }
  return placed;
}

export function takeGap(board: Board, name: PrintedName): Placed | undefined {
  // A box has no background, so a watermark shows through it.
  const box = board.take([name.page], space => bestFit(space, name), {
    overlooking: ['watermark']
  });
  return box && { ...box, needsLook: !isSure(name) };
}

export function standsOverName(board: Board, box: Box, { anchor }: PrintedName): boolean {
  return sharedWidth(board.sheets(box.page).rectOf(box), anchor) >= widthOf(anchor) / 3;
}

/** Weighs a box's size against how far it strays from the name. */
function bestFit(space: FreeSpace, { room, anchor }: PrintedName): Rect | undefined {
  const shifts = outwards(3, widthOf(room));
  let best: Rect | undefined;
  let most = -Infinity;
  for (const width of WIDTHS.filter(each => each <= widthOf(room))) {
    const start = Math.min(Math.max(centreOf(anchor).x - width / 2, room.left), room.right - width);
    for (const height of HEIGHTS.filter(each => each <= width / 1.5)) {
      for (let bottom = room.bottom; bottom - height >= room.top; bottom--) {
        for (const shift of shifts) {
          const worth =
            Math.sqrt(width * height) - Math.abs(shift) / 2 - Math.abs(anchor.top - bottom) / 2;
          if (worth <= most) break;
          const left = start + shift;
          const rect = { left, top: bottom - height, right: left + width, bottom };
          if (left >= room.left && rect.right <= room.right && space.holds(rect, 0.5))
            [best, most] = [rect, worth];
        }
      }
    }
  }
  return best;
}

/** On the word, or as near as hides nothing else. It leans left, where a stamp goes by custom. */
export function takeStampPlace(board: Board, { page, rect }: StampPlace): Placed | undefined {
  const size = squareInPoints('stamp', board.sheets(page).size);
  const { x, y } = centreOf(rect);
  const target = { x: Math.min(x, rect.right - size.width / 2), y };
  const box = board.take([page], space => space.nearest(size, target, STAMP_TO_WORD), {
    overlooking: ['grain', 'watermark'],
    covering: rect
  });
  return box && { ...box, needsLook: false };
}
