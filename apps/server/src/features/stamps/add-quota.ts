import type { StampQuota } from '@esign/domain';
import type { Member } from '../../platform/http/caller';
import { instant } from '../../platform/clock';
import type { Services } from '../../platform/services';
import { newId } from '../../platform/storage/new-id';
import { transact } from '../../platform/storage/transaction';

export function addQuota(
  services: Services,
  { companyId, userId }: Pick<Member, 'companyId' | 'userId'>,
  units: number
): Promise<StampQuota> {
  return transact(services, async ({ db, clock }) => {
    await db
      .insertInto('stampLedger')
      .values({ id: newId(), companyId, change: units, actorId: userId, at: instant(clock) })
      .execute();
    return db
      .insertInto('stampQuotas')
      .values({ companyId, remaining: units, reserved: 0 })
      .onConflict(conflict =>
        conflict
          .column('companyId')
          .doUpdateSet(eb => ({ remaining: eb('stampQuotas.remaining', '+', units) }))
      )
      .returning(['remaining', 'reserved'])
      .executeTakeFirstOrThrow();
  });
}
