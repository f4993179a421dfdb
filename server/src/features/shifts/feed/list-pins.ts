import type { FeedPin } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import {
  postingsThere,
  searchRows,
  wantedFacilities,
  type Search,
} from '#features/matching/search';
import { prepared, type Db } from '#platform/db/connect';

const mostPins = 200;

export async function listPins(db: Db, search: Search): Promise<FeedPin[]> {
  const postings = sql`count(*), (array_agg(s.id order by s.pay_rank, s.id))[1] as best_paid`;
  const { rows } = await prepared(sql<FeedPin>`
    select pin.facility_id, pin.count, shown.*
    from ${searchRows(search)}, lateral (
      select f.id as facility_id, f.miles, s.*
      from (${wantedFacilities(search)} order by f.miles, f.id) as f, ${postingsThere(search, postings)}
      where s.count > 0 order by f.miles, f.id limit ${sql.lit(mostPins)}
    ) as pin, lateral (
      select f.name, f.lat, f.lng, s.rate_cents / 100.0 as hourly_rate,
        s.salary_min_cents / 100.0 as salary_min, s.salary_max_cents / 100.0 as salary_max
      from shifts s join facilities f on f.id = s.facility_id where s.id = pin.best_paid offset 0
    ) as shown
    order by pin.miles, pin.facility_id`).execute(db);
  return rows;
}
