import { createSHA256 } from 'hash-wasm';
import type { IHasher } from 'hash-wasm';
import { takeShortcut } from './hash-shortcut';

/** Where hash-wasm saves the fields of `sha256_ctx`, little-endian. Its version is pinned. */
const SAVED_LENGTH_AT = 68;
const SAVED_WORDS_AT = 76;

let loading: Promise<IHasher> | undefined;
// One hasher serves every caller, which is safe because none waits while using it.
const sharedHasher = () => (loading ??= createSHA256());

/** Hashes a whole file so that `continueHash` can carry on. Node's own hashes cannot be saved. */
export async function startHash(file: Uint8Array, shortcutAt?: number) {
  const hasher = (await sharedHasher()).init();
  if (shortcutAt === undefined) return takeIn(hasher, [file]);

  const { length, words } = takeShortcut(file, shortcutAt);
  const saved = Buffer.from(hasher.save());
  saved.writeBigUInt64LE(BigInt(length), SAVED_LENGTH_AT);
  saved.set(words.swap32(), SAVED_WORDS_AT);
  return takeIn(hasher.load(saved), [file.subarray(length)]);
}

/** Carries on a SHA-256 from where it was saved, so that no byte of a file is hashed twice. */
export async function continueHash(saved: string, ...parts: Uint8Array[]) {
  return takeIn((await sharedHasher()).load(Buffer.from(saved, 'base64')), parts);
}

function takeIn(hasher: IHasher, parts: Uint8Array[]) {
  for (const part of parts) hasher.update(part);
  return { saved: Buffer.from(hasher.save()).toString('base64'), sha256: hasher.digest('hex') };
}
