import { VERIFICATION_NAMES } from '@esign/domain';
import type { signers as english } from '../en/signers';

export const signers: typeof english = {
  search: 'Cari nama atau email',
  filter: 'Verifikasi',
  everyone: 'Semua',
  states: VERIFICATION_NAMES.id,
  invited: 'Diundang',
  toReview: 'Perlu ditinjau',
  member: 'Anggota',
  external: 'Eksternal',
  add: 'Tambah penanda tangan',
  noneTitle: 'Belum ada penanda tangan',
  noneForSender:
    'Undang dengan nama dan email, atau tambahkan orang yang sedang bersama Anda, dengan KTP dan swafotonya.',
  noneForOthers: 'Penanda tangan didaftarkan oleh pengirim atau admin.',
  noneForSigner: 'Verifikasi identitas Anda agar dapat menandatangani.',
  noMatchTitle: 'Penanda tangan tidak ditemukan',
  noMatch: 'Periksa ejaannya, atau pilih filter lain.',

  invite: {
    title: 'Undang lewat email',
    how: 'Cara mengundang',
    one: 'Satu orang',
    many: 'Tempel daftar',
    explained: 'Penerima mendapat tautan, lalu memverifikasi identitas di ponselnya sendiri.',
    send: 'Kirim undangan',
    list: 'Nama dan email',
    listHint: 'Satu orang per baris, disalin dari lembar kerja atau email.',
    listExample: 'Budi Santoso, budi@example.com\nDewi Lestari, dewi@example.com',
    understood: count => `Terbaca ${count} orang`,
    leftOut: count => `${count} tidak disertakan`,
    problems: {
      no_email: 'Tidak ada alamat email',
      bad_email: 'Alamat email tidak jelas',
      several_emails: 'Alamat email lebih dari satu',
      no_name: 'Tidak ada nama',
      repeated: 'Alamat ini sudah ada dalam daftar'
    },
    tooMany: limit => `Undang paling banyak ${limit} orang sekaligus.`,
    sendMany: count => `Undang ${count} orang`,
    sent: count => `${count} orang telah diundang.`,
    known: 'Sudah terdaftar',
    knownNote: 'Alamat ini sudah tercatat, jadi tidak dikirimi undangan baru.',
    discardTitle: 'Buang isian Anda?',
    again: 'Kirim tautan',
    againTitle: 'Kirim tautan pendaftaran?',
    againMessage: email => `Tautan dikirim ke ${email}. Anda dapat membetulkan namanya dahulu.`,
    againRejected: 'Foto dan NIK sebelumnya dihapus, dan ia mendaftar dari awal.',
    linkSent: 'Tautan dikirim',
    linkOnItsWay: email => `Tautan sedang dikirim ke ${email}.`
  },

  verifySelf: 'Verifikasi identitas saya',
  submitAgain: 'Ajukan ulang',
  inPerson: 'Daftarkan langsung',
  lastReason: 'Alasan penolakan sebelumnya',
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
  photoKept: 'Foto sebelumnya dipakai. Ketuk untuk mengulang',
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
  submittedTitle: 'Pendaftaran sudah diajukan',
  submittedMessage:
    'Keluar tidak membatalkannya. Jika sudah diterima, hasilnya ada di daftar Penanda tangan.',
  leave: 'Keluar',
  stay: 'Tetap di sini',
  strayTry: email =>
    `Pengajuan sebelumnya untuk ${email} tidak mendapat jawaban dan mungkin juga tersimpan. Periksa di daftar Penanda tangan.`,
  replaceTitle: 'Ganti data ini?',
  replaceMessage: name =>
    `Email ini sudah tercatat. Datanya akan menjadi ${name}, yang kemudian menandatangani semua dokumen yang menunggunya.`,
  replace: 'Ganti',

  detailTitle: 'Penanda tangan',
  awaiting: {
    signer: 'Ia belum mendaftar. Dokumen sudah dapat dikirim kepadanya.',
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
  zoomIn: 'Perbesar',
  zoomOut: 'Perkecil',
  rotate: 'Putar',
  photoBroken: 'Foto ini tidak dapat ditampilkan.',
  photosFirst: 'Anda dapat menyetujui setelah kedua foto termuat.',
  doubts: {
    impossibleId:
      'Nomor ini tidak mungkin NIK: kode wilayah, tanggal lahir, atau nomor urutnya salah.',
    sameIdAs: names => `NIK ini sudah tercatat di perusahaan atas nama: ${names}.`,
    invitedAs: name =>
      `Ia mengubah nama atau NIK yang diberikan perusahaan untuk “${name}”. Pastikan ini orang yang sama.`
  },
  approve: 'Setujui',
  approveTitle: name => `Setujui ${name}?`,
  approveMessage: 'Ia akan dapat menandatangani dengan nama ini.',
  keepPhotos: 'Foto sudah benar',
  keepPhotosHint: 'Ia cukup membetulkan datanya.',
  reject: 'Tolak',
  rejectTitle: 'Tolak identitas ini?',
  rejectMessage: 'Alasan Anda dikirim ke emailnya, beserta tautan untuk mencoba lagi.',
  reason: 'Alasan',
  delete: 'Hapus penanda tangan',
  deleteTitle: name => `Hapus ${name}?`,
  deleteMessage: 'Data, foto, dan NIK-nya dihapus permanen, dan tautannya tidak berlaku lagi.'
};
