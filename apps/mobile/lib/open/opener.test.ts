import { denied } from '@liftbar/stand-ins/fake-transport';
import {
  arrive,
  HOUR,
  inMs,
  pass,
  settle,
  startFakeTime,
} from '../../test/world';
import { noticeOf } from './notice';

beforeEach(startFakeTime);

const OPENED = { kind: 'accepted' };
const dropAt = (at) => ({ fault: 'dropped', at });
const toastOf = async (world) => noticeOf(await world.tap(), world.gate);

describe('offline', () => {
  test('a cold start opens within 24 h, and asks to renew after', async () => {
    const world = await arrive();
    await world.setOnline(false);
    jest.setSystemTime(Date.now() + 23.9 * HOUR);
    await world.launch();
    expect(await world.tap()).toMatchObject(OPENED);
    jest.setSystemTime(Date.now() + 0.1 * HOUR);
    expect(await toastOf(world)).toMatchObject({
      title: 'Access expired',
      detail: 'Connect to the internet to renew.',
    });
    expect(world.unit.framesReceived).toBe(1);
  });

  test('a live credential does not wait for a hanging API', async () => {
    const world = await arrive();
    world.server.failure = () => 'timeout';
    const start = Date.now();
    await world.launch();
    expect(await world.tap()).toMatchObject(OPENED);
    expect(Date.now() - start).toBe(100);
  });
});

describe('expiry', () => {
  test('a credential that ran out is renewed by the tap', async () => {
    const world = await arrive();
    jest.setSystemTime(Date.now() + 48 * HOUR);
    expect(await world.tap()).toMatchObject(OPENED);
  });

  test('access that ends between the tap and the write sends nothing', async () => {
    const world = await arrive({ member: { validUntil: inMs(2000) } });
    world.nearby.length = 0;
    setTimeout(() => world.nearby.push(world.unit), 3000);
    expect(await world.tap()).toMatchObject({
      kind: 'noAccess',
      reason: 'expired',
    });
    expect([world.unit.framesReceived, world.radio.links.size]).toEqual([0, 0]);
    expect(world.server.events).toMatchObject([{ kind: 'open_denied' }]);
  });

  test('a window opens offline from its start, and sends nothing before', async () => {
    const world = await arrive({
      member: { validFrom: inMs(HOUR), validUntil: inMs(2 * HOUR) },
    });
    await world.setOnline(false);
    expect(await world.tap()).toMatchObject({ reason: 'notStarted' });
    expect(world.unit.framesReceived).toBe(0);
    jest.setSystemTime(Date.now() + HOUR);
    expect(await world.tap()).toMatchObject(OPENED);
  });

  test.each([-30, 7, 30])(
    'a clock that is %i h off opens offline, once it has met the server',
    async (hours) => {
      const world = await arrive();
      world.clockError = hours * HOUR;
      await world.launch();
      await world.setOnline(false);
      jest.setSystemTime(Date.now() + HOUR);
      await world.launch();
      expect(await world.tap()).toMatchObject(OPENED);
    }
  );

  test.each([60_000, HOUR, 99 * HOUR])(
    'setting the clock back %i ms opens nothing',
    async (back) => {
      const world = await arrive({ member: { validUntil: inMs(2 * HOUR) } });
      await world.setOnline(false);
      jest.setSystemTime(Date.now() + 2 * HOUR);
      world.clockError = -back;
      expect(await world.tap()).toMatchObject({ kind: 'refused' });
      expect(world.unit.pulses).toEqual([]);
    }
  );

  test.each([-48, 48])(
    'a module clock that is %i h off is repaired by an online tap',
    async (hours) => {
      const world = await arrive();
      jest.setSystemTime(Date.now() + HOUR);
      world.unit.flash.clockOffset = hours * 3600;
      expect(await world.tap()).toMatchObject(OPENED);
      expect(world.unit.flash.clockOffset).toBe(0);
    }
  );

  test('`revoked` leads to a refresh, and a retry only with a new credential', async () => {
    const world = await arrive();
    world.gate.keyVersion = world.unit.flash.settings.minKeyVersion = 2;
    expect(await world.tap()).toMatchObject(OPENED);
    await pass(2000);
    world.unit.flash.settings.minKeyVersion = 3;
    world.member.state = 'suspended';
    expect(await world.tap()).toMatchObject({
      kind: 'refused',
      status: 'revoked',
    });
    expect(world.unit.framesReceived).toBe(3);
  });
});

describe('a bad radio', () => {
  test('"Out of range" comes after 8 s', async () => {
    const world = await arrive();
    world.nearby.length = 0;
    const start = Date.now();
    expect((await toastOf(world)).title).toBe('Out of range');
    expect(Date.now() - start).toBe(8000);
  });

  test.each(
    ['connect', 'nonce', 'write', 'ack', 'result'].flatMap((at) => [
      ['dropped', at],
      ['timeout', at],
    ])
  )('%s at %s is retried, with one pulse', async (fault, at) => {
    const world = await arrive();
    world.radio.mishaps.push({ fault, at });
    expect(await world.tap()).toMatchObject(OPENED);
    expect([world.unit.pulses.length, world.radio.links.size]).toEqual([1, 0]);
  });

  test('two drops before any write are a plain failure', async () => {
    const world = await arrive();
    world.radio.mishaps.push(dropAt('connect'), dropAt('nonce'));
    expect(await world.tap()).toEqual({
      kind: 'radio',
      fault: 'dropped',
      inDoubt: false,
    });
  });

  test.each([
    [14_000, 1],
    [16_000, 2],
  ])(
    'a tap %i ms after an unknown outcome makes %i pulses in all',
    async (wait, pulses) => {
      const world = await arrive();
      world.radio.mishaps.push(dropAt('result'), dropAt('nonce'));
      expect((await toastOf(world)).title).toBe(
        'Connection lost. Check the gate.'
      );
      await pass(wait);
      expect(await world.tap()).toMatchObject(OPENED);
      expect(world.unit.pulses).toHaveLength(pulses);
      await pass(2000);
      await world.tap();
      expect(world.unit.pulses).toHaveLength(pulses + 1);
    }
  );

  test.each([
    ['a denial', denied],
    [
      'a forged "accepted"',
      { forge: (result) => result.with(27, result[27] ^ 1) },
    ],
  ])('%s is "Module refused", and is logged', async (_, mishap) => {
    const world = await arrive();
    world.radio.mishaps.push(mishap);
    expect((await toastOf(world)).title).toBe('Module refused');
    expect(world.server.events).toMatchObject([{ kind: 'open_denied' }]);
  });

  test('a double tap is one open', async () => {
    const { app, gate, unit } = await arrive();
    const taps = [app.opener.open(gate), app.opener.open(gate)];
    expect(app.opener.progress.getState()[gate.id]).toBe('connecting');
    expect(await settle(Promise.all(taps))).toMatchObject([OPENED, null]);
    expect(unit.pulses).toHaveLength(1);
  });

  test('a double tap is one open, also when the first is over by then', async () => {
    const world = await arrive();
    await world.tap();
    await pass(300);
    expect(await world.tap()).toBeNull();
    expect(world.unit.pulses).toHaveLength(1);
  });

  test('a tap that slept in a pocket does not open later', async () => {
    const { app, gate, unit } = await arrive();
    const tap = app.opener.open(gate);
    jest.setSystemTime(Date.now() + HOUR);
    expect(await settle(tap)).toMatchObject({ kind: 'radio' });
    expect(unit.framesReceived).toBe(0);
  });
});

test('a manager’s open carries new settings on the same connection', async () => {
  const world = await arrive({ member: { role: 'operator' } });
  const connect = jest.spyOn(world.radio, 'connect');
  await world.tap();
  expect(connect).toHaveBeenCalledTimes(1);
  expect(world.unit.flash.settings.revision).toBe(1);
  expect(world.server.events).toMatchObject([
    { kind: 'open', revision: 0 },
    { kind: 'configure', revision: 1 },
  ]);
});
