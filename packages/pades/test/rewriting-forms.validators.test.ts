import { writeFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { acceptPdf, withoutQr } from '../src/preparing';
import { changedArea, formPdf, pageText, readCorpus, renderPage } from '../src/testing';
import { spelledStream } from '../src/testing/spelled';
import { inTemporaryFolder, outputOf } from '../src/testing/tools';
import { textOf, unsignedFiles } from './awkward-files';
import { face, formOf, unicode } from './awkward-forms';
import { prepare, prepareAccepted } from './signing-support';

const REDRAW = '/NeedAppearances true';
const flattened = async (upload: Uint8Array) => (await acceptPdf(upload)).shownBytes();
const wordsOf = async (upload: Uint8Array) =>
  (await pageText(await flattened(upload), 1)).replace(/\s+/g, ' ').trim();
const blankPage = await renderPage(formOf([]), 1);
const inkOf = async (upload: Uint8Array) =>
  changedArea(blankPage, await renderPage(await flattened(upload), 1));

async function expectSameLook(one: Uint8Array, other: Uint8Array) {
  expect(changedArea(await renderPage(one, 1), await renderPage(other, 1))).toBeNull();
}

describe('a value with no appearance is drawn', () => {
  test.each([
    ['/FT/Tx/V(Jos\\351 \\(\\240\\) \\204)', 'José (€) —'],
    [
      '/FT/Tx/Ff 4096/DA(/Helv 0 Tf)/V(A line that is too long for its box, and wraps\\ronto a second and a third)',
      'A line that is too long for its box, and wraps onto a second and a third'
    ],
    ['/FT/Tx/Ff 16777216/MaxLen 4/V(123)', '1 2 3'],
    ['/FT/Tx/Ff 8192/V(secret)', '******'],
    ['/FT/Tx/V(No such font)/DA(/Lost 10 Tf)', 'No such font'],
    ['/Parent<</FT/Tx/V(From its parent)>>', 'From its parent'],
    ['/FT/Ch/Ff 131072/Opt[[(a)(Apple)][(b)(Banana)]]/V(b)', 'Banana'],
    ['/FT/Ch/Opt[(One)(Two)(Three)]/TI 1/V(Two)', 'Two Three']
  ])('%s', async (widget, words) => {
    expect(await wordsOf(formOf([widget]))).toBe(words);
  });

  test('at its alignment, and turned as its field is', async () => {
    const leftOf = async (entries: string) =>
      (await inkOf(formOf([`/FT/Tx/V(Ab)${entries}`]))).x * 600;
    expect(await leftOf('')).toBeCloseTo(52, -1);
    expect(await leftOf('/Q 1')).toBeCloseTo(143, -1);
    expect(await leftOf('/MK<</R 180>>')).toBeCloseTo(233, -1);
  });

  test('smaller rather than cut', async () => {
    const { x, w } = await inkOf(formOf([`/FT/Tx/V(${'W'.repeat(30)}    )`]));
    expect((x + w) * 600).toBeLessThan(245);
  });

  test('as a mark, only when a box is ticked', async () => {
    expect(await inkOf(formOf(['/FT/Btn/V/Yes']))).not.toBeNull();
    const placeholder = { form: REDRAW, objects: [spelledStream('q Q')] };
    expect(
      await inkOf(formOf(['/FT/Btn/AS/On/AP<</N<</On 5 0 R>>>>'], placeholder))
    ).not.toBeNull();
    expect(
      await inkOf(formOf(['/FT/Btn/V/Off', '/FT/Btn', '/FT/Btn/Ff 32768/V/a/AS/Off']))
    ).toBeNull();
  });

  test('in outlines when its font lacks the letters, and refused when ours does too', async () => {
    const withValue = (text: string) => formOf([`/FT/Tx/V${unicode(text)}`]);
    expect((await inkOf(withValue('Привет ễị'))).w * 600).toBeGreaterThan(55);
    expect(await prepare(withValue('東京'))).toMatchObject({ code: 'pdf_form_undrawable' });
  });
});

test.each([
  ['stays, whatever the value', '/V(New)', '', 'Rp 1.500'],
  ['is redrawn when the file asks for that', '/V(New)', REDRAW, 'New'],
  ['goes with its value', '', REDRAW, ''],
  [
    'stays when a script formatted it',
    '/V(1500)/AA<</F<</S/JavaScript/JS()>>>>',
    REDRAW,
    'Rp 1.500'
  ],
  ['stays when we cannot draw the value', `/V${unicode('千五百')}`, REDRAW, 'Rp 1.500'],
  ['is left out when it is hidden', '/F 2', '', ''],
  ['is left out when it is only for printing', '/F 36', '', '']
])('an appearance %s', async (_, entries, form, words) => {
  const upload = formOf([`/FT/Tx/AP<</N 5 0 R>>${entries}`], { form, objects: [face('Rp 1.500')] });
  expect(await wordsOf(upload)).toBe(words);
});

describe('an appearance lands where a viewer puts it', () => {
  const corner = (entries: string) => spelledStream('10 10 30 5 re 10 10 5 15 re f', entries);
  const plain = corner('/BBox[0 0 200 30]');
  const layers = '/OCProperties<</OCGs[6 0 R]/D<</OFF[6 0 R]>>>>';
  test.each([
    [
      'offset, turned and stretched',
      '',
      { objects: [corner('/BBox[5 5 65 30]/Matrix[0 1 -1 0 9 9]')] }
    ],
    [
      'upright on a turned page',
      '/F 20/Rect[50 400 250 430]',
      { objects: [plain], page: '/Rotate 90' }
    ],
    [
      'in a layer that is off',
      '/OC 6 0 R',
      { objects: [plain, '<</Type/OCG/Name(a)>>'], catalog: layers }
    ],
    [
      'over content that cannot be read',
      '',
      { objects: [plain, spelledStream('2 0 0 2 0 0 cm junk')], page: '/Contents 6 0 R' }
    ],
    [
      'over a comment',
      '',
      {
        objects: [plain],
        page: '/Annots[<</Subtype/Square/F 4/IC[1 1 0]/Rect[0 0 600 800]>> 6 0 R]'
      }
    ]
  ])('%s', async (_, entries, options) => {
    const upload = formOf([`/FT/Tx/AP<</N 5 0 R>>${entries}`], options);
    await expectSameLook(upload, await flattened(upload));
  });
});

test('comments and links stay, and what a field kept from view does not', async () => {
  const kept =
    '<</Subtype/Text/Rect[0 0 9 9]/Contents(Ask legal)>><</Subtype/Link/Rect[0 0 9 9]/A<</URI(x.test)>>>>';
  const upload = formOf(['/FT/Tx/Ff 8192/V(secret)', '/FT/Tx/F 2/V(secret)'], {
    page: `/Annots[5 0 R 6 0 R${kept}]`,
    catalog: '/StructTreeRoot<</K[<</Type/OBJR/Obj 5 0 R>><</Type/OBJR/Obj 6 0 R>>]>>'
  });
  const text = textOf(await flattened(upload));
  expect(text).toMatch(/Ask legal.*x\.test/s);
  expect(text).not.toContain('secret');
});

test('a typed comment gets the appearance that some viewers need in order to show it', async () => {
  const upload = formOf([], {
    page: '/Annots[<</Subtype/FreeText/Rect[60 150 400 180]/DA(/Helv 12 Tf)/Contents(Plus VAT)>>]'
  });
  expect(textOf(await flattened(upload))).toMatch(/\/FreeText.*\/AP/);
  expect(await wordsOf(upload)).toBe('Plus VAT');
});

const corpusForms = readCorpus().filter(({ name }) => /form|signature-field/.test(name));

test.each([{ name: 'a filled form', bytes: await formPdf() }, ...corpusForms])(
  'no field is left to change or to sign in $name',
  async ({ bytes }) => {
    const prepared = await prepareAccepted(bytes);
    const report = await inTemporaryFolder(async folder => {
      await writeFile(`${folder}/sent.pdf`, prepared.bytes);
      return outputOf('qpdf', ['--json', '--json-key=acroform', `${folder}/sent.pdf`]);
    });
    expect(JSON.parse(report.toString()).acroform).toMatchObject({
      fields: [],
      needappearances: false
    });
    expect(textOf(prepared.bytes)).not.toMatch(/\/(Widget|XFA|FT)\b/);
  }
);

test.each(corpusForms.filter(({ name }) => name.startsWith('libreoffice')))(
  'the values of $name are on its page',
  async ({ bytes }) => {
    expect(await wordsOf(bytes)).toMatch(/Alice.*Bob/);
  }
);

describe('a sent file gives its source back', () => {
  test.each([
    'a filled form',
    'a comment that covers the whole page',
    'content with an error that stops a viewer'
  ])('%s', async name => {
    const upload = await unsignedFiles[name]();
    const source = withoutQr((await prepareAccepted(upload)).bytes);
    await expectSameLook(await flattened(upload), source);
    expect(textOf(source).split('/BBox')).toHaveLength(
      textOf(await flattened(upload)).split('/BBox').length
    );
  });

  test('with the QR inline, as release 0.1 drew it', async () => {
    const objects = ['q\n', '\nQ\n/Artifact BMC q\n1 0 0 1 9 9 cm\n0 0 64 64 re f\nQ EMC\n'].map(
      data => spelledStream(data)
    );
    const sent = formOf([], {
      objects,
      page: '/Contents[5 0 R 4 0 R 6 0 R]/XXeSignQrRects[[9 9 73 73]]'
    });
    await expectSameLook(formOf([]), withoutQr(sent));
  });
});
