import { before } from '../../server/src/platform/clock';
import type { World } from '../../server/test/world';
import { DemoCalendar } from './calendar';
import { addCast } from './cast';
import { chats } from './chats';
import { openings } from './openings';
import { pastWork } from './past-work';
import { play } from './timeline';
import { timesheets } from './timesheets';
import { verificationQueue } from './verification-queue';
import { cedarsWeek, danasWeek } from './week-ahead';

/** Plays the last four weeks through the real API, so the demo obeys every rule. Everyone in it is fictional. */
export async function seedDemo(world: World, now: Date): Promise<void> {
  const calendar = new DemoCalendar(now);
  world.now = before(now, { days: 29 });
  const cast = await addCast(world, calendar);
  const stories = [
    pastWork,
    timesheets,
    cedarsWeek,
    danasWeek,
    chats,
    openings,
    verificationQueue,
  ];
  await play(
    world,
    now,
    stories.map((story) => story(cast, calendar)),
  );

  // Inboxes hold the last three days, and all but the latest have been read.
  const lately = before(now, { hours: 12 });
  await world.db
    .deleteFrom('events')
    .where('createdAt', '<', before(now, { days: 3 }))
    .execute();
  await world.db
    .updateTable('notifications')
    .set({ readAt: now })
    .where('createdAt', '<', lately)
    .execute();
  await world.moveTo(now);
}
