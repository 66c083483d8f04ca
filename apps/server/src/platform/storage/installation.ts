import type { Database } from './database';
import type { Fact } from './tables';

export async function readFact(db: Database, name: Fact): Promise<string | undefined> {
  const row = await db
    .selectFrom('installation')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

/** Records `value` unless one is there already, and answers with the one that stands. */
export async function settleFact(db: Database, name: Fact, value: string) {
  const known = await readFact(db, name);
  if (known !== undefined) return known;
  await db
    .insertInto('installation')
    .values({ name, value })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return readFact(db, name);
}

export async function writeFact(db: Database, name: Fact, value: string): Promise<void> {
  await db
    .insertInto('installation')
    .values({ name, value })
    .onConflict(conflict => conflict.column('name').doUpdateSet({ value }))
    .execute();
}
