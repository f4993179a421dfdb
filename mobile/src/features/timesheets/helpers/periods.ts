import { addDays, weekStartOf } from '@mendshift/contract/shifts';
import type { Period } from '@mendshift/contract/timesheets';

export const periodNames = [
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;
export type PeriodName = (typeof periodNames)[number];

const monthStartOf = (date: string): string => `${date.slice(0, 7)}-01`;

export function periodsAround(today: string): Record<PeriodName, Period> {
  const monday = weekStartOf(today);
  const lastMonthEnd = addDays(monthStartOf(today), -1);
  return {
    thisWeek: { from: monday, to: today },
    lastWeek: { from: addDays(monday, -7), to: addDays(monday, -1) },
    thisMonth: { from: monthStartOf(today), to: today },
    lastMonth: { from: monthStartOf(lastMonthEnd), to: lastMonthEnd },
    thisYear: { from: `${today.slice(0, 4)}-01-01`, to: today },
  };
}
