import { sql } from 'drizzle-orm';
import express from 'express';
import helmet from 'helmet';
import { identifyCaller, requireCaller } from './auth/caller';
import { authRoutes } from './auth/routes';
import type { Context } from './context';
import { credentialRoutes } from './credentials/routes';
import { eventRoutes } from './events/routes';
import { gateRoutes } from './gates/routes';
import { answerErrors, notFound } from './http/errors';
import { logRequests } from './http/request-log';
import { throttleRequests } from './http/throttle';
import { importRoutes } from './import/routes';
import { memberRoutes } from './members/routes';
import { siteRoutes } from './sites/routes';

export function createApp(
  context: Context,
  proxies: number,
  sendInvitations: () => void
) {
  return express()
    .set('trust proxy', proxies)
    .disable('etag')
    .use(logRequests(context.log), helmet(), (_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      next();
    })
    .use(identifyCaller(context), throttleRequests())
    .get('/health', async (_request, response) => {
      await context.db.execute(sql`select 1`);
      response.json({ status: 'ok' });
    })
    .use('/auth', authRoutes(context))
    .use('/credentials', requireCaller, credentialRoutes(context))
    .use('/events', requireCaller, eventRoutes(context))
    .use('/gates', requireCaller, gateRoutes(context))
    .use(
      '/sites',
      requireCaller,
      siteRoutes(context),
      memberRoutes(context, sendInvitations),
      importRoutes(context, sendInvitations)
    )
    .use(() => notFound())
    .use(answerErrors(context.log));
}
