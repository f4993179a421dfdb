export const notifications = {
  card: {
    starts: 'Starts {{day}}',
    days_one: '{{dates}} · {{count}} day',
    days_other: '{{dates}} · {{count}} days',
  },
  email: {
    open: 'Open Mendshift',
    before: 'Was',
    after: 'Now',
    settings: 'Notification settings',
    unsubscribe: 'Unsubscribe',
  },
  summary: {
    new_shift: '{{total}} new shifts fit your week',
    urgent: '{{total}} urgent shifts near you',
    update: '{{total}} updates during your quiet hours',
    body: '{{first}}, and {{rest}} more',
    firstFew: 'Here are the first {{listed}}. The rest are in the app.',
    seeShifts: 'See all shifts',
    seeAlerts: 'See all alerts',
    digestReason:
      'You get this because you chose a daily digest of the shifts that match your availability.',
    alertsReason:
      'You get this because these shifts match your preferences. We gathered them into one message.',
    urgentReason:
      'You get this because these shifts are urgent and within your distance. We gathered them into one message.',
    updatesReason: 'You get this because these came during your quiet hours.',
  },
  test: {
    title: 'Your notifications work',
    body: 'This is how Mendshift will reach you.',
    subject: 'Your Mendshift test notification',
    reason: 'You get this because you asked for a test.',
  },
  unsubscribe: {
    askTopic: 'Stop emails about {{topic}}?',
    askAll: 'Stop all Mendshift email?',
    stopTopic: 'Stop these emails',
    stopAll: 'Stop all email',
    done: "You're unsubscribed",
    doneTopic: "We won't email you about {{topic}}.",
    doneAll:
      "We won't email you, except for the sign-in codes that you ask for.",
    inbox: 'Everything still appears under Alerts in the app.',
    topics: {
      new_shifts: 'new shifts',
      urgent_shifts: 'urgent shifts',
      applications: 'applications and offers',
      schedule: 'changes and cancellations',
      reminders: 'upcoming shifts and deadlines',
      timesheets: 'timesheets and reviews',
      chat: 'unread messages',
      account: 'verification',
    },
  },
};
