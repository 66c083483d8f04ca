import type { StampQuota } from '@esign/domain';
import type { Member } from '../../platform/http/caller';
import { instant } from '../../platform/clock';
import { ApiError } from '../../platform/http/api-error';
import { hashToken } from '../../platform/keys/tokens';
import type { Services } from '../../platform/services';
import { newId } from '../../platform/storage/new-id';
import { transact } from '../../platform/storage/transaction';
import { readQuota } from '../documents/stamp-quota';

/** Negative `units` take free stamps back. Any number of calls with one `key` count once. */
export function addQuota(
  services: Services,
  { companyId, userId }: Pick<Member, 'companyId' | 'userId'>,
  units: number,
  key?: string
): Promise<StampQuota> {
  const requestKey = key ? hashToken(`${userId}:${key}`) : null;
  return transact(services, async tx => {
    const { db, clock } = tx;
    const id = newId();
    const entry = await db
      .insertInto('stampLedger')
      .values({ id, companyId, change: units, actorId: userId, requestKey, at: instant(clock) })
      // Changes nothing, and so answers with the earlier entry.
      .onConflict(conflict =>
        conflict.columns(['requestKey', 'companyId']).doUpdateSet({ requestKey })
      )
      .returning(['id', 'change'])
      .executeTakeFirstOrThrow();
    if (entry.change !== units) throw new ApiError('quota_key_reused', { change: entry.change });
    if (entry.id !== id) return readQuota(tx, companyId);

    const { remaining } = await db
      .insertInto('stampQuotas')
      .values({ companyId, remaining: 0, reserved: 0 })
      // Locks the row against a send.
      .onConflict(conflict => conflict.column('companyId').doUpdateSet({ companyId }))
      .returning('remaining')
      .executeTakeFirstOrThrow();
    if (remaining + units < 0) throw new ApiError('stamps_not_free', { remaining });
    return db
      .updateTable('stampQuotas')
      .set({ remaining: remaining + units })
      .where('companyId', '=', companyId)
      .returning(['remaining', 'reserved'])
      .executeTakeFirstOrThrow();
  });
}
