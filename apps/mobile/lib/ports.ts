import type { ApiAuth, ApiClient } from '@liftbar/api-client';
import type { GateTransport, RandomBytes } from '@liftbar/protocol';

/** Reports the current value, then every change, for the life of the app. */
type Watch<Value> = (listener: (value: Value) => void) => void;

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export type BluetoothStatus =
  'checking' | 'ready' | 'off' | 'denied' | 'unsupported';

export interface BluetoothAccess {
  /** May raise the system's permission prompt, so it is called on first need. */
  watch: Watch<BluetoothStatus>;
  /** Whether this system ties scanning to the location permission. */
  needsLocation: boolean;
  /** Asks for the permission, or opens the page where the person can fix it. */
  fix(problem: 'off' | 'denied' | 'locationOff'): Promise<void>;
}

export interface ListFile {
  size(): number;
  read(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface Files {
  share(name: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
  pick(): Promise<ListFile | null>;
  /** Files that another app opens with this one, or shares into it. */
  watchIncoming: Watch<ListFile>;
}

/** All that the app needs from outside. The entry point hands it in. */
export interface Ports {
  createApi(auth?: ApiAuth): ApiClient;
  transport: GateTransport;
  bluetooth: BluetoothAccess;
  storage: KeyValueStore & { keys(): Promise<readonly string[]> };
  /** Keys take letters, digits, `_`, `.` and `-`; values stay under 2 KB. */
  secrets: KeyValueStore;
  files: Files;
  watchOnline: Watch<boolean>;
  watchForeground: Watch<boolean>;
  /** The phone's own clock, in Unix milliseconds. It may be wrong. */
  now(): number;
  random: RandomBytes;
  haptic(feel: 'success' | 'warning' | 'danger'): void;
}
