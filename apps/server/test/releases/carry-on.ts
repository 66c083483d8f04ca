import { sql } from 'kysely';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';
import { argon2Hasher } from '../../src/features/accounts/password-hasher';
import { createVault } from '../../src/platform/keys/vault';
import { connect } from '../../src/platform/storage/connect';
import type { Connection } from '../../src/platform/storage/database';
import { openFileStore } from '../../src/platform/storage/file-store';
import { migrate } from '../../src/platform/storage/migrate';
import { migrations } from '../../src/start/migrations';
import { readSnapshot, type Snapshot } from './snapshot';
import { freshDatabaseUrl, startServer, tempFolder } from '../support';

const folder = import.meta.dirname;
export const releases = readdirSync(folder).filter(name => name.endsWith('.json.gz'));

export async function emptyDatabase() {
  const connection = await connect(await freshDatabaseUrl(), ':memory:');
  onTestFinished(() => connection.db.destroy());
  return connection;
}

async function load(connection: Connection, snapshot: Snapshot) {
  await migrate(connection, migrations, snapshot.lastMigration);
  for (const [table, rows] of Object.entries(snapshot.tables)) {
    for (const row of rows)
      await connection.db
        .insertInto(table as never)
        .values(row)
        .execute();
  }
  if (connection.dialect === 'postgres') {
    await sql`select setval(oid, 1000) from pg_class where relkind = 'S'`.execute(connection.db);
  }
  const files = tempFolder();
  for (const [path, bytes] of Object.entries(snapshot.files)) {
    mkdirSync(dirname(join(files, path)), { recursive: true });
    writeFileSync(join(files, path), bytes);
  }
  return openFileStore(files);
}

/** Today's server on a release's data, with a clock that stands where the release left off. */
export async function carryOnFrom(release: string) {
  const snapshot = readSnapshot(join(folder, release));
  const connection = await emptyDatabase();
  const files = await load(connection, snapshot);
  await migrate(connection, migrations);
  const vault = createVault(snapshot.masterKey);
  let now = Date.parse(snapshot.takenAt);
  const clock = { now: () => new Date(now), advance: (by: number) => void (now += by) };
  const server = await startServer({
    services: { ...connection, files, vault, clock, passwords: argon2Hasher }
  });
  return { server: { ...server, clock }, snapshot };
}
