import type * as en from '../en/applications';

export const refusals: typeof en.refusals = {
  overlap: 'Este turno se cruza con el que tienes en {{facility}} ({{when}}).',
  other_discipline: 'Esta publicación es para otra disciplina.',
  application_closed: 'Esta postulación ya se cerró.',
  application_moved_on: 'Esta postulación cambió desde que la abriste.',
  offer_expired: 'Esta oferta venció.',
  position_filled: 'Otra persona tomó el último lugar.',
  posting_cancelled: 'Esta publicación se canceló.',
  posting_over: 'Todos los días de esta publicación ya comenzaron.',
  terms_changed:
    'El horario o el pago cambió. Revisa las nuevas condiciones y vuelve a aceptar.',
  license_not_covering:
    'Para aceptar necesitas una licencia verificada del estado de este centro, vigente hasta el último día.',
  no_days_ahead: 'No queda ningún día reservado por cancelar.',
  day_started: 'Este turno ya comenzó.',
  day_over: 'Este turno ya terminó.',
  day_not_booked: 'Este día ya no está reservado.',
  late_too_early:
    'Puedes avisar que llegarás tarde desde 24 horas antes del inicio.',
  no_show_too_early:
    'Puedes marcar una ausencia desde 15 minutos después del inicio.',
  no_show_has_timesheet: 'Ya se envió una hoja de horas de este día.',
  no_show_stands:
    'No se puede deshacer esta ausencia porque la persona ya no tiene libre ese horario.',
  nothing_to_repost: 'No queda ningún lugar vacío por volver a publicar.',
  headcount_below_filled:
    'Los lugares no pueden ser menos que los {{filled}} ya reservados. Libera a alguien primero.',
  edit_double_books:
    '{{name}} tiene reserva en esta publicación y no puede trabajar en el nuevo horario. Libera su lugar primero o conserva el horario.',
  edit_outruns_license:
    '{{name}} tiene reserva y su licencia vence antes del nuevo último día. Libera su lugar primero o termina antes.',
  edit_drops_discipline:
    '{{name}} tiene reserva como {{discipline}}. Libera su lugar primero o conserva esa disciplina.',
};
