import { LIMITS } from '@esign/domain';
import { deflateSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { inspectPdf } from '../src/inspect';
import * as fixtures from '../src/testing';
import { onePage, spelledPdf, spelledStream } from '../src/testing/spelled';
import { bytesOf, edited, ourOwnOutput, packedPdf, textOf } from './awkward-files';
import { mutatedFiles } from './mutations';
import { layoutFor, prepare } from './signing-support';

const verdictOf = (result: { ok: boolean; code?: string }) => result.code ?? 'accepted';
const simple = spelledPdf(onePage());

function withPages(count: number) {
  const [catalog, , page, content] = onePage();
  return spelledPdf([
    catalog,
    `<</Type/Pages/Kids[${'3 0 R '.repeat(count)}]/Count ${count}>>`,
    page,
    content
  ]);
}

function signedWith(field: string, signature = '') {
  return spelledPdf([
    ...onePage({ catalog: '/AcroForm<</Fields[<</FT/Sig/T(group)/Kids[5 0 R]>>]>>' }),
    `<</T(one)${field}/V<</ByteRange[0 1 2 3]/Contents<01>${signature}>>>>`
  ]);
}

function unpacksTo(megabytes: number) {
  const data = textOf(deflateSync(Buffer.alloc(megabytes << 20)));
  return bytesOf(
    `%PDF-1.5\n1 0 obj\n${spelledStream(data, '/Type/XRef/W[1 2 1]/Size 9/Filter/FlateDecode')}\nendobj\nstartxref\n9\n%%EOF`
  );
}

const WORDS = '(/Encrypt 5 0 R /DocMDP /ByteRange [0 1 2 3] trailer 9 0 obj startxref %%EOF)';
const FIELD_LOCK = (parameters: string) =>
  `/Reference[<</TransformMethod/FieldMDP/TransformParams<<${parameters}>>>>]`;

describe('the phone and the server give one verdict', () => {
  test.each<[string, string, () => Uint8Array | Promise<Uint8Array>]>([
    ['an empty file', 'not_a_pdf', () => new Uint8Array()],
    ['an image', 'not_a_pdf', () => bytesOf('\x89PNG\r\n\x1a\n')],
    [
      'text that mentions a PDF header',
      'not_a_pdf',
      () => bytesOf('They start with %PDF-1.7 and end with %%EOF')
    ],
    ['a header alone', 'pdf_damaged', () => bytesOf('%PDF-1.7\n')],
    ['encrypted', 'pdf_encrypted', fixtures.encryptedPdf],
    [
      'encrypted, with a broken table',
      'pdf_encrypted',
      async () => edited(await fixtures.encryptedPdf(), 'xref\n0', 'junk')
    ],
    [
      'encrypted, with no trailer',
      'pdf_encrypted',
      async () => edited(await fixtures.encryptedPdf(), /xref\n0.*/s, '')
    ],
    [
      'alarming words in the text',
      'accepted',
      () => spelledPdf([...onePage({ content: `${WORDS} Tj` }), WORDS])
    ],
    [
      'the same, with a broken table',
      'accepted',
      () => edited(spelledPdf([...onePage({ content: `${WORDS} Tj` }), WORDS]), 'xref\n0', 'junk')
    ],
    ['certified', 'pdf_certified', fixtures.certifiedPdf],
    [
      'certified only in its signature',
      'pdf_certified',
      () => signedWith('', '/Reference[<</TransformMethod/DocMDP>>]')
    ],
    [
      'locked by a signature',
      'pdf_certified',
      () => signedWith('/Lock<</Action/Include/Fields[]/P 1>>')
    ],
    ['every field locked', 'pdf_certified', () => signedWith('', FIELD_LOCK('/Action/All'))],
    [
      'one field locked',
      'accepted',
      () => signedWith('', FIELD_LOCK('/Action/Include/Fields[(price)]'))
    ],
    [
      'a dynamic XFA form',
      'pdf_dynamic_form',
      () => spelledPdf(onePage({ catalog: '/NeedsRendering true/AcroForm<</XFA 4 0 R>>' }))
    ],
    ['cut short', 'pdf_damaged', fixtures.damagedPdf],
    [
      'cut short in its last revision',
      'pdf_damaged',
      async () => (await fixtures.signedPdf()).slice(0, -400)
    ],
    ['lacking only its end marker', 'accepted', () => edited(simple, '%%EOF', '')],
    ['a wrong stream length', 'accepted', () => edited(simple, /Length \d\d/, 'Length 10')],
    ['a wrong startxref', 'accepted', () => edited(packedPdf(), /\d+\n%%EOF/, '7\n%%EOF')],
    ['a table numbered from 1', 'accepted', () => edited(simple, 'xref\n0', 'xref\n1')],
    [
      'signed, with wrong offsets',
      'pdf_damaged',
      () => edited(signedWith(''), '\n2 0 obj', '\n% moved\n2 0 obj')
    ],
    ['fewer pages than it declares', 'pdf_damaged', () => edited(simple, 'Count 1', 'Count 2')],
    ['a page tree with a loop', 'pdf_damaged', () => edited(simple, '[3 0 R]', '[2 0 R]')],
    [
      'content that is overwritten',
      'pdf_damaged',
      () => edited(simple, '4 0 obj', '\0\0\0\0\0\0\0')
    ],
    ['endless nesting', 'pdf_damaged', () => spelledPdf(onePage({ page: `/A${'['.repeat(1e5)}` }))],
    ['a table that unpacks without end', 'pdf_damaged', () => unpacksTo(100)],
    ['the most pages', 'accepted', () => withPages(LIMITS.pages)],
    ['one page too many', 'too_many_pages', () => withPages(LIMITS.pages + 1)]
  ])('%s: %s', async (_, verdict, make) => {
    const bytes = await make();
    expect(verdictOf(inspectPdf(bytes))).toBe(verdict);
    expect(verdictOf(await prepare(bytes))).toBe(verdict);
  });

  test('on seeded mutations', async () => {
    const verdicts = new Set();
    for (const bytes of await mutatedFiles(700, 1)) {
      const verdict = verdictOf(inspectPdf(bytes));
      const atSend = verdictOf(await prepare(bytes));
      // Only the server compares a signature with the bytes.
      expect(atSend.replace('pdf_signature_broken', 'accepted')).toBe(verdict);
      verdicts.add(atSend);
    }
    expect([...verdicts]).toEqual(
      expect.arrayContaining(['accepted', 'pdf_damaged', 'pdf_signature_broken'])
    );
  });
});

test('the phone refuses one byte too many, as the server does while receiving', () => {
  expect(verdictOf(inspectPdf(Buffer.concat([simple], LIMITS.pdfBytes + 1)))).toBe(
    'file_too_large'
  );
});

test.for(fixtures.readCorpus())('$name gives what its manifest says', file => {
  const result = inspectPdf(file.bytes);
  if (file.expect === 'accept') {
    expect(result).toMatchObject({
      ok: true,
      signed: file.existingSignatures > 0,
      pages: { length: file.pages }
    });
  } else {
    expect(verdictOf(result)).toBe(
      file.expect === 'refuse-encrypted' ? 'pdf_encrypted' : 'pdf_certified'
    );
  }
});

test.each([
  ['/MediaBox[0 0 600 800]/Rotate -90', '', 800, 600],
  ['/MediaBox[0 0 600 800]/Rotate 90', '/Rotate 0', 600, 800],
  ['/MediaBox[0 0 600 800]', '/CropBox[100 -50 900 300]', 500, 300],
  ['/MediaBox[600 800 -10 -20]', '/UserUnit 2.5', 1525, 2050],
  ['/MediaBox[0 0 600 800]', '/CropBox[0 0 0 0]/Rotate 45', 600, 800],
  ['', '', 612, 792]
])('a page under %s with %s shows as %d by %d', (tree, page, width, height) => {
  expect(inspectPdf(spelledPdf(onePage({ tree, page })))).toMatchObject({
    pages: [{ width, height }]
  });
});

test('a file that we signed reports its boxes, stamp and QR as taken', async () => {
  const result = inspectPdf(await ourOwnOutput());
  const { first, second, stamp, qr } = layoutFor(result.pages);
  const near = box =>
    Object.fromEntries(Object.entries(box).map(([key, value]) => [key, expect.closeTo(value, 4)]));
  expect(result.takenAreas).toEqual([first, second, stamp, qr].map(near));
});
