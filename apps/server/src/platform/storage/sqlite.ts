import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { Database } from './database';

const MAX_KEPT_STATEMENTS = 500;

export function openSqlite(file: string): Database {
  const sqlite = new Sqlite(file, { timeout: 15_000 });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // A destroyed signing key must not linger in a free page.
  sqlite.pragma('secure_delete = ON');

  const statements = new Map<string, Sqlite.Statement>();
  function prepare(sql: string): Sqlite.Statement {
    // A plain `begin` takes the write lock late, and then fails at once instead of waiting.
    if (sql === 'begin') return prepare('begin immediate');
    // A commit that finds the disk full undoes itself. Failing to roll back would hide the cause.
    if (sql === 'rollback' && !sqlite.inTransaction) return prepare('select 1');

    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size === MAX_KEPT_STATEMENTS) statements.clear();
      statement = sqlite.prepare(sql);
      statements.set(sql, statement);
    }
    return statement;
  }

  const database = { prepare, close: () => sqlite.close() };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}
