import fc from 'fast-check';
import { deflateSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { decodeStream } from './filters';
import { dictOf, PdfStream } from './objects';
import { Parser } from './parser';
import { serialize } from './serialize';

const parse = (text: string) => new Parser(Buffer.from(text, 'latin1')).value();
const decode = (entries, data: Uint8Array) =>
  Buffer.from(decodeStream(new PdfStream(dictOf(entries), data), value => value ?? null, 1e6));

test.each([
  ['[1 2 3 0 R 595.275590551181102 -.5 +3]', '[1 2 3 0 R 595.275590551181102 -.5 +3]'],
  ['[(a(b)\\)c) <4 1>%comment\n/A#20#2fb/]', '[(a(b)\\)c) <41> /A#20#2fb /]'],
  ['[1e-5 0.0-1 junk true]', '[0.000010 0.000000 null true]'],
  ['(C:\\Root\\\\a\\n)', '(C:Root\\\\a\\n)'],
  ['(\\18\\777\\1018)', '(\\0018\\377\\1018)'],
  ['<</A 1 stray/B>>', '<</A 1/B null>>'],
  ['<</A[1 2 endobj', '<</A [1 2]>>']
])('%s is written back as %s', (text, written) => {
  expect(serialize(parse(text))).toBe(written);
});

test('any name survives being written and read', () => {
  const names = fc.uint8Array().map(bytes => Buffer.from(bytes).toString('latin1'));
  fc.assert(
    fc.property(names, name => parse(serialize(name)) === name),
    { seed: 1 }
  );
});

test('ASCII filters are undone', () => {
  expect(decode({ Filter: 'ASCII85Decode' }, Buffer.from('z87cU\nRDZ~>')).toString()).toBe(
    '\0\0\0\0Hello'
  );
  expect(decode({ Filter: ['ASCIIHexDecode'] }, Buffer.from('48 6 97>00')).toString()).toBe('Hip');
});

test('each PNG predictor is undone', () => {
  const rows = [0, 10, 20, 1, 5, 5, 2, 1, 1, 3, 1, 1, 4, 1, 255];
  const entries = { Filter: 'FlateDecode', DecodeParms: dictOf({ Predictor: 15, Columns: 2 }) };
  expect([...decode(entries, deflateSync(Buffer.from(rows)))]).toEqual([
    10, 20, 5, 10, 6, 11, 4, 8, 5, 7
  ]);
});
