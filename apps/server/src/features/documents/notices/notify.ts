import { instant, SECOND } from '../../../platform/clock';
import { enqueue, type JobKind } from '../../../platform/jobs/job';
import { withdrawMail } from '../../../platform/mail/queue-mail';
import { newId } from '../../../platform/storage/new-id';
import type { Tx } from '../../../platform/storage/transaction';
import type { Document } from '../document';
import type { Party } from '../people';
import type { NoticeKind } from '../tables';

/** A member's burst is over once nothing has been added for this long. */
export const QUIET = 10 * SECOND;

/** Each takes the names of bundles. */
export const deliveries = {
  gathered: { name: 'deliver-gathered', lane: 'requests' },
  requests: { name: 'deliver-requests', lane: 'requests' },
  outcomes: { name: 'deliver-outcomes', lane: 'outcomes' }
} satisfies Record<string, JobKind<string[]>>;

export const REQUESTS: NoticeKind[] = ['turn', 'reminder'];

export interface NewNotice {
  document: Document;
  kind: NoticeKind;
  email: string;
  /** Whether it may wait to share a mail with others of its kind. */
  gathered: boolean;
  signerId?: string;
  cause?: string;
  remindAt?: string | null;
}

export const toSigner = ({ document, person }: Party, kind: NoticeKind): NewNotice => ({
  document,
  kind,
  email: person.email,
  signerId: person.id,
  gathered: person.role !== null
});

const bundleOf = ({ document, kind, email, gathered }: NewNotice) =>
  `${gathered ? document.companyId : document.id} ${kind} ${email}`;

const deliveryOf = ({ gathered, kind }: NewNotice) =>
  deliveries[gathered ? 'gathered' : REQUESTS.includes(kind) ? 'requests' : 'outcomes'];

/** Has each notice mailed, unless it has been already. Whether it is still true is checked then. */
export async function notify(tx: Tx, notices: NewNotice[]): Promise<void> {
  if (notices.length === 0) return;
  const createdAt = instant(tx.clock);
  const rows = await tx.db
    .insertInto('notices')
    .values(
      notices.map(notice => {
        const { document, email, kind, signerId = null, cause = '', remindAt = null } = notice;
        const row = { email, kind, signerId, cause, remindAt, createdAt };
        return { ...row, id: newId(), documentId: document.id, bundle: bundleOf(notice) };
      })
    )
    .onConflict(conflict =>
      conflict
        .columns(['documentId', 'email', 'kind', 'cause'])
        .doUpdateSet(eb => ({ bundle: eb.ref('excluded.bundle'), createdAt }))
        .where('notices.mailId', 'is', null)
        .where('notices.bundle', 'is', null)
    )
    .returning('bundle')
    .execute();

  const waiting = new Set(rows.map(row => row.bundle));
  for (const delivery of Object.values(deliveries)) {
    const own = notices.filter(notice => deliveryOf(notice) === delivery).map(bundleOf);
    const bundles = [...new Set(own)].filter(bundle => waiting.has(bundle));
    const delay = delivery === deliveries.gathered ? QUIET : 0;
    if (bundles.length > 0) await enqueue(tx, delivery, bundles, { delay });
  }
}

/** Takes back such mail as has not left yet. What is still true of it goes out again. */
export async function withdrawNotices(tx: Tx, documentIds: string[], kinds: NoticeKind[]) {
  if (documentIds.length === 0) return;
  const unsent = await tx.db
    .selectFrom('notices')
    .innerJoin('mails', 'mails.id', 'notices.mailId')
    .select('mails.id')
    .distinct()
    .where('documentId', 'in', documentIds)
    .where('kind', 'in', kinds)
    .where('sealedContent', 'is not', null)
    .execute();
  for (const { id } of unsent) {
    if (!(await withdrawMail(tx, id))) continue;
    await tx.db
      .updateTable('notices')
      .set({ mailId: null, bundle: id })
      .where('mailId', '=', id)
      .execute();
    await enqueue(tx, deliveries.requests, [id]);
  }
}
