import type { Discipline } from '@mendshift/contract/core';
import type { PublicReview } from '@mendshift/contract/reviews';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/db/connect';
import { localMoment } from '#platform/zones';
import { byline } from './byline';

interface ReviewRow {
  id: string;
  stars: number;
  comment: string | null;
  createdAt: Date;
  name: string | null;
  discipline: Discipline | null;
  timeZone: string;
}

/** Newest first. `where` calls the table `r`. */
export async function selectReviews(
  db: Db,
  where: RawBuilder<unknown>,
  limit: number,
): Promise<ReviewRow[]> {
  const { rows } = await sql<ReviewRow>`
    select r.id, r.stars, r.comment, r.created_at, c.name, c.discipline, f.time_zone
    from reviews as r
      join facilities as f on f.id = r.facility_id
      left join clinicians as c on c.id = r.clinician_id and c.deleted_at is null
    where ${where}
    order by r.created_at desc, r.id desc
    limit ${limit}`.execute(db);
  return rows;
}

export function toPublicReview({
  id,
  stars,
  comment,
  createdAt,
  name,
  discipline,
  timeZone,
}: ReviewRow): PublicReview {
  return {
    id,
    stars,
    comment,
    author: name && discipline ? { name: byline(name), discipline } : null,
    month: localMoment(createdAt, timeZone).date.replace(/\d\d$/, '01'),
  };
}
