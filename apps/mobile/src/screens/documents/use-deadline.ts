import { dayInZone, isOpen, type DocumentSummary } from '@esign/domain';
import { differenceInHours } from 'date-fns/differenceInHours';
import { isFuture } from 'date-fns/isFuture';
import { useCompany } from '@/contexts/CompanyContext';
import { useFormat, useStrings } from '@/lang';

const URGENT_HOURS = 48;

/** A document's expiry in words. Once it no longer matters, the day that it was sent. */
export function useDeadline({ status, expiresAt, createdAt }: DocumentSummary) {
  const t = useStrings().documents;
  const format = useFormat();
  // The day that the sender picked, wherever the reader is.
  const day = format.date(dayInZone(new Date(expiresAt), useCompany().timeZone));
  const calm = (words: string) => ({ day, words, isUrgent: false });

  if (!isOpen(status) && status !== 'expired') return calm(t.sentOn(format.date(createdAt)));
  if (status === 'expired' || !isFuture(expiresAt)) return calm(t.endedOn(day));
  if (differenceInHours(expiresAt, new Date()) >= URGENT_HOURS) return calm(t.expires(day));
  return { day, words: t.expiresSoon(format.relative(expiresAt)), isUrgent: true };
}
