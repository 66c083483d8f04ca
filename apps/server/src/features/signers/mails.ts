import { rejectMessage, type RejectCode } from '@esign/domain';
import { instant } from '../../platform/clock';
import { queueMail, type MailText } from '../../platform/mail/queue-mail';
import type { Tx } from '../../platform/storage/transaction';
import { whoAsks } from './find-signer';
import { newRegistrationLink, REGISTRATION_DAYS } from './registration-links';
import { approversOf } from './reviewers';
import type { SignerRow } from './tables';

/** The link goes only to the address: a sender who saw it could register as that person. */
async function mailLink(
  tx: Tx,
  signer: SignerRow,
  text: (url: string) => MailText,
  event?: string
) {
  const { url, expiresAt, save } = newRegistrationLink(tx, signer.id);
  const mailId = await queueMail(tx, {
    to: signer.email,
    event,
    worthlessAt: expiresAt,
    text: text(url)
  });
  if (!mailId) return;
  await save();
  await tx.db.updateTable('signers').set({ mailId }).where('id', '=', signer.id).execute();
}

export async function mailInvitation(tx: Tx, signer: SignerRow): Promise<void> {
  const { companyName, senderName } = await whoAsks(tx, signer);
  const asker = (of: string) => (senderName ? `${senderName} ${of} ${companyName}` : companyName);
  await mailLink(tx, signer, url => ({
    id: {
      subject: `${companyName} mengundang Anda sebagai penanda tangan`,
      paragraphs: [
        `Yth. ${signer.fullName},`,
        `${asker('dari')} ingin mengirimi Anda dokumen untuk ditandatangani secara elektronik.`,
        `Verifikasi identitas Anda dahulu, cukup sekali. Siapkan KTP, lalu buka tautan ini di ponsel dalam ${REGISTRATION_DAYS} hari:`,
        url,
        'Jika email ini bukan untuk Anda, abaikan saja.'
      ]
    },
    en: {
      subject: 'Invitation to sign',
      paragraphs: [
        `Dear ${signer.fullName},`,
        `${asker('of')} would like to send you documents to sign electronically.`,
        `First verify your identity, just once. Have your ID card at hand, and open this link on your phone within ${REGISTRATION_DAYS} days:`,
        url,
        'If this mail is not meant for you, ignore it.'
      ]
    }
  }));
}

export async function mailRejection(tx: Tx, signer: SignerRow, code: RejectCode): Promise<void> {
  const { companyName } = await whoAsks(tx, signer);
  // Photos are often retaken several times in a row, which is worth one mail a day for each fault.
  const cause = signer.verifier ? signer.submissionId : instant(tx.clock).slice(0, 10);
  const text = (url: string) => ({
    id: {
      subject: 'Identitas Anda belum dapat diverifikasi',
      paragraphs: [
        `${companyName} belum dapat memverifikasi identitas Anda.`,
        rejectMessage(code, 'id', signer.rejectNote),
        `Coba lagi dalam ${REGISTRATION_DAYS} hari:`,
        url
      ]
    },
    en: {
      subject: 'Your identity could not be verified',
      paragraphs: [
        `${companyName} could not verify your identity.`,
        rejectMessage(code, 'en', signer.rejectNote),
        `Try again within ${REGISTRATION_DAYS} days:`,
        url
      ]
    }
  });
  await mailLink(tx, signer, text, `identity-rejected:${signer.id}:${code}:${cause}`);
}

export async function mailReviewers(tx: Tx, signer: SignerRow): Promise<void> {
  const { id, companyId, fullName, email, submissionId } = signer;
  const { companyName } = await whoAsks(tx, signer);
  const url = `${tx.settings.publicUrl}/signers/${id}?company=${companyId}`;
  for (const admin of await approversOf(tx, signer)) {
    await queueMail(tx, {
      to: admin.email,
      event: `identity-review:${submissionId}`,
      text: {
        id: {
          subject: `Tinjau identitas: ${fullName}`,
          paragraphs: [
            `Identitas ${fullName} (${email}) menunggu tinjauan Anda di ${companyName}. Sebelum disetujui, ia belum dapat menandatangani.`,
            url
          ]
        },
        en: {
          subject: 'An identity to review',
          paragraphs: [
            `The identity of ${fullName} (${email}) is waiting for your review in ${companyName}. They cannot sign until it is approved.`,
            url
          ]
        }
      }
    });
  }
}
