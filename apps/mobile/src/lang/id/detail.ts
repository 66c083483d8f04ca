import type { detail as english } from '../en/detail';

export const detail: typeof english = {
  title: 'Dokumen',
  overview: 'Ringkasan',
  timeline: 'Riwayat',
  standing: {
    yourTurn: sender => `${sender} meminta tanda tangan Anda.`,
    yourTurnLater: name => `Menunggu ${name}. Kami akan mengirim email saat giliran Anda tiba.`,
    waitingFor: (name, others) =>
      others === 0 ? `Menunggu ${name}.` : `Menunggu ${name} dan ${others} orang lainnya.`,
    yourRole:
      'Anda diminta menandatangani, tetapi peran Anda tidak mengizinkannya. Minta admin mengubahnya.',
    stamping: 'Semua pihak sudah menandatangani. Meterai sedang dibubuhkan.',
    stampFailed: 'Semua pihak sudah menandatangani, tetapi meterai belum berhasil dibubuhkan.',
    completed: 'Semua pihak sudah menandatangani. Salinannya siap diunduh.',
    expired: 'Batas waktu penandatanganan sudah lewat.',
    cancelled: sender => `${sender} membatalkan dokumen ini.`,
    rejected: (name, reason) => `${name} menolaknya: “${reason}”`
  },
  read: pages => (pages === 1 ? 'Baca dokumen' : `Baca ${pages} halaman`),

  signers: (signed, all) => `Penanda tangan · ${signed} dari ${all} selesai`,
  orders: {
    serial: 'Ditandatangani bergiliran, sesuai urutan ini.',
    parallel: 'Dapat ditandatangani tanpa urutan.'
  },
  you: name => `${name} (Anda)`,
  external: 'Lewat tautan email',
  hidden: 'Tanda tangan tersembunyi',
  yourTurn: 'Giliran Anda',
  progress: {
    opened: 'Sudah membuka dokumen',
    unsigned: 'Tidak menandatangani'
  },
  problems: {
    left: 'Bukan lagi anggota',
    role_cannot_sign: 'Peran tidak sesuai',
    identity_pending: 'Belum terverifikasi',
    identity_rejected: 'Identitas ditolak',
    mail_failed: 'Email tidak terkirim'
  },
  remedies: {
    left: 'Orang lain dapat mengambil gilirannya.',
    role_cannot_sign: 'Admin dapat mengubah perannya, atau orang lain dapat mengambil gilirannya.',
    identity_pending: 'Ia dapat menandatangani setelah mendaftar dan disetujui.',
    identity_rejected: 'Ia dapat mendaftar ulang, atau orang lain dapat mengambil gilirannya.',
    mail_failed:
      'Jika alamatnya salah, ganti dan undang alamat yang benar. Jika tidak, kirim pengingat.'
  },
  seeIdentity: 'Lihat identitas',

  stamps: 'Meterai',
  stampOn: page => `Meterai di halaman ${page}`,
  stampProgress: {
    pending: 'Setelah tanda tangan terakhir',
    affixing: 'Sedang dibubuhkan…',
    affixed: 'Sudah dibubuhkan',
    failed: 'Gagal',
    unused: 'Tidak terpakai'
  },
  retryStamps: 'Bubuhkan ulang meterai',

  copies: 'Penerima salinan',
  copyLater: 'Menerima salinan setelah selesai',
  copySending: 'Salinan sedang dikirim',
  copySent: when => `Salinan dikirim ${when}`,
  copyFailed: 'Tidak terkirim.',
  signedCopyFailed: 'Salinan finalnya tidak terkirim.',
  copyRemedy: 'Perbaiki alamatnya, atau kirim ulang.',
  copyNever: 'Salinan tidak dikirim',

  facts: 'Rincian',
  sender: 'Dikirim oleh',
  sentAt: 'Dikirim pada',
  completedAt: 'Selesai pada',
  seenBy: 'Dapat dilihat oleh',
  confidential: 'Rahasia: pengirim, penanda tangan, dan admin',
  notConfidential: 'Pengirim, penanda tangan, admin, dan pemantau',
  noteFrom: sender => `Catatan dari ${sender}`,
  lastDay: 'Hari terakhir menandatangani',

  qr: 'Kode QR',
  qrDescription: 'Kode QR tautan verifikasi',
  qrHint:
    'Siapa pun yang memindainya dapat melihat siapa yang sudah menandatangani, tetapi tidak isi dokumennya.',
  copyLink: 'Salin tautan',
  linkCopied: 'Tautan disalin',

  events: {
    sent: name => `Dikirim oleh ${name}`,
    viewed: name => `Dilihat oleh ${name}`,
    signed: name => `Ditandatangani oleh ${name}`,
    rejected: name => `Ditolak oleh ${name}`,
    stamped: () => 'Meterai dibubuhkan',
    expired: () => 'Kedaluwarsa sebelum selesai',
    cancelled: name => `Dibatalkan oleh ${name}`,
    reminded: name => (name ? `Pengingat dikirim oleh ${name}` : 'Pengingat otomatis'),
    extended: name => `Diperpanjang oleh ${name}`,
    replaced: name => `Penanda tangan diganti oleh ${name}`,
    copy_corrected: name => `Alamat salinan diperbaiki oleh ${name}`,
    copy_resent: name => `Salinan dikirim ulang oleh ${name}`
  },
  fromTo: (from, to) => `Dari ${from} menjadi ${to}`,
  methods: { otp: 'Kode email', biometric: 'Biometrik' },
  inBatch: 'Secara massal',

  sign: 'Tanda tangani',
  download: 'Unduh salinan final',
  reject: 'Tolak',
  rejectTitle: 'Tolak dokumen ini?',
  rejectMessage:
    'Setelah ditolak, dokumen tidak dapat ditandatangani siapa pun. Pengirim dan penanda tangan lain dapat membaca alasan Anda.',
  reason: 'Alasan',
  rejectConfirm: 'Tolak dokumen',

  followUp: 'Tindak lanjut',
  standingIn: sender =>
    `${sender} tidak lagi dapat mengirim, jadi admin yang mengurus dokumen ini.`,
  remind: {
    action: 'Kirim pengingat',
    last: when => `Terakhir dikirim ${when}`,
    title: 'Kirim pengingat?',
    message:
      'Semua yang sedang mendapat giliran akan menerima email berisi tautan. Pengingat dapat dikirim sekali per jam.',
    confirm: 'Ingatkan',
    done: 'Pengingat sedang dikirim.'
  },
  extend: {
    action: 'Perpanjang batas waktu',
    atLimit: 'Sudah 90 hari sejak dikirim',
    message: day =>
      `Hari terakhir saat ini ${day}. Dokumen dapat berlaku hingga 90 hari sejak dikirim.`,
    newLastDay: 'Hari terakhir yang baru',
    between: (first, last) => `Pilih tanggal dari ${first} sampai ${last}.`,
    confirm: 'Perpanjang',
    done: day => `Diperpanjang hingga ${day}.`
  },
  replace: {
    action: 'Ganti',
    title: name => `Ganti ${name}`,
    search: 'Cari penanda tangan',
    searchForMore: 'Cari untuk menemukan yang lain.',
    nobody: 'Tidak ada penanda tangan lain yang ditemukan.',
    invite: 'Undang orang baru',
    message: (from, to) =>
      `${to} mengambil giliran dan kotak ${from}, yang tidak dapat lagi menandatangani. Tanda tangan sebelumnya tetap sah. Nama yang tercetak di dokumen tidak berubah.`,
    confirm: 'Ganti penanda tangan',
    chooseAgain: 'Pilih orang lain',
    done: (from, to) => `${to} kini menggantikan ${from}.`
  },
  mendCopy: {
    title: 'Penerima salinan',
    address: 'Alamat email',
    afterSending:
      'Kirim tautan baru, atau perbaiki dulu alamatnya. Tautan yang terkirim ke alamat yang salah tidak akan berlaku lagi.',
    save: 'Simpan alamat',
    saveAndSend: 'Simpan dan kirim',
    resend: 'Kirim ulang',
    saved: email => `Salinan akan dikirim ke ${email}.`,
    sending: email => `Salinan sedang dikirim ke ${email}.`
  },
  cancel: {
    action: 'Batalkan dokumen',
    title: 'Batalkan dokumen ini?',
    message:
      'Dokumen tidak dapat ditandatangani lagi, dan meterai yang belum terpakai kembali ke kuota. Tindakan ini tidak dapat diurungkan.',
    confirm: 'Ya, batalkan',
    keep: 'Jangan batalkan',
    done: 'Dokumen dibatalkan. Pihak yang sudah atau diminta menandatangani akan diberi tahu.'
  }
};
