import type { reader as english } from '../en/reader';

export const reader: typeof english = {
  downloading: 'Mengunduh dokumen',
  pageOf: (page, count) => `Halaman ${page} dari ${count}`,
  pageFailed: 'Halaman ini tidak dapat ditampilkan.',
  allPages: 'Halaman dokumen',
  previousPage: 'Halaman sebelumnya',
  nextPage: 'Halaman berikutnya',
  goToPage: 'Buka halaman',
  whichPage: 'Nomor halaman',
  pageRange: count => `Masukkan angka dari 1 sampai ${count}.`,
  go: 'Buka',
  firstPage: 'Halaman pertama',
  lastPage: 'Halaman terakhir',
  zoomIn: 'Perbesar tampilan',
  zoomOut: 'Perkecil tampilan',
  stamp: 'Meterai',
  signHere: 'Tanda tangan Anda',
  youSignOn: page => `Tanda tangan Anda di hlm. ${page}`,
  fieldStates: {
    waiting: 'Menunggu',
    ready: 'Gilirannya',
    signed: 'Ditandatangani',
    rejected: 'Menolak'
  },
  notSigned: 'Tidak ditandatangani'
};
