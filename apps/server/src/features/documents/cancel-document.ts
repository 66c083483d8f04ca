import type { Member } from '../../platform/http/caller';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/storage/transaction';
import { managedBy } from './access';
import { actorOf } from './audit';
import { requireOpen, settle, type Document } from './document';
import { lockDocument } from './load-documents';
import { saveChanges } from './save-changes';

export function cancelDocument(services: Services, member: Member, id: string): Promise<Document> {
  return transact(services, async tx => {
    const before = managedBy(member, await lockDocument(tx, id));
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
