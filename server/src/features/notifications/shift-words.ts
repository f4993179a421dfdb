import {
  datesThrough,
  weekdayOf,
  type ShiftBrief,
} from '@mendshift/contract/shifts';
import type { Card, Reader } from './message';

/** PT · Orthopedics */
export function shiftTitle(
  shift: Pick<ShiftBrief, 'disciplines' | 'specialty'>,
  { t }: Reader,
): string {
  return `${shift.disciplines.join('/')} · ${t(`specialties.${shift.specialty}`)}`;
}

/** $68/hr, or $85K–$95K/yr */
export function shiftPay(
  {
    hourlyRate,
    salaryMin,
    salaryMax,
  }: Pick<ShiftBrief, 'hourlyRate' | 'salaryMin' | 'salaryMax'>,
  { t, format }: Reader,
): string {
  return hourlyRate === null
    ? t('pay.yearly', {
        min: format.shortMoney(salaryMin ?? 0),
        max: format.shortMoney(salaryMax ?? 0),
      })
    : t('pay.hourly', { amount: format.money(hourlyRate) });
}

/** Cedar Bend Rehab · Tue, Jan 12 · 8:00 AM–4:30 PM CST */
export function shiftLine(shift: ShiftBrief, { format }: Reader): string {
  return `${shift.facilityName} · ${format.when(shift)}`;
}

function daysOf(shift: ShiftBrief, { t, format }: Reader): string[] {
  const listed = (weekdays: number[]): string =>
    weekdays.map(format.weekday).join(', ');
  if (shift.type === 'full_time')
    return [
      t('notifications.card.starts', { day: format.longDay(shift.date) }),
      listed(shift.weekdays),
    ];
  if (shift.date === shift.endDate) return [format.longDay(shift.date)];
  const dates = format.dateRange(shift.date, shift.endDate);
  // What is left of a contract may be less than a week.
  const spanned = datesThrough(shift.date, shift.endDate).map(weekdayOf);
  return [
    t('notifications.card.days', { dates, count: shift.dayCount }),
    listed(shift.weekdays.filter((weekday) => spanned.includes(weekday))),
  ];
}

/** `details` go under the facility's name: its address, say, and its phone. */
export function shiftCard(
  shift: ShiftBrief,
  reader: Reader,
  ...details: (string | null | undefined)[]
): Card {
  const { t, format } = reader;
  const estimate =
    shift.estimatedTotal === null
      ? []
      : [t('pay.estimate', { amount: format.money(shift.estimatedTotal) })];
  return {
    title: shiftTitle(shift, reader),
    when: [...daysOf(shift, reader), format.hours(shift)],
    where: [shift.facilityName, ...details.flatMap((detail) => detail || [])],
    pay: [shiftPay(shift, reader), ...estimate].join(' · '),
  };
}
