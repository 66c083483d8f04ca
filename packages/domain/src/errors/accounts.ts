import type { ErrorDefinitions } from './definition';

export const accountErrors = {
  wrong_credentials: {
    status: 401,
    en: 'The email or password is wrong.',
    id: 'Email atau kata sandi salah.'
  },
  account_locked: {
    status: 423,
    en: 'This account is locked after five failed sign-ins.',
    id: 'Akun ini terkunci setelah lima kali gagal masuk.'
  },
  password_change_required: {
    status: 403,
    en: 'Your password is 180 days old. Change it to continue.',
    id: 'Kata sandi Anda sudah berumur 180 hari. Ganti untuk melanjutkan.'
  },
  otp_too_soon: {
    status: 429,
    retryable: true,
    en: 'A code was just sent. Wait a minute before asking for another.',
    id: 'Kode baru saja dikirim. Tunggu satu menit sebelum meminta lagi.'
  },
  otp_wrong: {
    status: 422,
    en: 'That code is wrong. Tries left: {attemptsLeft}.',
    id: 'Kode salah. Sisa percobaan: {attemptsLeft}.'
  },
  otp_spent: {
    status: 422,
    en: 'That code has expired or can no longer be used. Ask for a new one.',
    id: 'Kode sudah kedaluwarsa atau tidak dapat dipakai lagi. Minta kode baru.'
  },
  otp_blocked: {
    status: 429,
    retryable: true,
    en: 'Too many wrong codes were entered. You can ask for a new one in {minutes} min.',
    id: 'Terlalu banyak kode yang salah. Anda dapat meminta kode baru dalam {minutes} menit.'
  },
  account_link_spent: {
    status: 410,
    en: 'This link has expired or was already used.',
    id: 'Tautan ini sudah kedaluwarsa atau sudah dipakai.'
  },
  biometric_rejected: {
    status: 422,
    en: 'This device could not be confirmed. Use a code or your password instead.',
    id: 'Perangkat ini tidak dapat dikonfirmasi. Gunakan kode atau kata sandi Anda.'
  },
  proof_invalid: {
    status: 403,
    en: 'Your confirmation has expired or does not cover this document. Confirm again.',
    id: 'Konfirmasi Anda sudah kedaluwarsa atau tidak mencakup dokumen ini. Konfirmasi lagi.'
  },
  already_member: {
    status: 409,
    en: 'This person is already a member.',
    id: 'Orang ini sudah menjadi anggota.'
  },
  already_invited: {
    status: 409,
    en: 'This address is already invited with another role. Change the role on that invitation instead.',
    id: 'Alamat ini sudah diundang dengan peran lain. Ubah peran pada undangan tersebut.'
  },
  stamps_not_free: {
    status: 409,
    en: 'Only stamps that are neither used nor reserved can be taken back. Free now: {remaining}.',
    id: 'Hanya meterai yang belum dipakai atau dicadangkan yang dapat ditarik. Tersedia: {remaining}.'
  },
  quota_key_reused: {
    status: 409,
    en: 'An earlier try already changed the quota by {change}. Check the ledger before you change it again.',
    id: 'Percobaan sebelumnya sudah mengubah kuota sebesar {change}. Periksa riwayat sebelum mengubahnya lagi.'
  },
  last_admin: {
    status: 409,
    en: 'A company needs at least one admin.',
    id: 'Perusahaan harus memiliki setidaknya satu admin.'
  }
} satisfies ErrorDefinitions;
