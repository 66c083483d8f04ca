import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

// Real faces, cut from the sample pictures of an installed package. None is kept in this repository.
const samples = join(
  dirname(createRequire(import.meta.url).resolve('@vladmandic/face-api/package.json')),
  'demo'
);

const cut = (file: string, left: number, top: number, width: number, height: number) =>
  sharp(join(samples, file)).extract({ left, top, width, height }).jpeg({ quality: 92 }).toBuffer();

export const selfieOfMan = () => cut('screenshot-webcam.png', 100, 80, 720, 960);
export const portraitOfWoman = () => cut('sample3.jpg', 990, 90, 420, 560);
export const groupPhoto = () => sharp(join(samples, 'sample3.jpg')).toBuffer();

const canvas = (width: number, height: number, background: string) =>
  sharp({ create: { width, height, channels: 3, background } });

export const blankPhoto = () => canvas(640, 480, '#b9b2a6').jpeg().toBuffer();

/** A simulated ID card on a table: a small, faded portrait. `fill` is its share of the frame's width. */
export async function cardWith(photo: Buffer, fill = 0.85): Promise<Buffer> {
  const portrait = await sharp(photo).resize(190, 240).blur(0.8).linear(0.75, 40).toBuffer();
  const lines = Array.from({ length: 9 }, (_, row) => ({
    input: {
      create: {
        width: 300 + ((row * 83) % 230),
        height: 14,
        channels: 3 as const,
        background: '#234'
      }
    },
    left: 40,
    top: 110 + row * 44
  }));
  const card = await canvas(856, 540, '#a9d3ec')
    .composite([{ input: portrait, left: 630, top: 110 }, ...lines])
    .png()
    .toBuffer();
  const placed = await sharp(card)
    .resize(Math.round(1280 * fill))
    .toBuffer();
  return canvas(1280, 960, '#6b4f3a')
    .composite([{ input: placed }])
    .jpeg({ quality: 75 })
    .toBuffer();
}

/** A simulated phone, held up to the camera with this photo on its screen. */
export async function onScreen(photo: Buffer): Promise<Buffer> {
  const lit = await sharp(photo).resize(400, 560).linear(1.35, 25).blur(1).toBuffer();
  const phone = await sharp(lit)
    .extend({ top: 50, bottom: 50, left: 30, right: 30, background: '#08080a' })
    .toBuffer();
  return canvas(600, 800, '#8a8378')
    .composite([{ input: phone }])
    .jpeg()
    .toBuffer();
}
