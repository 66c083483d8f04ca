import type { bulk as english } from '../en/bulk';
import { comparison } from './comparison';

export const bulk: typeof english = {
  title: 'Tanda tangan massal',
  help: 'Cara kerja tanda tangan massal',
  selected: count => `${count} dipilih`,
  limit: limit => `Maks. ${limit} sekaligus`,
  selectAll: 'Pilih semua',
  clear: 'Kosongkan',
  full: limit =>
    `Paling banyak ${limit} dokumen sekaligus. Tanda tangani yang ini dulu, lalu lanjutkan dengan sisanya.`,
  pages: count => `${count} halaman`,
  notYourTurn: name =>
    name ? `Bukan giliran Anda: menunggu ${name}` : 'Semua sudah tanda tangan: sedang diselesaikan',
  youSigned: name => `Anda sudah tanda tangan: menunggu ${name}`,
  reviews: {
    opened: 'Sudah dibuka',
    compared: 'Sudah dibandingkan',
    halfCompared: 'Baca yang pertama',
    unread: 'Belum dibuka'
  },
  search: 'Cari dokumen',
  notFoundTitle: 'Tidak ditemukan',
  notFound: term => `Tidak ada dokumen untuk Anda tanda tangani yang cocok dengan “${term}”.`,
  unticked: 'Centang dihapus: tidak lagi menunggu Anda',
  reject: 'Tolak',
  ended: 'Tidak dapat lagi ditandatangani',
  preview: title => `Pratinjau ${title}`,
  place: (position, count) => `${position} dari ${count}`,
  closePreview: 'Tutup pratinjau',
  previous: 'Dokumen sebelumnya',
  following: 'Dokumen berikutnya',
  include: 'Sertakan dokumen ini',
  sign: count => `Tanda tangani ${count} dokumen`,
  selectFirst: 'Pilih dokumen dahulu',
  emptyTitle: 'Tidak ada yang perlu ditandatangani',
  empty: 'Dokumen akan muncul di sini saat tiba giliran Anda.',
  viewerTitle: 'Peran Anda tidak menandatangani',
  viewer: 'Peran ini hanya dapat membaca dokumen. Hubungi admin jika Anda perlu menandatangani.',
  comparison,

  confirmTitle: count => `Tanda tangani ${count} dokumen?`,
  cannotUndo: 'Tanda tangan tidak dapat dibatalkan.',
  unread: (count, total) => `${count} dari ${total} dokumen belum Anda buka atau bandingkan.`,
  allRead: 'Semua dokumen sudah Anda buka atau bandingkan.',
  confirm: 'Konfirmasi dan tanda tangani',
  useCode: 'Pakai kode saja',

  signing: 'Sedang diproses',
  allSigned: count => `${count} dokumen ditandatangani`,
  someSigned: (signed, total) => `${signed} dari ${total} ditandatangani`,
  unsettled: 'Menunggu kepastian dari server',
  failures: count => `${count} gagal ditandatangani`,
  doubts: count => `${count} masih perlu dipastikan`,
  progress: 'Kemajuan penandatanganan',
  steps: {
    queued: 'Menunggu',
    signing: 'Diproses',
    checking: 'Memeriksa hasilnya',
    signed: 'Ditandatangani',
    refused: 'Gagal',
    dropped: 'Gagal',
    unconfirmed: 'Belum pasti'
  },
  dropped: 'Koneksi terputus sebelum dokumen ini ditandatangani.',
  unconfirmed: 'Jawaban server tidak sampai. Kami periksa begitu server dapat dihubungi.',
  final: 'Mencoba lagi tidak akan membantu.',
  retry: 'Coba lagi',
  retryOne: title => `Coba lagi ${title}`,
  retryAll: count => `Coba lagi ${count} dokumen`,
  whatNow: 'Apa yang bisa dilakukan?',
  remedies: {
    renew:
      'Sertifikat Anda kedaluwarsa atau tidak aktif lagi. Perbarui, lalu kembali dan coba lagi.',
    verify: 'Selesaikan verifikasi identitas Anda, lalu kembali dan coba lagi.',
    confirmAgain:
      'Ketuk Coba lagi, lalu konfirmasi. Satu kali cukup untuk semua dokumen yang tersisa.',
    askForRole: 'Minta admin memberi Anda peran yang dapat menandatangani, lalu coba lagi.',
    tellOperator:
      'Masalahnya ada di penyimpanan server. Beri tahu administrator, lalu coba lagi setelah diperbaiki.',
    awaitTurn: 'Orang lain tanda tangan lebih dulu. Kami kirim email saat tiba giliran Anda.',
    reconnect:
      'Periksa koneksi Anda, lalu ketuk Coba lagi. Dokumen tidak akan ditandatangani dua kali.',
    waitAndRetry: 'Server sedang bermasalah. Tunggu sebentar, lalu ketuk Coba lagi.',
    askForAnother: sender => `Jika masih diperlukan, minta ${sender} mengirimnya lagi.`,
    readReason: sender =>
      `Buka dokumen untuk membaca alasannya. ${sender} dapat mengirim versi perbaikannya.`,
    noLongerYours: sender =>
      `Anda bukan lagi penanda tangannya. Tanyakan kepada ${sender} jika ini keliru.`,
    askSender: sender => `Buka dokumen untuk melihat statusnya, atau tanyakan kepada ${sender}.`
  },
  ways: { renew: 'Perbarui sertifikat', verify: 'Buka Sertifikat', openDocument: 'Buka dokumen' },
  signMore: 'Tanda tangani dokumen lain',

  leaveTitle: 'Hentikan proses?',
  leave: 'Yang sudah ditandatangani tetap tersimpan. Sisanya dapat Anda tanda tangani nanti.',
  stop: 'Berhenti dan keluar',
  stay: 'Lanjutkan'
};
