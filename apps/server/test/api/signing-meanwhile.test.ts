import { setTimeout as pause } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import {
  DOCUMENTS_PER_COMMIT,
  MOST_DOCUMENTS_AT_ONCE
} from '../../src/features/signing/sign-documents';
import { DAY, instant } from '../../src/platform/clock';
import { eventsOf, signaturesIn, startOffice, type Office } from '../support';

/** Runs `before` as the next transaction is about to begin, and `within` just before it commits. */
function atNextTransaction(
  { server }: Office,
  { before, within }: { before?: () => unknown; within?: () => unknown }
) {
  const { db } = server.services;
  vi.spyOn(db, 'transaction').mockReturnValueOnce({
    async execute(work) {
      await before?.();
      return db.transaction().execute(async tx => {
        const result = await work(tx);
        await within?.();
        return result;
      });
    }
  } as never);
}

describe('between computing a signature and storing it', () => {
  it('a cancellation wins', async () => {
    const office = await startOffice();
    const { send, sign, file, a, sender } = office;
    const id = await send();
    const proof = await a.proof([id]);
    atNextTransaction(office, { before: () => sender.post(`/documents/${id}/cancel`) });
    expect((await sign(a, id, proof)).body.code).toBe('document_cancelled');
    expect(signaturesIn(await file(id))).toBe(0);
  });

  it('an extension is kept, and the signature is made again', async () => {
    const office = await startOffice();
    const { send, sign, file, a, sender } = office;
    const id = await send();
    const proof = await a.proof([id]);
    const expiresAt = instant(office.server.clock, 30 * DAY);
    atNextTransaction(office, { before: () => sender.patch(`/documents/${id}`, { expiresAt }) });
    expect((await sign(a, id, proof)).status).toBe(200);
    expect(await office.detail(id)).toMatchObject({ status: 'completed', expiresAt });
    expect(signaturesIn(await file(id))).toBe(1);
  });

  it('a signer who is replaced signs nothing', async () => {
    const office = await startOffice();
    const { send, sign, file, a, aId, bId, sender } = office;
    const id = await send();
    const proof = await a.proof([id]);
    const replace = () => sender.post(`/documents/${id}/signers/${aId}/replace`, { signerId: bId });
    atNextTransaction(office, { before: replace });
    expect((await sign(a, id, proof)).status).toBe(404);
    expect(signaturesIn(await file(id))).toBe(0);
  });

  it('a key that is destroyed signs nothing', async () => {
    const office = await startOffice();
    const { send, sign, detail, a, admin, companyId } = office;
    const id = await send();
    const proof = await a.proof([id]);
    const members = `/companies/${companyId}/members`;
    const member = (await admin.get(members)).body.items.find(
      ({ email }) => email === 'signer1@demo.test'
    );
    atNextTransaction(office, { before: () => admin.delete(`${members}/${member.id}`) });
    expect((await sign(a, id, proof)).body.code).toBe('certificate_required');
    expect(eventsOf(await detail(id))).toEqual(['sent']);
  });
});

describe('settling a sign request', () => {
  async function start(count: number) {
    const office = await startOffice();
    const documentIds: string[] = [];
    while (documentIds.length < count) documentIds.push(await office.send());
    const proof = await office.a.proof(documentIds);
    const sign = async (attemptId: string) =>
      (await office.a.post('/documents/bulk-sign', { documentIds, proof, attemptId })).body.results;
    const settle = async (attemptId: string, as = office.a) =>
      (await as.post('/documents/settle-signing', { documentIds, attemptId })).body.documentIds;
    return { office, documentIds, proof, sign, settle };
  }

  it('stops one that has yet to arrive, and neither the next one nor someone else’s', async () => {
    const { office, documentIds, proof, sign, settle } = await start(2);
    expect(await settle('first-try')).toEqual([]);
    const stopped = { ok: false, code: 'signing_stopped', retryable: true };
    expect(await sign('first-try')).toMatchObject([stopped, stopped]);
    const single = await office.a.post(`/documents/${documentIds[0]}/sign`, {
      proof,
      attemptId: 'first-try'
    });
    expect(single.body.code).toBe('signing_stopped');

    await settle('second-try', office.b);
    expect(await sign('second-try')).toMatchObject([{ ok: true }, { ok: true }]);
    expect(await settle('second-try')).toEqual(documentIds);
  });

  it('waits for an open transaction, counts what that stored, and stops the rest', async () => {
    const { office, documentIds, sign, settle } = await start(DOCUMENTS_PER_COMMIT + 2);
    let settling: Promise<string[]>;
    atNextTransaction(office, {
      async within() {
        settling = settle('cut-short');
        await Promise.race([settling, pause(500)]);
      }
    });
    const results = await sign('cut-short');
    expect(await settling).toEqual(documentIds.slice(0, DOCUMENTS_PER_COMMIT));
    expect(results.filter(({ ok }) => ok).map(({ documentId }) => documentId)).toEqual(
      await settling
    );
    expect(signaturesIn(await office.file(documentIds.at(-1)))).toBe(0);
  });
});

it('answers 503 past what it can hold, and takes calls again once it has caught up', async () => {
  const office = await startOffice();
  const id = await office.send();
  const documentIds = Array<string>(50).fill(id);
  const proof = await office.a.proof([id]);
  const sign = () => office.a.post('/documents/bulk-sign', { documentIds, proof });
  atNextTransaction(office, { before: () => Promise.race(calls) });
  const calls = Array.from({ length: MOST_DOCUMENTS_AT_ONCE / 50 + 1 }, sign);

  const refused = (await Promise.all(calls)).filter(({ status }) => status !== 200);
  expect(refused).toMatchObject([{ status: 503, body: { code: 'server_busy' } }]);
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await sign()).status).toBe(200);
});
