import type * as en from '../en/chat';

export const chat: typeof en.chat = {
  title: 'Nuevo mensaje de {{name}}',
  body: 'Abre el chat para leerlo.',
  subject: '{{name}} te envió un mensaje',
  intro:
    'Los mensajes pueden nombrar a pacientes, así que se quedan en la app.',
  open: 'Leer el mensaje',
  reason: 'Recibes esto porque alguien te escribió y aún no lo habías leído.',
};
