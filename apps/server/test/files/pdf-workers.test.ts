import { encryptedPdf, manyObjectsPdf, plainPdf, sizedPdf } from '@esign/pades/testing';
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';
import { createPdfWorkers } from '../../src/features/documents/sending/pdf-workers';
import { tempFolder } from '../support';

const lane = (time: number) => ({
  threads: 1,
  time,
  heapMegabytes: 32,
  waiting: 9,
  overLimit: 'pdf_too_complex'
});

/** Workers that do to themselves what a hostile file would, as the task's `path` says. */
function misbehavingWorkers(time: number) {
  const script = join(tempFolder(), 'worker.cjs');
  writeFileSync(
    script,
    `function run(_, { path }) {
      while (path === 'endless');
      for (const kept = []; path === 'greedy'; ) kept.push(Array(1000).fill({}));
      if (path === 'full') throw Object.assign(new Error('No space left'), { code: 'ENOSPC' });
      return 'done';
    }
    const runIfLight = (name, source) => ({ result: run(name, source.path === 'slow' ? { path: 'endless' } : source) });
    require(${JSON.stringify(createRequire(import.meta.url).resolve('workerpool'))}).worker({ run, runIfLight });`
  );
  const workers = createPdfWorkers(pathToFileURL(script), { light: lane(time), heavy: lane(time) });
  onTestFinished(workers.close);
  return (path: string) => workers.prepareUpload({ path });
}

it('gives a slow file a second try, stops an endless one, and counts no wait against the next', async () => {
  const prepare = misbehavingWorkers(1500);
  const results = await Promise.allSettled(['endless', 'slow', 'fine'].map(prepare));
  expect(results).toMatchObject([
    { reason: { code: 'pdf_too_complex' } },
    { value: 'done' },
    { value: 'done' }
  ]);
});

it('stops a file that takes too much memory, and tells that from a full disk', async () => {
  const prepare = misbehavingWorkers(600_000);
  await expect(prepare('greedy')).rejects.toMatchObject({ code: 'pdf_too_complex' });
  await expect(prepare('full')).rejects.toMatchObject({ code: 'ENOSPC' });
  expect(await prepare('fine')).toBe('done');
});

it('makes heavy files take turns apart from the light ones, and passes a refusal on', async () => {
  const script = new URL('./pdf.worker.js', pathToFileURL(process.env.ESIGN_TEST_CLI));
  const roomy = { ...lane(60_000), heapMegabytes: 256 };
  const workers = createPdfWorkers(script, { light: roomy, heavy: { ...roomy, waiting: 0 } });
  onTestFinished(workers.close);

  const files = await Promise.all([
    manyObjectsPdf(12_000),
    sizedPdf(5_000_000),
    plainPdf(),
    encryptedPdf()
  ]);
  expect(await Promise.allSettled(files.map(file => workers.withoutQr(file)))).toMatchObject([
    { status: 'fulfilled' },
    { reason: { code: 'server_busy' } },
    { status: 'fulfilled' },
    { reason: { code: 'pdf_encrypted', status: 422 } }
  ]);
});
