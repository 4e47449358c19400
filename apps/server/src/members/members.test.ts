import {
  atOnce,
  guestFields,
  listOf,
  newEmail,
  ok,
  statusOf,
  until,
  useServer,
} from '../../test/harness';
import { HOUR } from '../time';

const world = useServer();
let site, owner;
beforeEach(async () => {
  site = await world.site();
  owner = site.owner;
});
const invite = (by, fields) =>
  by.call(`POST ${site.path}/members`, guestFields(fields));
const membershipOf = async (person) => (await person.sites())[0]?.membership;

test('twenty simultaneous invitations from one User leave exactly 5 guests', async () => {
  const user = await site.join('user');
  expect(await atOnce(20, () => invite(user))).toEqual({ 201: 5, 409: 15 });
  expect(await site.members(user)).toHaveLength(5);
  expect((await invite(user)).body.error.message).toContain('5 of 5');
  expect(await atOnce(6, () => invite(owner))).toEqual({ 201: 6 });
});

test('an ended window frees its place; a switch that is off does not', async () => {
  const user = await site.join('user');
  await atOnce(3, () => invite(user));
  await ok(invite(user, { mode: 'window', validUntil: world.inHours(1) }));
  const guest = await site.join('temporary', {}, user);
  await ok(user.call(`PATCH ${guest.path}`, { allowOn: false }));
  expect(await statusOf(invite(user))).toBe(409);
  world.skew = HOUR;
  expect(await site.members(user, 'guests=mine')).toHaveLength(4);
  expect(await statusOf(invite(user))).toBe(201);
});

test('a guest whom an Administrator suspends stays out', async () => {
  const user = await site.join('user');
  const guest = await site.join('temporary', {}, user);
  await ok(owner.call(`PATCH ${guest.path}`, { state: 'suspended' }));
  expect(
    await statusOf(user.call(`PATCH ${guest.path}`, { state: 'active' }))
  ).toBe(403);
  expect(await statusOf(user.call(`DELETE ${guest.path}`))).toBe(403);
  expect(await statusOf(invite(user, { email: guest.email }))).toBe(409);

  await atOnce(5, () => invite(user));
  const sixth = await owner.call(`PATCH ${guest.path}`, { state: 'active' });
  expect(sixth.body.error.code).toBe('guest_limit');
});

test.each([
  ['suspended', { state: 'suspended' }, { state: 'active' }],
  ['made an Operator', { role: 'operator' }, { role: 'user' }],
  ['out of time', null, { validUntil: null }],
])('the guests of a host who was %s stay expired', async (_, loss, repair) => {
  const user = await site.join('user', { validUntil: world.inHours(1) });
  const guest = await site.join('temporary', {}, user);
  if (loss) await ok(owner.call(`PATCH ${user.path}`, loss));
  else world.skew = 2 * HOUR;
  expect((await membershipOf(guest)).state).toBe('expired');
  expect((await ok(owner.call(`PATCH ${user.path}`, repair))).state).toBe(
    'active'
  );
  expect((await membershipOf(guest)).state).toBe('expired');

  await ok(invite(user, { email: guest.email }));
  expect(
    (await guest.sites()).map(({ membership }) => membership.state)
  ).toEqual(['active']);
});

test('a removed member loses the site and can be invited again', async () => {
  const user = await site.join('user');
  await ok(owner.call(`DELETE ${user.path}`));
  expect(await user.sites()).toEqual([]);
  await ok(
    owner.call(`POST ${site.path}/members`, {
      email: user.email,
      role: 'admin',
    })
  );
  expect(await site.members(user)).toHaveLength(2);
});

test('a member who is made temporary becomes the guest of whoever did it', async () => {
  const [admin, user] = [await site.join('admin'), await site.join('user')];
  const guest = await ok(
    admin.call(`PATCH ${user.path}`, {
      role: 'temporary',
      validUntil: world.inHours(5),
    })
  );
  expect(guest).toMatchObject({
    mode: 'window',
    grantedById: admin.account.id,
  });
  await ok(
    owner.call(`PATCH ${user.path}`, { role: 'user', validUntil: null })
  );
  await ok(owner.call(`DELETE ${admin.path}`));
  expect(await membershipOf(user)).toMatchObject({
    state: 'active',
    mode: 'permanent',
  });
});

test('ids from another site reach nothing', async () => {
  const other = await world.site();
  const [stranger, gate] = [await other.join('user'), await other.pair()];
  expect(
    await statusOf(
      owner.call(`DELETE ${site.path}/members/${stranger.member.id}`)
    )
  ).toBe(404);
  expect((await invite(owner, { gateIds: [gate.id] })).body.error.field).toBe(
    'gateIds'
  );
});

test.each([
  ['2099-12-31', '2099-12-31T23:00:00.000Z'],
  ['2099-07-01', '2099-07-01T22:00:00.000Z'],
  ['2099-07-01T08:30+02:00', '2099-07-01T06:30:00.000Z'],
])('in Berlin, the end %s is %s', async (validUntil, instant) => {
  expect((await site.join('user', { validUntil })).member.validUntil).toBe(
    instant
  );
});

test('an Operator lists managers alone, and a User their guests', async () => {
  const [operator, user] = [
    await site.join('operator'),
    await site.join('user'),
  ];
  const guest = await site.join('temporary', {}, user);
  await site.join('temporary');
  expect((await site.members(operator)).map(({ role }) => role).sort()).toEqual(
    ['operator', 'owner']
  );
  expect(await site.members(operator, `id=${user.member.id}`)).toEqual([]);
  expect(await site.members(user)).toEqual([guest.member]);
});

test('members come 100 a page, and search text stays text', async () => {
  await ok(
    owner.call(
      `POST ${site.path}/import`,
      `${listOf(148)}\nflat_1@example.org,user,,`
    )
  );
  await world.sql('delete from invitation_mails');
  const first = await ok(owner.call(`GET ${site.path}/members`));
  const second = await ok(
    owner.call(`GET ${site.path}/members?cursor=${first.nextCursor}`)
  );
  expect([first.members.length, second.nextCursor]).toEqual([100, null]);
  expect(
    new Set([...first.members, ...second.members].map(({ id }) => id)).size
  ).toBe(150);
  expect(await site.members(owner, 'q=_')).toHaveLength(1);
  expect(await site.members(owner, 'q=FLAT')).toHaveLength(1);
  expect(await site.members(owner, 'q=%25')).toHaveLength(0);
});

test('line breaks, markup and placeholders in a name stay text in mail', async () => {
  site = await world.site({
    name: '<b>A</b>\r\nBcc: x@example.org {{inviter}} $t(role.owner)',
  });
  const email = newEmail();
  await ok(invite(site.owner, { email }));
  await until(() => world.mail.mailTo(email).length > 0);
  const [mail] = world.mail.mailTo(email);
  expect(mail.recipients).toEqual([email]);
  expect([mail.html, mail.bcc]).toEqual([undefined, undefined]);
  for (const part of [mail.subject, mail.text])
    expect(part).toContain(site.name);
});

test('past 10,000 invitations in a day, the next is refused whole', async () => {
  await world.sql(
    `insert into invitation_mails (recipient, inviter, site_name, created_at)
     select 'a@example.org', $1, 'A', now() from generate_series(1, 9999)`,
    [owner.email]
  );
  expect(
    await statusOf(owner.call(`POST ${site.path}/import`, listOf(2)))
  ).toBe(429);
  expect(await site.members()).toHaveLength(1);
});
