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
  certificateEnds: date => `Masa berlakunya berakhir ${date}`,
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
    renew: { title: 'Perbarui sertifikat Anda' },
    certify: {
      title: 'Siapkan tanda tangan Anda',
      subtitle: 'Perlu identitas terverifikasi dan sertifikat'
    }
  },
  stamps: {
    heading: 'Meterai',
    remaining: 'Sisa meterai',
    reserved: count => `${count} lagi dicadangkan untuk dokumen yang sedang berjalan`,
    balance: 'Saldo',
    reservations: 'Dicadangkan untuk dokumen berjalan',
    amount: 'Jumlah meterai',
    add: 'Tambah meterai',
    takeBack: 'Tarik meterai',
    changes: {
      add: {
        intro:
          'Meterai langsung masuk ke kuota perusahaan ini dan tercatat di riwayat atas nama Anda.',
        confirm: 'Tambahkan ke kuota',
        entry: name => `Ditambahkan oleh ${name}`
      },
      takeBack: {
        intro:
          'Hanya meterai yang belum dipakai atau dicadangkan yang dapat ditarik. Penarikan tercatat di riwayat atas nama Anda.',
        confirm: 'Tarik dari kuota',
        entry: name => `Ditarik oleh ${name}`
      }
    },
    unsure: 'Belum terkonfirmasi. Coba lagi: tidak akan terhitung dua kali.',
    ledger: 'Riwayat meterai',
    ledgerEmpty: 'Belum ada meterai',
    ledgerEmptyHint: 'Meterai yang Anda tambahkan, dan setiap pemakaiannya, tercatat di sini.'
  }
};
