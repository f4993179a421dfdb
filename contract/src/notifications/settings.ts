import { z } from 'zod';
import { localTime, problem, wholeNumber, type Role } from '../core';

export const topics = [
  'new_shifts',
  'urgent_shifts',
  'applications',
  'schedule',
  'reminders',
  'timesheets',
  'chat',
  'account',
] as const;
export type Topic = (typeof topics)[number];

export const topicsByRole: Record<Role, readonly Topic[]> = {
  clinician: topics,
  facility: [
    'applications',
    'schedule',
    'reminders',
    'timesheets',
    'chat',
    'account',
  ],
  admin: ['account'],
};

/** Everyone is reminded this many minutes before a working day. */
export const standardLeadMinutes = [24 * 60, 2 * 60];
export const ownLeadMinutes = { min: 30, max: 48 * 60 };

const topicChoice = z.object({
  topic: z.enum(topics),
  email: z.boolean(),
  push: z.boolean(),
});

const choices = z.object({
  quietHours: z
    .object({ from: localTime, to: localTime })
    .refine(({ from, to }) => from !== to, {
      path: ['to'],
      error: problem('quiet_hours_empty'),
    })
    .nullable(),
  wakeForUrgent: z.boolean(),
  /** When the daily digest comes. Null for instant new-shift alerts. */
  digestAt: localTime.nullable(),
  /** Her own shift reminder, beside the standard ones. */
  reminderLeadMinutes: wholeNumber(ownLeadMinutes.min, ownLeadMinutes.max)
    .refine(
      (minutes) => !standardLeadMinutes.includes(minutes),
      problem('lead_is_standard'),
    )
    .nullable(),
});

export const notificationSettings = choices.extend({
  reminderLeadMinutes: z.number().nullable(),
  /** Those of the caller's role. */
  topics: z.array(topicChoice),
  /** The zone of quiet hours and the digest. */
  timeZone: z.string(),
  zoneLabel: z.string(),
});
export type NotificationSettings = z.infer<typeof notificationSettings>;

/** What is left out stays as it is, within `topics` too. */
export const notificationSettingsChange = choices
  .extend({
    topics: z
      .array(topicChoice.partial({ email: true, push: true }))
      .max(topics.length),
  })
  .partial();
export type NotificationSettingsChange = z.infer<
  typeof notificationSettingsChange
>;
