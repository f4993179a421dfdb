import type * as en from '../en/notifications';

export const notifications: typeof en.notifications = {
  card: {
    starts: 'Empieza el {{day}}',
    days_one: '{{dates}} · {{count}} día',
    days_other: '{{dates}} · {{count}} días',
  },
  email: {
    open: 'Abrir Mendshift',
    before: 'Antes',
    after: 'Ahora',
    settings: 'Ajustes de notificaciones',
    unsubscribe: 'Cancelar suscripción',
  },
  summary: {
    new_shift: '{{total}} turnos nuevos encajan en tu semana',
    urgent: '{{total}} turnos urgentes cerca de ti',
    update: '{{total}} novedades durante tus horas de silencio',
    body: '{{first}}, y {{rest}} más',
    firstFew: 'Aquí tienes {{listed}}. El resto está en la app.',
    seeShifts: 'Ver todos los turnos',
    seeAlerts: 'Ver todas las alertas',
    digestReason:
      'Recibes esto porque elegiste un resumen diario de los turnos que coinciden con tu disponibilidad.',
    alertsReason:
      'Recibes esto porque estos turnos coinciden con tus preferencias. Los reunimos en un solo mensaje.',
    urgentReason:
      'Recibes esto porque estos turnos son urgentes y están dentro de tu distancia. Los reunimos en un solo mensaje.',
    updatesReason:
      'Recibes esto porque llegaron durante tus horas de silencio.',
  },
  test: {
    title: 'Tus notificaciones funcionan',
    body: 'Así es como Mendshift te avisará.',
    subject: 'Tu notificación de prueba de Mendshift',
    reason: 'Recibes esto porque pediste una prueba.',
  },
  unsubscribe: {
    askTopic: '¿Dejar de recibir correos sobre {{topic}}?',
    askAll: '¿Dejar de recibir todos los correos de Mendshift?',
    stopTopic: 'No recibir estos correos',
    stopAll: 'No recibir ningún correo',
    done: 'Cancelaste tu suscripción',
    doneTopic: 'No te enviaremos correos sobre {{topic}}.',
    doneAll: 'No te enviaremos correos, salvo los códigos de acceso que pidas.',
    inbox: 'Todo seguirá apareciendo en Alertas, en la app.',
    topics: {
      new_shifts: 'turnos nuevos',
      urgent_shifts: 'turnos urgentes',
      applications: 'postulaciones y ofertas',
      schedule: 'cambios y cancelaciones',
      reminders: 'próximos turnos y plazos',
      timesheets: 'hojas de horas y reseñas',
      chat: 'mensajes sin leer',
      account: 'la verificación',
    },
  },
};
