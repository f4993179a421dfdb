import type { verification as en } from '../en/verification';

export const verification: typeof en = {
  status: {
    draft: 'Sin completar',
    pending: 'Pendiente',
    verified: 'Verificada',
    rejected: 'Rechazada',
    expired: 'Vencida',
  },
  banner: {
    pending: 'Verificación pendiente',
    waiting: {
      clinician:
        'Estamos revisando tus credenciales. Ya puedes ver y guardar turnos, y podrás postularte cuando terminemos.',
      facility:
        'Estamos revisando tus datos. Podrás publicar turnos cuando tu centro esté verificado.',
    },
    rejected: 'No pudimos verificar tu cuenta',
    resubmit: 'Corregir y reenviar',
    expired: 'Tu licencia venció',
    renewMessage: 'Sube tu renovación para volver a postularte.',
    renew: 'Subir renovación',
  },
  form: {
    submit: 'Enviar a verificación',
    resubmit: 'Reenviar',
    save: 'Guardar cambios',
    uploading: 'Subiendo…',
    submitted: 'Se envió a verificación',
    saved: 'Cambios guardados',
  },
  links: {
    notifications: 'Correo, push y horas de silencio',
    settings: 'Idioma, tus datos y cerrar sesión',
  },
  roles: {
    label: 'Tipo de cuenta',
    all: 'Todas',
    clinician: 'Terapeutas',
    facility: 'Centros',
  },
  role: { clinician: 'Terapeuta', facility: 'Centro' },
  request: {
    new: 'Cuenta nueva',
    license: 'Licencia nueva',
    change: 'Cambió sus datos',
    resubmission: 'Reenviada',
  },
  queue: {
    title: 'Por verificar',
    waiting: 'En espera',
    longest: 'Mayor espera',
    order: 'Las más antiguas primero',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
    empty: 'Nada que verificar',
    emptyMessage: 'Las solicitudes nuevas aparecen aquí en cuanto llegan.',
    placeholder: 'Elige una solicitud para compararla con sus documentos.',
  },
  accounts: {
    search: 'Nombre, correo o licencia',
    none: 'Aún no hay cuentas',
    noneMessage: 'Los terapeutas y los centros aparecen aquí al registrarse.',
    noMatch: 'Ninguna cuenta coincide',
    noMatchMessage:
      'Prueba con parte de un nombre o correo, o con un número de licencia completo.',
    clear: 'Borrar búsqueda',
    placeholder: 'Elige una cuenta para ver sus credenciales y su historial.',
  },
  submission: {
    submitted: 'Enviada el {{when}}',
    notSetUp: 'Esta persona inició sesión, pero aún no ha enviado nada.',
    changed: 'Cambios desde la última aprobación',
    fields: { name: 'Nombre', discipline: 'Disciplina', address: 'Dirección' },
    expiry: 'Vence',
    lastTime: {
      rejected: 'Se rechazó la última vez',
      revoked: 'Esta cuenta fue revocada',
    },
    was: 'Antes: {{before}}',
    license: 'Licencia de {{state}}',
    duplicate: 'Número de licencia repetido',
    duplicateMessage: '{{name}} tiene el mismo número en este estado.',
    openDuplicate: 'Abrir esa cuenta',
    history: 'Decisiones',
    verdicts: {
      approved: 'Aprobada',
      rejected: 'Rechazada',
      revoked: 'Revocada',
    },
    formerVerifier: 'Cuenta eliminada',
  },
  decide: {
    edited: 'Esta solicitud cambió mientras la tenías abierta.',
    acknowledge: 'Ya la revisé de nuevo',
    next: 'Siguiente solicitud',
    reason: 'Motivo',
    approve: 'Aprobar',
    approved: 'Se aprobó a {{name}}',
    reject: {
      label: 'Rechazar',
      title: '¿Rechazar esta solicitud?',
      message: '{{name}} verá tu motivo y podrá corregirla y reenviarla.',
      placeholder: 'Explica qué hay que corregir',
      done: 'Se devolvió a {{name}}',
    },
    revoke: {
      label: 'Revocar',
      button: 'Revocar verificación',
      title: '¿Revocar la verificación de {{name}}?',
      clinician:
        'Se cancelan sus próximas reservas y sus postulaciones abiertas, y se avisa a los centros. Solo esta persona ve tu motivo.',
      facility:
        'Se cancelan sus publicaciones abiertas y sus próximas reservas, y se avisa a los terapeutas. Solo el centro ve tu motivo.',
      done: 'Verificación revocada',
    },
  },
};
