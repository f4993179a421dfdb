import { email } from '@mendshift/contract/core';
import { findOrAddUser } from '#features/auth/users';
import { systemClock } from '#platform/clock';
import { createDb, openPool } from '#platform/db/connect';
import { migrate } from '#platform/db/migrate';
import { transact } from '#platform/db/transact';
import { createLog } from '#platform/log';
import { runCommand, SetupError } from '#platform/run-command';
import { readSettings } from '#platform/settings';

await runCommand(async () => {
  const [action, typedAddress] = process.argv.slice(2);
  const address = email.safeParse(typedAddress).data;
  if (action !== 'add' || !address)
    throw new SetupError('Usage: npm run admin -- add EMAIL');

  const { databaseUrl } = readSettings(process.env);
  const log = createLog('warn');
  await migrate(databaseUrl, log);
  const db = createDb(openPool(databaseUrl, log));
  const { role } = await transact({ db, clock: systemClock }, (tx) =>
    findOrAddUser(tx, { email: address, role: 'admin' }),
  ).finally(() => db.destroy());

  if (role !== 'admin')
    throw new SetupError(
      `${address} already has a ${role} account. Use another address.`,
    );
  process.stdout.write(
    `${address} is a verifier, and signs in with an emailed code.\n`,
  );
});
