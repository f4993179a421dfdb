export const chat = {
  title: 'New message from {{name}}',
  body: 'Open the chat to read it.',
  subject: '{{name}} sent you a message',
  intro: 'Messages can name patients, so they stay in the app.',
  open: 'Read the message',
  reason:
    "You get this because someone wrote to you and you hadn't read it yet.",
};
