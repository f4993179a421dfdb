export const applications = {
  reason: {
    applied: 'You get this because you applied for this posting.',
    accepted: 'You get this because you accepted this shift.',
    posted: 'You get this because your facility published this posting.',
  },
  findOthers: 'Find other shifts',
  noteFrom: 'Note from {{name}}',
  shortlisted: {
    title: "You're on the shortlist",
    intro: "There is nothing to do yet. We'll tell you if an offer follows.",
  },
  offer: {
    title: 'You have an offer',
    subject: 'Offer from {{facility}}: {{when}}, {{pay}}',
    deadline: 'Answer by {{moment}}.',
    race: 'First to accept gets the place. Answer by {{moment}}.',
    answer: 'Accept or decline',
  },
  closed: {
    not_selected: {
      title: 'Not selected this time',
      intro: "The facility isn't going ahead with your application.",
    },
    offer_withdrawn: {
      title: 'Offer withdrawn',
      intro: 'The facility has taken back its offer.',
    },
    position_filled: {
      title: 'Position filled',
      intro:
        "Someone else took the last place. We'll tell you if it opens again.",
    },
    offer_expired: {
      title: 'Offer expired',
      intro:
        'The time to answer ran out. You can apply again while the posting is open.',
    },
    shift_started: {
      title: 'Posting closed',
      intro: 'The shift has started, so your application has closed.',
    },
  },
  postingCancelled: {
    title: 'Posting cancelled',
    intro:
      'The facility cancelled this posting, so your application has closed.',
  },
  reopened: {
    title: 'A place has opened again',
    intro:
      'This posting filled after you applied, and now has room. Apply again if you still want it.',
    apply: 'Apply again',
  },
  booked: {
    title: "You're booked",
    calendar: 'The attached invitation adds this to your calendar.',
  },
  changed: {
    time: 'Schedule changed',
    raise: 'Pay went up',
    pay: 'Pay changed',
    labels: {
      date: 'Date',
      days: 'Days',
      hours: 'Hours',
      break: 'Unpaid break',
      pay: 'Pay',
    },
    minutes: '{{minutes}} min',
    applicationStands:
      'Your application stands. You can withdraw it if this no longer suits you.',
    offerStands: 'Your offer stands on the new terms. Answer by {{moment}}.',
    stillBooked: "You're still booked, and there is nothing to do.",
    mayStepOut:
      "You're still booked. If the new time doesn't suit you, you can step out with no penalty.",
    keptRate: 'Your booked days keep {{rate}}.',
  },
  cancelled: {
    shift_cancelled: {
      title_one: 'Shift cancelled',
      title_other: '{{count}} shifts cancelled',
      intro: "The facility has cancelled, so you don't need to go in.",
    },
    released: {
      title_one: 'Your booking was cancelled',
      title_other: 'Your {{count}} booked days were cancelled',
      intro: "The facility has released you, so you don't need to go in.",
    },
    account_revoked: {
      title_one: 'Your booking was cancelled',
      title_other: 'Your {{count}} booked days were cancelled',
      intro:
        'Your account is no longer verified. The facility knows not to expect you.',
    },
    others: 'Open shifts for that day',
    seeOthers_one: 'See 1 shift for that day',
    seeOthers_other: 'See {{count}} shifts for that day',
  },
  callOutSent: {
    title_one: 'You cancelled your shift',
    title_other: 'You cancelled {{count}} shifts',
    intro: 'The facility has been told. There is no penalty.',
  },
  no_show_marked: {
    title: 'Marked as a no-show',
    intro:
      "The facility recorded that you didn't come. If that is a mistake, contact them: they can undo it.",
  },
  no_show_undone: {
    title: 'No-show removed',
    intro: 'The facility took it back. The day counts as worked again.',
  },
  facility: {
    applied: '{{name}}, {{discipline}}, applied',
    review: 'Review the application',
    seePosting: 'See the posting',
    accepted: '{{name}} accepted',
    filled: 'This posting is now filled.',
    partlyFilled: 'Places filled: {{filled}} of {{headcount}}.',
    application_withdrawn: '{{name}} withdrew',
    offer_declined: '{{name}} declined your offer',
    offer_lapsed: 'Your offer to {{name}} expired',
    called_out: "{{name}} can't make it",
    clinician_unavailable: '{{name}} can no longer take this work',
    cover: {
      reopened:
        'The place is open again, and matching clinicians are being alerted.',
      repost_day:
        'Only this day is dropped. You can post it as an urgent shift.',
      repost_rest: 'You can post the remaining days again.',
    },
    fill: {
      reopened: 'See the posting',
      repost_day: 'Find cover for this day',
      repost_rest: 'Find cover for these days',
    },
    confirmed: '{{name}} will be there',
    late: '{{name}} is running {{minutes}} min late',
    arrival: 'Expected at about {{time}}.',
  },
};
