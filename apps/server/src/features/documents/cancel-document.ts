import type { Member } from '../../platform/http/caller';
import type { Services } from '../../platform/services';
import { requireOpen, settle } from './document';
import { manage } from './mending/manage';
import { saveChanges } from './save-changes';

export const cancelDocument = (services: Services, member: Member, id: string) =>
  manage(services, member, id, async (tx, before, by) => {
    if (before.status === 'cancelled') return before;
    requireOpen(before, tx.clock.now());
    const after = settle(before, 'cancelled');
    await saveChanges(tx, [{ before, after, event: { type: 'cancelled', ...by } }]);
    return after;
  });
