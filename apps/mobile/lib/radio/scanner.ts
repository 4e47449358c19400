import {
  RadioError,
  type GateTransport,
  type RadioFault,
  type Sighting,
} from '@liftbar/protocol';
import { createStore } from 'zustand/vanilla';
import { createSightings } from './sightings';

const FIND_MS = 8_000;
const TICK_MS = 1_000;
// Android allows five starts in 30 s, so a change of screen must not cost one.
const LINGER_MS = 2_000;
const RETRY_MS = 3_000;
// Android silences a scan that has run for 10 minutes.
const RENEW_TICKS = 300;
const SETTLE_TICKS = 2;

interface ScannerState {
  nearby: Record<string, Sighting>;
  /** The scan has run long enough for silence to mean "out of range". */
  settled: boolean;
  fault: RadioFault | null;
}

export type Scanner = ReturnType<typeof createScanner>;

/** The one scan that all screens and taps share. */
export function createScanner(transport: GateTransport) {
  const store = createStore<ScannerState>(() => ({
    nearby: {},
    settled: false,
    fault: null,
  }));
  const sightings = createSightings((nearby) => store.setState({ nearby }));
  const claims = { hold: 0, pause: 0 };
  let allowed = false;
  let stopScan: (() => void) | undefined;

  function claim(kind: keyof typeof claims) {
    const add = (count: number) => {
      claims[kind] += count;
      reconcile();
    };
    add(1);
    return () => add(-1);
  }

  function start() {
    let ticks = 0;
    const timer = setInterval(() => {
      ticks += 1;
      sightings.age();
      if (ticks === SETTLE_TICKS)
        store.setState({ settled: true, fault: null });
      if (ticks === RENEW_TICKS) claim('pause')();
    }, TICK_MS);
    const stop = transport.scan(sightings.note, ({ fault }) => {
      sightings.clear();
      store.setState({ fault, settled: false });
      setTimeout(claim('pause'), RETRY_MS);
    });
    return () => {
      clearInterval(timer);
      stop();
    };
  }

  function reconcile() {
    const wanted = allowed && claims.hold > 0;
    if (wanted && claims.pause === 0) {
      stopScan ??= start();
      return;
    }
    stopScan?.();
    stopScan = undefined;
    if (wanted) return;
    sightings.clear();
    store.setState({ settled: false, fault: null });
  }

  function hold() {
    const release = claim('hold');
    return () => void setTimeout(release, LINGER_MS);
  }

  /** While Android refuses to scan, a unit seen earlier is still worth a try. */
  function reachable(moduleId: string) {
    const { nearby, fault } = store.getState();
    return (
      nearby[moduleId] ??
      (fault === 'scanRefused' ? sightings.lastKnown(moduleId) : undefined)
    );
  }

  const awaitSighting = (moduleId: string) =>
    new Promise<Sighting | undefined>((resolve) => {
      const release = hold();
      const timer = setTimeout(finish, FIND_MS);
      const unsubscribe = store.subscribe(
        () => reachable(moduleId) && finish()
      );
      function finish() {
        clearTimeout(timer);
        unsubscribe();
        release();
        resolve(reachable(moduleId));
      }
    });

  return {
    store,
    /** Scans until the returned function is called. */
    hold,
    /** Keeps the scan stopped until the returned function is called. */
    pause: () => claim('pause'),

    /** Scanning needs Bluetooth ready and the app in front. */
    allow(isAllowed: boolean) {
      allowed = isAllowed;
      reconcile();
    },

    /** A fresh sighting, else one within 8 s. Fails if it could not look. */
    async find(moduleId: string) {
      const sighting = reachable(moduleId) ?? (await awaitSighting(moduleId));
      const fault = allowed ? store.getState().fault : 'unavailable';
      if (!sighting && fault) throw new RadioError(fault);
      return sighting;
    },
  };
}
