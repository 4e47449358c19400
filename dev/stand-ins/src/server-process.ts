import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

export const REPOSITORY = join(__dirname, '../../..');

/** Settings for a server that is not in production. */
export const localSettings = (databaseUrl: string, smtpUrl: string) => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'Liftbar <gates@liftbar.example>',
  SERVER_KEY: Buffer.alloc(32, 'not a secret').toString('base64'),
  HOST: '127.0.0.1',
  PORT: '0',
});

/** Runs a server's entry file as a process of its own, until it listens. */
export async function spawnServer(
  settings: Record<string, string>,
  { entry = 'apps/server/src/main.ts', onLog = (_line: string) => {} } = {}
) {
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    cwd: REPOSITORY,
    env: { ...process.env, ...settings },
  });
  const exited = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      onLog(line);
      if (line.includes('"listening"')) resolve(JSON.parse(line).port);
    });
    void text(child.stderr).then((message) => reject(new Error(message)));
  });
  return {
    pid: child.pid,
    url: `http://127.0.0.1:${port}`,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
