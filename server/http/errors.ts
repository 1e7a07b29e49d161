import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isOutage } from '../database';
import { Refusal } from '../refusal';

export function notFound(): never {
  throw new Refusal('not_found', 'There is nothing at this address.');
}

function toRefusal(error: unknown, logger: Logger): Refusal {
  if (error instanceof Refusal) return error;

  // Express marks the client's faults with a status. Its messages quote the body, so they stay out.
  const { status = 500 } = Object(error) as { status?: number };
  if (status === 413) return new Refusal('too_large', 'The request is too large.');
  if (status < 500) return new Refusal('invalid_request', 'The request could not be read.');

  logger.error({ err: error }, 'A request failed');
  return isOutage(error)
    ? new Refusal('database_unavailable', 'The server cannot reach its database. Try again soon.')
    : new Refusal('internal', 'Something went wrong on the server.');
}

export function answerErrors(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, body, retryAfterMs } = toRefusal(error, logger);
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (retryAfterMs) response.set('Retry-After', String(Math.ceil(retryAfterMs / 1000)));
    response.status(status).json(body);
  };
}
