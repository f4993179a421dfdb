import type * as en from '../en/shifts';

export const problems: typeof en.problems = {
  break_fills_shift: 'El descanso debe ser más corto que el turno.',
  first_day_off: 'El primer día no es uno de los días habituales.',
  ends_before_start: 'El último día no puede ser anterior al primero.',
  contract_too_long: 'Un contrato puede durar hasta 26 semanas.',
  no_working_days: 'Ninguno de estos días cae entre las dos fechas.',
  salary_reversed: 'El máximo no puede ser menor que el mínimo.',
  date_passed: 'Ese día ya pasó.',
  date_too_far: 'Elige un día de los próximos dos años.',
  start_passed: 'Esa hora ya pasó en tu centro.',
  start_during_shift: 'A esa hora aún no habría terminado el día en curso.',
  skipped_by_clocks:
    'Esa hora no existe la noche en que se adelanta el reloj, de 2:00 a 3:00 a.m.',
};
