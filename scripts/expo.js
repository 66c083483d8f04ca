import { createRequire } from 'node:module';
import { join } from 'node:path';
import { root, run, start } from './run.js';

export const mobileFolder = join(root, 'apps/mobile');
const cli = createRequire(join(mobileFolder, 'package.json')).resolve('expo/bin/cli');

const options = env => ({
  cwd: mobileFolder,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env }
});

export const runExpo = (args, env) => run(process.execPath, [cli, ...args], options(env));
export const startExpo = (args, env) => start(process.execPath, [cli, ...args], options(env));

/** The web app draws pages with pdf.js, which loads its worker and fonts from `public`. */
export const copyPdfJs = () => run(process.execPath, ['scripts/copy-pdfjs.js'], options());
