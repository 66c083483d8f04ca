import { declaredObjects } from '@esign/pades';
import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { RefusedFile } from '../refused-file';

/** A PDF in memory or on the disk. A held one comes with the hash that it must have. */
export type PdfSource = Uint8Array | { path: string; sha256?: string };

/** The most that takes no more than a few dozen milliseconds. */
const LIGHT = { bytes: 4 * 1024 * 1024, objects: 10_000 };

export const sha256Of = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

export function readSource(source: PdfSource): Uint8Array {
  if (!('path' in source)) return source;
  const bytes = readFileSync(source.path);
  if (!source.sha256 || source.sha256 === sha256Of(bytes)) return bytes;
  throw new RefusedFile('upload_not_held', 'The held file does not match its hash');
}

export function readSourceIfLight(source: PdfSource): Uint8Array | undefined {
  const size = 'path' in source ? statSync(source.path).size : source.length;
  const bytes = size <= LIGHT.bytes ? readSource(source) : undefined;
  return bytes && declaredObjects(bytes) <= LIGHT.objects ? bytes : undefined;
}
