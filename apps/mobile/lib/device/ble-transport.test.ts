import { createFakeSite } from '@liftbar/stand-ins/fake-site';
import { ScriptedBleManager } from '@liftbar/stand-ins/scripted-ble-manager';
import { arrive, pass, settle, startFakeTime } from '../../test/world';
import { createBleTransport } from './ble-transport';

const OPENED = { kind: 'accepted' };

async function withAdapter(site = createFakeSite(3)) {
  const ble = new ScriptedBleManager(site.units.toReversed());
  const world = await arrive({
    site,
    transport: createBleTransport(() => ble),
  });
  const { scanner } = world.runtime.phone;
  return {
    world,
    ble,
    scanner,
    isInRange: () => world.unit.moduleId in scanner.store.getState().nearby,
  };
}

let world, ble, scanner, isInRange;
beforeEach(async () => {
  startFakeTime();
  ({ world, ble, scanner, isInRange } = await withAdapter());
});

test('a fresh sighting needs no network: one connection, a read, a write, a read, 139 bytes', async () => {
  const start = jest.spyOn(ble, 'startDeviceScan');
  scanner.hold();
  await pass(500);
  expect(start.mock.calls[0][1]).toEqual({
    allowDuplicates: true,
    scanMode: 2,
  });
  ble.steps.length = world.server.calls.length = 0;

  expect(await world.tap()).toMatchObject(OPENED);
  expect(ble.steps.join(' ')).toBe(
    'connect priority mtu discover nonce write ack result cancel'
  );
  expect(ble.payloadBytes).toBe(139);
  expect(world.server.calls).toEqual(['uploadEvents']);
  expect(world.site.units.map(({ pulses }) => pulses.length)).toEqual([
    1, 0, 0,
  ]);
});

test.each([
  { priority: [1], mtu: [206] },
  { cancel: [205] },
  { cancel: ['hang'] },
  ...[200, 201, 2, 3, 'hang'].map((code) => ({ connect: [code] })),
  { connect: [201, 201, 201] },
  { mtu: ['hang'] },
  { discover: [300] },
  { discover: ['hang'] },
  { nonce: [402] },
  { write: [401] },
  { ack: [201], cancel: [205] },
  { ack: ['hang'] },
  { result: [205] },
])('%j still opens, once', async (script) => {
  Object.assign(ble.script, script);
  expect(await world.tap()).toMatchObject(OPENED);
  await pass(3000);
  expect([world.unit.pulses.length, ble.links.size, ble.scans.size]).toEqual([
    1, 0, 0,
  ]);
});

test('a phone that connects only with the scan stopped opens, and scans again', async () => {
  ble.connectsWhileScanning = false;
  scanner.hold();
  expect(await world.tap()).toMatchObject(OPENED);
  expect(ble.scans.size).toBe(1);
});

test('two drivers tapping together both get through', async () => {
  const other = (await withAdapter(world.site)).world;
  const taps = [world, other].map(({ app, gate }) => app.opener.open(gate));
  expect(await settle(Promise.all(taps))).toMatchObject([OPENED, OPENED]);
  expect(world.unit.pulses).toHaveLength(2);
});

test.each([100, 101, 102, 103])('error %i is not retried', async (code) => {
  ble.script.connect = [code];
  expect(await world.tap()).toMatchObject({ fault: 'unavailable' });
});

test.each([
  [600, 'scanRefused'],
  [601, 'locationOff'],
])('scan error %i is not "Out of range", and passes', async (code, fault) => {
  ble.script.scan = [code, code, code];
  scanner.hold();
  expect(await world.tap()).toMatchObject({ fault });
  await pass(5000);
  expect([isInRange(), scanner.store.getState().fault]).toEqual([true, null]);
});

test('a known gate opens while Android refuses a sixth scan', async () => {
  scanner.hold();
  for (let starts = 1; starts < 6; starts += 1) {
    await pass(200);
    scanner.allow(false);
    scanner.allow(true);
  }
  expect(await world.tap()).toMatchObject(OPENED);
  expect(scanner.store.getState().fault).toBe('scanRefused');
});

test('screens share one scan, which ends with the last of them or in the background', async () => {
  scanner.hold()();
  const release = scanner.hold();
  await pass(5000);
  expect(ble.steps).toEqual(['scan']);
  release();
  await pass(2000);
  expect(ble.scans.size).toBe(0);
  scanner.hold();
  world.runtime.phone.store.setState({ foreground: false });
  expect(ble.scans.size).toBe(0);
});

test('the signal outlasts 10 minutes and a short silence, but not a long one', async () => {
  scanner.hold();
  await pass(11 * 60_000);
  ble.units.length = 0;
  await pass(4000);
  expect(isInRange()).toBe(true);
  expect(await world.tap()).toMatchObject({ fault: 'outOfRange' });
  expect(isInRange()).toBe(false);
});
