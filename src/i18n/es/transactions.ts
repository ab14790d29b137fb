import type { Translation } from '../en';

export const transactions: Translation['transactions'] = {
  add: 'Añadir movimiento',
  searchLabel: 'Buscar comercio o nota',
  allMonths: 'Todos los meses',
  allAccounts: 'Todas las cuentas',
  allCategories: 'Todas las categorías',
  showCalendar: 'Mostrar calendario',
  showList: 'Mostrar lista',
  types: { expense: 'Gasto', income: 'Ingreso', transfer: 'Transferencia' },
  refund: 'Reembolso',
  deleted: 'Movimiento eliminado',
  empty: 'Añade tu primer movimiento.',
  emptyPeriod: 'No hay movimientos en este periodo.',
  emptyFilter: 'Ningún movimiento coincide.',
  clearFilters: 'Borrar filtros',
};
