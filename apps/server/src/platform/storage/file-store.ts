import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { HOUR } from '../clock';
import { ignoreMissing } from './error-code';

/** Bytes, or a file at one of the store's temporary paths, which is moved and not copied. */
export type FileContent = Uint8Array | { tempPath: string };

/** Files that are written once. Use `withNewFile`, which ties each to the row that names it. */
export interface FileStore {
  /** Answers once the file is whole and on the disk. */
  put(key: string, content: FileContent): Promise<void>;
  read(key: string): Promise<Buffer>;
  stream(key: string): Promise<Readable>;
  /** For a worker to read. */
  pathOf(key: string): string;
  /** Undefined for a file that is missing. */
  size(key: string): Promise<number | undefined>;
  remove(key: string): Promise<void>;
  /** A fresh name for work in progress, on the store's own disk. */
  tempPath(): string;
  /** Clears the work in progress that a killed process left: no live request takes an hour. */
  sweep(): Promise<void>;
}

/** Waits until a file's content, or a folder's list of names, has reached the disk. */
export async function flushToDisk(path: string, kind: 'file' | 'folder'): Promise<void> {
  // Windows cannot open a folder, and journals its names itself.
  if (kind === 'folder' && process.platform === 'win32') return;
  const handle = await open(path, kind === 'file' ? 'r+' : 'r');
  await handle.sync().finally(() => handle.close());
}

export const storedPath = (root: string, key: string) => join(root, key.slice(0, 2), key);

export async function openFileStore(root: string, flush = flushToDisk): Promise<FileStore> {
  const tempFolder = join(root, 'tmp');
  await mkdir(tempFolder, { recursive: true, mode: 0o700 });
  const pathOf = (key: string) => storedPath(root, key);
  const tempPath = () => join(tempFolder, randomUUID());

  async function moveIn(key: string, source: string) {
    const folder = dirname(pathOf(key));
    const [created] = await Promise.all([
      mkdir(folder, { recursive: true, mode: 0o700 }),
      flush(source, 'file')
    ]);
    await rename(source, pathOf(key));
    await Promise.all([flush(folder, 'folder'), created && flush(root, 'folder')]);
  }

  return {
    pathOf,
    tempPath,
    async put(key, content) {
      if ('tempPath' in content) return moveIn(key, content.tempPath);
      const path = tempPath();
      try {
        await writeFile(path, content, { mode: 0o600 });
        await moveIn(key, path);
      } finally {
        await rm(path, { force: true });
      }
    },
    read: key => readFile(pathOf(key)),
    // Opened first, so that a missing file is an error before any answer has begun.
    stream: async key => (await open(pathOf(key))).createReadStream({ highWaterMark: 256 * 1024 }),
    size: key => stat(pathOf(key)).then(found => found.size, ignoreMissing),
    remove: key => rm(pathOf(key), { force: true }),
    async sweep() {
      for (const name of await readdir(tempFolder)) {
        const path = join(tempFolder, name);
        const found = await stat(path).catch(() => undefined);
        if (found && found.mtimeMs < Date.now() - HOUR) await rm(path, { force: true });
      }
    }
  };
}

/** The folders that hold stored files, each named by the first two characters of their keys. */
export async function keyPrefixesIn(root: string): Promise<string[]> {
  return (await readdir(root)).filter(name => name.length === 2);
}
