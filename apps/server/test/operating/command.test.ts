import { existsSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { settingDescriptions } from '../../src/platform/settings/schema';
import { linkIn, runCli, spawnServer, tempFolder } from '../support';

const create = (admin: string) => [
  'company',
  'create',
  '--name',
  'PT Baru',
  '--tax-id',
  '01.234',
  '--admin',
  admin
];
const password = 'Pertama-2027!';
const account = { fullName: 'Sri', phone: '081234567890', password, confirmation: password };

async function expectRefusal(args: string[], env: Record<string, string>, reason: string) {
  const { code, stderr } = await runCli(args, env);
  expect(stderr).toContain(reason);
  expect(stderr).not.toMatch(/\n\s+at /);
  expect(code).toBe(1);
}

describe('esign', () => {
  it('explains its commands, settings and mistakes', async () => {
    const { code, stdout } = await runCli(['--help']);
    expect(code).toBe(0);
    for (const word of ['demo', 'serve', 'company', ...settingDescriptions.map(s => s.name)]) {
      expect(stdout).toContain(word);
    }
    const file = join(tempFolder(), 'file');
    writeFileSync(file, '');
    await expectRefusal(['serve'], { ESIGN_DATA_DIR: file }, 'ESIGN_DATA_DIR must be a folder');
    for (const ESIGN_MASTER_KEY_FILE of [tempFolder(), join(file, 'key')]) {
      const env = { ESIGN_DATA_DIR: tempFolder(), ESIGN_MASTER_KEY_FILE };
      await expectRefusal(['serve'], env, 'cannot be used (see ESIGN_MASTER_KEY_FILE)');
    }
    await expectRefusal(create('nobody'), {}, '--admin: Enter an email address');
  });

  it('takes an empty folder to a signed-in admin, and logs no secret', async () => {
    const server = await spawnServer('serve', { env: { ESIGN_SMPT_URL: 'smtp://mail' } });
    const env = { ESIGN_DATA_DIR: server.dataDir };
    expect(server.output()).toContain('ESIGN_SMTP_URL is not set');
    expect(server.output()).toContain('ESIGN_SMPT_URL is not a setting');
    expect((await server.page('/demo/inbox')).status).toBe(404);
    await expect(server.signIn('admin@demo.test')).rejects.toThrow('wrong_credentials');
    await expectRefusal(['serve'], { ...env, PORT: new URL(server.url).port }, 'already in use');
    await expectRefusal(['demo'], env, 'holds real data');
    await expectRefusal(['backup', join(server.dataDir, 'esign.db/copy')], env, 'The backup to');

    await runCli(create('sri@baru.test'), env);
    const link = /http\S+/.exec((await runCli(create('Sri@Baru.test'), env)).stdout)![0];
    expect(link.startsWith(server.url)).toBe(true);
    // Until someone has joined, there is no admin to ask for another link.
    await server.page('/forgot', { email: 'sri@baru.test' });
    const second = linkIn(await server.mailTo('sri@baru.test'));
    expect((await server.page(link, account)).status).toBe(200);
    expect((await server.page(second)).status).toBe(410);
    await server.page(`${link}/mistyped`);

    const admin = await server.signIn('sri@baru.test', undefined, password);
    expect((await admin.get('/companies')).body.items).toMatchObject([{ role: 'admin' }]);
    const proof = await admin.proof(['any']);
    expect(await server.stop()).toBe(0);

    const lines = server
      .output()
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
    expect(lines).toContainEqual(
      expect.objectContaining({ route: '/invite/{token}', status: 200 })
    );
    const stored = readFileSync(join(server.dataDir, 'esign.db'), 'latin1');
    const { accessToken, refreshToken } = admin.session;
    for (const secret of [password, link.slice(-32), accessToken, refreshToken, proof]) {
      expect(server.output().includes(secret) || stored.includes(secret)).toBe(false);
    }
  });

  it('makes the demo once, shows its mail, and will not serve it for real', async () => {
    const first = await spawnServer('demo');
    const signer = await first.signIn('signer1@demo.test');
    await signer.proof(['any']);
    expect((await first.page('/demo/inbox')).body).toMatch(/<h2>\d{6} - kode/);
    await first.stop();

    const again = await spawnServer('demo', { dataDir: first.dataDir });
    const { body } = await again.apiWith(signer.headers).get('/documents?status=to_sign');
    expect(body.items).toHaveLength(12);
    await expectRefusal(['serve'], { ESIGN_DATA_DIR: first.dataDir }, 'holds demo data');
    await expectRefusal(
      create('sri@baru.test'),
      { ESIGN_DATA_DIR: first.dataDir },
      'holds demo data'
    );

    await again.stop();
    rmSync(join(first.dataDir, 'esign.db'));
    await expectRefusal(['demo'], { ESIGN_DATA_DIR: first.dataDir }, 'the database is empty');
  });

  it('refuses a missing, damaged or wrong master key, and never makes another', async () => {
    const env = { ESIGN_DATA_DIR: tempFolder() };
    await runCli(create('sri@baru.test'), env);
    const key = join(env.ESIGN_DATA_DIR, 'keys/master.key');
    expect(statSync(key).mode & 0o077).toBe(0);

    renameSync(key, `${key}.moved`);
    await expectRefusal(['serve'], env, 'is missing');
    expect(existsSync(key)).toBe(false);
    writeFileSync(key, 'short');
    await expectRefusal(['serve'], env, 'is damaged');
    writeFileSync(key, 'ab'.repeat(32));
    await expectRefusal(['serve'], env, 'is not the one');

    const elsewhere = { ESIGN_MASTER_KEY_FILE: `${key}.moved` };
    const server = await spawnServer('serve', { dataDir: env.ESIGN_DATA_DIR, env: elsewhere });
    expect((await server.api.get('/health')).status).toBe(200);
  });
});
