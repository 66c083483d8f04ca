import { grown, isAbove, onOneLine } from '../rect';
import { isTypedLine, lineUnder, type Phrase } from './phrases';
import {
  BETWEEN_BOXES,
  GAP,
  SIGNING_WIDTH,
  SIGNS_NEEDED,
  SIGNS_OF_A_LABEL,
  TALLEST_ROW,
  type Place
} from './place';
import { gapAbove } from './place-above';
import { NAME_LABEL } from './vocabulary';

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
  const hasLine = /[_.]{4}/.test(label.folded);
  const right = hasLine
    ? Math.max(label.right, name.left + SIGNING_WIDTH / 2)
    : name.left + SIGNING_WIDTH;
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
