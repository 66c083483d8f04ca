import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { explainAs, OperatorError } from '../operator-error';
import { dataPaths } from '../settings/data-paths';
import type { Settings } from '../settings/settings';
import { connect } from './connect';
import type { Database } from './database';
import { openFileStore } from './file-store';
import { migrate, type Migrations } from './migrate';

/** For a command that would otherwise report on a new, empty database. */
export function requireExistingData({ dataDir, databaseUrl }: Settings): void {
  if (databaseUrl || existsSync(dataPaths(dataDir).database)) return;
  throw new OperatorError(`There is no database in ${dataDir}. Check ESIGN_DATA_DIR.`);
}

/** Opens the file folder and the database, and brings the database up to date. */
export async function openData({ dataDir, databaseUrl }: Settings, migrations: Migrations) {
  const paths = dataPaths(dataDir);
  const files = await openFileStore(paths.files).catch(
    explainAs(`ESIGN_DATA_DIR must be a folder that can be written to, and ${dataDir} is not`)
  );
  const unreachable = explainAs(
    databaseUrl
      ? 'The database in ESIGN_DATABASE_URL cannot be reached'
      : `The database ${paths.database} cannot be opened`
  );
  const connection = await connect(databaseUrl, paths.database).catch(unreachable);
  await sql`select 1`.execute(connection.db).catch(unreachable);
  if (databaseUrl) await requireUnicode(connection.db);
  await migrate(connection, migrations).catch(
    explainAs('The database cannot be brought up to date')
  );
  return { ...connection, files };
}

/** In any other encoding, a name or title would fail on the day that someone first types it. */
async function requireUnicode(db: Database) {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  const encoding = rows[0]?.server_encoding;
  // SQL_ASCII stores whatever bytes it is given.
  if (encoding === 'UTF8' || encoding === 'SQL_ASCII') return;
  throw new OperatorError(
    `The database in ESIGN_DATABASE_URL is encoded as ${encoding}, and must be UTF8. ` +
      'Make one with "createdb --encoding=UTF8 --template=template0".'
  );
}
