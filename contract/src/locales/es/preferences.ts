import type * as en from '../en/preferences';

export const refusals: typeof en.refusals = {
  verification_required: 'Se requiere verificación',
  already_applied: 'Ya te postulaste a esta publicación.',
  shift_closed: 'Esta publicación ya no acepta postulaciones.',
  apply_to_message: 'Postúlate primero para escribirle a este centro.',
};

export const problems: typeof en.problems = {
  dates_reversed: 'El último día no puede ser anterior al primero.',
  half_a_point: 'Indica la latitud y la longitud.',
};
