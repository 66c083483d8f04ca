import type { Comparison, Difference } from '@esign/domain';
import { heightOf } from '../rect';
import { differencesOf, type Compared } from './differences';
import { editsBetween } from './edits';
import type { Fingerprint, Line } from './fingerprint';

/** When more than this share of either document differs, reading it whole is as quick. */
const MOST_DIFFERING = 0.5;

/**
 * Compares each document with the first that it resembles, among the earlier ones that are to be
 * read in full. One without a fingerprint is not compared.
 */
export function compareDocuments(
  documents: readonly { id: string; fingerprint?: Fingerprint }[]
): Comparison[] {
  const readInFull = new Map<Compared, Comparison>();
  return documents.map(({ id, fingerprint }): Comparison => {
    const alone = { documentId: id, referenceId: null, differences: [] };
    if (!fingerprint) return { ...alone, readInFull: 'not_compared' };

    const document = { id, ...fingerprint };
    for (const [reference, itsOwn] of readInFull) {
      const differences = differencesIfAlike(reference, document);
      if (!differences) continue;
      itsOwn.readInFull = 'reference';
      return { documentId: id, referenceId: reference.id, readInFull: null, differences };
    }
    const comparison: Comparison = { ...alone, readInFull: 'unlike' };
    readInFull.set(document, comparison);
    return comparison;
  });
}

function differencesIfAlike(reference: Compared, document: Compared): Difference[] | undefined {
  // Most pairs are told apart by this alone, which spares lining them up.
  const known = new Set(reference.lines.map(line => line.hash));
  if (
    isMuchOf(
      document,
      document.lines.filter(line => !known.has(line.hash))
    )
  )
    return undefined;

  const edits = editsBetween(reference, document);
  if (!edits) return undefined;
  const own = edits.flatMap(edit => edit.own ?? []);
  const was = edits.flatMap(edit => edit.was ?? []);
  if (isMuchOf(document, own) || isMuchOf(reference, was)) return undefined;
  return differencesOf(edits, reference, document);
}

const totalHeight = (lines: Line[]) => lines.reduce((sum, line) => sum + heightOf(line), 0);
const isMuchOf = ({ lines }: Fingerprint, part: Line[]) =>
  totalHeight(part) > MOST_DIFFERING * totalHeight(lines);
