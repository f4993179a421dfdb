import type { Person } from '../../server/test/person';
import type { World } from '../../server/test/world';
import type { DemoCalendar } from './calendar';
import { addClinician, clinicians } from './clinicians';
import { addFacility, facilities } from './facilities';

/** Every verified demo account, signed in. */
export type Cast = Record<
  keyof typeof clinicians | keyof typeof facilities,
  Person
>;

export function entriesOf<Key extends string, Value>(
  record: Record<Key, Value>,
): [Key, Value][] {
  return Object.entries(record) as [Key, Value][];
}

/** The item whose turn it is. */
export function inTurn<Item>(items: readonly Item[], turn: number): Item {
  return items[turn % items.length] as Item;
}

export async function addCast(
  world: World,
  calendar: DemoCalendar,
): Promise<Cast> {
  const cast: Partial<Cast> = {};
  for (const [login, facility] of entriesOf(facilities))
    cast[login] = await addFacility(world, login, facility);
  for (const [login, clinician] of entriesOf(clinicians)) {
    // Dana's is close enough for its first reminder to be a few days away.
    cast[login] = await addClinician(world, login, clinician, {
      expiry: calendar.day(login === 'dana' ? 64 : 500),
    });
  }
  return cast as Cast;
}
