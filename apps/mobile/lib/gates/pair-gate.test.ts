import { SimulatedModule } from '@liftbar/stand-ins/simulated-module';
import { arrive, settle, startFakeTime } from '../../test/world';
import { pairGate } from './pair-gate';
import { pairingRefusal } from './pairing-refusal';

let world, unit;
beforeEach(async () => {
  startFakeTime();
  world = await arrive({ member: { role: 'owner' } });
  unit = new SimulatedModule({ flash: { clockOffset: 86_400 } });
  world.nearby.push(unit);
});

const pair = ({ moduleId, setupCode }) =>
  settle(
    pairGate(world.app, {
      siteId: world.gate.siteId,
      name: 'New',
      moduleId,
      setupCode,
    })
  );

async function expectWorkingOrPairable() {
  await world.setOnline(true);
  world.radio.mishaps.length = 0;
  if (world.server.gates.length === 1)
    expect(await pair(unit)).toMatchObject({ kind: 'paired' });
  await settle(world.app.sync());
  world.gate = world.server.gates[1];
  expect(await world.tap()).toMatchObject({ kind: 'accepted' });
  expect(unit.flash).toMatchObject({
    claimed: true,
    settings: { revision: 1 },
  });
}

test('pairing claims the module and sets its clock and settings', async () => {
  await pair(unit);
  expect(unit.flash).toMatchObject({
    claimed: true,
    clockOffset: 0,
    settings: { revision: 1 },
  });
  expect(unit.pulses).toEqual([]);
});

test('a claimed module is refused', async () => {
  expect(pairingRefusal(await pair(world.unit)).message).toMatch(
    /already paired/
  );
});

test.each([1, 2, 3, 4])(
  'driving off after frame %i leaves a working gate or a pairable module',
  async (frames) => {
    const connect = unit.connect.bind(unit);
    unit.connect = () => {
      const link = connect();
      const writeFrame = (frame) => {
        link.writeFrame(frame);
        if (unit.framesReceived === frames) world.nearby.pop();
      };
      return { ...link, writeFrame };
    };
    await pair(unit);
    world.nearby.push(unit);
    await expectWorkingOrPairable();
  }
);

test.each(
  ['startPairing', 'finishPairing', 'refreshCredentials', 'sealTime'].flatMap(
    (route) => [
      [route, 'timeout'],
      [route, 'lostAnswer'],
    ]
  )
)('so does a cut at %s (%s)', async (cutRoute, failure) => {
  world.server.failure = (route) => (route === cutRoute ? failure : undefined);
  await pair(unit).catch(() => {});
  await expectWorkingOrPairable();
});
