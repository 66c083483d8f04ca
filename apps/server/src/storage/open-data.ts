import { sql } from 'kysely';
import { OperatorError } from '../operator-error';
import { dataPaths } from '../settings/data-paths';
import type { Settings } from '../settings/settings';
import { connect } from './database';
import { systemErrorCode } from './error-code';
import { openFileStore } from './file-store';
import { migrate } from './migrate';

const explain = (what: string) => (error: unknown) => {
  const cause = (error instanceof Error && error.message) || systemErrorCode(error);
  throw new OperatorError(`${what}: ${cause}`);
};

/** Opens the file folder and the database, and brings the database up to date. */
export async function openData({ dataDir, databaseUrl }: Settings) {
  const paths = dataPaths(dataDir);
  const files = await openFileStore(paths.files).catch(
    explain(`ESIGN_DATA_DIR must be a folder that can be written to, and ${dataDir} is not`)
  );
  const unreachable = explain(
    databaseUrl
      ? 'The database in ESIGN_DATABASE_URL cannot be reached'
      : `The database ${paths.database} cannot be opened`
  );
  const connection = await connect(databaseUrl, paths.database).catch(unreachable);
  await sql`select 1`.execute(connection.db).catch(unreachable);
  await migrate(connection);
  return { ...connection, files };
}
