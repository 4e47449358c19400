import { createScratchDatabase, runSql } from '@liftbar/stand-ins/database';
import { startMailCatcher } from '@liftbar/stand-ins/mail-catcher';
import { localSettings, spawnServer } from '@liftbar/stand-ins/server-process';
import {
  atOnce,
  caller,
  eventAt,
  guestFields,
  newEmail,
  ok,
  siteHandle,
} from './harness';

let database, mail, copies;
const either = (index, token) => caller(copies[index % 2].url, token);

async function person() {
  const email = newEmail();
  await ok(either(0)('POST /auth/code', { email }));
  const { token } = await ok(
    either(1)('POST /auth/session', { email, code: mail.lastCode(email) })
  );
  return { email, token, call: either(0, token) };
}

async function newSite() {
  const owner = await person();
  return siteHandle(
    { person },
    await ok(owner.call('POST /sites', { name: 'A', timeZone: 'UTC' })),
    owner
  );
}

beforeAll(async () => {
  [database, mail] = await Promise.all([
    createScratchDatabase(),
    startMailCatcher(),
  ]);
  copies = await Promise.all(
    [0, 1].map(() => spawnServer(localSettings(database.url, mail.url)))
  );
});

afterAll(async () => {
  await Promise.all(copies.map((copy) => copy.stop()));
  await Promise.all([mail.stop(), database.drop()]);
});

test('copies that start at once migrate once', async () => {
  const applied = await runSql(
    database.url,
    'select distinct count(*)::int from drizzle.__drizzle_migrations group by hash'
  );
  expect(applied).toEqual([{ count: 1 }]);
});

test('sign-in limits are counted together', async () => {
  const email = newEmail();
  expect(
    await atOnce(10, (index) => either(index)('POST /auth/code', { email }))
  ).toEqual({ 204: 5, 429: 5 });
  const guess = { email: newEmail(), code: '000000' };
  expect(
    await atOnce(40, (index) => either(index)('POST /auth/session', guess))
  ).toEqual({ 401: 30, 429: 10 });
});

test('the guest limit holds', async () => {
  const site = await newSite();
  const { token } = await site.join('user');
  expect(
    await atOnce(20, (index) =>
      either(index, token)(`POST ${site.path}/members`, guestFields())
    )
  ).toEqual({ 201: 5, 409: 15 });
});

test('the same events, sent to both in opposite orders, are stored once', async () => {
  const site = await newSite();
  const gate = await site.pair();
  const events = Array.from({ length: 200 }, () =>
    eventAt(gate, { revision: 1 })
  );
  const answers = await Promise.all(
    [events, events.toReversed()].map((batch, index) =>
      ok(either(index, site.owner.token)('POST /events', { events: batch }))
    )
  );
  expect(
    answers
      .flatMap(({ results }) => results)
      .filter(({ status }) => status === 'stored')
  ).toHaveLength(200);
});
