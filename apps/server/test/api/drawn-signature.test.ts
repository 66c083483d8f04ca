import { expect, it } from 'vitest';
import { linkIn, startOffice } from '../support';
import { startFollowing, VENDOR } from '../support/after-send';

const path = '/me/drawn-signature';
const strokes = '[[[123,45],[600,300]]]';
const signature = JSON.parse(strokes);

it('a member’s drawn signature is theirs alone, and is stored encrypted', async () => {
  const { server, a, admin } = await startOffice();
  expect((await a.put(path, { signature })).status).toBe(204);
  expect((await a.get(path)).body).toEqual({ drawn: { signature, initials: null } });
  expect((await admin.get(path)).body).toEqual({ drawn: null });
  await admin.delete(path);
  const [row] = await server.services.db.selectFrom('drawnSignatures').selectAll().execute();
  expect(Buffer.from(row.sealedStrokes).includes('123,45')).toBe(false);

  const tooLong = Array(1001).fill(signature[0]);
  const unusable = [
    '[]',
    '[[]]',
    '[[[5,5],[9,9]]]',
    '[[[0,0],[1001,0]]]',
    '[[[0,0],[99.5,0]]]',
    '"M0 0"'
  ];
  for (const bad of [tooLong, ...unusable.map(json => JSON.parse(json))]) {
    expect((await a.put(path, { signature: bad })).status).toBe(422);
  }
  expect((await a.get(path)).body.drawn.signature).toEqual(signature);
});

it('an outsider draws through their link, only while it can sign', async () => {
  const { server, send, sender, vendorId } = await startFollowing();
  const id = await send({ signerIds: [vendorId] });
  const link = linkIn(await server.mailTo(VENDOR));
  const pads = `${link}/signature`;

  const refused = await server.page(pads, { signature: strokes, initials: '{' });
  expect(refused.status).toBe(422);
  expect(refused.body).toContain('M123 45');
  expect((await server.page(pads, { signature: strokes, initials: '' })).status).toBe(303);
  expect((await server.page(link)).body).toContain('M123 45');
  await server.page(pads, { erase: 'yes' });
  expect((await server.page(pads)).body).not.toContain('M123 45');

  await sender.post(`/documents/${id}/cancel`);
  expect((await server.page(pads)).status).toBe(409);
  expect((await server.page(pads, { signature: strokes })).status).toBe(409);
});
