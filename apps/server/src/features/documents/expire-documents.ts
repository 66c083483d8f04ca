import { setImmediate as nextTurn } from 'node:timers/promises';
import { instant, SECOND } from '../../platform/clock';
import type { Job } from '../../platform/jobs/job';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/storage/transaction';
import { PLATFORM } from './audit';
import { isOverdue, settle, type Document } from './document';
import { loadDocument, lockDocuments } from './load-documents';
import { saveChanges } from './save-changes';

const BATCH = 50;

function expire(services: Services, ids: string[]) {
  return transact(services, async tx => {
    const documents = [...(await lockDocuments(tx, ids)).values()];
    const now = tx.clock.now();
    await saveChanges(
      tx,
      documents
        .filter(document => isOverdue(document, now))
        .map(before => ({
          before,
          after: settle(before, 'expired'),
          event: { type: 'expired', at: before.expiresAt, ...PLATFORM }
        }))
    );
  });
}

/** Expires all that is past its time. Lists call this too, so they never wait for the job. */
export async function expireOverdue(services: Services, companyId?: string): Promise<void> {
  for (;;) {
    const due = await services.db
      .selectFrom('documents')
      .select('id')
      .where('dueAt', '<=', instant(services.clock))
      .$if(companyId !== undefined, query => query.where('companyId', '=', companyId ?? ''))
      .orderBy('dueAt')
      .limit(BATCH)
      .execute();
    if (due.length === 0) return;
    await expire(
      services,
      due.map(({ id }) => id)
    );
    if (due.length < BATCH) return;
    await nextTurn();
  }
}

/** A document as it stands now: expired first, if its time has passed. */
export async function loadCurrent(services: Services, id: string): Promise<Document> {
  const document = await loadDocument(services, id);
  if (!isOverdue(document, services.clock.now())) return document;
  await expire(services, [id]);
  return loadDocument(services, id);
}

export const expireDocumentsJob: Job = {
  name: 'expire-documents',
  lane: 'work',
  every: 30 * SECOND,
  run: services => expireOverdue(services)
};
