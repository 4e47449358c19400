import { decodeGrant } from '@liftbar/protocol';
import { bytes, ok, useServer } from '../../test/harness';
import { clearOldRecords } from '../jobs/housekeeping';
import { DAY } from '../time';

const world = useServer();
let site, owner, gate;
beforeEach(async () => {
  site = await world.site();
  owner = site.owner;
  gate = await site.pair('North');
});

const credentialOf = async (person) =>
  (await person.credentials()).find(({ gateId }) => gateId === gate.id);
const configureContact = async () =>
  expect(world.send(gate, await credentialOf(owner), 'configure')).toBe(
    'accepted'
  );
const keyVersion = async () => (await credentialOf(owner)).keyVersion;
const wholeSecond = (instant) => instant.replace(/\d{3}Z/, '000Z');

test('a User’s credential opens for 24 h and cannot manage', async () => {
  const credential = await credentialOf(await site.join('user'));
  expect(
    Date.parse(credential.expiresAt) - Date.parse(credential.issuedAt)
  ).toBe(DAY);
  expect(credential.sealedSettings).toBeUndefined();
  expect(world.send(gate, credential)).toBe('accepted');
  expect(world.send(gate, credential, 'reset')).toBe('forbidden');
  world.skew = DAY;
  expect(world.send(gate, credential)).toBe('expired');
});

test('a guest’s credential is capped by the host’s end and gates', async () => {
  await site.pair('South');
  const user = await site.join('user', {
    validUntil: world.inHours(2),
    gateIds: [gate.id],
  });
  const guest = await site.join('temporary', {}, user);
  expect(await guest.credentials()).toMatchObject([
    { gateId: gate.id, expiresAt: wholeSecond(user.member.validUntil) },
  ]);
});

test('a window gets its credential from 24 h before it starts', async () => {
  const guest = await site.join('temporary', {
    mode: 'window',
    validFrom: world.inHours(30),
    validUntil: world.inHours(40),
  });
  expect(await guest.credentials()).toEqual([]);
  world.skew = DAY;
  const credential = await credentialOf(guest);
  expect(decodeGrant(bytes(credential.grant)).notBefore * 1000).toBe(
    Date.parse(wholeSecond(guest.member.validFrom))
  );
  expect(world.send(gate, credential)).toBe('notYetValid');
});

test('after the configure contact a removed member and their guest are refused, and an offline neighbour opens', async () => {
  const [leaver, neighbour] = [
    await site.join('user'),
    await site.join('user'),
  ];
  const guest = await site.join('temporary', {}, leaver);
  const held = await Promise.all([leaver, guest, neighbour].map(credentialOf));
  await ok(owner.call(`DELETE ${leaver.path}`));
  expect([await leaver.credentials(), await guest.credentials()]).toEqual([
    [],
    [],
  ]);
  await configureContact();
  expect(held.map((credential) => world.send(gate, credential))).toEqual([
    'revoked',
    'revoked',
    'accepted',
  ]);
});

test.each([
  [{ state: 'suspended' }, 'revoked', 'revoked'],
  [{ validUntil: '2099-01-01' }, 'revoked', 'revoked'],
  [{ gateIds: [] }, 'revoked', 'revoked'],
  [{ role: 'user' }, 'revoked', 'accepted'],
  [{ role: 'owner' }, 'accepted', 'accepted'],
])(
  'after %j the old credential is %s, and the guest’s %s',
  async (patch, ...statuses) => {
    const admin = await site.join('admin');
    const held = await Promise.all(
      [admin, await site.join('temporary', {}, admin)].map(credentialOf)
    );
    await ok(owner.call(`PATCH ${admin.path}`, patch));
    await configureContact();
    expect(held.map((credential) => world.send(gate, credential))).toEqual(
      statuses
    );
    await ok(
      owner.call(`PATCH ${admin.path}`, { state: 'active', allGates: true })
    );
    expect(world.send(gate, await credentialOf(admin))).toBe('accepted');
  }
);

test('neither the switch nor removing someone without a credential bumps', async () => {
  const guest = await site.join('temporary');
  await guest.credentials();
  await ok(owner.call(`PATCH ${guest.path}`, { allowOn: false }));
  expect(await guest.credentials()).toEqual([]);
  await ok(owner.call(`DELETE ${(await site.join('user')).path}`));
  expect(await keyVersion()).toBe(1);
  await ok(owner.call(`DELETE ${guest.path}`));
  expect(await keyVersion()).toBe(2);
});

test('a refresh that races a removal never outlives the bar', async () => {
  const held = [];
  for (let round = 0; round < 20; round += 1) {
    const user = await site.join('user');
    const guest = await site.join('temporary', {}, user);
    const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
    const [, ...answers] = await Promise.all([
      after(4).then(() => ok(owner.call(`DELETE ${user.path}`))),
      after(round).then(user.credentials),
      after(round).then(guest.credentials),
    ]);
    held.push(...answers.flat());
  }
  await configureContact();
  expect([
    ...new Set(held.map((credential) => world.send(gate, credential))),
  ]).toEqual(['revoked']);
});

test('a refresh that waits behind a change is issued under that change', async () => {
  const user = await site.join('user');
  const guest = await site.join('temporary', {}, user);
  await user.credentials();
  // The change stops at its bump, having already passed over the guest.
  const change = await world.stall('gates', () =>
    owner.call(`PATCH ${user.path}`, { gateIds: [] })
  );
  const refresh = guest.credentials();
  await world.untilWaiting('offline_until >=');
  await change.release();
  expect(await refresh).toEqual([]);
});

test('a 47th bar drops the oldest, whose member stays out', async () => {
  const held = [];
  for (let count = 0; count < 47; count += 1) {
    const user = await site.join('user');
    held.push(await credentialOf(user));
    await ok(owner.call(`DELETE ${user.path}`));
  }
  await configureContact();
  expect(gate.unit.flash.settings.bars).toHaveLength(46);
  expect(gate.unit.flash.settings.minKeyVersion).toBe(2);
  expect(
    held.filter((credential) => world.send(gate, credential) !== 'revoked')
  ).toEqual([]);
});

test('a bar is dropped after 24 h, raising minKeyVersion', async () => {
  const user = await site.join('user');
  await user.credentials();
  await ok(owner.call(`DELETE ${user.path}`));
  world.skew = DAY;
  await clearOldRecords(world.server.context);
  await configureContact();
  expect(gate.unit.flash.settings).toMatchObject({
    bars: [],
    minKeyVersion: 2,
    revision: 3,
  });
});
