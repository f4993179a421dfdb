export const demoLogins = [
  {
    email: 'dana@example.test',
    about: 'PT in Chicago, with bookings, an offer and timesheets',
  },
  { email: 'lucia@example.test', about: 'OT in Austin, in Spanish' },
  { email: 'noah@example.test', about: 'PT awaiting verification' },
  {
    email: 'cedar@example.test',
    about: 'Cedar Bend Rehab, with postings and applicants',
  },
  { email: 'verifier@example.test', about: 'Verifier, with a queue' },
];
