import { Migrator } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Connection, Database, Dialect } from './database';

export type Migrations = Record<string, (db: Database, dialect: Dialect) => Promise<void>>;

/** Applies what is pending in one transaction. Of several processes, one does and the rest wait. */
export async function migrate(
  { db, dialect }: Connection,
  migrations: Migrations,
  upTo?: string
): Promise<void> {
  const steps = Object.entries(migrations).map(
    ([name, up]) => [name, { up: (transaction: typeof db) => up(transaction, dialect) }] as const
  );
  const provider = { getMigrations: async () => Object.fromEntries(steps) };
  const migrator = new Migrator({ db, provider });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new OperatorError(
      `This database was written by a later version of esign. Run that version. (${error.message})`
    );
  }
  if (error) throw error;
}
