import type { Translation } from '../en';

export const more: Translation['more'] = {
  planning: 'Planificar y revisar',
  budgets: 'Presupuestos',
  bills: 'Facturas',
  reports: 'Informes',
  advisor: 'Asesor IA',
  ledgers: 'Libros compartidos',
  categories: 'Categorías',
  data: 'Tus datos',
  import: 'Importar',
  export: 'Exportar',
  syncHistory: 'Sincronización',
  settings: 'Ajustes',
};
