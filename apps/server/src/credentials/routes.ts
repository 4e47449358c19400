import { Router } from 'express';
import { callerOf } from '../auth/caller';
import type { Context } from '../context';
import { createIssuer } from './issue';

export function credentialRoutes(context: Context) {
  const issueCredentials = createIssuer(context);
  return Router().post('/refresh', async (_request, response) => {
    response.json(await issueCredentials(callerOf(response).accountId));
  });
}
