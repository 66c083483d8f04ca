import { validatePdfs } from '@esign/pades/testing';
import { expect, it } from 'vitest';
import { rehearseRestore } from './restore';

it('a document restored as the manual says can be signed on, and validates', async () => {
  const { pdf, root } = await rehearseRestore('SQLite');
  const [{ problems, signatures }] = await validatePdfs([pdf], root);
  expect(problems).toEqual([]);
  expect(signatures.map(({ signer, trusted }) => [signer, trusted])).toEqual([
    ['Dewi Lestari', true],
    ['Budi Santoso', true]
  ]);
});
