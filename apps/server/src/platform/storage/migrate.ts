import { sql } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Connection, Database, Dialect } from './database';
import { lock } from './transaction';

export type Migrations = Record<string, (db: Database, dialect: Dialect) => Promise<void>>;

/**
 * Applies what is pending in one transaction. Of several processes, one does and the rest wait.
 * Kysely's own migrator takes a session lock, which a pooler in transaction mode never gives back.
 */
export function migrate(
  { db: outer, dialect }: Connection,
  migrations: Migrations,
  upTo?: string
): Promise<void> {
  return outer.transaction().execute(async db => {
    await lock({ db, dialect }, 'migrations');
    await sql`create table if not exists kysely_migration
      (name varchar(255) not null primary key, timestamp varchar(255) not null)`.execute(db);
    const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
    const applied = rows.map(row => row.name);

    const unknown = applied.find(name => !(name in migrations));
    if (unknown) {
      throw new OperatorError(
        `This database was written by a later version of esign (${unknown}). Run that version.`
      );
    }
    for (const [name, up] of Object.entries(migrations)) {
      if (applied.includes(name) || (upTo && name > upTo)) continue;
      await up(db, dialect);
      await sql`insert into kysely_migration values (${name}, ${new Date().toISOString()})`.execute(
        db
      );
    }
  });
}
