import vectors from '@liftbar/protocol/vectors.json';
import { errorBodySchema } from '@liftbar/types';
import fc from 'fast-check';
import {
  atOnce,
  base64,
  eventAt,
  guestFields,
  statusOf,
  useServer,
} from './harness';

const world = useServer();

const nastyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    '\0',
    'a\0@example.org',
    '\ud800',
    "'; drop table sites; --",
    '%',
    'x'.repeat(5000),
    '__proto__',
    '0000-01-01',
    '9999-12-31',
    '9999-12-31T23:59:59-23:00',
    '2099-02-30',
    '2099-01-01T00:00:00+23:59',
    '00000000-0000-0000-0000-000000000000',
    '+05:30'
  )
);
const nastyValue = fc.oneof(
  nastyText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, -1, 2 ** 31, 1e308, 0.5)
);
const inUrl = (text) => encodeURIComponent(text.toWellFormed());

async function routesOfNewSite() {
  const site = await world.site();
  const [gate, member] = [await site.pair(), await site.join('user')];
  const offer = base64(Buffer.from(vectors.pairing.offer, 'hex'));
  const validUntil = world.inHours(9);
  const routes = [
    ['POST /auth/code', { email: 'a@example.org' }],
    ['POST /auth/session', { email: 'a@example.org', code: '123456' }],
    ['POST /sites', { name: 'A', timeZone: 'UTC' }],
    [
      `POST ${site.path}/members`,
      guestFields({ validFrom: null, validUntil, gateIds: [gate.id] }),
    ],
    [
      `PATCH ${member.path}`,
      {
        role: 'user',
        state: 'active',
        validUntil,
        gateIds: [],
        allGates: false,
      },
    ],
    [`POST ${site.path}/import`, { file: '' }],
    [
      'POST /gates/pairings',
      {
        siteId: site.id,
        name: 'B',
        moduleId: 'a1b2c3d4e5',
        setupCode: '12345678',
        offer,
      },
    ],
    ['POST /gates', { pairingId: gate.id, proof: base64(Buffer.alloc(32)) }],
    [`PATCH /gates/${gate.id}`, { name: 'C', pulseMs: 500, autoCloseSec: 5 }],
    [`POST /gates/${gate.id}/time`, { nonce: base64(Buffer.alloc(16)) }],
    ['POST /credentials/refresh', { extra: '' }],
    ['POST /events', { events: [] }],
  ];
  return { site, gate, routes, call: site.owner.call };
}

async function expectCleanAnswer(pending) {
  const { status, body } = await pending;
  expect(status).toBeLessThan(500);
  if (status >= 400)
    expect(errorBodySchema.parse(body).error.message).not.toMatch(
      /node_modules|\.ts:\d/
    );
}

const check = (numRuns, ...property) =>
  fc.assert(fc.asyncProperty(...property), {
    seed: 11,
    numRuns,
    endOnFailure: true,
  });

test('any value in any field of any body', async () => {
  const { routes, call } = await routesOfNewSite();
  const fields = routes.flatMap(([route, body]) =>
    Object.keys(body).map((field) => ({ route, body, field }))
  );
  await check(
    1000,
    fc.constantFrom(...fields),
    nastyValue,
    ({ route, body, field }, value) =>
      expectCleanAnswer(call(route, { ...body, [field]: value }))
  );
});

test('any value in any field of an event or cell of a list', async () => {
  const { site, gate, call } = await routesOfNewSite();
  const event = () => eventAt(gate, { firmware: '1.0.0', revision: 1 });
  await check(
    300,
    fc.constantFrom(...Object.keys(event())),
    nastyValue,
    async (field, value) => {
      expect(
        await statusOf(
          call('POST /events', { events: [{ ...event(), [field]: value }] })
        )
      ).toBe(200);
    }
  );
  await check(200, fc.nat(3), nastyText, (column, text) => {
    const row = [guestFields().email, 'user', '', ''].with(column, text);
    return expectCleanAnswer(
      call(`POST ${site.path}/import`, `email,role,valid_until,gates\n${row}`)
    );
  });
});

test('bad ids, queries and cursors', async () => {
  const { site, call } = await routesOfNewSite();
  const routes = [
    'DELETE /sites/*',
    'GET /sites/*/members',
    'GET /sites/*/template',
    `DELETE ${site.path}/members/*`,
    'DELETE /gates/*',
    `GET ${site.path}/members?q=*`,
    `GET ${site.path}/members?q=*&q=b`,
    `GET ${site.path}/members?cursor=*`,
    'GET /events?siteId=*',
    'GET /events?gateId=*',
    'GET /events?cursor=*',
    'GET /sites?*',
    'GET /health?*',
    'GET /x*',
  ];
  const cursor = fc
    .oneof(nastyValue, fc.record({ at: nastyText, id: fc.constant('abc') }))
    .map((value) =>
      Buffer.from(JSON.stringify(value ?? null)).toString('base64url')
    );
  await check(
    800,
    fc.constantFrom(...routes),
    fc.oneof(nastyText.map(inUrl), cursor, fc.constant('%E0%A4%A')),
    (route, text) => expectCleanAnswer(call(route.replace('*', () => text)))
  );
});

test('broken, nested and huge bodies', async () => {
  const { routes, call } = await routesOfNewSite();
  const json = { 'content-type': 'application/json' };
  const nested = '['.repeat(30_000) + ']'.repeat(30_000);
  for (const [route, body] of routes) {
    for (const text of [
      '',
      '{',
      'null',
      '[]',
      nested,
      `{"${Object.keys(body)[0]}":${nested}}`,
    ]) {
      await expectCleanAnswer(call(route, text, json));
    }
    await expectCleanAnswer(
      call(route, '{}', { 'content-type': 'application/json; charset=latin9' })
    );
    await expectCleanAnswer(
      call(route, '{}', { ...json, 'content-encoding': 'gzip' })
    );
  }
  expect(
    await call('POST /sites', { name: 'x'.repeat(200_000) })
  ).toMatchObject({
    status: 413,
    body: { error: { message: expect.stringContaining('128 KB') } },
  });
});

test('a 400 names its field, under safe headers', async () => {
  const { body, headers } = await world.call('POST /auth/code', { email: 7 });
  expect(body.error).toMatchObject({
    code: 'invalid',
    message: expect.stringMatching(/^email: /),
  });
  expect(
    ['x-content-type-options', 'cache-control', 'x-powered-by'].map((name) =>
      headers.get(name)
    )
  ).toEqual(['nosniff', 'no-store', null]);
});

test('an account past 1,200 requests a minute is refused, and no other', async () => {
  const [busy, calm] = [await world.person(), await world.person()];
  for (let batch = 0; batch < 24; batch += 1)
    await atOnce(50, () => busy.call('GET /sites'));
  expect([
    await statusOf(busy.call('GET /sites')),
    await statusOf(calm.call('GET /sites')),
  ]).toEqual([429, 200]);
});
