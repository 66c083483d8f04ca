import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/platform/clock';
import { atOnce, linkIn, startWithCompany, tally } from '../support';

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
    expect(body).toEqual({ id: body.id, email, fullName: null, role: 'sender', status: 'invited' });

    const bad = await server.page(link, { ...account, phone: '12', fullName: '<b>"Me"' });
    expect(bad.status).toBe(422);
    expect(bad.body).toContain('Enter a phone number');
    expect(bad.body).toContain('value="&lt;b&gt;&quot;Me&quot;"');
    expect(bad.body).not.toContain(password);

    expect(tally(await atOnce(3, () => server.page(link, account)))).toEqual({ 200: 1, 410: 2 });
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
    await server.api.post('/auth/forgot-password', { email });
    expect(linkIn(await server.mailTo(email))).toBe(old.link);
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
