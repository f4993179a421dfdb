/** The rules of matching, one minute at a time. It shares no code with the server. */
import type { Preferences } from '@mendshift/contract/preferences';

interface Point {
  lat: number;
  lng: number;
}

interface Hours {
  type: 'per_diem' | 'short_term' | 'full_time';
  date: string;
  endDate: string;
  weekdays: number[];
  startTime: string;
  endTime: string;
}

export interface ModelPosting extends Hours {
  id: string;
  disciplines: string[];
  urgent: boolean;
  site: Point & { stars: number | null; state: string; hoursBehindUtc: number };
}

export interface ModelClinician extends Preferences {
  discipline: string;
  verified: boolean;
  home: Point | null;
  license: { state: string; expiry: string };
  booked: ModelPosting[];
}

const day = 1440;
const week = 7 * day;
const minuteOf = (time: string) => Date.parse(`1970-01-01T${time}Z`) / 60_000;
const dayNumber = (date: string) => Date.parse(date) / 86_400_000;
const weekdayOfNumber = (number: number) =>
  new Date(number * 86_400_000).getUTCDay();

/** Ticks from one time until the clock shows another. */
function minutesFrom(dayIndex: number, from: string, to: string) {
  const minutes = [];
  let minute = dayIndex * day + minuteOf(from);
  do minutes.push(minute++);
  while (minute % day !== minuteOf(to));
  return minutes;
}

function workedDays({ type, date, endDate, weekdays }: Hours) {
  if (type !== 'short_term') return [dayNumber(date)];
  const days = [];
  for (let number = dayNumber(date); number <= dayNumber(endDate); number++) {
    if (weekdays.includes(weekdayOfNumber(number))) days.push(number);
  }
  return days;
}

const wallMinutes = (posting: Hours) =>
  workedDays(posting).flatMap((number) =>
    minutesFrom(number, posting.startTime, posting.endTime),
  );

/** True only between changes of the clocks. */
const utcMinutes = (posting: ModelPosting) =>
  wallMinutes(posting).map(
    (minute) => minute + 60 * posting.site.hoursBehindUtc,
  );

const weekMinutes = (days: number[], from: string, to: string) =>
  days
    .flatMap((weekday) => minutesFrom(weekday, from, to))
    .map((minute) => minute % week);

function clashes({ timeOff, booked }: ModelClinician, posting: ModelPosting) {
  const away = timeOff.map(({ from, to }) => ({
    from: dayNumber(from) * day,
    until: (dayNumber(to) + 1) * day,
  }));
  const taken = new Set(
    booked.filter(({ id }) => id !== posting.id).flatMap(utcMinutes),
  );
  return (
    wallMinutes(posting).some((minute) =>
      away.some(({ from, until }) => minute >= from && minute < until),
    ) || utcMinutes(posting).some((minute) => taken.has(minute))
  );
}

function haversine(a: Point, b: Point) {
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const hav = (angle: number) => Math.sin(radians(angle) / 2) ** 2;
  const h =
    hav(b.lat - a.lat) +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * hav(b.lng - a.lng);
  return 2 * 3958.8 * Math.atan2(Math.sqrt(h), Math.sqrt(1 - h));
}

export function judge(clinician: ModelClinician, posting: ModelPosting) {
  const { windows, maxMiles, home, license } = clinician;
  const weekdays =
    posting.type === 'full_time'
      ? posting.weekdays
      : [...new Set(workedDays(posting).map(weekdayOfNumber))];
  const worked = weekMinutes(weekdays, posting.startTime, posting.endTime);
  const open = new Set(
    windows.flatMap(({ days, hourFrom, hourTo }) =>
      weekMinutes(days, hourFrom, hourTo),
    ),
  );
  const free = !clashes(clinician, posting);

  const fit = free
    ? worked.filter((minute) => open.has(minute)).length / worked.length
    : 0;
  const miles = home && haversine(home, posting.site);
  const near = miles !== null && miles <= maxMiles;
  const closeness = miles === null ? 0 : Math.max(0, 1 - miles / maxMiles);
  const score =
    0.5 * fit + 0.3 * closeness + (0.2 * (posting.site.stars ?? 3)) / 5;

  const listed = posting.disciplines.includes(clinician.discipline);
  const licensed =
    license.state === posting.site.state &&
    dayNumber(license.expiry) >= Math.max(...workedDays(posting));
  const eligible =
    listed &&
    licensed &&
    near &&
    clinician.verified &&
    clinician.shiftTypes.includes(posting.type);
  return {
    listed,
    fit,
    miles,
    score,
    matches: fit === 1 && near,
    alerted: eligible && (posting.urgent ? free : fit === 1),
  };
}
