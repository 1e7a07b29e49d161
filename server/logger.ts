import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const MAIL_ADDRESS = /[^\s<>/@]{1,64}@[^\s<>]+/g;

/** Errors from pg and SMTP carry rows and recipients, so only these fields are written. */
function describeError(error: unknown): object {
  const { code, stack = String(error) } = Object(error) as Partial<NodeJS.ErrnoException>;
  return { code, stack: stack.replace(MAIL_ADDRESS, '[address]') };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
