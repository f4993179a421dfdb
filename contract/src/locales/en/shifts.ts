export const problems = {
  break_fills_shift: 'The break must be shorter than the shift.',
  first_day_off: "The first day isn't one of the usual days.",
  ends_before_start: "The last day can't be before the first.",
  contract_too_long: 'A contract can run for up to 26 weeks.',
  no_working_days: 'None of these days falls between the two dates.',
  salary_reversed: "The top of the range can't be below the bottom.",
  date_passed: 'That day has passed.',
  date_too_far: 'Choose a day in the next two years.',
  start_passed: 'That time has already passed at your facility.',
  start_during_shift: 'The day under way would still be running at that time.',
  skipped_by_clocks:
    "That time doesn't exist on the night the clocks go forward, from 2:00 to 3:00 AM.",
};
