import { instant, SECOND } from '../clock';
import { backOff, type Job } from '../jobs/job';
import type { Services } from '../services';
import { RecipientRefused, type Mail } from './mailer';

async function sendQueuedMail({ db, clock, vault, mailer, log }: Services, id: string) {
  const row = await db.selectFrom('mails').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row?.sealedContent) return;

  let sentAt: string | null = null;
  if (row.worthlessAt <= instant(clock)) {
    log.error({ mailId: id }, 'gave up a mail that could not be sent in time');
  } else {
    const content = vault.open(`mail:${id}`, row.sealedContent).toString();
    const { subject, text } = JSON.parse(content) as Pick<Mail, 'subject' | 'text'>;
    try {
      await mailer.send({ id, to: row.recipient, subject, text });
      sentAt = instant(clock);
    } catch (err) {
      if (!(err instanceof RecipientRefused)) throw err;
      log.error({ err, mailId: id }, 'the mail server refused a recipient');
    }
  }
  await db.updateTable('mails').set({ sentAt, sealedContent: null }).where('id', '=', id).execute();
}

export const sendMailJob: Job<string> = {
  name: 'send-mail',
  lane: 'mail',
  retryAfter: backOff(30 * SECOND),
  run: sendQueuedMail
};

export const sendUrgentMailJob: Job<string> = {
  name: 'send-urgent-mail',
  lane: 'urgent',
  retryAfter: backOff(5 * SECOND),
  run: sendQueuedMail
};
