import type * as en from '../en/applications';

export const applications: typeof en.applications = {
  reason: {
    applied: 'Recibes esto porque te postulaste a esta publicación.',
    accepted: 'Recibes esto porque aceptaste este turno.',
    posted: 'Recibes esto porque esta publicación es de tu centro.',
  },
  findOthers: 'Buscar otros turnos',
  noteFrom: 'Nota de {{name}}',
  shortlisted: {
    title: 'Estás en la preselección',
    intro:
      'Por ahora no tienes que hacer nada. Te avisaremos si llega una oferta.',
  },
  offer: {
    title: 'Tienes una oferta',
    subject: 'Oferta de {{facility}}: {{when}}, {{pay}}',
    deadline: 'Responde antes del {{moment}}',
    race: 'El lugar es de quien acepte primero. Responde antes del {{moment}}',
    answer: 'Aceptar o rechazar',
  },
  closed: {
    not_selected: {
      title: 'Esta vez no te eligieron',
      intro: 'El centro no seguirá adelante con tu postulación.',
    },
    offer_withdrawn: {
      title: 'Oferta retirada',
      intro: 'El centro retiró su oferta.',
    },
    position_filled: {
      title: 'Puesto cubierto',
      intro:
        'Otra persona tomó el último lugar. Te avisaremos si vuelve a abrirse.',
    },
    offer_expired: {
      title: 'Oferta vencida',
      intro:
        'Se acabó el plazo para responder. Puedes volver a postularte mientras la publicación siga abierta.',
    },
    shift_started: {
      title: 'Publicación cerrada',
      intro: 'El turno ya comenzó, así que tu postulación se cerró.',
    },
  },
  postingCancelled: {
    title: 'Publicación cancelada',
    intro:
      'El centro canceló esta publicación, así que tu postulación se cerró.',
  },
  reopened: {
    title: 'Se volvió a abrir un lugar',
    intro:
      'Esta publicación se cubrió después de que te postulaste y ahora tiene lugar. Vuelve a postularte si aún te interesa.',
    apply: 'Volver a postularme',
  },
  booked: {
    title: 'Reserva confirmada',
    calendar: 'La invitación adjunta lo agrega a tu calendario.',
  },
  changed: {
    time: 'Cambió el horario',
    raise: 'Subió el pago',
    pay: 'Cambió el pago',
    labels: {
      date: 'Fecha',
      days: 'Días',
      hours: 'Horario',
      break: 'Descanso sin pago',
      pay: 'Pago',
    },
    minutes: '{{minutes}} min',
    applicationStands:
      'Tu postulación sigue en pie. Puedes retirarla si ya no te conviene.',
    offerStands:
      'Tu oferta sigue en pie con las nuevas condiciones. Responde antes del {{moment}}',
    stillBooked: 'Tu reserva sigue en pie y no tienes que hacer nada.',
    mayStepOut:
      'Tu reserva sigue en pie. Si el nuevo horario no te conviene, puedes cancelar sin penalización.',
    keptRate: 'Tus días reservados se mantienen en {{rate}}.',
  },
  cancelled: {
    shift_cancelled: {
      title_one: 'Turno cancelado',
      title_other: '{{count}} turnos cancelados',
      intro: 'El centro canceló, así que no tienes que presentarte.',
    },
    released: {
      title_one: 'Se canceló tu reserva',
      title_other: 'Se cancelaron tus {{count}} días reservados',
      intro: 'El centro liberó tu lugar, así que no tienes que presentarte.',
    },
    account_revoked: {
      title_one: 'Se canceló tu reserva',
      title_other: 'Se cancelaron tus {{count}} días reservados',
      intro: 'Tu cuenta ya no está verificada. El centro ya sabe que no irás.',
    },
    others: 'Turnos abiertos para ese día',
    seeOthers_one: 'Ver 1 turno para ese día',
    seeOthers_other: 'Ver {{count}} turnos para ese día',
  },
  callOutSent: {
    title_one: 'Cancelaste tu turno',
    title_other: 'Cancelaste {{count}} turnos',
    intro: 'Ya avisamos al centro. No hay penalización.',
  },
  no_show_marked: {
    title: 'Se registró una ausencia',
    intro:
      'El centro registró que no te presentaste. Si es un error, comunícate con el centro: puede deshacerlo.',
  },
  no_show_undone: {
    title: 'Se quitó la ausencia',
    intro: 'El centro la retiró. El día vuelve a contar como trabajado.',
  },
  facility: {
    applied: '{{name}}, {{discipline}}, se postuló',
    review: 'Revisar la postulación',
    seePosting: 'Ver la publicación',
    accepted: '{{name}} aceptó',
    filled: 'Esta publicación ya está cubierta.',
    partlyFilled: 'Lugares cubiertos: {{filled}} de {{headcount}}.',
    application_withdrawn: '{{name}} retiró su postulación',
    offer_declined: '{{name}} rechazó tu oferta',
    offer_lapsed: 'Venció tu oferta para {{name}}',
    called_out: '{{name}} no puede asistir',
    clinician_unavailable: '{{name}} ya no puede tomar este trabajo',
    cover: {
      reopened:
        'El lugar volvió a abrirse y estamos avisando a terapeutas que coinciden.',
      repost_day:
        'Solo se cancela este día. Puedes publicarlo como turno urgente.',
      repost_rest: 'Puedes volver a publicar los días restantes.',
    },
    fill: {
      reopened: 'Ver la publicación',
      repost_day: 'Cubrir este día',
      repost_rest: 'Cubrir estos días',
    },
    confirmed: '{{name}} confirmó su asistencia',
    late: '{{name}} llegará {{minutes}} min tarde',
    arrival: 'Llegada estimada: {{time}}',
  },
};
