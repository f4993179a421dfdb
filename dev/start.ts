import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import { expoEnv } from '../scripts/expo';
import { runCommand } from '../server/src/platform/run-command';
import { databaseExists } from './database';
import { demoLogins } from './demo/logins';
import { devDatabase, remakeDevDatabase } from './demo/remake';
import { startMailbox } from './mailbox';
import { ports } from './ports';

function printGuide(): void {
  const network = Object.values(networkInterfaces())
    .flat()
    .find((face) => face?.family === 'IPv4' && !face.internal);
  console.log(`
Mendshift is starting. Ctrl-C stops it all.

  App in a browser   http://localhost:${ports.app}
  App in Expo Go     exp://${network?.address ?? 'localhost'}:${ports.app}
  API                http://localhost:${ports.server}/api/openapi.json
  Mailbox            http://localhost:${ports.mailbox}
  Clock and pushes   http://localhost:${ports.controls}

Demo logins. Each code is printed here as it is mailed.

${demoLogins.map(({ email, about }) => `  ${email.padEnd(26)}${about}`).join('\n')}
`);
}

await runCommand(async () => {
  if (!(await databaseExists(devDatabase))) await remakeDevDatabase();
  const mailbox = await startMailbox();
  printGuide();

  const { result } = concurrently(
    [
      {
        name: 'server',
        command: 'tsx watch --clear-screen=false dev/server.ts',
      },
      {
        name: 'app',
        command: `expo start --port ${ports.app}`,
        cwd: 'dev/app',
        env: expoEnv,
      },
    ],
    { killOthersOn: ['success', 'failure'], prefixColors: ['blue', 'yellow'] },
  );
  await result.catch(() => (process.exitCode = 1));
  await mailbox.stop();
});
