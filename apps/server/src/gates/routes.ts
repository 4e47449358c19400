import { sealTime, toSeconds } from '@liftbar/protocol';
import {
  gatePatchSchema,
  pairingProofSchema,
  pairingRequestSchema,
  timeRequestSchema,
} from '@liftbar/types';
import { Router, type Request, type Response } from 'express';
import { callerOf } from '../auth/caller';
import type { Context } from '../context';
import { idParam, jsonBody, parseInput } from '../http/input';
import { changeSite, viewSite } from '../sites/scope';
import { changeGate } from './change';
import { finishPairing, startPairing } from './pairing';
import { removeGate } from './removal';
import { requireGate, siteOfGate } from './scope';

export function gateRoutes(context: Context) {
  async function gateVisit(request: Request, response: Response) {
    const gateId = idParam(request);
    const { accountId } = callerOf(response);
    return { gateId, accountId, siteId: await siteOfGate(context, gateId) };
  }

  return Router()
    .post('/pairings', jsonBody, async (request, response) => {
      const fields = parseInput(pairingRequestSchema, request.body);
      const visit = {
        siteId: fields.siteId,
        accountId: callerOf(response).accountId,
      };
      response.json(
        await changeSite(context, visit, (scope) =>
          startPairing(context, scope, fields)
        )
      );
    })
    .post('/', jsonBody, async (request, response) => {
      const proof = parseInput(pairingProofSchema, request.body);
      response
        .status(201)
        .json(
          await finishPairing(context, callerOf(response).accountId, proof)
        );
    })
    .patch('/:id', jsonBody, async (request, response) => {
      const patch = parseInput(gatePatchSchema, request.body);
      const visit = await gateVisit(request, response);
      response.json(
        await changeSite(context, visit, (scope) =>
          changeGate(scope, visit.gateId, patch)
        )
      );
    })
    .delete('/:id', async (request, response) => {
      const visit = await gateVisit(request, response);
      await changeSite(context, visit, (scope) =>
        removeGate(scope, visit.gateId)
      );
      response.sendStatus(204);
    })
    .post('/:id/time', jsonBody, async (request, response) => {
      const { nonce } = parseInput(timeRequestSchema, request.body);
      const visit = await gateVisit(request, response);
      const gate = await requireGate(
        await viewSite(context, visit),
        visit.gateId,
        'open'
      );
      const sealed = sealTime(
        context.keyring.gateKeyOf(gate),
        Buffer.from(nonce, 'base64'),
        toSeconds(context.now())
      );
      response.json({ sealedTime: Buffer.from(sealed).toString('base64') });
    });
}
