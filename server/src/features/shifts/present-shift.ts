import { payCents, toDollars } from '@mendshift/contract/core';
import type { Shift } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import { localMoment } from '#platform/zones';

/** What `toShift` needs, in a query that joins `shifts as s` and `facilities as f`. */
export const shiftColumns = sql`
  s.id, s.facility_id, s.type, s.disciplines, s.specialty, s.first_date, s.last_date, s.weekdays, s.start_time, s.end_time,
  s.starts_at, s.ends_at, s.break_minutes, s.day_count, s.paid_minutes, s.rate_cents, s.salary_min_cents, s.salary_max_cents,
  s.headcount, s.filled, s.urgent, s.description, s.requirements, s.status, s.revision, s.updated_at, s.time_zone,
  json_build_object(
    'id', f.id, 'name', f.name, 'type', f.type, 'city', f.city, 'state', f.state, 'lat', f.lat, 'lng', f.lng,
    'timeZone', f.time_zone, 'ratingAvg', f.rating_avg, 'ratingCount', f.rating_count
  ) as facility`;

type Derived =
  | 'start'
  | 'end'
  | 'date'
  | 'endDate'
  | 'zoneLabel'
  | 'hourlyRate'
  | 'salaryMin'
  | 'salaryMax'
  | 'estimatedTotal'
  | 'updatedAt';

export interface ShiftRow extends Omit<Shift, Derived> {
  firstDate: string;
  lastDate: string;
  startsAt: Date;
  endsAt: Date;
  rateCents: number | null;
  salaryMinCents: number | null;
  salaryMaxCents: number | null;
  updatedAt: Date;
}

const inDollars = (cents: number | null): number | null =>
  cents === null ? null : toDollars(cents);

/** Every field is named, because spreading a row this wide took a fifth of the server's time for a page of the feed. */
export function toShift(row: ShiftRow): Shift {
  const { at, timeZone, zoneLabel } = localMoment(row.startsAt, row.timeZone);
  return {
    id: row.id,
    facilityId: row.facilityId,
    facility: row.facility,
    type: row.type,
    disciplines: row.disciplines,
    specialty: row.specialty,
    start: at,
    end: row.endsAt.toISOString(),
    date: row.firstDate,
    endDate: row.lastDate,
    weekdays: row.weekdays,
    startTime: row.startTime,
    endTime: row.endTime,
    timeZone,
    zoneLabel,
    dayCount: row.dayCount,
    breakMinutes: row.breakMinutes,
    paidMinutes: row.paidMinutes,
    hourlyRate: inDollars(row.rateCents),
    salaryMin: inDollars(row.salaryMinCents),
    salaryMax: inDollars(row.salaryMaxCents),
    estimatedTotal: inDollars(
      row.rateCents && payCents(row.rateCents, row.paidMinutes),
    ),
    headcount: row.headcount,
    filled: row.filled,
    urgent: row.urgent,
    description: row.description,
    requirements: row.requirements,
    status: row.status,
    revision: row.revision,
    updatedAt: row.updatedAt.toISOString(),
  };
}
