import {
  applicationRoutes,
  bookingRoutes,
  postingChangeRoutes,
} from '@mendshift/contract/applications';
import { notificationRoutes } from '@mendshift/contract/notifications';
import { expect } from 'vitest';
import { test } from '#test';
import { apply, book, dayOf, editShift, on } from '#test/scenarios/bookings';
import { anAvailableClinician } from '#test/scenarios/matching';
import { aFacility } from '#test/scenarios/people';
import { contract, postShift } from '#test/scenarios/postings';
import { cast, inboxOf, takeInvitations } from './support';

test('after a mail outage, nobody is sent a time that no longer holds', async ({
  world,
}) => {
  const { cedar, dana, maya } = await cast(world);
  const shift = await postShift(cedar, { headcount: 2 });
  world.mail.state = 'down';
  await book(cedar, dana, shift);
  await cedar.call(applicationRoutes.shortlist, on(await apply(maya, shift)));
  for (const date of ['2027-02-11', '2027-02-12']) {
    await world.tick();
    await editShift(cedar, shift, { date });
  }

  world.mail.state = 'up';
  await world.advance({ minutes: 5 });

  expect(takeInvitations(dana)).toMatchObject([
    { sequence: 2, starts: ['2027-02-12T14:00:00.000Z'] },
  ]);
  expect(maya.takeEmails()).toMatchObject([
    { subject: expect.stringContaining('Feb 12') },
  ]);
});

test('reading a change in her inbox refreshes what the facility sees', async ({
  world,
}) => {
  const { cedar, dana } = await cast(world);
  const shift = await postShift(cedar);
  await book(cedar, dana, shift);
  await editShift(cedar, shift, { date: '2027-02-12' });
  const [{ id }] = await inboxOf(dana);
  const socket = await cedar.openSocket();

  await dana.call(notificationRoutes.markRead, { params: { id } });

  expect(await socket.next('data.changed')).toEqual({
    resources: ['applications'],
  });
});

test('days that are posted again alert everyone but her who left them', async ({
  world,
}) => {
  const cedar = await aFacility(world);
  const dana = await anAvailableClinician(world);
  const maya = await anAvailableClinician(world);
  const shift = await postShift(cedar, {
    ...contract,
    date: '2027-02-08',
    endDate: '2027-02-12',
  });
  const application = await book(cedar, dana, shift);
  const tuesday = await dayOf(dana, application, '2027-02-09');

  await dana.call(bookingRoutes.callOutDay, on(tuesday));
  const day = await cedar.call(postingChangeRoutes.repostDay, on(tuesday));
  await world.moveTo('2027-02-10T15:00:00Z');
  await cedar.call(applicationRoutes.release, on(application));
  const rest = await cedar.call(postingChangeRoutes.repostRest, on(shift));

  const alertedTo = async (person: typeof dana) =>
    (await inboxOf(person))
      .filter(({ kind }) => kind === 'new_shift' || kind === 'urgent')
      .map(({ refId }) => refId);
  expect(await alertedTo(maya)).toEqual([rest.id, day.id, shift.id]);
  expect(await alertedTo(dana)).toEqual([shift.id]);
});
