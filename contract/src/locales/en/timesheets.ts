export const refusals = {
  timesheet_not_due: 'You can submit this timesheet once the shift has ended.',
  timesheet_day_cancelled: 'This day was cancelled, so it has no timesheet.',
  timesheet_no_show:
    'This day is marked as a no-show. The facility must undo that first.',
  timesheet_facility_gone:
    "This facility has closed its account, so it can't approve hours here.",
  timesheet_waiting:
    'This timesheet is already submitted and waiting for the facility.',
  timesheet_locked: "This timesheet is approved and can't be changed.",
  timesheet_sent_back:
    'This timesheet was sent back. It must be corrected and submitted again.',
  timesheet_changed:
    'This timesheet changed after you opened it. Look it over again.',
};

export const problems = {
  clock_skipped:
    "The clocks went forward that night, so this time didn't happen.",
  clock_repeated:
    'The clocks went back that night, so this time happened twice. Choose which.',
  clock_in_off_shift: "This isn't near the scheduled shift. Check AM and PM.",
  clock_out_order: 'Clock-out must be after clock-in.',
  clock_out_future: "Clock-out can't be in the future.",
  hours_none: 'That leaves no time worked. Check the times and the break.',
  hours_over_limit:
    "That's {{hours}} hours. The most for this shift is {{max}}.",
  period_order: 'Choose a date on or after the first.',
  period_length: 'Export up to a year at a time.',
};
