import { arrive, inMs, pass, settle, startFakeTime } from '../../test/world';

let world;
beforeEach(async () => {
  startFakeTime();
  world = await arrive();
});

function record(...results) {
  const { siteId, id: gateId } = world.gate;
  for (const result of results)
    world.app.events.record({
      siteId,
      gateId,
      kind: 'open',
      result,
      at: inMs(0),
    });
  return pass(0);
}
const uploaded = (field = 'result') =>
  world.server.events.map((event) => event[field]);
const storedKeys = () =>
  [...world.disk.storage.entries.keys()].filter((key) =>
    key.startsWith('event.')
  );

test('events outlast a kill and a clock change, and upload in order, 200 at a time', async () => {
  const results = Array.from({ length: 450 }, (_, index) => String(index));
  await world.setOnline(false);
  await record(...results);
  world.clockError = -1e7;
  await world.launch();
  await record('last');
  expect(world.app.events.store.getState().waiting).toBe(451);

  world.server.calls.length = 0;
  await world.setOnline(true);
  expect(uploaded()).toEqual([...results, 'last']);
  expect(uploaded('offline')).not.toContain(false);
  expect(
    world.server.calls.filter((call) => call === 'uploadEvents')
  ).toHaveLength(3);
  expect(storedKeys()).toEqual([]);
});

test('an event whose first upload failed is marked offline, and retried unasked', async () => {
  await record('at once');
  world.server.failure = () => 'timeout';
  await record('later');
  world.server.failure = () => undefined;
  await pass(20_000);
  expect(uploaded('offline')).toEqual([false, true]);
});

test('events wait for their own account', async () => {
  await world.setOnline(false);
  await record('mine');
  await settle(world.runtime.signOut(world.app));
  await world.setOnline(true);
  await world.signIn('other@example.org');
  expect([uploaded(), world.app.events.store.getState().waiting]).toEqual([
    [],
    0,
  ]);
  await settle(world.runtime.signOut(world.app));
  await world.signIn();
  expect(uploaded('email')).toEqual([world.member.inviteEmail]);
});

test('a corrupt entry, an unreadable one and a full disk block no other event', async () => {
  await world.setOnline(false);
  await record('corrupt', 'unreadable', 'fine');
  const { storage } = world.disk;
  const [corrupt, unreadable] = storedKeys();
  storage.entries.set(corrupt, '{');
  const { get } = storage;
  storage.get = (key) =>
    key === unreadable ? Promise.reject(new Error('I/O')) : get(key);
  storage.set = () => Promise.reject(new Error('Full'));
  await world.launch();
  await record('unsaved');
  await world.setOnline(true);
  expect([uploaded(), storedKeys()]).toEqual([
    ['fine', 'unsaved'],
    [unreadable],
  ]);
});
