export const refusals = {
  verification_required: 'Verification required',
  already_applied: "You've already applied for this posting.",
  shift_closed: 'This posting is no longer taking applications.',
  apply_to_message: 'Apply first to message this facility.',
};

export const problems = {
  dates_reversed: "The last day can't be before the first.",
  half_a_point: 'Give both the latitude and the longitude.',
};
