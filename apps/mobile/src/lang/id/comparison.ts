import type { comparison as english } from '../en/comparison';

export const comparison: typeof english = {
  title: 'Yang berbeda',
  compare: count => `Bandingkan ${count} dokumen`,
  compareSelected: count => `Bandingkan ${count} yang dipilih`,
  offer: 'Baca satu, lalu bedanya saja',
  comparing: count => `Membandingkan ${count} dokumen`,
  method: 'Tiap baris dibandingkan menurut tampilannya, termasuk gambar dan tulisan kecil.',
  failed: 'Dokumen tidak dapat dibandingkan',

  group: count => `${count} dokumen serupa`,
  promise:
    'Baris yang berbeda tampil di bawah baris dokumen pertama (abu-abu). Selebihnya tampak sama dengan dokumen pertama.',
  alone: count => `${count} perlu dibaca seluruhnya`,
  readInFull: 'Baca yang ini seluruhnya',
  reasons: {
    reference: 'Dokumen pertama',
    unlike: 'Tidak mirip yang lain',
    not_compared: 'Tidak dapat dibandingkan'
  },
  same: 'Sama persis dengan yang pertama',
  reshaped: count => `Ada baris yang ditambah atau dihapus di ${count} dokumen`,
  markedInRed: 'Perhatikan bingkai merah di bawah.',
  counts: {
    changed: count => `${count} perubahan`,
    added: count => `${count} tambahan`,
    removed: count => `${count} penghapusan`,
    extra_page: count => `${count} halaman tambahan`,
    missing_page: count => `${count} halaman hilang`
  },
  kinds: {
    changed: 'Berubah',
    added: 'Tambahan di sini',
    removed: 'Dihapus: hanya ada di yang pertama',
    extra_page: 'Halaman tambahan',
    missing_page: 'Hilang: hanya ada di yang pertama'
  },
  page: page => `Halaman ${page}`,
  firstSays: text => `Di dokumen pertama: ${text}`,
  opensPage: 'Membuka halaman di bagian itu',
  notShown: page => `Satu perbedaan di halaman ${page} tidak dapat ditampilkan.`
};
