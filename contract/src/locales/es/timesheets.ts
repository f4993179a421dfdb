import type * as en from '../en/timesheets';

export const refusals: typeof en.refusals = {
  timesheet_not_due:
    'Podrás enviar esta hoja de horas cuando termine el turno.',
  timesheet_day_cancelled:
    'Este día se canceló, así que no tiene hoja de horas.',
  timesheet_no_show:
    'Este día está marcado como ausencia. El centro debe deshacerlo primero.',
  timesheet_facility_gone:
    'Este centro cerró su cuenta, así que no puede aprobar horas aquí.',
  timesheet_waiting:
    'Esta hoja de horas ya se envió y espera la respuesta del centro.',
  timesheet_locked: 'Esta hoja de horas está aprobada y no se puede cambiar.',
  timesheet_sent_back:
    'Esta hoja de horas fue devuelta. Hay que corregirla y enviarla de nuevo.',
  timesheet_changed:
    'Esta hoja de horas cambió después de que la abriste. Revísala de nuevo.',
};

export const problems: typeof en.problems = {
  clock_skipped:
    'Esa noche se adelantó el reloj, así que esta hora no existió.',
  clock_repeated:
    'Esa noche se atrasó el reloj, así que esta hora ocurrió dos veces. Elige cuál.',
  clock_in_off_shift: 'Queda lejos del turno programado. Revisa a.m. y p.m.',
  clock_out_order: 'La salida debe ser después de la entrada.',
  clock_out_future: 'La salida no puede estar en el futuro.',
  hours_none: 'No queda tiempo trabajado. Revisa las horas y el descanso.',
  hours_over_limit:
    'Son {{hours}} horas. El máximo para este turno es {{max}}.',
  period_order: 'Elige una fecha igual o posterior a la primera.',
  period_length: 'Exporta hasta un año a la vez.',
};
