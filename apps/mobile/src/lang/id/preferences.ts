import type { preferences as english } from '../en/preferences';

export const preferences: typeof english = {
  profile: {
    title: 'Nama dan telepon',
    name: 'Nama lengkap',
    nameHint: 'Tanda tangan Anda tetap memakai nama yang sudah diverifikasi.',
    phone: 'Nomor telepon'
  },
  protection: 'Keamanan',
  display: 'Tampilan',
  appLanguage: 'Bahasa',
  appearance: 'Tema',
  appearances: { system: 'Sistem', light: 'Terang', dark: 'Gelap' },
  build: (version, host) => `Versi ${version} · ${host}`
};
