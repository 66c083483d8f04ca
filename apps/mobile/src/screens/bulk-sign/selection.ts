import { LIMITS, type DocumentSummary } from '@esign/domain';

/** A row's document, real or for practice. */
export type BulkDocument = DocumentSummary;

/**
 * The ticked documents, as they were when ticked. Holding them rather than their ids means that one
 * which leaves the list meanwhile stays in the batch, where its failure is reported.
 */
export type Selection = ReadonlyMap<string, BulkDocument>;

export const selectionOf = (documents: readonly BulkDocument[]): Selection =>
  new Map(documents.map(document => [document.id, document]));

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

/** What a signer has looked at. */
export interface Reading {
  opened: readonly string[];
  /** Each document whose differences have all been on screen, with the one that it differs from. */
  compared: readonly (readonly [documentId: string, referenceId: string])[];
}

export type Review = 'opened' | 'compared' | 'unread';

/** Differences tell nothing to someone who has not opened the document that they differ from. */
export function reviewOf(document: BulkDocument, { opened, compared }: Reading): Review {
  if (document.opened || opened.includes(document.id)) return 'opened';
  const isCompared = compared.some(
    ([id, referenceId]) => id === document.id && opened.includes(referenceId)
  );
  return isCompared ? 'compared' : 'unread';
}
