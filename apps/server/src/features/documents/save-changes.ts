import { isOpen } from '@esign/domain';
import { queueStamping } from './queue-stamping';
import { moveQuota } from './stamp-quota';
import type { Tx } from '../../platform/storage/transaction';
import { recordEvents } from './audit';
import type { Change } from './change';
import { keepSearchTexts } from './listing/search-texts';
import { reshelve } from './listing/shelves';
import { queueNotices } from './notices/announce';
import { writePdfStates } from './pdf-states';
import { updateRows } from './update-rows';

/**
 * The one way in which documents change. Everything that follows from a change (the audit row,
 * quota, lists, counts, mail and stamping) is worked out here from before and after, and written in
 * the same transaction, a whole batch at a time.
 */
export async function saveChanges(tx: Tx, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  await updateRows(tx, changes);
  await keepSearchTexts(tx, changes);
  await storeRevisions(tx, changes);
  await keepPdfStates(tx, changes);
  await recordEvents(
    tx,
    changes.flatMap(({ after, event }) => (event ? [{ ...event, documentId: after.id }] : []))
  );
  await queueNotices(tx, changes);
  await queueStamping(tx, changes);
  // Last, since a whole company shares these rows and waits for their locks.
  await moveQuota(tx, changes);
  await reshelve(tx, changes);
}

async function storeRevisions({ db }: Tx, changes: Change[]) {
  const rows = changes.flatMap(({ after, appended }) => {
    if (!appended) return [];
    const { sha256, size, bytes } = appended;
    return {
      documentId: after.id,
      revision: after.revision,
      sha256,
      size,
      bytes: Buffer.from(bytes)
    };
  });
  if (rows.length > 0) await db.insertInto('revisions').values(rows).execute();
}

async function keepPdfStates({ db }: Tx, changes: Change[]) {
  const closed = changes.filter(({ after }) => !isOpen(after.status)).map(({ after }) => after.id);
  if (closed.length > 0) {
    await db.deleteFrom('pdfStates').where('documentId', 'in', closed).execute();
  }

  const states = changes.flatMap(({ after, appended }) =>
    appended && isOpen(after.status) ? [{ documentId: after.id, state: appended.state }] : []
  );
  if (states.length > 0) await writePdfStates(db, states);
}
