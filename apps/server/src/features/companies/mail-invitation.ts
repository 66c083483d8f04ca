import { ROLE_NAMES } from '@esign/domain';
import { createLink, INVITATION_DAYS } from '../accounts/links/account-links';
import { queueMail } from '../../platform/mail/queue-mail';
import type { Tx } from '../../platform/storage/transaction';
import { getInvitation } from './memberships';

/** The link goes only to the address: an admin who saw it could become that person. */
export async function mailInvitation(tx: Tx, membershipId: string): Promise<void> {
  const { companyName, email, role } = await getInvitation(tx, membershipId);
  const { url, expiresAt } = await createLink(tx, 'invite', membershipId);
  await queueMail(tx, {
    to: email,
    worthlessAt: expiresAt,
    text: {
      id: {
        subject: `Undangan ke ${companyName}`,
        paragraphs: [
          `${companyName} mengundang Anda ke eSign Business. Peran Anda: ${ROLE_NAMES.id[role]}.`,
          `Buka tautan ini dalam ${INVITATION_DAYS} hari untuk bergabung:`,
          url
        ]
      },
      en: {
        subject: `Invitation to ${companyName}`,
        paragraphs: [
          `${companyName} invites you to eSign Business. Your role: ${ROLE_NAMES.en[role]}.`,
          `Open this link within ${INVITATION_DAYS} days to join:`,
          url
        ]
      }
    }
  });
}
