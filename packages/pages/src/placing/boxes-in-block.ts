import { overlaps, type Box } from '@esign/domain';
import { centreOf, distanceBetween, heightOf, sharedWidth, widthOf, type Rect } from '../rect';
import { outwards, type FreeSpace } from '../space/free-space';
import type { Board, Placed } from './board';
import { isSure } from '../block/place';
import type { PrintedName } from '../block/printed-names';

// In points.
const WIDTHS = [150, 135, 120, 105, 90, 75, 60];
const HEIGHTS = [60, 54, 48, 42, 36, 32, 28, 24, 20, 16];
const SMALLEST_FIELD = { width: 24, height: 8 };
const FIELD_TO_NAME = 60;
const LEGIBLE_HEIGHT = 20;

// On the scale of `worthOf`, where a box of full size right over its name has 95.
const FAULT = 40;
const FAIR_WORTH = 15;
export const LEAST_WORTH = -40;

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
  const box = board.take([name.page], space => bestFit(space, name), ['watermark']);
  if (!box) return undefined;
  const isAwkward = worthOf(board.sheets(name.page).rectOf(box), name) < FAIR_WORTH;
  return { ...box, needsLook: isAwkward || !isSure(name) };
}

/** A box's size against how far it strays from the name, in points. */
export function worthOf(rect: Rect, { room, anchor }: PrintedName): number {
  const width = widthOf(rect);
  const stray =
    Math.abs(rect.left - bestLeft(width, room, anchor)) + Math.abs(rect.bottom - anchor.top);
  const isOverName = sharedWidth(rect, anchor) >= Math.min(width, widthOf(anchor)) / 3;
  const isLegible = heightOf(rect) >= LEGIBLE_HEIGHT - 0.01;
  return (
    Math.sqrt(width * heightOf(rect)) -
    stray / 2 +
    (isOverName ? 0 : -FAULT) +
    (isLegible ? 0 : -FAULT)
  );
}

const bestLeft = (width: number, room: Rect, anchor: Rect) =>
  Math.min(Math.max(centreOf(anchor).x - width / 2, room.left), room.right - width);

function bestFit(space: FreeSpace, name: PrintedName): Rect | undefined {
  const { room, anchor } = name;
  const shifts = outwards(3, widthOf(room));
  let best: Rect | undefined;
  let most = LEAST_WORTH;
  for (const width of WIDTHS.filter(each => each <= widthOf(room))) {
    const start = bestLeft(width, room, anchor);
    for (const height of HEIGHTS.filter(each => each <= width / 1.5)) {
      for (let bottom = room.bottom; bottom - height >= room.top; bottom -= 1.5) {
        for (const shift of shifts) {
          if (
            Math.sqrt(width * height) - (Math.abs(shift) + Math.abs(bottom - anchor.top)) / 2 <=
            most
          )
            break;
          const left = start + shift;
          const rect = { left, top: bottom - height, right: left + width, bottom };
          if (left < room.left || rect.right > room.right || !space.holds(rect, 0.5)) continue;
          const worth = worthOf(rect, name);
          if (worth > most) [best, most] = [rect, worth];
        }
      }
    }
  }
  return best;
}
