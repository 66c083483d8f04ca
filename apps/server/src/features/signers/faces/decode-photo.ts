import { LIMITS, type FieldProblem } from '@esign/domain';
import sharp from 'sharp';
import type { Raster } from './raster';

/** Enough for an admin to read the card, and more than the models use. */
const LONGEST_SIDE = 1600;
const HEIC_HEADER = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s;

// An upload is never handed to the other decoders (SVG, TIFF and so on), nor kept in a cache.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp']
});
sharp.cache(false);

/** The picture upright, in sRGB and of a workable size, or why it cannot be used. */
export async function decodePhoto(bytes: Uint8Array): Promise<Raster | FieldProblem> {
  if (HEIC_HEADER.test(Buffer.from(bytes.subarray(0, 12)).toString('latin1'))) return 'photo_heic';
  try {
    // Phones write JPEGs that draw warnings and show well.
    const image = sharp(bytes, { failOn: 'error', limitInputPixels: false, autoOrient: true });
    const { width, height } = await image.metadata();
    if (width * height > LIMITS.photoMegapixels * 1e6) return 'photo_too_many_pixels';
    const { data, info } = await image
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
  } catch {
    return 'photo_unreadable';
  }
}

/** A JPEG made from the pixels alone, so no place, time or device comes with it. */
export function encodePhoto({ pixels, width, height }: Raster, angle = 0): Promise<Buffer> {
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .rotate(-Math.round((angle * 180) / Math.PI))
    .jpeg({ quality: 88 })
    .toBuffer();
}
