import type { preferences as english } from '../en/preferences';

export const preferences: typeof english = {
  protection: 'Keamanan',
  display: 'Tampilan',
  appLanguage: 'Bahasa',
  appearance: 'Tema',
  appearances: { system: 'Sistem', light: 'Terang', dark: 'Gelap' },
  build: (version, host) => `Versi ${version} · ${host}`
};
