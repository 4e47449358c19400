import { createHttpClient } from '@liftbar/api-client';
import type { Ports } from '@liftbar/mobile/lib/ports';
import { files } from './files';
import { radio } from './radio';
import { useSwitches, type Switches } from './switches';

const storeUnder = (prefix: string): Ports['storage'] => ({
  get: async (key) => sessionStorage.getItem(prefix + key),
  set: async (key, value) => sessionStorage.setItem(prefix + key, value),
  remove: async (key) => sessionStorage.removeItem(prefix + key),
  keys: async () =>
    Object.keys(sessionStorage)
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length)),
});

const watchSwitch =
  <Value>(read: (switches: Switches) => Value) =>
  (listener: (value: Value) => void) => {
    listener(read(useSwitches.getState()));
    useSwitches.subscribe((switches) => listener(read(switches)));
  };

async function fetchUnlessFlying(url: string, init: RequestInit) {
  if (useSwitches.getState().airplane)
    throw new TypeError('Airplane mode is on');
  return fetch(url, init);
}

export const ports: Ports = {
  createApi: (auth) =>
    createHttpClient({ baseUrl: '/api', auth, fetch: fetchUnlessFlying }),
  transport: radio,
  bluetooth: {
    needsLocation: false,
    watch: watchSwitch(({ bluetooth }) => bluetooth),
    // Stands in for a visit to the system's settings.
    fix: async () => void useSwitches.setState({ bluetooth: 'ready' }),
  },
  storage: storeUnder('storage:'),
  secrets: storeUnder('secret:'),
  files,
  watchOnline: watchSwitch(({ airplane }) => !airplane),
  watchForeground(listener) {
    listener(!document.hidden);
    document.addEventListener('visibilitychange', () =>
      listener(!document.hidden)
    );
  },
  now: () => Date.now(),
  random: (length) => crypto.getRandomValues(new Uint8Array(length)),
  haptic() {},
};
