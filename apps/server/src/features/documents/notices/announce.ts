import { isOpen } from '@esign/domain';
import { instant } from '../../../platform/clock';
import { enqueue, type Job } from '../../../platform/jobs/job';
import type { Services } from '../../../platform/services';
import type { Tx } from '../../../platform/storage/transaction';
import type { Change } from '../change';
import { copyAddresses } from '../copy-addresses';
import type { Document, Field } from '../document';
import { withEachLocked } from '../load-documents';
import { managersOf, partiesTo } from '../people';
import type { Ending } from '../tables';
import { notify, REQUESTS, toSigner, withdrawNotices, type NewNotice } from './notify';
import { nextReminderAt } from './reminder-times';
import { reportHoldUps } from './report-hold-ups';

/** A turn that has begun, or a document's end. */
interface News {
  documentId: string;
  kind: 'turn' | Ending;
  /** With an end: those whose turn it was, which the document no longer shows. */
  signerIds?: string[];
}

const inTurn = (fields: Field[] = []) =>
  fields.filter(({ state }) => state === 'ready').map(({ signerId }) => signerId);

/** One job for a whole batch, so that signing does not grow with the number of recipients. */
export async function queueNotices(tx: Tx, changes: Change[]): Promise<void> {
  const turns: News[] = [];
  const endings: News[] = [];
  for (const { before, after } of changes) {
    const { id: documentId, status } = after;
    const signerIds = inTurn(before?.fields);
    if (!isOpen(status) && status !== before?.status) {
      endings.push({ documentId, kind: status as Ending, signerIds });
    } else if (inTurn(after.fields).some(id => !signerIds.includes(id))) {
      turns.push({ documentId, kind: 'turn' });
    }
  }
  if (turns.length > 0) await enqueue(tx, announceTurnsJob, turns);
  if (endings.length > 0) await enqueue(tx, announceEndingsJob, endings);
  await withdrawNotices(
    tx,
    endings.map(({ documentId }) => documentId),
    REQUESTS
  );
}

/** Asks whoever has their turn and has not been asked, and tells the sender who cannot sign. */
export async function askSigners(tx: Tx, documents: Document[]): Promise<void> {
  if (documents.length === 0) return;
  const now = instant(tx.clock);
  const parties = (await partiesTo(tx, documents)).filter(({ field }) => field.state === 'ready');
  await notify(
    tx,
    parties.map(party => ({
      ...toSigner(party, 'turn'),
      remindAt: nextReminderAt({ askedAt: now, lastAt: now, expiresAt: party.document.expiresAt })
    }))
  );
  await reportHoldUps(tx, documents);
}

async function tellOfEndings(tx: Tx, endings: (News & { document: Document })[]) {
  if (endings.length === 0) return;
  const documents = endings.map(({ document }) => document);
  const parties = await partiesTo(tx, documents);
  const copies = await copyAddresses(
    tx,
    documents.map(({ id }) => id)
  );
  const notices: NewNotice[] = [];
  for (const { document, kind, signerIds = [] } of endings) {
    const audience: NewNotice[] = [
      ...(kind === 'cancelled' ? [] : await managersOf(tx, document)).map(email => ({
        document,
        kind,
        email,
        gathered: true
      })),
      ...parties
        .filter(party => party.document === document)
        .filter(({ field }) => field.state !== 'waiting' || signerIds.includes(field.signerId))
        .map(party => toSigner(party, kind)),
      ...copies
        .filter(({ documentId }) => kind === 'completed' && documentId === document.id)
        .map(({ email }) => ({ document, kind: 'copy' as const, email, gathered: false }))
    ];
    // Someone with several parts gets one mail, for the last of them.
    notices.push(...new Map(audience.map(notice => [notice.email, notice])).values());
  }
  await notify(tx, notices);
}

function announce(services: Services, news: News[]) {
  const byId = new Map(news.map(each => [each.documentId, each]));
  return withEachLocked(services, [...byId.keys()], async (tx, documents) => {
    const all = documents.flatMap(document => {
      const each = byId.get(document.id);
      return each ? { ...each, document } : [];
    });
    await askSigners(
      tx,
      all.filter(({ kind }) => kind === 'turn').map(({ document }) => document)
    );
    await tellOfEndings(
      tx,
      all.filter(({ kind }) => kind !== 'turn')
    );
  });
}

export const announceTurnsJob: Job<News[]> = {
  name: 'mail-requests',
  lane: 'requests',
  run: announce
};
export const announceEndingsJob: Job<News[]> = {
  name: 'mail-notices',
  lane: 'outcomes',
  run: announce
};
