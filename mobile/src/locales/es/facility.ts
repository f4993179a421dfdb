import type { facility as en } from '../en/facility';

export const facility: typeof en = {
  edit: 'Editar centro',
  page: 'Tu página pública',
  pageHint: 'Lo que ven los terapeutas',
  setup: {
    title: 'Registra tu centro',
    intro:
      'Verificamos cada centro antes de que pueda publicar turnos y te avisamos en cuanto terminamos.',
    about: 'Datos del centro',
    name: 'Nombre del centro',
    type: 'Tipo',
    phone: 'Teléfono de contacto',
    phoneHint: 'Quienes reserven un turno lo reciben con sus recordatorios.',
    location: 'Ubicación',
    zone: 'Zona horaria',
    zoneHint: 'Tus turnos se escriben y se muestran en esta zona.',
    newDetails:
      'Un nombre o una dirección nuevos se verifican otra vez. Hasta entonces no podrás publicar turnos. Tus reservas no cambian.',
  },
};
