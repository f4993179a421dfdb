import type * as en from '../en/notifications';

export const refusals: typeof en.refusals = {
  tests_used: 'Ya enviaste varias pruebas. Inténtalo de nuevo en 10 minutos.',
};

export const problems: typeof en.problems = {
  quiet_hours_empty: 'Elige una hora de fin distinta de la de inicio.',
  lead_is_standard: 'Ya recibes recordatorios 24 horas y 2 horas antes.',
};
