export const facility = {
  edit: 'Edit facility',
  page: 'Your public page',
  pageHint: 'What clinicians see',
  setup: {
    title: 'Set up your facility',
    intro:
      'We verify every facility before it can post shifts, and tell you as soon as that is done.',
    about: 'About your facility',
    name: 'Facility name',
    type: 'Type',
    phone: 'Contact phone',
    phoneHint: 'Booked clinicians get it with their reminders.',
    location: 'Location',
    zone: 'Time zone',
    zoneHint: 'Your shifts are typed and shown in this zone.',
    newDetails:
      "A new name or address is verified again. You can't post shifts until then. Existing bookings stay as they are.",
  },
};
