import { expect, it } from 'vitest';
import { freshDatabaseUrl } from '../support';
import { rehearseRestore } from './restore';

it('a document restored as the manual says keeps its bytes, and can be signed on', async () => {
  const databases = [(await freshDatabaseUrl())!, (await freshDatabaseUrl())!];
  const { halfSigned, pdf } = await rehearseRestore('PostgreSQL', databases);
  expect(pdf.length).toBeGreaterThan(halfSigned.length);
  expect(pdf.subarray(0, halfSigned.length).equals(halfSigned)).toBe(true);
});
