import { administer } from '@liftbar/stand-ins/database';
import { startMailCatcher } from '@liftbar/stand-ins/mail-catcher';
import { spawnServer } from '@liftbar/stand-ins/server-process';
import { clearOldRecords } from '../src/jobs/housekeeping';
import { sendDueInvitations } from '../src/mail/invitations';
import { DAY, MINUTE } from '../src/time';
import {
  atOnce,
  caller,
  eventAt,
  guestFields,
  listOf,
  newEmail,
  ok,
  statusOf,
  until,
  useServer,
} from './harness';

const world = useServer();

const spawned = [];
afterEach(() =>
  Promise.all(spawned.splice(0).map((server) => server.stop('SIGKILL')))
);

async function separateServer(options) {
  const [server, site] = await Promise.all([
    spawnServer(world.settings, options),
    world.site(),
  ]);
  spawned.push(server);
  return { server, site, call: caller(server.url, site.owner.token) };
}

test.each([
  [
    { SERVER_KEY: 'short', SMTP_URL: '' },
    /^SMTP_URL must be .*\nSERVER_KEY must be .*\n$/,
  ],
  [
    { SERVER_KEY: Buffer.alloc(32).toString('base64') },
    /^SERVER_KEY is not the key/,
  ],
])('it refuses to start with %j', async (settings, message) => {
  await (await world.site()).pair();
  await expect(spawnServer({ ...world.settings, ...settings })).rejects.toThrow(
    message
  );
});

test('killed in an import, it keeps what it acknowledged and no half', async () => {
  const { server, site, call } = await separateServer();
  await ok(call(`POST ${site.path}/import`, listOf(3)));
  const { answer, release } = await world.stall('accounts', () =>
    call(`POST ${site.path}/import`, listOf(500))
  );
  await server.stop('SIGKILL');
  await release();
  expect(await answer).toBe('no answer');
  expect(await site.members()).toHaveLength(4);
  expect(
    await world.sql('select 1 from invitation_mails where inviter = $1', [
      site.owner.email,
    ])
  ).toHaveLength(3);
});

test('killed in an upload, it takes the same events again', async () => {
  const { server, site, call } = await separateServer();
  const gate = await site.pair();
  const events = [eventAt(gate), eventAt(gate, { revision: 1 })];
  await ok(call('POST /events', { events: [events[0]] }));
  const { release } = await world.stall('gates', () =>
    call('POST /events', { events })
  );
  await server.stop('SIGKILL');
  await release();
  expect(
    (await ok(site.owner.call('POST /events', { events }))).results
  ).toMatchObject([{ status: 'duplicate' }, { status: 'stored' }]);
});

test('on SIGTERM it finishes open requests', async () => {
  let log = '';
  const { server, site, call } = await separateServer({
    onLog: (line) => (log += line),
  });
  const { answer, release } = await world.stall('accounts', () =>
    call(`POST ${site.path}/import`, listOf(2))
  );
  const exitCode = server.stop();
  await until(() => log.includes('stopping'));
  await release();
  expect([(await answer).body.added, await exitCode]).toEqual([2, 0]);
});

test('its log holds no code, token, secret or key, even when a query fails', async () => {
  let log = '';
  const { server, site, call } = await separateServer({
    onLog: (line) => (log += line),
  });
  const { email } = site.owner;
  await site.pair();
  await ok(call('POST /auth/code', { email }));
  const code = world.mail.lastCode(email);
  const { token } = await ok(call('POST /auth/session', { email, code }));
  const [{ secret }] = (await ok(call('POST /credentials/refresh')))
    .credentials;
  await world.sql('alter table sign_in_codes rename to broken');
  await call('POST /auth/code', { email });
  await world.sql('alter table broken rename to sign_in_codes');
  await server.stop();
  expect(log).toContain('request failed');
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  for (const hidden of [
    token,
    site.owner.token,
    secret,
    world.settings.SERVER_KEY,
    email,
  ])
    expect(log).not.toContain(hidden);
});

test('with its database cut off it answers 503, and recovers', async () => {
  const { owner, path } = await world.site();
  const invite = () => owner.call(`POST ${path}/members`, guestFields());
  const { name } = world.database;
  const { answer } = await world.stall('accounts', invite);
  await administer(`alter database ${name} allow_connections false`);
  await administer(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = '${name}' order by wait_event_type = 'Lock' desc`);
  const answers = await Promise.all([
    answer,
    invite(),
    world.call('GET /health'),
    world.call('POST /auth/code', { email: newEmail() }),
  ]);
  await administer(`alter database ${name} allow_connections true`);
  expect(answers.map(({ status, body }) => [status, body.error?.code])).toEqual(
    Array(4).fill([503, 'unavailable'])
  );
  expect(await atOnce(12, invite)).toEqual({ 201: 12 });
});

test('with SMTP away a code gets 503, and an invitation is mailed later', async () => {
  const site = await world.site();
  const askCode = () =>
    world.call('POST /auth/code', { email: site.owner.email });
  await world.mail.stop();
  for (let tries = 0; tries < 6; tries += 1)
    expect(await statusOf(askCode())).toBe(503);
  const user = await site.join('user');
  expect(await user.sites()).toHaveLength(1);

  world.mail = await startMailCatcher(world.mail.port);
  expect(await statusOf(askCode())).toBe(204);
  world.skew = 2 * MINUTE;
  await sendDueInvitations(world.server.context, new AbortController().signal);
  await until(() => world.mail.mailTo(user.email).length > 0);
});

test('old codes, sign-ins, pairing attempts, limits and mail are cleared', async () => {
  const site = await world.site();
  await Promise.all([
    site.pair(),
    site.join('user'),
    world.call('POST /auth/code', { email: newEmail() }),
  ]);
  const filled = async () => {
    await clearOldRecords(world.server.context);
    const tables = [
      'sign_in_codes',
      'sessions',
      'pairings',
      'rate_limits',
      'invitation_mails',
    ];
    return Promise.all(
      tables.map(
        async (table) =>
          (await world.sql(`select 1 from ${table} limit 1`)).length
      )
    );
  };
  expect(await filled()).toEqual([1, 1, 1, 1, 1]);
  world.skew = 91 * DAY;
  expect(await filled()).toEqual([0, 0, 0, 0, 0]);
});
