import { sharedTexts } from '@mendshift/contract/locales';
import { applications } from './applications';
import { auth } from './auth';
import { chat } from './chat';
import { notifications } from './notifications';
import { reminders } from './reminders';
import { shifts } from './shifts';
import { timesheets } from './timesheets';
import { verification } from './verification';

export const en = {
  ...sharedTexts.en,
  applications,
  auth,
  chat,
  notifications,
  reminders,
  shifts,
  timesheets,
  verification,
};
