import type { ErrorDefinitions } from './definition';

export const documentErrors = {
  stamp_quota_exceeded: {
    status: 409,
    en: 'Not enough stamps: this document needs {needed}, and the company has {remaining} left. Remove a stamp or ask an admin to add quota.',
    id: 'Kuota meterai tidak cukup: dokumen ini memerlukan {needed}, sedangkan sisa kuota perusahaan {remaining}. Hapus meterai atau minta admin menambah kuota.'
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
