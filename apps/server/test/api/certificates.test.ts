import { X509Certificate as ParsedCertificate, X509Crl } from '@peculiar/x509';
import fc from 'fast-check';
import { verify, X509Certificate } from 'node:crypto';
import { expect, it } from 'vitest';
import { loadAuthority } from '../../src/features/certificates/authority';
import { declareCompromised } from '../../src/features/certificates/revocation';
import { consentingIdentity, memberIdentity } from '../../src/features/signing/signer-identity';
import { sealIdentity } from '../../src/features/certificates/signing-identity';
import { DAY, instant, SECOND } from '../../src/platform/clock';
import { atOnce, registration, startWithCompany } from '../support';

const refusal = (code: string) => expect.objectContaining({ code });

async function start() {
  const { server, company, admin } = await startWithCompany();
  const email = 'sari@a.test';
  await server.seed.member(company.id, { email, role: 'signer' });
  const signerId = await server.seed.signer({ companyId: company.id, fullName: 'Sari', email });

  /** Signs in again with a password that is not overdue, however far the clock has moved. */
  async function sari() {
    const passwordChangedAt = instant(server.clock);
    await server.services.db.updateTable('users').set({ passwordChangedAt }).execute();
    return server.signIn(email);
  }
  const request = async () => (await (await sari()).post('/certificate/request')).body;
  const state = async () => (await (await sari()).get('/certificate')).body.state;
  const keys = () =>
    server.services.db
      .selectFrom('certificates')
      .select('serial')
      .where('sealedKey', 'is not', null)
      .execute();
  const crl = async () => new X509Crl((await server.api.get('/ca.crl')).body);
  return { server, company, admin, email, signerId, sari, request, state, keys, crl };
}

it('a request waits for the verification, and a rejection ends it', async () => {
  const { admin } = await startWithCompany();
  const state = async () => (await admin.get('/certificate')).body.state;
  const request = async () => (await admin.post('/certificate/request')).body;
  const submit = async () =>
    `/signers/${(await admin.post('/signers', registration({ email: 'admin@a.test' }))).body.id}/review`;
  expect([await state(), (await request()).code]).toEqual(['none', 'signer_not_verified']);

  const review = await submit();
  expect(await request()).toMatchObject({ state: 'requested', serial: null });
  await admin.post(review, { decision: 'reject', reason: 'Blurred' });
  expect([await state(), (await request()).code]).toEqual(['none', 'signer_not_verified']);

  await submit();
  await request();
  await admin.post(review, { decision: 'approve' });
  expect(await state()).toBe('active');
});

it('simultaneous requests give one certificate, for a year, under the published root', async () => {
  const { server, signerId, sari } = await start();
  await expect(memberIdentity(server.services, signerId)).rejects.toEqual(
    refusal('certificate_required')
  );
  const api = await sari();
  const answers = await atOnce(4, () => api.post('/certificate/request'));
  expect(new Set(answers.map(({ body }) => body.serial)).size).toBe(1);

  const identity = await memberIdentity(server.services, signerId);
  const [own, issuer] = identity.certificates.map(der => new X509Certificate(der));
  const root = new X509Certificate((await server.api.get('/ca.pem')).body);
  expect([own.verify(issuer.publicKey), issuer.verify(root.publicKey)]).toEqual([true, true]);
  expect([own.ca, issuer.ca, own.checkIssued(issuer)]).toEqual([false, true, true]);
  expect(answers[0].body).toMatchObject({
    serial: own.serialNumber,
    validFrom: new Date(own.validFrom).toISOString(),
    validTo: new Date(own.validTo).toISOString()
  });
  expect((Date.parse(own.validTo) - Date.parse(own.validFrom)) / DAY).toBeCloseTo(365.5, -0.1);
  const data = Buffer.from('data');
  expect(verify('sha256', data, own.publicKey, await identity.sign(data))).toBe(true);
});

it('renews in its last 30 days, stops signing when it expires, and keeps no dead key', async () => {
  const { server, signerId, request, state, keys } = await start();
  const first = await request();
  server.clock.advance(330 * DAY);
  expect((await request()).serial).toBe(first.serial);
  server.clock.advance(10 * DAY);
  const { serial } = await request();
  expect(serial).not.toBe(first.serial);
  expect(await keys()).toEqual([{ serial }]);

  const midBatch = await memberIdentity(server.services, signerId);
  server.clock.advance(368 * DAY);
  expect(() => midBatch.sign(Buffer.from('data'))).toThrow('certificate_required');
  await server.runJobs();
  expect([await state(), await keys()]).toEqual(['expired', []]);
  expect((await request()).state).toBe('active');
});

it("removal destroys a member's key, leaves the CRL empty, and bars what was sent before", async () => {
  const { server, company, admin, email, signerId, request, state, keys, crl } = await start();
  await request();
  const before = instant(server.clock, -SECOND);
  const members = `/companies/${company.id}/members`;
  const { id } = (await admin.get(members)).body.items.find(item => item.email === email);
  await admin.delete(`${members}/${id}`);

  expect([await keys(), (await crl()).entries]).toEqual([[], []]);
  await expect(consentingIdentity(server.services, signerId, before)).rejects.toEqual(
    refusal('signer_left')
  );
  await server.seed.member(company.id, { email, role: 'signer' });
  expect(await state()).toBe('revoked');
  expect((await request()).state).toBe('active');
});

it("an external signer's consent issues a certificate once, and only when verified", async () => {
  const { server, company } = await start();
  const consent = async (email: string, verification: 'pending' | 'verified') => {
    const person = { companyId: company.id, fullName: 'Budi', email, verification };
    const id = await server.seed.signer(person);
    return atOnce(2, () => consentingIdentity(server.services, id, instant(server.clock)));
  };
  const [first, second] = await consent('budi@b.test', 'verified');
  expect(first.serial).toBe(second.serial);
  await expect(consent('new@b.test', 'pending')).rejects.toEqual(refusal('signer_not_verified'));
});

it('the CRL is always fresh, and lists what the operator declares compromised', async () => {
  const { server, request, state, keys, crl } = await start();
  const { serial } = await request();
  await declareCompromised(server.services, serial.toLowerCase().replace(/..\B/g, '$&:'));
  await expect(declareCompromised(server.services, 'AB')).rejects.toThrow(/No certificate/);
  expect([await state(), await keys()]).toEqual(['revoked', []]);

  server.clock.advance(400 * DAY);
  const list = await crl();
  const { issuerDer } = await loadAuthority(server.services);
  expect(await list.verify({ publicKey: new ParsedCertificate(issuerDer) })).toBe(true);
  expect(list.entries.map(entry => entry.serialNumber.toUpperCase())).toEqual([serial]);
  expect(+list.thisUpdate).toBeLessThan(+server.clock.now());
  expect(+list.nextUpdate!).toBeGreaterThan(+server.clock.now());
});

it('lists a key as compromised since the time that the operator gives, and takes no doubtful one', async () => {
  const { server, request, state, crl } = await start();
  const { serial } = await request();
  const declare = (since?: string) => declareCompromised(server.services, serial, since);
  for (const unclear of ['yesterday', '2026-03-04', '2026-03-04 09:00', '2026-02-30T09:00Z', '']) {
    await expect(declare(unclear)).rejects.toThrow('not a time with its zone');
  }
  await expect(declare(instant(server.clock, DAY))).rejects.toThrow('in the future');
  expect(await state()).toBe('active');

  for (const since of [undefined, '2026-03-04 09:00+07:00', undefined]) await declare(since);
  expect((await crl()).entries[0].revocationDate).toEqual(new Date('2026-03-04T02:00:00Z'));
});

it('has a timestamp authority for decades, and no certificate that outlives its issuer', async () => {
  const { server } = await startWithCompany();
  const [first, second] = await atOnce(2, () => loadAuthority(server.services));
  expect(second).toEqual(first);
  const [root, issuer, timestamps] = [first.rootDer, first.issuerDer, first.timestampDer].map(
    der => new X509Certificate(der)
  );
  expect(timestamps.verify(root.publicKey)).toBe(true);
  expect(timestamps.keyUsage).toEqual(['1.3.6.1.5.5.7.3.8']);
  expect(Date.parse(timestamps.validTo) - Date.now()).toBeGreaterThan(29 * 365 * DAY);
  expect(timestamps.validTo).toBe(root.validTo);
  expect(root.validTo + issuer.validTo).not.toContain('.');

  server.clock.advance(Date.parse(issuer.validTo) - Date.now() - 100 * DAY);
  const [late] = (await sealIdentity(server.services)).certificates;
  expect(new X509Certificate(late).validTo).toBe(issuer.validTo);
});

it('the seal is made once, and replaces itself when old or compromised', async () => {
  const { server } = await startWithCompany();
  const serial = async () => (await sealIdentity(server.services)).serial;
  const serials = new Set(await atOnce(4, serial));
  expect(serials.size).toBe(1);
  server.clock.advance(340 * DAY);
  serials.add(await serial());
  await declareCompromised(server.services, await serial());
  expect(serials.add(await serial()).size).toBe(3);
});

it('any name is in its certificate letter for letter, and the common name stays within 64', async () => {
  const { server, company } = await startWithCompany();
  const piece = fc.constantFrom(
    'ễ',
    'ř',
    'Ж',
    'a',
    ' ',
    ',',
    '+',
    '"',
    '\\',
    '#',
    '=',
    'O=x',
    '00'
  );
  let count = 0;
  const keepsName = fc.asyncProperty(fc.string({ unit: piece, minLength: 1 }), async fullName => {
    const person = { companyId: company.id, fullName, email: `${count++}@b.test` };
    const id = await server.seed.signer({ ...person, withCertificate: true });
    const [der] = (await memberIdentity(server.services, id)).certificates;
    const { subject } = new X509Certificate(der).toLegacyObject();
    const names =
      fullName.length > 64 ? { CN: `${fullName.slice(0, 63)}…`, name: fullName } : { CN: fullName };
    expect({ ...subject }).toEqual({ ...names, serialNumber: id });
  });
  const examples: [string][] = [
    ['#0c0141'],
    ['Ir. H. Budi, S.T.+OU=x'],
    ['Đ'.repeat(64)],
    ['Đ'.repeat(150)]
  ];
  await fc.assert(keepsName, { seed: 1, numRuns: 30, examples });
});
