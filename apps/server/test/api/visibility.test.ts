import { expect, it } from 'vitest';
import { startOffice } from '../support';

it('shows a document to its sender, signers and admins, and to viewers unless it is confidential', async () => {
  const { server, companyId, send, sign, admin, sender, a, b, viewer } = await startOffice();
  await server.seed.member(companyId, { email: 'procurement@demo.test', role: 'sender' });
  const procurement = await server.signIn('procurement@demo.test');
  const ordinary = await send({ title: 'Gaji umum' });
  const secret = await send({ title: 'Gaji direksi', confidential: true });
  for (const id of [ordinary, secret]) await sign(a, id);

  const both = [secret, ordinary];
  for (const [reader, seen] of [
    [admin, both],
    [sender, both],
    [a, both],
    [viewer, [ordinary]],
    [b, []],
    [procurement, []]
  ] as const) {
    for (const query of ['', '?q=gaji', '?status=completed']) {
      expect((await reader.get(`/documents${query}`)).body.items.map(({ id }) => id)).toEqual(seen);
    }
    expect((await reader.get('/documents/counts')).body.completed).toBe(seen.length);
    for (const id of both) {
      for (const part of ['', '/file', '/signed', '/evidence', '/pages/1?width=200']) {
        expect((await reader.get(`/documents/${id}${part}`)).status).toBe(
          seen.includes(id) ? 200 : 404
        );
      }
    }
  }
  expect((await procurement.post(`/documents/${ordinary}/remind`)).status).toBe(404);
});

it('says in the list what the caller has opened and signed, and when it was completed', async () => {
  const { send, sign, detail, a } = await startOffice();
  const id = await send({ note: 'Same terms' });
  const row = async () => (await a.get('/documents')).body.items[0];
  expect(await row()).toMatchObject({
    note: 'Same terms',
    opened: false,
    signedByMe: false,
    completedAt: null
  });
  await detail(id, a);
  const { events } = (await sign(a, id)).body;
  expect(events.at(-1)).toMatchObject({ type: 'signed', method: 'otp', inBatch: false });
  expect(await row()).toMatchObject({
    opened: true,
    signedByMe: true,
    completedAt: events.at(-1).at
  });
});
