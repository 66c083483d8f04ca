import {
  centreOf,
  distanceBetween,
  grown,
  heightOf,
  isAbove,
  onOneLine,
  rectAround,
  sharedWidth
} from '../rect';
import { isTypedLine, lineUnder, type Phrase } from './phrases';
import { BETWEEN_BOXES, GAP, SIGNING_WIDTH, SIGNS_NEEDED, type Place } from './place';
import { gapAbove } from './place-above';
import { NAME_LABEL } from './vocabulary';

/** In points. */
const TALLEST_ROW = 70;
const SIGNS_OF_A_LABEL = 3;

/** In a table with the columns "Name" and "Signature", the cell in the name's row. */
export function placeInColumn(
  name: Phrase,
  labels: Phrase[],
  phrases: Phrase[]
): Place | undefined {
  const headsName = (each: Phrase) =>
    sharedWidth(each, grown(name, 60)) > 0 && NAME_LABEL.test(each.folded);
  const heading = labels.findLast(
    label =>
      isAbove(label, name) &&
      sharedWidth(label, name) < 0 &&
      phrases.some(each => onOneLine(each, label) && headsName(each))
  );
  if (!heading) return undefined;
  const { y } = centreOf(name);
  const column = phrases.filter(
    each =>
      sharedWidth(each, name) > 0 &&
      !onOneLine(each, heading) &&
      distanceBetween(each, name) > heightOf(name) / 2
  );
  const height = Math.min(TALLEST_ROW, ...column.map(each => 1.3 * Math.abs(centreOf(each).y - y)));
  const room = rectAround({ x: centreOf(heading).x, y }, { width: SIGNING_WIDTH, height });
  return { room, anchor: { ...room, top: room.bottom }, signs: SIGNS_OF_A_LABEL };
}

/** In a form with the rows "Name" and then "Signature", the space by that second label. */
export function placeInRowBelow(
  name: Phrase,
  labels: Phrase[],
  phrases: Phrase[]
): Place | undefined {
  const apart = (label: Phrase) => Math.abs(label.top - name.top);
  const near = labels.filter(label => apart(label) < 2 * TALLEST_ROW);
  if (near.length === 0) return undefined;
  const start = /^[^:]+:/.test(name.text)
    ? name
    : phrases.findLast(
        each => onOneLine(each, name) && each.left < name.left && NAME_LABEL.test(each.folded)
      );
  const { top } = gapAbove(start ?? name, phrases);
  const [label] = near
    .filter(each => each.bottom > top)
    .filter(each => start && Math.abs(each.left - start.left) < 6)
    .sort((a, b) => apart(a) - apart(b));
  if (!label || isAbove(label, name)) return undefined;
  const right = Math.max(label.right, name.left + SIGNING_WIDTH);
  const hasLine = /[_.]{4}/.test(label.folded);
  const bottom = label.bottom + (hasLine ? 0 : TALLEST_ROW / 2);
  const room = { left: name.left, top: name.bottom, right, bottom };
  return { room, anchor: { ...room, top: label.bottom }, signs: SIGNS_OF_A_LABEL };
}

/** Where the name heads the gap, and a line to sign on closes it. */
export function placeOnLineBelow(name: Phrase, phrases: Phrase[]): Place | undefined {
  const line = lineUnder(name, phrases);
  if (!line || !isTypedLine(line) || line.bottom - name.bottom < GAP.roomy) return undefined;
  const room = { ...grown(line, BETWEEN_BOXES), top: name.bottom, bottom: line.bottom };
  return { room, anchor: line, signs: SIGNS_NEEDED };
}
