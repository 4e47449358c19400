import { RadioError, type GateLink } from '@liftbar/protocol';
import { createFakeTransport } from '@liftbar/stand-ins/fake-transport';
import express, { Router, type ErrorRequestHandler } from 'express';
import type { ModuleYard } from './module-yard';

const reportFault: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof RadioError) response.json({ fault: error.fault });
  else next(error);
};

/** Carries a browser window's radio steps to the simulated modules. */
export function radioRoutes(yard: ModuleYard) {
  const air = createFakeTransport(() => yard.units);
  const holders = new Map<string, { phone: string; link: GateLink }>();

  function linkOf({ phone, unit }: { phone: string; unit: string }) {
    const holder = holders.get(unit);
    if (holder?.phone !== phone) throw new RadioError('dropped');
    return holder.link;
  }

  return Router()
    .use(express.json())
    .get('/sightings', (_request, response) => response.json(air.sightings()))
    .post(
      '/:phone/:unit/connect',
      async ({ params: { phone, unit } }, response) => {
        holders.set(unit, { phone, link: await air.connect(unit) });
        response.json([]);
      }
    )
    .post('/:phone/:unit/nonce', async ({ params }, response) => {
      response.json([...(await linkOf(params).readNonce())]);
    })
    .post('/:phone/:unit/write', async ({ params, body }, response) => {
      await linkOf(params).writeFrame(Uint8Array.from(body));
      await yard.save(yard.find(params.unit));
      response.json([]);
    })
    .post('/:phone/:unit/result', async ({ params }, response) => {
      response.json([...(await linkOf(params).readResult())]);
    })
    .post('/:phone/:unit/disconnect', async ({ params }, response) => {
      linkOf(params);
      await air.disconnect(params.unit);
      response.json([]);
    })
    .use(reportFault);
}
