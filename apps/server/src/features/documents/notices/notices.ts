import { setImmediate as nextTurn } from 'node:timers/promises';
import { enqueue, type Job } from '../../../platform/jobs/job';
import { transact, type Tx } from '../../../platform/storage/transaction';
import { loadDocument } from '../load-documents';
import type { Change } from '../change';
import { mailCompletion, mailOutcome, mailTurn } from './mail-notices';

/** Something that people are told by mail. */
type Notice = { documentId: string } & (
  { kind: 'turn'; signerIds: string[] } | { kind: 'completed' | 'rejected' | 'expired' }
);

function noticesOf({ before, after }: Change): Notice[] {
  const { id: documentId, status } = after;
  if (status === 'completed' || status === 'rejected' || status === 'expired') {
    return status === before?.status ? [] : [{ documentId, kind: status }];
  }
  const signerIds = after.fields
    .filter((field, index) => field.state === 'ready' && before?.fields[index]?.state !== 'ready')
    .map(field => field.signerId);
  return signerIds.length > 0 ? [{ documentId, kind: 'turn', signerIds }] : [];
}

/** One job for a whole batch, so that signing does not grow with the number of recipients. */
export async function queueNotices(tx: Tx, changes: Change[]): Promise<void> {
  const notices = changes.flatMap(noticesOf);
  if (notices.length > 0) await enqueue(tx, mailNoticesJob, notices);
}

/** Safe to run twice, since an address gets one mail per event. */
export const mailNoticesJob: Job<Notice[]> = {
  name: 'mail-notices',
  lane: 'mail',
  async run(services, notices) {
    for (const notice of notices) {
      await transact(services, async tx => {
        const document = await loadDocument(tx, notice.documentId);
        if (notice.kind === 'turn') await mailTurn(tx, document, notice.signerIds);
        else if (notice.kind === 'completed') await mailCompletion(tx, document);
        else await mailOutcome(tx, document, notice.kind);
      });
      await nextTurn();
    }
  }
};
