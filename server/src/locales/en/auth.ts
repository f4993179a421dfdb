export const auth = {
  subject: '{{code}} is your Mendshift code',
  heading: 'Your sign-in code',
  life: 'It works once, for {{minutes}} minutes.',
  notYou:
    "If you didn't ask for it, ignore this email. Nobody can sign in without the code.",
};
