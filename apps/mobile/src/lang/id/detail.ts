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
    signed: 'Ditandatangani',
    rejected: 'Menolak',
    ready: 'Gilirannya',
    opened: 'Sudah membuka dokumen',
    waiting: 'Menunggu',
    unsigned: 'Tidak menandatangani'
  },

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
  copyNever: 'Salinan tidak dikirim',

  facts: 'Rincian',
  sender: 'Dikirim oleh',
  sentAt: 'Dikirim pada',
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
    reminded: name => `Pengingat dikirim oleh ${name}`,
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
  cancelDocument: 'Batalkan dokumen',
  cancelTitle: 'Batalkan dokumen ini?',
  cancelMessage:
    'Dokumen tidak dapat ditandatangani lagi, dan meterai yang belum terpakai kembali ke kuota. Tindakan ini tidak dapat diurungkan.',
  cancelConfirm: 'Ya, batalkan',
  keep: 'Jangan batalkan'
};
