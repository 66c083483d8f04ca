import type { menu as english } from '../en/menu';

export const menu: typeof english = {
  name: 'Menu utama',
  home: 'Beranda',
  documents: 'Dokumen',
  signers: 'Penanda tangan',
  members: 'Anggota',
  certificate: 'Sertifikat',
  preferences: 'Pengaturan',
  tutorial: 'Tutorial',
  switchCompany: 'Ganti perusahaan',
  lostTitle: 'Halaman tidak ditemukan',
  lost: 'Tautannya mungkin sudah lama atau salah ketik.',
  goHome: 'Ke Beranda'
};
