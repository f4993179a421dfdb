import { authRoutes } from '@mendshift/contract/auth';
import { expect, vi } from 'vitest';
import { test } from '#test';

test('signals arrive again after a reconnection, with no warning from pg', async ({
  world,
  onTestFinished,
}) => {
  const warn = vi.spyOn(process, 'emitWarning');
  onTestFinished(() => warn.mockRestore());
  const pat = await world.signIn('clinician');
  const socket = await pat.openSocket();

  await world.dropDatabaseConnections();
  await socket.next('ready');
  const tablet = await world.signIn('clinician', { email: pat.user.email });
  await tablet.call(authRoutes.updateMe, { body: { language: 'es' } });

  expect((await socket.next('data.changed')).resources).toContain('account');
  expect(warn).not.toHaveBeenCalled();
});
