import { PICTURE, type PageSize, type PictureQuery } from '@esign/domain';
import type { Pdf, Raster, View } from './pdfium/pdf';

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
  return encode(pdf.draw(page, viewOf(pdf.size(page), request), packed));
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

/** A copy with three bytes a pixel, or one where the page has no colour. */
function packed({ width, height, pixels }: Raster) {
  let isGrey = true;
  for (let at = 0; isGrey && at < pixels.length; at += 4) {
    isGrey = pixels[at] === pixels[at + 1] && pixels[at] === pixels[at + 2];
  }
  const channels = isGrey ? (1 as const) : (3 as const);
  const samples = new Uint8Array(width * height * channels);
  for (let channel = 0; channel < channels; channel++) {
    for (let from = channel, to = channel; to < samples.length; from += 4, to += channels) {
      samples[to] = pixels[from]!;
    }
  }
  return { samples, raw: { width, height, channels } };
}

/** Without loss where that is small enough, as print is. A scan gives up quality until it is. */
async function encode({ samples, raw }: ReturnType<typeof packed>): Promise<Picture> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const image = () => sharp(samples, { raw }).toColourspace(raw.channels === 1 ? 'b-w' : 'srgb');
  const allowance = Math.max(raw.width * raw.height * BYTES_PER_PIXEL, ALWAYS_SMALL_ENOUGH);

  let best: Picture = { type: 'image/png', bytes: await image().png().toBuffer() };
  for (const quality of JPEG_QUALITIES) {
    if (best.bytes.length <= allowance) break;
    best = { type: 'image/jpeg', bytes: await image().jpeg({ quality }).toBuffer() };
  }
  return best;
}
