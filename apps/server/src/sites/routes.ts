import { newSiteSchema } from '@liftbar/types';
import { Router } from 'express';
import { callerOf } from '../auth/caller';
import type { Context } from '../context';
import { jsonBody, parseInput } from '../http/input';
import { createSite, deleteSite } from './lifecycle';
import { createSiteLister } from './list';
import { changeSite, visitOf } from './scope';

export function siteRoutes(context: Context) {
  const listSites = createSiteLister(context);
  return Router()
    .get('/', async (_request, response) => {
      response.json({ sites: await listSites(callerOf(response).accountId) });
    })
    .post('/', jsonBody, async (request, response) => {
      const fields = parseInput(newSiteSchema, request.body);
      response
        .status(201)
        .json(await createSite(context, callerOf(response).accountId, fields));
    })
    .delete('/:id', async (request, response) => {
      await changeSite(context, visitOf(request, response), deleteSite);
      response.sendStatus(204);
    });
}
