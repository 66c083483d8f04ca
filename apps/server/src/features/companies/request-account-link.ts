import { mailInvitation } from './mail-invitation';
import { queueMail, type MailText } from '../../platform/mail/queue-mail';
import type { Services } from '../../platform/services';
import { lock, transact } from '../../platform/storage/transaction';
import { findUserByEmail } from '../accounts/users';
import { countLinksThisHour, createLink } from '../accounts/links/account-links';

/** Anyone can ask in another's name, so this bounds the mail that they can cause. */
const LINKS_PER_HOUR = 5;

const resetMail = (url: string): MailText => ({
  id: {
    subject: 'Atur ulang kata sandi',
    paragraphs: [
      'Buka tautan ini dalam satu jam untuk membuat kata sandi baru:',
      url,
      'Jika Anda tidak memintanya, abaikan pesan ini. Kata sandi Anda tidak berubah.'
    ]
  },
  en: {
    subject: 'Reset your password',
    paragraphs: [
      'Open this link within an hour to set a new password:',
      url,
      'If you did not ask for it, ignore this message. Your password stays as it is.'
    ]
  }
});

/** Mails a way into the account, and gives no sign of whether there is one. */
export function requestAccountLink(services: Services, email: string): Promise<void> {
  return transact(services, async tx => {
    await lock(tx, `email:${email}`);
    const user = await findUserByEmail(tx, email);
    if (!user) return repeatInvitations(tx, email);
    if ((await countLinksThisHour(tx, user.id)) >= LINKS_PER_HOUR) return;

    const { url, expiresAt } = await createLink(tx, 'reset', user.id);
    await queueMail(tx, {
      to: email,
      text: resetMail(url),
      priority: 'urgent',
      worthlessAt: expiresAt
    });
  });
}

/** Mails a fresh link for each invitation that an admin has not withdrawn, and gives no sign of any. */
export function repeatInvitations(services: Services, email: string): Promise<void> {
  return transact(services, async tx => {
    await lock(tx, `email:${email}`);
    const invitations = await tx.db
      .selectFrom('memberships')
      .select('id')
      .where('email', '=', email)
      .where('status', '=', 'invited')
      .execute();
    for (const { id } of invitations) {
      if ((await countLinksThisHour(tx, id)) < LINKS_PER_HOUR) await mailInvitation(tx, id);
    }
  });
}
