import { GATT } from '@liftbar/protocol';
import { base64 } from '@scure/base';
import type { ModuleConnection } from './module/connection';
import {
  afterRoundTrips,
  fastFromRequestAt,
  RADIO,
  roundTripsToRead,
  roundTripsToWrite,
  untilNextAdvertisement,
} from './radio-model';
import type { SimulatedModule } from './simulated-module';

type Step =
  | 'scan'
  | 'connect'
  | 'priority'
  | 'mtu'
  | 'discover'
  | 'nonce'
  | 'write'
  | 'ack'
  | 'result'
  | 'cancel';
type ScanListener = (error: object | null, device: object | null) => void;

interface Link {
  connection: ModuleConnection;
  mtu: number;
  fastFrom: number;
}

const bleError = (errorCode: number) =>
  Object.assign(new Error(`BleError ${errorCode}`), { errorCode });

const until = (at: number) =>
  new Promise((resolve) =>
    setTimeout(resolve, Math.ceil(at - performance.now()))
  );

/** react-native-ble-plx's BleManager as Android behaves, on the timed radio model. */
export class ScriptedBleManager {
  /** Each entry befalls the next such step: an error code, or no answer. */
  readonly script: Partial<Record<Step, (number | 'hang')[]>> = {};
  readonly steps: Step[] = [];
  payloadBytes = 0;
  connectsWhileScanning = true;
  readonly scans = new Set<NodeJS.Timeout>();
  readonly links = new Map<string, Link>();
  private readonly attempts = new Map<string, object>();
  private scanStarts: number[] = [];

  constructor(readonly units: SimulatedModule[]) {}

  async startDeviceScan(
    uuids: string[],
    _options: object,
    listener: ScanListener
  ) {
    const start = performance.now();
    this.steps.push('scan');
    this.scanStarts = this.scanStarts.filter((at) => start - at < 30_000);
    const refusal =
      this.scanStarts.length >= 5 ? 600 : this.script.scan?.shift();
    if (typeof refusal === 'number')
      return void setTimeout(() => listener(bleError(refusal), null));
    this.scanStarts.push(start);

    const listen = () => {
      const timer = setTimeout(
        () => {
          this.scans.delete(timer);
          listen();
          if (
            performance.now() - start > 600_000 ||
            !uuids.includes(GATT.service)
          )
            return;
          for (const unit of this.units) {
            const field = unit.advertise();
            // A packet may come without its manufacturer field.
            for (const manufacturerData of field
              ? [null, base64.encode(field)]
              : []) {
              listener(null, {
                id: `device-${unit.moduleId}`,
                rssi: -60,
                manufacturerData,
              });
            }
          }
        },
        Math.ceil(untilNextAdvertisement(performance.now()))
      );
      this.scans.add(timer);
    };
    listen();
  }

  async stopDeviceScan() {
    // Only the latest stops: a second start leaks the first.
    const latest = [...this.scans].at(-1);
    clearTimeout(latest);
    if (latest) this.scans.delete(latest);
  }

  async connectToDevice(deviceId: string) {
    const attempt = {};
    this.attempts.set(deviceId, attempt);
    await this.play('connect');
    if (!this.connectsWhileScanning && this.scans.size > 0) throw bleError(201);
    for (;;) {
      await until(
        performance.now() + untilNextAdvertisement(performance.now())
      );
      if (this.attempts.get(deviceId) !== attempt) throw bleError(2);
      const connection = this.units
        .find((unit) => deviceId.endsWith(unit.moduleId))
        ?.connect();
      if (connection)
        return void this.links.set(deviceId, {
          connection,
          mtu: RADIO.defaultMtu,
          fastFrom: Infinity,
        });
    }
  }

  async requestConnectionPriorityForDevice(deviceId: string, priority: number) {
    await this.play('priority');
    if (priority === 1)
      this.linkTo(deviceId).fastFrom = fastFromRequestAt(performance.now());
  }

  async requestMTUForDevice(deviceId: string, mtu: number) {
    await this.play('mtu');
    (await this.travel(deviceId, 1)).mtu = mtu;
  }

  async discoverAllServicesAndCharacteristicsForDevice(deviceId: string) {
    await this.play('discover');
    await this.travel(deviceId, RADIO.discoveryRoundTrips);
  }

  async readCharacteristicForDevice(
    deviceId: string,
    service: string,
    uuid: string
  ) {
    if (
      service !== GATT.service ||
      (uuid !== GATT.nonce && uuid !== GATT.result)
    )
      throw bleError(404);
    await this.play(uuid === GATT.nonce ? 'nonce' : 'result');
    const { connection, mtu } = this.linkTo(deviceId);
    const value =
      uuid === GATT.nonce ? connection.readNonce() : connection.readResult();
    await this.travel(deviceId, roundTripsToRead(value.length, mtu));
    this.payloadBytes += value.length;
    return { value: base64.encode(value) };
  }

  async writeCharacteristicWithResponseForDevice(
    deviceId: string,
    service: string,
    uuid: string,
    value: string
  ) {
    if (service !== GATT.service || uuid !== GATT.command) throw bleError(404);
    await this.play('write');
    const frame = base64.decode(value);
    // The module acts when the last request arrives, half a round trip before its answer.
    const { connection } = await this.travel(
      deviceId,
      roundTripsToWrite(frame.length, this.linkTo(deviceId).mtu) - 0.5
    );
    connection.writeFrame(frame);
    this.payloadBytes += frame.length;
    await this.play('ack');
    await this.travel(deviceId, 0.5);
  }

  async cancelDeviceConnection(deviceId: string) {
    this.attempts.delete(deviceId);
    this.links.get(deviceId)?.connection.close();
    this.links.delete(deviceId);
    await this.play('cancel');
  }

  private async play(step: Step) {
    this.steps.push(step);
    const mishap = this.script[step]?.shift();
    if (mishap === 'hang') await new Promise(() => {});
    else if (mishap) throw bleError(mishap);
  }

  private linkTo(deviceId: string) {
    const link = this.links.get(deviceId);
    if (!link?.connection.isOpen()) throw bleError(205);
    return link;
  }

  private async travel(deviceId: string, roundTrips: number) {
    const link = this.linkTo(deviceId);
    await until(afterRoundTrips(performance.now(), roundTrips, link.fastFrom));
    if (!link.connection.isOpen()) throw bleError(201);
    return link;
  }
}
