import { describe, expect, it } from 'vitest';
import { atOnce, startOffice, tally } from '../support';

describe('the stamp quota', () => {
  it('changes once for any number of calls with one key', async () => {
    const { admin, quota } = await startOffice();
    const add = (add: number, key: string) =>
      admin.post('/stamp-quota', { add }, { 'idempotency-key': key });
    expect(tally(await atOnce(5, () => add(7, 'first')))).toEqual({ 200: 5 });
    expect((await add(8, 'first')).body.code).toBe('quota_key_reused');
    await add(7, 'second');
    expect(await quota()).toEqual({ remaining: 24, reserved: 0 });
  });

  it('gives back only free stamps, and its ledger adds up to those free and reserved', async () => {
    const { admin, send, quota } = await startOffice();
    await send({ stamps: 2 });
    const answers = await atOnce(3, () => admin.post('/stamp-quota/take-back', { count: 3 }));
    expect(tally(answers)).toEqual({ 200: 2, 409: 1 });
    expect(answers.find(({ status }) => status === 409)!.body.message).toContain('Free now: 2');
    expect(await quota()).toEqual({ remaining: 2, reserved: 2 });
    const { items } = (await admin.get('/stamp-quota/ledger')).body;
    expect(items.map(entry => entry.change)).toEqual([-3, -3, 10]);
  });

  it('names a confidential document in its ledger only to those who may see that', async () => {
    const { server, admin, a, b, viewer, send, sign } = await startOffice();
    const id = await send({ title: 'Gaji', stamps: 1, confidential: true });
    await sign(a, id);
    await server.runJobs();
    for (const [member, sees] of [
      [admin, true],
      [b, false],
      [viewer, false]
    ] as const) {
      expect((await member.get(`/documents/${id}`)).status === 200).toBe(sees);
      expect(JSON.stringify((await member.get('/stamp-quota/ledger')).body).includes('Gaji')).toBe(
        sees
      );
    }
  });
});
