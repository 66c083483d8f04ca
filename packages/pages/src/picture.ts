import { PICTURE, type PageSize, type PictureQuery } from '@esign/domain';
import type { Pdf, Raster, View } from './pdfium/pdf';
import { drawMarkingGaps } from './pdfium/undrawn';

/** About 200 KB for a page as wide as a phone, which a link of 1 Mbit/s carries in under 2 s. */
const BYTES_PER_PIXEL = 0.11;
const ALWAYS_SMALL_ENOUGH = 60_000;
const JPEG_QUALITIES = [75, 50, 30, 15];

export type PictureRequest = Omit<PictureQuery, 'ahead'>;

export interface Picture {
  type: 'image/png' | 'image/jpeg';
  bytes: Uint8Array;
}

export function pagePicture(pdf: Pdf, page: number, request: PictureRequest): Promise<Picture> {
  return encode(drawMarkingGaps(pdf, page, viewOf(pdf.size(page), request), copyOf));
}

function viewOf(size: PageSize, { width: asked, x, y, w, h }: PictureRequest): View {
  const tall = (asked * size.height) / size.width;
  const shrink = Math.min(
    1,
    Math.sqrt(PICTURE.mostPixels / (asked * w * tall * h)),
    (2 * PICTURE.mostWidth) / (tall * h)
  );
  const width = Math.max(1, Math.round(asked * shrink));
  const height = Math.max(1, Math.round(tall * shrink));
  const [left, right] = pixelsBetween(x, x + w, width);
  const [top, bottom] = pixelsBetween(y, y + h, height);
  return { width, height, region: { left, top, right, bottom } };
}

/** At least one pixel, and none off the page. */
function pixelsBetween(from: number, to: number, length: number): [number, number] {
  const start = Math.min(Math.round(from * length), length - 1);
  return [start, Math.min(Math.max(Math.round(to * length), start + 1), length)];
}

/** The last picture's buffer. A fresh one for each would pile up faster than it is collected. */
let spare: Uint8Array | undefined;

function copyOf({ pixels, ...size }: Raster): Raster {
  const room = spare && spare.length >= pixels.length ? spare : new Uint8Array(pixels.length);
  spare = undefined;
  room.set(pixels);
  return { ...size, pixels: room.subarray(0, pixels.length) };
}

function natureOf({ pixels }: Raster) {
  const colours = new Uint32Array(pixels.buffer, pixels.byteOffset, pixels.length / 4);
  let [changes, tints] = [0, 0];
  for (let at = 0, before = 0; at < colours.length; before = colours[at++]!) {
    const colour = colours[at]!;
    if (colour === before) continue;
    changes++;
    tints |= (colour ^ (colour >>> 8)) & 0xffff;
  }
  return { isGrey: tints === 0, isPrint: changes < colours.length / 3 };
}

/** Without loss where that is small enough, as print is. A scan gives up quality until it is. */
async function encode(raster: Raster): Promise<Picture> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const { width, height, pixels } = raster;
  const { isGrey, isPrint } = natureOf(raster);
  const image = () => {
    const whole = sharp(pixels, { raw: { width, height, channels: 4 } });
    return isGrey ? whole.extractChannel(0) : whole.removeAlpha();
  };
  const allowance = Math.max(width * height * BYTES_PER_PIXEL, ALWAYS_SMALL_ENOUGH);

  let best: Picture | undefined;
  if (isPrint) best = { type: 'image/png', bytes: await image().png().toBuffer() };
  for (const quality of JPEG_QUALITIES) {
    if (best && best.bytes.length <= allowance) break;
    // Optimised coding holds the whole picture, and the allocator keeps that memory in each thread.
    best = {
      type: 'image/jpeg',
      bytes: await image().jpeg({ quality, optimiseCoding: false }).toBuffer()
    };
  }
  spare = new Uint8Array(pixels.buffer);
  return best!;
}
