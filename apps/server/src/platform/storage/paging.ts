import type { ListPage } from '@esign/domain';
import { z } from 'zod';
import { invalidInput } from '../http/api-error';

export const PAGE_SIZE = 50;

export const cursorQuery = z.object({ cursor: z.string().max(4096).optional() });

/** The sort key of the last row of the page before, as `toPage` wrote it. */
export function readCursor(cursor: string | undefined, keyLength: number): string[] | undefined {
  if (!cursor) return undefined;
  const key = Buffer.from(cursor, 'base64url').toString().split('\0');
  // A key is ended by a separator too, so that stray text is not mistaken for one.
  if (key.pop() !== '' || key.length !== keyLength) throw invalidInput({ cursor: 'invalid' });
  return key;
}

/** Makes a page from up to `limit + 1` rows: the extra one only shows that more follow. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => string[],
  toItem: (row: Row) => Item
): ListPage<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(row => toItem(row)),
    nextCursor: last ? Buffer.from([...keyOf(last), ''].join('\0')).toString('base64url') : null
  };
}
