export const settings = {
  language: 'Language',
  moreNotifications: 'Topics and timing',
  moreNotificationsHint: 'What you hear about, and when',
  account: 'Account',
  download: 'Download my data',
  downloadHint: 'Your records, as one JSON file',
  about: 'About Mendshift',
  signOut: {
    label: 'Sign out',
    question: 'Sign out?',
    message:
      'This device stops getting your alerts, and anything saved on it is cleared, unsent messages too.',
  },
  deletion: {
    label: 'Delete account',
    question: 'Delete your account?',
    keep: 'Keep account',
    understood: 'Got it',
    blocked: "Your account can't be deleted yet",
    done: 'Your account was deleted.',
    clinician:
      'This can\'t be undone. We remove your login, contact details, home address, licenses, files, preferences and the text of your messages. Your reviews will show as "Former clinician".\n\nYour past applications, days worked and timesheets stay with each facility, with your name, as its record of work.',
    facility:
      "This can't be undone. We remove your login, contact details and the text of your messages, and cancel your open postings.\n\nDays worked and their timesheets stay with each clinician, with the facility's name, as their record of work.",
    admin:
      "This can't be undone. We remove your login. The decisions that you made stay on record.",
  },
  version: 'Version {{version}}',
  distances:
    'Distances are approximate: they are straight lines between the centers of ZIP codes.',
  credits: {
    title: 'Data and credits',
    places: 'Cities and ZIP codes',
    zones: 'Time zone boundaries',
    borders: 'Coasts, states and counties',
    lakes: 'Lakes and neighboring countries',
    photos: 'Reading HEIC photos',
    type: 'Typeface',
    icons: 'Icons',
    publicDomain: 'Public domain',
  },
};
