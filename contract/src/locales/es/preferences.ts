import type * as en from '../en/preferences';

export const refusals: typeof en.refusals = {};

export const problems: typeof en.problems = {
  dates_reversed: 'El último día no puede ser anterior al primero.',
  half_a_point: 'Indica la latitud y la longitud.',
};
