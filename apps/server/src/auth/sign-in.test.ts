import {
  atOnce,
  caller,
  newEmail,
  ok,
  statusOf,
  useServer,
} from '../../test/harness';
import { DAY, MINUTE } from '../time';

const world = useServer();
const askCode = (email) => world.call('POST /auth/code', { email });
const tryCode = (email, code) =>
  world.call('POST /auth/session', { email, code });

async function mailedCode(email = newEmail()) {
  await ok(askCode(email));
  const code = world.mail.lastCode(email);
  return { email, code, wrong: code === '000000' ? '111111' : '000000' };
}

test('a mailed code signs in once, and signing out ends the token', async () => {
  await ok(askCode(' Ann.Lee@Example.org '));
  const email = 'ann.lee@example.org';
  const code = world.mail.lastCode(email);
  expect(world.mail.mailTo(email)[0].text).toContain(code);
  const { token, account } = await ok(tryCode('ANN.LEE@example.org', code));
  expect(account).toMatchObject({ email, displayName: 'ann.lee' });
  expect(await statusOf(tryCode(email, code))).toBe(401);

  const call = caller(world.url, token);
  expect(await ok(call('GET /sites'))).toEqual({ sites: [] });
  expect(await statusOf(call('DELETE /auth/session'))).toBe(204);
  expect(await statusOf(call('GET /sites'))).toBe(401);
});

test('one code used twice at once gives one session', async () => {
  const { email, code } = await mailedCode();
  expect(await atOnce(4, () => tryCode(email, code))).toEqual({
    200: 1,
    401: 3,
  });
});

test('a code lapses after 10 minutes', async () => {
  const { email, code } = await mailedCode();
  world.skew = 10 * MINUTE;
  expect(await statusOf(tryCode(email, code))).toBe(401);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong guesses the right code gets %i', async (guesses, status) => {
  const { email, code, wrong } = await mailedCode();
  await atOnce(guesses, () => tryCode(email, wrong));
  expect(await statusOf(tryCode(email, code))).toBe(status);
});

test('30 wrong guesses close an address for the day', async () => {
  const { email, wrong } = await mailedCode();
  expect(await atOnce(32, () => tryCode(email, wrong))).toEqual({
    401: 30,
    429: 2,
  });
  const refused = await tryCode(email, (await mailedCode(email)).code);
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(80_000);
});

test('a sign-in lasts until 90 days pass without use', async () => {
  const { call } = await world.person();
  for (const [days, status] of [
    [89, 200],
    [178, 200],
    [269, 401],
  ]) {
    world.skew = days * DAY;
    expect(await statusOf(call('GET /sites'))).toBe(status);
  }
});

test('invitations attach at sign-in, and a suspension stays', async () => {
  const [one, other] = [
    await world.site({ name: 'A' }),
    await world.site({ name: 'B' }),
  ];
  const email = newEmail();
  const invite = (site) =>
    ok(site.owner.call(`POST ${site.path}/members`, { email, role: 'user' }));
  expect(await invite(one)).toMatchObject({
    state: 'invited',
    accountId: null,
  });
  await ok(
    other.owner.call(
      `PATCH ${other.path}/members/${(await invite(other)).id}`,
      { state: 'suspended' }
    )
  );
  const sites = await (await world.person(email)).sites();
  expect(sites.map(({ membership }) => membership.state)).toEqual([
    'active',
    'suspended',
  ]);
});

test('codes, tokens and gate keys are not stored in the clear', async () => {
  const { code } = await mailedCode();
  const site = await world.site();
  const { unit } = await site.pair();
  const rows = await world.sql(`select code_hash as kept from sign_in_codes
    union select token_hash from sessions union select encrypted_key from gates`);
  const kept = Buffer.concat(rows.map((row) => row.kept));
  expect(rows.length).toBeGreaterThan(2);
  for (const secret of [
    code,
    site.owner.token,
    Buffer.from(site.owner.token, 'base64url'),
    Buffer.from(unit.flash.gateKey, 'hex'),
  ]) {
    expect(kept.includes(secret)).toBe(false);
  }
});

test('an IP address gets 200 codes, whatever it claims to forward', async () => {
  await mailedCode();
  await world.sql(
    `update rate_limits set points = 199 where key like 'codes-ip%'`
  );
  const send = (index) =>
    world.call(
      'POST /auth/code',
      { email: newEmail() },
      { 'x-forwarded-for': `127.0.1.${index}` }
    );
  expect(await atOnce(3, send)).toEqual({ 204: 1, 429: 2 });
});
