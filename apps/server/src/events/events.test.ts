import { eventAt, ok, statusOf, useServer } from '../../test/harness';
import { HOUR } from '../time';

const world = useServer();
let site, gate, user;
beforeEach(async () => {
  site = await world.site();
  gate = await site.pair('North');
  user = await site.join('user');
});
const upload = async (person, ...events) =>
  (await ok(person.call('POST /events', { events }))).results.map(
    ({ status }) => status
  );
const list = (person, query = `siteId=${site.id}`) =>
  ok(person.call(`GET /events?${query}`));

test('each event gets its own answer, and is stored once', async () => {
  const foreign = await (await world.site()).pair();
  const event = eventAt(gate, {
    accountId: site.owner.account.id,
    offline: true,
  });
  const bad = [
    null,
    eventAt(gate, { kind: 'pair' }),
    eventAt(foreign),
    eventAt(gate, { siteId: foreign.siteId }),
  ];
  expect(await upload(user, ...bad, event, event)).toEqual([
    ...bad.map(() => 'rejected'),
    'stored',
    'duplicate',
  ]);
  expect(await upload(user, event)).toEqual(['duplicate']);
  expect((await list(user)).events).toEqual([
    {
      ...event,
      accountId: user.account.id,
      accountEmail: user.email,
      gateName: 'North',
      siteName: site.name,
    },
  ]);
});

test('late events from a former member and a removed gate are taken', async () => {
  await ok(site.owner.call(`DELETE ${user.path}`));
  await ok(site.owner.call(`DELETE /gates/${gate.id}`));
  expect(await upload(user, eventAt(gate))).toEqual(['stored']);
});

test('only a manager’s report changes firmware and delivered revision', async () => {
  world.skew = 3 * HOUR;
  const stored = async () => (await user.sites())[0].gates[0];
  const at = world.inHours(-1);
  await upload(user, eventAt(gate, { at, firmware: '9.9.9', revision: 1 }));
  expect(await stored()).toMatchObject({
    lastSeenAt: at,
    firmware: '1.0.0',
    deliveredRevision: 0,
  });
  await upload(
    site.owner,
    eventAt(gate, { at, kind: 'configure', firmware: '1.2.0', revision: 1 })
  );
  await upload(
    site.owner,
    eventAt(gate, { at: world.inHours(-2), firmware: '1.1.0', revision: 0 })
  );
  await upload(
    site.owner,
    eventAt(gate, { at, revision: 99 }),
    eventAt(gate, { at: world.inHours(0) })
  );
  expect(await stored()).toMatchObject({
    lastSeenAt: at,
    firmware: '1.2.0',
    deliveredRevision: 1,
  });
});

test('an event cannot be dated in the future', async () => {
  await upload(user, eventAt(gate, { at: '2999-01-01T00:00:00Z' }));
  expect(Date.parse((await list(user)).events[0].at)).toBeLessThanOrEqual(
    Date.now()
  );
});

test('across sites, a person sees all where they manage and their own elsewhere', async () => {
  const other = await world.site({ name: 'Other' });
  await other.pair();
  await ok(
    other.owner.call(`POST ${other.path}/members`, {
      email: user.email,
      role: 'operator',
    })
  );
  await upload(site.owner, eventAt(gate));
  await upload(user, eventAt(gate));
  expect((await list(user, '')).events).toMatchObject([
    { kind: 'open', accountId: user.account.id },
    { kind: 'pair', siteName: 'Other' },
  ]);
});

test('pages skip and repeat nothing, also within one instant', async () => {
  const at = world.inHours(-1);
  const events = Array.from({ length: 201 }, () => eventAt(gate, { at }));
  expect(await statusOf(user.call('POST /events', { events }))).toBe(400);
  await upload(user, ...events.slice(1));
  const first = await list(user);
  const second = await list(
    user,
    `gateId=${gate.id}&cursor=${first.nextCursor}`
  );
  expect(
    new Set([...first.events, ...second.events].map(({ id }) => id)).size
  ).toBe(200);
  expect(second.nextCursor).toBeNull();
});
