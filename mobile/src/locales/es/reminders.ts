import type { reminders as en } from '../en/reminders';

export const reminders: typeof en = {
  title: 'Recordatorios',
  change: 'Cambiar',
  times_one: 'Recordatorio: {{last}}',
  times_other: 'Recordatorios: {{earlier}} y {{last}}',
  silence: 'Tu reserva sigue en pie aunque no respondas.',
  confirm: 'Ahí estaré',
  late: 'Llegaré tarde',
  cant: 'No puedo ir',
  howLate: '¿Cuánto te retrasarás?',
  tell: 'Avisar al centro',
  told: 'Ya avisamos al centro',
  callOut: {
    day: '¿Cancelar este turno?',
    rest: '¿Cancelar tus días restantes?',
    message:
      'Avisaremos al centro de inmediato. No hay penalización, pero no podrás deshacerlo.',
    note: 'Nota para el centro',
    confirmDay: 'Cancelar turno',
    confirmRest: 'Cancelar días',
    keep: 'Conservar',
  },
};
