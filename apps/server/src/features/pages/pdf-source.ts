import type { FileParts } from '@esign/pages';
import { createHash } from 'node:crypto';
import { readSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { ignoreMissing } from '../../platform/storage/error-code';

/** A file on the disk and the bytes that follow it, with the size and hash of both together. */
export interface PdfSource {
  path: string;
  appended: Uint8Array;
  size: number;
  sha256: string;
}

const chunk = new Uint8Array(256 * 1024);

/** Lends the file if it matches its hash. It is never in memory whole. */
export async function withSoundFile<Result>(
  { path, appended, size, sha256 }: PdfSource,
  use: (file: FileParts) => Promise<Result>
): Promise<Result | undefined> {
  const handle = await open(path).catch(ignoreMissing);
  if (!handle) return undefined;
  try {
    const stored = size - appended.length;
    if ((await handle.stat()).size !== stored) return undefined;
    const file: FileParts = {
      length: size,
      read(target, start) {
        const fromDisk = Math.min(target.length, Math.max(0, stored - start));
        readSync(handle.fd, target, 0, fromDisk, start);
        const rest = appended.subarray(Math.max(0, start - stored));
        target.set(rest.subarray(0, target.length - fromDisk), fromDisk);
      }
    };
    return hashOf(file) === sha256 ? await use(file) : undefined;
  } finally {
    await handle.close();
  }
}

function hashOf(file: FileParts): string {
  const hash = createHash('sha256');
  for (let start = 0; start < file.length; start += chunk.length) {
    const part = chunk.subarray(0, file.length - start);
    file.read(part, start);
    hash.update(part);
  }
  return hash.digest('hex');
}
