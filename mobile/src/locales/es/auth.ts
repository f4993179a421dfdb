import type { auth as en } from '../en/auth';

export const auth: typeof en = {
  headline: 'Turnos de terapia a la medida de tu semana',
  pitch:
    'Trabajo por día, por contrato y de tiempo completo para PT, PTA, OT, COTA y SLP.',
  points: {
    matching: 'Cada turno se compara con tu disponibilidad real.',
    alerts: 'Los turnos nuevos y urgentes te llegan en cuanto se publican.',
    reminders: 'Recibes recordatorios antes de cada día de trabajo.',
  },
  title: 'Inicia sesión o regístrate',
  role: 'Soy',
  roles: { clinician: 'Terapeuta', facility: 'Centro', admin: 'Verificador' },
  email: 'Correo electrónico',
  emailExample: 'nombre@ejemplo.com',
  sendCode: 'Enviarme un código',
  noPassword: 'Sin contraseña. El código vale por 10 minutos.',
  checkEmail: 'Revisa tu correo',
  codeSent:
    'Enviamos un código de seis dígitos a {{email}}. Vale por {{minutes}} minutos.',
  code: 'Código de acceso',
  signIn: 'Iniciar sesión',
  resend: 'Enviar otro código',
  resent: 'Enviamos otro código. Solo sirve el más reciente.',
  changeEmail: 'Usar otro correo',
};
