import type { Translation } from '../en';

export const plus: Translation['plus'] = {
  title: 'Crossrate Plus',
  tagline: 'Escribe menos, obtén respuestas más claras y comparte con todos tus grupos.',
  activeTitle: 'Tienes Plus',
  benefits: {
    advisor: {
      title: 'Asesor IA',
      body: 'Pregunta sobre tus gastos y obtén respuestas basadas en tus totales.',
    },
    capture: {
      title: 'Más registros por voz y recibo',
      body: 'Supera los 20 registros gratis al mes, con hasta 200 solicitudes de IA al día.',
    },
    ledgers: {
      title: 'Más libros compartidos',
      body: 'Ten uno para casa, uno para cada viaje y todos los que necesites.',
    },
  },
  alwaysFree:
    'Tus registros, la sincronización y la exportación siempre son gratis. Con tu propia clave de API, también las funciones de IA.',
  price: '{{price}} al mes',
  priceLoading: 'Obteniendo el precio…',
  renewalTerms: {
    appStore:
      'Se cobra a tu cuenta de Apple. Se renueva cada mes, salvo que canceles al menos 24 horas antes de la fecha de renovación.',
    playStore:
      'Se cobra a tu cuenta de Google Play. Se renueva cada mes hasta que canceles en Google Play.',
  },
  purchase: 'Comprar',
  restore: 'Restaurar',
  terms: 'Términos',
  privacy: 'Privacidad',
  manage: 'Gestionar suscripción',
  offline: 'No tienes conexión. Conéctate para comprar o restaurar Plus.',
  outcomes: {
    cancelled: 'Se canceló la compra. No se te cobró nada.',
    pending:
      'Tu compra está pendiente de aprobación o de pago. Plus se activará cuando se complete.',
    nothingToRestore: 'No se encontró una suscripción activa en esta cuenta de la tienda.',
  },
  subscription: 'Suscripción',
  status: {
    free: 'Plan gratuito',
    renews: 'Plus se renueva el {{date}}',
    ends: 'Plus termina el {{date}}',
    ended: 'Plus ha terminado',
  },
};
