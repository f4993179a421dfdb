import { notificationRoutes } from '@mendshift/contract/notifications';
import { expect } from 'vitest';
import { before } from '#platform/clock';
import type { Person } from '#test';

/** Someone's inbox rows of one event, oldest first. */
export async function inboxOf(person: Person, event = 'shift_reminder') {
  // Signed in afresh, since a test may move the clock past the end of a session.
  const reader = await person.world.signIn(person.user.role, person);
  const { items } = await reader.call(notificationRoutes.list, {
    query: { limit: 100 },
  });
  return items.filter((item) => item.event === event).reverse();
}

/** Visits each time and the minute before it, then `end`. The event must have come at those times and no other. */
export async function expectSentAt(
  person: Person,
  event: string,
  times: string[],
  end: string,
) {
  for (const time of times) {
    await person.world.moveTo(before(new Date(time), { minutes: 1 }));
    await person.world.moveTo(time);
  }
  await person.world.moveTo(end);
  const sent = await inboxOf(person, event);
  expect(sent.map(({ createdAt }) => createdAt)).toEqual(
    times.map((time) => new Date(time).toISOString()),
  );
  return sent;
}
