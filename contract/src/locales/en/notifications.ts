export const refusals = {
  tests_used: 'You have sent several tests. Try again in 10 minutes.',
};

export const problems = {
  quiet_hours_empty: 'Choose an end that differs from the start.',
  lead_is_standard: 'You are already reminded 24 hours and 2 hours before.',
};
