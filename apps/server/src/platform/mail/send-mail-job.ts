import { HOUR, instant, MINUTE, SECOND } from '../clock';
import { backOff, enqueue, type Job, type JobKind } from '../jobs/job';
import type { Services } from '../services';
import { transact } from '../storage/transaction';
import { RecipientRefused, type Mail } from './mailer';
import type { MailTables } from './tables';

type MailRow = MailTables['mails'];

/** Queued with a mail's id when it becomes a problem, for the feature that caused it. */
export const mailFailed: JobKind<string> = {
  name: 'mail-failed',
  lane: 'work'
};

const update = ({ db }: Services, { id }: MailRow, values: Partial<MailRow>) =>
  db.updateTable('mails').set(values).where('id', '=', id).execute();

function markFailed(services: Services, row: MailRow, values: Partial<MailRow> = {}) {
  const { id, failedAt } = row;
  return transact(services, async tx => {
    await update(tx, row, { ...values, failedAt: failedAt ?? instant(tx.clock) });
    if (!failedAt) await enqueue(tx, mailFailed, id);
  });
}

function giveUp(services: Services, row: MailRow, reason: string) {
  services.log.error({ mailId: row.id, reason }, 'gave up a mail');
  return markFailed(services, row, { sealedContent: null });
}

async function sendQueuedMail(services: Services, id: string) {
  const { db, clock, vault, mailer, log } = services;
  const row = await db.selectFrom('mails').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row?.sealedContent) return;
  if (row.worthlessAt <= instant(clock)) return giveUp(services, row, 'Its time ran out');

  const content = vault.open(`mail:${id}`, row.sealedContent).toString();
  const { subject, text } = JSON.parse(content) as Pick<Mail, 'subject' | 'text'>;
  try {
    await mailer.send({ id, to: row.recipient, subject, text });
  } catch (err) {
    if (err instanceof RecipientRefused) return giveUp(services, row, err.message);
    if (!row.failingSince) await update(services, row, { failingSince: instant(clock) });
    else if (!row.failedAt && row.failingSince <= instant(clock, -HOUR)) {
      log.error({ err, mailId: id }, 'a mail has failed for an hour');
      await markFailed(services, row);
    }
    throw err;
  }
  await update(services, row, { sentAt: instant(clock), sealedContent: null, failedAt: null });
}

/** About an hour's worth of tries. */
const EAGER_TRIES = 120;
const retryAfter = (failures: number) =>
  backOff(failures < EAGER_TRIES ? 30 * SECOND : 5 * MINUTE)(failures);

export const sendMailJobs = {
  urgent: {
    name: 'send-urgent-mail',
    lane: 'urgent',
    retryAfter: backOff(5 * SECOND),
    run: sendQueuedMail
  },
  ordinary: { name: 'send-mail', lane: 'mail', retryAfter, run: sendQueuedMail },
  news: { name: 'send-news-mail', lane: 'news', retryAfter, run: sendQueuedMail }
} satisfies Record<string, Job<string>>;
