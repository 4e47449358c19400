import fc from 'fast-check';
import { HOUR, inHours, member, NOW, only } from '../test/members';
import {
  capByHost,
  coversGate,
  credentialWindow,
  losesAccess,
  mayOpenOfflineUntil,
  placesTaken,
  standingAt,
} from '.';

test('a window includes its start and not its end', () => {
  const guest = member('temporary', {
    mode: 'window',
    validFrom: inHours(0),
    validUntil: inHours(1),
  });
  expect(
    [-1, 0, HOUR - 1, HOUR].map((ms) => standingAt(guest, NOW + ms))
  ).toEqual(['notStarted', 'good', 'good', 'expired']);
});

test.each([
  [{}, [0, 24]],
  [{ validUntil: inHours(2) }, [0, 2]],
  [{ validFrom: inHours(23) }, [23, 24]],
  [{ validFrom: inHours(24) }, null],
  [{ validUntil: inHours(0) }, null],
  [{ state: 'suspended' }, null],
  [{ allowOn: false }, null],
])('the credential of %j spans the hours %j', (fields, hours) => {
  const span = credentialWindow(member('temporary', fields), NOW);
  expect(span && Object.values(span).map((at) => (at - NOW) / HOUR)).toEqual(
    hours
  );
});

test('a guest never opens when or where the host cannot', () => {
  const terms = fc.record({
    state: fc.constantFrom('active', 'active', 'suspended', 'revoked'),
    validUntil: fc.option(fc.integer({ min: -5, max: 40 }).map(inHours)),
    allGates: fc.boolean(),
    gateIds: fc.subarray(['a', 'b']),
  });
  fc.assert(
    fc.property(terms, terms, (ofGuest, ofHost) => {
      const host = member('user', ofHost);
      const guest = capByHost(member('temporary', ofGuest), host, NOW);
      const reach = (who) =>
        (coversGate(who, 'a') && credentialWindow(who, NOW)?.expiresAt) || 0;
      expect(reach(guest)).toBeLessThanOrEqual(reach(host));
    }),
    { seed: 1, numRuns: 500 }
  );
});

test('a host who becomes an Operator loses their guests', () => {
  expect(capByHost(member('temporary'), member('operator'), NOW).state).toBe(
    'expired'
  );
});

test('a switched-off guest keeps a place, an ended one does not', () => {
  const guests = [
    { allowOn: false },
    { state: 'invited' },
    { validUntil: inHours(-1) },
  ];
  expect(
    placesTaken(
      guests.map((fields) => member('temporary', fields)),
      NOW
    )
  ).toBe(2);
});

test.each([
  [{ state: 'revoked' }, true],
  [{ state: 'suspended' }, true],
  [{ role: 'user' }, true],
  [{ validUntil: inHours(5) }, true],
  [{ validFrom: inHours(5) }, true],
  [only('b'), true],
  [only('a'), false],
  [{ role: 'admin' }, false],
  [{ mode: 'whileAllowed', allowOn: false }, false],
])('the change %j takes gate a away: %s', (change, expected) => {
  const before = member('operator');
  expect(losesAccess(before, { ...before, ...change }, 'a', NOW)).toBe(
    expected
  );
});

test.each([
  [{}, NOW + 24 * HOUR],
  [{ accountId: null, state: 'invited' }, null],
  [{ validUntil: inHours(1), offlineUntil: inHours(9) }, NOW + 9 * HOUR],
  [{ state: 'suspended', offlineUntil: inHours(-1) }, null],
])('the offline reach of %j', (fields, until) => {
  expect(mayOpenOfflineUntil(member('user', fields), NOW)).toBe(until);
});
