import fc from 'fast-check';
import { setImmediate as later } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createTurns } from './turns';

it('runs everything, within its width and never twice on one document, whatever fails', async () => {
  const work = fc.record({
    ids: fc.subarray([...'abcdef'], { minLength: 1 }),
    steps: fc.nat(3),
    fails: fc.boolean()
  });
  const keepsApart = fc.asyncProperty(fc.array(work, { maxLength: 30 }), async works => {
    const inTurn = createTurns(3);
    const running = new Set<string[]>();
    const seen: string[][][] = [];
    await Promise.allSettled(
      works.map(({ ids, steps, fails }) =>
        inTurn(ids, async () => {
          seen.push([...running.add(ids)]);
          for (let step = 0; step < steps; step++) await later();
          running.delete(ids);
          if (fails) throw new Error('Failed');
        })
      )
    );
    expect(seen).toHaveLength(works.length);
    for (const together of seen) {
      expect(together.length).toBeLessThanOrEqual(3);
      expect(new Set(together.flat()).size).toBe(together.flat().length);
    }
  });
  await fc.assert(keepsApart, { seed: 1 });
});

it('lets single documents pass a waiting batch, but not for ever', async () => {
  const inTurn = createTurns(1);
  let singles = 0;
  const keepAsking = async () => {
    while (singles < 500) await inTurn(['a'], async () => singles++);
  };
  const streams = [keepAsking(), keepAsking(), keepAsking()];
  const passedBy = await inTurn([...'abcdefghij'], async () => singles);
  await Promise.all(streams);
  expect(passedBy).toBeGreaterThan(10);
  expect(passedBy).toBeLessThan(100);
});
