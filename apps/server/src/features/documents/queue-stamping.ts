import { enqueue, type JobKind } from '../../platform/jobs/job';
import type { Tx } from '../../platform/storage/transaction';
import type { Change } from './change';
import { nextStamp } from './document';

export const stamping: JobKind<string> = { name: 'affix-stamps', lane: 'work' };

/** Starts stamping each document that has just had its last signature. */
export async function queueStamping(tx: Tx, changes: Change[]): Promise<void> {
  for (const { before, after } of changes) {
    if (before && !nextStamp(before) && nextStamp(after)) await enqueue(tx, stamping, after.id);
  }
}
