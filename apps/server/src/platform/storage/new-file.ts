import { randomUUID } from 'node:crypto';
import { HOUR } from '../clock';
import { enqueue, type Job } from '../jobs/job';
import type { Services } from '../services';
import type { FileContent } from './file-store';
import { transact, type Tx } from './transaction';

export const removeFileJob: Job<string> = {
  name: 'remove-file',
  lane: 'work',
  run: ({ files }, key) => files.remove(key)
};

export interface NewFile {
  key: string;
  /** Call it in the transaction that writes the key into a row. */
  keep(tx: Tx): Promise<void>;
}

/** False if the removal was called off before, or has begun. */
async function callOffRemoval({ db }: Tx, key: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('jobs')
    .where('id', '=', key)
    .where('lease', 'is', null)
    .where('attempts', '=', 0)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/**
 * Stores a file that stays only if `use` commits its `keep`. Its removal is queued before it exists,
 * so a crash at any point leaves neither a file without a row nor a row without its file.
 */
export async function withNewFile<T>(
  services: Services,
  content: FileContent,
  use: (file: NewFile) => Promise<T>
): Promise<T> {
  const key = randomUUID();
  let isKept = false;
  async function keep(tx: Tx) {
    if (!(await callOffRemoval(tx, key))) throw new Error(`The new file ${key} was removed`);
    tx.afterCommit(() => (isKept = true));
  }

  await transact(services, tx => enqueue(tx, removeFileJob, key, { id: key, delay: HOUR }));
  try {
    await services.files.put(key, content);
    return await use({ key, keep });
  } finally {
    if (!isKept) await removeUnlessKept(services, key);
  }
}

/** A commit whose answer was lost may still have happened, so the database has the last word. */
async function removeUnlessKept(services: Services, key: string) {
  await transact(services, async tx => {
    if (await callOffRemoval(tx, key)) await tx.files.remove(key);
  }).catch((err: unknown) => services.log.warn({ err, key }, 'left a file for its job to remove'));
}
