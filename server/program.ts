import { existsSync } from 'node:fs';

/** An error in a few words. A refused connection to `localhost` has a code and no message. */
export function reasonOf(error: unknown): string {
  const { message, code } = Object(error) as Partial<NodeJS.ErrnoException>;
  return message || code || String(error);
}

/** Ends the process with a message for the operator, and no stack. */
export function exitWith(error: unknown): never {
  console.error(reasonOf(error));
  process.exit(1);
}

/** Runs an entry point with `.env` loaded. */
export function runProgram(main: () => Promise<void>): void {
  if (existsSync('.env')) process.loadEnvFile();
  main().catch(exitWith);
}

/** The listeners stay, since npm passes on a signal that the terminal has already sent. */
export function untilAskedToStop(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}
