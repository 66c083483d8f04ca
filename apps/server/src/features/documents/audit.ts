import type { Account } from '../../platform/http/caller';
import { instant } from '../../platform/clock';
import type { Services } from '../../platform/services';
import { isOutOfSpace } from '../../platform/storage/error-code';
import { newId } from '../../platform/storage/new-id';
import type { DocumentTables } from './tables';

type EventRow = DocumentTables['auditEvents'];

export type Actor = Pick<EventRow, 'actorId' | 'actorName'>;
export type AuditEvent = Actor & Pick<EventRow, 'type' | 'at'> & Partial<Pick<EventRow, 'method'>>;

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
    .values(events.map(event => ({ id: newId(), method: null, ...event })))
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
