import type { Comparison, Difference } from '@esign/domain';
import type { BulkDocument } from '../selection';

interface Card {
  id: string;
  document: BulkDocument;
}

/** The list is flat, so that only what is near the view is fetched, and what was seen can be told. */
export type ComparisonRow =
  | (Card & { kind: 'reference'; alike: number })
  | (Card & { kind: 'alike'; reference: BulkDocument; differences: readonly Difference[] })
  | (Card & {
      kind: 'difference';
      reference: BulkDocument;
      difference: Difference;
      opensPage: boolean;
      isLast: boolean;
    })
  /** `heads` counts the documents that stand alone, on the first of them. */
  | (Card & { kind: 'alone'; reason: 'unlike' | 'not_compared'; heads?: number });

/** Lines or pages that one of the two lacks, rather than words that only differ. */
export const isStructural = ({ kind }: Difference) => kind !== 'changed';

export const differenceId = (documentId: string, referenceId: string, place: number) =>
  `${documentId} ${referenceId} ${place}`;

/** Each group under its reference, then the rest. Whatever the answer leaves in doubt stands alone. */
export function comparisonRows(
  documents: readonly BulkDocument[],
  comparisons: readonly Comparison[]
): ComparisonRow[] {
  const answers = new Map(comparisons.map(answer => [answer.documentId, answer]));

  const groups = documents.flatMap((reference): ComparisonRow[] => {
    const alike = documents.filter(({ id }) => answers.get(id)?.referenceId === reference.id);
    if (alike.length === 0) return [];
    return [
      { kind: 'reference', id: reference.id, document: reference, alike: alike.length },
      ...alike.flatMap(document =>
        rowsOfAlike(document, reference, answers.get(document.id)?.differences ?? [])
      )
    ];
  });

  const grouped = new Set(groups.map(({ document }) => document));
  const rest = documents
    .filter(document => !grouped.has(document))
    .map((document, place, { length }): ComparisonRow => ({
      kind: 'alone',
      id: document.id,
      document,
      reason: answers.get(document.id)?.readInFull === 'unlike' ? 'unlike' : 'not_compared',
      heads: place === 0 ? length : undefined
    }));
  return [...groups, ...rest];
}

function rowsOfAlike(
  document: BulkDocument,
  reference: BulkDocument,
  differences: readonly Difference[]
): ComparisonRow[] {
  return [
    { kind: 'alike', id: document.id, document, reference, differences },
    ...differences.map((difference, place): ComparisonRow => ({
      kind: 'difference',
      id: differenceId(document.id, reference.id, place),
      document,
      reference,
      difference,
      opensPage: difference.page !== differences[place - 1]?.page,
      isLast: place === differences.length - 1
    }))
  ];
}
