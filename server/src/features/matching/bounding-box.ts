import { sql } from 'kysely';
import type { Sql } from './rules';

// Both measures of a degree err on the short side, so a box never cuts into the circle that it stands for.

export const milesPerLatitude = sql`69::float8`;

/** At the narrowest place within `radius` miles of `lat`. */
export function milesPerLongitude(lat: Sql, radius: Sql): Sql {
  return sql`(${milesPerLatitude} * cosd(least(89, abs(${lat}) + ${radius} / ${milesPerLatitude})))`;
}

/** Whether `row` lies in the box, which an index can search, around the circle of `radius` miles from `center`. */
export function inBox(row: 'f' | 'me', center: 'f' | 'me', radius: Sql): Sql {
  const near = (column: string, milesPerDegree: Sql): Sql => {
    const middle = sql.raw(`${center}.${column}`);
    const margin = sql`${radius} / ${milesPerDegree}`;
    return sql`${sql.raw(`${row}.${column}`)} between ${middle} - ${margin} and ${middle} + ${margin}`;
  };
  return sql`${near('lat', milesPerLatitude)} and ${near('lng', milesPerLongitude(sql.raw(`${center}.lat`), radius))}`;
}
