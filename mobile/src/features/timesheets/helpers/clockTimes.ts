import type { LocalMoment } from '@mendshift/contract/core';
import { isInstant } from '@mendshift/contract/timesheets';

/** Whole hours, as every US zone's are. */
function offsetOf({ at, date, time }: LocalMoment): number {
  return Math.round(
    (Date.parse(`${date}T${time}:00Z`) - Date.parse(at)) / 3_600_000,
  );
}

/** `2027-11-07T01:30:00-05:00`, which names one instant and still shows its wall clock. */
export function toClockTime(moment: LocalMoment): string {
  const offset = offsetOf(moment);
  return `${moment.date}T${moment.time}:00${offset < 0 ? '-' : '+'}${String(Math.abs(offset)).padStart(2, '0')}:00`;
}

export function wallTimeOf(clockTime: string): string {
  return isInstant(clockTime) ? clockTime.slice(11, 16) : clockTime;
}

/** Which way the clocks were set between two moments, if at all. */
export function clockChangeBetween(
  from: LocalMoment,
  to: LocalMoment,
): 'forward' | 'back' | undefined {
  const change = offsetOf(to) - offsetOf(from);
  if (change === 0) return undefined;
  return change > 0 ? 'forward' : 'back';
}
