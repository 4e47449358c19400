import { eventQuerySchema, eventUploadSchema } from '@liftbar/types';
import { Router } from 'express';
import { callerOf } from '../auth/caller';
import type { Context } from '../context';
import { jsonBody, parseInput } from '../http/input';
import { listEvents } from './list';
import { uploadEvents } from './upload';

export const eventRoutes = (context: Context) =>
  Router()
    .get('/', async (request, response) => {
      const query = parseInput(eventQuerySchema, request.query);
      response.json(
        await listEvents(context, callerOf(response).accountId, query)
      );
    })
    .post('/', jsonBody, async (request, response) => {
      const { events } = parseInput(eventUploadSchema, request.body);
      response.json(
        await uploadEvents(context, callerOf(response).accountId, events)
      );
    });
