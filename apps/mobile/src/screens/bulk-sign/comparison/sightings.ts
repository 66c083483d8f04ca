import type { BulkDocument } from '../selection';
import type { ComparisonRow } from './rows';

/**
 * Tells when a document has been compared: each of its differences has been in view with its pictures
 * drawn. Scrolling past one that was still loading does not count.
 */
export function watchSightings(
  rows: readonly ComparisonRow[],
  onCompared: (document: BulkDocument, reference: BulkDocument) => void
) {
  const compared = rows.filter(row => row.kind === 'alike' || row.kind === 'difference');
  const drawn = new Set(rows.filter(({ kind }) => kind === 'alike').map(({ id }) => id));
  const seen = new Set<string>();
  const inView: string[][] = [];

  function look() {
    const sighted = compared.filter(
      ({ id }) => inView.some(rowIds => rowIds.includes(id)) && drawn.has(id) && !seen.has(id)
    );
    for (const { id, document, reference } of sighted) {
      seen.add(id);
      if (compared.every(row => row.document !== document || seen.has(row.id)))
        onCompared(document, reference);
    }
  }

  return {
    /** The list has several rules for being in view, and a lookout for each. */
    noteInView(lookout: number, rowIds: string[]) {
      inView[lookout] = rowIds;
      look();
    },
    noteDrawn: (rowId: string) => {
      drawn.add(rowId);
      look();
    }
  };
}
