import {
  dayInZone,
  expiryDayRange,
  isSpot,
  squareBox,
  type Box,
  type DocumentDetail,
  type SentChoices,
  type Spot,
  type SquareKind
} from '@esign/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { arranged } from '../placement/arrange';
import { QR_ID, withMoreBox, withStampCount } from '../placement/marks';
import { daysFromNow } from '../request';
import { withPeople } from '../signer-edits';
import { blankDocument, type Draft, type DraftFile } from './draft';

/** As many days from today as the document was given when it was sent. */
export function sameSpanFromToday({ createdAt, expiresAt }: DocumentDetail, timeZone: string) {
  const dayOf = (instant: string) => dayInZone(new Date(instant), timeZone);
  const day = daysFromNow(differenceInCalendarDays(dayOf(expiresAt), dayOf(createdAt)), timeZone);
  const { last } = expiryDayRange(new Date(), timeZone);
  return day > last ? last : day;
}

/** Fills a blank draft with a sent document's PDF, people and choices. */
export function anotherLike(choices: SentChoices, file: DraftFile, blank: Draft): Draft {
  const { title, signers, stamps, qr, order, copyRecipients, confidential, note } = choices;
  let document = withStampCount(blankDocument(blank.id, title, file), stamps.length);

  function place(id: string, box: Box | null | undefined) {
    if (box && box.page <= file.pages.length) document.places[id] = { box, by: 'earlier' };
  }
  function placeSquare(id: string, kind: SquareKind, spot: Partial<Spot> | null | undefined) {
    const size = file.pages[(spot?.page ?? 0) - 1];
    if (spot && size && isSpot(spot)) place(id, squareBox(kind, spot, size));
  }

  for (const { id, box, moreBoxes } of signers) {
    place(id, box);
    for (const more of moreBoxes) {
      const added = withMoreBox(document, id);
      document = added.document;
      place(added.id, more);
    }
  }
  document.stamps.forEach((id, position) => placeSquare(id, 'stamp', stamps[position]));
  // On an unsigned file the server always finds the QR a place that hides nothing.
  if (file.signed) placeSquare(QR_ID, 'qr', qr);

  return arranged({
    ...withPeople(blank, signers),
    documents: [document],
    seats: signers.map(({ id, hidden, initials }) => ({ id, hidden, initials })),
    order,
    copyRecipients,
    confidential,
    note: note ?? ''
  });
}
