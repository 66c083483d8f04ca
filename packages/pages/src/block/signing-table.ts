import {
  centreOf,
  distanceBetween,
  grown,
  heightOf,
  onOneLine,
  rectAround,
  sharedWidth
} from '../rect';
import type { Sheet } from '../space/sheet';
import { isSignatureLabel, type Phrase } from './phrases';
import { SIGNING_WIDTH, SIGNS_OF_A_LABEL, TALLEST_ROW, type Place } from './place';
import { ANNEX, LEAD_IN, NAME_LABEL } from './vocabulary';

/** One page's part of a table with the columns "Name" and "Signature". */
export interface SigningTable {
  names: Phrase;
  signatures: Phrase;
  /** Infinite where it comes from the page before, or may run on to the next. */
  top: number;
  bottom: number;
}

const endsTable = ({ folded }: Phrase) =>
  NAME_LABEL.test(folded) || ANNEX.test(folded) || (LEAD_IN.test(folded) && /[,:]$/.test(folded));

/** `before` are the previous page's, since few tables repeat their headings. */
export function signingTablesIn(phrases: Phrase[], before: SigningTable[]): SigningTable[] {
  const continued = before
    .filter(({ bottom }) => bottom === Infinity)
    .map(table => ({ ...table, top: -Infinity }));
  const begun = phrases
    .filter(isSignatureLabel)
    .flatMap(signatures =>
      phrases
        .filter(each => onOneLine(each, signatures) && NAME_LABEL.test(each.folded))
        .map(names => ({ names, signatures, top: centreOf(signatures).y }))
    );
  return [...continued, ...begun].map(table => ({
    ...table,
    bottom: phrases.find(each => each.top > table.top && endsTable(each))?.top ?? Infinity
  }));
}

/** The cell in the name's row. */
export function placeInColumn(
  name: Phrase,
  tables: SigningTable[],
  phrases: Phrase[],
  sheet: Sheet
): Place | undefined {
  const isInRuledRow = (column: Phrase) =>
    sheet
      .ink('nothing')
      .isRuled({ ...column, top: name.bottom, bottom: name.bottom + TALLEST_ROW / 2 });
  const table = tables.findLast(
    ({ names, signatures, top, bottom }) =>
      name.top > top &&
      name.top < bottom &&
      sharedWidth(signatures, name) < 0 &&
      sharedWidth(names, grown(name, 60)) > 0 &&
      (top > -Infinity || isInRuledRow(signatures))
  );
  if (!table) return undefined;
  const { y } = centreOf(name);
  const column = phrases.filter(
    each =>
      sharedWidth(each, name) > 0 &&
      each.top > table.top &&
      distanceBetween(each, name) > heightOf(name) / 2
  );
  const height = Math.min(TALLEST_ROW, ...column.map(each => 1.3 * Math.abs(centreOf(each).y - y)));
  const room = rectAround({ x: centreOf(table.signatures).x, y }, { width: SIGNING_WIDTH, height });
  return { room, anchor: { ...room, top: room.bottom }, signs: SIGNS_OF_A_LABEL };
}
