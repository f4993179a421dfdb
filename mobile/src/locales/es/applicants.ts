import type { applicants as en } from '../en/applicants';

export const applicants: typeof en = {
  title: 'Candidatos',
  profileTitle: 'Candidato',
  choose: 'Elige a un candidato para ver su perfil.',
  chooseTimesheet: 'Elige una hoja de horas para verla completa.',
  segments: {
    label: 'Qué revisar',
    all: 'Todos',
    applied: 'Nuevos',
    shortlisted: 'Preselección',
    offered: 'Con oferta',
    timesheets: 'Hojas de horas',
  },
  filter: 'Candidatos que se muestran',
  empty: {
    all: {
      title: 'No hay candidatos en espera',
      message:
        'Aquí aparecen quienes se postulan a tus publicaciones, empezando por el turno más próximo.',
    },
    applied: {
      title: 'No hay candidatos nuevos',
      message: 'Te avisaremos en cuanto alguien se postule.',
    },
    shortlisted: {
      title: 'No hay nadie en preselección',
      message:
        'Preselecciona a un candidato para tenerlo a la vista mientras decides.',
    },
    offered: {
      title: 'No hay ofertas pendientes',
      message: 'Tus ofertas esperan aquí hasta que se respondan.',
    },
  },
  years_zero: 'Primer año',
  years_one: '{{count}} año',
  years_other: '{{count}} años',
  licensed: 'Licencia de {{state}} verificada',
  unlicensed:
    'Ninguna licencia verificada de {{state}} cubre esta publicación, así que aún no puede aceptar',
  note: '“{{note}}”',
  offerExpires: 'La oferta vence en {{duration}}',
  changeUnseen: 'No ha visto el último cambio',
  call: 'Llamar a {{name}} al {{phone}}',
  nextDay: 'Próximo día: {{day}}',
  status: {
    applied: 'Se postuló',
    shortlisted: 'Preselección',
    offered: 'Con oferta',
    accepted: 'Aceptó',
    declined: 'Declinada',
    rejected: 'Rechazada',
    withdrawn: 'Retirada',
    cancelled: 'Cancelada',
  },
  closed: {
    withdrew: 'Retiró su postulación',
    declined: 'Declinó la oferta',
    not_selected: 'No se le eligió',
    position_filled: 'Puesto cubierto',
    offer_expired: 'La oferta venció',
    shift_started: 'El turno empezó',
    shift_cancelled: 'Publicación cancelada',
    called_out: 'No puede asistir',
    released: 'Liberaste su reserva',
    license_expired: 'Su licencia venció',
    account_revoked: 'Ya no tiene verificación',
    account_deleted: 'Cuenta eliminada',
  },
  attendance: {
    booked: 'Reservado',
    unconfirmed: 'Sin confirmar',
    confirmed: 'Confirmó',
    late: '{{minutes}} min tarde',
    completed: 'Completado',
    no_show: 'Ausencia',
    called_out: 'No asistirá',
    cancelled: 'Cancelado',
  },
  profile: {
    specialties: 'Especialidades',
    licenses: 'Licencias verificadas',
    license: 'N.º {{number}} · vence el {{date}}',
    days: 'Días reservados',
    allDays: 'Ver los {{count}} días',
    history: 'Historial',
  },
  shortlist: {
    action: 'Preseleccionar',
    done: '{{name}} está en preselección',
  },
  offer: {
    action: 'Ofrecer',
    title: '¿Hacer una oferta a {{name}}?',
    message:
      'Tendrá la reserva en cuanto acepte. La oferta dura 24 horas, o hasta que empiece el turno. Si haces más ofertas que lugares, la reserva es para quien acepte primero.',
    confirm: 'Enviar oferta',
    done: 'Oferta enviada a {{name}}',
  },
  reject: {
    action: 'Rechazar',
    title: '¿Rechazar a {{name}}?',
    message: 'Se le avisará que no se le eligió. No se puede deshacer.',
    offered: 'Se retira tu oferta y se le avisa. No se puede deshacer.',
    done: 'Se avisó a {{name}}',
  },
  release: {
    action: 'Liberar',
    title: '¿Liberar a {{name}}?',
    message:
      'Se cancelan sus días que no han empezado y se le avisa de inmediato. No se puede deshacer.',
    reason: 'Motivo que verá',
    done: 'Liberaste a {{name}}',
  },
  mark_no_show: {
    action: 'Marcar ausencia',
    title: '¿Marcar la ausencia de {{name}}?',
    message:
      'Se le avisará y no podrá enviar horas del {{day}}. Puedes deshacerlo.',
    done: 'Ausencia marcada',
  },
  undo_no_show: { action: 'Quitar ausencia', done: 'Se quitó la ausencia' },
  repost: {
    action: 'Publicar este día',
    done: 'El {{day}} se publicó como turno urgente',
  },
};
