import type { reviews as en } from '../en/reviews';

export const reviews: typeof en = {
  title: 'Reseñas',
  count_one: '{{count}} reseña',
  count_other: '{{count}} reseñas',
  spread: '{{stars}} de 5 estrellas: {{reviews}}',
  seeAll: 'Ver todas',
  author: '{{name}}, {{discipline}}',
  formerClinician: 'Antiguo terapeuta',
  none: 'Aún no hay reseñas',
  noneMessage:
    'Los terapeutas pueden dejar una después de un turno, cuando se aprueba su hoja de horas.',
  write: {
    title: 'Reseña',
    question: '¿Cómo fue trabajar en {{facility}}?',
    stars: 'Tu calificación',
    verdicts: {
      none: 'Toca una estrella',
      poor: 'Mal',
      fair: 'Regular',
      good: 'Bien',
      great: 'Muy bien',
      best: 'Excelente',
    },
    comment: 'Comentario',
    placeholder: 'La carga de pacientes, el equipo, los recursos…',
    privacy:
      'Los demás ven tu nombre, la inicial de tu apellido y tu disciplina. No menciones a pacientes.',
    final: 'Una reseña publicada no se puede cambiar.',
    submit: 'Publicar reseña',
    notOpen: 'Aún no puedes dejar una reseña',
    thanks: 'Gracias por tu reseña',
    thanksMessage: 'Ayuda a otros terapeutas a elegir dónde trabajar.',
    seeFacility: 'Ver todas las reseñas',
    done: 'Listo',
  },
  facility: {
    title: 'Centro',
    verified: 'Verificado',
    sections: 'Acerca de este centro',
    shifts: 'Turnos abiertos',
    noShifts: 'Aquí no hay turnos abiertos para ti',
    noShiftsMessage:
      'Te avisaremos cuando este centro publique uno que encaje en tu semana.',
  },
};
