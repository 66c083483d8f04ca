import { expect, it } from 'vitest';
import { rehearseRestore, WHOLE_AND_VALID } from './restore';

it('a document restored to SQLite as the manual says can be signed on, and validates', async () => {
  expect(await rehearseRestore('SQLite')).toEqual(WHOLE_AND_VALID);
});
