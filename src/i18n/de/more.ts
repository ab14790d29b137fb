import type { Translation } from '../en';

export const more: Translation['more'] = {
  planning: 'Planen und auswerten',
  budgets: 'Budgets',
  bills: 'Rechnungen',
  reports: 'Berichte',
  advisor: 'KI-Berater',
  ledgers: 'Gemeinsame Kassen',
  categories: 'Kategorien',
  data: 'Deine Daten',
  import: 'Import',
  export: 'Export',
  syncHistory: 'Sync-Verlauf',
  settings: 'Einstellungen',
};
