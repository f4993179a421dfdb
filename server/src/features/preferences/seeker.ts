import { shiftTypes, type Discipline } from '@mendshift/contract/core';
import type { Preferences } from '@mendshift/contract/preferences';
import { sql } from 'kysely';
import { prepared, type Db } from '#platform/db/connect';
import { fromDateRanges } from './ranges';

export interface Point {
  lat: number;
  lng: number;
}

/** A clinician as matching sees her. */
export interface Seeker extends Preferences {
  id: string;
  /** Null until her profile is set up. */
  discipline: Discipline | null;
  /** Where distances are measured from: her home, unless a request moves it. */
  origin: Point | null;
}

type Row = Omit<Seeker, 'id' | 'origin' | 'timeOff'> & {
  timeOff: string;
  lat: number | null;
  lng: number | null;
};

const beforeSetup: Row = {
  windows: [],
  timeOff: '{}',
  maxMiles: 50,
  shiftTypes: [...shiftTypes],
  discipline: null,
  lat: null,
  lng: null,
};

export async function loadSeeker(db: Db, id: string): Promise<Seeker> {
  const { rows } = await prepared(sql<Row>`
    select windows, time_off, max_miles, shift_types::text[], discipline, lat, lng
    from preferences where clinician_id = ${id}`).execute(db);
  const { lat, lng, timeOff, ...rest } = rows[0] ?? beforeSetup;
  return {
    ...rest,
    id,
    timeOff: fromDateRanges(timeOff),
    origin: lat === null || lng === null ? null : { lat, lng },
  };
}

/** What she may edit. Time off that ended before `today` is left out. */
export function preferencesOf(
  { windows, maxMiles, shiftTypes, timeOff }: Seeker,
  today: string,
): Preferences {
  return {
    windows,
    maxMiles,
    shiftTypes,
    timeOff: timeOff.filter(({ to }) => to >= today),
  };
}
