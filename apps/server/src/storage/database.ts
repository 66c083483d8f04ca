import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type Dialect = 'sqlite' | 'postgres';

export interface Connection {
  db: Database;
  dialect: Dialect;
}

/** Opens PostgreSQL when given its URL and the SQLite file otherwise, loading only that driver. */
export async function connect(url: string | undefined, sqliteFile: string): Promise<Connection> {
  return url
    ? { dialect: 'postgres', db: (await import('./postgres')).openPostgres(url) }
    : { dialect: 'sqlite', db: (await import('./sqlite')).openSqlite(sqliteFile) };
}
