import { expect, test } from '@jest/globals';
import { authRoutes } from '@mendshift/contract/auth';
import { createFakeServer, openApp } from '#test';

test('boot', async () => {
  const server = createFakeServer();
  await openApp({ server });
  expect(server.requests(authRoutes.getMe)).toHaveLength(1);
});
