import { authRoutes } from '@mendshift/contract/auth';
import { chatRoutes } from '@mendshift/contract/chat';
import { expect } from 'vitest';
import { test } from '#test';
import { aThread, say } from '#test/scenarios/chat';
import { aClinician, aFacility } from '#test/scenarios/people';

test("messages count against their sender's rate limit, on whichever socket", async ({
  world,
}) => {
  const [cedar, dana] = [await aFacility(world), await aClinician(world)];
  const thread = await aThread(cedar, dana);
  await world.restart({ requestsPerMinute: 2 });
  await say(dana, thread, 'One', 'Two');

  const socket = await dana.openSocket();
  const clientId = crypto.randomUUID();
  socket.send('message.send', { threadId: thread.id, body: 'Three', clientId });

  expect(await socket.next('refused')).toMatchObject({
    code: 'too_many_requests',
    clientId,
  });
  expect((await dana.attempt(authRoutes.getMe)).status).toBe(429);
  const { items } = await cedar.call(chatRoutes.listMessages, {
    params: { id: thread.id },
    query: {},
  });
  expect(items).toHaveLength(2);
});
