import type * as en from '../en/verification';

export const verification: typeof en.verification = {
  reason: 'Recibes esto porque afecta la verificación de tu cuenta.',
  submitted: {
    new: 'Cuenta nueva por verificar',
    license: 'Licencia nueva por verificar',
    change: 'Cambio de datos por verificar',
    resubmission: 'Reenvío por verificar',
    button: 'Revisar',
    reason: 'Recibes esto porque verificas cuentas.',
  },
  approved: {
    clinician: {
      title: 'Tu perfil está verificado',
      body: 'Aprobamos tus credenciales. Ya puedes postularte a turnos.',
      subject: 'Tu perfil está verificado y ya puedes postularte',
      button: 'Buscar turnos',
    },
    facility: {
      title: 'Tu centro está verificado',
      body: 'Ya puedes publicar turnos.',
      subject: 'Tu centro está verificado y ya puede publicar turnos',
      button: 'Publicar un turno',
    },
    license: {
      title_one: 'Tu licencia está verificada',
      title_other: 'Tus licencias están verificadas',
      body: 'Puedes aceptar turnos en {{states}}.',
      subject_one: 'Tu licencia de {{states}} está verificada',
      subject_other: 'Tus licencias están verificadas: {{states}}',
      button: 'Buscar turnos',
    },
  },
  rejected: {
    clinician: 'Tu perfil necesita una corrección',
    facility: 'Los datos de tu centro necesitan una corrección',
    license_one: 'Tu licencia de {{states}} necesita una corrección',
    license_other: 'Tus licencias necesitan una corrección: {{states}}',
    intro:
      'No pudimos verificar lo que enviaste. Corrígelo y lo revisaremos de nuevo.',
    why: 'Qué corregir',
    button: 'Corregir y reenviar',
  },
  revoked: {
    title: 'Se revocó tu verificación',
    clinician:
      'Se cancelaron tus próximos turnos y tus postulaciones abiertas. No podrás postularte hasta que te verifiquemos de nuevo.',
    facility:
      'Se cancelaron tus publicaciones abiertas y tus próximas reservas. No podrás publicar hasta que verifiquemos tu centro de nuevo.',
    why: 'Motivo',
  },
  expired: {
    title: 'Venció tu licencia de {{state}}',
    subject: 'Tu licencia de {{state}} venció el {{date}}',
    last: 'Era válida hasta el {{date}}. Se retiraron tus postulaciones abiertas y por ahora no puedes postularte.',
    oneOfSeveral:
      'Era válida hasta el {{date}}. Se retiraron tus postulaciones abiertas en {{state}}.',
    renew: {
      body: 'Sube tu renovación para seguir trabajando.',
      button: 'Subir renovación',
    },
    wait: {
      body: 'Estamos revisando tu renovación. Te avisaremos al terminar.',
      button: 'Ver licencias',
    },
  },
};
