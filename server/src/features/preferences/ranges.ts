import {
  weekSpans,
  type TimeOff,
  type WeeklyWindow,
} from '@mendshift/contract/preferences';
import { addDays } from '@mendshift/contract/shifts';

/** An `int4multirange` of minutes of the week. */
export function toWeekMinutes(windows: readonly WeeklyWindow[]): string {
  return `{${weekSpans(windows)
    .map(({ from, to }) => `[${from},${to})`)
    .join()}}`;
}

/** A `datemultirange`. PostgreSQL sorts the periods and joins those that touch. */
export function toDateRanges(periods: readonly TimeOff[]): string {
  return `{${periods.map(({ from, to }) => `[${from},${to}]`).join()}}`;
}

/** PostgreSQL ends each range on the day after its last. */
export function fromDateRanges(ranges: string): TimeOff[] {
  return [...ranges.matchAll(/\[([\d-]+),([\d-]+)\)/g)].map(
    ([, from = '', until = '']) => ({ from, to: addDays(until, -1) }),
  );
}
