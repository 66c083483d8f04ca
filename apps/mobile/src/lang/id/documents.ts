import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  filters: { all: 'Semua', to_sign: 'Perlu ditandatangani', waiting: 'Menunggu pihak lain' },
  filterLabel: 'Status',
  search: 'Cari dokumen',
  create: 'Baru',
  bulkSign: 'Tanda tangan massal',
  waitingForYou: count => `${count} dokumen menunggu Anda`,
  drafts: 'Draf',
  draftsMatching: count => `${count} draf cocok`,
  draftsHere: count => `${count} belum dikirim`,

  yourTurn: sender => `Giliran Anda · dari ${sender}`,
  nextSigner: name => `Berikutnya: ${name}`,
  sentBy: name => `Dari ${name}`,
  expires: day => `Batas ${day}`,
  expiresSoon: relative => `Berakhir ${relative}`,
  endedOn: day => `Berakhir ${day}`,
  completedOn: day => `pada ${day}`,
  sentOn: day => `Dikirim ${day}`,
  confidential: 'Rahasia',
  heldUp: {
    left: name => `${name} bukan lagi anggota perusahaan.`,
    role_cannot_sign: name => `Peran ${name} tidak dapat menandatangani.`,
    identity_pending: name => `${name} belum terverifikasi.`,
    identity_rejected: name => `Identitas ${name} ditolak.`,
    mail_failed: name => `Email untuk ${name} tidak terkirim.`,
    copy_failed: email => `Salinan untuk ${email} tidak terkirim.`,
    ending_untold: email =>
      `${email} sudah menandatangani, dan email bahwa dokumen ini berakhir tidak terkirim.`
  },
  remedies: {
    left: 'Ganti penanda tangan.',
    role_cannot_sign: 'Minta perannya diubah, atau ganti.',
    identity_pending: 'Periksa pendaftarannya.',
    identity_rejected: 'Minta daftar ulang, atau ganti.',
    mail_failed: 'Ingatkan, atau ganti.',
    copy_failed: 'Periksa alamatnya, lalu kirim ulang.',
    ending_untold: 'Kabari dengan cara lain.'
  },

  noneTitle: 'Belum ada dokumen',
  noneForSender: 'Pilih PDF, tentukan penanda tangannya, lalu pantau di sini.',
  noneForSigner: 'Dokumen yang perlu Anda tanda tangani akan muncul di sini.',
  noneForViewer: 'Dokumen akan muncul di sini setelah ada yang mengirimnya.',
  allSignedTitle: 'Tidak ada yang perlu ditandatangani',
  allSigned: 'Kami akan mengirim email saat giliran Anda tiba.',
  noneInFilterTitle: 'Masih kosong',
  noneInFilter: filter => `Tidak ada dokumen di “${filter}”.`,
  onlyDraftsMatch: 'Tidak ada dokumen terkirim yang cocok',
  noMatchTitle: 'Tidak ditemukan',
  noMatch: term => `Tidak ada hasil untuk “${term}”. Periksa ejaannya, atau kurangi kata.`,
  showAll: 'Tampilkan semua dokumen',
  searchAll: 'Cari di semua dokumen'
};
