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
  let inView = new Set<string>();

  function look() {
    const sighted = compared.filter(({ id }) => inView.has(id) && drawn.has(id) && !seen.has(id));
    for (const { id, document, reference } of sighted) {
      seen.add(id);
      if (compared.every(row => row.document !== document || seen.has(row.id)))
        onCompared(document, reference);
    }
  }

  return {
    noteInView(rowIds: string[]) {
      inView = new Set(rowIds);
      look();
    },
    noteDrawn: (rowId: string) => {
      drawn.add(rowId);
      look();
    }
  };
}
