import type { Translation } from '../en';

export const capture: Translation['capture'] = {
  enterManually: 'Introducir a mano',
  getPlus: 'Obtener Plus',
  willParseOnline: 'Se procesará al conectarte',
  kinds: { voice: 'Grabación', receipt: 'Recibo' },
  voice: {
    title: 'Registro por voz',
    timeLimit: 'de {{duration}}',
    example: 'Prueba con “almuerzo, 12 euros”',
    tooShort: 'Mantén presionado el botón mientras hablas.',
    hold: 'Mantén presionado para grabar',
    release: 'Suelta para terminar',
    accessibilityHint: 'Toca dos veces para empezar a grabar y otras dos para terminar.',
    offlineMessage: 'Puedes grabar ahora. La grabación se guarda en este teléfono.',
    waitingCount_one: 'Hay {{count}} grabación en espera.',
    waitingCount_other: 'Hay {{count}} grabaciones en espera.',
    deniedTitle: 'Sin acceso al micrófono',
    deniedMessage: 'Permite el micrófono en Ajustes para añadir movimientos por voz.',
  },
  scan: {
    title: 'Escanear recibo',
    heading: 'Toma una foto y revisa',
    introduction:
      'La IA lee el comercio, el total y la fecha. No se guarda nada hasta que lo confirmes.',
    camera: 'Cámara',
    library: 'Galería',
    offlineMessage: 'Puedes escanear ahora. La foto se guarda en este teléfono.',
    deniedTitle: 'Sin acceso a la cámara',
    deniedMessage: 'Permite la cámara en Ajustes o elige una foto de tu galería.',
    scanAnother: 'Escanear otro',
  },
  crop: {
    title: 'Recortar recibo',
    hint: 'Arrastra las esquinas para que solo quede el recibo.',
    confirm: 'Usar foto',
    retake: 'Elegir otra',
    corners: {
      top: { left: 'Esquina superior izquierda', right: 'Esquina superior derecha' },
      bottom: { left: 'Esquina inferior izquierda', right: 'Esquina inferior derecha' },
    },
  },
  job: {
    reading: 'Leyendo. Puedes salir; lo encontrarás en Por revisar.',
    retrying: 'No funcionó. Reintentando.',
    noAmount: 'No se encontró ningún importe.',
    allowanceUsed:
      'Ya usaste los {{limit}} registros con IA gratis de este mes. Obtén Plus o añade tu propia clave de API y reintenta.',
    review: 'Revisar',
    discardTitle: '¿Descartar este registro?',
    discardMessage: 'Su grabación o foto se eliminará de este teléfono. No se puede deshacer.',
  },
  review: {
    title: 'Por revisar',
    readyCount_one: '{{count}} borrador listo',
    readyCount_other: '{{count}} borradores listos',
    waitingCount_one: '{{count}} registro en espera',
    waitingCount_other: '{{count}} registros en espera',
    failedCount_one: '{{count}} registro con error',
    failedCount_other: '{{count}} registros con error',
    emptyTitle: 'Todo al día',
    emptyMessage: 'Las grabaciones y los recibos esperan aquí hasta que los guardes o descartes.',
  },
  draft: {
    aiMark: 'IA',
    aiMarkLabel: 'Completado por IA',
    transcript: '“{{transcript}}”',
    noAmount: 'No se encontró ningún importe. Introduce los datos a mano.',
  },
  photo: {
    title: 'Foto del recibo',
    chip: 'Foto',
    onAnotherDevice:
      'La foto está en otro dispositivo. Las fotos de recibos se quedan en el teléfono que las tomó.',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
  },
  ownKey: {
    title: 'Tu propia clave de API',
    notSet: 'Usa las funciones de IA sin Plus',
    suffix: 'Termina en {{suffix}}',
    explanation:
      'Con tu propia clave del proveedor de IA que usa Crossrate, el registro por voz, el escaneo de recibos y el asesor funcionan sin Plus, y te cobra el proveedor. La clave se guarda en el llavero de este teléfono y solo se envía con tus solicitudes de IA. Nunca se sincroniza ni se guarda en nuestros servidores.',
    label: 'Clave de API',
    replacementLabel: 'Nueva clave de API',
    remove: 'Quitar clave',
  },
};
