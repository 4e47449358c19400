import { isOutage } from '@liftbar/db';
import { t } from '@liftbar/i18n';
import { Refusal, type ErrorBody } from '@liftbar/types';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { describeError } from '../describe-error';
import { TooManyAttempts } from '../limits';

export function notFound(): never {
  throw new Refusal('not_found', t('refusal.notFound'));
}

function toRefusal(error: unknown, log: Logger) {
  if (error instanceof Refusal) return error;
  if (error instanceof URIError)
    return new Refusal('invalid', t('invalid.path'), 'path');
  log.error({ error: describeError(error) }, 'request failed');
  return isOutage(error)
    ? new Refusal('unavailable', t('refusal.databaseAway'))
    : new Refusal('internal', t('refusal.unexpected'));
}

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (error, _request, response, _next) => {
    const { status, code, message, field } = toRefusal(error, log);
    if (error instanceof TooManyAttempts)
      response.setHeader('Retry-After', error.waitSeconds);
    response.status(status).json({
      error: field
        ? { code, message: `${field}: ${message}`, field, reason: message }
        : { code, message },
    } satisfies ErrorBody);
  };
