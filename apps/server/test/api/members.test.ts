import { describe, expect, it } from 'vitest';
import { foundCompany } from '../../src/features/companies/found-company';
import { transact } from '../../src/platform/storage/transaction';
import { DAY } from '../../src/platform/clock';
import { atOnce, linkIn, startServer, startWithCompany, tally } from '../support';

const email = 'new@a.test';
const password = 'Pertama-2027!';
const account = {
  fullName: 'José Dvořák',
  phone: '0812-3456-7890',
  password,
  confirmation: password
};

async function start() {
  const { server, company, admin } = await startWithCompany();
  const path = `/companies/${company.id}/members`;
  const list = async () => (await admin.get(path)).body.items;
  const pathOf = async (email: string) =>
    `${path}/${(await list()).find((member: { email: string }) => member.email === email).id}`;
  async function invite(to = email, role = 'sender') {
    const answer = await admin.post(path, { email: to, role });
    return { ...answer, link: linkIn(await server.mailTo(to.toLowerCase())) };
  }
  return { server, company, admin, path, list, pathOf, invite };
}

describe('an invitation', () => {
  it('goes by mail only, and makes one account with a name, phone and password', async () => {
    const { server, invite, list } = await start();
    const { status, body, link } = await invite('New@A.test');
    expect(status).toBe(201);
    expect(body).toEqual({
      id: body.id,
      email,
      fullName: null,
      role: 'sender',
      status: 'invited',
      invitationExpired: false
    });

    const bad = await server.page(link, { ...account, phone: '12', fullName: '<b>"Me"' });
    expect(bad.status).toBe(422);
    expect(bad.body).toContain('Enter a phone number');
    expect(bad.body).toContain('value="&lt;b&gt;&quot;Me&quot;"');
    expect(bad.body).not.toContain(password);

    expect(tally(await atOnce(3, () => server.page(link, account)))).toEqual({ 200: 3 });
    const other = await server.page(link, {
      ...account,
      password: 'Lain-2027!',
      confirmation: 'Lain-2027!'
    });
    expect(other.status).toBe(410);
    expect((await server.page(link)).body).toContain('You have already used this link');
    const joined = await server.signIn(email, undefined, password);
    expect(joined.session.user).toMatchObject({ fullName: 'José Dvořák', phone: '+6281234567890' });
    expect(await list()).toContainEqual({ ...body, fullName: 'José Dvořák', status: 'active' });
  });

  it('adds a company to an existing account once accepted, and leaves its password', async () => {
    const { server, invite } = await start();
    const other = await server.seed.company('CV Lain');
    await server.seed.member(other.id, { email, role: 'admin' });
    const companies = async () => (await (await server.signIn(email)).get('/companies')).body.items;

    const { link } = await invite(email, 'viewer');
    expect(await companies()).toMatchObject([{ name: 'CV Lain' }]);
    expect((await server.page(link)).body).not.toContain('type="password"');
    await server.page(link, account);
    expect(await companies()).toMatchObject([{ role: 'viewer' }, { role: 'admin' }]);
  });

  it('ends when repeated, withdrawn or a week old', async () => {
    const { server, admin, invite, pathOf } = await start();
    const [replaced, withdrawn] = [await invite(), await invite()];
    expect((await server.page(replaced.link)).status).toBe(410);
    expect((await server.page(withdrawn.link)).status).toBe(200);
    await admin.delete(await pathOf(email));
    expect((await server.page(withdrawn.link, account)).status).toBe(410);

    const old = await invite();
    server.clock.advance(7 * DAY);
    expect((await server.page(old.link, account)).status).toBe(410);
  });

  it.each([false, true])(
    'shows as expired, until its holder gets a new link (has an account: %s)',
    async hasAccount => {
      const { server, invite, path } = await start();
      if (hasAccount)
        await server.seed.member((await server.seed.company('CV Lain')).id, {
          email,
          role: 'admin'
        });
      const { link } = await invite();
      server.clock.advance(7 * DAY);
      const admin = await server.signIn('admin@a.test');
      const expiry = async () =>
        (await admin.get(path)).body.items.map(item => item.invitationExpired);
      expect(await expiry()).toEqual([false, true]);

      const [, renewal] = /href="([^"]+)">Get a new link/.exec((await server.page(link)).body)!;
      await server.page(renewal, { email });
      expect(await expiry()).toEqual([false, false]);
      const joined = await server.page(linkIn(await server.mailTo(email)), account);
      expect(joined.body).toContain('You have joined PT Nusantara Jaya');
    }
  );

  it('is not renewed once withdrawn, and keeps its role when sent again', async () => {
    const { server, admin, invite, list, pathOf } = await start();
    const { link } = await invite(email, 'viewer');
    expect((await server.mailTo(email)).text).toContain('Pemantau');
    expect((await invite(email, 'admin')).body.code).toBe('already_invited');
    expect((await list())[1].role).toBe('viewer');

    await admin.delete(await pathOf(email));
    await server.page('/invite', { email });
    expect(linkIn(await server.mailTo(email))).toBe(link);
  });

  it('is refused for a member, and names every bad field', async () => {
    const { admin, path } = await start();
    const again = await admin.post(path, { email: 'admin@a.test', role: 'viewer' });
    expect([again.status, again.body.code]).toEqual([409, 'already_member']);
    const bad = await admin.post(path, { email: 'nobody', role: 'owner' });
    expect(Object.keys(bad.body.fields)).toEqual(['email', 'role']);
  });
});

describe('members', () => {
  it('feel a new role or a removal on their next call', async () => {
    const { server, company, admin, path, pathOf, list } = await start();
    await server.seed.member(company.id, { email, role: 'viewer' });
    const member = await server.signIn(email);
    expect((await member.get(path)).status).toBe(403);
    expect((await admin.patch(await pathOf(email), { role: 'admin' })).body.role).toBe('admin');
    expect((await member.get(path)).status).toBe(200);

    expect((await admin.delete(await pathOf(email))).status).toBe(204);
    expect((await member.get(path)).status).toBe(404);
    expect((await member.get('/companies')).body).toEqual({ items: [], nextCursor: null });
    expect((await member.get('/companies/former')).body.items).toEqual([
      { companyId: company.id, name: company.name }
    ]);
    expect(await list()).toHaveLength(1);
  });

  it('keep their last admin, whom an invited one does not replace', async () => {
    const { admin, invite, pathOf } = await start();
    await invite(email, 'admin');
    const self = await pathOf('admin@a.test');
    expect((await admin.patch(self, { role: 'sender' })).body.code).toBe('last_admin');
    expect((await admin.delete(self)).body.code).toBe('last_admin');
  });

  it('keep an admin when two step down at once', async () => {
    const { server, company, admin, pathOf } = await start();
    await server.seed.member(company.id, { email, role: 'admin' });
    const second = await server.signIn(email);
    const paths = [await pathOf('admin@a.test'), await pathOf(email)];
    const answers = await atOnce(2, n => [admin, second][n].patch(paths[n], { role: 'viewer' }));
    expect(tally(answers)).toEqual({ 200: 1, 409: 1 });
  });

  it('are listed in pages', async () => {
    const { server, company, admin, path } = await start();
    await atOnce(200, n =>
      server.seed.member(company.id, { email: `m${n}@a.test`, role: 'viewer' })
    );
    const first = (await admin.get(path)).body;
    const second = (await admin.get(`${path}?cursor=${first.nextCursor}`)).body;
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(201);
    expect(second.nextCursor).toBeNull();
    expect(Object.keys((await admin.get(`${path}?cursor=junk`)).body.fields)).toEqual(['cursor']);
  });
});

describe('founding a company again', () => {
  const company = { name: 'PT Baru', taxId: '01.234.567.8-901.000' };

  it('corrects it until its admin has joined, and then only its time zone', async () => {
    const server = await startServer();
    const found = (admin: string, change = {}) =>
      transact(server.services, tx => foundCompany(tx, { ...company, ...change }, admin));

    const mistaken = await found('wrong@a.test', { name: 'PT Bru', taxId: '999' });
    expect(mistaken.created).toBe(true);
    expect((await found('wrong@a.test', { name: 'PT Bru' })).corrections).toEqual([
      'Its tax id was 999.'
    ]);
    await expect(found(email)).rejects.toThrow('PT Bru already exists');
    const renamed = await found('wrong@a.test');
    const corrected = await found(email, { timeZone: 'Asia/Makassar', taxId: '0012345678901000' });
    expect(corrected.corrections).toEqual([
      'Its time zone is now Asia/Makassar, and was Asia/Jakarta.',
      'Its admin is now new@a.test. The link for wrong@a.test no longer works.'
    ]);
    for (const { url } of [mistaken, renamed]) expect((await server.page(url)).status).toBe(410);

    await server.page(corrected.url, account);
    expect(await found(email)).toEqual({ created: false, corrections: [] });
    await expect(found('other@a.test')).rejects.toThrow('Its admin has joined');
    await expect(found(email, { name: 'PT Lain' })).rejects.toThrow('Nothing was changed');
    await found(email, { timeZone: 'Asia/Jayapura' });
    const admin = await server.signIn(email, undefined, password);
    expect((await admin.get('/companies')).body.items).toMatchObject([
      { name: 'PT Baru', timeZone: 'Asia/Jayapura' }
    ]);
  });
});
