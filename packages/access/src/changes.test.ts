import { inHours, member, NOW, only } from '../test/members';
import { termsAfterPatch, termsOfInvitation } from '.';

const admin = member('admin');
const user = member('user');
const guest = member('temporary');
const patch = (actor, target, fields, host = actor) =>
  termsAfterPatch(
    { actor, target, ownerId: 'founder', now: NOW },
    fields,
    host
  );

test.each([
  [admin, { role: 'owner' }, /higher than your own/],
  [user, { role: 'user' }, /Owner or Administrator/],
  [member('operator'), { mode: 'whileAllowed' }, /cannot invite/],
  [guest, { mode: 'whileAllowed' }, /cannot invite/],
  [member('admin', { state: 'suspended' }), { role: 'user' }, /suspended/],
  [user, {}, /needs an end/],
  [user, { mode: 'permanent' }, /fixed window/],
  [user, { validUntil: inHours(30 * 24 + 1) }, /30 days/],
  [user, { validUntil: inHours(-1) }, /past/],
  [user, { validFrom: inHours(3), validUntil: inHours(2) }, /after the start/],
  [member('user', only('a')), { mode: 'whileAllowed', gateIds: ['b'] }, /host/],
])('invitation %# is refused', (actor, request, reason) => {
  expect(() =>
    termsOfInvitation(actor, { role: 'temporary', ...request }, NOW)
  ).toThrow(reason);
});

test('naming no gates means all, and an empty list means none', () => {
  const invite = (gateIds) =>
    termsOfInvitation(admin, { role: 'user', gateIds }, NOW);
  expect(invite(undefined).allGates).toBe(true);
  expect(invite([])).toMatchObject(only());
});

test.each([
  [admin, admin, { role: 'user' }, /your own membership/],
  [admin, member('owner'), { role: 'user' }, /Only an Owner/],
  [
    member('owner'),
    member('owner', { accountId: 'founder' }),
    { role: 'user' },
    /created the site/,
  ],
  [admin, user, { role: 'temporary' }, /needs an end/],
  [user, guest, { role: 'user' }, /Owner or Administrator/],
  [user, { ...guest, grantedById: 'other' }, { allowOn: false }, /own guests/],
  [user, { ...guest, state: 'suspended' }, { allowOn: true }, /suspended/],
  [admin, { ...guest, state: 'expired' }, { validUntil: inHours(5) }, /again/],
  [
    admin,
    { ...user, validUntil: inHours(-1) },
    { state: 'active' },
    /later end/,
  ],
])('change %# is refused', (actor, target, fields, reason) => {
  expect(() => patch(actor, target, fields)).toThrow(reason);
});

test('a later end revives an expired member, and leaves a suspension', () => {
  const later = { validUntil: inHours(9) };
  expect(patch(admin, { ...user, validUntil: inHours(-1) }, later).state).toBe(
    'active'
  );
  expect(patch(admin, { ...user, state: 'suspended' }, later).state).toBe(
    'suspended'
  );
});

test('a member who becomes a guest gets a window from now', () => {
  expect(
    patch(admin, user, { role: 'temporary', validUntil: inHours(5) })
  ).toMatchObject({
    mode: 'window',
    validFrom: inHours(0),
  });
});

test('a host who lost a gate can still switch the guest off', () => {
  const host = member('user', only('a'));
  expect(
    patch(host, { ...guest, ...only('a', 'b') }, { allowOn: false })
  ).toMatchObject({
    allowOn: false,
    gateIds: ['a'],
  });
});
