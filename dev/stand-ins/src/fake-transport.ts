import {
  decodeAdvertisement,
  encodeStatus,
  RadioError,
  type GateTransport,
  type Sighting,
} from '@liftbar/protocol';
import type { ModuleConnection } from './module/connection';
import type { SimulatedModule } from './simulated-module';

/** `write` is the frame on its way; `ack` is after the module has acted. */
type Step = 'connect' | 'nonce' | 'write' | 'ack' | 'result';

/** What befalls one connection. With none, the module's own answer arrives. */
export type Mishap =
  | { fault: 'dropped' | 'timeout'; at: Step }
  | { forge: (result: Uint8Array) => Uint8Array };

export const denied: Mishap = { forge: () => encodeStatus('badSignature') };

/** A GateTransport with no delays, wired straight to simulated modules. */
export function createFakeTransport(inRange: () => SimulatedModule[]) {
  const mishaps: Mishap[] = [];
  const links = new Map<string, ModuleConnection>();

  const sightings = () =>
    inRange().flatMap((unit, index): Sighting[] => {
      const field = unit.advertise();
      const advertisement = field && decodeAdvertisement(field);
      return advertisement
        ? [
            {
              ...advertisement,
              deviceId: unit.moduleId,
              rssi: -52 - (index % 4) * 12,
            },
          ]
        : [];
    });

  const transport: GateTransport = {
    scan(onSighting) {
      const timer = setInterval(
        () => sightings().forEach((each) => onSighting(each)),
        100
      );
      return () => clearInterval(timer);
    },

    async connect(deviceId) {
      const unit = inRange().find(({ moduleId }) => moduleId === deviceId);
      if (!unit) throw new RadioError('timeout');
      const link = unit.connect();
      if (!link) throw new RadioError('unreachable');
      links.set(deviceId, link);
      const mishap = mishaps.shift();

      const pass = async (step: Step) => {
        const fault =
          mishap && 'at' in mishap && mishap.at === step && mishap.fault;
        if (fault === 'timeout') await new Promise(() => {});
        if (fault === 'dropped' || !inRange().includes(unit)) link.close();
        if (!link.isOpen()) throw new RadioError('dropped');
      };
      await pass('connect');
      return {
        readNonce: () => pass('nonce').then(link.readNonce),
        async writeFrame(frame) {
          await pass('write');
          link.writeFrame(frame);
          await pass('ack');
        },
        async readResult() {
          const result = await pass('result').then(link.readResult);
          return mishap && 'forge' in mishap ? mishap.forge(result) : result;
        },
      };
    },

    async disconnect(deviceId) {
      links.get(deviceId)?.close();
      links.delete(deviceId);
    },
  };
  return { ...transport, sightings, mishaps, links };
}
