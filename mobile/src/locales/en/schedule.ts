export const schedule = {
  title: 'Schedule',
  post: 'Post shift',
  ofTotal: '{{part}} of {{total}}',
  tiles: {
    openPlaces: 'Open places',
    newApplicants: 'New applicants',
    timesheets: 'Timesheets',
    filledThisWeek: 'Filled this week',
  },
  views: {
    label: 'Postings to show',
    week: 'Week',
    upcoming: 'Upcoming',
    open: 'Open',
    past: 'Past',
  },
  ongoing: 'Already started',
  empty: {
    upcoming: {
      title: 'Nothing is scheduled',
      message:
        'Post a shift, and clinicians who are free and nearby hear of it at once.',
    },
    open: {
      title: 'No open places',
      message: 'Postings that still need a clinician show here.',
    },
    past: {
      title: 'No past postings',
      message: 'Postings move here once they end or are cancelled.',
    },
    day: {
      title: 'Nothing on this day',
      message: 'Post a shift for it, or choose another day.',
    },
    week: {
      title: 'Nothing this week',
      message: 'Post a shift for it, or move to another week.',
    },
  },
  week: {
    previous: 'Previous week',
    next: 'Next week',
    current: 'This week',
    discipline: 'Discipline',
    postOn: 'Post a shift on {{day}}',
  },
  urgent: 'Urgent',
  daysToCover_one: '{{count}} day needs cover',
  daysToCover_other: '{{count}} days need cover',
  coverage: {
    short: 'Needs cover',
    reposted: 'Reposted',
    filled: 'Filled',
    under_way: 'Under way',
    completed: 'Completed',
    unfilled: 'Not filled',
    cancelled: 'Cancelled',
  },
  crew: {
    applicants_one: '{{count}} applicant',
    applicants_other: '{{count}} applicants',
    noApplicants: 'No applicants yet',
    confirmed: 'Confirmed',
    someConfirmed: '{{part}} of {{total}} confirmed',
    unconfirmed: 'Not confirmed yet',
    late: 'Running late',
    booked: 'Booked: {{names}}',
    nobody: 'Nobody is booked',
  },
  posting: {
    title: 'Posting',
    choose: 'Choose a posting to see its applicants and who is booked.',
    funnel: {
      alerted: 'Alerted',
      opened: 'Opened',
      applied: 'Applied',
      booked: 'Booked',
      few: 'fewer than 5',
    },
    segments: {
      label: 'Parts of this posting',
      applicants: 'Applicants',
      booked: 'Booked',
      timesheets: 'Timesheets',
    },
    showDetails: 'Details',
    hideDetails: 'Hide details',
    unpaidBreak: '{{duration}} unpaid break',
    noBreak: 'No unpaid break',
    noLongerOpen: 'No longer open',
    noLongerBooked: 'No longer booked',
    noApplicants: {
      title: 'No applicants yet',
      message:
        "You'll hear as soon as someone applies. A different start time or Urgent can reach more clinicians.",
    },
    noOtherApplicants: {
      title: 'No other applicants',
      message: 'This posting no longer takes applications.',
    },
    nobodyBooked: {
      title: 'Nobody is booked',
      message: 'An applicant is booked once they accept your offer.',
    },
    edit: 'Edit posting',
    duplicate: 'Duplicate',
    cancel: {
      action: 'Cancel posting',
      title: 'Cancel this posting?',
      message:
        "It leaves the feed and every applicant is told. This can't be undone.",
      booked_one:
        "The booked clinician and every applicant are told at once. This can't be undone.",
      booked_other:
        "The {{count}} booked clinicians and every applicant are told at once. This can't be undone.",
      started: 'Days that have started stay, with their timesheets.',
      reason: 'Reason they will see',
      keep: 'Keep it',
      done: 'Posting cancelled',
    },
    makeUrgent: {
      action: 'Make urgent',
      title: 'Make this posting urgent?',
      soon: "It starts soon and isn't filled",
      message:
        'An urgent posting also alerts nearby clinicians outside their preferred hours.',
      done: 'The posting is now urgent',
    },
    repostRest: {
      action: 'Repost remaining days',
      title: 'This contract has an empty place',
      message:
        "A contract that has started doesn't reopen. Its remaining days can go out as a new posting.",
      done: 'The remaining days are posted',
    },
  },
};
