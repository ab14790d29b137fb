import type { Translation } from '../en';

export const privacy: Translation['privacy'] = {
  usageStats: 'Nutzungsstatistik teilen',
  usageStatsHint: 'Anonyme Zählungen und Absturzberichte. Nie Beträge oder Namen.',
  notice: {
    records: {
      title: 'Deine Einträge',
      body: 'Sie liegen auf diesem Gerät und werden in deinem Konto gesichert. Andere sehen nur, was du in eine gemeinsame Kasse einträgst.',
    },
    marketData: {
      title: 'Kurse',
      body: 'Zum Abrufen senden wir Währungscodes, Daten und Börsenkürzel, nie Beträge.',
    },
    ai: {
      title: 'KI, nur wenn du sie nutzt',
      body: 'Eine Aufnahme oder ein Beleg geht mit deinen Kategorienamen an unseren KI-Anbieter. Der Berater erhält deine Fragen und Monatssummen nach Kategorie.',
    },
    statistics: {
      title: 'Nutzungsstatistik',
      body: 'Wir zählen ohne Bezug zu dir, welche Ansichten und Funktionen genutzt werden, und erhalten Absturzberichte. Du kannst das jederzeit ausschalten.',
    },
  },
};
