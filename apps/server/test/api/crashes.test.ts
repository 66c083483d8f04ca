import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { connect } from '../../src/platform/storage/connect';
import { keyPrefixesIn } from '../../src/platform/storage/file-store';
import {
  atOnce,
  enterOffice,
  eventsOf,
  filesUnder,
  freshDatabaseUrl,
  readOutbox,
  signaturesIn,
  spawnServer,
  tempFolder
} from '../support';
import { stallAtSignature } from '../support/stall';

const PATIENTLY = { timeout: 60_000, interval: 5 };

it(
  'loses and doubles nothing when it is killed in a batch, and again in its stamps',
  { timeout: 180_000 },
  async () => {
    const options = {
      dataDir: tempFolder(),
      env: { ESIGN_DATABASE_URL: await freshDatabaseUrl() }
    };
    async function start() {
      const server = await spawnServer('demo', options);
      return { kill: () => server.stop('SIGKILL'), ...(await enterOffice(server)) };
    }

    let office = await start();
    await office.admin.post('/stamp-quota', { add: 200 });
    const ids = await atOnce(30, () => office.send({ stamps: 4, copyRecipients: ['copy@x.test'] }));
    const proof = await office.a.proof(ids);
    const bulkSign = (documentIds: string[]) =>
      office.a.post('/documents/bulk-sign', { documentIds, proof });

    expect((await bulkSign(ids.slice(0, 2))).body.results).toMatchObject([
      { ok: true },
      { ok: true }
    ]);
    const stall = await stallAtSignature(
      options.env.ESIGN_DATABASE_URL,
      join(options.dataDir, 'esign.db'),
      ids[15]
    );
    const cutShort = bulkSign(ids).catch(() => 'no answer');
    await vi.waitUntil(stall.isReached, PATIENTLY);
    await office.kill();
    await stall.remove();
    expect(await cutShort).toBe('no answer');

    office = await start();
    for (const id of ids.slice(0, 2))
      expect((await office.detail(id)).signatures[0].state).toBe('signed');
    for (const id of ids.slice(15)) {
      expect([eventsOf(await office.detail(id)), signaturesIn(await office.file(id))]).toEqual([
        ['sent'],
        0
      ]);
    }
    const { reserved } = await office.quota();
    expect((await bulkSign(ids)).body.results.filter(result => !result.ok)).toEqual([]);
    await vi.waitUntil(async () => (await office.quota()).reserved < reserved - 9, PATIENTLY);
    await office.kill();

    // The killed process's job is taken up when its lease runs out.
    office = await start();
    const isMailed = async (id: string) => (await office.detail(id)).copyRecipients[0].notifiedAt;
    for (const id of ids) {
      await vi.waitUntil(() => isMailed(id), { ...PATIENTLY, interval: 250 });
      expect(eventsOf(await office.detail(id))).toEqual([
        'sent',
        'signed',
        ...Array(4).fill('stamped')
      ]);
      expect(signaturesIn((await office.sender.get(`/documents/${id}/signed`)).body)).toBe(5);
    }
    expect(await office.quota()).toEqual({ remaining: 210 - 120, reserved: 0 });
    expect(
      (await readOutbox(options.dataDir)).filter(mail => mail.to === 'copy@x.test')
    ).toHaveLength(30);
  }
);

it('keeps the files of the sends that were stored, and no others, when it is killed', async () => {
  const options = { dataDir: tempFolder(), env: { ESIGN_DATABASE_URL: await freshDatabaseUrl() } };
  const root = join(options.dataDir, 'files');
  const storedKeys = async () =>
    (await keyPrefixesIn(root)).flatMap(prefix =>
      filesUnder(join(root, prefix)).map(f => basename(f))
    );

  const server = await spawnServer('demo', options);
  const { trySend } = await enterOffice(server);
  const { db } = await connect(options.env.ESIGN_DATABASE_URL, join(options.dataDir, 'esign.db'));
  onTestFinished(() => db.destroy());

  const enough = (await storedKeys()).length + 5;
  const sends = atOnce(40, () => trySend().catch(() => undefined));
  await vi.waitUntil(async () => (await storedKeys()).length >= enough, PATIENTLY);
  await server.stop('SIGKILL');
  const acknowledged = (await sends).flatMap(answer => answer?.body.id ?? []);

  // As if the hour that a file waits for its row had passed.
  await db.updateTable('jobs').set({ runAt: new Date().toISOString() }).execute();
  const { file } = await enterOffice(await spawnServer('demo', options));
  const rows = await db.selectFrom('documentFiles').select('fileKey').execute();
  const named = rows.map(row => row.fileKey).sort();
  await vi.waitFor(async () => expect((await storedKeys()).sort()).toEqual(named), PATIENTLY);
  for (const id of acknowledged) expect((await file(id)).subarray(0, 5).toString()).toBe('%PDF-');
});

it('makes the whole demo after a first start that was killed half way', async () => {
  const dataDir = tempFolder();
  const env = { ESIGN_DATABASE_URL: await freshDatabaseUrl() };
  const first = spawn(process.execPath, [process.env.ESIGN_TEST_CLI!, 'demo'], {
    env: { ...env, ESIGN_DATA_DIR: dataDir, PORT: '0' },
    stdio: 'ignore'
  });
  const files = join(dataDir, 'files');
  try {
    await vi.waitUntil(() => existsSync(files) && readdirSync(files).length > 2, PATIENTLY);
  } finally {
    first.kill('SIGKILL');
    await once(first, 'close');
  }

  const { a, admin, quota } = await enterOffice(await spawnServer('demo', { dataDir, env }));
  expect((await a.get('/documents/counts')).body.toSign).toBe(12);
  expect((await admin.get('/companies')).body.items).toHaveLength(2);
  expect(await quota()).toEqual({ remaining: 10, reserved: 0 });
});
