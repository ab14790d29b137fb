import type { Translation } from '../en';

export const advisor: Translation['advisor'] = {
  title: 'Asesor IA',
  heading: 'Pregunta sobre tu dinero',
  introduction:
    'El asesor ve tus totales mensuales por categoría, nunca comercios ni notas. Puede equivocarse y no ofrece asesoramiento financiero.',
  suggestions: {
    largest: '¿En qué se fue mi dinero este mes?',
    comparison: '¿Cómo va este mes frente al anterior?',
    savings: '¿En qué podría ahorrar más?',
  },
  question: 'Haz una pregunta',
  send: 'Enviar',
  stop: 'Detener',
  thinking: 'Pensando…',
  stopped: 'Detenido.',
  offlineTitle: 'Sin conexión',
  offlineMessage: 'El asesor necesita conexión a internet.',
  lockedTitle: 'El asesor es parte de Plus',
  lockedMessage:
    'Pregunta sobre tus gastos y obtén respuestas basadas en tus cifras. También funciona con tu propia clave de API.',
  summary: {
    title: 'Lo que ve el asesor',
    explanation:
      'Tus preguntas, la fecha de hoy y los totales de abajo, en {{currency}}. No ve comercios, notas, cuentas ni movimientos individuales.',
    empty: 'No hay movimientos en los últimos seis meses, así que no se envían totales.',
    income: 'Ingresos',
    expenses: 'Gastos',
    savings: 'Ahorro',
  },
};
