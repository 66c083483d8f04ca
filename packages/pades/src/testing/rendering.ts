import type { Box } from '@esign/domain';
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
export function renderPage(bytes: Uint8Array, page: number, dpi = 72): Promise<Rendering> {
  return render(bytes, page, ['-r', String(dpi)]);
}

async function render(bytes: Uint8Array, page: number, scale: string[]): Promise<Rendering> {
  const [rendering] = await renderPages(bytes, [...scale, ...onePage(page)]);
  if (!rendering) throw new Error(`pdftoppm drew nothing for page ${page}`);
  return rendering;
}

/** Every page, unless the options say otherwise. `program` picks one of several Popplers. */
export async function renderPages(bytes: Uint8Array, options: string[], program = 'pdftoppm') {
  const images = await outputOf(program, ['-gray', '-cropbox', ...options, '-'], bytes);
  const pages: Rendering[] = [];
  for (let at = 0; ;) {
    const header = /^P5\s(\d+)\s(\d+)\s255\s/.exec(images.toString('latin1', at, at + 40));
    if (!header) return pages;
    const [width, height, start] = [Number(header[1]), Number(header[2]), at + header[0].length];
    at = start + width * height;
    pages.push({ width, height, pixels: images.subarray(start, at) });
  }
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

const QR_PIXELS = 200;

/** Looks only inside `box` where one is given, which is quicker and works on a page of any size. */
export async function decodeQr(bytes: Uint8Array, page = 1, box?: Omit<Box, 'page'>) {
  const { width, height, pixels } = await render(bytes, page, box ? zoomTo(box) : ['-r', '200']);
  const rgba = new Uint32Array(pixels).map(grey => grey * 0x01010101);
  const options = { inversionAttempts: 'dontInvert' } as const;
  return jsQR(new Uint8ClampedArray(rgba.buffer), width, height, options)?.data ?? null;
}

function zoomTo({ x, y, w, h }: Omit<Box, 'page'>): string[] {
  const [width, height] = [QR_PIXELS / w, QR_PIXELS / h];
  const crop = { x: x * width, y: y * height, W: QR_PIXELS, H: QR_PIXELS };
  return Object.entries({ 'scale-to': Math.max(width, height), ...crop }).flatMap(
    ([option, pixels]) => [`-${option}`, pixels.toFixed()]
  );
}

/** The page's words, those in signature boxes and stamps included. */
export async function pageText(bytes: Uint8Array, page: number): Promise<string> {
  return (await outputOf('pdftotext', ['-raw', ...onePage(page), '-', '-'], bytes)).toString();
}
