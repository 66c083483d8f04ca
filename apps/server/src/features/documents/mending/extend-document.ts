import { isExpiryInRange } from '@esign/domain';
import { invalidInput } from '../../../platform/http/api-error';
import type { Member } from '../../../platform/http/caller';
import type { Services } from '../../../platform/services';
import { requireOpen } from '../document';
import { signerLinksEnd } from '../links';
import { saveChanges } from '../save-changes';
import { manage } from './manage';

export const extendDocument = (services: Services, member: Member, id: string, until: Date) =>
  manage(services, member, id, async (tx, before, by) => {
    requireOpen(before, tx.clock.now());
    if (until < new Date(before.expiresAt)) throw invalidInput({ expiresAt: 'expiry_not_later' });
    const expiresAt = until.toISOString();
    if (expiresAt === before.expiresAt) return before;
    if (!isExpiryInRange(until, new Date(before.createdAt))) {
      throw invalidInput({ expiresAt: 'expiry_too_late' });
    }

    const after = { ...before, expiresAt, dueAt: expiresAt };
    await tx.db
      .updateTable('documentLinks')
      .set({ expiresAt: signerLinksEnd(after) })
      .where('documentId', '=', id)
      .execute();
    // There is a new last day to remind on.
    await tx.db
      .updateTable('notices')
      .set({ remindAt: by.at })
      .where('documentId', '=', id)
      .where('kind', '=', 'turn')
      .execute();
    const event = { type: 'extended', from: before.expiresAt, to: expiresAt, ...by } as const;
    await saveChanges(tx, [{ before, after, event }]);
    return after;
  });
