import type { Translation } from '../en';

export const baseCurrency: Translation['baseCurrency'] = {
  title: 'Basiswährung',
  introduction:
    'Summen, Budgets und Berichte erscheinen in deiner Basiswährung. Bei einer Änderung wird jede Buchung zum Kurs ihres Datums umgerechnet. Deine Eingaben bleiben unverändert.',
  field: 'Summen anzeigen in',
  preview: 'Vorschau',
  rate: 'Aktueller Kurs',
  recentPeriod: 'Letzte {{dayCount}} Tage',
  income: 'Einnahmen',
  expenses: 'Ausgaben',
  previously: 'jetzt {{amount}}',
  transactionCount_one: '{{formattedCount}} Buchung wird auf all deinen Geräten umgerechnet.',
  transactionCount_other: '{{formattedCount}} Buchungen werden auf all deinen Geräten umgerechnet.',
  noRate:
    'Es gibt noch keinen Kurs von {{from}} nach {{to}}. Bis dahin fehlen Buchungen in anderen Währungen in den Summen.',
  offline:
    'Du bist offline. Fehlt der Kurs eines Tages, gilt der neueste und wird korrigiert, sobald du wieder online bist.',
  change: 'Zu {{currency}} wechseln',
  changed: 'Deine Summen sind jetzt in {{currency}}.',
  converting: 'Umrechnung in {{currency}}',
  progress: '{{convertedCount}} von {{totalCount}} fertig. Der Rest fehlt bis dahin in den Summen.',
};
