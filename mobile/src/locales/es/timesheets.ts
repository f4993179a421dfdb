import type { timesheets as en } from '../en/timesheets';

export const timesheets: typeof en = {
  title: 'Hoja de horas',
  states: {
    not_due: 'Hoja de horas al terminar',
    due: 'Hoja de horas pendiente',
    draft: 'Hoja de horas en borrador',
    submitted: 'Hoja de horas enviada',
    approved: 'Hoja de horas aprobada',
    rejected: 'Hoja de horas devuelta',
  },
  statuses: {
    draft: 'Borrador',
    submitted: 'Enviada',
    approved: 'Aprobada',
    rejected: 'Devuelta',
  },
  scheduled: 'Programado: {{when}}',
  clockIn: 'Entrada',
  clockOut: 'Salida',
  break: 'Descanso',
  notes: 'Notas',
  hours: 'Horas',
  atRate: 'A {{amount}}/h',
  clocks: {
    forward:
      'El reloj se adelantó durante este turno, así que duró una hora menos.',
    back: 'El reloj se atrasó durante este turno, así que duró una hora más.',
  },
  form: {
    breakMinutes: 'Descanso, minutos',
    otherBreak: 'Otro',
    otherBreakLabel: 'Minutos de descanso',
    notesPlaceholder: 'Lo que explique tus horas',
    which: '{{time}}: ¿cuál de las dos?',
    first: 'La primera ({{zone}})',
    second: 'La segunda ({{zone}})',
    saveDraft: 'Guardar como borrador',
    draftSaved: 'Borrador guardado',
    submit: 'Enviar hoja de horas',
    resubmit: 'Enviar de nuevo',
    sent: 'Enviada a {{facility}}',
  },
  progress: {
    draft: 'Las horas se redondean al cuarto de hora más cercano.',
    submitted: 'Enviada el {{when}}; falta la aprobación.',
    approved: 'Aprobada el {{when}}; estas horas son definitivas.',
    rejected: 'Devuelta el {{when}} para corregirla.',
  },
  sentBackBy: 'Devuelta por {{facility}}',
  sentBackBefore: 'Devuelta anteriormente',
  none: {
    title: 'Aún no hay hoja de horas',
    closedTitle: 'Este día no tiene hoja de horas',
    forFacility:
      '{{name}} la envía después del turno. Te avisaremos cuando llegue.',
  },
  rate: 'Calificar este centro',
  approve: 'Aprobar',
  reject: 'Rechazar',
  approving: {
    title: '¿Aprobar {{hours}} horas?',
    message:
      'Son {{pay}} para {{name}} por el {{day}}. Una hoja de horas aprobada no se puede cambiar.',
    done: 'Aprobaste {{hours}} horas de {{name}}',
  },
  rejecting: {
    title: '¿Rechazar esta hoja de horas?',
    message: '{{name}} verá tu motivo y podrá corregirla y enviarla de nuevo.',
    label: 'Motivo',
    placeholder: 'Nuestro registro marca la salida a las 4:00 p.m.',
    confirm: 'Devolver',
    done: 'Devuelta a {{name}}',
  },
  queue: {
    filter: 'Hojas de horas que se muestran',
    submitted: 'En espera',
    approved: 'Aprobadas',
    rejected: 'Devueltas',
    hours: '{{hours}} h',
    withBreak: '{{times}} · {{minutes}} min de descanso',
    noBreak: '{{times}} · sin descanso',
    corrected: 'Corregida',
  },
  versusSchedule: {
    same: 'Según lo programado',
    over: '{{time}} más de lo programado',
    under: '{{time}} menos de lo programado',
  },
  empty: {
    submitted: {
      title: 'No hay hojas de horas en espera',
      message:
        'Los terapeutas envían sus horas después de cada turno. Te avisaremos cuando llegue una.',
    },
    approved: {
      title: 'Aún no has aprobado ninguna',
      message:
        'Las hojas de horas que apruebes se guardan aquí, listas para exportar.',
    },
    rejected: {
      title: 'No has devuelto ninguna',
      message:
        'Si rechazas una hoja de horas, queda aquí hasta que se corrija.',
    },
  },
  export: {
    open: 'Exportar',
    title: 'Exportar horas aprobadas',
    period: 'Período',
    thisWeek: 'Esta semana',
    lastWeek: 'Semana pasada',
    thisMonth: 'Este mes',
    lastMonth: 'Mes pasado',
    thisYear: 'Este año',
    from: 'Desde',
    to: 'Hasta',
    pay: 'Pago',
    about:
      'Un archivo CSV para una hoja de cálculo, con una fila por día trabajado.',
    none: 'No hay hojas de horas aprobadas en estas fechas. Prueba otro período.',
    count_one:
      '{{count}} hoja de horas, en un archivo CSV para una hoja de cálculo.',
    count_other:
      '{{count}} hojas de horas, en un archivo CSV para una hoja de cálculo.',
    download: 'Descargar CSV',
  },
};
