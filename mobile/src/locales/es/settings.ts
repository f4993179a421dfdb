import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  language: 'Idioma',
  moreNotifications: 'Temas y horarios',
  moreNotificationsHint: 'De qué te avisamos, y cuándo',
  account: 'Cuenta',
  download: 'Descargar mis datos',
  downloadHint: 'Tus registros, en un archivo JSON',
  about: 'Acerca de Mendshift',
  signOut: {
    label: 'Cerrar sesión',
    question: '¿Cerrar sesión?',
    message:
      'Este dispositivo dejará de recibir tus alertas y se borrará lo guardado en él, incluso los mensajes sin enviar.',
  },
  deletion: {
    label: 'Eliminar cuenta',
    question: '¿Eliminar tu cuenta?',
    keep: 'Conservarla',
    understood: 'Entendido',
    blocked: 'Aún no se puede eliminar tu cuenta',
    done: 'Tu cuenta se eliminó.',
    clinician:
      'No se puede deshacer. Borramos tu acceso, tus datos de contacto, tu domicilio, tus licencias, archivos y preferencias, y el texto de tus mensajes. Tus reseñas quedarán sin tu nombre.\n\nTus postulaciones pasadas, días trabajados y hojas de horas quedan en cada centro, con tu nombre, como su registro de trabajo.',
    facility:
      'No se puede deshacer. Borramos tu acceso, tus datos de contacto y el texto de tus mensajes, y cancelamos tus publicaciones abiertas.\n\nLos días trabajados y sus hojas de horas quedan con cada terapeuta, con el nombre del centro, como su registro de trabajo.',
    admin:
      'No se puede deshacer. Borramos tu acceso. Las decisiones que tomaste quedan registradas.',
  },
  version: 'Versión {{version}}',
  distances:
    'Las distancias son aproximadas: son líneas rectas entre los centros de los códigos postales.',
  credits: {
    title: 'Datos y créditos',
    places: 'Ciudades y códigos postales',
    zones: 'Límites de las zonas horarias',
    borders: 'Costas, estados y condados',
    lakes: 'Lagos y países vecinos',
    photos: 'Lectura de fotos HEIC',
    type: 'Tipografía',
    icons: 'Íconos',
    publicDomain: 'Dominio público',
  },
};
