import { existsSync } from 'node:fs';

/** A reason why a command can't run, in words for whoever ran it. */
export class SetupError extends Error {}

/** Adds `.env` to the environment, which wins where both name a setting. */
export function loadEnvFile(): void {
  if (existsSync('.env')) process.loadEnvFile();
}

/** Runs an entry point. A setup error ends it with the message alone, and no stack. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  loadEnvFile();
  try {
    await command();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}

/** Resolves when the process is asked to stop. */
export function stopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
}
