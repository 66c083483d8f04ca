import { expect, it } from 'vitest';
import { readDrawnSignature } from '../../src/features/accounts/drawn-signature';
import { codeIn, linkIn, startOffice } from '../support';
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

async function outsider() {
  const { server, send, vendorId } = await startFollowing();
  return {
    server,
    stored: () => readDrawnSignature(server.services, vendorId),
    /** Sends them a document, and asks for its code. */
    async askedToSign() {
      await send({ signerIds: [vendorId] });
      const link = linkIn(await server.mailTo(VENDOR));
      await server.page(`${link}/code`, { consent: 'true' });
      const code = codeIn(await server.mailTo(VENDOR));
      const sign = form => server.page(`${link}/sign`, { code, ...form });
      return { link, sign, wrongCode: code === '000000' ? '000001' : '000000' };
    }
  };
}

it('an outsider’s link alone neither shows, replaces nor erases what they drew', async () => {
  const { server, stored, askedToSign } = await outsider();
  await (await askedToSign()).sign({ signature: strokes, initials: '' });
  await server.runJobs();
  expect(await stored()).toEqual({ signature, initials: null });

  const { link, sign, wrongCode } = await askedToSign();
  const { body } = await server.page(link);
  expect(body).toContain('the signature that you drew before');
  expect(body).not.toMatch(/123\D45/);
  await sign({ code: wrongCode, signature: '[[[1,1],[900,400]]]' });
  await sign({ code: wrongCode, erase: 'on' });
  await sign({ code: '', erase: 'on' });
  expect(await stored()).toEqual({ signature, initials: null });

  await sign({ signature: '', initials: '' });
  // Their code is spent, so a repeat changes nothing.
  await sign({ erase: 'on' });
  await server.runJobs();
  expect(await stored()).toEqual({ signature, initials: null });
  await (await askedToSign()).sign({ erase: 'on' });
  expect(await stored()).toBeNull();
});

it('a drawing that is refused neither signs nor spends the code', async () => {
  const { server, stored, askedToSign } = await outsider();
  const { link, sign } = await askedToSign();
  for (const form of [
    { signature: '[[[5,5]]]' },
    { signature: '[[[0,0],[1001,0]]]' },
    { signature: strokes, initials: '{' },
    { initials: '[[[0,0],[200,200]]]' }
  ]) {
    const { status, body } = await sign(form);
    expect([status, body.includes('Draw it across the pad')]).toEqual([422, true]);
  }
  expect(await stored()).toBeNull();
  await sign({ signature: strokes });
  expect((await server.page(link)).body).toContain('You have signed');
});
