import { sharedTexts } from '@mendshift/contract/locales';
import type { en } from '../en';
import { applicants } from './applicants';
import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { facility } from './facility';
import { feed } from './feed';
import { files } from './files';
import { kit } from './kit';
import { myShifts } from './myShifts';
import { notifications } from './notifications';
import { places } from './places';
import { posting } from './posting';
import { preferences } from './preferences';
import { profile } from './profile';
import { reminders } from './reminders';
import { reviews } from './reviews';
import { schedule } from './schedule';
import { settings } from './settings';
import { shiftDetail } from './shiftDetail';
import { timesheets } from './timesheets';
import { verification } from './verification';

export const es: typeof en = {
  ...sharedTexts.es,
  applicants,
  auth,
  chat,
  common,
  facility,
  feed,
  files,
  kit,
  myShifts,
  notifications,
  places,
  posting,
  preferences,
  profile,
  reminders,
  reviews,
  schedule,
  settings,
  shiftDetail,
  timesheets,
  verification,
};
