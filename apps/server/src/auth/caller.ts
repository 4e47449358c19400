import { t } from '@liftbar/i18n';
import { Refusal } from '@liftbar/types';
import type { RequestHandler, Response } from 'express';
import type { Context } from '../context';
import { createSessionFinder, type Caller } from './sessions';

declare module 'express-serve-static-core' {
  interface Locals {
    caller?: Caller;
  }
}

export function identifyCaller(context: Context): RequestHandler {
  const findSession = createSessionFinder(context);
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (token) response.locals.caller = await findSession(token);
    next();
  };
}

export function callerOf({ locals }: Response) {
  if (!locals.caller) throw new Refusal('unauthorized', t('refusal.signedOut'));
  return locals.caller;
}

/** Refuses strangers before their body is read. */
export const requireCaller: RequestHandler = (_request, response, next) => {
  callerOf(response);
  next();
};
