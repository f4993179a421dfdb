export const refusals = {
  overlap: 'This overlaps your shift at {{facility}} ({{when}}).',
  other_discipline: 'This posting is for another discipline.',
  application_closed: 'This application has closed.',
  application_moved_on: 'This application has moved on since you opened it.',
  offer_expired: 'This offer has expired.',
  position_filled: 'Someone else took the last place.',
  posting_cancelled: 'This posting was cancelled.',
  posting_over: 'Every day of this posting has already started.',
  terms_changed:
    'The time or pay has changed. Check the new terms, then accept again.',
  license_not_covering:
    "To accept, you need a verified license for this facility's state that lasts through the final day.",
  no_days_ahead: 'No booked day is left to cancel.',
  day_started: 'This shift has already started.',
  day_over: 'This shift has ended.',
  day_not_booked: 'This day is no longer booked.',
  late_too_early:
    "You can say that you're running late from 24 hours before the start.",
  no_show_too_early: 'A no-show can be marked from 15 minutes after the start.',
  no_show_has_timesheet: 'A timesheet has been submitted for this day.',
  no_show_stands:
    "This no-show can't be undone, because the clinician is no longer free for those hours.",
  nothing_to_repost: 'There is no empty place left to post again.',
  headcount_below_filled:
    "The headcount can't be less than the {{filled}} already booked. Release someone first.",
  edit_double_books:
    "{{name}} is booked on this posting and can't work the new hours. Release them first, or keep the hours.",
  edit_outruns_license:
    '{{name}} is booked, and their license ends before the new last day. Release them first, or end sooner.',
  edit_drops_discipline:
    '{{name}} is booked as {{discipline}}. Release them first, or keep that discipline.',
};
