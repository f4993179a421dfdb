import type {
  Applicant,
  Attendance,
  RosterDay,
} from '@mendshift/contract/schedule';

const stillToWork: Attendance[] = [
  'booked',
  'unconfirmed',
  'confirmed',
  'late',
];

export function nextDayOf({ days }: Applicant): RosterDay | undefined {
  return days.find((day) => stillToWork.includes(day.attendance));
}
