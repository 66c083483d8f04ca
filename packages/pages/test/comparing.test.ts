import type { Box, Strip } from '@esign/domain';
import fc from 'fast-check';
import { grayscale, rgb } from 'pdf-lib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { compareDocuments, fingerprintOf, withPdf } from '../src';
import {
  A4,
  hasSamples,
  pdfOf,
  sample,
  SENTENCE,
  sizesOf,
  writing,
  type Painter,
  type Written
} from './support';

const read = async (id: string, bytes: Uint8Array, qr: Box | null = null) => ({
  id,
  fingerprint: await withPdf(bytes, pdf => fingerprintOf(pdf, sizesOf(pdf), qr))
});
const compare = async (first: Uint8Array, second: Uint8Array) =>
  compareDocuments([await read('first', first), await read('second', second)])[1];
const kindsOf = ({ differences }) => differences.map(each => each.kind);

type Style = 'plain' | 'table' | 'framed' | 'tinted';
type Row = { text?: string; faint?: boolean; picture?: string; bar?: number };
const ROWS: Row[] = Array.from({ length: 45 }, (_, index) => ({
  text: `${index + 1}. Rp${1000 + 37 * index} ${SENTENCE.slice(0, 30 + index)}`,
  ...(index % 9 === 4 && { picture: '#204080', bar: 8 })
}));
const PER_PAGE = 30;
// No whole number of pixels, so that a row which moves falls differently on them.
const PITCH = 22.37;
const placeOf = (index: number) => ({
  page: 1 + Math.floor(index / PER_PAGE),
  top: 70 + PITCH * (index % PER_PAGE)
});

function contract(rows: Row[], style: Style, ...morePages: Painter[]) {
  const pageOf =
    (number: number): Painter =>
    async (page, _, pdf) => {
      const outline = { borderWidth: 0.6, borderColor: grayscale(0) };
      if (style === 'tinted') page.drawRectangle({ ...A4, color: rgb(1, 0.97, 0.9) });
      if (style === 'framed')
        page.drawRectangle({ x: 20, y: 20, width: 555, height: 802, ...outline });
      for (const x of style === 'table' ? [50, 500] : []) {
        page.drawLine({ start: { x, y: 100 }, end: { x, y: 772 } });
      }
      page.drawText(`Page ${number}`, { x: 280, y: 40 });
      for (const [index, { text = '', faint, picture, bar }] of rows.entries()) {
        if (placeOf(index).page !== number) continue;
        const y = A4.height - placeOf(index).top - PITCH;
        if (style === 'table') page.drawLine({ start: { x: 50, y }, end: { x: 500, y } });
        page.drawText(text, { x: 56, y: y + 8, ...(faint && { size: 3, color: grayscale(0.96) }) });
        if (bar) page.drawRectangle({ x: 530, y: y + 3, width: 10, height: bar });
        if (!picture) continue;
        const png = await sharp({
          create: { width: 8, height: 8, channels: 3, background: picture }
        })
          .png()
          .toBuffer();
        page.drawImage(await pdf.embedPng(png), { x: 510, y: y + 5, width: 12, height: 12 });
      }
    };
  return pdfOf(pageOf(1), pageOf(2), ...morePages);
}

const CHANGES: Record<string, (row: Row) => Row[]> = {
  digit: row => [{ ...row, text: row.text.replace(/Rp\d/, 'Rp7') }],
  'full stop': row => [{ ...row, text: `${row.text}.` }],
  'removed clause': () => [],
  'added clause': row => [row, { text: 'A bonus of twelve months is due.' }],
  'faint line': row => [row, { text: 'plus fees', faint: true }],
  picture: row => [{ ...row, picture: '#204082' }],
  'taller bar': row => [{ ...row, bar: 16 }]
};

const covers = (strips: Strip[], documentId: string, index: number) => {
  const { page, top } = placeOf(index);
  const middle = (top + PITCH - 9) / A4.height;
  return strips.some(
    each =>
      each.documentId === documentId &&
      each.page === page &&
      each.y < middle &&
      middle < each.y + each.h
  );
};

test.each<Style>(['plain', 'table', 'framed', 'tinted'])(
  'no planted change goes unshown on %s pages',
  async style => {
    const reference = await read('first', await contract(ROWS, style));
    const change = fc.tuple(fc.nat(ROWS.length - 1), fc.constantFrom(...Object.keys(CHANGES)));
    await fc.assert(
      fc.asyncProperty(
        fc.array(change, { minLength: 1, maxLength: 4 }),
        fc.boolean(),
        async (planted, addsPage) => {
          const changes = new Map(planted);
          const rows = ROWS.flatMap((row, index) => CHANGES[changes.get(index)]?.(row) ?? [row]);
          const bytes = await contract(
            rows,
            style,
            ...(addsPage ? [writing(['Side letter', 70, 90])] : [])
          );
          const [, { referenceId, differences }] = compareDocuments([
            reference,
            await read('second', bytes)
          ]);

          expect(referenceId).toBe('first');
          const strips = differences.flatMap(each =>
            each.counterpart ? [each, each.counterpart] : each
          );
          rows.forEach((row, index) =>
            expect(ROWS.includes(row) || covers(strips, 'second', index), row.text).toBe(true)
          );
          for (const [index, name] of changes) {
            if (name === 'removed clause') expect(covers(strips, 'first', index)).toBe(true);
          }
          expect(kindsOf({ differences }).includes('extra_page')).toBe(addsPage);
          const shown = rows.filter((_, index) => covers(strips, 'second', index));
          expect(shown.length).toBeLessThanOrEqual(changes.size + (style === 'table' ? 4 : 0));
        }
      ),
      { seed: 12, numRuns: 15 }
    );
  }
);

const clauses = ROWS.slice(0, 12).map(({ text }, index): Written => [text, 70, 200 + 20 * index]);
const pageWith = (...lines: Written[]) => writing(...clauses, ...lines);

test('what is gone is a strip of the reference, and so is a page that is gone', async () => {
  const first = await pdfOf(
    pageWith(['Either party may end this.', 70, 100]),
    writing(['Annex', 70, 90])
  );
  expect((await compare(first, await pdfOf(pageWith()))).differences).toMatchObject([
    { kind: 'removed', documentId: 'first', page: 1, text: 'Either party may end this.' },
    { kind: 'missing_page', documentId: 'first', page: 2, y: 0, h: 1 }
  ]);
});

test('a changed line comes with its counterpart, and the word that differs is marked', async () => {
  const [first, second] = await Promise.all(
    ['100', '700'].map(sum => pdfOf(pageWith([`The fee is ${sum} a month`, 70, 100])))
  );
  const [{ kind, counterpart, mark }] = (await compare(first, second)).differences;
  expect([kind, counterpart.text]).toEqual(['changed', 'The fee is 100 a month']);
  expect(mark.x * A4.width).toBeCloseTo(120, -1);
  expect(mark.w * A4.width).toBeLessThan(25);
});

test('a line that a longer name pushes out has changed, and a new one is added', async () => {
  const lines = (...texts: string[]) =>
    pdfOf(pageWith(...texts.map((text, at): Written => [text, 70, 100 + 14 * at])));
  const first = await lines('This is agreed with Made on the terms below.');
  const wrapped = ['This is agreed with Siti Ramadhani Putri on the', 'terms below.'];
  expect(kindsOf(await compare(first, await lines(...wrapped)))).toEqual(['changed']);
  expect(kindsOf(await compare(await lines(...wrapped), first))).toEqual(['changed']);
  expect(kindsOf(await compare(first, await lines(...wrapped, 'No notice is due.')))).toEqual([
    'changed',
    'added'
  ]);
});

test('lines that swap places, a blank page and a taller block all show', async () => {
  const [a, b] = ['The buyer pays.', 'Nobody is liable.'];
  const first = await pdfOf(pageWith([a, 70, 100], [b, 70, 600]));
  expect(
    kindsOf(await compare(first, await pdfOf(pageWith([b, 70, 100], [a, 70, 600]))))
  ).not.toEqual([]);
  expect(
    kindsOf(await compare(await pdfOf(pageWith()), await pdfOf(pageWith(), writing())))
  ).toEqual(['extra_page']);
  const [low, high] = await Promise.all(
    [40, 43].map(height =>
      pdfOf((page, ...rest) => [
        pageWith()(page, ...rest),
        page.drawRectangle({ x: 70, y: 100, width: 30, height })
      ])
    )
  );
  expect(kindsOf(await compare(low, high))).toEqual(['changed']);
});

test('our QR is no difference wherever it stands, but what it hides is', async () => {
  const withQr = async (id: string, x: number, top: number) => {
    const bytes = await pdfOf((page, ...rest) => {
      page.drawRectangle({ ...A4, color: grayscale(0.95) });
      pageWith()(page, ...rest);
      page.drawRectangle({
        x,
        y: A4.height - top - 64,
        width: 64,
        height: 64,
        color: grayscale(1)
      });
      page.drawText(id, { x: x + 8, y: A4.height - top - 30 });
    });
    return read(id, bytes, {
      page: 1,
      x: x / A4.width,
      y: top / A4.height,
      w: 64 / A4.width,
      h: 64 / A4.height
    });
  };
  const [, elsewhere, hiding] = compareDocuments([
    await withQr('a', 500, 750),
    await withQr('b', 20, 20),
    await withQr('c', 90, 408)
  ]);
  expect(elsewhere).toMatchObject({ referenceId: 'a', differences: [] });
  expect(hiding.differences.map(each => each.counterpart?.text).join()).toContain('Rp1407');
});

test('each is compared with the first that it resembles, and the rest are to be read in full', async () => {
  const [lease, memo, other] = await Promise.all([
    pdfOf(pageWith()),
    pdfOf(writing(['Memo', 70, 90])),
    contract(ROWS, 'plain')
  ]);
  const poster = await pdfOf(page => page.setSize(3000, 4000));
  const documents = await Promise.all(
    [memo, lease, other, poster, other, lease].map((bytes, at) => read(`${at}`, bytes))
  );
  expect(compareDocuments(documents).map(each => each.referenceId ?? each.readInFull)).toEqual([
    'unlike',
    'reference',
    'reference',
    'not_compared',
    '2',
    '1'
  ]);
});

test.runIf(hasSamples)('of the sample contracts, only the fourth has an added line', async () => {
  const names = ['pkwt-1', 'pkwt-2', 'pkwt-3', 'pkwt-4-extra-clause'];
  const [, ...others] = compareDocuments(
    await Promise.all(names.map(name => read(name, sample(`alike/${name}`))))
  );
  expect(others.map(each => each.referenceId)).toEqual(Array(3).fill('pkwt-1'));
  expect(
    others.map(({ differences }) => differences.filter(each => each.kind !== 'changed'))
  ).toMatchObject([[], [], [{ kind: 'added', text: expect.stringContaining('bonus tahunan') }]]);
});
