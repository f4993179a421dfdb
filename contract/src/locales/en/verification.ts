export const refusals = {
  facility_not_verified: 'Your facility must be verified first.',
  discipline_locked:
    "Your discipline can't change while you have shifts booked.",
  location_locked:
    "The address and time zone can't change while you have open postings or bookings ahead.",
  license_in_use: 'A booked shift depends on this license.',
  last_license: 'Add another license before you remove this one.',
  too_many_licenses: 'You can keep up to {{max}} licenses. Remove one first.',
  submission_changed:
    'This account changed after you opened it. Review it again.',
  already_decided: 'This submission has already been decided.',
  nothing_to_revoke: 'This account has no verification to revoke.',
};

export const problems = {
  phone:
    'Write the number like (312) 555-0142. Outside the US, start with + and the country code.',
  phone_extension: 'Use a direct number, without an extension.',
  license_number: 'Copy the number from your license, with its digits.',
  license_file: 'Add a photo or PDF of this license.',
  license_needed: 'Add a license that has not expired.',
  license_expired: 'This date has passed. Add a current license.',
  license_repeated: 'You have already added this license.',
  file_gone: 'A file here is no longer stored. Remove it and add it again.',
};
