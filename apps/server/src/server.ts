import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gates, migrateDatabase, openDatabase } from '@liftbar/db';
import type { Logger } from 'pino';
import { createApp } from './app';
import type { Context } from './context';
import { describeError } from './describe-error';
import { isActiveGate } from './gates/rows';
import { clearOldRecords } from './jobs/housekeeping';
import { startJob } from './jobs/job';
import { createKeyring } from './keyring';
import { sendDueInvitations } from './mail/invitations';
import { createMailer } from './mail/mailer';
import type { Settings } from './settings';
import { MINUTE } from './time';

const GRACE_MS = 20_000;

async function checkServerKey({ db, keyring }: Context) {
  const [gate] = await db.select().from(gates).where(isActiveGate).limit(1);
  try {
    if (gate) keyring.gateKeyOf(gate);
  } catch {
    throw new Error(
      'SERVER_KEY is not the key that encrypted the gate keys in this database.'
    );
  }
}

async function finishOpenRequests(http: Server) {
  // A kept-alive connection goes idle only once its answer is out.
  const sweep = setInterval(() => http.closeIdleConnections(), 50);
  const giveUp = setTimeout(() => http.closeAllConnections(), GRACE_MS);
  await once(http.close(), 'close');
  clearInterval(sweep);
  clearTimeout(giveUp);
}

export async function startServer(
  settings: Settings,
  log: Logger,
  now = Date.now
) {
  await migrateDatabase(settings.DATABASE_URL).catch((cause: unknown) => {
    throw new Error(
      `Cannot prepare the database at DATABASE_URL: ${describeError(cause).message}`
    );
  });
  const context: Context = {
    db: openDatabase(settings.DATABASE_URL),
    keyring: createKeyring(settings.SERVER_KEY),
    mailer: createMailer(settings),
    log,
    now,
  };
  await checkServerKey(context);

  const outbox = startJob(context, sendDueInvitations, 15_000);
  const housekeeping = startJob(context, clearOldRecords, MINUTE);
  const http = createServer(
    { requestTimeout: 30_000 },
    createApp(context, settings.TRUST_PROXY, outbox.wake)
  );
  await once(http.listen(settings.PORT, settings.HOST), 'listening');

  async function stop() {
    await finishOpenRequests(http);
    await Promise.all([outbox.stop(), housekeeping.stop()]);
    context.mailer.close();
    await context.db.$client.end();
  }
  let stopped: Promise<void> | undefined;
  return {
    context,
    port: (http.address() as AddressInfo).port,
    stop: () => (stopped ??= stop()),
  };
}
