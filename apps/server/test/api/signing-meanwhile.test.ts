import { describe, expect, it, vi } from 'vitest';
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
