export const reminders = {
  seePosting: 'See the posting',
  shift: {
    title: 'Your shift is {{weekday}} at {{time}}',
    subject: '{{day}}, {{time}}: your shift at {{facility}}',
    reason: 'You get this because you accepted this shift.',
    arrival: 'When you arrive',
    open: 'See your shift',
    confirm: "I'll be there",
    late: 'Running late',
    cant: "I can't make it",
    silence: "You stay booked if you don't answer.",
  },
  unseen: {
    again: 'In case you missed it: {{text}}',
    reason:
      "You get this again because the shift is close and you haven't opened the first notice.",
  },
  offer: {
    title: 'Your offer expires {{expiry}}',
    subject: 'Answer by {{expiry}}: your offer from {{facility}}',
    reason: "You get this because you haven't answered this offer.",
    button: 'Answer the offer',
  },
  license: {
    title: 'Your {{state}} license expires {{date}}',
    body: 'Upload your renewal to keep booking shifts in {{state}}.',
    reason: 'You get this because this license has no renewal on file.',
    button: 'Upload a renewal',
  },
  timesheetDue: {
    title: 'Your timesheet is due',
    subject: 'Submit your hours for {{day}} at {{facility}}',
    reason:
      "You get this because you haven't submitted your hours for this shift.",
    button: 'Fill in the timesheet',
  },
  unconfirmed: {
    title: "{{name}} hasn't confirmed",
    subject: "{{name}} hasn't confirmed for {{start}}",
    call: 'Call {{phone}}',
    reason:
      'You get this because a shift at your facility was unconfirmed two hours before its start.',
    stillBooked: '{{name}} is still booked.',
  },
  unfilled: {
    title_one: '1 place is still open',
    title_other: '{{count}} places are still open',
    reason: "You get this because your posting starts soon and isn't filled.",
    makeUrgent: 'Make urgent',
    aboutUrgent:
      'Urgent postings also alert clinicians outside their preferred hours.',
  },
  timesheetWaiting: {
    title: 'A timesheet from {{name}} is waiting',
    subject: '{{name}} is waiting for you to review their hours for {{day}}',
    reason:
      'You get this because this timesheet has waited two days for your decision.',
    button: 'Review the timesheet',
  },
};
