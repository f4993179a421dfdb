export const refusals = {
  chat_account_gone: 'Esta cuenta se eliminó y ya no recibe mensajes.',
  chat_needs_verification:
    'Podrás enviar mensajes cuando tu cuenta esté verificada.',
};
