import type { RequestHandler } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { spend } from '../limits';

const REQUESTS_PER_MINUTE = 1200;

/** Counted by each copy for itself, so that it costs no database write. */
export function throttleRequests(): RequestHandler {
  const limiter = new RateLimiterMemory({
    points: REQUESTS_PER_MINUTE,
    duration: 60,
  });
  return async (request, response, next) => {
    await spend(
      limiter,
      response.locals.caller?.accountId ?? String(request.ip)
    );
    next();
  };
}
