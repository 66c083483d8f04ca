import { crc32 } from 'node:zlib';
import type { Tx } from '../../../platform/storage/transaction';
import type { Document } from '../document';

// The search index holds every run of these lengths in each title. A title that contains the query
// has all of the query's runs, so any one of them narrows the search. The short ones serve short
// queries; the long one spans words, and tells "invoice sewa" from titles that have both apart.
const RUN_LENGTHS = [1, 2, 3, 7];

/** Enough to find a rare one, and few enough that a long query costs no more. */
const MAX_PROBES = 12;

/** Runs are hashed to keep the index small. A collision only adds a title that is then compared. */
function fragments(companyId: string, text: string, lengths: number[]): number[] {
  const letters = [...text];
  const seed = crc32(companyId);
  const found = new Set<number>();
  for (const length of lengths) {
    for (let start = 0; start + length <= letters.length; start++) {
      found.add(crc32(letters.slice(start, start + length).join(''), seed) | 0);
    }
  }
  return [...found];
}

/** The query's longest runs, spread evenly from its first to its last. */
export function fragmentsOfQuery(companyId: string, query: string): number[] {
  const longest = RUN_LENGTHS.filter(length => length <= [...query].length).slice(-1);
  const all = fragments(companyId, query, longest);
  const step = Math.ceil(all.length / MAX_PROBES);
  return all.filter((_, index) => index % step === 0 || index === all.length - 1);
}

export async function indexTitle({ db }: Tx, { companyId, searchTitle, number }: Document) {
  const rows = fragments(companyId, searchTitle, RUN_LENGTHS).map(fragment => ({
    fragment,
    number
  }));
  if (rows.length > 0) await db.insertInto('titleFragments').values(rows).execute();
}
