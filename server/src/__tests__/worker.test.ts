import { notificationRoutes } from '@mendshift/contract/notifications';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '#test';

const patiently = { timeout: 20_000 };

test('a server goes on running jobs after losing its connection while marking one done', async ({
  world,
}) => {
  const pat = await world.signIn('clinician');
  const expectTestToArrive = async () => {
    await pat.call(notificationRoutes.sendTest);
    await expect.poll(() => pat.takeEmails(), patiently).toHaveLength(1);
  };
  await world.server.work();

  await sql`
    create function hang_up() returns trigger language plpgsql
      as 'begin perform pg_terminate_backend(pg_backend_pid()); return old; end';
    create trigger hang_up before delete on graphile_worker._private_jobs for each row execute function hang_up()`.execute(
    world.db,
  );
  try {
    await expectTestToArrive();
    await expect
      .poll(() => world.logLines.join(), patiently)
      .toContain('restarting the job worker');
  } finally {
    await sql`drop function hang_up cascade`.execute(world.db);
  }

  // The first may go with the new worker's start. The second needs it to hear a wake-up.
  await expectTestToArrive();
  await expectTestToArrive();
});
