import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** The path of every file under a file store's folder, work in progress included. */
export const filesUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
