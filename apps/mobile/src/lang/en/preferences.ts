export const preferences = {
  protection: 'Security',
  display: 'Display',
  appLanguage: 'Language',
  appearance: 'Theme',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  build: (version: string, host: string) => `Version ${version} · ${host}`
};
