import type * as en from '../en/auth';

export const auth: typeof en.auth = {
  subject: '{{code}} es tu código de Mendshift',
  heading: 'Tu código de acceso',
  life: 'Sirve una sola vez, durante {{minutes}} minutos.',
  notYou:
    'Si no lo pediste, ignora este correo. Nadie puede entrar sin el código.',
};
