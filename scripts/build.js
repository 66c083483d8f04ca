// Builds whichever of dist/server and dist/web is missing or older than its sources.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer } from './build-server.js';
import { copyPdfJs, runExpo } from './expo.js';
import { root } from './run.js';

const SHARED_SOURCES = [
  'package-lock.json',
  'scripts',
  'packages/domain/src',
  'packages/pades/src',
  'packages/pages/src'
];
const APP_SOURCES = ['src', 'assets', 'public', 'app.json', 'babel.config.js'];

function fingerprint(sources) {
  const hash = createHash('sha256');
  const add = path => {
    try {
      hash.update(path).update(readFileSync(join(root, path)));
    } catch (error) {
      if (error.code !== 'EISDIR') throw error;
      for (const name of readdirSync(join(root, path)).sort()) add(join(path, name));
    }
  };
  sources.forEach(add);
  return hash.digest('hex');
}

async function buildIfStale(name, sources, build) {
  const folder = join(root, 'dist', name);
  const record = join(root, 'dist', `.${name}-sources`);
  const current = fingerprint([...SHARED_SOURCES, ...sources]);
  if (existsSync(folder) && existsSync(record) && readFileSync(record, 'utf8') === current) return;
  console.log(`Building the ${name}.`);
  rmSync(record, { force: true });
  await build(folder);
  writeFileSync(record, current);
}

await buildIfStale('server', ['apps/server/src'], buildServer);
await copyPdfJs();
await buildIfStale(
  'web',
  APP_SOURCES.map(path => join('apps/mobile', path)),
  folder => runExpo(['export', '--platform', 'web', '--output-dir', folder])
);
