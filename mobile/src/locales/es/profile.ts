import type { profile as en } from '../en/profile';

export const profile: typeof en = {
  edit: 'Editar perfil',
  experience_zero: 'Menos de un año de experiencia',
  experience_one: '{{count}} año de experiencia',
  experience_other: '{{count}} años de experiencia',
  noHome: 'Agrega tu domicilio',
  credentials: 'Credenciales',
  manage: 'Gestionar',
  preferences: 'Tu semana, distancia y tipos de turno',
  setup: {
    title: 'Crea tu perfil',
    intro:
      'Los centros solo contratan a terapeutas con verificación. Puedes ver turnos mientras revisamos tu licencia.',
    about: 'Tus datos',
    name: 'Nombre completo',
    nameHint: 'Tal como aparece en tu licencia.',
    phone: 'Teléfono',
    phoneHint: 'Un centro lo ve solo cuando reservas un turno.',
    practice: 'Tu profesión',
    discipline: 'Disciplina',
    specialties: 'Especialidades',
    years: 'Años de experiencia',
    home: 'Domicilio',
    homeHint:
      'Sirve para darte distancias y avisos de turnos cercanos. Los centros nunca lo ven y puedes agregarlo después.',
    license: 'Licencia',
    nthLicense: 'Licencia {{position}}',
    addLicense: 'Agregar otra licencia',
    newName:
      'Un nombre nuevo se verifica otra vez. Hasta entonces no podrás postularte ni aceptar ofertas. Conservas tus turnos reservados.',
    newDiscipline:
      'Una disciplina nueva se verifica otra vez y se retiran tus postulaciones abiertas. No podrás postularte hasta que se apruebe.',
  },
  licenses: {
    add: 'Agregar licencia',
    renewTitle: 'Renovar licencia',
    correctTitle: 'Corregir licencia',
    state: 'Estado emisor',
    number: 'Número de licencia',
    expiry: 'Fecha de vencimiento',
    files: 'Copia de tu licencia',
    numbered: 'N.º {{number}}',
    expiresOn: 'Vence el {{date}}',
    expiredOn: 'Venció el {{date}}',
    expiresIn_zero: 'Hoy es el último día',
    expiresIn_one: 'Queda {{count}} día',
    expiresIn_other: 'Quedan {{count}} días',
    beingRenewed: 'Estamos revisando su renovación.',
    staysValid:
      'Tu licencia actual te sigue cubriendo mientras revisamos esta.',
    renew: 'Renovar',
    correct: 'Corregir',
    remove: 'Quitar',
    removeTitle: '¿Quitar tu licencia de {{state}}?',
    removeMessage:
      'También se borran sus archivos. Para volver a usarla, tendrías que enviarla a una nueva revisión.',
    removed: 'Se quitó la licencia',
  },
  certifications: {
    title: 'Certificaciones',
    hint: 'Opcional. Una tarjeta de BLS, un certificado de especialidad o un privilegio interestatal.',
    add: 'Agregar',
    edit: 'Editar',
  },
};
