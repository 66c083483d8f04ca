import { dayInZone, endOfDayInZone, shiftDay, type Day, type NewDocument } from '@esign/domain';
import type { Draft, DraftDocument } from './drafts/draft';
import { choicesOf, layoutOf } from './placement/server-places';

const DEFAULT_EXPIRY_DAYS = 14;

export const daysFromNow = (days: number, timeZone: string): Day =>
  shiftDay(dayInZone(new Date(), timeZone), days);

export const expiryDayOf = (draft: Draft, timeZone: string): Day =>
  draft.expiryDay ?? daysFromNow(DEFAULT_EXPIRY_DAYS, timeZone);

const termsOf = (
  { title }: DraftDocument,
  { order, copyRecipients, note, confidential }: Draft
) => ({
  title,
  order,
  copyRecipients,
  note: note.trim() || undefined,
  confidential
});

export function requestOf(document: DraftDocument, draft: Draft, timeZone: string): NewDocument {
  return {
    ...termsOf(document, draft),
    ...layoutOf(document, draft),
    expiresAt: endOfDayInZone(expiryDayOf(draft, timeZone), timeZone).toISOString()
  };
}

/** Changes with any choice of the sender's that would make a different document. */
export const fingerprintOf = (document: DraftDocument, draft: Draft) =>
  JSON.stringify([
    document.file.key,
    termsOf(document, draft),
    choicesOf(document, draft),
    draft.expiryDay
  ]);

/** The Idempotency-Key. It changes only once the server has voided it, so nothing is sent twice. */
export const sendKeyOf = ({ id, voidTries }: DraftDocument) =>
  voidTries === 0 ? id : `${id}-${voidTries}`;
