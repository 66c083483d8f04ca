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

/** `halfCompared`: its differences were seen, but not the document that they differ from. */
export type Review = 'opened' | 'compared' | 'halfCompared' | 'unread';

export const isReviewed = (review: Review) => review === 'opened' || review === 'compared';

export function reviewOf(document: BulkDocument, { opened, compared }: Reading): Review {
  if (document.opened || opened.includes(document.id)) return 'opened';
  const pairs = compared.filter(([id]) => id === document.id);
  if (pairs.length === 0) return 'unread';
  return pairs.some(([, referenceId]) => opened.includes(referenceId))
    ? 'compared'
    : 'halfCompared';
}
