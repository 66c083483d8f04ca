import { dayInZone, isOpen, type DocumentSummary } from '@esign/domain';
import { differenceInHours } from 'date-fns/differenceInHours';
import { isFuture } from 'date-fns/isFuture';
import { useCompany } from '@/contexts/CompanyContext';
import { useFormat, useStrings } from '@/lang';

const URGENT_HOURS = 48;

/** Words an expiry as the day that the sender picked, wherever the reader is. */
export function useLastDay() {
  const format = useFormat();
  const { timeZone } = useCompany();
  return (expiresAt: string) => format.date(dayInZone(new Date(expiresAt), timeZone));
}

/** A document's expiry in words. Once it no longer matters, the day it was completed or sent. */
export function useDeadline({ status, expiresAt, createdAt, completedAt }: DocumentSummary) {
  const t = useStrings().documents;
  const format = useFormat();
  const day = useLastDay()(expiresAt);
  const calm = (words: string) => ({ day, words, isUrgent: false });

  if (completedAt) return calm(t.completedOn(format.date(completedAt)));
  if (!isOpen(status) && status !== 'expired') return calm(t.sentOn(format.date(createdAt)));
  if (status === 'expired' || !isFuture(expiresAt)) return calm(t.endedOn(day));
  if (differenceInHours(expiresAt, new Date()) >= URGENT_HOURS) return calm(t.expires(day));
  return { day, words: t.expiresSoon(format.relative(expiresAt)), isUrgent: true };
}
