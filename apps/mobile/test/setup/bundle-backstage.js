const { build } = require('esbuild');
const { rmSync } = require('node:fs');
const { join } = require('node:path');
const { pathToFileURL } = require('node:url');
const { dependencies } = require('../../../../package.json');

/** Bundles the real server once, so that each worker loads it as one file, without Babel. */
module.exports = async () => {
  const outfile = join(__dirname, `../../../../.cache/jest/backstage-${process.pid}.cjs`);
  await build({
    entryPoints: [join(__dirname, 'backstage.ts')],
    outfile,
    bundle: true,
    format: 'cjs',
    platform: 'node',
    supported: { 'dynamic-import': false },
    external: [...Object.keys(dependencies), 'pg-native'],
    // The server's test support names vitest only in helpers that are not used here.
    alias: { vitest: 'node:test' },
    define: { 'import.meta.url': JSON.stringify(pathToFileURL(outfile).href) },
    logOverride: { 'empty-import-meta': 'silent' }
  });
  process.env.ESIGN_TEST_BACKSTAGE = outfile;
  process.on('exit', () => rmSync(outfile, { force: true }));
};
