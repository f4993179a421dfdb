import type { FeedFilters, FeedSummary } from '@mendshift/contract/shifts';
import type { Search } from '#features/matching/search';
import { loadSeeker } from '#features/preferences/seeker';
import type { Services } from '#platform/services';
import { interpretText } from './interpret-text';

type Origin = FeedSummary['origin'];

/** Turns a request's filters into a search. A searched place wins over "near me", and that over her home. */
export async function readSearch(
  { db, clock }: Services,
  clinicianId: string,
  {
    q,
    lat,
    lng,
    facilityId,
    specialty,
    type,
    maxMiles,
    minRating,
    from,
    to,
  }: FeedFilters,
): Promise<Search & Pick<FeedSummary, 'origin' | 'hasHome'>> {
  const seeker = await loadSeeker(db, clinicianId);
  const { place, facilityIds: named } = q ? await interpretText(db, q) : {};

  let origin: Origin = seeker.origin && {
    kind: 'home',
    name: null,
    ...seeker.origin,
  };
  if (lat !== undefined && lng !== undefined)
    origin = { kind: 'device', name: null, lat, lng };
  if (place)
    origin = {
      kind: 'place',
      name: `${place.city}, ${place.state}`,
      lat: place.lat,
      lng: place.lng,
    };

  const facilityIds = facilityId?.length
    ? facilityId.filter((id) => named?.includes(id) ?? true)
    : named;
  return {
    seeker: { ...seeker, origin },
    filters: {
      facilityIds,
      specialties: specialty,
      types: type,
      maxMiles,
      minRating,
      from,
      to,
    },
    now: clock.now(),
    origin,
    hasHome: seeker.origin !== null,
  };
}
