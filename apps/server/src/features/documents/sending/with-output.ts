import { rm } from 'node:fs/promises';
import type { Services } from '../../../platform/services';

/** Lends a path for what a worker makes of an upload, and removes the file unless `use` stored it. */
export async function withOutput<T>(
  { files }: Services,
  use: (path: string) => Promise<T>
): Promise<T> {
  const path = files.tempPath();
  return use(path).finally(() => rm(path, { force: true }));
}
