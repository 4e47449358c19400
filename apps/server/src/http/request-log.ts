import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Leaves out headers, queries and bodies, where codes and tokens travel. */
export const logRequests =
  (log: Logger): RequestHandler =>
  ({ method, path }, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - start);
      log.info({ method, path, status: response.statusCode, ms }, 'request');
    });
    next();
  };
