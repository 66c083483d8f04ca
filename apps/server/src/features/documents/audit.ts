import type { DocumentEvent } from '@esign/domain';
import { sql } from 'kysely';
import type { Account } from '../../platform/http/caller';
import { instant } from '../../platform/clock';
import type { Services } from '../../platform/services';
import { isOutOfSpace } from '../../platform/storage/error-code';
import { newId } from '../../platform/storage/new-id';

export type Actor = Pick<DocumentEvent, 'actorId' | 'actorName'>;
export type AuditEvent = Actor &
  Pick<DocumentEvent, 'type' | 'at'> &
  Partial<DocumentEvent & { certificateSerial: string }>;

export const PLATFORM: Actor = { actorId: null, actorName: null };

export const actorOf = ({ userId, fullName }: Account): Actor => ({
  actorId: userId,
  actorName: fullName
});

export async function recordEvents(
  { db }: Services,
  events: (AuditEvent & { documentId: string })[]
): Promise<void> {
  if (events.length === 0) return;
  await db
    .insertInto('auditEvents')
    .values(
      events.map(({ inBatch = null, ...event }) => ({
        ...{ id: newId(), method: null, from: null, to: null, ...event },
        inBatch: inBatch === null ? null : inBatch ? 1 : 0
      }))
    )
    // Only a second view by the same person can conflict.
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Records a person's first look at a document. */
export async function recordView(services: Services, documentId: string, actor: Actor) {
  try {
    await recordEvents(services, [
      { documentId, type: 'viewed', at: instant(services.clock), ...actor }
    ]);
  } catch (err) {
    // Documents stay readable on a full disk.
    if (!isOutOfSpace(err)) throw err;
    services.log.error({ err, documentId }, 'could not record a view');
  }
}

export async function readTimeline({ db }: Services, documentId: string): Promise<DocumentEvent[]> {
  const rows = await db
    .selectFrom('auditEvents')
    .select(['type', 'actorId', 'actorName', 'at', 'method', 'inBatch', 'from', 'to'])
    .where('documentId', '=', documentId)
    .orderBy('at')
    .orderBy('id')
    .execute();
  return rows.map(row => ({ ...row, inBatch: row.inBatch === null ? null : row.inBatch === 1 }));
}

/** Those of the documents that this person has looked at. */
export async function viewedBy({ db }: Services, actorId: string, documentIds: string[]) {
  const rows = await db
    .selectFrom('auditEvents')
    .select('documentId')
    .where('documentId', 'in', documentIds)
    .where('actorId', '=', actorId)
    // Written out, so that the planner sees that the index of views applies.
    .where('type', '=', sql.lit('viewed'))
    .execute();
  return new Set(rows.map(row => row.documentId));
}
