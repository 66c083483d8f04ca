import type { ErrorDefinitions } from './definition';

export const generalErrors = {
  malformed_request: {
    status: 400,
    en: 'The request could not be read.',
    id: 'Permintaan tidak dapat dibaca.'
  },
  invalid_input: {
    status: 422,
    en: 'Some details need correcting.',
    id: 'Ada isian yang perlu diperbaiki.'
  },
  unauthenticated: {
    status: 401,
    en: 'Your session has ended. Sign in again.',
    id: 'Sesi Anda telah berakhir. Silakan masuk lagi.'
  },
  company_required: {
    status: 400,
    en: 'Choose a company first: send its id as X-Company-Id.',
    id: 'Pilih perusahaan dahulu: kirim id-nya sebagai X-Company-Id.'
  },
  role_forbidden: {
    status: 403,
    en: 'Your role in this company does not allow this.',
    id: 'Peran Anda di perusahaan ini tidak mengizinkan tindakan ini.'
  },
  not_found: { status: 404, en: 'This was not found.', id: 'Data tidak ditemukan.' },
  request_too_large: {
    status: 413,
    en: 'The request is too large.',
    id: 'Permintaan terlalu besar.'
  },
  rate_limited: {
    status: 429,
    retryable: true,
    en: 'Too many attempts. Wait a moment and try again.',
    id: 'Terlalu banyak percobaan. Tunggu sebentar, lalu coba lagi.'
  },
  internal_error: {
    status: 500,
    retryable: true,
    en: 'Something went wrong on the server. Try again.',
    id: 'Terjadi kesalahan di server. Silakan coba lagi.'
  },
  https_required: {
    status: 403,
    en: 'This server takes requests over HTTPS only.',
    id: 'Server ini hanya menerima permintaan melalui HTTPS.'
  },
  demo_is_local: {
    status: 403,
    en: 'The demo answers only at localhost, or at the address in ESIGN_PUBLIC_URL.',
    id: 'Demo hanya melayani di localhost, atau di alamat pada ESIGN_PUBLIC_URL.'
  },
  not_ready: {
    status: 503,
    retryable: true,
    en: 'The server is not ready. Try again in a moment.',
    id: 'Server belum siap. Coba lagi sebentar lagi.'
  },
  server_busy: {
    status: 503,
    retryable: true,
    en: 'The server is busy. Try again in a moment.',
    id: 'Server sedang sibuk. Coba lagi sebentar lagi.'
  },
  stored_file_damaged: {
    status: 500,
    retryable: true,
    en: 'The server’s copy of this file is damaged or missing. Ask your administrator to restore it from a backup.',
    id: 'Salinan berkas ini di server rusak atau hilang. Minta administrator Anda memulihkannya dari cadangan.'
  },
  storage_full: {
    status: 507,
    retryable: true,
    en: 'The server has run out of disk space, so nothing was saved. Tell your administrator.',
    id: 'Ruang penyimpanan server habis, jadi tidak ada yang disimpan. Hubungi administrator Anda.'
  }
} satisfies ErrorDefinitions;
