import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { definePage } from './page';

const installed = createRequire(import.meta.url);
const ranges: Record<string, string> = installed('@fontsource/montserrat/unicode.json');

/** A small file for each alphabet, of which a browser fetches those that the page uses. */
const FACES = [500, 600].flatMap(weight =>
  Object.entries(ranges).map(([alphabet, range]) => ({
    weight,
    range,
    file: `montserrat-${alphabet}-${weight}-normal.woff2`
  }))
);

export const fontFaces = FACES.map(
  ({ weight, range, file }) => `@font-face {
  font-family: Montserrat; font-weight: ${weight}; font-display: swap;
  src: url(/portal/${file}); unicode-range: ${range};
}`
).join('\n');

const headers = { 'Content-Type': 'font/woff2', 'Cache-Control': 'public, max-age=2592000' };

export const fontPages = FACES.map(({ file }) =>
  definePage({
    method: 'get',
    path: `/portal/${file}`,
    async handle() {
      const font = await readFile(installed.resolve(`@fontsource/montserrat/files/${file}`));
      return new Response(new Uint8Array(font), { headers });
    }
  })
);
