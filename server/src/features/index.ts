import type { Feature } from '#platform/feature';
import { accounts } from './accounts/feature';
import { applications } from './applications/feature';
import { auth } from './auth/feature';
import { chat } from './chat/feature';
import { clinicians } from './clinicians/feature';
import { facilities } from './facilities/feature';
import { files } from './files/feature';
import { notifications } from './notifications/feature';
import { places } from './places/feature';
import { preferences } from './preferences/feature';
import { reminders } from './reminders/feature';
import { reviews } from './reviews/feature';
import { schedule } from './schedule/feature';
import { shifts } from './shifts/feature';
import { timesheets } from './timesheets/feature';
import { verification } from './verification/feature';

/** In the order that a tick runs their jobs: notifications last, to send what the others announced. */
export const features: Feature[] = [
  auth,
  files,
  places,
  clinicians,
  facilities,
  preferences,
  shifts,
  applications,
  verification,
  timesheets,
  chat,
  reviews,
  schedule,
  reminders,
  accounts,
  notifications,
];
