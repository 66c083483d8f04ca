import { matchesSearch } from '@esign/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  checkListings,
  rebuildListings
} from '../../src/features/documents/listing/check-listings';
import { startOffice, startServer, type Api } from '../support';

async function titles(api: Api, query: Record<string, string>) {
  const found: string[] = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await api.get(
      `/documents?${new URLSearchParams({ limit: '3', ...query, cursor })}`
    );
    found.push(...body.items.map(item => item.title));
    cursor = body.nextCursor;
  }
  return found;
}

it('finds any part of a title, whatever its case and accents, with % and _ as plain text', async () => {
  const { send, sender, a, b, bId } = await startOffice();
  const all = [
    'Diskon 100% Café',
    'Diskon 1000 CAFE',
    'po_2027',
    'POX2027',
    'Hợp đồng',
    "O'Neil \\ !",
    '契約書 😀'
  ];
  for (const title of all) await send({ title });
  await send({ title: 'Diskon for another signer', signerIds: [bId] });

  expect(await titles(a, { q: ' cafÉ ' })).toEqual(['Diskon 1000 CAFE', 'Diskon 100% Café']);
  expect(await titles(a, { q: '0%' })).toEqual(['Diskon 100% Café']);
  expect(await titles(a, { q: 'o_2' })).toEqual(['po_2027']);
  expect(await titles(a, { q: 'HOP DONG' })).toEqual(['Hợp đồng']);
  expect(await titles(b, { q: 'diskon' })).toEqual(['Diskon for another signer']);
  expect(await titles(sender, { q: 'diskon', status: 'completed' })).toEqual([]);

  const part = fc
    .tuple(fc.constantFrom(...all), fc.nat(15), fc.nat(16))
    .map(([title, start, length]) => [...title].slice(start, start + length).join(''));
  await fc.assert(
    fc.asyncProperty(fc.oneof(part, fc.string({ maxLength: 2 })), async q => {
      const matching = all.filter(title => matchesSearch(`${title} José Dvořák`, q));
      expect(await titles(a, { q })).toEqual(matching.reverse());
    }),
    { seed: 7, numRuns: 120 }
  );
});

it('finds words in any order, any dash, and signers’ names', async () => {
  const { send, sender, bId } = await startOffice();
  await send({ title: 'Perjanjian Sewa Gudang' });
  await send({ title: 'PO–2027 — Gudang', signerIds: [bId] });
  expect(await titles(sender, { q: 'gudang - perjanjian' })).toEqual(['Perjanjian Sewa Gudang']);
  for (const q of ['po-2027', 'PO‑2027', 'hoa nguyen', 'gudang hoa']) {
    expect(await titles(sender, { q })).toEqual(['PO–2027 — Gudang']);
  }
});

it('finds the same, for the same people, when it scans a large archive', async () => {
  const { server, send, admin, viewer, a, b, bId } = await startOffice();
  await send({ title: 'Gaji A', confidential: true });
  await send({ title: 'Gaji B', signerIds: [bId] });
  await send({ title: 'Sewa' });
  await server.services.db.updateTable('shelfCounts').set({ count: 100_000 }).execute();
  const found = await Promise.all([admin, viewer, a, b].map(each => titles(each, { q: 'gaji' })));
  expect(found).toEqual([['Gaji B', 'Gaji A'], ['Gaji B'], ['Gaji A'], ['Gaji B']]);
});

it('finds and rebuilds a wrong count, a lost or stray entry and a lost search text', async () => {
  const {
    server: { services },
    companyId,
    send,
    admin
  } = await startOffice();
  await send({ title: 'Sewa' });
  expect(await checkListings(services)).toEqual([]);
  const { db } = services;
  await db
    .updateTable('shelfCounts')
    .set({ count: 7 })
    .where('shelf', '=', `${companyId}:open`)
    .execute();
  await db
    .updateTable('shelfEntries')
    .set({ shelf: `${companyId}:expired` })
    .where('shelf', '=', `${companyId}:all`)
    .execute();
  await db.deleteFrom('searchTexts').execute();

  const faults = await checkListings(services);
  expect(faults).toHaveLength(4);
  expect(await rebuildListings(services)).toEqual(faults);
  expect(await checkListings(services)).toEqual([]);
  expect(await titles(admin, { q: 'sewa' })).toEqual(['Sewa']);
  expect((await admin.get('/documents/counts')).body.waiting).toBe(1);
});

it('refuses a filter, cursor or limit that it does not know', async () => {
  const { sender } = await startOffice();
  const { body } = await sender.get('/documents?status=done&cursor=x&limit=101');
  expect(Object.keys(body.fields)).toEqual(['status', 'cursor', 'limit']);
  expect((await sender.get('/documents?status=draft')).body).toEqual({
    items: [],
    nextCursor: null
  });
  expect((await sender.get('/documents/%00')).status).toBe(404);
  expect((await sender.get('/documents/by-key/%00')).status).toBe(404);
});

it('moves a member’s documents between to sign and waiting with their role', async () => {
  const { companyId, send, admin, a, aId, bId } = await startOffice();
  await send({ title: 'Mine' });
  await send({ title: 'Later', signerIds: [bId, aId] });
  await send({ title: 'Not mine', signerIds: [bId] });
  const members = `/companies/${companyId}/members`;
  const { id } = (await admin.get(members)).body.items.find(
    ({ email }) => email === 'signer1@demo.test'
  );

  for (const [role, toSign, waiting] of [
    ['signer', ['Mine'], ['Later']],
    ['sender', ['Mine'], ['Later']],
    ['viewer', [], ['Not mine', 'Later', 'Mine']]
  ] as const) {
    await admin.patch(`${members}/${id}`, { role });
    expect(await titles(a, { status: 'to_sign' })).toEqual(toSign);
    expect(await titles(a, { status: 'waiting' })).toEqual(waiting);
    expect((await a.get('/documents/counts')).body).toMatchObject({
      toSign: toSign.length,
      waiting: waiting.length
    });
  }
});

it('has the demo data that the manual promises', async () => {
  const server = await startServer();
  await server.seed.demo();
  const signer = await server.signIn('signer1@demo.test');
  const { items } = (await signer.get('/documents?status=to_sign')).body;
  expect(items).toHaveLength(12);
  expect(new Set(items.map(item => item.pageCount)).size).toBeGreaterThan(2);
  expect((await signer.get('/stamp-quota')).body).toEqual({ remaining: 10, reserved: 0 });
  expect((await server.signIn('stale@demo.test')).session.mustChangePassword).toBe(true);

  const companies = (await (await server.signIn('admin@demo.test')).get('/companies')).body.items;
  const { companyId } = companies.find(company => company.name === 'CV Sinar Baru');
  const admin = await server.signIn('admin@demo.test', companyId);
  expect((await admin.get('/documents')).body.items).toEqual([]);
  expect((await admin.get('/stamp-quota')).body).toEqual({ remaining: 0, reserved: 0 });
});
