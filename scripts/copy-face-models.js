import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

const MODELS = ['detect', 'landmark', 'feature', 'liveness'];

const FILES = [
  ...MODELS.map(name => `faceplugin-face-recognition-js/model/fr_${name}.onnx`),
  'faceplugin-face-recognition-js/LICENSE',
  'onnxruntime-web/ort-wasm-simd-threaded.mjs',
  'onnxruntime-web/ort-wasm-simd-threaded.wasm'
];

/** Puts the four models and their runtime beside the bundle: 23 MB, of packages that weigh 190. */
export function copyFaceModels(outdir) {
  const folder = join(outdir, 'faces');
  const { resolve } = createRequire(import.meta.url);
  mkdirSync(folder, { recursive: true });
  for (const file of FILES) copyFileSync(resolve(file), join(folder, basename(file)));
}
