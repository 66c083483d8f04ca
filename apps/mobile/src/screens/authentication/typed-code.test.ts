import { digitsAfterEdit, findCode } from './typed-code';

test.each([
  ['042917', '042917'],
  [' 042 917\n', '042917'],
  ['042-917', '042917'],
  ['０４２９１７', '042917'],
  ['042917 - kode eSign Anda / your eSign code', '042917'],
  ['For 12 documents. Your code: 042917', '042917'],
  ['081234567890', undefined],
  ['04291', undefined]
])('the code in %j is %s', (pasted, code) => expect(findCode(pasted)).toBe(code));

test.each([
  ['04', '042', '042'],
  ['042', '04', '04'],
  ['04', '04x', '04'],
  ['04', '04555123', '555123'],
  ['04', '042917', '042917'],
  ['', '0429171', '042917']
])('%j edited to %j shows %j', (before, edited, shown) =>
  expect(digitsAfterEdit(before, edited)).toBe(shown)
);
