import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { continueHash, startHash } from './running-hash';

const sha256Of = (...parts: Uint8Array[]) =>
  createHash('sha256').update(Buffer.concat(parts)).digest('hex');
const someBytes = fc.uint8Array({ maxLength: 200, size: 'max' });

test('a saved hash agrees with Node’s', () =>
  fc.assert(
    fc.asyncProperty(someBytes, someBytes, async (file, appended) => {
      const { saved, sha256 } = await startHash(file);
      expect(sha256).toBe(sha256Of(file));
      expect((await continueHash(saved, appended)).sha256).toBe(sha256Of(file, appended));
    }),
    { seed: 1 }
  ));
