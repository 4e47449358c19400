import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import * as protocol from '@liftbar/protocol';
import { createScratchDatabase, runSql } from '@liftbar/stand-ins/database';
import { startMailCatcher } from '@liftbar/stand-ins/mail-catcher';
import { localSettings } from '@liftbar/stand-ins/server-process';
import { SimulatedModule } from '@liftbar/stand-ins/simulated-module';
import { Client } from 'pg';
import { pino } from 'pino';
import { startSession } from '../src/auth/sessions';
import { startServer } from '../src/server';
import { settingsSchema } from '../src/settings';
import { HOUR, iso } from '../src/time';

export const base64 = (bytes) => Buffer.from(bytes).toString('base64');
export const bytes = (text) => Buffer.from(text, 'base64');
const unique = () => `x${randomBytes(8).toString('hex')}`;
export const newEmail = () => `${unique()}@example.org`;

/** `call('POST /sites', body)`. A string or Buffer goes as a CSV file. */
export const caller = (url, token) => async (route, body, headers) => {
  const [method, path] = route.split(' ');
  const isFile = typeof body === 'string' || Buffer.isBuffer(body);
  const response = await fetch(url + path, {
    method,
    body: isFile ? body : JSON.stringify(body),
    headers: {
      'content-type': isFile ? 'text/csv' : 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const raw = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(raw.toString()) : raw,
  };
};

export async function ok(pending) {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

export const statusOf = async (pending) => (await pending).status;

/** Sends `count` requests at once, and counts their statuses. */
export async function atOnce(count, send) {
  const tally = {};
  for (const { status } of await Promise.all(
    Array.from({ length: count }, (_, index) => send(index))
  )) {
    tally[status] = (tally[status] ?? 0) + 1;
  }
  return tally;
}

export async function until(holds) {
  for (let waited = 0; !(await holds()); waited += 20) {
    if (waited > 20_000) throw new Error(`Never held: ${holds}`);
    await sleep(20);
  }
}

export const guestFields = (fields) => ({
  email: newEmail(),
  role: 'temporary',
  mode: 'whileAllowed',
  ...fields,
});

export const listOf = (count) =>
  [
    'email,role,valid_until,gates',
    ...Array.from({ length: count }, () => `${newEmail()},user,,`),
  ].join('\n');

export const eventAt = (gate, fields) => ({
  id: unique(),
  siteId: gate.siteId,
  gateId: gate.id,
  kind: 'open',
  result: 'accepted',
  at: new Date().toISOString(),
  offline: false,
  ...fields,
});

/** The real server for one test file, on its own database, with a movable clock. */
export function useServer() {
  const world = {
    skew: 0,
    now: () => Date.now() + world.skew,
    inHours: (hours) => iso(world.now() + hours * HOUR),
    sql: (text, values) => runSql(world.database.url, text, values),

    untilWaiting: (queryPart) =>
      until(async () => {
        const waiting = await world.sql(
          `select 1 from pg_stat_activity where datname = current_database()
           and wait_event_type = 'Lock' and strpos(query, $1) > 0`,
          [queryPart]
        );
        return waiting.length > 0;
      }),

    /** Holds a request where it first locks, or refers to, a row of the table. */
    async stall(table, send) {
      const blocker = new Client(world.database.url).on('error', () => {});
      await blocker.connect();
      await blocker.query(`begin; lock table ${table} in exclusive mode`);
      const answer = send().catch(() => 'no answer');
      await world.untilWaiting('');
      return { answer, release: () => blocker.end() };
    },

    async person(email = newEmail()) {
      const session = await startSession(world.server.context, email);
      const call = caller(world.url, session.token);
      return {
        ...session,
        email,
        call,
        sites: async () => (await ok(call('GET /sites'))).sites,
        credentials: async () =>
          (await ok(call('POST /credentials/refresh'))).credentials,
      };
    },

    async site(fields) {
      const owner = await world.person();
      const site = await ok(
        owner.call('POST /sites', {
          name: 'North Lot',
          timeZone: 'Europe/Berlin',
          ...fields,
        })
      );
      return siteHandle(world, site, owner);
    },

    /** One handshake with a gate's module. Returns the status. */
    send({ unit }, credential, cmd = 'open') {
      const link = unit.connect();
      const command = {
        cmd,
        grant: bytes(credential.grant),
        timestamp: protocol.toSeconds(world.now()),
        nonce: link.readNonce(),
        tapId: randomBytes(8),
        payload: bytes(cmd === 'configure' ? credential.sealedSettings : ''),
      };
      link.writeFrame(
        protocol.encodeCommand(command, bytes(credential.secret))
      );
      const status = protocol.statusOf(link.readResult());
      link.close();
      return status;
    },
  };

  beforeAll(async () => {
    world.database = await createScratchDatabase();
    world.mail = await startMailCatcher();
    world.settings = localSettings(world.database.url, world.mail.url);
    world.server = await startServer(
      settingsSchema.parse(world.settings),
      pino({ level: 'silent' }),
      world.now
    );
    world.url = `http://127.0.0.1:${world.server.port}`;
    world.call = caller(world.url);
  });
  afterEach(() => {
    world.skew = 0;
  });
  afterAll(async () => {
    await world.server.stop();
    await world.mail.stop();
    await world.database.drop();
  });
  return world;
}

export function siteHandle(world, site, owner) {
  const path = `/sites/${site.id}`;

  /** Steps 1 to 3. Returns the body of step 4. */
  async function prove(unit, name, by = owner) {
    const link = unit.connect();
    const relay = (step, content) => {
      link.writeFrame(protocol.encodePairingFrame(step, content));
      return base64(link.readResult().subarray(1));
    };
    try {
      const { moduleId, setupCode } = unit;
      const { pairingId, answer } = await ok(
        by.call('POST /gates/pairings', {
          siteId: site.id,
          name,
          moduleId,
          setupCode,
          offer: relay('offer'),
        })
      );
      return { pairingId, proof: relay('answer', bytes(answer)) };
    } finally {
      link.close();
    }
  }

  return {
    ...site,
    owner,
    path,
    prove,
    async pair(
      name = unique(),
      by = owner,
      unit = new SimulatedModule({ now: world.now })
    ) {
      return {
        ...(await ok(by.call('POST /gates', await prove(unit, name, by)))),
        unit,
      };
    },
    async join(role, fields, by = owner) {
      const person = await world.person();
      const mode = role === 'temporary' ? 'whileAllowed' : undefined;
      const member = await ok(
        by.call(`POST ${path}/members`, {
          email: person.email,
          role,
          mode,
          ...fields,
        })
      );
      return { ...person, member, path: `${path}/members/${member.id}` };
    },
    members: async (by = owner, query = '') =>
      (await ok(by.call(`GET ${path}/members?${query}`))).members,
  };
}
