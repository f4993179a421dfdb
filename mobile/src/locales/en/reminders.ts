export const reminders = {
  title: 'Reminders',
  change: 'Change',
  times_one: 'Reminder: {{last}}',
  times_other: 'Reminders: {{earlier}} and {{last}}',
  silence: "You stay booked if you don't answer.",
  confirm: "I'll be there",
  late: 'Running late',
  cant: "I can't make it",
  howLate: 'About how late will you be?',
  tell: 'Tell the facility',
  told: 'The facility has been told',
  callOut: {
    day: 'Cancel this shift?',
    rest: 'Cancel your remaining days?',
    message:
      "The facility is told at once. There is no penalty, but you can't undo it.",
    note: 'Note for the facility',
    confirmDay: 'Cancel shift',
    confirmRest: 'Cancel days',
    keep: 'Stay booked',
  },
};
