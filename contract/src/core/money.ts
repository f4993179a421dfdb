export function toCents(dollars: number): number {
  return Math.round(dollars * 100);
}

export function toDollars(cents: number): number {
  return cents / 100;
}

/** Pay for some minutes at an hourly rate, rounded half up. */
export function payCents(rateCents: number, minutes: number): number {
  return Math.round((rateCents * minutes) / 60);
}
