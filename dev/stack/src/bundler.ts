import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { REPOSITORY } from '@liftbar/stand-ins/server-process';

export const WEB_PROJECT = join(REPOSITORY, 'dev/web');

export const runExpo = (...args: string[]) =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: WEB_PROJECT,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

async function freePort() {
  const probe = createServer();
  await once(probe.listen(0, 'localhost'), 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Expo's development server for the browser entry point. */
export async function startBundler() {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const child = runExpo('start', '--localhost', '--port', String(port));

  /** Builds the bundle once, so that the first page does not have to wait. */
  async function warmUp(): Promise<void> {
    const page = await fetch(url).then(
      (answer) => answer.text(),
      () => ''
    );
    const script = page.match(/<script src="([^"]+)"/)?.[1];
    if (!script) return sleep(300).then(warmUp);
    await (await fetch(url + script.replaceAll('&amp;', '&'))).arrayBuffer();
  }
  return { url, child, warmUp };
}
