import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: name => `Halo, ${name}`,
  counts: {
    toSign: 'Perlu ditandatangani',
    waiting: 'Menunggu pihak lain',
    completed: 'Selesai',
    expired: 'Kedaluwarsa'
  },
  yourTurn: () => 'dokumen menunggu tanda tangan Anda',
  bulkSign: 'Tanda tangan massal',
  newDocument: 'Dokumen baru',
  stamps: {
    heading: 'Meterai',
    remaining: 'Sisa meterai',
    reserved: count => `${count} lagi dicadangkan untuk dokumen yang sedang berjalan`,
    add: 'Tambah meterai',
    amount: 'Jumlah meterai',
    addIntro:
      'Meterai langsung masuk ke kuota perusahaan ini dan tercatat di riwayat atas nama Anda.',
    addConfirm: 'Tambahkan ke kuota',
    unsure:
      'Server tidak menjawab, jadi meterai mungkin sudah bertambah. Periksa riwayat sebelum mencoba lagi.',
    ledger: 'Riwayat meterai',
    ledgerEmpty: 'Belum ada meterai',
    ledgerEmptyHint: 'Meterai yang Anda tambahkan, dan setiap pemakaiannya, tercatat di sini.',
    added: 'Meterai ditambahkan',
    addedBy: name => `Ditambahkan oleh ${name}`
  }
};
