import { expect, it, vi } from 'vitest';
import { RETRY_DELAYS } from '../../src/features/stamps/affix-stamps';
import { platformStampIssuer } from '../../src/features/stamps/platform-stamp-issuer';
import { StampRefused } from '../../src/features/stamps/stamp-issuer';
import { eventsOf, signaturesIn, startOffice } from '../support';

async function startWithIssuer() {
  const affix = vi.fn(platformStampIssuer.affix);
  return { affix, ...(await startOffice({ services: { stampIssuer: { affix } } })) };
}

it('acceptance check 8: two stamps with one left are refused with the quota message', async () => {
  const { send, trySend, quota, sender } = await startOffice();
  for (const stamps of [4, 4, 1]) await send({ stamps });
  const { status, body } = await trySend({ stamps: 2 });
  expect([status, body.code]).toEqual([409, 'stamp_quota_exceeded']);
  expect(body.message).toMatch(/needs 2, and the company has 1 left/);
  expect(await quota()).toEqual({ remaining: 1, reserved: 9 });
  expect((await sender.get('/documents')).body.items).toHaveLength(3);
});

it('affixes after the last signature, one unit and one serial each, and keeps a ledger', async () => {
  const { server, send, sign, detail, file, quota, a, admin } = await startOffice();
  const id = await send({ stamps: 2 });
  await server.runJobs();
  expect(signaturesIn(await file(id))).toBe(0);
  expect((await sign(a, id)).body.status).toBe('in_progress');

  await server.runJobs();
  const done = await detail(id);
  const serials = done.stamps.map(stamp => stamp.serial);
  expect(done.status).toBe('completed');
  expect(eventsOf(done)).toEqual(['sent', 'signed', 'stamped', 'stamped']);
  expect(new Set(serials).size).toBe(2);
  expect(signaturesIn(await file(id))).toBe(3);
  expect(await quota()).toEqual({ remaining: 8, reserved: 0 });

  expect((await admin.post('/stamp-quota', { add: 5 })).body).toEqual({
    remaining: 13,
    reserved: 0
  });
  expect((await admin.get('/stamp-quota/ledger')).body.items).toMatchObject([
    { change: 5, actorName: 'Ratna' },
    { change: -1, serial: serials[1], documentTitle: 'Supply agreement' },
    { change: -1, serial: serials[0] },
    { change: 10 }
  ]);
});

it('retries three times, ever later, then shows the sender why and lets them retry', async () => {
  const { server, affix, send, sign, detail, file, quota, a, admin, sender } =
    await startWithIssuer();
  const id = await send({ stamps: 1 });
  await sign(a, id);
  affix.mockRejectedValue(new Error('connect ECONNREFUSED with secret-token'));
  await server.runJobs();
  expect(await detail(id)).toMatchObject({
    canRetryStamps: false,
    stamps: [{ state: 'failed', failure: 'The stamp service failed or could not be reached.' }]
  });

  affix.mockRejectedValue(new StampRefused({ en: 'Out of stock', id: 'Stok habis' }));
  for (const [retry, delay] of [...RETRY_DELAYS, 60_000].entries()) {
    for (const calls of [retry + 1, retry + 2]) {
      server.clock.advance(delay * 0.51);
      await server.runJobs();
      expect(affix).toHaveBeenCalledTimes(Math.min(calls, 4));
    }
  }
  expect(await detail(id)).toMatchObject({
    status: 'in_progress',
    canRetryStamps: true,
    stamps: [{ failure: 'Out of stock' }]
  });
  expect(await quota()).toEqual({ remaining: 9, reserved: 1 });
  expect(new Set(affix.mock.calls.map(([, order]) => order.stampId)).size).toBe(1);

  affix.mockImplementation(platformStampIssuer.affix);
  expect((await admin.post(`/documents/${id}/stamps/retry`)).status).toBe(403);
  await Promise.all([1, 2].map(() => sender.post(`/documents/${id}/stamps/retry`)));
  await server.runJobs();
  expect(await detail(id)).toMatchObject({
    status: 'completed',
    stamps: [{ state: 'affixed', failure: null }]
  });
  expect(signaturesIn(await file(id))).toBe(2);
  expect(await quota()).toEqual({ remaining: 9, reserved: 0 });
});

it('charges only what was affixed when the sender cancels while the issuer works', async () => {
  const { server, affix, send, sign, detail, file, quota, a, sender } = await startWithIssuer();
  const id = await send({ stamps: 3 });
  await sign(a, id);
  affix
    .mockImplementationOnce(platformStampIssuer.affix)
    .mockImplementationOnce(async (...order) => {
      await sender.post(`/documents/${id}/cancel`);
      return platformStampIssuer.affix(...order);
    });
  await server.runJobs();
  expect(eventsOf(await detail(id))).toEqual(['sent', 'signed', 'stamped', 'cancelled']);
  expect(signaturesIn(await file(id))).toBe(2);
  expect(await quota()).toEqual({ remaining: 9, reserved: 0 });
});

it('affixes once when a second runner takes over from one that stalled', async () => {
  const { server, affix, send, sign, file, quota, a } = await startWithIssuer();
  const id = await send({ stamps: 1 });
  await sign(a, id);
  affix.mockImplementationOnce(async (...order) => {
    server.clock.advance(60_000);
    await server.runJobs();
    return platformStampIssuer.affix(...order);
  });
  await server.runJobs();
  expect(affix).toHaveBeenCalledTimes(2);
  expect(signaturesIn(await file(id))).toBe(2);
  expect(await quota()).toEqual({ remaining: 9, reserved: 0 });
});
