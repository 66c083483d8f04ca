// Exports the Android and iOS Hermes bundles, which catches imports that only the web accepts.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from './expo.js';
import { root } from './run.js';

const PLATFORMS = ['android', 'ios'];
const MOST_BYTES = 8_000_000;
const WEB_ONLY =
  /node_modules\/(pdfjs-dist|react-native-web|react-dom|idb-keyval)\/|^(?!.*node_modules).*\.web\.tsx?$/;

const folder = join(root, '.cache/phone-bundles');
const readJson = path => JSON.parse(readFileSync(join(folder, path), 'utf8'));

const platformFlags = PLATFORMS.flatMap(platform => ['--platform', platform]);
await runExpo(['export', ...platformFlags, '--source-maps', '--output-dir', folder]);

for (const platform of PLATFORMS) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { size } = statSync(join(folder, bundle));
  const { sources } = readJson(`${bundle}.map`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`
  );
  assert.match(bundle, /\.hbc$/);
  assert.ok(size < MOST_BYTES, `The ${platform} bundle is over 8 MB`);
  assert.deepEqual(
    sources.filter(source => WEB_ONLY.test(source)),
    [],
    'Web-only code is bundled'
  );
}
