import { isOpen, type StampQuota } from '@esign/domain';
import type { Document } from './document';
import type { Change } from './change';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/storage/transaction';

export async function readQuota({ db }: Services, companyId: string): Promise<StampQuota> {
  const quota = await db
    .selectFrom('stampQuotas')
    .select(['remaining', 'reserved'])
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  return quota ?? { remaining: 0, reserved: 0 };
}

/** An affixed stamp has used its unit. Any other holds one while the document is open. */
function unitsHeld(document: Document | undefined) {
  if (!document) return { used: 0, reserved: 0 };
  const used = document.stamps.filter(stamp => stamp.state === 'affixed').length;
  return { used, reserved: isOpen(document.status) ? document.stamps.length - used : 0 };
}

/** Reserves at send, charges on affixing, and releases what a closed document did not use. */
export async function moveQuota(tx: Tx, changes: Change[]): Promise<void> {
  for (const { before, after } of changes) {
    const [was, is] = [unitsHeld(before), unitsHeld(after)];
    const reserved = is.reserved - was.reserved;
    const needed = reserved + is.used - was.used;
    if (reserved === 0 && needed === 0) continue;

    const { numUpdatedRows } = await tx.db
      .updateTable('stampQuotas')
      .set(eb => ({
        remaining: eb('remaining', '-', needed),
        reserved: eb('reserved', '+', reserved)
      }))
      .where('companyId', '=', after.companyId)
      .where('remaining', '>=', needed)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) {
      const { remaining } = await readQuota(tx, after.companyId);
      throw new ApiError('stamp_quota_exceeded', { needed, remaining });
    }
  }
}
