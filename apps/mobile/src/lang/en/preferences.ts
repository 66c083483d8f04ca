export const preferences = {
  profile: {
    title: 'Name and phone',
    name: 'Full name',
    nameHint: 'Your signatures keep the name that was verified.',
    phone: 'Phone'
  },
  protection: 'Security',
  display: 'Display',
  appLanguage: 'Language',
  appearance: 'Theme',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  build: (version: string, host: string) => `Version ${version} · ${host}`
};
