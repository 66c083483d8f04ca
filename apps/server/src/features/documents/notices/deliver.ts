import { setImmediate as nextTurn } from 'node:timers/promises';
import { instant, SECOND } from '../../../platform/clock';
import type { Job } from '../../../platform/jobs/job';
import { queueMail } from '../../../platform/mail/queue-mail';
import type { Services } from '../../../platform/services';
import { lock, transact, type Tx } from '../../../platform/storage/transaction';
import { listUrl } from '../links';
import { loadDocuments, lockDocuments } from '../load-documents';
import { entriesOf } from './entries';
import { deliveries, QUIET, REQUESTS } from './notify';
import { noticeMail } from './wording';

/** A burst that goes on is cut once it is this old, so with `QUIET` nothing waits a minute. */
const LONGEST_BURST = 40 * SECOND;

const MOST_IN_A_MAIL = 1000;

/** Turns a bundle into one mail, and answers whether that took all of it. */
async function deliver(tx: Tx, bundle: string): Promise<boolean> {
  await lock(tx, `notices:${bundle}`);
  const notices = await tx.db
    .selectFrom('notices')
    .selectAll()
    .where('bundle', '=', bundle)
    .orderBy('createdAt')
    .limit(MOST_IN_A_MAIL)
    .execute();
  if (!notices[0]) return true;

  const { kind, email } = notices[0];
  const asks = REQUESTS.includes(kind);
  // A document must not end between this look at it and the queuing of its "Please sign".
  const documents = await (asks ? lockDocuments : loadDocuments)(
    tx,
    notices.map(notice => notice.documentId)
  );
  const entries = await entriesOf(tx, notices, documents);
  const [first] = entries.values();
  const mailId =
    first &&
    (await queueMail(tx, {
      to: email,
      text: noticeMail(
        kind,
        first,
        [...entries.values()],
        listUrl(tx, first.document.companyId, asks)
      ),
      priority: asks || kind === 'held_up' ? 'ordinary' : 'news'
    }));

  const update = (ids: string[]) => tx.db.updateTable('notices').where('id', 'in', ids);
  const dropped = notices.map(({ id }) => id).filter(id => !entries.has(id));
  if (mailId)
    await update([...entries.keys()])
      .set({ bundle: null, mailId })
      .execute();
  if (dropped.length > 0) await update(dropped).set({ bundle: null }).execute();
  return notices.length < MOST_IN_A_MAIL;
}

async function deliverEach(services: Services, bundles: string[]) {
  for (const bundle of bundles) {
    for (let done = false; !done; await nextTurn()) {
      done = await transact(services, tx => deliver(tx, bundle));
    }
  }
}

/** A burst that is passed over here has a newer notice, whose own job is still to come. */
async function deliverEndedBursts(services: Services, bundles: string[]) {
  const { db, clock } = services;
  const ended = await db
    .selectFrom('notices')
    .select('bundle')
    .where('bundle', 'in', bundles)
    .groupBy('bundle')
    .having(eb =>
      eb.or([
        eb(eb.fn.max('createdAt'), '<=', instant(clock, -QUIET)),
        eb(eb.fn.min('createdAt'), '<=', instant(clock, -LONGEST_BURST))
      ])
    )
    .execute();
  await deliverEach(
    services,
    ended.flatMap(({ bundle }) => bundle ?? [])
  );
}

export const deliveryJobs: Job<string[]>[] = [
  { ...deliveries.gathered, run: deliverEndedBursts },
  { ...deliveries.requests, run: deliverEach },
  { ...deliveries.outcomes, run: deliverEach }
];
