import type { reader as english } from '../en/reader';

export const reader: typeof english = {
  downloading: 'Mengunduh dokumen',
  pageOf: (page, count) => `Halaman ${page} dari ${count}`,
  pageFailed: 'Halaman ini tidak dapat ditampilkan.',
  pageOffline:
    'Halaman ini belum tersimpan di perangkat. Akan terbuka begitu Anda tersambung lagi.',
  retry: 'Coba lagi',
  retryPage: page => `Coba lagi halaman ${page}`,
  downloadEvidence: 'Unduh lembar bukti',
  evidenceName: title => `Bukti - ${title}`,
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
  signHere: 'Giliran Anda',
  youSignOn: page => `Tanda tangan Anda di hlm. ${page}`,
  notSigned: 'Tidak ditandatangani'
};
