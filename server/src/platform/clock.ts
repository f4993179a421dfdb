/** The only source of time for features, so that tests and development can move it. */
export interface Clock {
  now: () => Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface Span {
  days?: number;
  hours?: number;
  minutes?: number;
  seconds?: number;
}

function toMilliseconds({
  days = 0,
  hours = 0,
  minutes = 0,
  seconds = 0,
}: Span): number {
  return (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
}

/** Elapsed time: a day is 24 hours, whatever the clocks do. */
export function after(instant: Date, span: Span): Date {
  return new Date(instant.getTime() + toMilliseconds(span));
}

export function before(instant: Date, span: Span): Date {
  return new Date(instant.getTime() - toMilliseconds(span));
}
