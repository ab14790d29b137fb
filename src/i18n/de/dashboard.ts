import type { Translation } from '../en';

export const dashboard: Translation['dashboard'] = {
  savedThisMonth: 'Diesen Monat gespart',
  saved: 'Gespart',
  overspent: 'Mehr ausgegeben als eingenommen',
  spendingByCategory: 'Ausgaben nach Kategorie',
  reports: 'Berichte',
  addMenu: 'Buchung hinzufügen',
  entryMethods: {
    manual: { title: 'Manuell', hint: 'Betrag eintippen' },
    voice: { title: 'Sprache', hint: 'Sag, was du ausgegeben hast' },
    scan: { title: 'Scan', hint: 'Beleg fotografieren' },
  },
};
