import fc from 'fast-check';
import { Batch } from './batch';

test('a batch never reports what is not so, whatever is lost on the way', async () => {
  const fates = fc.array(fc.constantFrom('answered', 'answer lost', 'request lost'), {
    minLength: 1
  });
  const lookups = fc.array(fc.boolean(), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 50 }),
      fates,
      lookups,
      async (size, fate, answers) => {
        const ids = Array.from({ length: size }, (_, id) => String(id));
        const signed = new Set<string>();
        let [calls, asked] = [0, 0];
        const batch = new Batch(ids, {
          runLength: 5,
          async sign(run) {
            const happens = fate[calls++ % fate.length];
            if (happens !== 'request lost') run.forEach(id => signed.add(id));
            return happens === 'answered'
              ? run.map(documentId => ({ documentId, ok: true }))
              : null;
          },
          whichSigned: async run =>
            answers[asked++ % answers.length] ? run.filter(id => signed.has(id)) : null
        });
        for (let tries = 0; tries < 3; tries += 1) {
          await batch.sign(
            { proof: 'p' },
            batch.idsWhere(({ step }) => step !== 'signed')
          );
          for (const id of ids) {
            const truth = signed.has(id) ? 'signed' : 'dropped';
            expect([truth, 'unconfirmed']).toContain(batch.item(id).step);
          }
        }
      }
    ),
    { seed: 7, numRuns: 60 }
  );
});
