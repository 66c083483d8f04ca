import fc from 'fast-check';
import { ApiFailure } from '@/api/failure';
import { Batch } from './batch';
import { canRetry, remedyFor } from './item-state';

const fates = fc.record({
  ends: fc.constantFrom('answered', 'answer lost', 'broke down', 'failed items', 'stopped'),
  /** How many it has stored by then, and how many more it stores before it is settled. */
  storedFirst: fc.nat(50),
  storedLate: fc.nat(50),
  settling: fc.constantFrom('at once', 'delayed', 'never')
});

test('a batch never reports what is not so, whatever is lost or lands late', async () => {
  const tries = fc.array(fates, { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 50 }), tries, async (size, eachFate) => {
      const stored = new Set<string>();
      const store = (ids: string[]) => ids.forEach(id => stored.add(id));
      const breakdown = { code: 'internal_error', message: 'Something went wrong' };
      let fate;
      const batch = new Batch(
        Array.from({ length: size }, (_, id) => String(id)),
        {
          attemptOn: documentIds => ({ attemptId: 'attempt', documentIds }),
          signedSoFar: async () => [...stored],
          async signInBulk({ documentIds }) {
            const ok = fate.ends === 'answered';
            store(ok ? documentIds : documentIds.slice(0, fate.storedFirst));
            if (ok || fate.ends === 'failed items')
              return documentIds.map(documentId => ({ documentId, ok, ...breakdown }));
            if (fate.ends === 'broke down') throw new ApiFailure('refused', 500, breakdown);
            throw new ApiFailure(fate.ends === 'stopped' ? 'abandoned' : 'offline');
          },
          async settle({ documentIds }, onDelay) {
            if (fate.settling !== 'at once') onDelay();
            store(documentIds.slice(0, fate.storedFirst + fate.storedLate));
            if (fate.settling === 'never') throw new ApiFailure('abandoned');
            return documentIds.filter(id => stored.has(id));
          }
        }
      );

      for (fate of eachFate) {
        const calledUnsigned = new Set<string>();
        const stopListening = batch.items.subscribe(() => {
          expect(
            batch.idsWhere(({ step }) => step === 'signed').filter(id => !stored.has(id))
          ).toEqual([]);
          batch.idsWhere(remedyFor).forEach(id => calledUnsigned.add(id));
        });
        const asked = batch.idsWhere(canRetry);
        await batch.sign('proof', asked);
        stopListening();

        expect([...calledUnsigned].filter(id => stored.has(id))).toEqual([]);
        const open = asked.filter(
          id => !calledUnsigned.has(id) && batch.items.get().get(id).step !== 'signed'
        );
        expect(open).toEqual(fate.ends !== 'answered' && fate.settling === 'never' ? asked : []);
      }
    }),
    { seed: 7, numRuns: 100 }
  );
});
