import type { MailText } from '../../../platform/mail/queue-mail';
import type { Document, Field } from '../document';
import { formatTime } from '../format-time';

/** `link` is an external signer's. A member signs in the app. */
export function turnMail(document: Document, { fullName }: Field, link?: string): MailText {
  const { title, senderName, companyName, expiresAt, timeZone } = document;
  return {
    id: {
      subject: `Mohon tanda tangan: ${title}`,
      paragraphs: [
        `Yth. ${fullName},`,
        `${senderName} dari ${companyName} meminta Anda menandatangani “${title}” paling lambat ${formatTime(expiresAt, timeZone, 'id')}.`,
        ...(link
          ? [
              'Baca dan tandatangani melalui tautan pribadi ini. Jangan teruskan kepada orang lain.',
              link
            ]
          : ['Buka aplikasi eSign Business untuk membaca dan menandatanganinya.'])
      ]
    },
    en: {
      subject: 'Please sign',
      paragraphs: [
        `Dear ${fullName},`,
        `${senderName} of ${companyName} asks you to sign “${title}” by ${formatTime(expiresAt, timeZone, 'en')}.`,
        ...(link
          ? ['Read and sign it through this personal link. Do not forward it.', link]
          : ['Open the eSign Business app to read and sign it.'])
      ]
    }
  };
}

export function copyMail(document: Document, link: string, expiresAt: string): MailText {
  const { title, senderName, companyName, timeZone } = document;
  return {
    id: {
      subject: `Salinan bertanda tangan: ${title}`,
      paragraphs: [
        `${senderName} dari ${companyName} mengirimi Anda salinan “${title}”, yang telah ditandatangani semua pihak.`,
        `Unduh sebelum ${formatTime(expiresAt, timeZone, 'id')}:`,
        link
      ]
    },
    en: {
      subject: 'Signed copy',
      paragraphs: [
        `${senderName} of ${companyName} sends you a copy of “${title}”, which everyone has signed.`,
        `Download it before ${formatTime(expiresAt, timeZone, 'en')}:`,
        link
      ]
    }
  };
}

export const senderMails = {
  completed: ({ title, companyName }) => ({
    id: {
      subject: `Selesai: ${title}`,
      paragraphs: [
        `“${title}” (${companyName}) telah ditandatangani semua pihak. Unduh salinannya di aplikasi eSign Business.`
      ]
    },
    en: {
      subject: 'Completed',
      paragraphs: [
        `Everyone has signed “${title}” (${companyName}). Download the signed copy in the eSign Business app.`
      ]
    }
  }),
  rejected({ title, companyName, fields, rejectReason }) {
    const name = fields.find(field => field.state === 'rejected')?.fullName;
    return {
      id: {
        subject: `Ditolak: ${title}`,
        paragraphs: [`${name} menolak “${title}” (${companyName}).`, `Alasan: ${rejectReason}`]
      },
      en: {
        subject: 'Rejected',
        paragraphs: [`${name} rejected “${title}” (${companyName}).`, `Reason: ${rejectReason}`]
      }
    };
  },
  expired: ({ title, companyName }) => ({
    id: {
      subject: `Kedaluwarsa: ${title}`,
      paragraphs: [
        `“${title}” (${companyName}) belum selesai hingga batas waktunya. Kirim ulang jika masih diperlukan.`
      ]
    },
    en: {
      subject: 'Expired',
      paragraphs: [
        `“${title}” (${companyName}) was not completed in time. Send it again if it is still needed.`
      ]
    }
  })
} satisfies Record<string, (document: Document) => MailText>;
