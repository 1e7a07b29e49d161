import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** One line per request, with no header, query, body or IP address. */
export function logRequests(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const status = response.statusCode;
      // Every open app polls every few seconds, which would drown the rest.
      const routine = status === 200 && (path === '/sync/pull' || path === '/health');
      const ms = Math.round(performance.now() - startedAt);
      logger[routine ? 'debug' : 'info']({ method, path, status, ms }, 'Request');
    });
    next();
  };
}
