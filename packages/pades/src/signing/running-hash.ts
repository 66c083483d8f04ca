import { createSHA256 } from 'hash-wasm';
import type { IHasher } from 'hash-wasm';

let loading: Promise<IHasher> | undefined;
// One hasher serves every caller, which is safe because none waits while using it.
const sharedHasher = () => (loading ??= createSHA256());

/** Hashes a whole file so that `continueHash` can carry on. Node's own hashes cannot be saved. */
export async function startHash(file: Uint8Array) {
  return takeIn((await sharedHasher()).init(), [file]);
}

/** Carries on a SHA-256 from where it was saved, so that no byte of a file is hashed twice. */
export async function continueHash(saved: string, ...parts: Uint8Array[]) {
  return takeIn((await sharedHasher()).load(Buffer.from(saved, 'base64')), parts);
}

function takeIn(hasher: IHasher, parts: Uint8Array[]) {
  for (const part of parts) hasher.update(part);
  return { saved: Buffer.from(hasher.save()).toString('base64'), sha256: hasher.digest('hex') };
}
