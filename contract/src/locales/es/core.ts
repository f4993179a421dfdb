import type * as en from '../en/core';

export const refusals: typeof en.refusals = {
  invalid: 'Revisa algunos campos.',
  unreadable_request: 'No se pudo leer la solicitud.',
  too_large: 'Es demasiado grande para enviarlo.',
  signed_out: 'Vuelve a iniciar sesión.',
  wrong_role: 'Tu cuenta no puede hacer eso.',
  not_found: 'No lo encontramos. Puede que se haya eliminado.',
  too_many_requests:
    'Demasiadas solicitudes. Espera un minuto y vuelve a intentarlo.',
  server_error: 'Algo falló de nuestro lado.',
  code_wrong: 'El código es incorrecto o ya venció.',
  code_tries_used: 'Demasiados códigos incorrectos. Inténtalo en 15 minutos.',
  code_sends_used: 'Pediste demasiados códigos. Inténtalo en 15 minutos.',
  code_not_sent:
    'No pudimos enviarte el código. Revisa el correo y vuelve a intentarlo.',
};

export const problems: typeof en.problems = {
  required: 'Completa este campo.',
  invalid: 'No es válido.',
  choose: 'Elige una de las opciones.',
  choose_some: 'Elige al menos una opción.',
  too_short: 'Usa al menos {{min, number(locale: es-US)}} caracteres.',
  too_long: 'Usa {{max, number(locale: es-US)}} caracteres o menos.',
  too_small: 'Usa {{min, number(locale: es-US)}} o más.',
  too_big: 'Usa {{max, number(locale: es-US)}} o menos.',
  over_limit: 'No se permiten más de {{max, number(locale: es-US)}}.',
  unreadable: 'Tiene un carácter que no se puede guardar. Escríbelo de nuevo.',
  whole_number: 'Usa un número entero.',
  dollars: 'Escribe la cantidad así: 68 o 1,068.50.',
  email: 'Escribe el correo así: nombre@example.com.',
  date: 'Elige una fecha real.',
  no_date: 'Elige una fecha.',
  time: 'Elige una hora.',
  time_zone: 'No es una zona horaria conocida.',
  cursor: 'El marcador de página no es válido. Vuelve a cargar la lista.',
  code: 'El código tiene seis dígitos.',
};
