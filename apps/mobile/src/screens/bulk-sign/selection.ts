import { LIMITS, type DocumentSummary } from '@esign/domain';

/** What a row needs to know of a document, real or for practice. */
export type BulkDocument = Pick<
  DocumentSummary,
  'id' | 'title' | 'senderName' | 'pageCount' | 'canSign' | 'nextSigner'
>;

/**
 * The ticked documents, as they were when ticked. Holding them rather than their ids means that one
 * which leaves the list meanwhile stays in the batch, where its failure is reported.
 */
export type Selection = ReadonlyMap<string, BulkDocument>;

export const NOTHING_SELECTED: Selection = new Map();

/** Unticks a ticked document. Ticks any other, if it is the user's turn and the batch has room. */
export function toggled(selection: Selection, document: BulkDocument): Selection {
  const next = new Map(selection);
  if (next.delete(document.id)) return next;
  const fits = document.canSign && selection.size < LIMITS.bulkDocuments;
  return fits ? next.set(document.id, document) : selection;
}

/** Keeps what is ticked, and ticks from the top of the list until the batch is full. */
export function filledFrom(selection: Selection, documents: readonly BulkDocument[]): Selection {
  const unticked = documents.filter(({ id, canSign }) => canSign && !selection.has(id));
  return unticked.slice(0, LIMITS.bulkDocuments - selection.size).reduce(toggled, selection);
}

/** The list, led by any ticked document that it has lost, so that the count is never a riddle. */
export function withSelected(documents: readonly BulkDocument[], selection: Selection) {
  const listed = new Set(documents.map(({ id }) => id));
  return [...[...selection.values()].filter(({ id }) => !listed.has(id)), ...documents];
}
