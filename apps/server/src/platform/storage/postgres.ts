import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database } from './database';
import { DatabaseUnreachable, systemErrorCode } from './error-code';

export function openPostgres(connectionString: string): Database {
  // Counts and sums come back as numbers, as they do from SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({ connectionString, types, max: 16, connectionTimeoutMillis: 15_000 });
  // A lost connection fails its own query and leaves the pool. Unheard, it would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));

  const connect = () =>
    pool.connect().catch((cause: Error) => {
      throw new DatabaseUnreachable(cause.message || systemErrorCode(cause), { cause });
    });
  return new Kysely({ dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }) });
}
