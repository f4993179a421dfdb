import type * as en from '../en/reminders';

export const reminders: typeof en.reminders = {
  seePosting: 'Ver la publicación',
  shift: {
    title: 'Tu turno es el {{weekday}}, {{time}}',
    subject: 'Tu turno en {{facility}}: {{day}}, {{time}}',
    reason: 'Recibes esto porque aceptaste este turno.',
    arrival: 'Al llegar',
    open: 'Ver tu turno',
    confirm: 'Ahí estaré',
    late: 'Llegaré tarde',
    cant: 'No puedo ir',
    silence: 'Conservas el turno aunque no respondas.',
  },
  unseen: {
    again: 'Por si no lo viste: {{text}}',
    reason:
      'Recibes esto de nuevo porque el turno está cerca y no has abierto el primer aviso.',
  },
  offer: {
    title: 'Tu oferta vence el {{expiry}}',
    subject: 'Tu oferta de {{facility}} vence el {{expiry}}',
    reason: 'Recibes esto porque no has respondido a esta oferta.',
    button: 'Responder a la oferta',
  },
  license: {
    title: 'Tu licencia de {{state}} vence el {{date}}',
    body: 'Sube la renovación para seguir reservando turnos en {{state}}.',
    reason: 'Recibes esto porque no tenemos la renovación de esta licencia.',
    button: 'Subir la renovación',
  },
  timesheetDue: {
    title: 'Falta tu hoja de horas',
    subject: 'Envía tus horas del {{day}} en {{facility}}',
    reason: 'Recibes esto porque no has enviado tus horas de este turno.',
    button: 'Llenar la hoja de horas',
  },
  unconfirmed: {
    title: '{{name}} no ha confirmado',
    subject: '{{name}} no ha confirmado para el {{start}}',
    call: 'Llama al {{phone}}',
    reason:
      'Recibes esto porque un turno de tu centro seguía sin confirmar dos horas antes de empezar.',
    stillBooked: '{{name}} conserva el turno.',
  },
  unfilled: {
    title_one: 'Queda 1 lugar por cubrir',
    title_other: 'Quedan {{count}} lugares por cubrir',
    reason:
      'Recibes esto porque tu publicación empieza pronto y no está cubierta.',
    makeUrgent: 'Marcar como urgente',
    aboutUrgent:
      'Las publicaciones urgentes también avisan a terapeutas fuera de su horario preferido.',
  },
  timesheetWaiting: {
    title: 'Una hoja de horas de {{name}} sigue pendiente',
    subject: '{{name}} espera que revises sus horas del {{day}}',
    reason:
      'Recibes esto porque esta hoja de horas lleva dos días esperando tu decisión.',
    button: 'Revisar la hoja de horas',
  },
};
