import type { Translation } from '../en';

export const settings: Translation['settings'] = {
  general: 'Allgemein',
  baseCurrency: 'Basiswährung',
  theme: 'Design',
  themes: { system: 'System', light: 'Hell', dark: 'Dunkel' },
  language: 'Sprache',
  systemLanguage: 'System',
  security: 'Sicherheit & Datenschutz',
  securityHint: 'Nutzungsstatistik, Datenschutzhinweis, eigener API-Schlüssel',
  privacyNotice: 'Datenschutzhinweis',
  version: 'Crossrate {{version}}',
  lock: {
    title: 'Face-ID-Sperre',
    androidTitle: 'Biometrische Sperre',
    hint: 'Beim Öffnen und nach 5 Minuten Abwesenheit abfragen.',
    unavailable: 'Richte zuerst in den Geräteeinstellungen einen Code oder Biometrie ein.',
    prompt: 'Crossrate entsperren',
    locked: 'Crossrate ist gesperrt',
    failed:
      'Das hat nicht geklappt. Versuche es erneut. Wenn es weiter fehlschlägt, sperre dein Gerät und entsperre es mit deinem Code.',
    unlock: 'Entsperren',
  },
};
