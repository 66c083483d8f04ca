import type { ListPage } from '@esign/domain';

export interface Identified {
  id: string;
}

/** `skipped`: the last refresh passed this page by, since nobody was looking at it. */
export type KeptPage<T> = ListPage<T> & { skipped?: boolean };

/** How far to look for the rest of the list, before giving that up and starting afresh from here. */
const MOST_FETCHES = 3;

/**
 * Fetches one page of a loaded list again, as far as the place where the `later` pages begin. It
 * keeps its `nextCursor` when it gets there, so those pages still follow on without being fetched.
 */
export async function refetchPage<T extends Identified>(
  fetchPage: (cursor: string | null) => Promise<ListPage<T>>,
  cursor: string | null,
  { nextCursor }: ListPage<T>,
  later: readonly ListPage<T>[]
): Promise<ListPage<T>> {
  const laterIds = new Set(later.flatMap(page => page.items.map(({ id }) => id)));
  let page = await fetchPage(cursor);
  for (let fetches = 1; later.length > 0 && page.nextCursor !== null; fetches += 1) {
    const meets = page.nextCursor === nextCursor || page.items.some(({ id }) => laterIds.has(id));
    if (meets) return { items: page.items, nextCursor };
    if (fetches === MOST_FETCHES) break;
    const more = await fetchPage(page.nextCursor);
    page = { items: [...page.items, ...more.items], nextCursor: more.nextCursor };
  }
  return page;
}

/** A page that was fetched again may run into the next, and then the earlier page's row counts. */
export function rowsOf<T extends Identified>(pages: readonly ListPage<T>[]): T[] {
  const seen = new Set<string>();
  return pages.flatMap(page => page.items).filter(({ id }) => !seen.has(id) && seen.add(id));
}

/** The positions of the pages that these rows come from. */
export function pagesHolding(pages: readonly ListPage<Identified>[], rows: readonly Identified[]) {
  const positions = rows.map(row =>
    pages.findIndex(page => page.items.some(({ id }) => id === row.id))
  );
  return [...new Set(positions)];
}
