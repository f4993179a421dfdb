import { createServer } from '../server/src/app';
import { migrate } from '../server/src/platform/db/migrate';
import { createLog } from '../server/src/platform/log';
import { runCommand, stopSignal } from '../server/src/platform/run-command';
import { readSettings } from '../server/src/platform/settings';
import { startControls } from './controls/serve';
import { MovableClock } from './controls/movable-clock';
import { databaseUrl } from './database';
import { devDatabase } from './demo/remake';
import { ports } from './ports';
import { startPushGateway, type GatewayPush } from './stand-ins/push-gateway';
import { startPushRelay } from './stand-ins/push-relay';

await runCommand(async () => {
  const pushes: GatewayPush[] = [];
  const relay = startPushRelay(ports.pushRelay);
  const gateway = await startPushGateway((push) => {
    pushes.push(push);
    relay.deliver(push);
  });
  const settings = readSettings({
    DATABASE_URL: databaseUrl(devDatabase),
    SMTP_URL: `smtp://127.0.0.1:${ports.smtp}?ignoreTLS=true`,
    MAIL_FROM: 'Mendshift <hello@mendshift.test>',
    PUBLIC_URL: `http://localhost:${ports.app}`,
    PUSH_GATEWAY_URL: gateway.url,
    PORT: String(ports.server),
  });
  const log = createLog('warn');
  const clock = new MovableClock();

  await migrate(settings.databaseUrl, log);
  const server = await createServer({ settings, clock, log });
  await clock.restore(server.services.db);
  const controls = await startControls(server, clock, pushes);
  await server.work();
  await server.listen();

  await stopSignal();
  await controls.close();
  await server.stop();
  await gateway.close();
  relay.close();
});
