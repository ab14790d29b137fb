import type { Translation } from '../en';

export const baseCurrency: Translation['baseCurrency'] = {
  title: 'Moneda base',
  introduction:
    'Los totales, presupuestos e informes se muestran en tu moneda base. Al cambiarla, cada movimiento se convierte al tipo de cambio de su fecha. Lo que registraste no se modifica.',
  field: 'Mostrar totales en',
  preview: 'Vista previa',
  rate: 'Cambio más reciente',
  recentPeriod: 'Últimos {{dayCount}} días',
  income: 'Ingresos',
  expenses: 'Gastos',
  previously: 'ahora {{amount}}',
  transactionCount_one: 'Se convertirá {{formattedCount}} movimiento en todos tus dispositivos.',
  transactionCount_other:
    'Se convertirán {{formattedCount}} movimientos en todos tus dispositivos.',
  noRate:
    'Aún no hay tipo de cambio de {{from}} a {{to}}. Hasta que lo haya, los totales no incluirán los movimientos en otras monedas.',
  offline:
    'No tienes conexión. Si falta el tipo de cambio de una fecha, se usa el más reciente y se corrige cuando vuelvas a conectarte.',
  change: 'Cambiar a {{currency}}',
  changed: 'Tus totales ahora están en {{currency}}.',
  converting: 'Convirtiendo a {{currency}}',
  progress:
    '{{convertedCount}} de {{totalCount}} listos. Mientras tanto, los totales no incluyen el resto.',
};
