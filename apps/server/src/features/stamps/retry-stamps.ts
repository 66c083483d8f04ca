import type { Member } from '../../platform/http/caller';
import { managedBy } from '../documents/access';
import { requireOpen, stalledStamp, withStamp, type Document } from '../documents/document';
import { lockDocument } from '../documents/load-documents';
import { saveChanges } from '../documents/save-changes';
import { enqueue } from '../../platform/jobs/job';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/storage/transaction';
import { affixStampsJob } from './affix-stamps';

/** Gives a stamp whose retries are spent a fresh set. With no such stamp it changes nothing. */
export function retryStamps(services: Services, member: Member, id: string): Promise<Document> {
  return transact(services, async tx => {
    const before = managedBy(member, await lockDocument(tx, id));
    if (before.status !== 'completed') requireOpen(before, tx.clock.now());
    const stamp = stalledStamp(before);
    if (!stamp) return before;

    const after = withStamp(before, stamp.id, { state: 'pending', failures: 0, failure: null });
    await saveChanges(tx, [{ before, after }]);
    await enqueue(tx, affixStampsJob, id);
    return after;
  });
}
