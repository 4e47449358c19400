import { createFakeSite } from '@liftbar/stand-ins/fake-site';
import { createFakeTransport } from '@liftbar/stand-ins/fake-transport';
import {
  createMemoryDisk,
  createMemoryPorts,
} from '@liftbar/stand-ins/memory-ports';
import { runtimeOf } from '../lib/session/runtime';

export const HOUR = 3_600_000;
export const inMs = (ms) => new Date(Date.now() + ms).toISOString();
export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

export function startFakeTime() {
  jest.useRealTimers();
  jest.useFakeTimers({ now: Date.parse('2030-06-01T12:00:00Z') });
}

/** Lets time pass until the promise settles. */
export async function settle(pending) {
  let settled = false;
  Promise.allSettled([pending]).then(() => (settled = true));
  await pass(0);
  for (let waited = 0; !settled; waited += 100) {
    if (waited > 120_000) throw new Error('It never settled');
    await pass(100);
  }
  return pending;
}

/** Once the app is killed, nothing that it still calls has any effect. */
const whileAlive = (life, port) =>
  Object.fromEntries(
    Object.keys(port).map((name) => [
      name,
      (...input) => {
        if (life.alive) return port[name](...input);
        return name === 'scan' ? () => {} : new Promise(() => {});
      },
    ])
  );

/** A member's phone at a site with one gate, signed in and with a credential. */
export async function arrive({
  member,
  site = createFakeSite(),
  transport,
} = {}) {
  const { server, units } = site;
  const nearby = [...units];
  const inviteEmail = `driver${server.members.length}@example.org`;
  let life = {};
  const world = {
    site,
    server,
    nearby,
    unit: units[0],
    gate: server.gates[0],
    member: server.addMember({ inviteEmail, ...member }),
    radio: transport ?? createFakeTransport(() => nearby),
    disk: createMemoryDisk(),
    clockError: 0,
    online: true,
    get app() {
      return world.runtime.store.getState().signedIn;
    },

    /** Kills the app and starts it again on the same storage. */
    async launch() {
      life.alive = false;
      world.runtime?.phone.store.setState({ foreground: false });
      const mine = (life = { alive: true });
      world.runtime = runtimeOf({
        ...createMemoryPorts({
          storage: whileAlive(mine, world.disk.storage),
          secrets: whileAlive(mine, world.disk.secrets),
        }),
        transport: whileAlive(mine, world.radio),
        createApi: (auth) => whileAlive(mine, server.createApi(auth)),
        watchOnline: (listener) => listener(world.online),
        now: () => Date.now() + world.clockError,
      });
      world.runtime.phone.watchBluetooth();
      await settle(world.runtime.ready());
    },
    signIn: (email = inviteEmail) =>
      settle(world.runtime.signIn({ email, code: '000000' })),
    setOnline(online) {
      world.online = online;
      server.failure = () => (online ? undefined : 'offline');
      world.runtime.phone.store.setState({ online });
      return pass(0);
    },
    tap: () => settle(world.app.opener.open(world.gate)),
  };
  await world.launch();
  await world.signIn();
  return world;
}
