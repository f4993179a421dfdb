import {
  preferencesRoutes,
  type Preferences,
  type WeeklyWindow,
} from '@mendshift/contract/preferences';
import {
  feedRoutes,
  type FeedShift,
  type ShiftDetail,
} from '@mendshift/contract/shifts';
import type { z } from 'zod';
import type { Person } from '../person';
import type { World } from '../world';
import { aClinician, aFacility } from './people';

type FeedInput = z.input<typeof feedRoutes.listFeed.query>;

export const weekdayHours: WeeklyWindow = {
  days: [1, 2, 3, 4, 5],
  hourFrom: '08:00',
  hourTo: '17:00',
};

/** Saves Mon–Fri 08:00–17:00, 50 miles and every shift type, with some of that changed. */
export function setPreferences(
  clinician: Person,
  overrides: Partial<Preferences> = {},
): Promise<Preferences> {
  return clinician.call(preferencesRoutes.savePreferences, {
    body: {
      windows: [weekdayHours],
      maxMiles: 50,
      shiftTypes: ['per_diem', 'short_term', 'full_time'],
      ...overrides,
    },
  });
}

/** A clinician whom the default posting of the default facility alerts. */
export async function anAvailableClinician(
  world: World,
  {
    preferences,
    ...profile
  }: NonNullable<Parameters<typeof aClinician>[1]> & {
    preferences?: Partial<Preferences>;
  } = {},
): Promise<Person> {
  const clinician = await aClinician(world, profile);
  await setPreferences(clinician, preferences);
  return clinician;
}

const milesPerDegree = (3958.8 * Math.PI) / 180;

/** A facility at an exact distance, due north of its ZIP code's center, and with an exact rating. */
export async function aFacilityAt(
  world: World,
  {
    miles = 0,
    stars,
    ...details
  }: NonNullable<Parameters<typeof aFacility>[1]> & {
    miles?: number;
    stars?: number;
  },
): Promise<Person> {
  const facility = await aFacility(world, details);
  await world.db
    .updateTable('facilities')
    .set((row) => ({
      lat: row('lat', '+', miles / milesPerDegree),
      ratingSum: Math.round((stars ?? 0) * 10),
      ratingCount: stars ? 10 : 0,
    }))
    .where('ownerId', '=', facility.id)
    .execute();
  return facility;
}

/** Every page of her feed. */
export async function readFeed(
  clinician: Person,
  query: FeedInput = {},
): Promise<FeedShift[]> {
  const { items, nextCursor } = await clinician.call(feedRoutes.listFeed, {
    query,
  });
  return nextCursor
    ? [
        ...items,
        ...(await readFeed(clinician, { ...query, cursor: nextCursor })),
      ]
    : items;
}

export function openShift(
  viewer: Person,
  { id }: { id: string },
): Promise<ShiftDetail> {
  return viewer.call(feedRoutes.getShift, { params: { id } });
}

export function idsOf(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}
