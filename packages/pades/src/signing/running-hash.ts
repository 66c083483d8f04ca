import { createSHA256 } from 'hash-wasm';
import type { IHasher } from 'hash-wasm';

let loading: Promise<IHasher> | undefined;

/**
 * Carries on a SHA-256 from where it was saved, or starts one, so that no byte of a file is hashed
 * twice. Node's own hashes cannot be saved.
 */
export async function continueHash(saved: string | undefined, ...parts: Uint8Array[]) {
  // One hasher serves every caller, which is safe because nothing below waits.
  const hasher = await (loading ??= createSHA256());
  if (saved === undefined) hasher.init();
  else hasher.load(Buffer.from(saved, 'base64'));
  for (const part of parts) hasher.update(part);
  return { saved: Buffer.from(hasher.save()).toString('base64'), sha256: hasher.digest('hex') };
}
