import { centreOf, grown, isAbove, onOneLine, sharedWidth } from '../rect';
import type { Sheet } from '../space/sheet';
import { hasTitles } from './names';
import {
  announcesSignature,
  continuationOf,
  isPlaceholder,
  isUnder,
  lineUnder,
  type Phrase
} from './phrases';
import { BETWEEN_BOXES, GAP, SIGNING_WIDTH, type Place } from './place';
import { INTRODUCTION, NAME_LABEL, PARTICULARS } from './vocabulary';

// In points.
const NEXT_LINES = 30;
const PARTICULARS_REACH = 60;

/** The gap over a name, up to the words above it and halfway to the names beside it. */
export function placeAbove(
  name: Phrase,
  names: Phrase[],
  phrases: Phrase[],
  sheet: Sheet
): Place | undefined {
  const { top, leadIn, inGap } = gapAbove(name, phrases);
  const gap = name.top - top;
  if (gap < GAP.least || INTRODUCTION.test(leadIn.at(-1)?.folded ?? '')) return undefined;

  if (inGap.length === 0 && (isInListOfNames(name, leadIn) || isAmongParticulars(name, phrases)))
    return undefined;

  const signsBeside = (other: Phrase) =>
    onOneLine(other, name) && other.top - gapAbove(other, phrases).top >= GAP.least;
  const before = names.findLast(other => other.left < name.left && signsBeside(other));
  const after = names.find(other => other.left > name.left && signsBeside(other));
  const under = lineUnder(continuationOf(name, phrases) ?? name, phrases);
  const isHeaded = leadIn.length > 0 && gap <= GAP.most;
  const isFollowed = under !== undefined && under.top - name.bottom < NEXT_LINES;
  const endsText = !isFollowed && gap >= GAP.roomy && !leadIn.every(isShort);
  const signs =
    [
      isHeaded && gap >= GAP.roomy,
      isHeaded && leadIn.slice(-2).some(each => isShort(each) && announcesSignature(each)),
      inGap.length > 0 || hasRule(name, sheet),
      /^[([]/.test(name.text) || hasTitles(name.folded),
      inGap.some(isPlaceholder),
      before ?? after,
      endsText,
      isFollowed && isShort(under) && announcesSignature(under)
    ].filter(Boolean).length - (gap < GAP.tight ? 1 : 0);

  const { x } = centreOf(name);
  const room = {
    left: Math.max(x - SIGNING_WIDTH, before ? (before.right + name.left + BETWEEN_BOXES) / 2 : 0),
    right: Math.min(
      x + SIGNING_WIDTH,
      after ? (name.right + after.left - BETWEEN_BOXES) / 2 : Infinity
    ),
    top: Math.max(top, name.top - GAP.most),
    bottom: name.top
  };
  // In a block that is set flush left, a box that stuck out into the margin would look misplaced.
  const isFlushLeft = [leadIn.at(-1), under].some(
    each => each && Math.abs(each.left - name.left) < Math.min(4, Math.abs(centreOf(each).x - x))
  );
  return { room: isFlushLeft ? { ...room, left: name.left } : room, anchor: name, signs };
}

export function gapAbove(name: Phrase, phrases: Phrase[]) {
  const column = grown(name, 6);
  const above = phrases.filter(each => isAbove(each, name) && sharedWidth(each, column) > 0);
  const leadIn = above.filter(each => !each.standsInGap);
  const top = leadIn.at(-1)?.bottom ?? 0;
  const inGap = above.filter(each => each.bottom > Math.max(top, name.top - GAP.most));
  return { top, leadIn, inGap };
}

/** Whether it is one of the evenly spaced rows under a heading "Name". */
function isInListOfNames(name: Phrase, above: Phrase[]): boolean {
  const heading = above.findLastIndex(each => NAME_LABEL.test(each.folded));
  if (heading < 0) return false;
  const rows = [...above.slice(heading), name];
  const gaps = rows.slice(1).map((row, at) => row.top - rows[at]!.bottom);
  return gaps.pop()! < Math.max(GAP.roomy, ...gaps.map(gap => 1.8 * gap));
}

/** Whether it is the "Name:" that introduces a party, with "Position:" or "Address:" around it. */
function isAmongParticulars(name: Phrase, phrases: Phrase[]): boolean {
  if (!/:\s*[\p{L}(]/u.test(name.text)) return false;
  const before = gapAbove(name, phrases).leadIn.at(-1);
  return (
    (before !== undefined &&
      (name.top - before.bottom < GAP.roomy || /:\s*[\p{L}\d]/u.test(before.text))) ||
    phrases.some(
      each =>
        isUnder(each, name) &&
        each.top - name.bottom < PARTICULARS_REACH &&
        PARTICULARS.test(each.folded)
    )
  );
}

const isShort = ({ text }: Phrase) => text.length <= 60;

/** Whether a drawn line runs along the name, just over or under it. */
function hasRule(name: Phrase, sheet: Sheet): boolean {
  const runsWithin = (top: number, bottom: number) =>
    sheet.ink('nothing').isRuled({ ...name, top, bottom });
  return runsWithin(name.top - 14, name.top) || runsWithin(name.bottom - 1.5, name.bottom + 1.5);
}
