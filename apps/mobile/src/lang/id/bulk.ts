import type { bulk as english } from '../en/bulk';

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
    name ? `Bukan giliran Anda: menunggu ${name}` : 'Semua sudah tanda tangan: menunggu meterai',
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

  confirmTitle: count => `Tanda tangani ${count} dokumen?`,
  company: 'Perusahaan',
  count: 'Jumlah',
  documents: count => `${count} dokumen`,
  cannotUndo: 'Tanda tangan tidak dapat dibatalkan. Setiap dokumen ditandatangani tersendiri.',
  confirm: 'Konfirmasi dan tanda tangani',
  useCode: 'Pakai kode saja',

  signing: 'Sedang diproses',
  allSigned: count => `${count} dokumen ditandatangani`,
  someSigned: (signed, total) => `${signed} dari ${total} ditandatangani`,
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
  unconfirmed: 'Jawaban server tidak sampai. Kami periksa begitu Anda tersambung lagi.',
  final: 'Mencoba lagi tidak akan membantu.',
  retry: 'Coba lagi',
  retryOne: title => `Coba lagi ${title}`,
  retryAll: count => `Coba lagi ${count} dokumen`,
  whatNow: 'Apa yang bisa dilakukan?',
  signMore: 'Tanda tangani dokumen lain',

  leaveTitle: 'Hentikan proses?',
  leave: 'Yang sudah ditandatangani tetap tersimpan. Sisanya dapat Anda tanda tangani nanti.',
  stop: 'Berhenti dan keluar',
  stay: 'Lanjutkan'
};
