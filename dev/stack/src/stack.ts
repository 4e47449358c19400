import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { startServer } from '@liftbar/server/server';
import { settingsSchema } from '@liftbar/server/settings';
import { startMailCatcher } from '@liftbar/stand-ins/mail-catcher';
import { localSettings } from '@liftbar/stand-ins/server-process';
import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { pino } from 'pino';
import { openModuleYard } from './module-yard';
import { panelRoutes } from './panel-routes';
import { radioRoutes } from './radio-routes';

// The panel shows sign-in codes, so no other site's name may lead here.
const onlyLocalNames: RequestHandler = ({ hostname }, response, next) =>
  ['localhost', '127.0.0.1'].includes(hostname)
    ? next()
    : response.sendStatus(403);

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** The real server, a mail catcher and the modules, behind one loopback address. */
export async function startStack(databaseUrl: string, port: number) {
  const front = express();
  const http = createServer(front);
  await once(http.listen(port, '127.0.0.1'), 'listening');
  const mail = await startMailCatcher();
  const server = await startServer(
    settingsSchema.parse(localSettings(databaseUrl, mail.url)),
    pino({ level: 'warn' })
  );
  const yard = await openModuleYard(databaseUrl);
  front
    .use(onlyLocalNames)
    .use(
      '/api',
      createProxyMiddleware({ target: `http://127.0.0.1:${server.port}` })
    )
    .use('/dev/radio', radioRoutes(yard))
    .use('/dev/panel', panelRoutes(server.context.db, yard, mail));

  return {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    /** The caller adds the app's pages. */
    front,
    mail,
    yard,
    async stop() {
      http.close().closeAllConnections();
      await server.stop();
      await mail.stop();
    },
  };
}
