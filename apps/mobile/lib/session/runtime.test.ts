import { createFakeSite } from '@liftbar/stand-ins/fake-site';
import { arrive, HOUR, pass, settle, startFakeTime } from '../../test/world';

beforeEach(startFakeTime);

const statusOf = (world) => world.runtime.store.getState().status;
const credentialsOf = (world) =>
  world.app.access.store.getState().wallet.credentials;
const everythingStored = ({ disk }) => [
  ...disk.storage.entries.keys(),
  ...disk.secrets.entries.keys(),
];

test('credentials refresh at launch, on foreground, on reconnect and while open', async () => {
  const world = await arrive();
  const toggle = (field) =>
    [false, true].forEach((value) =>
      world.runtime.phone.store.setState({ [field]: value })
    );
  for (const trigger of [
    world.launch,
    () => toggle('foreground'),
    () => toggle('online'),
    () => pass(HOUR),
  ]) {
    world.server.calls.length = 0;
    await trigger();
    expect(world.server.calls).toContain('refreshCredentials');
  }
});

test('a late, older answer does not bring credentials back', async () => {
  const world = await arrive();
  const { api, access } = world.app;
  const old = await api.refreshCredentials();
  jest
    .spyOn(api, 'refreshCredentials')
    .mockReturnValueOnce(
      new Promise((resolve) => setTimeout(resolve, 5000, old))
    );
  const slow = access.refresh();
  world.member.state = 'suspended';
  await settle(Promise.all([slow, access.refresh()]));
  expect(credentialsOf(world)).toEqual([]);
});

test('news of a suspension counts even when the refresh itself fails', async () => {
  const world = await arrive();
  world.member.state = 'suspended';
  world.server.failure = (route) =>
    route === 'refreshCredentials' ? 'offline' : undefined;
  await settle(world.app.sync());
  expect(await world.tap()).toMatchObject({ reason: 'suspended' });
});

test.each(['timeout', 'offline', 403, 409])(
  'the failure %s wipes nothing',
  async (failure) => {
    const world = await arrive();
    world.server.failure = () => failure;
    await settle(world.app.sync());
    await world.launch();
    expect(await world.tap()).toMatchObject({ kind: 'accepted' });
  }
);

test('a 401 wipes the token, the secrets and the lists', async () => {
  const world = await arrive({
    site: createFakeSite(50),
    member: { role: 'admin' },
  });
  await world.setOnline(false);
  await world.launch();
  expect(credentialsOf(world)).toHaveLength(50);
  expect([...world.disk.storage.entries.values()].join()).not.toContain(
    credentialsOf(world)[0].secret
  );
  world.server.failure = () => 401;
  await world.launch();
  expect([statusOf(world), everythingStored(world)]).toEqual(['signedOut', []]);
});

test('a refresh that lands after sign-out stores nothing', async () => {
  const world = await arrive();
  await settle(
    Promise.all([world.app.sync(), world.runtime.signOut(world.app)])
  );
  expect(everythingStored(world)).toEqual([]);
});

test('secrets that outlived an uninstall are wiped', async () => {
  const world = await arrive();
  world.disk.storage.entries.clear();
  await world.launch();
  expect([statusOf(world), everythingStored(world)]).toEqual(['signedOut', []]);
});

test.each([
  ['fails', () => Promise.reject(new Error('Locked'))],
  ['hangs', () => new Promise(() => {})],
])('storage that %s signs nobody out', async (_, broken) => {
  const world = await arrive();
  const get = jest.spyOn(world.disk.secrets, 'get').mockImplementation(broken);
  await world.launch();
  expect(statusOf(world)).toBe('unreadable');
  get.mockRestore();
  for (const foreground of [false, true])
    world.runtime.phone.store.setState({ foreground });
  await pass(0);
  expect(statusOf(world)).toBe('signedIn');
});

test.each(['{', '{"version":1,"data":7}', '{"version":99,"data":{}}'])(
  'with any one entry replaced by %s, the app starts and recovers',
  async (garbage) => {
    const count = everythingStored(await arrive()).length;
    for (let index = 0; index < count; index += 1) {
      const world = await arrive();
      const key = everythingStored(world)[index];
      Object.values(world.disk)
        .find(({ entries }) => entries.has(key))
        .entries.set(key, garbage);
      await world.launch();
      expect(statusOf(world)).toBe(
        key.startsWith('session') ? 'signedOut' : 'signedIn'
      );
      if (!world.app) await world.signIn();
      expect(await world.tap()).toMatchObject({ kind: 'accepted' });
    }
  }
);
