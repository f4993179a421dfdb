import type { schedule as en } from '../en/schedule';

export const schedule: typeof en = {
  title: 'Agenda',
  post: 'Publicar turno',
  ofTotal: '{{part}} de {{total}}',
  tiles: {
    openPlaces: 'Lugares libres',
    newApplicants: 'Candidatos nuevos',
    timesheets: 'Hojas de horas',
    filledThisWeek: 'Cubiertas esta semana',
  },
  views: {
    label: 'Publicaciones que se muestran',
    week: 'Semana',
    upcoming: 'Próximas',
    open: 'Abiertas',
    past: 'Pasadas',
  },
  ongoing: 'Ya empezaron',
  empty: {
    upcoming: {
      title: 'No hay nada programado',
      message:
        'Publica un turno y los terapeutas cercanos que estén libres lo sabrán al instante.',
    },
    open: {
      title: 'No hay lugares libres',
      message: 'Aquí aparecen las publicaciones que aún necesitan terapeuta.',
    },
    past: {
      title: 'No hay publicaciones pasadas',
      message: 'Las publicaciones pasan aquí cuando terminan o se cancelan.',
    },
    day: {
      title: 'No hay nada este día',
      message: 'Publica un turno para este día o elige otro.',
    },
    week: {
      title: 'No hay nada esta semana',
      message: 'Publica un turno o pasa a otra semana.',
    },
  },
  week: {
    previous: 'Semana anterior',
    next: 'Semana siguiente',
    current: 'Esta semana',
    discipline: 'Disciplina',
    postOn: 'Publicar un turno el {{day}}',
  },
  urgent: 'Urgente',
  daysToCover_one: 'Falta cubrir {{count}} día',
  daysToCover_other: 'Falta cubrir {{count}} días',
  coverage: {
    short: 'Falta cubrir',
    reposted: 'Republicado',
    filled: 'Cubierto',
    under_way: 'En curso',
    completed: 'Completado',
    unfilled: 'Sin cubrir',
    cancelled: 'Cancelado',
  },
  crew: {
    applicants_one: '{{count}} candidato',
    applicants_other: '{{count}} candidatos',
    noApplicants: 'Sin candidatos',
    confirmed: 'Confirmado',
    someConfirmed: 'Confirmados: {{part}} de {{total}}',
    unconfirmed: 'Aún sin confirmar',
    late: 'Llegará tarde',
    booked: 'Con reserva: {{names}}',
    nobody: 'Nadie tiene reserva',
  },
  posting: {
    title: 'Publicación',
    choose: 'Elige una publicación para ver sus candidatos y reservas.',
    funnel: {
      alerted: 'Avisados',
      opened: 'La vieron',
      applied: 'Postulados',
      booked: 'Reservas',
      few: 'menos de 5',
    },
    segments: {
      label: 'Partes de esta publicación',
      applicants: 'Candidatos',
      booked: 'Reservas',
      timesheets: 'Horas',
    },
    showDetails: 'Detalles',
    hideDetails: 'Ocultar detalles',
    unpaidBreak: '{{duration}} de descanso sin pago',
    noBreak: 'No se descuenta descanso',
    noLongerOpen: 'Postulaciones cerradas',
    noLongerBooked: 'Ya sin reserva',
    noApplicants: {
      title: 'Aún no hay candidatos',
      message:
        'Te avisaremos en cuanto alguien se postule. Con otra hora de inicio o como urgente puede llegar a más terapeutas.',
    },
    noOtherApplicants: {
      title: 'No hay más candidatos',
      message: 'Esta publicación ya no recibe postulaciones.',
    },
    nobodyBooked: {
      title: 'Nadie tiene reserva',
      message: 'La reserva se hace cuando alguien acepta tu oferta.',
    },
    edit: 'Editar publicación',
    duplicate: 'Duplicar',
    cancel: {
      action: 'Cancelar publicación',
      title: '¿Cancelar esta publicación?',
      message:
        'Dejará de mostrarse y se avisará a quienes se postularon. No se puede deshacer.',
      booked_one:
        'Se avisará de inmediato a quien tiene la reserva y a quienes se postularon. No se puede deshacer.',
      booked_other:
        'Se avisará de inmediato a los {{count}} terapeutas con reserva y a quienes se postularon. No se puede deshacer.',
      started:
        'Los días que ya empezaron se conservan, con sus hojas de horas.',
      reason: 'Motivo que verán',
      keep: 'Mantenerla',
      done: 'Publicación cancelada',
    },
    makeUrgent: {
      action: 'Marcar urgente',
      title: '¿Marcar esta publicación como urgente?',
      soon: 'Empieza pronto y aún no se cubre',
      message:
        'Una publicación urgente también avisa a terapeutas cercanos fuera de su horario preferido.',
      done: 'La publicación ahora es urgente',
    },
    repostRest: {
      action: 'Publicar los días restantes',
      title: 'Este contrato tiene un lugar sin cubrir',
      message:
        'Un contrato que ya empezó no se reabre. Los días restantes pueden salir como una publicación nueva.',
      done: 'Se publicaron los días restantes',
    },
  },
};
