export const settings = {
  general: 'General',
  baseCurrency: 'Base currency',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  systemLanguage: 'System',
  security: 'Security & Privacy',
  securityHint: 'Usage statistics, privacy notice, your own API key',
  privacyNotice: 'Privacy notice',
  version: 'Crossrate {{version}}',
  lock: {
    title: 'Face ID lock',
    androidTitle: 'Biometric lock',
    hint: 'Ask when Crossrate opens and after 5 minutes away.',
    unavailable: 'Set up a passcode or biometrics in your phone’s settings first.',
    prompt: 'Unlock Crossrate',
    locked: 'Crossrate is locked',
    failed:
      'That did not work. Try again. If it keeps failing, lock your phone and unlock it with your passcode.',
    unlock: 'Unlock',
  },
};
