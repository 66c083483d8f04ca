import type { DocumentEvent, ErrorCode } from '@esign/domain';
import { HOUR, MINUTE } from '../../../platform/clock';
import { ApiError } from '../../../platform/http/api-error';
import type { Tx } from '../../../platform/storage/transaction';
import { readTimeline } from '../audit';

/** Refuses with `code` if the timeline has such an event within the last hour. */
export async function onceAnHour(
  tx: Tx,
  documentId: string,
  code: ErrorCode,
  isSuch: (event: DocumentEvent) => boolean
): Promise<void> {
  const last = (await readTimeline(tx, documentId)).findLast(isSuch);
  if (!last) return;
  const allowedAt = new Date(Date.parse(last.at) + HOUR);
  const minutes = Math.ceil((allowedAt.getTime() - tx.clock.now().getTime()) / MINUTE);
  if (minutes > 0) throw new ApiError(code, { minutes, resendAt: allowedAt.toISOString() });
}
