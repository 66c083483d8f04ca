import type { Font } from 'fontkit';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

let loading: Promise<Font> | undefined;

/** Loaded on first use: neither the font nor its reader is needed to start a server. */
export function loadFont(): Promise<Font> {
  return (loading ??= readFont());
}

async function readFont(): Promise<Font> {
  const path = createRequire(import.meta.url).resolve(
    '@expo-google-fonts/montserrat/600SemiBold/Montserrat_600SemiBold.ttf'
  );
  const [{ create }, bytes] = await Promise.all([import('fontkit'), readFile(path)]);
  const font = create(bytes);
  if ('fonts' in font) throw new Error(`${path} is a collection, not one font`);
  return font;
}

/** Text as it is drawn, however its accents and spaces were typed. */
export const drawnForm = (text: string) => text.normalize('NFC').replace(/\s+/g, ' ').trim();
