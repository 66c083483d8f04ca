import { liesOnPage, overlaps, type Box } from '@esign/domain';
import fc from 'fast-check';
import { degrees, grayscale, rgb } from 'pdf-lib';
import { describe, expect, test } from 'vitest';
import {
  contentAreas,
  hidesContent,
  nameKey,
  pageWords,
  signatureBlockNames,
  withPdf
} from '../src';
import { distanceBetween, rectOf, sharedWidth } from '../src/rect';
import {
  A4,
  fullPage,
  hasSamples,
  pdfOf,
  place,
  sample,
  SENTENCE,
  signer,
  sizesOf,
  writing,
  type Written
} from './support';

const signers = [signer('Dewi Lestari'), signer('Budi Santoso')];
const namesIn = (bytes: Uint8Array) =>
  withPdf(bytes, pdf => signatureBlockNames(pdf, sizesOf(pdf)));
const opening = writing([`Dewi Lestari and Budi Santoso agree. ${SENTENCE}`, 20, 80]);
const block = (second: string, ...more: Written[]) =>
  writing(
    ['PIHAK PERTAMA', 90, 300],
    ['PIHAK KEDUA', 360, 300],
    ['Dewi Lestari', 100, 420],
    [second, 362, 420],
    ...more
  );

/** The darkest pixel under a box, on a drawing three times as fine as the one that placed it. */
const darkestUnder = (bytes: Uint8Array, box: Box) =>
  withPdf(bytes, pdf => {
    const { width, height } = pdf.size(box.page);
    const size = { width: 2 * Math.round(width), height: 2 * Math.round(height) };
    const { left, top, right, bottom } = rectOf(box, size);
    const region = {
      left: Math.ceil(left),
      top: Math.ceil(top),
      right: Math.floor(right),
      bottom: Math.floor(bottom)
    };
    return pdf.draw(box.page, { ...size, region }, ({ pixels }) =>
      pixels.reduce((a, b) => Math.min(a, b))
    );
  });

describe('names', () => {
  test.each([
    'BUDI SANTOSO',
    '( Budi Santoso )',
    '(.....Budi Santoso.....)',
    'Nama : Budi Santoso',
    'Prof. Dr. Ir. H. Budi Santoso, S.E., M.Kom.',
    'Budi Santoso SH MH',
    'Mr Budi Santoso, Finance Director',
    'Budi Santoso – Direktur',
    'Búdi  Santoso'
  ])('%s is Budi Santoso', printed => expect(nameKey(printed)).toBe('budi santoso'));

  test.each([
    'Budi',
    'Budi S.',
    'Budi Santoso Wijaya',
    'Budi Santoso, Jr.',
    'A. Budi Santoso',
    'Budi Santosa'
  ])('%s may be someone else', printed => expect(nameKey(printed)).not.toBe('budi santoso'));
});

describe('the signature block', () => {
  test('is not a cover, a list of the parties, a table of staff or an annex', async () => {
    const cover = writing(
      ['between', 280, 200],
      ['Siti Aminah', 270, 260],
      ['and', 290, 320],
      ['Budi Santoso', 265, 380]
    );
    const parties = writing(
      ['Nama : Siti Aminah', 70, 100],
      ['Jabatan : Direktur', 70, 114],
      ['Nama : Budi Santoso', 70, 170],
      ['Jabatan : Manajer', 70, 184],
      ['Nama', 70, 400],
      ['Bagian', 300, 400],
      ['Agus Salim', 70, 440],
      ['Gudang', 300, 440],
      ['Siti Aminah', 70, 495],
      ['Kasir', 300, 495]
    );
    const bytes = await pdfOf(
      cover,
      parties,
      block('( BUDI SANTOSO )'),
      block('Siti Aminah', ['LAMPIRAN I', 260, 80])
    );

    const names = await namesIn(bytes);
    expect(names).toEqual(expect.arrayContaining(['dewi lestari', 'budi santoso']));
    expect(names).not.toContain('siti aminah');
    expect((await place(bytes, { signers })).signers).toMatchObject(
      Array(2).fill({ box: { page: 3, needsLook: false } })
    );
  });

  test('may have a name whose letters are set wide apart', async () => {
    expect(await namesIn(await pdfOf(block('B U D I   S A N T O S O')))).toContain('budi santoso');
  });

  test('does not take the first line of a wrapped name for a whole one', async () => {
    const names = await namesIn(await pdfOf(block('( Budi Santoso', ['Wijayakusuma )', 362, 433])));
    expect(names).toContain('budi santoso wijayakusuma');
    expect(names).not.toContain('budi santoso');
  });

  test.each<[string, Written[], { x: number; y: number }]>([
    [
      'a typed line',
      [
        ['By: ______________', 300, 400],
        ['Name: Budi Santoso', 300, 414]
      ],
      { x: 350, y: 370 }
    ],
    [
      'a column',
      [
        ['Nama', 80, 300],
        ['Tanda Tangan', 380, 300],
        ['Budi Santoso', 70, 350]
      ],
      { x: 410, y: 350 }
    ],
    [
      'a row below',
      [
        ['Name', 80, 300],
        ['Budi Santoso', 200, 300],
        ['Signature', 80, 350]
      ],
      { x: 280, y: 335 }
    ],
    [
      'a labelled line under the particulars',
      [
        ['Nama: Budi Santoso', 70, 300],
        ['Jabatan: Manajer Keuangan', 70, 312],
        [`Tanda Tangan: ${'_'.repeat(16)}`, 70, 346]
      ],
      { x: 190, y: 342 }
    ],
    [
      'a line below',
      [
        [SENTENCE, 70, 285],
        ['Budi Santoso', 200, 300],
        ['_'.repeat(20), 180, 380]
      ],
      { x: 240, y: 350 }
    ]
  ])('may mark the place with %s', async (_, lines, { x, y }) => {
    const { box } = (await place(await pdfOf(writing(...lines)), { signers: [signers[1]] }))
      .signers[0];
    expect(box.needsLook).toBe(false);
    expect(distanceBetween(rectOf(box, A4), { left: x, right: x, top: y, bottom: y })).toBe(0);
  });

  test('may be a table that runs on to the next page, and ends where someone else is announced', async () => {
    const bytes = await pdfOf(
      writing(['Nama', 80, 780], ['Tanda Tangan', 380, 780]),
      (page, ...rest) => {
        page.drawRectangle({
          x: 50,
          y: A4.height - 110,
          width: 480,
          height: 50,
          borderWidth: 0.5,
          borderColor: grayscale(0)
        });
        writing(
          ['Budi Santoso', 70, 90],
          ['Mengetahui,', 70, 200],
          ['Dewi Lestari', 70, 290]
        )(page, ...rest);
      }
    );
    const [dewi, budi] = (await place(bytes, { signers })).signers.map(({ box }) => box);
    expect([dewi.needsLook, budi.needsLook]).toEqual([false, false]);
    expect(overlaps(budi, { page: 2, x: 0.68, y: 0.1, w: 0.01, h: 0.01 })).toBe(true);
    expect(overlaps(dewi, { page: 2, x: 0.2, y: 0.3, w: 0.01, h: 0.01 })).toBe(true);
  });

  test('does not read a heading "Name" and the row under it as one wrapped name', async () => {
    const list = writing(
      ['Name', 70, 100],
      ['Title', 300, 100],
      ['Budi Santoso', 70, 115],
      ['Clerk', 300, 115]
    );
    const bytes = await pdfOf((page, ...rest) => {
      list(page, ...rest);
      page.drawRectangle({
        x: 60,
        y: A4.height - 120,
        width: 480,
        height: 33,
        borderWidth: 0.5,
        borderColor: grayscale(0)
      });
    });
    expect(await namesIn(bytes)).not.toContain('name budi santoso');
  });

  test('a name that is only alike gets its box, and a look', async () => {
    const { box } = (await place(await pdfOf(block('Budi S.')), { signers })).signers[1];
    expect(box.needsLook).toBe(true);
    expect(box.x).toBeGreaterThan(0.5);
    expect(rectOf(box, A4).bottom).toBeCloseTo(408, -1);
  });

  test('empty fields go to the names that they stand by, and otherwise in reading order', async () => {
    const emptyFields = [0.6, 0.1].map(x => ({ page: 1, x, y: 0.42, w: 0.25, h: 0.05 }));
    const lefts = async (bytes: Uint8Array) =>
      (await place(bytes, { signers: signers.toReversed(), emptyFields })).signers.map(
        ({ box }) => box.x
      );
    expect(await lefts(await pdfOf(block('Budi Santoso')))).toEqual([0.6, 0.1]);
    expect(await lefts(await pdfOf(opening))).toEqual([0.1, 0.6]);
  });

  test('a stamp covers "Meterai", and not the word at the end of a sentence', async () => {
    const bytes = await pdfOf(block('Budi Santoso', ['meterai.', 70, 200], ['Meterai', 320, 358]));
    const marks = await place(bytes, { signers, stamps: [null, null] });
    const word = { page: 1, x: 325 / 595, y: 352 / 842, w: 0.04, h: 0.005 };
    expect(marks.stamps.map(stamp => [overlaps(stamp, word), stamp.needsLook])).toEqual([
      [true, false],
      [false, true]
    ]);
    expect(marks.signers[1].box.needsLook).toBe(false);
  });

  test.runIf(hasSamples).each([
    ['capitals-then-annex', 2],
    ['narrow-margins', 4],
    ['stamp-place', 1],
    ['two-columns', 2]
  ])('is found in %s', async (name, page) => {
    const bytes = sample(`placing/${name}`);
    const marks = await place(bytes, { signers, stamps: [null] });
    const [words, size] = await withPdf(
      bytes,
      pdf => [pageWords(pdf, page), pdf.size(page)] as const
    );
    for (const [index, surname] of [/lestari/i, /santoso/i].entries()) {
      const { box } = marks.signers[index];
      const printed = words.findLast(word => surname.test(word.text));
      expect(box).toMatchObject({ page, needsLook: false });
      expect(sharedWidth(rectOf(box, size), printed)).toBeGreaterThan(20);
      expect(printed.top - rectOf(box, size).bottom).toSatisfy(gap => gap >= 0 && gap < 10);
      expect(await darkestUnder(bytes, box)).toBe(255);
    }
    expect(await darkestUnder(bytes, marks.qr)).toBe(255);
  });
});

describe('free space', () => {
  test('the QR goes on to the next page, then to a new one, or nowhere', async () => {
    expect((await place(await pdfOf(fullPage, opening))).qr.page).toBe(2);
    const full = await pdfOf(fullPage, fullPage);
    expect((await place(full, { canAddPage: true })).qr.page).toBe(3);
    expect(await place(full, { signers: [signers[0]] })).toMatchObject({
      qr: null,
      signers: [{ box: null }]
    });
  });

  test('tinted paper is free, and faint small print on it is not', async () => {
    const bytes = await pdfOf(page => {
      page.drawRectangle({ ...A4, color: rgb(1, 0.97, 0.9) });
      page.drawText('subject to a fee', { x: 525, y: 45, size: 4, color: grayscale(0.85) });
    });
    const corner = { page: 1, x: 0.86, y: 0.9, w: 0.11, h: 0.08 };
    expect((await place(bytes)).qr.x).toBeLessThan(0.1);
    await withPdf(bytes, pdf => {
      for (const [box, hides] of [
        [corner, true],
        [{ ...corner, x: 0.5 }, false]
      ] as const) {
        expect(hidesContent(pdf, [A4], box)).toBe(hides);
        expect(contentAreas(pdf, [A4], 1).some(area => overlaps(area, box))).toBe(hides);
      }
    });
  });

  test('initials stand side by side at the foot of each page that has no box of theirs', async () => {
    const bytes = await pdfOf(opening, writing(['Page 2 of 3', 510, 815]), block('Budi Santoso'));
    const marks = await place(bytes, {
      signers: signers.map(each => ({ ...each, initials: true }))
    });
    const [first, second] = marks.signers.map(each => each.initials);
    expect(first.map(box => box.page)).toEqual([1, 2]);
    first.forEach((box, index) => {
      expect(box.y).toBeGreaterThan(0.9);
      expect(second[index].y).toBe(box.y);
      expect(second[index].x).toBeCloseTo(box.x + box.w, 1);
    });
  });

  test('initials go on a dark cover, clear of its words, but not on a page of nothing but words', async () => {
    const bytes = await pdfOf(
      page => {
        page.drawRectangle({ ...A4, color: rgb(0.1, 0.2, 0.4) });
        page.drawText('Confidential', { x: 510, y: 28, color: grayscale(1) });
      },
      fullPage,
      block('Budi Santoso')
    );
    const marks = await place(bytes, {
      signers: signers.map(each => ({ ...each, initials: true }))
    });
    const [word] = await withPdf(bytes, pdf => pageWords(pdf, 1));
    for (const { initials } of marks.signers) {
      expect(initials).toMatchObject([{ page: 1, y: expect.closeTo(0.94, 1) }]);
      expect(distanceBetween(rectOf(initials[0], A4), word)).toBeGreaterThan(0);
    }
  });

  test('a further box takes the gap above the name on its page, or free space there, or nothing', async () => {
    const annex = block('Budi Santoso', ['LAMPIRAN 1', 250, 60]);
    const bytes = await pdfOf(opening, block('Budi Santoso'), annex, fullPage);
    const moreBoxes = [3, 1, 4].map(page => ({ page }));
    const [budi] = (await place(bytes, { signers: [signer('Budi Santoso', { moreBoxes })] }))
      .signers;
    expect(budi.box).toMatchObject({ page: 2, needsLook: false });
    expect(budi.moreBoxes).toMatchObject([
      { ...budi.box, page: 3 },
      { page: 1, needsLook: true },
      null
    ]);
  });

  test('a stamp on its word hides nothing, but a QR there does', async () => {
    const bytes = await pdfOf(block('Budi Santoso', ['Meterai', 250, 360]));
    const [stamp] = (await place(bytes, { stamps: [null] })).stamps;
    await withPdf(bytes, pdf => {
      expect(hidesContent(pdf, [A4], stamp, true)).toBe(false);
      expect(hidesContent(pdf, [A4], stamp)).toBe(true);
    });
  });

  test('whatever is placed lies on its page, covers nothing and overlaps nothing', async () => {
    const line = fc.tuple(
      fc.constantFrom(SENTENCE, 'Budi Santoso', 'PIHAK KEDUA', '________', '.'),
      fc.nat(560),
      fc.nat(840)
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(line, { maxLength: 40, size: 'max' }),
        fc.constantFrom(0, 0, 90, 180, 270),
        fc.nat(60),
        async (lines, turn, crop) => {
          const bytes = await pdfOf(opening, (page, ...rest) => {
            writing(...lines)(page, ...rest);
            page.setRotation(degrees(turn));
            page.setCropBox(crop, 2 * crop, A4.width - crop, A4.height - 3 * crop);
          });
          const marks = await place(bytes, {
            signers: [
              signer('Dewi Lestari', { initials: true }),
              signer('Budi Santoso', { initials: true, moreBoxes: [{ page: 2 }] })
            ],
            stamps: [null]
          });
          const boxes = [
            marks.qr,
            ...marks.stamps,
            ...marks.signers.flatMap(each => [each.box, ...each.moreBoxes, ...each.initials])
          ];
          for (const box of boxes) {
            expect(liesOnPage(box)).toBe(true);
            expect(boxes.filter(other => overlaps(box, other))).toHaveLength(1);
            expect(await darkestUnder(bytes, box)).toBe(255);
          }
        }
      ),
      { seed: 15, numRuns: 25 }
    );
  });
});
