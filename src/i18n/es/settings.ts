import type { Translation } from '../en';

export const settings: Translation['settings'] = {
  general: 'General',
  baseCurrency: 'Moneda base',
  theme: 'Tema',
  themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  language: 'Idioma',
  systemLanguage: 'Sistema',
  security: 'Seguridad y privacidad',
  securityHint: 'Estadísticas de uso, aviso de privacidad, tu propia clave de API',
  privacyNotice: 'Aviso de privacidad',
  version: 'Crossrate {{version}}',
  lock: {
    title: 'Bloqueo con Face ID',
    androidTitle: 'Bloqueo biométrico',
    hint: 'Se pide al abrir Crossrate y tras 5 minutos fuera.',
    unavailable: 'Primero configura un código o la biometría en los ajustes del teléfono.',
    prompt: 'Desbloquear Crossrate',
    locked: 'Crossrate está bloqueado',
    failed:
      'No funcionó. Inténtalo de nuevo. Si sigue fallando, bloquea el teléfono y desbloquéalo con tu código.',
    unlock: 'Desbloquear',
  },
};
