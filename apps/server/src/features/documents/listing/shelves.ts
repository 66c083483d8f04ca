import { isOpen, type DocumentFilter } from '@esign/domain';
import { sql } from 'kysely';
import type { Tx } from '../../../platform/storage/transaction';
import type { Document } from '../document';
import type { Change } from '../change';

// A shelf is a ready-made list, in order and with its count: a company's or one person's documents
// under one filter. So no list or count has to look at documents that it will not show.
// Confidential documents stand on shelves of their own, beside the ordinary ones.

/** A company has `open`. A person has `to_sign` and `waiting`, which together are the same. */
export type ShelfName = DocumentFilter | 'all' | 'open';

/** The owner of what someone sent or signs. An address is all that a sender and a signer share. */
export const person = (companyId: string, email: string) => `${companyId}/${email}`;

export const shelf = (owner: string, name: ShelfName, confidential: boolean) =>
  `${owner}:${name}${confidential ? ':confidential' : ''}`;

export const bothShelves = (owner: string, name: ShelfName) =>
  [false, true].map(confidential => shelf(owner, name, confidential));

export function shelvesOf(document: Document): string[] {
  const { companyId, senderEmail, status, confidential, fields } = document;
  const whileOpen = new Map<string, ShelfName>([
    [companyId, 'open'],
    [person(companyId, senderEmail), 'waiting']
  ]);
  for (const { email, state } of fields) {
    whileOpen.set(person(companyId, email), state === 'ready' ? 'to_sign' : 'waiting');
  }
  return [...whileOpen].flatMap(([owner, open]) => {
    const names: ShelfName[] = isOpen(status) ? ['all', status, open] : ['all', status];
    return names.map(name => shelf(owner, name, confidential));
  });
}

function movesByShelf(changes: Change[]) {
  const moves = new Map<string, { added: number[]; removed: number[] }>();
  const on = (name: string) => {
    const move = moves.get(name) ?? { added: [], removed: [] };
    moves.set(name, move);
    return move;
  };
  for (const { before, after } of changes) {
    const was = new Set(before && shelvesOf(before));
    for (const name of shelvesOf(after)) if (!was.delete(name)) on(name).added.push(after.number);
    for (const name of was) on(name).removed.push(after.number);
  }
  // Sorted, so that transactions take the counts' locks in one order.
  return [...moves].sort(([a], [b]) => (a < b ? -1 : 1));
}

export async function reshelve({ db }: Tx, changes: Change[]): Promise<void> {
  const moves = movesByShelf(changes);
  if (moves.length === 0) return;

  for (const [name, { removed }] of moves.filter(([, move]) => move.removed.length > 0)) {
    await db
      .deleteFrom('shelfEntries')
      .where('shelf', '=', name)
      .where('number', 'in', removed)
      .execute();
  }

  const entries = moves.flatMap(([name, { added }]) =>
    added.map(number => ({ shelf: name, number }))
  );
  if (entries.length > 0) await db.insertInto('shelfEntries').values(entries).execute();

  await db
    .insertInto('shelfCounts')
    .values(
      moves.map(([name, { added, removed }]) => ({
        shelf: name,
        count: added.length - removed.length
      }))
    )
    .onConflict(conflict =>
      conflict.column('shelf').doUpdateSet({ count: sql`"shelfCounts".count + excluded.count` })
    )
    .execute();
}
