import type { Connection } from './database';

/** Opens PostgreSQL when given its URL and the SQLite file otherwise, loading only that driver. */
export async function connect(url: string | undefined, sqliteFile: string): Promise<Connection> {
  return url
    ? { dialect: 'postgres', db: (await import('./postgres')).openPostgres(url) }
    : { dialect: 'sqlite', db: (await import('./sqlite')).openSqlite(sqliteFile) };
}
