import { randomBytes } from 'node:crypto';
import {
  encodeAdvertisement,
  toSeconds,
  type Grant,
  type RandomBytes,
} from '@liftbar/protocol';
import { startClock, type ModuleClock } from './module/clock';
import { acceptConnection, type ModuleConnection } from './module/connection';
import { factoryFlash, unpaired, type Flash } from './module/flash';

const TEST_COMPANY_ID = 0xffff;

export interface ModuleOptions {
  moduleId?: string;
  setupCode?: string;
  flash?: Partial<Flash>;
  /** True time, in milliseconds. */
  now?: () => number;
  random?: RandomBytes;
}

interface Pulse {
  tapId: string;
  grant: Grant;
  /** The module's own clock. */
  clock: number;
}

/** A unit that enforces docs/protocol.md on real bytes. */
export class SimulatedModule {
  readonly moduleId: string;
  readonly setupCode: string;
  readonly firmware = '1.0.0';
  readonly flash: Flash;
  readonly now: () => number;
  readonly random: RandomBytes;
  readonly pulses: (Pulse & { at: number })[] = [];
  clock: ModuleClock;
  framesReceived = 0;
  private connection?: ModuleConnection;

  constructor(options: ModuleOptions = {}) {
    this.moduleId = options.moduleId ?? randomBytes(5).toString('hex');
    this.setupCode = options.setupCode ?? '00420815';
    this.flash = { ...factoryFlash(), ...options.flash };
    this.now = options.now ?? (() => Date.now());
    this.random = options.random ?? randomBytes;
    this.clock = startClock(this.flash, () => toSeconds(this.now()));
  }

  /** The manufacturer field, or null while a phone is connected. */
  advertise() {
    if (this.connection?.isOpen()) return null;
    return encodeAdvertisement(TEST_COMPANY_ID, {
      moduleId: this.moduleId,
      claimed: this.flash.claimed,
    });
  }

  /** Null while another phone is connected. */
  connect(): ModuleConnection | null {
    if (this.connection?.isOpen()) return null;
    this.connection = acceptConnection(this);
    return this.connection;
  }

  pulse(cause: Pulse) {
    this.pulses.push({ ...cause, at: this.now() });
  }

  restart() {
    this.connection?.close();
    this.clock = startClock(this.flash, this.clock.source);
  }

  pressResetButton() {
    Object.assign(this.flash, unpaired());
  }
}
