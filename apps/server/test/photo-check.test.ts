import fc from 'fast-check';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { locate } from '../src/features/signers/faces/raster';
import { fitView } from '../src/features/signers/faces/read-face';
import { createWorkerPhotoChecker } from '../src/features/signers/worker-photo-checker';
import { registration, startWithCompany, tempFolder } from './support';
import {
  blankPhoto,
  cardWith,
  groupPhoto,
  onScreen,
  portraitOfWoman,
  selfieOfMan
} from './support/photos';

describe('the built worker, with the real models', () => {
  const script = new URL('./faces.worker.js', pathToFileURL(process.env.ESIGN_TEST_CLI!));
  const photoChecker = createWorkerPhotoChecker(script);
  let selfie: Buffer;
  let card: Buffer;
  beforeAll(async () => {
    selfie = await selfieOfMan();
    card = await cardWith(selfie);
  });
  afterAll(photoChecker.close);

  async function submit(photos: { idPhoto?: Buffer; selfie?: Buffer }) {
    const { admin } = await startWithCompany({ services: { photoChecker } });
    const { body } = await admin.post(
      '/signers',
      registration({ idPhoto: card, selfie, ...photos })
    );
    const stored = async (photo: string) =>
      sharp((await admin.get(`/signers/${body.id}/photos/${photo}`)).body).metadata();
    return { ...body, stored };
  }

  it('passes a small sideways card and a selfie turned by EXIF, and stores them clean', async () => {
    const tagged = sharp(await sharp(selfie).rotate(270).toBuffer())
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Model: 'Phone' }, IFD3: { GPSLatitude: '6/1 12/1 0/1' } });
    const sideways = sharp(await cardWith(selfie, 0.5)).rotate(90);
    const { verification, stored } = await submit({
      selfie: await tagged.jpeg({ quality: 95 }).toBuffer(),
      idPhoto: await sideways.webp().toBuffer()
    });
    expect(verification).toBe('pending');
    expect(await stored('idPhoto')).toMatchObject({ format: 'jpeg', width: 1280, height: 960 });
    const { width, height, exif, icc } = await stored('selfie');
    expect([width, height, exif, icc]).toEqual([720, 960, undefined, undefined]);
  });

  it('passes a large PNG with transparency, and a photocopy of the card', async () => {
    const { verification, stored } = await submit({
      selfie: await sharp(selfie).resize(1500).ensureAlpha().png().toBuffer(),
      idPhoto: await sharp(card).toColourspace('b-w').toBuffer()
    });
    expect([verification, (await stored('selfie')).height]).toEqual(['pending', 1600]);
  });

  it.each<[string, () => Promise<object>]>([
    ['selfie_no_face', async () => ({ selfie: await blankPhoto() })],
    ['selfie_no_face', async () => ({ selfie: await sharp(selfie).resize(1, 1).toBuffer() })],
    ['selfie_several_faces', async () => ({ selfie: await groupPhoto() })],
    ['selfie_too_far', async () => ({ selfie: await sharp(selfie).resize(90).toBuffer() })],
    ['selfie_not_live', async () => ({ selfie: await onScreen(selfie) })],
    ['card_no_face', async () => ({ idPhoto: await blankPhoto() })],
    ['faces_differ', async () => ({ idPhoto: await cardWith(await portraitOfWoman()) })]
  ])('rejects with %s', async (rejectCode, photos) => {
    expect(await submit(await photos())).toMatchObject({ verification: 'rejected', rejectCode });
  });

  it('says what is wrong with a file that is no usable photo', async () => {
    const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    expect((await submit({ idPhoto: heic, selfie: svg })).fields).toEqual({
      idPhoto: expect.stringMatching(/HEIC/),
      selfie: expect.stringMatching(/not a whole JPEG/)
    });

    // A JPEG whose header claims 30,000 pixels a side.
    const huge = await blankPhoto();
    huge.writeUInt32BE(0x75307530, huge.indexOf(Buffer.of(0xff, 0xc0)) + 5);
    const cutShort = selfie.subarray(0, selfie.length / 2);
    expect((await submit({ idPhoto: huge, selfie: cutShort })).fields).toEqual({
      idPhoto: expect.stringMatching(/megapixels/),
      selfie: expect.stringMatching(/not a whole JPEG/)
    });
  });
});

it('the worker is replaced after a crash or a hang, ended when idle, and not queued without end', async () => {
  const script = join(tempFolder(), 'worker.mjs');
  writeFileSync(
    script,
    `process.on('message', ({ selfie }) => {
      if (selfie === 'crash') process.exit(3);
      if (selfie !== 'hang') process.send(process.pid);
    });`
  );
  const limits = { timeout: 3000, idle: 200, waiting: 3 };
  const checker = createWorkerPhotoChecker(pathToFileURL(script), limits);
  const checks = ['crash', 'hang', 'fine', 'fine'].map(selfie =>
    checker.check({ idPhoto: '', selfie }).catch(error => error.message)
  );
  const [crashed, hung, pid, turnedAway] = await Promise.all(checks);
  expect([crashed, hung, pid, turnedAway]).toEqual([
    'The photo check ended with 3.',
    'The photo check ended with SIGKILL.',
    expect.any(Number),
    'identity_check_busy'
  ]);
  await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'), { timeout: 20_000 });
});

it('fitting finds the view again, wherever and however turned a face is', () => {
  const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const views = fc.record({
    x: between(0, 1600),
    y: between(0, 1600),
    scale: between(0.1, 20),
    angle: between(-3.1, 3.1)
  });
  const offsets = [
    { x: -18, y: -4 },
    { x: 17, y: -5 },
    { x: 0, y: 36 }
  ];
  fc.assert(
    fc.property(views, view => {
      const fitted = fitView(
        offsets.map(offset => ({ offset, point: locate(view, offset.x, offset.y) }))
      );
      for (const key of ['x', 'y', 'scale', 'angle']) expect(fitted[key]).toBeCloseTo(view[key]);
    }),
    { seed: 1 }
  );
});
