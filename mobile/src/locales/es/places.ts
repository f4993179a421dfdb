import type { places as en } from '../en/places';

export const places: typeof en = {
  zip: 'Código postal',
  street: 'Calle y número',
  city: 'Ciudad',
  state: 'Estado',
  found: '{{city}}, {{state}} · {{zone}}',
  zones: {
    'America/Puerto_Rico': 'Hora del Atlántico',
    'America/New_York': 'Hora del Este',
    'America/Chicago': 'Hora del Centro',
    'America/Denver': 'Hora de la Montaña',
    'America/Phoenix': 'Hora de Arizona',
    'America/Los_Angeles': 'Hora del Pacífico',
    'America/Anchorage': 'Hora de Alaska',
    'America/Adak': 'Hora de las Aleutianas',
    'Pacific/Honolulu': 'Hora de Hawái',
    'Pacific/Guam': 'Hora de Chamorro',
  },
  map: {
    name: 'Mapa de turnos',
    around: 'Mapa de la zona de {{title}}',
    home: 'Tu casa',
    elsewhere: 'Donde buscaste',
    pin: '{{title}}, {{label}}',
    pinWithMore: '{{title}}, {{label}}, y {{more}} más',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    recenter: 'Volver a la vista inicial',
    scale: '{{miles}} mi',
    credits: 'US Census · Natural Earth · GeoNames',
  },
};
