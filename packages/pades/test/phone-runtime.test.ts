import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { expect, test } from 'vitest';
import { inspectPdf } from '../src/inspect';
import { encryptedPdf, readCorpus } from '../src/testing';
import { inTemporaryFolder } from '../src/testing/tools';
import { signedFiles, unsignedFiles } from './awkward-files';

/** Fewer than Hermes has. Left out on purpose: TextDecoder, WeakRef, FinalizationRegistry, Intl. */
const HERMES_GLOBALS =
  `globalThis undefined NaN Infinity Object Function Array String Number Boolean Symbol Math RegExp
  Error TypeError RangeError Map Set ArrayBuffer DataView Uint8Array Uint16Array Int16Array
  Int32Array Uint32Array parseInt parseFloat`.split(/\s+/);

// As Metro would: nothing of Node's resolves, and nothing unused is dropped.
const { outputFiles } = await build({
  entryPoints: [join(import.meta.dirname, '../src/inspect.ts')],
  bundle: true,
  write: false,
  minify: true,
  treeShaking: false,
  platform: 'browser',
  target: 'es2020',
  globalName: 'pades',
  // The app has the whole domain package anyway.
  alias: { '@esign/domain': join(import.meta.dirname, '../../domain/src/limits.ts') }
});
const bundle = outputFiles[0].text;

test('the inspect entry gives the same verdicts with only the globals that a phone has', async () => {
  const phone = createContext();
  runInContext(
    `for (const name of Object.getOwnPropertyNames(globalThis))
       if (!${JSON.stringify(HERMES_GLOBALS)}.includes(name)) delete globalThis[name];`,
    phone
  );
  expect(runInContext('typeof FinalizationRegistry + typeof Buffer', phone)).toBe(
    'undefinedundefined'
  );
  const inspectOnPhone = runInContext(
    `${bundle}; bytes => pades.inspectPdf(new Uint8Array(bytes))`,
    phone
  );

  const makers = [...Object.values({ ...unsignedFiles, ...signedFiles }), encryptedPdf];
  const files = [
    ...(await Promise.all(makers.map(make => make()))),
    ...readCorpus().map(file => file.bytes)
  ];
  for (const bytes of files) expect(inspectOnPhone(bytes)).toEqual(inspectPdf(bytes));
});

test('it adds little to the app', () => {
  expect(bundle.length).toBeLessThan(70_000);
});

const hermesFolder = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin'
}[`${process.platform} ${process.arch}`];

test.runIf(hermesFolder)("Hermes's compiler takes it", async () => {
  const home = dirname(createRequire(import.meta.url).resolve('hermes-compiler/package.json'));
  await inTemporaryFolder(async folder => {
    const output = join(folder, 'inspect.hbc');
    const hermesc = join(home, 'hermesc', hermesFolder, 'hermesc');
    execFileSync(hermesc, ['-O', '-w', '-emit-binary', '-out', output, '-'], { input: bundle });
    expect(statSync(output).size).toBeLessThan(150_000);
  });
});
