export const verification = {
  reason: "You get this because it concerns your account's verification.",
  submitted: {
    new: 'New account to verify',
    license: 'New license to verify',
    change: 'Changed details to verify',
    resubmission: 'Resubmission to verify',
    button: 'Review it',
    reason: 'You get this because you are a verifier.',
  },
  approved: {
    clinician: {
      title: "You're verified",
      body: 'Your credentials are approved. You can apply for shifts now.',
      subject: "You're verified and can apply for shifts",
      button: 'Find shifts',
    },
    facility: {
      title: 'Your facility is verified',
      body: 'You can post shifts now.',
      subject: 'Your facility is verified and can post shifts',
      button: 'Post a shift',
    },
    license: {
      title_one: 'Your license is verified',
      title_other: 'Your licenses are verified',
      body: 'You can accept shifts in {{states}}.',
      subject_one: 'Your {{states}} license is verified',
      subject_other: 'Your licenses are verified: {{states}}',
      button: 'Find shifts',
    },
  },
  rejected: {
    clinician: 'Your profile needs a correction',
    facility: 'Your facility details need a correction',
    license_one: 'Your {{states}} license needs a correction',
    license_other: 'Your licenses need a correction: {{states}}',
    intro:
      "We couldn't verify what you sent. Correct it and we'll review it again.",
    why: 'What to correct',
    button: 'Correct and resubmit',
  },
  revoked: {
    title: 'Your verification was revoked',
    clinician:
      "Any upcoming shifts and open applications are cancelled. You can't apply until you are verified again.",
    facility:
      "Any open postings and upcoming bookings are cancelled. You can't post until you are verified again.",
    why: 'Reason',
  },
  expired: {
    title: 'Your {{state}} license expired',
    subject: 'Your {{state}} license expired on {{date}}',
    last: "It was good through {{date}}. Any open applications are withdrawn, and you can't apply for now.",
    oneOfSeveral:
      'It was good through {{date}}. Any open applications in {{state}} are withdrawn.',
    renew: {
      body: 'Upload your renewal to keep working.',
      button: 'Upload renewal',
    },
    wait: {
      body: "Your renewal is being reviewed. We'll tell you when it's done.",
      button: 'See licenses',
    },
  },
};
