export const auth = {
  headline: 'Therapy shifts that fit your week',
  pitch: 'Per-diem, contract and full-time work for PT, PTA, OT, COTA and SLP.',
  points: {
    matching: 'Every shift is scored against your real availability.',
    alerts: 'New and urgent shifts reach you the moment they are posted.',
    reminders: 'Reminders come before each day you work.',
  },
  title: 'Sign in or sign up',
  role: 'I am a',
  roles: { clinician: 'Clinician', facility: 'Facility', admin: 'Verifier' },
  email: 'Email',
  emailExample: 'name@example.com',
  sendCode: 'Email me a code',
  noPassword: 'No password. The code works for 10 minutes.',
  checkEmail: 'Check your email',
  codeSent:
    'We sent a six-digit code to {{email}}. It works for {{minutes}} minutes.',
  code: 'Sign-in code',
  signIn: 'Sign in',
  resend: 'Send a new code',
  resent: 'New code sent. Only the newest one works.',
  changeEmail: 'Use a different email',
};
