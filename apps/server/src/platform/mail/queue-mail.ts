import type { Language } from '@esign/domain';
import { DAY, instant } from '../clock';
import { enqueue, type Job } from '../jobs/job';
import { newId } from '../storage/new-id';
import type { Tx } from '../storage/transaction';
import { sendMailJobs } from './send-mail-job';

/** A recipient's language is often unknown, so each message carries both. */
export type MailText = Record<Language, { subject: string; paragraphs: string[] }>;

export interface MailRequest {
  to: string;
  /** Names the cause, such as `completed:<document>`. An address gets one mail per event. */
  event?: string;
  text: MailText;
  /** `urgent` when someone waits at a screen. `news` asks nothing of them, so it goes last. */
  priority?: keyof typeof sendMailJobs;
  /** When to stop trying. By default, after thirty days. */
  worthlessAt?: string;
}

/** Users' text may hold line breaks, with which it could pose as a header or a paragraph. */
const oneLine = (text: string) => text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ');

function compose({ id, en }: MailText) {
  const paragraphs = [...id.paragraphs, '- - -', ...en.paragraphs];
  return {
    subject: oneLine(id.subject === en.subject ? id.subject : `${id.subject} / ${en.subject}`),
    text: `${paragraphs.map(oneLine).join('\n\n')}\n`
  };
}

/** Queues a plain-text mail in the transaction of its cause. Gives its id, unless it was queued before. */
export async function queueMail(tx: Tx, request: MailRequest): Promise<string | undefined> {
  const id = newId();
  const recipient = request.to.toLowerCase();
  const queued = await tx.db
    .insertInto('mails')
    .values({
      id,
      event: request.event ?? id,
      recipient,
      sealedContent: tx.vault.seal(`mail:${id}`, JSON.stringify(compose(request.text))),
      worthlessAt: request.worthlessAt ?? instant(tx.clock, 30 * DAY)
    })
    .onConflict(conflict => conflict.columns(['event', 'recipient']).doNothing())
    .returning('id')
    .executeTakeFirst();
  const job: Job<string> = sendMailJobs[request.priority ?? 'ordinary'];
  if (queued) await enqueue(tx, job, id, { target: recipient });
  return queued?.id;
}

/** Drops a mail that is no longer true. False if it has gone already. */
export async function withdrawMail({ db }: Tx, id: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('mails')
    .set({ sealedContent: null, failedAt: null })
    .where('id', '=', id)
    .where('sealedContent', 'is not', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
