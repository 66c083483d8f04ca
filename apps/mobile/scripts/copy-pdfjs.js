// The web build loads pdf.js from its own origin, on first use, so it stays out of every bundle.
const { cpSync, rmSync } = require('node:fs');
const { dirname, join } = require('node:path');

const library = dirname(require.resolve('pdfjs-dist/package.json'));
const target = join(__dirname, '../public/pdfjs');
const copies = {
  'legacy/build/pdf.min.mjs': 'pdf.js',
  'legacy/build/pdf.worker.min.mjs': 'pdf.worker.js',
  LICENSE: 'LICENSE',
  cmaps: 'cmaps',
  iccs: 'iccs',
  standard_fonts: 'standard_fonts',
  wasm: 'wasm'
};

// QuickJS runs a PDF's own scripts, which the app never does.
const isWanted = path => !/quickjs/i.test(path.slice(library.length));

rmSync(target, { recursive: true, force: true });
for (const [from, to] of Object.entries(copies)) {
  cpSync(join(library, from), join(target, to), { recursive: true, filter: isWanted });
}
