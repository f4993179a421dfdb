export const chat = {
  messageFacility: 'Message facility',
  messageClinician: 'Message clinician',
  sections: { unread: 'Unread', read: 'Recent', empty: 'No messages yet' },
  empty: {
    title: 'No conversations yet',
    clinician: 'Apply to a shift, and you can ask the facility about it here.',
    facility:
      'Once clinicians apply to your postings, you can message them here.',
    findShifts: 'Find shifts',
    seeApplicants: 'See applicants',
  },
  choose: 'Choose a conversation to read it here.',
  unread_one: '{{count}} unread message',
  unread_other: '{{count}} unread messages',
  fromYou: 'You: {{text}}',
  removed: 'Message removed',
  start: {
    title: 'Say hello to {{name}}',
    message:
      'This chat is between the two of you. Its text never goes into an email or a push.',
  },
  messages: 'Messages',
  message: 'Message',
  earlier: 'Show earlier messages',
  send: 'Send',
  sending: 'Sending…',
  read: '{{time}} · Read',
  notSent: 'Not sent – tap to retry',
  discard: 'Discard this message',
  tooLong:
    '{{length, number}} of {{max, number}} characters. Shorten it to send.',
};
