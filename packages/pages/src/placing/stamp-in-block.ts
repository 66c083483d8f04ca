import {
  centreOf,
  crosses,
  distanceBetween,
  grown,
  sharedHeight,
  sharedWidth,
  heightOf,
  widthOf,
  type Rect
} from '../rect';
import { FreeSpace, outwards } from '../space/free-space';
import { squareInPoints, type Board, type Placed } from './board';
import { LEAST_WORTH, takeGap, worthOf } from './boxes-in-block';
import type { PrintedName } from '../block/printed-names';
import type { StampPlace } from '../block/stamp-places';

// In points.
const SHIFTS = outwards(16, 160);
const REACH = { x: 8, y: 110 };
const STILL_AT_THE_WORD = 50;
const ON_THE_WORD = 20;

/**
 * A stamp and a box often want the same gap. Of the places on and around the word, this takes the
 * one that best suits both the stamp and the boxes that `names` are yet to get.
 */
export function takeStampPlace(
  board: Board,
  { page, rect: word }: StampPlace,
  names: readonly PrintedName[]
): Placed | undefined {
  const sheet = board.sheets(page);
  const size = squareInPoints('stamp', sheet.size);
  const spaces = [sheet.inkWithout([word], 'watermark'), sheet.ink('watermark')].map(
    ink => new FreeSpace(sheet, ink, board.taken)
  );
  const rivals = names.filter(
    name => name.page === page && crosses(name.room, grown(word, 2 * size.width))
  );

  const worthOfBoxes = (trial: Board) =>
    rivals.reduce((sum, name) => {
      const box = takeGap(trial, name);
      return sum + (box ? worthOf(sheet.rectOf(box), name) : LEAST_WORTH);
    }, 0);
  const undisturbed = worthOfBoxes(board.with());

  const { x, y } = centreOf(word);
  const places = spaces.flatMap(space =>
    SHIFTS.flatMap(shift => space.nearest(size, { x: x + shift, y }, REACH) ?? [])
  );
  let best: Rect | undefined;
  let most = -Infinity;
  for (const place of places.sort((a, b) => worthAt(b, word) - worthAt(a, word))) {
    if (worthAt(place, word) + undisturbed <= most) break;
    const worth = worthAt(place, word) + worthOfBoxes(board.with(sheet.boxOf(place)));
    if (worth > most) [best, most] = [place, worth];
  }
  if (!best) return undefined;
  board.taken.push(sheet.boxOf(best));
  return { ...sheet.boxOf(best), needsLook: distanceBetween(best, word) > STILL_AT_THE_WORD };
}

/** On the scale of `worthOf`. A stamp covers the word or leaves it alone, and never cuts it. */
function worthAt(stamp: Rect, word: Rect): number {
  const covers =
    sharedWidth(stamp, word) > Math.min(widthOf(stamp), widthOf(word)) - 3 &&
    sharedHeight(stamp, word) > Math.min(heightOf(stamp), heightOf(word)) - 3;
  if (!covers && crosses(stamp, word)) return -Infinity;
  const offLevel = Math.abs(centreOf(stamp).y - centreOf(word).y);
  return (covers ? ON_THE_WORD : -1.5 * distanceBetween(stamp, word)) - offLevel / 4;
}
