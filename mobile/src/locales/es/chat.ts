import type { chat as en } from '../en/chat';

export const chat: typeof en = {
  messageFacility: 'Escribir al centro',
  messageClinician: 'Escribir al terapeuta',
  sections: {
    unread: 'Sin leer',
    read: 'Recientes',
    empty: 'Aún sin mensajes',
  },
  empty: {
    title: 'Aún no hay conversaciones',
    clinician:
      'Postúlate a un turno y aquí podrás hacerle preguntas al centro.',
    facility:
      'Cuando alguien se postule a tus publicaciones, podrás escribirle aquí.',
    findShifts: 'Buscar turnos',
    seeApplicants: 'Ver candidatos',
  },
  choose: 'Elige una conversación para leerla aquí.',
  unread_one: '{{count}} mensaje sin leer',
  unread_other: '{{count}} mensajes sin leer',
  fromYou: 'Tú: {{text}}',
  removed: 'Mensaje eliminado',
  start: {
    title: 'Saluda a {{name}}',
    message:
      'Este chat es solo entre ustedes. Su texto nunca se incluye en un correo ni en un push.',
  },
  messages: 'Mensajes',
  message: 'Mensaje',
  earlier: 'Ver mensajes anteriores',
  send: 'Enviar',
  sending: 'Enviando…',
  read: '{{time}} · Leído',
  notSent: 'No se envió – toca para reintentar',
  discard: 'Descartar este mensaje',
  tooLong:
    '{{length, number}} de {{max, number}} caracteres. Acórtalo para enviarlo.',
};
