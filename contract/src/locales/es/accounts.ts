export const refusals = {
  deletion_shift_ahead:
    'Tienes un turno aceptado por delante o en curso. Trabájalo o avisa en Mis turnos que no puedes ir, y vuelve a intentarlo.',
  deletion_clinician_booked:
    'Hay un terapeuta reservado en un turno por delante o en curso. Cancela la publicación o espera a que termine, y vuelve a intentarlo.',
  deletion_timesheet_waiting:
    'Una hoja de horas espera tu decisión. Apruébala o recházala, y vuelve a intentarlo.',
};
