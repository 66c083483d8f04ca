import type { Language, problemToWord } from '@esign/domain';
import type { NoticeKind } from '../tables';

export type Facts = Record<
  'title' | 'sender' | 'company' | 'until' | 'rejecter' | 'problem',
  string
>;

interface Phrases {
  greeting(name: string): string;
  aDocument: string;
  documents(count: number): string;
  several(count: number, company: string): string;
  more(count: number): string;
  note(sender: string, note: string): string;
  reason(reason: string): string;
  personalLink: string;
  kinds: Record<NoticeKind, { subject: string; says(facts: Facts): string }>;
  /** Each with its remedy. */
  problems: Record<
    ReturnType<typeof problemToWord>,
    (who: { name: string; email: string }) => string
  >;
  verified: { subject: string; says(company: string, waiting: number): string };
}

const id: Phrases = {
  greeting: name => `Yth. ${name},`,
  aDocument: 'sebuah dokumen',
  documents: count => `${count} dokumen`,
  several: (count, company) =>
    `Email ini mengenai ${count} dokumen di ${company}. Lihat semuanya di eSign Business:`,
  more: count => `Dan ${count} lainnya.`,
  note: (sender, note) => `Catatan dari ${sender}: “${note}”`,
  reason: reason => `Alasan: ${reason}`,
  personalLink: 'Buka melalui tautan pribadi ini. Jangan teruskan kepada orang lain.',
  kinds: {
    turn: {
      subject: 'Mohon tanda tangan',
      says: ({ sender, company, title, until }) =>
        `${sender} dari ${company} meminta Anda menandatangani ${title} paling lambat ${until}.`
    },
    reminder: {
      subject: 'Pengingat tanda tangan',
      says: ({ sender, company, title, until }) =>
        `${sender} dari ${company} masih menunggu tanda tangan Anda pada ${title}, paling lambat ${until}.`
    },
    released: {
      subject: 'Tidak perlu ditandatangani',
      says: ({ company, title }) =>
        `${company} tidak lagi memerlukan tanda tangan Anda pada ${title}. Tautan sebelumnya sudah tidak berlaku.`
    },
    held_up: {
      subject: 'Tertahan',
      says: ({ title, company, problem }) => `${title} (${company}): ${problem}`
    },
    completed: {
      subject: 'Selesai',
      says: ({ title, company }) =>
        `Semua pihak telah menandatangani ${title} (${company}). Salinannya siap diunduh.`
    },
    copy: {
      subject: 'Salinan bertanda tangan',
      says: ({ sender, company, title, until }) =>
        `${sender} dari ${company} mengirimi Anda salinan ${title}, yang telah ditandatangani semua pihak. Unduh sebelum ${until}:`
    },
    cancelled: {
      subject: 'Dibatalkan',
      says: ({ title, company }) =>
        `${company} membatalkan ${title}. Dokumen ini tidak akan diselesaikan, meskipun Anda sudah menandatanganinya.`
    },
    rejected: {
      subject: 'Ditolak',
      says: ({ rejecter, title, company }) =>
        `${rejecter} menolak ${title} (${company}), sehingga dokumen ini tidak akan diselesaikan.`
    },
    expired: {
      subject: 'Kedaluwarsa',
      says: ({ title, company }) =>
        `Batas waktu ${title} (${company}) habis sebelum dokumen ini selesai. Jika masih diperlukan, dokumen harus dikirim dan ditandatangani ulang.`
    }
  },
  problems: {
    left: ({ name }) => `${name} bukan lagi anggota perusahaan. Ganti dengan penanda tangan lain.`,
    role_cannot_sign: ({ name }) =>
      `Peran ${name} tidak dapat menandatangani. Minta admin mengubah perannya, atau ganti penanda tangan.`,
    identity_pending: ({ name }) =>
      `Identitas ${name} belum terverifikasi. Ia dapat menandatangani setelah mendaftar dan disetujui. Anda juga dapat menggantinya.`,
    identity_rejected: ({ name, email }) =>
      `Identitas ${name} (${email}) ditolak. Minta ia mendaftar ulang, atau ganti penanda tangan.`,
    mail_failed: ({ name, email }) =>
      `Email untuk ${name} (${email}) tidak terkirim. Jika alamatnya salah, ganti penanda tangan. Jika benar, kirim pengingat.`,
    copy_failed: ({ email }) =>
      `Salinan untuk ${email} tidak terkirim. Periksa alamatnya, lalu kirim ulang.`,
    ending_untold: ({ email }) =>
      `${email} sudah menandatangani, tetapi email bahwa dokumen ini tidak berlanjut tidak terkirim. Kabari dengan cara lain.`
  },
  verified: {
    subject: 'Identitas Anda terverifikasi',
    says: (company, waiting) =>
      `Identitas Anda telah terverifikasi untuk ${company}. ${waiting > 0 ? 'Sekarang Anda dapat menandatangani dokumen berikut.' : 'Kami akan mengirim email saat ada dokumen yang perlu Anda tanda tangani.'}`
  }
};

const en: Phrases = {
  greeting: name => `Dear ${name},`,
  aDocument: 'a document',
  documents: count => `${count} documents`,
  several: (count, company) =>
    `This mail is about ${count} documents at ${company}. See them all in eSign Business:`,
  more: count => `And ${count} more.`,
  note: (sender, note) => `Note from ${sender}: “${note}”`,
  reason: reason => `Reason: ${reason}`,
  personalLink: 'Open it through this personal link. Do not forward it.',
  kinds: {
    turn: {
      subject: 'Please sign',
      says: ({ sender, company, title, until }) =>
        `${sender} of ${company} asks you to sign ${title} by ${until}.`
    },
    reminder: {
      subject: 'Reminder to sign',
      says: ({ sender, company, title, until }) =>
        `${sender} of ${company} is still waiting for you to sign ${title}, by ${until}.`
    },
    released: {
      subject: 'No need to sign',
      says: ({ company, title }) =>
        `${company} no longer needs your signature on ${title}. The earlier link no longer works.`
    },
    held_up: {
      subject: 'Held up',
      says: ({ title, company, problem }) => `${title} (${company}): ${problem}`
    },
    completed: {
      subject: 'Completed',
      says: ({ title, company }) =>
        `Everyone has signed ${title} (${company}). The signed copy is ready to download.`
    },
    copy: {
      subject: 'Signed copy',
      says: ({ sender, company, title, until }) =>
        `${sender} of ${company} sends you a copy of ${title}, which everyone has signed. Download it before ${until}:`
    },
    cancelled: {
      subject: 'Cancelled',
      says: ({ title, company }) =>
        `${company} cancelled ${title}. It will not be completed, even if you have signed it.`
    },
    rejected: {
      subject: 'Rejected',
      says: ({ rejecter, title, company }) =>
        `${rejecter} rejected ${title} (${company}), so it will not be completed.`
    },
    expired: {
      subject: 'Expired',
      says: ({ title, company }) =>
        `Time ran out before ${title} (${company}) was completed. If it is still needed, it must be sent and signed again.`
    }
  },
  problems: {
    left: ({ name }) => `${name} has left the company. Replace them with another signer.`,
    role_cannot_sign: ({ name }) =>
      `${name} has a role that cannot sign. Ask an admin to change it, or replace them.`,
    identity_pending: ({ name }) =>
      `The identity of ${name} is not verified yet. They can sign once they have registered and been approved, or you can replace them.`,
    identity_rejected: ({ name, email }) =>
      `The identity of ${name} (${email}) was rejected. Have them register again, or replace them.`,
    mail_failed: ({ name, email }) =>
      `Mail to ${name} (${email}) could not be delivered. If the address is wrong, replace the signer. If it is right, send a reminder.`,
    copy_failed: ({ email }) =>
      `The copy for ${email} could not be delivered. Check the address, and send it again.`,
    ending_untold: ({ email }) =>
      `${email} has signed, but the mail that this will not be completed could not be delivered. Tell them another way.`
  },
  verified: {
    subject: 'Your identity is verified',
    says: (company, waiting) =>
      `Your identity is verified for ${company}. ${waiting > 0 ? 'You can now sign what follows.' : 'We will email you when there is a document to sign.'}`
  }
};

export const PHRASES: Record<Language, Phrases> = { id, en };
