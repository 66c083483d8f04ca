import { DAY, HOUR, instant } from '../../../platform/clock';
import { enqueue, type Job } from '../../../platform/jobs/job';
import { removeFileJob } from '../../../platform/storage/new-file';
import { transact } from '../../../platform/storage/transaction';

/** Removes expired uploads, and withdrawn keys that no request can still be on its way with. */
export const forgetUploads: Job = {
  name: 'forget-uploads',
  lane: 'work',
  every: HOUR,
  run: services =>
    transact(services, async tx => {
      const { db, clock } = tx;
      const expired = await db
        .deleteFrom('heldUploads')
        .where('expiresAt', '<=', instant(clock))
        .returning('fileKey')
        .execute();
      for (const { fileKey } of expired) if (fileKey) await enqueue(tx, removeFileJob, fileKey);
      await db
        .deleteFrom('withdrawnKeys')
        .where('withdrawnAt', '<', instant(clock, -DAY))
        .execute();
    })
};
