import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { enterOffice, freshDatabaseUrl, spawnServer, tempFolder } from '../support';

/** PgBouncer in transaction mode, on a socket in a folder of its own. */
async function pooledDatabase() {
  const { hostname, port, pathname, username } = new URL((await freshDatabaseUrl())!);
  const folder = tempFolder();
  chmodSync(folder, 0o777);
  const settings = join(folder, 'pgbouncer.ini');
  writeFileSync(
    settings,
    `[databases]
esign = host=${hostname} port=${port} dbname=${pathname.slice(1)} user=${username}
[pgbouncer]
unix_socket_dir = ${folder}
auth_type = any
pool_mode = transaction
min_pool_size = 4
server_round_robin = 1
`
  );
  async function start() {
    // It refuses to run as root.
    const pooler = spawn('pgbouncer', [
      ...(process.getuid?.() === 0 ? ['-u', 'nobody'] : []),
      settings
    ]);
    const ended = once(pooler, 'close');
    const stop = async () => void (pooler.kill('SIGKILL'), await ended);
    onTestFinished(stop);
    let log = '';
    pooler.stderr.on('data', chunk => (log += chunk));
    await vi.waitFor(() => expect(log).toContain('process up'), 20_000);
    return stop;
  }
  return { start, url: `postgres://${username}@/esign?host=${folder}&port=6432` };
}

it('starts again and signs behind PgBouncer, and answers 503 while the database is away', async () => {
  const { start, url } = await pooledDatabase();
  const cutOff = await start();
  const options = { dataDir: tempFolder(), env: { ESIGN_DATABASE_URL: url } };
  const id = await (await enterOffice(await spawnServer('demo', options))).send();
  const second = await spawnServer('demo', options);
  const { a, sign } = await enterOffice(second);

  await cutOff();
  for (const { status, headers } of [
    await a.get('/documents'),
    await second.api.get('/health'),
    await second.page('/v/any')
  ]) {
    expect([status, headers.get('retry-after')]).toEqual([503, '2']);
  }
  await start();
  expect((await sign(a, id)).body.status).toBe('completed');
});
