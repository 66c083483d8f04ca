import { PICTURE } from '@esign/domain';
import { randomBytes } from 'node:crypto';
import { deflateSync } from 'node:zlib';
import { degrees, PDFName, rgb } from 'pdf-lib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  fingerprintOf,
  hidesContent,
  pagePicture,
  pageText,
  pageWords,
  Undrawable,
  withPdf,
  type PictureRequest
} from '../src';
import { A4, pdfOf, writing } from './support';

const picture = (bytes: Uint8Array, request: Partial<PictureRequest> = {}) =>
  withPdf(bytes, pdf => pagePicture(pdf, 1, { width: 595, x: 0, y: 0, w: 1, h: 1, ...request }));

test('a region is that part of the whole picture, in its colours', async () => {
  const bytes = await pdfOf(page =>
    page.drawText('Rp9.400.000', { x: 320, y: 400, color: rgb(1, 0, 0) })
  );
  const whole = await picture(bytes, { width: 1190 });
  const part = await picture(bytes, { width: 1190, x: 0.5, y: 0.5, w: 0.2, h: 0.25 });
  const pixels = await sharp(part.bytes).raw().toBuffer();
  const cut = await sharp(whole.bytes)
    .extract({ left: 595, top: 842, width: 238, height: 421 })
    .raw()
    .toBuffer();
  expect(pixels.equals(cut)).toBe(true);
  expect((await sharp(part.bytes).stats()).channels.map(each => each.min)).toEqual([255, 0, 0]);
});

test("a form's values are drawn", async () => {
  const filled = (value: string) =>
    pdfOf((page, _, pdf) => {
      const field = pdf.getForm().createTextField('salary');
      field.setText(value);
      field.addToPage(page, { x: 100, y: 600, borderWidth: 0 });
    });
  const darkest = async (value: string) =>
    (await sharp((await picture(await filled(value))).bytes).stats()).channels[0].min;
  expect([await darkest(''), await darkest('Rp9.400.000')]).toEqual([255, 0]);
});

test('letters that have no font show as frames, are kept clear of, and are never compared', async () => {
  const bytes = await pdfOf((page, _, { context }) => {
    const font = { Type: 'Font', BaseFont: 'STSong-Light' };
    const FontDescriptor = { Type: 'FontDescriptor', Flags: 6, Ascent: 880, Descent: -120 };
    const DescendantFonts = [{ ...font, Subtype: 'CIDFontType0', FontDescriptor }];
    const chinese = context.obj({
      ...font,
      Subtype: 'Type0',
      Encoding: 'UniGB-UCS2-H',
      DescendantFonts
    });
    page.node.setFontDictionary(PDFName.of('Song'), context.register(chinese));
    page.node.addContentStream(
      context.register(context.stream('BT /Song 12 Tf 70 750 Td <73964e075143> Tj ET'))
    );
  });
  const area = { x: 0.1, y: 0.08, w: 0.1, h: 0.04 };
  expect((await sharp((await picture(bytes, area)).bytes).stats()).channels[0].min).toBe(0);
  await withPdf(bytes, pdf => {
    expect(hidesContent(pdf, [A4], { page: 1, ...area })).toBe(true);
    expect(fingerprintOf(pdf, [A4], null)).toBeUndefined();
  });
});

test('the noisiest scan is small enough for a slow link', async () => {
  const raw = { width: 1200, height: 1700, channels: 3 as const };
  const jpeg = await sharp(randomBytes(1200 * 1700 * 3), { raw })
    .jpeg()
    .toBuffer();
  const bytes = await pdfOf(async (page, _, pdf) => page.drawImage(await pdf.embedJpg(jpeg), A4));
  expect((await picture(bytes, { width: 1100 })).bytes.length).toBeLessThan(250_000);
});

test('a picture never has more pixels than the limit, whatever the shape of the page', async () => {
  for (const [width, height] of [
    [595, 842],
    [3, 14_400]
  ]) {
    const { bytes } = await picture(await pdfOf(page => page.setSize(width, height)), {
      width: PICTURE.mostWidth
    });
    const drawn = await sharp(bytes).metadata();
    expect(drawn.width * drawn.height).toBeLessThan(PICTURE.mostPixels * 1.001);
  }
});

test('words are where a turned and cropped page shows them, and those cut off are left out', async () => {
  const bytes = await pdfOf((page, ...rest) => {
    writing(['Seen here', 110, 730], ['cropped', 10, 20])(page, ...rest);
    page.setCropBox(100, 100, 400, 600);
    page.setRotation(degrees(90));
  });
  const [first, ...rest] = await withPdf(bytes, pdf => pageWords(pdf, 1));
  expect([first.text, rest.length, Math.round(first.top)]).toEqual(['Seen', 1, 10]);
  expect(first.left).toBeCloseTo(10, -1);
});

test('a page that needs too much memory is refused, and the next file is read as usual', async () => {
  const bomb = await pdfOf((page, _, { context }) => {
    const stream = context.stream(deflateSync(Buffer.alloc(220e6, ' '), { level: 1 }), {
      Filter: 'FlateDecode'
    });
    page.node.set(PDFName.of('Contents'), context.register(stream));
  });
  await expect(picture(bomb)).rejects.toThrow(Undrawable);
  await expect(picture(Buffer.from('no PDF'))).rejects.toThrow(Undrawable);
  const next = await pdfOf(writing(['Two words', 70, 90], ['and more', 70, 110]));
  expect(await withPdf(next, pdf => pageText(pdf, 1))).toBe('Two words\nand more');
});
