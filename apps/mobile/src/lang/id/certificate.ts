import { CERTIFICATE_STATE_NAMES } from '@esign/domain';
import type { certificate as english } from '../en/certificate';

export const certificate: typeof english = {
  states: CERTIFICATE_STATE_NAMES.id,
  situations: {
    unregistered: {
      title: 'Verifikasi identitas Anda dahulu',
      message: company =>
        `Foto KTP dan swafoto membuktikan kepada ${company} bahwa benar Anda yang menandatangani.`
    },
    identityPending: {
      title: 'Identitas Anda sedang diperiksa',
      message: () =>
        'Ajukan sertifikat sekarang. Sertifikat terbit begitu identitas Anda terverifikasi.'
    },
    identityRejected: {
      title: 'Verifikasi belum berhasil',
      message: () => 'Baca alasannya di bawah, lalu coba lagi.'
    },
    none: {
      title: 'Identitas Anda terverifikasi',
      message: () => 'Ajukan sertifikat Anda. Sertifikat langsung terbit dan berlaku setahun.'
    },
    requested: {
      title: 'Identitas Anda sedang diperiksa',
      message: () => 'Sertifikat terbit begitu identitas Anda terverifikasi. Anda tinggal menunggu.'
    },
    active: {
      title: 'Anda siap menandatangani',
      message: company => `Sertifikat ini menjamin setiap tanda tangan Anda di ${company}.`
    },
    endingSoon: {
      title: 'Sertifikat Anda segera berakhir',
      message: () => 'Perpanjang sekarang agar tetap dapat menandatangani.'
    },
    expired: {
      title: 'Sertifikat Anda kedaluwarsa',
      message: () =>
        'Perpanjang untuk kembali menandatangani. Dokumen yang sudah Anda tanda tangani tidak berubah.'
    },
    revoked: {
      title: 'Sertifikat Anda dicabut',
      message: () =>
        'Sertifikat ini tidak dapat dipakai lagi. Ajukan yang baru untuk kembali menandatangani.'
    },
    viewer: {
      title: 'Peran Anda tidak menandatangani',
      message: company =>
        `Jika perlu menandatangani di ${company}, minta admin mengubah peran Anda.`
    }
  },
  steps: {
    verify: 'Verifikasi identitas saya',
    request: 'Ajukan sertifikat',
    renew: 'Perpanjang sertifikat'
  },
  neededToSign: 'Untuk menandatangani, Anda perlu identitas terverifikasi dan sertifikat aktif.',
  continueToSign: 'Lanjut menandatangani',
  roadHeading: 'Tiga langkah, cukup sekali',
  road: {
    photos: { title: 'Ambil dua foto', detail: 'KTP dan swafoto Anda' },
    check: { title: 'Tunggu verifikasi', detail: 'Oleh admin atau data kependudukan' },
    issue: { title: 'Ajukan sertifikat Anda', detail: 'Berlaku selama setahun' }
  },
  holder: 'Nama',
  identity: 'Identitas',
  serial: 'Nomor seri',
  validFrom: 'Berlaku sejak',
  validTo: 'Berlaku hingga',
  issuerNote:
    'Diterbitkan oleh otoritas sertifikat milik platform ini, bukan oleh PSrE yang diakui pemerintah.'
};
