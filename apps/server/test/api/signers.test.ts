import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { atOnce, NATIONAL_ID, registration, startWithCompany, tally } from '../support';

const FAILING = { selfie: Buffer.from('reject:faces_differ') };
const approve = { decision: 'approve' };
const reject = { decision: 'reject', reason: 'Not their card' };

async function start() {
  const { server, company, admin } = await startWithCompany();
  async function member(email: string, role: 'admin' | 'sender' | 'signer' | 'viewer') {
    await server.seed.member(company.id, { email, role });
    return server.signIn(email);
  }
  return { server, company, admin, member };
}

describe('registering', () => {
  it('tidies what was typed, masks the national ID, and stores nothing readable', async () => {
    const { server, admin, member } = await start();
    const typed = {
      fullName: '  Budi   Santoso ',
      email: ' Budi@Mitra.TEST',
      phone: '+62 0812-3456-7890',
      nationalId: '3171 0101.9000-0001'
    };
    const { status, body } = await admin.post('/signers', registration(typed));
    expect(status).toBe(201);
    expect(body).toMatchObject({
      fullName: 'Budi Santoso',
      email: 'budi@mitra.test',
      phone: '+6281234567890',
      maskedNationalId: '••••••••••••0001',
      verification: 'pending',
      awaiting: 'admin',
      rejectReason: null,
      isMember: false
    });

    const row = await server.services.db.selectFrom('signers').selectAll().executeTakeFirst();
    expect(row!.submittedBy).toBe(admin.session.user.id);
    expect(Object.values(row!).join()).not.toContain(NATIONAL_ID);
    expect(server.storedFiles().map(file => readFileSync(file).includes('the '))).toEqual([
      false,
      false
    ]);
    const selfie = await admin.get(`/signers/${body.id}/photos/selfie`);
    expect(selfie.body.toString()).toBe('the selfie');
    expect(selfie.headers.get('cache-control')).toBe('no-store');

    const viewer = await member('viewer@a.test', 'viewer');
    expect((await viewer.get(`/signers/${body.id}`)).body).toMatchObject({
      phone: null,
      maskedNationalId: null,
      canSeePhotos: false
    });
  });

  it('names every bad field, and a name that a signature could not show', async () => {
    const { admin } = await start();
    const bad = registration({ phone: '12', nationalId: NATIONAL_ID.slice(1), consent: 'false' });
    bad.delete('selfie');
    const { status, body } = await admin.post('/signers', bad);
    expect([status, Object.keys(body.fields)]).toEqual([
      422,
      ['phone', 'nationalId', 'consent', 'selfie']
    ]);
    const undrawable = await admin.post('/signers', registration({ fullName: '王小明' }));
    expect(undrawable.body.fields.fullName).toMatch(/Latin letters/);
    const heavy = await admin.post(
      '/signers',
      registration({ selfie: Buffer.alloc(10 * 2 ** 20 + 1) })
    );
    expect([heavy.status, heavy.body.code]).toEqual([413, 'photo_too_large']);
    expect((await admin.get('/signers')).body.items).toEqual([]);
  });

  it('words a rejection in either language, and replaces only a rejected record', async () => {
    const { server, admin } = await start();
    const first = await admin.post('/signers', registration(FAILING), { 'accept-language': 'en' });
    expect(first.body).toMatchObject({ verification: 'rejected', rejectCode: 'faces_differ' });
    expect(first.body.rejectReason).toMatch(/does not match/);
    const listed = await admin.get('/signers', undefined, { 'accept-language': 'id' });
    expect(listed.body.items[0].rejectReason).toMatch(/tidak cocok/);
    expect((await admin.post(`/signers/${first.body.id}/review`, approve)).status).toBe(409);

    const second = await admin.post('/signers', registration({ fullName: 'Budi S.' }));
    expect(second.body).toMatchObject({
      id: first.body.id,
      fullName: 'Budi S.',
      rejectReason: null
    });

    const takeOver = async () =>
      (await admin.post('/signers', registration({ ...FAILING, fullName: 'Eve' }))).body.code;
    expect(await takeOver()).toBe('signer_exists');
    await admin.post(`/signers/${first.body.id}/review`, approve);
    expect(await takeOver()).toBe('signer_exists');
    await server.runJobs();
    expect(server.storedFiles()).toHaveLength(2);
  });

  it('makes one record of simultaneous registrations', async () => {
    const { server, admin } = await start();
    const answers = await atOnce(5, () => admin.post('/signers', registration()));
    expect(tally(answers)).toEqual({ 201: 1, 409: 4 });
    expect(server.storedFiles()).toHaveLength(2);
  });

  it('lets the signer role register and see only itself', async () => {
    const { admin, member } = await start();
    const signer = await member('sari@a.test', 'signer');
    await admin.post('/signers', registration(FAILING));
    expect((await signer.post('/signers', registration())).status).toBe(403);
    const own = await signer.post('/signers', registration({ email: 'Sari@a.test' }));
    expect(own.body).toMatchObject({ isMember: true, canApprove: false });
    expect((await signer.get('/signers')).body.items).toMatchObject([{ id: own.body.id }]);
  });

  it('links a record to an active member of its own company, and to no invitation', async () => {
    const { server, company, admin, member } = await start();
    const email = 'budi@mitra.test';
    const { id } = (await admin.post('/signers', registration())).body;
    const isMember = async () => (await admin.get(`/signers/${id}`)).body.isMember;

    await server.seed.member((await server.seed.company('CV Lain')).id, { email, role: 'admin' });
    await admin.post(`/companies/${company.id}/members`, { email, role: 'signer' });
    expect(await isMember()).toBe(false);
    expect((await (await server.signIn(email)).get('/certificate')).body.signer).toBeNull();
    await member(email, 'signer');
    expect(await isMember()).toBe(true);
  });
});

describe('reviewing', () => {
  it('falls to the admin who is least involved', async () => {
    const { admin, member } = await start();
    const second = await member('second@a.test', 'admin');
    const { id } = (await admin.post('/signers', registration({ email: 'second@a.test' }))).body;
    const path = `/signers/${id}/review`;
    expect((await admin.post(path, approve)).body.code).toBe('review_by_another_admin');
    expect((await second.get(`/signers/${id}`)).body.canApprove).toBe(true);

    const third = await member('third@a.test', 'admin');
    expect((await second.post(path, approve)).body.code).toBe('review_by_another_admin');
    expect((await third.post(path, approve)).body).toMatchObject({
      verification: 'verified',
      verifiedBy: 'admin'
    });
    expect((await third.post(path, approve)).body.code).toBe('review_not_open');
  });

  it('holds only for the photos that the admin saw', async () => {
    const { admin } = await start();
    const { id, submissionId } = (await admin.post('/signers', registration())).body;
    const path = `/signers/${id}/review`;
    expect((await admin.post(path, { decision: 'reject' })).body.fields).toHaveProperty('reason');
    expect((await admin.post(path, reject)).body.rejectReason).toContain('Not their card');
    await admin.post('/signers', registration());
    expect((await admin.post(path, { ...approve, submissionId })).body.code).toBe(
      'review_not_open'
    );
  });

  it('can take back an approval until there is a certificate', async () => {
    const { admin } = await start();
    async function verifySelf() {
      const { id } = (await admin.post('/signers', registration({ email: 'admin@a.test' }))).body;
      await admin.post(`/signers/${id}/review`, approve);
      return `/signers/${id}/review`;
    }
    expect((await admin.post(await verifySelf(), reject)).body.verification).toBe('rejected');
    const path = await verifySelf();
    await admin.post('/certificate/request');
    expect((await admin.post(path, reject)).body.code).toBe('review_not_open');
  });
});

it('lists by name, in pages, and searches without regard to case or accents', async () => {
  const { server, company, admin } = await start();
  const names = ['Nguyễn Thị Hoa', '100% Agus', ...Array<string>(60).fill('Siti')];
  for (const [n, fullName] of names.entries()) {
    const verification = n === 0 ? 'pending' : 'verified';
    await server.seed.signer({
      companyId: company.id,
      fullName,
      email: `p${n}@b.test`,
      verification
    });
  }
  const first = (await admin.get('/signers')).body;
  const second = (await admin.get(`/signers?cursor=${first.nextCursor}`)).body;
  expect(new Set([...first.items, ...second.items].map(item => item.id)).size).toBe(62);
  expect([first.items[0].fullName, second.nextCursor]).toEqual(['100% Agus', null]);

  const found = async (query: Record<string, string>) =>
    (await admin.get(`/signers?${new URLSearchParams(query)}`)).body.items.map(item => item.email);
  expect(await found({ q: 'HOA nguyen' })).toEqual(['p0@b.test']);
  expect(await found({ q: 'P17@' })).toEqual(['p17@b.test']);
  expect(await found({ q: '%' })).toEqual(['p1@b.test']);
  expect(await found({ q: '_' })).toEqual([]);
  expect(await found({ verification: 'pending' })).toEqual(['p0@b.test']);
  expect((await admin.get(`/signers/${first.items[0].id}`)).body.verifiedBy).toBe('demo');
});
