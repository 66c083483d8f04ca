import { closeSync, constants, openSync, writeFile } from 'node:fs';
import { promisify } from 'node:util';

/** One call takes the bytes all the way to the disk, so this thread can hash them meanwhile. */
export async function writeThrough(path: string, bytes: Uint8Array) {
  const file = openSync(
    path,
    constants.O_WRONLY | constants.O_CREAT | constants.O_TRUNC | constants.O_SYNC,
    0o600
  );
  await promisify(writeFile)(file, bytes).finally(() => closeSync(file));
}
