import {
  decodeAdvertisement,
  GATT,
  RadioError,
  type GateTransport,
  type RadioFault,
  type Sighting,
} from '@liftbar/protocol';
import { base64 } from '@scure/base';
import type {
  BleError,
  BleManager,
  ConnectionPriority,
  Device,
  ScanMode,
} from 'react-native-ble-plx';

// The library's values, spelled out so that this file loads without its native half.
const LOW_LATENCY: ScanMode.LowLatency = 2;
const HIGH_PRIORITY: ConnectionPriority.High = 1;
const FAULT_OF_CODE: Partial<Record<number, RadioFault>> = {
  3: 'timeout',
  100: 'unavailable',
  101: 'unavailable',
  102: 'unavailable',
  103: 'unavailable',
  104: 'unavailable',
  601: 'locationOff',
};
// The largest that fits one radio packet.
const MTU = 247;

const toRadioError = (cause: unknown, otherwise: RadioFault) =>
  new RadioError(FAULT_OF_CODE[(cause as BleError).errorCode] ?? otherwise, {
    cause,
  });

const failingAs = <Result>(fault: RadioFault, pending: Promise<Result>) =>
  pending.catch((cause: unknown) => {
    throw toRadioError(cause, fault);
  });

function toSighting({ id, rssi, manufacturerData }: Device): Sighting | null {
  const advertisement = decodeAdvertisement(
    base64.decode(manufacturerData ?? '')
  );
  return advertisement && { ...advertisement, deviceId: id, rssi };
}

const ignore = () => {};

export function createBleTransport(manager: () => BleManager): GateTransport {
  async function read(deviceId: string, characteristic: string) {
    const { value } = await failingAs(
      'dropped',
      manager().readCharacteristicForDevice(
        deviceId,
        GATT.service,
        characteristic
      )
    );
    return base64.decode(value ?? '');
  }

  return {
    scan(onSighting, onError) {
      let running = true;
      const fail = (cause: unknown) =>
        running && onError(toRadioError(cause, 'scanRefused'));
      manager()
        .startDeviceScan(
          [GATT.service],
          { allowDuplicates: true, scanMode: LOW_LATENCY },
          (error, device) => {
            const sighting = device && toSighting(device);
            if (error) fail(error);
            else if (sighting) onSighting(sighting);
          }
        )
        .catch(fail);
      return () => {
        running = false;
        manager().stopDeviceScan().catch(ignore);
      };
    },

    async connect(deviceId) {
      await failingAs('unreachable', manager().connectToDevice(deviceId));
      // Both only speed things up. As options of the connect, a refusal would fail it.
      await manager()
        .requestConnectionPriorityForDevice(deviceId, HIGH_PRIORITY)
        .catch(ignore);
      await manager().requestMTUForDevice(deviceId, MTU).catch(ignore);
      await failingAs(
        'dropped',
        manager().discoverAllServicesAndCharacteristicsForDevice(deviceId)
      );
      return {
        readNonce: () => read(deviceId, GATT.nonce),
        readResult: () => read(deviceId, GATT.result),
        async writeFrame(frame) {
          await failingAs(
            'dropped',
            manager().writeCharacteristicWithResponseForDevice(
              deviceId,
              GATT.service,
              GATT.command,
              base64.encode(frame)
            )
          );
        },
      };
    },

    // It rejects when the link is already gone.
    disconnect: (deviceId) =>
      manager().cancelDeviceConnection(deviceId).then(ignore, ignore),
  };
}
