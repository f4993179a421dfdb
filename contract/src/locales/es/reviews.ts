import type * as en from '../en/reviews';

export const refusals: typeof en.refusals = {
  review_not_open:
    'Podrás reseñar este centro cuando apruebe tu hoja de horas.',
  review_exists: 'Ya dejaste una reseña de este turno.',
};

export const problems: typeof en.problems = {
  stars: 'Elige de 1 a 5 estrellas.',
};
