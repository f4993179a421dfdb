import { changeUnseen } from './reminders/change-unseen';
import { clinicianDeadlines } from './reminders/clinician-deadlines';
import { facilityDeadlines } from './reminders/facility-deadlines';
import { shiftReminder } from './reminders/shift-reminder';

export const reminderEvents = {
  shiftReminder,
  changeUnseen,
  ...clinicianDeadlines,
  ...facilityDeadlines,
};
