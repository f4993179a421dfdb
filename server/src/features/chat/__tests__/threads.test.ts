import { accountRoutes } from '@mendshift/contract/accounts';
import { chatRoutes } from '@mendshift/contract/chat';
import { facilityRoutes } from '@mendshift/contract/facilities';
import { expect } from 'vitest';
import { test } from '#test';
import type { Person } from '#test/person';
import { apply } from '#test/scenarios/bookings';
import { aThread, say } from '#test/scenarios/chat';
import {
  aClinician,
  aFacility,
  decideOn,
  facilityDetails,
} from '#test/scenarios/people';
import { postShift } from '#test/scenarios/postings';

const { listThreads, openThread } = chatRoutes;

/** One a page, so that the cursor is tried at every border. */
async function threadIds(person: Person, cursor?: string): Promise<string[]> {
  const { items, nextCursor } = await person.call(listThreads, {
    query: { limit: 1, cursor },
  });
  return [
    ...items.map(({ id }) => id),
    ...(nextCursor ? await threadIds(person, nextCursor) : []),
  ];
}

test('applying opens a thread, and until then neither side can', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const dana = await aClinician(world);
  const shift = await postShift(facility);
  const body = { shiftId: shift.id, clinicianId: dana.id };
  expect(await dana.refusal(openThread, { body })).toMatchObject({
    status: 403,
    code: 'apply_to_message',
  });
  expect(await facility.refusal(openThread, { body })).toMatchObject({
    status: 404,
  });

  const application = await apply(dana, shift);

  const [id] = await threadIds(dana);
  for (const person of [dana, facility])
    expect(await person.call(openThread, { body })).toMatchObject({
      id,
      applicationId: application.id,
      shift: { id: shift.id },
    });
});

test('a facility can write to a past applicant about any posting of its own, or none', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const dana = await aClinician(world);
  await aThread(facility, dana);
  const elsewhere = await postShift(await aFacility(world));

  for (const shiftId of [(await postShift(facility)).id, undefined, undefined])
    await facility.call(openThread, {
      body: { clinicianId: dana.id, shiftId },
    });

  expect(await threadIds(dana)).toHaveLength(3);
  expect(
    await facility.refusal(openThread, {
      body: { clinicianId: dana.id, shiftId: elsewhere.id },
    }),
  ).toMatchObject({ status: 404 });
});

test('threads run unread first, then by latest message, and unused ones go once their posting is over', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const dana = await aClinician(world);
  const open = () => aThread(facility, dana);
  const [unread, latest, older, unused] = [
    await open(),
    await open(),
    await open(),
    await open(),
  ];

  await say(facility, unread, 'Hello');
  await say(dana, older, 'Hello');
  await say(dana, latest, 'Hello');

  expect(await threadIds(dana)).toEqual([
    unread.id,
    latest.id,
    older.id,
    unused.id,
  ]);
  expect(await facility.call(chatRoutes.countUnreadThreads)).toEqual({
    count: 2,
  });
  await world.advance({ days: 8 });
  expect(await threadIds(facility)).toContain(unused.id);
  await world.advance({ days: 8 });
  expect(await threadIds(facility)).toEqual([latest.id, older.id, unread.id]);
});

test("other people's threads are not found", async ({ world }) => {
  const thread = await aThread(await aFacility(world), await aClinician(world));

  for (const outsider of [
    await aClinician(world),
    await aFacility(world),
    await world.signIn('facility'),
  ]) {
    for (const route of [chatRoutes.getThread, chatRoutes.listMessages])
      expect(await outsider.refusal(route, { params: thread })).toMatchObject({
        status: 404,
      });
    expect(
      await outsider.refusal(chatRoutes.markThreadRead, {
        params: thread,
        body: { through: 1 },
      }),
    ).toMatchObject({ status: 404 });
    const socket = await outsider.openSocket();
    socket.send('message.send', { threadId: thread.id, body: 'Hello' });
    expect(await socket.next('refused')).toMatchObject({ code: 'not_found' });
  }
});

test('a revoked account cannot write, and a deleted one cannot be written to', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const dana = await aClinician(world);
  const thread = await aThread(facility, dana);
  await say(facility, thread, 'Hello');
  async function refusalFor(sender: Person) {
    const socket = await sender.openSocket();
    socket.send('message.send', { threadId: thread.id, body: 'Hello?' });
    return (await socket.next('refused')).code;
  }

  await decideOn(facility, 'revoke', 'Not a real facility');
  expect(await refusalFor(facility)).toBe('chat_needs_verification');

  await facility.call(accountRoutes.deleteAccount);
  expect(await refusalFor(dana)).toBe('chat_account_gone');
  expect(
    (await dana.call(chatRoutes.listMessages, { params: thread })).items,
  ).toMatchObject([{ body: null }]);
});

test('a rejected new name leaves chat open, and resubmitting after a revocation does not reopen it', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const thread = await aThread(facility, await aClinician(world));
  const submitAs = (name: string) =>
    facility.call(facilityRoutes.saveFacility, {
      body: { ...facilityDetails, name },
    });
  const blocked = async () =>
    (await facility.call(chatRoutes.getThread, { params: thread })).blocked;

  await submitAs('Cedar Bned');
  await decideOn(facility, 'reject', 'Check the spelling');
  expect(await blocked()).toBeNull();

  await decideOn(facility, 'revoke', 'Not a real facility');
  await submitAs('Cedar Bend');
  expect(await blocked()).toBe('chat_needs_verification');

  await decideOn(facility, 'approve');
  expect(await blocked()).toBeNull();
});
