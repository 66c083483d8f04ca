import { expect, it } from 'vitest';
import { atOnce, freshDatabaseUrl, runCli, spawnServer, tally, tempFolder } from '../support';

it('two servers that start at once on nothing share one key, one CA and one lockout', async () => {
  const dataDir = tempFolder();
  const env = { ESIGN_DATA_DIR: dataDir, ESIGN_DATABASE_URL: await freshDatabaseUrl() };
  const email = 'sri@baru.test';
  const [servers, { stdout }] = await Promise.all([
    atOnce(2, () => spawnServer('serve', { dataDir, env })),
    runCli(['company', 'create', '--name', 'PT Baru', '--tax-id', '1', '--admin', email], env)
  ]);
  const roots = await atOnce(2, n => servers[n].api.get('/ca.pem'));
  expect(roots[0].status).toBe(200);
  expect(roots[1].body).toEqual(roots[0].body);

  const password = 'Pertama-2027!';
  const account = { fullName: 'Sri', phone: '081234567890', password, confirmation: password };
  expect((await servers[0].page(/http\S+/.exec(stdout)![0], account)).status).toBe(200);
  const guesses = await atOnce(12, n =>
    servers[n % 2].api.post('/auth/login', { email, password: 'wrong' })
  );
  expect(tally(guesses)).toEqual({ 401: 4, 423: 8 });
});
