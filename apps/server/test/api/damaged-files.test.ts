import { cpSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';
import { MINUTE } from '../../src/platform/clock';
import { connect } from '../../src/platform/storage/connect';
import {
  enterOffice,
  filesUnder,
  freshDatabaseUrl,
  runCli,
  spawnServer,
  startOffice,
  tempFolder
} from '../support';

function flipABit(path: string) {
  const bytes = readFileSync(path);
  bytes[bytes.length >> 1] ^= 1;
  writeFileSync(path, bytes);
}
const LOSSES = {
  'cut short': (path: string) => truncateSync(path, 500),
  deleted: (path: string) => rmSync(path)
};

it.each(Object.entries({ ...LOSSES, 'changed by a bit': flipABit }))(
  'a file that is %s is logged and not handed out, until it is put back',
  async (_, damage) => {
    const { server, send, sign, a, sender } = await startOffice();
    const logged = vi.spyOn(server.services.log, 'error');
    const id = await send();
    const [path] = server.storedFiles();
    const whole = readFileSync(path);
    await sign(a, id);
    const answers = () =>
      Promise.all(['file', 'signed'].map(part => sender.get(`/documents/${id}/${part}`)));

    damage(path);
    for (const { status, body } of await answers())
      expect([status, body.code]).toEqual([500, 'stored_file_damaged']);
    expect(logged).toHaveBeenCalledWith(
      expect.objectContaining({ documentId: id }),
      expect.stringContaining('damaged')
    );

    writeFileSync(path, whole);
    for (const { status } of await answers()) expect(status).toBe(200);
  }
);

it('a damaged signature in the database is not handed out either', async () => {
  const { server, send, sign, a, sender } = await startOffice();
  const id = await send();
  await sign(a, id);
  await server.services.db
    .updateTable('revisions')
    .set({ bytes: Buffer.from('lost') })
    .where('revision', '=', 1)
    .execute();
  expect((await sender.get(`/documents/${id}/signed`)).body.code).toBe('stored_file_damaged');
});

it.each(Object.entries(LOSSES))(
  'a file that is %s is neither signed nor stamped',
  async (_, damage) => {
    const { server, send, sign, a, detail, quota } = await startOffice();
    const id = await send({ stamps: 1 });
    const [path] = server.storedFiles();
    const whole = readFileSync(path);
    const documentIds = [id, await send()];
    const proof = await a.proof(documentIds);

    damage(path);
    expect(
      (await a.post('/documents/bulk-sign', { documentIds, proof })).body.results
    ).toMatchObject([{ ok: false, code: 'stored_file_damaged' }, { ok: true }]);
    writeFileSync(path, whole);
    expect((await sign(a, id, proof)).status).toBe(200);

    damage(path);
    await server.runJobs();
    expect((await detail(id)).status).toBe('in_progress');
    expect(await quota()).toEqual({ remaining: 9, reserved: 1 });
    writeFileSync(path, whole);
    server.clock.advance(MINUTE);
    await server.runJobs();
    expect((await detail(id)).status).toBe('completed');
  }
);

it('`esign check` and backup name a damaged file, and wrong counts can be rebuilt', async () => {
  const env = { ESIGN_DATA_DIR: tempFolder(), ESIGN_DATABASE_URL: await freshDatabaseUrl() };
  const root = join(env.ESIGN_DATA_DIR, 'files');
  const { send, a } = await enterOffice(
    await spawnServer('demo', { dataDir: env.ESIGN_DATA_DIR, env })
  );
  const earlier = filesUnder(root);
  const id = await send();
  const path = filesUnder(root).find(file => !earlier.includes(file))!;
  const kept = join(tempFolder(), 'kept');
  cpSync(path, kept);

  flipABit(path);
  const commands = env.ESIGN_DATABASE_URL
    ? [['check']]
    : [['check'], ['backup', join(tempFolder(), 'copy')]];
  for (const command of commands) {
    const { code, stderr } = await runCli(command, env);
    expect([code, stderr.match(/document [\w-]{36}/g)]).toEqual([1, [`document ${id}`]]);
  }
  cpSync(kept, path);
  expect((await runCli(['check'], env)).code).toBe(0);

  const { db } = await connect(env.ESIGN_DATABASE_URL, join(env.ESIGN_DATA_DIR, 'esign.db'));
  await db
    .updateTable('shelfCounts')
    .set({ count: 99 })
    .execute()
    .finally(() => db.destroy());
  expect(await runCli(['check'], env)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('99')
  });
  expect((await runCli(['check', '--rebuild'], env)).code).toBe(0);
  expect((await a.get('/documents/counts')).body.toSign).toBe(13);

  expect((await runCli(['check'], { ESIGN_DATA_DIR: tempFolder() })).stderr).toContain(
    'no database'
  );
});
