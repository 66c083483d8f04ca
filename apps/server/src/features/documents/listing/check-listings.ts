import { sql } from 'kysely';
import type { Connection, Database } from '../../../platform/storage/database';
import type { Document } from '../document';
import { loadDocuments } from '../load-documents';
import { searchTextOf, writeSearchTexts } from './search-texts';
import { shelvesOf } from './shelves';

const AT_ONCE = 1000;

interface Fault {
  description: string;
  mend(): Promise<unknown>;
}

async function* allDocuments(db: Database): AsyncGenerator<Document[]> {
  const ids = (await db.selectFrom('documents').select('id').execute()).map(({ id }) => id);
  for (let first = 0; first < ids.length; first += AT_ONCE) {
    yield [...(await loadDocuments({ db }, ids.slice(first, first + AT_ONCE))).values()];
  }
}

async function refill(db: Database, shelf: string, numbers: number[]) {
  await db.deleteFrom('shelfEntries').where('shelf', '=', shelf).execute();
  await db.deleteFrom('shelfCounts').where('shelf', '=', shelf).execute();
  await db.insertInto('shelfCounts').values({ shelf, count: numbers.length }).execute();
  for (let first = 0; first < numbers.length; first += AT_ONCE) {
    const entries = numbers.slice(first, first + AT_ONCE).map(number => ({ shelf, number }));
    await db.insertInto('shelfEntries').values(entries).execute();
  }
}

async function compareShelves(db: Database, wanted: Map<string, Set<number>>): Promise<Fault[]> {
  const counted = await db.selectFrom('shelfCounts').selectAll().execute();
  const counts = new Map(counted.map(({ shelf, count }) => [shelf, count]));
  const filled = await db.selectFrom('shelfEntries').select('shelf').distinct().execute();

  const faults: Fault[] = [];
  for (const shelf of new Set([
    ...wanted.keys(),
    ...counts.keys(),
    ...filled.map(row => row.shelf)
  ])) {
    const numbers = wanted.get(shelf) ?? new Set();
    const count = counts.get(shelf) ?? 0;
    const entries = await db
      .selectFrom('shelfEntries')
      .select('number')
      .where('shelf', '=', shelf)
      .execute();
    const right = entries.filter(({ number }) => numbers.has(number)).length;
    const [missing, stray] = [numbers.size - right, entries.length - right];
    if (count === numbers.size && missing + stray === 0) continue;
    faults.push({
      description: `The list ${shelf} should count ${numbers.size}. It counts ${count}, with ${missing} missing and ${stray} stray.`,
      mend: () => refill(db, shelf, [...numbers])
    });
  }
  return faults;
}

async function findFaults(db: Database): Promise<Fault[]> {
  const kept = await db.selectFrom('searchTexts').select(['number', 'text']).execute();
  const texts = new Map(kept.map(({ number, text }) => [number, text]));
  const shelves = new Map<string, Set<number>>();
  const faults: Fault[] = [];
  for await (const documents of allDocuments(db)) {
    for (const document of documents) {
      for (const shelf of shelvesOf(document)) {
        shelves.set(shelf, (shelves.get(shelf) ?? new Set<number>()).add(document.number));
      }
      if (texts.get(document.number) === searchTextOf(document)) continue;
      faults.push({
        description: `The search text of document ${document.id} is missing or wrong.`,
        mend: () => writeSearchTexts({ db }, [document])
      });
    }
  }
  return [...faults, ...(await compareShelves(db, shelves))];
}

/** A running server's changes to documents wait until `work` is done. */
const withListsStill = <T>({ db, dialect }: Connection, work: (db: Database) => Promise<T>) =>
  db.transaction().execute(async transaction => {
    if (dialect === 'postgres')
      await sql`lock table documents in exclusive mode`.execute(transaction);
    return work(transaction);
  });

/** Says where the kept lists, counts and search texts disagree with the documents. */
export async function checkListings(connection: Connection): Promise<string[]> {
  // A change made during the first look can seem a fault. Only then is the server held up.
  if ((await findFaults(connection.db)).length === 0) return [];
  return (await withListsStill(connection, findFaults)).map(fault => fault.description);
}

/** Works those out again from the documents, and says what was wrong. */
export const rebuildListings = (connection: Connection): Promise<string[]> =>
  withListsStill(connection, async db => {
    const faults = await findFaults(db);
    for (const fault of faults) await fault.mend();
    return faults.map(fault => fault.description);
  });
