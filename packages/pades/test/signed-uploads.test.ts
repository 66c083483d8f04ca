import { describe, expect, test } from 'vitest';
import { inspectPdf } from '../src/inspect';
import { signedPdf } from '../src/testing';
import { onePage, spelledPdf } from '../src/testing/spelled';
import { bytesOf, edited, signedThenUpdated, textOf } from './awkward-files';
import { prepare, prepareAccepted, signFully } from './signing-support';

const simple = spelledPdf(onePage());
const signed = await signedPdf(simple, 'hidden');
const withObject = (body: string) => spelledPdf([...onePage({ catalog: '/Extra 5 0 R' }), body]);

describe('syntax that stops a validator', () => {
  test.each([
    ['[1 junk]', 'a word that is no value'],
    ['[1 )]', 'a stray delimiter'],
    ['[1 2', 'an early endobj'],
    ['<</BaseFont/Arial Bold/A 1>>', 'a key that is no name'],
    ['<12x4>', 'a bad hexadecimal string'],
    ['<12\xa034>', 'a bad hexadecimal string'],
    ['[0 0 R]', 'a reference to object 0'],
    ['<</Length 1>>stream\nabc\nendstream', 'a wrong stream length'],
    ['('.repeat(80), 'no readable value']
  ])('is mended in an unsigned file, and named in a signed one: %j', async (body, cause) => {
    expect(await prepare(withObject(body))).toMatchObject({ ok: true });
    expect(inspectPdf(await signedPdf(withObject(body), 'hidden'))).toMatchObject({
      code: 'pdf_damaged',
      detail: expect.stringContaining(`Object 5 has ${cause}`)
    });
  });

  test.each(['[/\xcb\xce\xcc\xe5]', '(C:\\Root)', '(\\18)', '<<>> stray', '[1\x000 R]'])(
    'is accepted when it is minor and was signed, but not when it came later: %j',
    async body => {
      expect(await prepare(await signedPdf(withObject(body), 'hidden'))).toMatchObject({
        ok: true
      });
      expect(inspectPdf(await signedThenUpdated(body))).toMatchObject({ code: 'pdf_damaged' });
    }
  );

  test.each<[string, string | RegExp, string]>([
    ['the header', '%PDF-1.4', '%PDF-x.4'],
    ['a row of a table', /0(\d{9} 00000 n \ntrailer)/, ' $1'],
    ['a trailer', '/Size 5', '/Sixe 5'],
    ['the last startxref', /startxref(\n\d+\n%%EOF\n)$/, 'startxxxx$1'],
    ['the list of fields', /(Fields \[\d+ 0) R/, '$1 1'],
    ['a ByteRange', '/ByteRange', '/ByteRang1']
  ])('is refused in %s', (_, from, to) => {
    expect(inspectPdf(edited(signed, from, to))).toMatchObject({ code: 'pdf_damaged' });
  });
});

test.each<[string, string | RegExp, string]>([
  ['its page is changed', '280 380', '290 380'],
  ['its value is no CMS', '/Contents <30', '/Contents <31'],
  ['its value and its format are both damaged', /CAdES(.*)<30/, 'CAdEx$1<31'],
  ['its value is longer than it says', /Contents <30820./, 'Contents <308201']
])('a signature is broken when %s', async (_, from, to) => {
  expect(await prepare(edited(signed, from, to))).toMatchObject({ code: 'pdf_signature_broken' });
});

test.each(['Certs', 'CRLs', 'OCSPs'])(
  'damaged %s refuse a signed file, and are left out of an unsigned one',
  async list => {
    const unsigned = spelledPdf([
      ...onePage({ catalog: `/DSS<</${list}[5 0 R]>>` }),
      '<</Length 11>>stream\n0\x20cut short\nendstream'
    ]);
    expect(textOf((await signFully(unsigned)).bytes)).not.toContain('cut short');
    expect(await prepare(await signedPdf(unsigned, 'hidden'))).toMatchObject({
      code: 'pdf_signature_broken',
      detail: expect.stringContaining(list)
    });
  }
);

test('a signature in a format that we cannot check is kept', async () => {
  const renamed = edited(signed, 'ETSI.CAdES.detached', 'adbe.x509.rsa_sha1 ');
  const other = bytesOf(
    textOf(renamed).replace(/<3082\w+/, value => '<04'.padEnd(value.length, '1'))
  );
  expect((await prepareAccepted(other)).bytes).toBe(other);
});

test('a signature that was void already, since the file was saved anew, is kept', async () => {
  const [signature] = /<<.*\/ByteRange.*>>/.exec(textOf(signed));
  const savedAnew = spelledPdf([
    ...onePage({ catalog: '/AcroForm<</Fields[5 0 R]>>' }),
    '<</FT/Sig/T(earlier)/V 6 0 R>>',
    signature
  ]);
  expect((await prepareAccepted(savedAnew)).bytes).toBe(savedAnew);
});

test('bytes put before the header after signing are taken off again', async () => {
  const { bytes } = await prepareAccepted(bytesOf(`From: scanner\r\n\r\n${textOf(signed)}`));
  expect(textOf(bytes)).toBe(textOf(signed));
});

test('no new object takes the number of a missing one', async () => {
  const upload = await signedPdf(spelledPdf(onePage({ page: '/Thumb 30 0 R' })), 'hidden');
  expect(textOf((await signFully(upload)).bytes)).not.toContain('\n30 0 obj');
});
