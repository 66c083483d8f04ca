import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { argon2Hasher } from '../../src/features/accounts/password-hasher';
import { createVault } from '../../src/platform/keys/vault';
import { connect } from '../../src/platform/storage/connect';
import type { Connection } from '../../src/platform/storage/database';
import { openFileStore } from '../../src/platform/storage/file-store';
import { migrate } from '../../src/platform/storage/migrate';
import { migrations } from '../../src/start/migrations';
import { readSnapshot, type Snapshot } from '../releases/snapshot';
import { freshDatabaseUrl, startServer, tempFolder } from '../support';
import { signWithCode } from '../support/demo';

const folder = join(import.meta.dirname, '../releases');
const releases = readdirSync(folder).filter(name => name.endsWith('.json.gz'));

async function emptyDatabase() {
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

it.each(releases)("today's server carries on from the data in %s", async release => {
  const snapshot = readSnapshot(join(folder, release));
  const connection = await emptyDatabase();
  const files = await load(connection, snapshot);
  await migrate(connection, migrations);
  const vault = createVault(snapshot.masterKey);
  const clock = { now: () => new Date(snapshot.takenAt) };
  const server = await startServer({
    services: { ...connection, files, vault, clock, passwords: argon2Hasher }
  });

  const signer = await server.signIn('signer@a.test');
  const copy = await signer.get(`/documents/${snapshot.completed.id}/signed`);
  expect(createHash('sha256').update(copy.body).digest('hex')).toBe(snapshot.completed.sha256);
  expect((await signer.get('/documents?status=to_sign&q=supply')).body.items).toHaveLength(1);

  await signWithCode(signer, snapshot.halfSignedId);
  await server.mailTo('copy@a.test');
  expect((await signer.get(`/documents/${snapshot.halfSignedId}`)).body.status).toBe('completed');
  expect((await signer.get('/stamp-quota')).body).toEqual({ remaining: 3, reserved: 0 });
});

it('refuses a database that a later version has migrated', async () => {
  const connection = await emptyDatabase();
  await migrate(connection, migrations);
  await sql`insert into kysely_migration values ('999-later', '2099')`.execute(connection.db);
  await expect(migrate(connection, migrations)).rejects.toThrow('a later version');
});
