import { SimulatedModule } from '@liftbar/stand-ins/simulated-module';
import vectors from '@liftbar/protocol/vectors.json';
import {
  base64,
  eventAt,
  guestFields,
  listOf,
  newEmail,
  ok,
  useServer,
} from './harness';

const world = useServer();

const CALLERS = [
  'owner',
  'admin',
  'operator',
  'user',
  'temporary',
  'suspended',
  'expired',
  'removed',
  'outsider',
  'signed out',
];

// Routes run in this order on one site, so the destructive ones come last.
// prettier-ignore
const EXPECTED = {
  //                    own  adm  ope  usr  tmp  sus  exp  rem  out  none
  'health':            [200, 200, 200, 200, 200, 200, 200, 200, 200, 200],
  'ask for a code':    [204, 204, 204, 204, 204, 204, 204, 204, 204, 204],
  'sign in':           [200, 200, 200, 200, 200, 200, 200, 200, 200, 200],
  'list sites':        [200, 200, 200, 200, 200, 200, 200, 200, 200, 401],
  'create a site':     [201, 201, 201, 201, 201, 201, 201, 201, 201, 401],
  'refresh':           [200, 200, 200, 200, 200, 200, 200, 200, 200, 401],
  'list members':      [200, 200, 200, 200, 403, 403, 403, 403, 404, 401],
  'add an owner':      [201, 403, 403, 403, 403, 403, 403, 403, 404, 401],
  'add a user':        [201, 201, 403, 403, 403, 403, 403, 403, 404, 401],
  'invite a guest':    [201, 201, 403, 201, 403, 403, 403, 403, 404, 401],
  'switch a guest':    [200, 200, 403, 403, 403, 403, 403, 403, 404, 401],
  'change a member':   [200, 200, 403, 403, 403, 403, 403, 403, 404, 401],
  'remove a member':   [204, 204, 403, 403, 403, 403, 403, 403, 404, 401],
  'remove the founder':[403, 403, 403, 403, 403, 403, 403, 403, 404, 401],
  'get the template':  [200, 200, 403, 403, 403, 403, 403, 403, 404, 401],
  'preview a list':    [200, 200, 403, 403, 403, 403, 403, 403, 404, 401],
  'import a list':     [200, 200, 403, 403, 403, 403, 403, 403, 404, 401],
  'finish a pairing':  [201, 201, 201, 403, 403, 403, 403, 403, 404, 401],
  'start a pairing':   [200, 200, 200, 403, 403, 403, 403, 403, 404, 401],
  'change a gate':     [200, 200, 200, 403, 403, 403, 403, 403, 404, 401],
  'get the time':      [200, 200, 200, 200, 200, 403, 403, 403, 404, 401],
  'list events':       [200, 200, 200, 200, 200, 200, 200, 200, 404, 401],
  'upload events':     [200, 200, 200, 200, 200, 200, 200, 200, 200, 401],
  'remove a gate':     [204, 204, 204, 403, 403, 403, 403, 403, 404, 401],
  'delete the site':   [204, 403, 403, 403, 403, 403, 403, 403, 404, 401],
  'sign out':          [204, 204, 204, 204, 204, 204, 204, 204, 204, 401],
};

async function enter(site, kind) {
  if (kind === 'signed out')
    return { call: world.call, account: site.owner.account };
  if (kind === 'outsider') return (await world.site()).owner;
  if (CALLERS.indexOf(kind) < 5) return site.join(kind);
  const admin = await site.join('admin', { validUntil: world.inHours(1) });
  if (kind === 'suspended')
    await ok(site.owner.call(`PATCH ${admin.path}`, { state: 'suspended' }));
  if (kind === 'removed') await ok(site.owner.call(`DELETE ${admin.path}`));
  if (kind === 'expired') world.skew = 3_600_000;
  return admin;
}

async function requestsOn(site, { call, account }) {
  const [founder] = (await site.owner.sites()).map(
    ({ membership }) => membership
  );
  const gate = await site.pair();
  const member = await site.join('user');
  const guest = await site.join('temporary', {}, member);
  const proof = await site.prove(new SimulatedModule(), 'Second');
  await world.sql('update pairings set account_id = $1 where id = $2', [
    account.id,
    proof.pairingId,
  ]);
  const email = newEmail();
  const add = (role) => () =>
    call(`POST ${site.path}/members`, { email: newEmail(), role });
  return {
    health: () => call('GET /health'),
    'ask for a code': () => call('POST /auth/code', { email }),
    'sign in': () =>
      call('POST /auth/session', { email, code: world.mail.lastCode(email) }),
    'list sites': () => call('GET /sites'),
    'create a site': () =>
      call('POST /sites', { name: 'Mine', timeZone: 'UTC' }),
    refresh: () => call('POST /credentials/refresh'),
    'list members': () => call(`GET ${site.path}/members`),
    'add an owner': add('owner'),
    'add a user': add('user'),
    'invite a guest': () => call(`POST ${site.path}/members`, guestFields()),
    'switch a guest': () => call(`PATCH ${guest.path}`, { allowOn: false }),
    'change a member': () => call(`PATCH ${member.path}`, { role: 'operator' }),
    'remove a member': () => call(`DELETE ${member.path}`),
    'remove the founder': () =>
      call(`DELETE ${site.path}/members/${founder.id}`),
    'get the template': () => call(`GET ${site.path}/template`),
    'preview a list': () =>
      call(`POST ${site.path}/import?dryRun=true`, listOf(1)),
    'import a list': () => call(`POST ${site.path}/import`, listOf(1)),
    'finish a pairing': () => call('POST /gates', proof),
    'start a pairing': () =>
      call('POST /gates/pairings', {
        ...vectors.module,
        siteId: site.id,
        offer: base64(Buffer.from(vectors.pairing.offer, 'hex')),
      }),
    'change a gate': () => call(`PATCH /gates/${gate.id}`, { pulseMs: 800 }),
    'get the time': () =>
      call(`POST /gates/${gate.id}/time`, { nonce: base64(Buffer.alloc(16)) }),
    'list events': () => call(`GET /events?siteId=${site.id}`),
    'upload events': () => call('POST /events', { events: [eventAt(gate)] }),
    'remove a gate': () => call(`DELETE /gates/${gate.id}`),
    async 'delete the site'() {
      await world.sql(`update gates set state = 'removed' where site_id = $1`, [
        site.id,
      ]);
      return call(`DELETE ${site.path}`);
    },
    'sign out': () => call('DELETE /auth/session'),
  };
}

test.each(CALLERS.map((kind, column) => [kind, column]))(
  'every route as: %s',
  async (kind, column) => {
    const site = await world.site();
    const requests = await requestsOn(site, await enter(site, kind));
    const bodies = {};
    for (const [route, statuses] of Object.entries(EXPECTED)) {
      const { status, body } = await requests[route]();
      expect(`${route}: ${status}`).toBe(`${route}: ${statuses[column]}`);
      bodies[route] = body;
    }
    const upTo = (last) => column <= CALLERS.indexOf(last);
    expect({
      seesOthersEvents: bodies['list events'].events?.length > 0,
      getsCredential: bodies.refresh.credentials?.length > 0,
      seesSite: JSON.stringify(bodies['list sites']).includes(site.id),
      storesEvents: bodies['upload events'].results?.[0].status === 'stored',
    }).toEqual({
      seesOthersEvents: upTo('operator'),
      getsCredential: upTo('temporary'),
      seesSite: upTo('expired'),
      storesEvents: upTo('removed'),
    });
  }
);
