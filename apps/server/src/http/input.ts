import { t } from '@liftbar/i18n';
import { idSchema, Refusal } from '@liftbar/types';
import express, { type Request, type RequestHandler } from 'express';
import type { z } from 'zod';

const JSON_LIMIT = '128 KB';

export function parseInput<Input>(
  schema: z.ZodType<Input>,
  value: unknown,
  name = 'body'
) {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new Refusal(
    'invalid',
    issue?.message ?? '',
    issue?.path.join('.') || name
  );
}

export const idParam = (request: Request, name = 'id') =>
  parseInput(idSchema, request.params[name], name);

/** A body parser whose failures take the API's error form. */
export const readBody =
  (parser: RequestHandler, tooLarge: string): RequestHandler =>
  (request, response, next) =>
    parser(request, response, (error?: unknown) => {
      if (!error) return next();
      next(
        (error as { status?: number }).status === 413
          ? new Refusal('too_large', tooLarge)
          : new Refusal('invalid', t('refusal.badJson'), 'body')
      );
    });

export const jsonBody = readBody(
  express.json({ limit: JSON_LIMIT }),
  t('refusal.tooLarge', { limit: JSON_LIMIT })
);
