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
  nextSteps: 'Langkah berikutnya',
  steps: {
    review: {
      title: 'Tinjau identitas',
      subtitle: 'Tanpa verifikasi, mereka belum bisa tanda tangan'
    },
    invite: {
      title: 'Undang rekan kerja',
      subtitle: 'Untuk mengirim, menandatangani, atau memantau'
    },
    register: { title: 'Daftarkan penanda tangan', subtitle: 'Dengan foto KTP dan swafoto' },
    certify: {
      title: 'Siapkan tanda tangan Anda',
      subtitle: 'Perlu identitas terverifikasi dan sertifikat'
    }
  },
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
