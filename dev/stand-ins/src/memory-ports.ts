import { randomBytes } from 'node:crypto';

function memoryStore(accepts = (_key: string, _value: string) => true) {
  const entries = new Map<string, string>();
  return {
    entries,
    get: async (key: string) => entries.get(key) ?? null,
    async set(key: string, value: string) {
      if (!accepts(key, value)) throw new Error(`The store refuses ${key}`);
      entries.set(key, value);
    },
    remove: async (key: string) => void entries.delete(key),
    keys: async () => [...entries.keys()],
  };
}

/** A phone's two stores. The secure one has SecureStore's limits. */
export const createMemoryDisk = () => ({
  storage: memoryStore(),
  secrets: memoryStore(
    (key, value) => /^[\w.-]+$/.test(key) && Buffer.byteLength(value) <= 2048
  ),
});

/** The ports of a phone that is online, in front, with Bluetooth on. */
export const createMemoryPorts = (disk = createMemoryDisk()) => ({
  ...disk,
  bluetooth: {
    needsLocation: false,
    watch: (listener: (status: 'ready') => void) => listener('ready'),
    fix: async () => {},
  },
  files: { share: async () => {}, pick: async () => null, watchIncoming() {} },
  watchOnline: (listener: (online: boolean) => void) => listener(true),
  watchForeground: (listener: (foreground: boolean) => void) => listener(true),
  now: () => Date.now(),
  random: (length: number) => new Uint8Array(randomBytes(length)),
  haptic() {},
});
