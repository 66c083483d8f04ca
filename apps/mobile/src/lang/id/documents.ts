import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  statuses: {
    draft: 'Draf',
    sent: 'Terkirim',
    in_progress: 'Dalam proses',
    completed: 'Selesai',
    expired: 'Kedaluwarsa',
    cancelled: 'Dibatalkan',
    rejected: 'Ditolak'
  },
  filters: { all: 'Semua', to_sign: 'Perlu ditandatangani', waiting: 'Menunggu pihak lain' },
  filterLabel: 'Status',
  search: 'Cari dokumen',
  create: 'Baru',
  bulkSign: 'Tanda tangan massal',
  waitingForYou: count => `${count} dokumen menunggu Anda`,
  drafts: 'Draf',
  draftsHere: count => `${count} belum dikirim`,

  yourTurn: sender => `Giliran Anda · dari ${sender}`,
  nextSigner: name => `Berikutnya: ${name}`,
  sentBy: name => `Dari ${name}`,
  expires: day => `Batas ${day}`,
  expiresSoon: relative => `Berakhir ${relative}`,
  endedOn: day => `Berakhir ${day}`,
  completedOn: day => `Selesai ${day}`,
  sentOn: day => `Dikirim ${day}`,

  noneTitle: 'Belum ada dokumen',
  noneForSender: 'Pilih PDF, tentukan penanda tangannya, lalu pantau di sini.',
  noneForSigner: 'Dokumen yang perlu Anda tanda tangani akan muncul di sini.',
  noneForViewer: 'Dokumen akan muncul di sini setelah ada yang mengirimnya.',
  allSignedTitle: 'Tidak ada yang perlu ditandatangani',
  allSigned: 'Kami akan mengirim email saat giliran Anda tiba.',
  noneInFilterTitle: 'Masih kosong',
  noneInFilter: filter => `Tidak ada dokumen di “${filter}”.`,
  noMatchTitle: 'Tidak ditemukan',
  noMatch: term => `Tidak ada hasil untuk “${term}”. Periksa ejaannya, atau kurangi kata.`,
  showAll: 'Tampilkan semua dokumen',
  searchAll: 'Cari di semua dokumen'
};
