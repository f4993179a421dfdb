import { before } from '#platform/clock';

export const codeLife = { minutes: 10 };

/** An address gets this many sends, and this many wrong tries, in any such window. */
export const limitWindow = { minutes: 15 };
export const allowedPerWindow = 5;

export function withinWindow(times: Date[], now: Date): Date[] {
  return times.filter((time) => time > before(now, limitWindow));
}
