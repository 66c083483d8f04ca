import type { BulkDocument } from '@/screens/bulk-sign/selection';
import { WRONG_INVOICE } from './documents';

export const PAGES = ['intro', 'select', 'review', 'confirm', 'watch', 'recover', 'ready'] as const;

/** What the user has done so far. It is stored, so that an interrupted run keeps its choices. */
export interface Rehearsal {
  introPlayed: boolean;
  ticked: readonly string[];
  /** The ticks were last changed on the Review page, where even none is a choice. */
  tickedInReview: boolean;
  sawWrongInvoice: boolean;
  confirmedBy: 'biometrics' | 'code' | null;
  retried: boolean;
}

export const FRESH_REHEARSAL: Rehearsal = {
  introPlayed: false,
  ticked: [],
  tickedInReview: false,
  sawWrongInvoice: false,
  confirmedBy: null,
  retried: false
};

/** Other ticks make another batch, which has been neither confirmed nor retried. */
export function withTicks(ticked: readonly string[], tickedInReview: boolean): Partial<Rehearsal> {
  return { ticked, tickedInReview, confirmedBy: null, retried: false };
}

/** The ticks that Review starts from: everything, for someone who skipped Select. */
export function ticksInReview(rehearsal: Rehearsal, documents: readonly BulkDocument[]) {
  if (rehearsal.ticked.length > 0 || rehearsal.tickedInReview) return rehearsal.ticked;
  return documents.filter(({ canSign }) => canSign).map(({ id }) => id);
}

/** The batch: the user's own ticks, or for someone with none, what a careful reader would tick. */
export function batchOf(ticked: readonly string[], documents: readonly BulkDocument[]) {
  return documents.filter(({ id, canSign }) =>
    ticked.length > 0 ? ticked.includes(id) : canSign && id !== WRONG_INVOICE
  );
}
