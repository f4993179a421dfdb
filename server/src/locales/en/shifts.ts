export const shifts = {
  subject: '{{title}}: {{when}} at {{facility}}',
  about: 'About the work',
  open: 'View and apply',
  newShift: {
    title: {
      per_diem: 'New {{disciplines}} shift, {{pay}}',
      short_term: 'New {{disciplines}} contract, {{pay}}',
      full_time: 'New full-time {{disciplines}} role, {{pay}}',
    },
    heading: {
      per_diem: 'A new shift fits your week',
      short_term: 'A new contract fits your week',
      full_time: 'A new full-time role fits your week',
    },
    reason:
      'You get this because the posting fits your hours, distance and shift types, and your license covers it.',
  },
  urgent: {
    title: {
      per_diem: 'Urgent {{disciplines}} shift, {{pay}}',
      short_term: 'Urgent {{disciplines}} contract, {{pay}}',
      full_time: 'Urgent full-time {{disciplines}} role, {{pay}}',
    },
    heading: {
      per_diem: 'An urgent shift near you',
      short_term: 'An urgent contract near you',
      full_time: 'An urgent full-time role near you',
    },
    reason:
      'You get this because the posting is urgent, within your distance and covered by your license. Urgent postings reach you even outside your usual hours.',
  },
};
