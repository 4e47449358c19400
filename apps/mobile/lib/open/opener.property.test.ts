import { decodeCommand } from '@liftbar/protocol';
import { hex } from '@scure/base';
import * as fc from 'fast-check';
import {
  arrive,
  HOUR,
  inMs,
  pass,
  settle,
  startFakeTime,
} from '../../test/world';

const RUNS = 100;
const TAPS_PER_RUN = 25;

const rarely = (arbitrary, usual) =>
  fc.oneof(
    { weight: 9, arbitrary: fc.constant(usual) },
    { weight: 1, arbitrary }
  );

const mishap = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      fault: fc.constantFrom('dropped', 'dropped', 'timeout'),
      at: fc.constantFrom('connect', 'nonce', 'write', 'ack', 'result'),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      forgery: fc.constantFrom('accepted', 'bare', 'replayed'),
    }),
  }
);

const tap = fc.record({
  wait: rarely(fc.constantFrom(HOUR, 7 * HOUR, 25 * HOUR), 2000),
  network: fc.constantFrom(
    'up',
    'up',
    'airplane',
    'airplane',
    'timeout',
    'lostAnswer'
  ),
  phoneClockError: rarely(
    fc.constantFrom(-30 * HOUR, -HOUR, -90_000, 90_000, 5 * HOUR),
    null
  ),
  moduleClockError: rarely(fc.constantFrom(-9000, -100, 0, 100, 9000), null),
  restart: rarely(fc.constantFrom('app', 'module'), null),
  killAfter: rarely(fc.integer({ min: 0, max: 900 }), null),
  mishaps: fc.array(mishap, { maxLength: 4 }),
});

/** Notes the tap id of every open frame that the phone writes. */
function listenIn(radio) {
  const heard = { tapIds: new Set(), lastResult: new Uint8Array(28) };
  const { connect } = radio;
  radio.connect = async (deviceId) => {
    const link = await connect(deviceId);
    return {
      ...link,
      writeFrame(frame) {
        const { cmd, tapId } = decodeCommand(frame);
        if (cmd === 'open') heard.tapIds.add(hex.encode(tapId));
        return link.writeFrame(frame);
      },
      readResult: async () => (heard.lastResult = await link.readResult()),
    };
  };
  return heard;
}

async function setScene(world, heard, plan) {
  await pass(2000);
  jest.setSystemTime(Date.now() + plan.wait);
  world.clockError = plan.phoneClockError ?? world.clockError;
  world.unit.flash.clockOffset =
    plan.moduleClockError ?? world.unit.flash.clockOffset;
  await world.setOnline(plan.network !== 'airplane');
  if (['timeout', 'lostAnswer'].includes(plan.network))
    world.server.failure = () => plan.network;
  if (plan.restart === 'module') world.unit.restart();
  if (plan.restart === 'app') await world.launch();

  const forgeries = {
    accepted: (result) => result.with(0, 0),
    bare: () => Uint8Array.of(0),
    replayed: () => heard.lastResult,
  };
  world.radio.mishaps.splice(
    0,
    Infinity,
    ...plan.mishaps.map((each) =>
      each.forgery ? { forge: forgeries[each.forgery] } : each
    )
  );
  heard.tapIds.clear();
}

async function tapAndMaybeKill(world, killAfter) {
  if (killAfter === null) return world.tap();
  let outcome = { kind: 'killed' };
  world.app.opener.open(world.gate).then((shown) => (outcome = shown));
  await pass(killAfter);
  const shown = outcome;
  await world.launch();
  // The system closes the connections of an app that it kills.
  await world.radio.disconnect(world.unit.moduleId);
  return shown;
}

test(`${RUNS * TAPS_PER_RUN} taps under every fault keep the promises`, async () => {
  const seen = {};
  const property = fc.asyncProperty(
    fc.constantFrom('user', 'operator'),
    fc.constantFrom(null, null, 30 * HOUR),
    fc.array(tap, { minLength: TAPS_PER_RUN, maxLength: TAPS_PER_RUN }),
    async (role, endsIn, plans) => {
      startFakeTime();
      const world = await arrive({
        member: { role, validUntil: endsIn && inMs(endsIn) },
      });
      const { pulses } = world.unit;
      const heard = listenIn(world.radio);
      const logged = [];

      for (const plan of plans) {
        await setScene(world, heard, plan);
        const before = pulses.length;
        const { kind } = await tapAndMaybeKill(world, plan.killAfter);
        seen[kind] = (seen[kind] ?? 0) + 1;
        expect(pulses.length - before).toBeLessThanOrEqual(1);
        expect(heard.tapIds.size).toBeLessThanOrEqual(1);
        if (kind === 'accepted')
          expect(heard.tapIds).toContain(pulses.at(-1).tapId);
        if (kind === 'accepted' || kind === 'unknown') logged.push('open');
        if (kind === 'refused' || kind === 'noAccess')
          logged.push('open_denied');
        expect(world.radio.links.size).toBe(0);
      }

      expect(new Set(pulses.map(({ tapId }) => tapId)).size).toBe(
        pulses.length
      );
      expect(
        pulses.filter(
          ({ clock, grant }) =>
            clock < grant.notBefore || clock >= grant.expiresAt
        )
      ).toEqual([]);

      await world.setOnline(true);
      await settle(world.app.sync());
      // The server keeps one event for each id.
      const stored = new Map(
        world.server.events.map(({ id, kind }) => [id, kind])
      );
      expect(
        [...stored.values()].filter((kind) => kind !== 'configure')
      ).toEqual(logged);
      expect(world.app.events.store.getState().waiting).toBe(0);
    }
  );
  await fc.assert(property, { seed: 2030, numRuns: RUNS, endOnFailure: true });
  for (const kind of [
    'accepted',
    'refused',
    'unknown',
    'noAccess',
    'radio',
    'killed',
  ]) {
    expect(seen[kind]).toBeGreaterThan(50);
  }
});
