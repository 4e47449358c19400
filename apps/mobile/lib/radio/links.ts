import {
  RadioError,
  type GateLink,
  type GateTransport,
  type RadioFault,
} from '@liftbar/protocol';
import { sleep, withDeadline } from '../async/deadline';
import { createTurns } from '../async/turns';
import type { Scanner } from './scanner';

const CONNECT_MS = 5_000;
// Enough for the longest frame at MTU 23 and the default priority.
const STEP_MS = 4_000;
const DISCONNECT_MS = 1_000;
const BUSY_PATIENCE_MS = 8_000;
// Some Android phones connect only once the scan has been stopped this long.
const QUIET_MS = 400;

export interface RadioFailure {
  kind: 'radio';
  fault: RadioFault | 'outOfRange';
}

/** `afterwards` runs on the same connection, once the caller has its result. */
type Work<Result> = (
  link: GateLink,
  afterwards: (errand: () => Promise<unknown>) => void
) => Promise<Result>;

class OutOfRange extends Error {}

const within = <Result>(ms: number, pending: Promise<Result>) =>
  withDeadline(pending, ms, () => new RadioError('timeout'));

const faultOf = (error: unknown) =>
  error instanceof RadioError ? error.fault : undefined;

const withDeadlines = (link: GateLink): GateLink => ({
  readNonce: () => within(STEP_MS, link.readNonce()),
  writeFrame: (frame) => within(STEP_MS, link.writeFrame(frame)),
  readResult: () => within(STEP_MS, link.readResult()),
});

/**
 * Returns the one way to talk to a module: find it, connect, run the work, and
 * disconnect. When the link drops or stalls, the work runs once more.
 */
export function createVisitor(transport: GateTransport, scanner: Scanner) {
  const inTurn = createTurns();

  async function visit<Result>(
    moduleId: string,
    work: Work<Result>,
    deliver: (result: Result) => void
  ) {
    const sighting = await scanner.find(moduleId);
    if (!sighting) throw new OutOfRange();
    const { deviceId } = sighting;
    let resumeScan: (() => void) | undefined;

    const disconnect = () =>
      within(DISCONNECT_MS, transport.disconnect(deviceId)).catch(() => {});

    async function backOff() {
      await disconnect();
      resumeScan ??= scanner.pause();
      await sleep(QUIET_MS);
    }

    // A unit takes one phone at a time, so waiting for it is not the one retry.
    async function connect() {
      let patient = true;
      const timer = setTimeout(() => (patient = false), BUSY_PATIENCE_MS);
      try {
        for (;;) {
          try {
            return withDeadlines(
              await within(CONNECT_MS, transport.connect(deviceId))
            );
          } catch (error) {
            const fault = faultOf(error);
            if (!patient && fault === 'timeout') throw new OutOfRange();
            if (!patient || (fault !== 'timeout' && fault !== 'unreachable'))
              throw error;
            await backOff();
          }
        }
      } finally {
        clearTimeout(timer);
      }
    }

    async function attempt() {
      const errands: (() => Promise<unknown>)[] = [];
      deliver(await work(await connect(), (errand) => errands.push(errand)));
      for (const errand of errands) await errand().catch(() => {});
    }

    try {
      await attempt();
    } catch (error) {
      const fault = faultOf(error);
      if (fault !== 'dropped' && fault !== 'timeout') throw error;
      await backOff();
      await attempt();
    } finally {
      await disconnect();
      resumeScan?.();
    }
  }

  return <Result>(moduleId: string, work: Work<Result>) =>
    new Promise<Result | RadioFailure>((resolve, reject) => {
      inTurn(moduleId, () => visit(moduleId, work, resolve)).catch(
        (error: unknown) => {
          const fault =
            error instanceof OutOfRange ? 'outOfRange' : faultOf(error);
          if (fault) resolve({ kind: 'radio', fault });
          else reject(error);
        }
      );
    });
}
