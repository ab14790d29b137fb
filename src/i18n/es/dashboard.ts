import type { Translation } from '../en';

export const dashboard: Translation['dashboard'] = {
  savedThisMonth: 'Ahorro de este mes',
  saved: 'Ahorro',
  overspent: 'Gastaste más de lo que ganaste',
  spendingByCategory: 'Gastos por categoría',
  reports: 'Informes',
  addMenu: 'Añadir un movimiento',
  entryMethods: {
    manual: { title: 'Manual', hint: 'Escribe el importe' },
    voice: { title: 'Voz', hint: 'Di lo que gastaste' },
    scan: { title: 'Escanear', hint: 'Fotografía un recibo' },
  },
};
