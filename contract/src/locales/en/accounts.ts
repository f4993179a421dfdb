export const refusals = {
  deletion_shift_ahead:
    'You have an accepted shift ahead or under way. Work it, or choose "I can\'t make it" in My Shifts, then try again.',
  deletion_clinician_booked:
    'A clinician is booked on a shift ahead or under way. Cancel the posting or wait until it ends, then try again.',
  deletion_timesheet_waiting:
    'A timesheet is waiting for your decision. Approve or reject it, then try again.',
};
