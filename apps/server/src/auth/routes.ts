import { codeRequestSchema, signInRequestSchema } from '@liftbar/types';
import { Router } from 'express';
import type { Context } from '../context';
import { jsonBody, parseInput } from '../http/input';
import { callerOf } from './caller';
import { createSignInCodes } from './codes';
import { endSession, startSession } from './sessions';

export function authRoutes(context: Context) {
  const codes = createSignInCodes(context);
  return Router()
    .post('/code', jsonBody, async (request, response) => {
      const { email } = parseInput(codeRequestSchema, request.body);
      await codes.send(email, String(request.ip));
      response.sendStatus(204);
    })
    .post('/session', jsonBody, async (request, response) => {
      const attempt = parseInput(signInRequestSchema, request.body);
      await codes.redeem(attempt);
      response.json(await startSession(context, attempt.email));
    })
    .delete('/session', async (_request, response) => {
      await endSession(context, callerOf(response));
      response.sendStatus(204);
    });
}
