import type { Translation } from '../en';

export const editor: Translation['editor'] = {
  type: 'Tipo',
  merchant: 'Comercio',
  payer: 'Pagado por',
  note: 'Nota',
  notePlaceholder: 'Añade una nota',
  allCategories: 'Todas las categorías',
  fromAccount: 'De',
  toAccount: 'A',
  accountRequired: 'Elige o añade una cuenta para guardar este movimiento.',
  addAccount: 'Añadir cuenta',
  keypad: {
    decimalSeparator: 'Separador decimal',
    backspace: 'Borrar el último dígito',
    '÷': 'Dividir',
    '×': 'Multiplicar',
    '−': 'Restar',
    '+': 'Sumar',
  },
  conversion: {
    marketRate: '{{money}} · cambio del {{date}}',
    typedRate: '{{money}} · tu tipo de cambio',
    charged: 'Cobrado: {{money}}',
    received: 'Recibido: {{money}}',
    receivedRequired:
      'No hay tipo de cambio para esta transferencia. Introduce el importe recibido.',
    edit: 'Editar conversión',
    title: 'Conversión',
    rateLabel: 'Tipo de cambio',
    rateHint: 'Déjalo vacío para usar el tipo de cambio del día.',
    chargedLabel: 'Importe cobrado',
    chargedHint: 'Lo que indica tu extracto, con comisiones. Se usa en lugar del tipo de cambio.',
    receivedLabel: 'Importe recibido',
  },
  deleteTitle: '¿Eliminar este movimiento?',
  deleteMessage: 'Se quitará de tus saldos y totales.',
};
