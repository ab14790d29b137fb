import type { Translation } from '../en';

export const privacy: Translation['privacy'] = {
  usageStats: 'Compartir estadísticas de uso',
  usageStatsHint: 'Recuentos anónimos e informes de fallos. Nunca importes ni nombres.',
  notice: {
    records: {
      title: 'Tus registros',
      body: 'Se guardan en este teléfono y se respaldan en tu cuenta. Otras personas solo ven lo que añades a un libro compartido.',
    },
    marketData: {
      title: 'Tipos de cambio y precios',
      body: 'Para obtenerlos enviamos códigos de moneda, fechas y símbolos bursátiles, nunca importes.',
    },
    ai: {
      title: 'IA, solo cuando la usas',
      body: 'La grabación o el recibo se envía a nuestro proveedor de IA con los nombres de tus categorías. El asesor recibe tus preguntas y tus totales mensuales por categoría.',
    },
    statistics: {
      title: 'Estadísticas de uso',
      body: 'Contamos qué pantallas y funciones se usan, sin vincularlo contigo, y recibimos informes de fallos. Puedes desactivarlo cuando quieras.',
    },
  },
};
