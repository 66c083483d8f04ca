import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { definePage } from './page';

const FACES = Object.entries({ 500: '500Medium', '600 700': '600SemiBold' });

const pathOf = (face: string) => `/portal/montserrat-${face}.ttf`;

export const fontFaces = FACES.map(
  ([weight, face]) =>
    `@font-face { font-family: Montserrat; font-weight: ${weight}; font-display: swap; src: url(${pathOf(face)}); }`
).join('\n');

async function readPacked(face: string) {
  const file = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/montserrat/${face}/Montserrat_${face}.ttf`
  );
  return new Uint8Array(await promisify(gzip)(await readFile(file)));
}

export const fontPages = FACES.map(([, face]) => {
  let packed: ReturnType<typeof readPacked> | undefined;
  const headers = {
    'Content-Type': 'font/ttf',
    'Content-Encoding': 'gzip',
    'Cache-Control': 'public, max-age=2592000'
  };
  return definePage({
    method: 'get',
    path: pathOf(face),
    handle: async () => new Response(await (packed ??= readPacked(face)), { headers })
  });
});
