import { pino } from 'pino';
import { runCommand } from './command';
import { startServer } from './server';
import { readSettings, settingsSchema } from './settings';

runCommand(async () => {
  const log = pino();
  const server = await startServer(
    readSettings(settingsSchema, process.env),
    log
  );
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      log.info({ signal }, 'stopping');
      void server.stop().finally(() => process.exit());
    });
  }
  log.info({ port: server.port }, 'listening');
});
