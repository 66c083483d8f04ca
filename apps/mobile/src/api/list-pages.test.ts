import fc from 'fast-check';
import { refetchPage, rowsOf } from './list-pages';

const PAGE = 5;

/** A server whose rows are numbers, highest first, with the last one of a page as its cursor. */
function serverOf(numbers: number[]) {
  const sorted = [...numbers].sort((a, b) => b - a);
  return jest.fn(async (cursor: string | null) => {
    const below = sorted.filter(number => number < Number(cursor ?? Infinity));
    return {
      items: below.slice(0, PAGE).map(number => ({ id: String(number) })),
      nextCursor: below.length > PAGE ? String(below[PAGE - 1]) : null
    };
  });
}

/** Walks to the end of the list as the query does, fetching again each page that it has. */
async function walk(fetchPage, kept = []) {
  const pages = [];
  for (let cursor = null; pages.length === 0 || cursor; cursor = pages.at(-1).nextCursor) {
    const position = kept.findIndex(page => page.cursor === cursor);
    const page = await (position < 0
      ? fetchPage(cursor)
      : refetchPage(fetchPage, cursor, kept[position], kept.slice(position + 1)));
    pages.push({ ...page, cursor });
  }
  return pages;
}

test('whatever came and went, pages fetched again one by one add up to the server’s list', () => {
  const rows = fc.uniqueArray(fc.integer({ min: 1, max: 60 }), { maxLength: 60, size: 'max' });
  return fc.assert(
    fc.asyncProperty(rows, rows, rows, async (first, ...later) => {
      let pages = await walk(serverOf(first));
      for (const numbers of later) {
        pages = await walk(serverOf(numbers), pages);
        expect(rowsOf(pages).map(({ id }) => Number(id))).toEqual(
          [...numbers].sort((a, b) => b - a)
        );
      }
    }),
    { seed: 7, numRuns: 300 }
  );
});

test.each([
  ['nothing changed', [], 0, 1],
  ['a row left', [], 98, 1],
  ['a row arrived', [101], 0, 2]
])('the later pages still follow on when %s', async (_, added, removed, fetches) => {
  const numbers = Array.from({ length: 100 }, (_, n) => n + 1);
  const [top, ...later] = await walk(serverOf(numbers));
  const server = serverOf([...numbers.filter(number => number !== removed), ...added]);
  expect((await refetchPage(server, null, top, later)).nextCursor).toBe(top.nextCursor);
  expect(server).toHaveBeenCalledTimes(fetches);
});
