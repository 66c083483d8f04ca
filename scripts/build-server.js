import { build } from 'esbuild';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { copyFaceModels } from './copy-face-models.js';

const root = join(import.meta.dirname, '..');
const source = join(root, 'apps/server/src');
const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));

/** The root's dependencies are what cannot be bundled, and all that an installation fetches. */
export const unbundled = [...Object.keys(dependencies), 'pg-native'];

export function serverBundleOptions(outdir) {
  const workers = readdirSync(source, { recursive: true }).filter(f => f.endsWith('.worker.ts'));
  return {
    entryPoints: ['start/esign.ts', ...workers].map(file => join(source, file)),
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: unbundled,
    legalComments: 'linked',
    // Bundled CommonJS packages still `require` Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);"
    }
  };
}

export async function buildServer(outdir = join(root, 'dist/server')) {
  rmSync(outdir, { recursive: true, force: true });
  await build(serverBundleOptions(outdir));
  copyFaceModels(outdir);
}

if (process.argv[1] === import.meta.filename) {
  await buildServer(process.argv[2] && resolve(process.argv[2]));
}
