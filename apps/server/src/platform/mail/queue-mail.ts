import type { Language } from '@esign/domain';
import { DAY, instant } from '../clock';
import { enqueue } from '../jobs/job';
import { newId } from '../storage/new-id';
import type { Tx } from '../storage/transaction';
import { sendMailJob, sendUrgentMailJob } from './send-mail-job';

/** A recipient's language is often unknown, so each message carries both. */
export type MailText = Record<Language, { subject: string; paragraphs: string[] }>;

export interface MailRequest {
  to: string;
  /** Names the cause, such as `completed:<document>`. An address gets one mail per event. */
  event?: string;
  text: MailText;
  /** Someone is waiting for it at the screen. */
  urgent?: boolean;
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

/** Queues a plain-text mail in the transaction of its cause. False if it was queued before. */
export async function queueMail(tx: Tx, request: MailRequest): Promise<boolean> {
  const id = newId();
  const queued = await tx.db
    .insertInto('mails')
    .values({
      id,
      event: request.event ?? id,
      recipient: request.to.toLowerCase(),
      sealedContent: tx.vault.seal(`mail:${id}`, JSON.stringify(compose(request.text))),
      worthlessAt: request.worthlessAt ?? instant(tx.clock, 30 * DAY)
    })
    .onConflict(conflict => conflict.columns(['event', 'recipient']).doNothing())
    .returning('id')
    .executeTakeFirst();
  if (queued) await enqueue(tx, request.urgent ? sendUrgentMailJob : sendMailJob, id);
  return queued !== undefined;
}
