import type { signers as english } from '../en/signers';

export const signers: typeof english = {
  search: 'Cari nama atau email',
  filter: 'Verifikasi',
  everyone: 'Semua',
  states: { pending: 'Menunggu', verified: 'Terverifikasi', rejected: 'Ditolak' },
  member: 'Anggota',
  external: 'Eksternal',
  add: 'Tambah penanda tangan',
  noneTitle: 'Belum ada penanda tangan',
  noneForSender:
    'Daftarkan orang yang akan menandatangani dokumen Anda, dengan KTP dan swafotonya.',
  noneForOthers: 'Penanda tangan didaftarkan oleh pengirim atau admin.',
  noneForSigner: 'Verifikasi identitas Anda agar dapat menandatangani.',
  noMatchTitle: 'Penanda tangan tidak ditemukan',
  noMatch: 'Periksa ejaannya, atau pilih filter lain.',

  verifySelf: 'Verifikasi identitas saya',
  submitAgain: 'Ajukan ulang',
  notForViewers: 'Peran Anda di perusahaan ini tidak dapat mendaftarkan penanda tangan.',
  fullName: 'Nama lengkap',
  fullNameHint: 'Sesuai KTP. Nama ini tampil pada tanda tangan.',
  email: 'Email',
  emailHint: 'Dokumen dan kode dikirim ke sini. Email tidak dapat diubah lagi.',
  phone: 'Nomor telepon',
  nationalId: 'NIK',
  nationalIdHint: '16 digit, seperti tertera pada KTP.',
  photosHeading: 'Foto',
  photosNote: 'Foto disimpan terenkripsi dan hanya dapat dilihat oleh admin.',
  photos: {
    idPhoto: {
      name: 'Foto KTP',
      guide: 'Penuhi bingkai dengan sisi depan kartu, tanpa pantulan cahaya.'
    },
    selfie: {
      name: 'Swafoto',
      guide: 'Satu wajah, di tempat terang, dengan ponsel sejauh lengan.'
    }
  },
  photoMissing: 'Ketuk untuk mengambil foto',
  photoTaken: 'Sudah diambil. Ketuk untuk mengulang',
  takePhoto: 'Ambil foto',
  switchCamera: 'Ganti kamera',
  cameraFailed: 'Kamera gagal mengambil foto. Tutup aplikasi lain yang memakainya, lalu coba lagi.',
  cameraDeniedTitle: 'Akses kamera dinonaktifkan',
  cameraDenied:
    'Pendaftaran memerlukan foto KTP dan swafoto. Izinkan kamera di Pengaturan untuk melanjutkan.',
  cameraDeniedInBrowser:
    'Pendaftaran memerlukan foto KTP dan swafoto. Izinkan kamera di pengaturan situs pada peramban untuk melanjutkan.',
  openSettings: 'Buka pengaturan',
  consent: 'Orang ini setuju data dan fotonya disimpan dan digunakan untuk memeriksa identitasnya.',
  ownConsent:
    'Saya setuju data dan foto saya disimpan dan digunakan untuk memeriksa identitas saya.',
  submit: 'Ajukan',
  checking: 'Memeriksa foto…',
  discardTitle: 'Buang pendaftaran ini?',
  discardMessage: 'Isian dan foto akan hilang.',
  discard: 'Buang',
  keepEditing: 'Lanjut mengisi',

  detailTitle: 'Penanda tangan',
  awaiting: {
    admin: 'Identitas ini masih harus ditinjau admin.',
    registry:
      'Foto lolos pemeriksaan. Layanan data kependudukan belum menjawab dan akan dihubungi lagi secara otomatis.'
  },
  verifiedBy: {
    admin: 'Ditinjau dan disetujui oleh admin.',
    registry: 'Cocok dengan data kependudukan.',
    demo: 'Data demo: pemeriksaan foto dilewati.'
  },
  signsWhere: 'Menandatangani',
  signsInApp: 'Di aplikasi, sebagai anggota',
  signsByLink: 'Melalui tautan di email',
  consentRecorded: 'Persetujuan dicatat',
  review: 'Tinjau sekarang',
  reviewGuide:
    'Setujui hanya jika kedua foto menampilkan orang yang sama, dan nama serta digit terakhir NIK sesuai dengan KTP.',
  anotherAdmin: 'Harus disetujui admin lain, karena Anda yang mengajukannya atau ini milik Anda.',
  approve: 'Setujui',
  reject: 'Tolak',
  rejectTitle: 'Tolak identitas ini?',
  rejectMessage: 'Ia tidak dapat menandatangani sampai diajukan ulang dan terverifikasi.',
  reason: 'Alasan'
};
