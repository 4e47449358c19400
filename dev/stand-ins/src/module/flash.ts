import type { ModuleSettings } from '@liftbar/protocol';

/** What a module keeps across a restart. Plain JSON. */
export interface Flash {
  /** Hex. Pending until `claimed`. */
  gateKey: string | null;
  claimed: boolean;
  settings: ModuleSettings;
  recentTaps: string[];
  wrongCodes: number;
  /** In the seconds of the time source, which no command can set. */
  lockedUntil: number;
  /** How many seconds the module's clock is ahead of its time source. */
  clockOffset: number;
}

export const unpaired = () => ({
  gateKey: null,
  claimed: false,
  recentTaps: [],
  settings: {
    revision: 0,
    keyVersion: 0,
    minKeyVersion: 0,
    pulseMs: 500,
    autoCloseSec: 0,
    bars: [],
  },
});

export const factoryFlash = (): Flash => ({
  ...unpaired(),
  wrongCodes: 0,
  lockedUntil: 0,
  clockOffset: 0,
});
