import type { shifts as en } from '../en/shifts';

export const shifts: typeof en = {
  subject: '{{title}}: {{when}} en {{facility}}',
  about: 'Sobre el trabajo',
  open: 'Ver y postularme',
  newShift: {
    title: {
      per_diem: 'Nuevo turno de {{disciplines}}, {{pay}}',
      short_term: 'Nuevo contrato de {{disciplines}}, {{pay}}',
      full_time: 'Nuevo puesto de {{disciplines}} a tiempo completo, {{pay}}',
    },
    heading: {
      per_diem: 'Un nuevo turno encaja en tu semana',
      short_term: 'Un nuevo contrato encaja en tu semana',
      full_time: 'Un nuevo puesto a tiempo completo encaja en tu semana',
    },
    reason:
      'Recibes esto porque la publicación coincide con tu horario, tu distancia y tus tipos de turno, y tu licencia la cubre.',
  },
  urgent: {
    title: {
      per_diem: 'Turno urgente de {{disciplines}}, {{pay}}',
      short_term: 'Contrato urgente de {{disciplines}}, {{pay}}',
      full_time: 'Puesto urgente de {{disciplines}} a tiempo completo, {{pay}}',
    },
    heading: {
      per_diem: 'Un turno urgente cerca de ti',
      short_term: 'Un contrato urgente cerca de ti',
      full_time: 'Un puesto urgente a tiempo completo cerca de ti',
    },
    reason:
      'Recibes esto porque la publicación es urgente, está dentro de tu distancia y tu licencia la cubre. Las publicaciones urgentes te llegan incluso fuera de tu horario habitual.',
  },
};
