import type { Member } from '../../platform/http/caller';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/storage/transaction';
import { actorOf } from './audit';
import { isSender } from './describe-document';
import { requireOpen, settle, type Document } from './document';
import { lockDocument, visibleTo } from './load-documents';
import { saveChanges } from './save-changes';

export function cancelDocument(services: Services, member: Member, id: string): Promise<Document> {
  return transact(services, async tx => {
    const before = visibleTo(member, await lockDocument(tx, id));
    if (!isSender(before, member)) throw new ApiError('not_the_sender');
    if (before.status === 'cancelled') return before;

    const now = tx.clock.now();
    requireOpen(before, now);
    const after = settle(before, 'cancelled');
    await saveChanges(tx, [
      { before, after, event: { type: 'cancelled', at: now.toISOString(), ...actorOf(member) } }
    ]);
    return after;
  });
}
