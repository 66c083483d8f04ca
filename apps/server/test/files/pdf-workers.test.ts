import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';
import { createPdfWorkers } from '../../src/features/documents/sending/pdf-workers';
import { tempFolder } from '../support';

/** Workers that do to themselves what a hostile file would, as the task's `path` says. */
function misbehavingWorkers(time: number) {
  const script = join(tempFolder(), 'worker.cjs');
  writeFileSync(
    script,
    `require(${JSON.stringify(createRequire(import.meta.url).resolve('workerpool'))}).worker({
      prepareUpload({ path }) {
        while (path === 'endless');
        for (const kept = []; path === 'greedy'; ) kept.push(Array(1000).fill({}));
        if (path === 'full') throw Object.assign(new Error('No space left'), { code: 'ENOSPC' });
        return { ok: true };
      }
    });`
  );
  const workers = createPdfWorkers(pathToFileURL(script), { time, heapMegabytes: 32 });
  onTestFinished(workers.close);
  return (path: string) => workers.prepareUpload({ path });
}

it('stops files that take too long, and does not count the wait against the next', async () => {
  const prepare = misbehavingWorkers(1500);
  const results = await Promise.allSettled(['endless', 'endless', 'fine'].map(prepare));
  const refused = { reason: { code: 'pdf_too_complex' } };
  expect(results).toMatchObject([refused, refused, { value: { ok: true } }]);
});

it('stops a file that takes too much memory, and tells that from a full disk', async () => {
  const prepare = misbehavingWorkers(600_000);
  await expect(prepare('greedy')).rejects.toMatchObject({ code: 'pdf_too_complex' });
  await expect(prepare('full')).rejects.toMatchObject({ code: 'ENOSPC' });
  expect(await prepare('fine')).toEqual({ ok: true });
});
