import type { PdfAuthority } from '@esign/pades';
import { instant, MINUTE, SECOND } from '../../platform/clock';
import { loadAuthority } from '../certificates/authority';
import { pdfAuthority } from '../certificates/pdf-authority';
import { PLATFORM } from '../documents/audit';
import {
  nextStamp,
  stalledStamp,
  withStamp,
  type Document,
  type Stamp
} from '../documents/document';
import { loadCurrent } from '../documents/expire-documents';
import { lockDocument } from '../documents/load-documents';
import { afterAppending } from '../documents/long-term/after-appending';
import { currentPdfState } from '../documents/pdf-states';
import { stamping } from '../documents/queue-stamping';
import { saveChanges } from '../documents/save-changes';
import { findLostFiles, streamPdf } from '../documents/stored-pdf';
import { enqueue, type Job } from '../../platform/jobs/job';
import type { Services } from '../../platform/services';
import { newId } from '../../platform/storage/new-id';
import { transact, type Tx } from '../../platform/storage/transaction';
import { StampRefused, type AffixedStamp } from './stamp-issuer';

/** The wait before each automatic retry. After the last one, the sender is asked. */
export const RETRY_DELAYS = [10 * SECOND, MINUTE, 5 * MINUTE];

const UNEXPLAINED = {
  en: 'The stamp service failed or could not be reached.',
  id: 'Layanan meterai gagal atau tidak dapat dihubungi.'
};

export const affixStampsJob: Job<string> = { ...stamping, run: affixStamps };

/** Affixes a document's stamps one by one, until none is left or one has to wait. */
async function affixStamps(services: Services, documentId: string) {
  for (;;) {
    const document = await loadCurrent(services, documentId);
    const stamp = nextStamp(document);
    if (!stamp || stalledStamp(document)) return;
    if (stamp.retryAt !== null && stamp.retryAt > instant(services.clock)) return;

    // A damaged file is no failure of the stamp's: the job itself is retried until the file is back.
    const lost = (await findLostFiles(services, [documentId])).get(documentId);
    if (lost) throw lost;
    const pdfState = await currentPdfState(services, documentId);
    const authority = await pdfAuthority(services, await loadAuthority(services));

    // The issuer may be slow or remote, so no lock is held while it works.
    const outcome = await askIssuer(services, document, stamp, pdfState).catch((err: unknown) => {
      services.log.warn({ err, documentId }, 'could not affix a stamp');
      return err instanceof StampRefused ? err : new StampRefused(UNEXPLAINED);
    });

    await transact(services, async tx => {
      const before = await lockDocument(tx, documentId);
      const waiting = nextStamp(before);
      // Cancelled meanwhile, or another run of this job was quicker.
      if (waiting?.id !== stamp.id || waiting.failures !== stamp.failures) return;
      if (before.revision !== document.revision) return;
      if (outcome instanceof StampRefused) await recordFailure(tx, before, stamp, outcome);
      else await recordStamp(tx, before, stamp, outcome, authority);
    });
  }
}

async function askIssuer(services: Services, document: Document, stamp: Stamp, pdfState: string) {
  return services.stampIssuer.affix(services, {
    stampId: stamp.id,
    box: stamp.box,
    timeZone: document.timeZone,
    pdfState,
    readPdf: async () => (await streamPdf(services, document)).stream
  });
}

async function recordStamp(
  tx: Tx,
  before: Document,
  stamp: Stamp,
  affixed: AffixedStamp,
  authority: PdfAuthority
) {
  const { serial, revision } = affixed;
  const at = affixed.time.toISOString();
  const stamped = withStamp(before, stamp.id, {
    state: 'affixed',
    serial,
    failure: null,
    retryAt: null
  });
  await tx.db
    .insertInto('stampLedger')
    .values({ id: newId(), companyId: before.companyId, change: -1, stampId: stamp.id, at })
    .execute();
  await saveChanges(tx, [
    {
      before,
      ...(await afterAppending(stamped, revision, at, authority)),
      event: { type: 'stamped', at, ...PLATFORM }
    }
  ]);
}

async function recordFailure(tx: Tx, before: Document, stamp: Stamp, { reason }: StampRefused) {
  const delay = RETRY_DELAYS[stamp.failures];
  const after = withStamp(before, stamp.id, {
    state: 'failed',
    failures: stamp.failures + 1,
    failure: JSON.stringify(reason),
    retryAt: delay === undefined ? null : instant(tx.clock, delay)
  });
  await saveChanges(tx, [{ before, after }]);
  if (delay !== undefined) await enqueue(tx, affixStampsJob, before.id, { delay });
}
