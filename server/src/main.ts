import { fileURLToPath } from 'node:url';
import { systemClock } from '#platform/clock';
import { migrate } from '#platform/db/migrate';
import { createLog } from '#platform/log';
import { runCommand, stopSignal } from '#platform/run-command';
import { readSettings } from '#platform/settings';
import { createServer } from './app';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const log = createLog('info');
  const webRoot = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

  await migrate(settings.databaseUrl, log);
  const server = await createServer({
    settings,
    clock: systemClock,
    log,
    webRoot,
  });
  await server.work();
  await server.listen();

  log.info({ signal: await stopSignal() }, 'stopping');
  await server.stop();
});
