import { ROLE_NAMES } from '@esign/domain';
import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'eSign Business',
  dismiss: 'Batal',
  shut: 'Tutup',
  goBack: 'Kembali',
  next: 'Lanjut',
  done: 'Selesai',
  save: 'Simpan',
  remove: 'Hapus',
  tryAgain: 'Coba lagi',
  tryAgainAt: time => `Coba lagi pukul ${time}.`,
  openMenu: 'Buka menu',
  loading: 'Memuat',
  clearSearch: 'Hapus pencarian',
  reveal: 'Tampilkan ketikan',
  conceal: 'Sembunyikan ketikan',
  needsConnection: 'Perlu koneksi',
  reconnecting: 'Kami akan menyambung lagi secepatnya.',
  unreachable: 'Server tidak dapat dihubungi. Periksa koneksi Anda, lalu coba lagi.',
  unexpected: 'Terjadi kesalahan. Silakan coba lagi.',
  notLoaded: 'Gagal memuat',
  notSavedTitle: 'Belum tersimpan di perangkat ini',
  notSaved: 'Data akan dimuat otomatis setelah Anda tersambung lagi.',
  roles: ROLE_NAMES.id
};
