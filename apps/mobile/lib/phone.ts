import { createStore } from 'zustand/vanilla';
import type { BluetoothStatus, ListFile, Ports } from './ports';
import { createVisitor } from './radio/links';
import { createScanner } from './radio/scanner';
import { chunkedStore } from './storage/chunked-store';
import { createRecords, withStorageDeadline } from './storage/records';

interface PhoneState {
  /** The system's hint. A captive portal still counts as online. */
  online: boolean;
  foreground: boolean;
  bluetooth: BluetoothStatus;
  /** A member list on its way to the import preview. It outlasts sign-in. */
  pendingImport: { file: ListFile; siteId?: string } | null;
}

export type Phone = ReturnType<typeof createPhone>;

/** The ports, with what is built on them whoever is signed in. */
export function createPhone(ports: Ports) {
  const store = createStore<PhoneState>(() => ({
    online: true,
    foreground: false,
    bluetooth: 'checking',
    pendingImport: null,
  }));
  const scanner = createScanner(ports.transport);
  let watchesBluetooth = false;

  store.subscribe(({ foreground, bluetooth }) =>
    scanner.allow(foreground && bluetooth === 'ready')
  );
  ports.watchOnline((online) => store.setState({ online }));
  ports.watchForeground((foreground) => store.setState({ foreground }));
  ports.files.watchIncoming((file) =>
    store.setState({ pendingImport: { file } })
  );

  return {
    ...ports,
    store,
    scanner,
    visit: createVisitor(ports.transport, scanner),
    records: createRecords(ports.storage),
    secretRecords: createRecords(chunkedStore(ports.secrets)),

    async keysUnder(prefix: string) {
      const keys = await withStorageDeadline(ports.storage.keys());
      return keys.filter((key) => key.startsWith(prefix));
    },

    watchBluetooth() {
      if (watchesBluetooth) return;
      watchesBluetooth = true;
      ports.bluetooth.watch((bluetooth) => store.setState({ bluetooth }));
    },
  };
}
