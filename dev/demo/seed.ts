import type { World } from '../../server/test/world';
import { DemoCalendar } from './calendar';
import { addCast } from './cast';
import { addOpenings } from './openings';
import { addVerificationQueue } from './verification-queue';

/** Plays the last four weeks through the real API, so the demo obeys every rule. Everyone in it is fictional. */
export async function seedDemo(world: World, now: Date): Promise<void> {
  const calendar = new DemoCalendar(world, now);
  calendar.setClock({ days: -29 });
  const cast = await addCast(world, calendar);
  await addOpenings(cast, calendar);
  await addVerificationQueue(world, cast, calendar);
  await world.moveTo(now);
}
