import type { ScheduleEntry } from '@mendshift/contract/schedule';
import { sql, type RawBuilder } from 'kysely';
import { canRepostDay } from '#features/applications/gaps';
import { isOpenApplication } from '#features/applications/locks';

export type EntryColumns = Pick<
  ScheduleEntry,
  'crew' | 'applicantCount' | 'daysToCover'
> & {
  shiftId: string;
};

/** Who is on `shifts as s`, going by the first of each person's `bookings as b` that meets a condition. */
export function entryColumns(
  bookingCounts: RawBuilder<unknown>,
  now: Date,
): RawBuilder<unknown> {
  return sql`
    s.id as shift_id,
    (select count(*) from applications as a where shift_id = s.id and ${isOpenApplication}) as applicant_count,
    (select count(distinct b.date) from bookings as b where b.shift_id = s.id and ${bookingCounts} and ${canRepostDay(now)}) as days_to_cover,
    (select coalesce(json_agg(member order by member.name), '[]') from (
      select distinct on (b.application_id) b.application_id, c.name, b.answer
      from bookings as b join clinicians as c on c.id = b.clinician_id
      where b.shift_id = s.id and b.status = 'booked' and ${bookingCounts}
      order by b.application_id, b.date
    ) as member) as crew`;
}

/** The same for a whole posting: those with a day still to work, or once it is over, all who worked it. */
export function postingEntryColumns(now: Date): RawBuilder<unknown> {
  return entryColumns(sql`(b.ends_at > ${now} or s.ends_at <= ${now})`, now);
}

/** The places of `shift_days as d` that have passed to another posting. */
export const repostedPlaces = sql`(
  select coalesce(sum(again.headcount), 0)
  from reposts as r
  join shifts as again on again.id = r.shift_id and again.status <> 'cancelled'
  join shift_days as same on same.shift_id = again.id and same.date = d.date
  where r.contract_id = d.shift_id)`;
