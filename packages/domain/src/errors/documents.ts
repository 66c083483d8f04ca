import type { ErrorDefinitions } from './definition';

export const documentErrors = {
  stamp_quota_exceeded: {
    status: 409,
    en: 'Not enough stamps: this document needs {needed}, and the company has {remaining} left. Remove a stamp, or send it once an admin has added quota.',
    id: 'Kuota meterai tidak cukup: dokumen ini memerlukan {needed}, sedangkan sisa kuota perusahaan {remaining}. Hapus meterai, atau kirim setelah admin menambah kuota.'
  },
  document_cancelled: {
    status: 409,
    en: 'The sender cancelled this document.',
    id: 'Pengirim telah membatalkan dokumen ini.'
  },
  document_expired: {
    status: 409,
    en: 'This document has expired.',
    id: 'Dokumen ini sudah kedaluwarsa.'
  },
  document_rejected: {
    status: 409,
    en: 'A signer rejected this document.',
    id: 'Dokumen ini ditolak oleh seorang penanda tangan.'
  },
  document_completed: {
    status: 409,
    en: 'This document is already completed.',
    id: 'Dokumen ini sudah selesai.'
  },
  document_not_completed: {
    status: 409,
    en: 'The signed copy is ready once the document is completed.',
    id: 'Salinan bertanda tangan tersedia setelah dokumen selesai.'
  },
  not_your_turn: {
    status: 409,
    retryable: true,
    en: 'It is not your turn to sign yet.',
    id: 'Belum giliran Anda untuk menandatangani.'
  },
  signing_stopped: {
    status: 409,
    retryable: true,
    en: 'Signing was stopped before this document was signed.',
    id: 'Penandatanganan dihentikan sebelum dokumen ini ditandatangani.'
  },
  already_signed: {
    status: 409,
    en: 'You have already signed this document.',
    id: 'Anda sudah menandatangani dokumen ini.'
  },
  idempotency_key_reused: {
    status: 409,
    en: 'An earlier version of this document was already sent. Look for it in Documents before you send another.',
    id: 'Versi sebelumnya dari dokumen ini sudah terkirim. Periksa di Dokumen sebelum mengirim lagi.'
  },
  pdf_too_complex: {
    status: 422,
    en: 'This PDF takes too much time or memory to read. Print it to a new PDF, then try again.',
    id: 'PDF ini memerlukan terlalu banyak waktu atau memori untuk dibaca. Cetak ulang menjadi PDF baru, lalu coba lagi.'
  },
  document_link_expired: {
    status: 410,
    en: 'This link has expired. Ask the sender for a copy of the document.',
    id: 'Tautan ini sudah kedaluwarsa. Mintalah salinan dokumen kepada pengirim.'
  },
  reminded_recently: {
    status: 429,
    retryable: true,
    en: 'A reminder went out less than an hour ago. Try again in {minutes} min.',
    id: 'Pengingat sudah dikirim kurang dari satu jam lalu. Coba lagi dalam {minutes} menit.'
  },
  copy_resent_recently: {
    status: 429,
    retryable: true,
    en: 'This copy was sent again less than an hour ago. Try again in {minutes} min.',
    id: 'Salinan ini sudah dikirim ulang kurang dari satu jam lalu. Coba lagi dalam {minutes} menit.'
  },
  nobody_to_remind: {
    status: 409,
    en: 'Nobody can sign this document right now, so a reminder would not help.',
    id: 'Saat ini tidak ada yang dapat menandatangani dokumen ini, jadi pengingat tidak akan membantu.'
  },
  signer_has_signed: {
    status: 409,
    en: 'This person has already signed, so they cannot be replaced.',
    id: 'Orang ini sudah menandatangani, jadi tidak dapat diganti.'
  },
  not_a_signer: {
    status: 403,
    en: 'You are not a signer of this document.',
    id: 'Anda bukan penanda tangan dokumen ini.'
  },
  not_the_sender: {
    status: 403,
    en: 'Only the sender of this document can do this.',
    id: 'Hanya pengirim dokumen ini yang dapat melakukannya.'
  }
} satisfies ErrorDefinitions;
