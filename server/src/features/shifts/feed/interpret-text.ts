import type { Place } from '@mendshift/contract/places';
import { sql } from 'kysely';
import { findPlace } from '#features/places/find-place';
import { prepared, type Db } from '#platform/db/connect';

/** Words that people put in or leave out, or that a name spells as a sign. */
const fillers = /^(the|and|of|at)$/i;

/** Facilities with open postings whose name holds every word, whatever the case, accents or punctuation. */
async function facilitiesNamed(db: Db, text: string): Promise<string[]> {
  const typed = text.split(' ').filter((word) => /[\p{L}\p{N}]/u.test(word));
  const telling = typed.filter((word) => !fillers.test(word));
  const words = telling.length > 0 ? telling : typed;
  if (words.length === 0) return [];
  const { rows } = await prepared(sql<{ id: string }>`
    select f.id from facilities f
    where f.name_key like all (array(select '%' || search_key(word) || '%' from unnest(${words}::text[]) as word))
      and exists (select from shifts where facility_id = f.id and status = 'open' offset 0)`).execute(
    db,
  );
  return rows.map(({ id }) => id);
}

async function hasFacilities(db: Db, { city, state }: Place): Promise<boolean> {
  const { rows } = await prepared(sql`
    select from facilities where state = ${state} and search_key(city) = search_key(${city}) limit 1`).execute(
    db,
  );
  return rows.length > 0;
}

/**
 * Reads the search box as a place or as a facility's name. Nearly any word names some hamlet, so text that could be
 * either is a place only if facilities stand there: "Austin" is the city, and "Juniper" is Juniper House.
 */
export async function interpretText(
  db: Db,
  text: string,
): Promise<{ place?: Place; facilityIds?: string[] }> {
  const place = await findPlace(text);
  if (place && (await hasFacilities(db, place))) return { place };
  const facilityIds = await facilitiesNamed(db, text);
  return place && facilityIds.length === 0 ? { place } : { facilityIds };
}
