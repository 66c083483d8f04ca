import { expect, it } from 'vitest';
import { freshDatabaseUrl } from '../support';
import { rehearseRestore, WHOLE_AND_VALID } from './restore';

it('a document restored to PostgreSQL as the manual says can be signed on, and validates', async () => {
  const databases = [(await freshDatabaseUrl())!, (await freshDatabaseUrl())!];
  expect(await rehearseRestore('PostgreSQL', databases)).toEqual(WHOLE_AND_VALID);
});
