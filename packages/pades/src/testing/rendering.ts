import jsQR from 'jsqr';
import { outputOf } from './tools';

export interface Rendering {
  width: number;
  height: number;
  /** Grey, row by row from the top. */
  pixels: Uint8Array;
}

const NOTICEABLE = 24;
const onePage = (page: number) => ['-f', String(page), '-l', String(page)];

/** The page as Poppler displays it, annotations included. Poppler ignores user units. */
export async function renderPage(bytes: Uint8Array, page: number, dpi = 72): Promise<Rendering> {
  const options = ['-gray', '-cropbox', '-r', String(dpi), ...onePage(page), '-'];
  const image = await outputOf('pdftoppm', options, bytes);
  const [header, width, height] =
    /^P5\s(\d+)\s(\d+)\s255\s/.exec(image.toString('latin1', 0, 40)) ?? [];
  if (!header) throw new Error(`pdftoppm drew nothing for page ${page}`);
  return { width: Number(width), height: Number(height), pixels: image.subarray(header.length) };
}

/** The smallest rectangle around all that differs, in fractions of the page. */
export function changedArea(before: Rendering, after: Rendering) {
  const { width, height } = before;
  if (after.width !== width || after.height !== height) throw new Error('The page changed size');
  let [left, top, right, bottom] = [width, height, 0, 0];
  before.pixels.forEach((grey, index) => {
    if (Math.abs(grey - (after.pixels[index] ?? 0)) < NOTICEABLE) return;
    const [x, y] = [index % width, Math.floor(index / width)];
    [left, top] = [Math.min(left, x), Math.min(top, y)];
    [right, bottom] = [Math.max(right, x + 1), y + 1];
  });
  if (right === 0) return null;
  return {
    x: left / width,
    y: top / height,
    w: (right - left) / width,
    h: (bottom - top) / height
  };
}

export async function decodeQr(bytes: Uint8Array, page = 1, dpi = 200): Promise<string | null> {
  const { width, height, pixels } = await renderPage(bytes, page, dpi);
  const rgba = new Uint32Array(pixels).map(grey => grey * 0x01010101);
  const options = { inversionAttempts: 'dontInvert' } as const;
  return jsQR(new Uint8ClampedArray(rgba.buffer), width, height, options)?.data ?? null;
}

/** The page's words, those in signature boxes and stamps included. */
export async function pageText(bytes: Uint8Array, page: number): Promise<string> {
  return (await outputOf('pdftotext', ['-raw', ...onePage(page), '-', '-'], bytes)).toString();
}
