import {
  fillPath,
  screenPaths,
  type ScreenName,
} from '@mendshift/contract/core';
import { sql } from 'kysely';
import type { Person } from '../../server/test/person';
import { aClinician, aFacility } from '../../server/test/scenarios/people';
import type { World } from '../../server/test/world';

export const viewers = [
  'visitor',
  'clinician',
  'facility',
  'verifier',
] as const;

/** A screen's name, with a query where it has several faces. */
type Stop = ScreenName | `${ScreenName}?${string}`;

const everyone: Stop[] = ['Alerts', 'Settings', 'NotificationSettings'];

const stops = {
  visitor: ['SignIn'],
  clinician: [
    'Find',
    'Find?segment=map',
    'ShiftDetail',
    'Preferences',
    'MyShifts?segment=saved',
    'MyShifts?segment=applied',
    'MyShifts?segment=upcoming',
    'MyShifts?segment=completed',
    'MyShifts?segment=fullTime',
    'Application',
    'Booking',
    'Timesheet',
    'Review',
    'FacilityPage',
    'Chat',
    'Thread',
    'Profile',
    'ProfileSetup',
    'Licenses',
    'About',
    ...everyone,
  ],
  facility: [
    'Schedule',
    'Schedule?segment=past',
    'PostShift',
    'PostShift?edit=:contractId',
    'Posting',
    'Posting?segment=booked',
    'Applicants',
    'Applicants?segment=timesheets',
    'Applicant',
    'Timesheet',
    'Chat',
    'Thread',
    'Facility',
    'FacilitySetup',
    'FacilityPage',
    ...everyone,
  ],
  verifier: ['Queue', 'Submission', 'Accounts', ...everyone],
  newClinician: [
    'Find',
    'Preferences',
    'MyShifts',
    'Chat',
    'Alerts',
    'Profile',
  ],
  newFacility: [
    'Schedule',
    'Applicants',
    'Applicants?segment=timesheets',
    'Chat',
    'Alerts',
    'Facility',
  ],
} satisfies Record<string, Stop[]>;

/** One person's walk through some screens. */
export interface Tour {
  viewer: (typeof viewers)[number];
  isEmpty: boolean;
  person: Person | null;
  screens: { screen: ScreenName; label: string; path: string }[];
}

/** For each of the paths' parameters, a record of this person's that has much to show. */
async function findRecords(world: World, { id, user }: Person) {
  const isTheirs = sql`(clinician_id = ${id} or facility_id = ${user.facilityId})`;
  const { rows } = await sql<Record<string, string>>`
    select
      (select shift_id from applications where ${isTheirs} and closed_reason is null
        group by shift_id order by count(*) filter (where status <> 'accepted') desc, min(created_at) limit 1) as shift_id,
      (select id from shifts where facility_id = ${user.facilityId} and type = 'short_term' order by ends_at desc limit 1) as contract_id,
      (select id from applications where ${isTheirs} order by status = 'offered' desc, created_at desc limit 1) as application_id,
      (select id from bookings where ${isTheirs} and status = 'booked' and starts_at > ${world.now} order by starts_at limit 1) as booking_id,
      (select booking_id from timesheets where ${isTheirs} and status = ${user.role === 'facility' ? 'submitted' : 'rejected'} order by clock_in limit 1) as worked_id,
      (select application_id from timesheets where ${isTheirs} and status = 'approved' order by clock_in desc limit 1) as approved_id,
      (select id from threads where ${isTheirs} order by last_number desc limit 1) as thread_id,
      (select id from facilities order by rating_count desc, name limit 1) as facility_id,
      (select id from clinicians where verification = 'pending' order by submitted_at limit 1) as user_id`.execute(
    world.db,
  );
  return rows[0];
}

function screensOf(
  list: Stop[],
  ids: Record<string, string> = {},
): Tour['screens'] {
  const idsFor: Partial<Record<ScreenName, object>> = {
    Timesheet: { bookingId: ids.workedId },
    Review: { applicationId: ids.approvedId },
  };
  return list.map((stop) => {
    const screen = stop.replace(/\?.*/, '') as ScreenName;
    return {
      screen,
      label: stop.replace(/\?(segment=)?(\w+).*/, '-$2'),
      path: fillPath(stop.replace(screen, screenPaths[screen]), {
        ...ids,
        ...idsFor[screen],
      }),
    };
  });
}

/** Every screen for each role, in a world that holds the demo data. */
export async function planTours(world: World): Promise<Tour[]> {
  const full = async (viewer: Tour['viewer'], person: Person | null) => ({
    viewer,
    person,
    isEmpty: false,
    screens: screensOf(
      stops[viewer],
      person ? await findRecords(world, person) : undefined,
    ),
  });
  const empty = (viewer: Tour['viewer'], person: Person, list: Stop[]) => ({
    viewer,
    person,
    isEmpty: true,
    screens: screensOf(list),
  });

  return [
    await full('visitor', null),
    await full(
      'clinician',
      await world.signIn('clinician', { email: 'dana@example.test' }),
    ),
    await full(
      'facility',
      await world.signIn('facility', { email: 'cedar@example.test' }),
    ),
    await full(
      'verifier',
      await world.signIn('admin', { email: 'verifier@example.test' }),
    ),
    empty(
      'clinician',
      await aClinician(world, { name: 'Rosa Lindqvist' }),
      stops.newClinician,
    ),
    empty(
      'facility',
      await aFacility(world, { name: 'Hudson Gate Therapy' }),
      stops.newFacility,
    ),
    empty('clinician', await world.signIn('clinician'), ['ProfileSetup']),
    empty('facility', await world.signIn('facility'), ['FacilitySetup']),
    empty('verifier', await world.signIn('admin'), ['Alerts']),
  ];
}
