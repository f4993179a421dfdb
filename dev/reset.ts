import { runCommand } from '../server/src/platform/run-command';
import { remakeDevDatabase } from './demo/remake';

await runCommand(remakeDevDatabase);
