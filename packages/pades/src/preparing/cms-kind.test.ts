import { expect, test } from 'vitest';
import { signedPdf } from '../testing';
import { cmsKind } from './cms-kind';

const [, padded] = /\/Contents <(\w+)>/.exec(Buffer.from(await signedPdf()).toString('latin1'));
const hex = padded.slice(0, 8 + 2 * parseInt(padded.slice(4, 8), 16));

test.each([
  ['DER, padded as in a PDF', `${hex}000000`, 'with digest'],
  ['BER with no stated length, as Java writes it', `3080${hex.slice(8)}0000`, 'with digest'],
  ['an unknown digest', hex.replaceAll('608648016503040201', '60864801650304027f'), 'other'],
  ['more values than asn1js reads', `3080${'0500'.repeat(20_000)}0000`, 'other'],
  ['a time that is no time', '3003180141', 'unreadable'],
  ['cut short', hex.slice(0, -20), 'unreadable'],
  ['a length that is wrong', `30820100${hex.slice(8)}`, 'unreadable'],
  ['another type of content', hex.replace('2a864886f70d010702', '2a864886f70d010703'), 'unreadable']
])('%s', (_, cms, kind) => {
  expect(cmsKind(Buffer.from(cms, 'hex'))).toBe(kind);
});
