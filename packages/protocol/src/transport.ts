import type { Advertisement } from './advertisement';

export interface Sighting extends Advertisement {
  /** This phone's handle for the unit. It differs between phones. */
  deviceId: string;
  rssi: number | null;
}

export type RadioFault =
  /** The link never came up, perhaps because another phone has the unit. */
  | 'unreachable'
  /** The link came up and went away. */
  | 'dropped'
  | 'timeout'
  /** Bluetooth is off, denied or missing. */
  | 'unavailable'
  /** The system will not scan right now. */
  | 'scanRefused'
  | 'locationOff';

export class RadioError extends Error {
  constructor(
    readonly fault: RadioFault,
    options?: ErrorOptions
  ) {
    super(`Radio fault: ${fault}`, options);
  }
}

/** One connection. Run one operation at a time; each fails with RadioError. */
export interface GateLink {
  readNonce(): Promise<Uint8Array>;
  writeFrame(frame: Uint8Array): Promise<void>;
  readResult(): Promise<Uint8Array>;
}

/** The radio. It sets no deadlines and makes no retries: its callers do. */
export interface GateTransport {
  /** One scan at a time. It runs until stopped, or until it reports an error. */
  scan(
    onSighting: (sighting: Sighting) => void,
    onError: (error: RadioError) => void
  ): () => void;
  connect(deviceId: string): Promise<GateLink>;
  /** Ends a link or an attempt at one. Never fails. */
  disconnect(deviceId: string): Promise<void>;
}
