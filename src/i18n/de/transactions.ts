import type { Translation } from '../en';

export const transactions: Translation['transactions'] = {
  add: 'Buchung hinzufügen',
  searchLabel: 'Händler oder Notiz suchen',
  allMonths: 'Alle Monate',
  allAccounts: 'Alle Konten',
  allCategories: 'Alle Kategorien',
  showCalendar: 'Kalender anzeigen',
  showList: 'Liste anzeigen',
  types: { expense: 'Ausgabe', income: 'Einnahme', transfer: 'Umbuchung' },
  refund: 'Erstattung',
  deleted: 'Buchung gelöscht',
  empty: 'Füge deine erste Buchung hinzu.',
  emptyPeriod: 'Keine Buchungen in diesem Zeitraum.',
  emptyFilter: 'Keine passenden Buchungen.',
  clearFilters: 'Filter zurücksetzen',
};
