import dayjs from 'dayjs';
import 'dayjs/locale/es.js';
import type { Language, LocalMoment } from '../core';

/** The local days and hours of a posting or of one working day. */
export interface WorkingHours {
  date: string;
  endDate?: string | null;
  startTime: string;
  endTime: string;
  timeZone: string;
  zoneLabel: string;
}

type Zoned = Pick<LocalMoment, 'timeZone' | 'zoneLabel'>;

/** Words for local dates (`YYYY-MM-DD`), times (`HH:mm`) and amounts, the same on screen, in email and in push. */
export interface Format {
  /** Tue, Jan 12 */
  day: (date: string) => string;
  /** Tuesday, January 12 */
  longDay: (date: string) => string;
  /** Jan 12 */
  monthDay: (date: string) => string;
  /** Jan 12, 2027 */
  date: (date: string) => string;
  /** Jan */
  month: (date: string) => string;
  /** January 2027 */
  monthYear: (date: string) => string;
  /** Jan 18–Feb 26 */
  dateRange: (from: string, to: string) => string;
  /** Tue, from a date or a weekday's number */
  weekday: (day: string | number) => string;
  /** Tuesday */
  longWeekday: (day: string | number) => string;
  /** 8:00 AM */
  time: (time: string) => string;
  /** 8 AM, or 8:30 AM */
  shortTime: (time: string) => string;
  /** 8:00 AM–4:30 PM, or 1:00–7:00 PM */
  timeRange: (from: string, to: string) => string;
  /** 8:00 AM–4:30 PM CST */
  hours: (hours: WorkingHours) => string;
  /** Tue, Jan 12 · 8:00 AM–4:30 PM CST */
  when: (hours: WorkingHours) => string;
  /** 8:00 AM CST */
  clock: (moment: Zoned & { time: string }) => string;
  /** Tue, Jan 12, 8:00 AM CST */
  moment: (moment: Omit<LocalMoment, 'at'>) => string;
  /** $68, or $62.50 */
  money: (dollars: number) => string;
  /** $68.00 */
  exactMoney: (dollars: number) => string;
  /** $85K */
  shortMoney: (dollars: number) => string;
  /** 4.2, 14 from ten miles on, and <1 within a ZIP code */
  miles: (miles: number) => string;
  /** (312) 555-0142, from E.164 */
  phone: (phone: string) => string;
}

const patterns = {
  en: {
    day: 'ddd, MMM D',
    longDay: 'dddd, MMMM D',
    monthDay: 'MMM D',
    date: 'MMM D, YYYY',
    monthYear: 'MMMM YYYY',
    am: 'AM',
    pm: 'PM',
  },
  es: {
    day: 'ddd D MMM',
    longDay: 'dddd, D [de] MMMM',
    monthDay: 'D MMM',
    date: 'D MMM YYYY',
    monthYear: 'MMMM [de] YYYY',
    am: 'a.m.',
    pm: 'p.m.',
  },
};

// Spanish speakers in the US write dollars the same way.
const currency = { style: 'currency', currency: 'USD' } as const;
const withCents = new Intl.NumberFormat('en-US', currency);
const withoutCents = new Intl.NumberFormat('en-US', {
  ...currency,
  minimumFractionDigits: 0,
  maximumFractionDigits: 1,
});

/** Times carry their zone's label unless it is `viewerZone`. Messages have no viewer's zone, so theirs always do. */
export function createFormat(language: Language, viewerZone?: string): Format {
  const pattern = patterns[language];
  const dateAs =
    (template: string) =>
    (day: string | number): string =>
      (typeof day === 'number' ? dayjs(0).day(day) : dayjs(day))
        .locale(language)
        .format(template)
        .replace('.', '');
  const hourOf = (time: string): number => Number(time.slice(0, 2));
  const digits = (time: string): string =>
    `${hourOf(time) % 12 || 12}${time.slice(2, 5)}`;
  const half = (time: string): string =>
    hourOf(time) < 12 ? pattern.am : pattern.pm;
  const label = (zoned: Zoned): string =>
    zoned.timeZone === viewerZone ? '' : ` ${zoned.zoneLabel}`;

  const format: Format = {
    day: dateAs(pattern.day),
    longDay: dateAs(pattern.longDay),
    monthDay: dateAs(pattern.monthDay),
    date: dateAs(pattern.date),
    month: dateAs('MMM'),
    monthYear: dateAs(pattern.monthYear),
    weekday: dateAs('ddd'),
    longWeekday: dateAs('dddd'),
    dateRange: (from, to) =>
      from === to
        ? format.monthDay(from)
        : `${format.monthDay(from)}–${format.monthDay(to)}`,
    time: (time) => `${digits(time)} ${half(time)}`,
    shortTime: (time) => format.time(time).replace(':00', ''),
    timeRange: (from, to) =>
      `${from < to && half(from) === half(to) ? digits(from) : format.time(from)}–${format.time(to)}`,
    hours: (hours) =>
      format.timeRange(hours.startTime, hours.endTime) + label(hours),
    when: (hours) => {
      const days =
        hours.endDate && hours.endDate !== hours.date
          ? format.dateRange(hours.date, hours.endDate)
          : format.day(hours.date);
      return `${days} · ${format.hours(hours)}`;
    },
    clock: (moment) => format.time(moment.time) + label(moment),
    moment: (moment) => `${format.day(moment.date)}, ${format.clock(moment)}`,
    money: (dollars) =>
      (Number.isInteger(dollars) ? withoutCents : withCents).format(dollars),
    exactMoney: (dollars) => withCents.format(dollars),
    shortMoney: (dollars) =>
      dollars < 1000
        ? format.money(dollars)
        : `${withoutCents.format(dollars / 1000)}K`,
    miles: (miles) => (miles < 1 ? '<1' : miles.toFixed(miles < 9.95 ? 1 : 0)),
    phone: (phone) => phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3'),
  };
  return format;
}
