import { centreOf, grown, onOneLine, rectAround, sharedWidth, widthOf, type Rect } from '../rect';
import type { Sheet } from '../space/sheet';
import { nameKey } from './names';
import { isPlaceholder, standsInGap, type Phrase } from './phrases';
import { INTRODUCTION, LEAD_IN, NAME_LABEL, ROLE, SIGNATURE } from './vocabulary';

const MOST_NAME_WORDS = 7;
const LONGEST_PRINTED_NAME = 120;

// In points.
const GAP = { least: 18, roomy: 34, most: 140 };
const NEXT_LINE = 20;
const SIGNING_WIDTH = 190;
const TALLEST_ROW = 70;

/** One sign is common anywhere: a heading has a gap above it too. */
const SIGNS_NEEDED = 2;
const SIGNS_OF_A_LABEL = 3;

/** A name that is printed as in a signature block, with the place to sign that goes with it. */
export interface PrintedName {
  key: string;
  page: number;
  /** The signature goes inside this, as near as it can to the middle of `anchor`'s top edge. */
  room: Rect;
  anchor: Rect;
  /** How many signs of a signature block are around it. */
  signs: number;
}

type Place = Pick<PrintedName, 'room' | 'anchor' | 'signs'>;

export const isSure = ({ signs }: PrintedName) => signs >= SIGNS_NEEDED;

export function printedNamesOn(
  sheet: Sheet,
  phrases: Phrase[],
  isWanted: (key: string) => boolean
): PrintedName[] {
  const names = phrases.filter(looksLikeName);
  const labels = phrases.filter(each => isPlaceholder(each) && SIGNATURE.test(each.folded));
  return names.flatMap(name => {
    const key = nameKey(name.text);
    if (!isWanted(key)) return [];
    const place =
      placeInColumn(name, labels, phrases) ??
      placeInRowBelow(name, labels, phrases) ??
      placeAbove(name, names, phrases, sheet);
    return place ? [{ key, page: sheet.page, ...place }] : [];
  });
}

function looksLikeName(phrase: Phrase): boolean {
  if (phrase.text.length > LONGEST_PRINTED_NAME || standsInGap(phrase)) return false;
  const key = nameKey(phrase.text);
  return /^\D{2,}$/.test(key) && key.split(' ').length <= MOST_NAME_WORDS;
}

/** The gap over a name, up to the words above it and halfway to the names beside it. */
function placeAbove(
  name: Phrase,
  names: Phrase[],
  phrases: Phrase[],
  sheet: Sheet
): Place | undefined {
  const { top, leadIn, inGap } = gapAbove(name, phrases);
  const gap = name.top - top;
  if (gap < GAP.least || INTRODUCTION.test(leadIn.at(-1)?.folded ?? '')) return undefined;

  const beside = names.filter(
    other =>
      other !== name &&
      onOneLine(other, name) &&
      other.top - gapAbove(other, phrases).top >= GAP.least
  );
  const under = phrases.find(each => isAbove(name, each) && sharedWidth(each, name) > 0);
  const isHeaded = leadIn.length > 0 && gap <= GAP.most;
  const signs = [
    isHeaded && gap >= GAP.roomy,
    isHeaded && leadIn.some(each => isShort(each) && announcesSignature(each)),
    inGap.length > 0 || hasRule(name, sheet),
    /^[([].*[)\]]$/.test(name.text),
    beside.length > 0,
    under && under.top - name.bottom < NEXT_LINE && isShort(under) && announcesSignature(under)
  ].filter(Boolean).length;

  const { x } = centreOf(name);
  const before = beside.findLast(other => other.left < name.left);
  const after = beside.find(other => other.left > name.left);
  const room = {
    left: Math.max(x - SIGNING_WIDTH, before ? (before.right + name.left) / 2 : 0),
    right: Math.min(x + SIGNING_WIDTH, after ? (name.right + after.left) / 2 : Infinity),
    top: Math.max(top, name.top - GAP.most),
    bottom: name.top
  };
  // In a block that is set flush left, a box that stuck out into the margin would look misplaced.
  const isFlushLeft = [leadIn.at(-1), under].some(
    each => each && Math.abs(each.left - name.left) < 1 && Math.abs(each.right - name.right) > 3
  );
  return { room: isFlushLeft ? { ...room, left: name.left } : room, anchor: name, signs };
}

function gapAbove(name: Phrase, phrases: Phrase[]) {
  const above = phrases.filter(
    each => isAbove(each, name) && sharedWidth(each, grown(name, 6)) > 0
  );
  const leadIn = above.filter(each => !standsInGap(each)).slice(-2);
  const top = leadIn.at(-1)?.bottom ?? 0;
  const inGap = above.filter(each => each.bottom > Math.max(top, name.top - GAP.most));
  return { top, leadIn, inGap };
}

const isAbove = (one: Rect, other: Rect) => one.top < other.top && !onOneLine(one, other);
const isShort = ({ text }: Phrase) => text.length <= 60;
const announcesSignature = ({ folded }: Phrase) => LEAD_IN.test(folded) || ROLE.test(folded);

/** Whether a drawn line runs along the name, just over or under it. */
function hasRule(name: Phrase, sheet: Sheet): boolean {
  const ink = sheet.ink('nothing');
  const runsWithin = (top: number, bottom: number) =>
    Array.from({ length: widthOf(name) }, (_, step) => name.left + step).every(
      left => !ink.isBlank({ left, top, right: left + 1, bottom })
    );
  return runsWithin(name.top - 14, name.top) || runsWithin(name.bottom - 1.5, name.bottom + 1.5);
}

/** In a table with the columns "Name" and "Signature", the cell in the name's row. */
function placeInColumn(name: Phrase, labels: Phrase[], phrases: Phrase[]): Place | undefined {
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
    each => each !== name && sharedWidth(each, name) > 0 && !onOneLine(each, heading)
  );
  const height = Math.min(TALLEST_ROW, ...column.map(each => 1.3 * Math.abs(centreOf(each).y - y)));
  const room = rectAround({ x: centreOf(heading).x, y }, { width: SIGNING_WIDTH, height });
  return { room, anchor: { ...room, top: room.bottom }, signs: SIGNS_OF_A_LABEL };
}

/** In a form with the rows "Name" and then "Signature", the space by that second label. */
function placeInRowBelow(name: Phrase, labels: Phrase[], phrases: Phrase[]): Place | undefined {
  const apart = (label: Phrase) => Math.abs(label.top - name.top);
  const near = labels.filter(label => apart(label) < 1.5 * TALLEST_ROW);
  if (near.length === 0) return undefined;
  const start = /^[^:]+:/.test(name.text)
    ? name
    : phrases.findLast(
        each => onOneLine(each, name) && each.left < name.left && NAME_LABEL.test(each.folded)
      );
  const [label] = near
    .filter(each => start && Math.abs(each.left - start.left) < 6)
    .sort((a, b) => apart(a) - apart(b));
  if (!label || isAbove(label, name)) return undefined;
  const right = Math.max(label.right, name.left + SIGNING_WIDTH);
  const room = { left: name.left, top: name.bottom, right, bottom: label.bottom + TALLEST_ROW / 2 };
  return { room, anchor: { ...room, top: label.bottom }, signs: SIGNS_OF_A_LABEL };
}
