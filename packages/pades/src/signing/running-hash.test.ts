import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { SHORTCUT_BYTES, writeShortcut } from './hash-shortcut';
import { continueHash, startHash } from './running-hash';

const sha256Of = (...parts: Uint8Array[]) =>
  createHash('sha256').update(Buffer.concat(parts)).digest('hex');
const someBytes = fc.uint8Array({ maxLength: 200, size: 'max' });

async function expectSameAsNode(before: Uint8Array, after: Uint8Array, appended: Uint8Array) {
  const file = Buffer.concat([before, Buffer.alloc(SHORTCUT_BYTES), after]);
  writeShortcut(file, before.length);
  expect(file.subarray(before.length + SHORTCUT_BYTES)).toEqual(Buffer.from(after));

  for (const shortcutAt of [before.length, undefined]) {
    const { saved, sha256 } = await startHash(file, shortcutAt);
    expect(sha256).toBe(sha256Of(file));
    expect((await continueHash(saved, appended)).sha256).toBe(sha256Of(file, appended));
  }
}

test('a saved hash agrees with Node’s, with or without the shortcut', () =>
  fc.assert(fc.asyncProperty(someBytes, someBytes, someBytes, expectSameAsNode), { seed: 1 }));

test('the shortcut works at every place in a block, and far into a file', async () => {
  for (const length of [...Array(130).keys(), 2 ** 24 + 57]) {
    await expectSameAsNode(Buffer.alloc(length, 'scan'), Buffer.from('xref'), Buffer.from('sig'));
  }
});

test('a shortcut that is not in the file gives no hash', async () => {
  await expect(startHash(Buffer.alloc(200), 10)).rejects.toThrow('No hash shortcut');
});
