import { spawnSync } from 'node:child_process';
import { unsealTime } from '@liftbar/protocol';
import { REPOSITORY } from '@liftbar/stand-ins/server-process';
import { SimulatedModule } from '@liftbar/stand-ins/simulated-module';
import { base64, bytes, ok, statusOf, useServer } from '../../test/harness';
import { MINUTE } from '../time';

const world = useServer();
let site, owner;
beforeEach(async () => {
  site = await world.site();
  owner = site.owner;
});
const gatesOf = async (person) => (await person.sites())[0].gates;

test('the gate is saved at step 4 alone, and a repeat returns it', async () => {
  const step4 = await site.prove(new SimulatedModule(), 'North');
  expect(
    await statusOf(
      owner.call('POST /gates', { ...step4, proof: base64(Buffer.alloc(32)) })
    )
  ).toBe(400);
  expect(await gatesOf(owner)).toEqual([]);
  const gate = await ok(owner.call('POST /gates', step4));
  expect(await ok(owner.call('POST /gates', step4))).toEqual(gate);
  expect(await gatesOf(owner)).toEqual([gate]);
  expect(Object.keys(gate).filter((field) => /key/i.test(field))).toEqual([
    'keyVersion',
  ]);
});

test('an attempt is cancelled by the next, and lapses after 10 minutes', async () => {
  const unit = new SimulatedModule();
  const [first, second] = [
    await site.prove(unit, 'North'),
    await site.prove(unit, 'North'),
  ];
  expect(await statusOf(owner.call('POST /gates', first))).toBe(404);
  world.skew = 10 * MINUTE;
  expect(await statusOf(owner.call('POST /gates', second))).toBe(404);
});

test('two sites pairing one module at once leave one gate, whose key works', async () => {
  const sites = [site, await world.site()];
  for (let round = 0; round < 5; round += 1) {
    const moduleId = `aabbccdd0${round}`;
    const pair = (each) =>
      each.pair(`Gate ${round}`, each.owner, new SimulatedModule({ moduleId }));
    const results = await Promise.allSettled(sites.map(pair));
    expect(results.map(({ status }) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
    const winner = results.findIndex(({ value }) => value);
    const gate = results[winner].value;
    const credential = (await sites[winner].owner.credentials()).find(
      ({ gateId }) => gateId === gate.id
    );
    expect(world.send(gate, credential)).toBe('accepted');
    await expect(pair(sites[1 - winner])).rejects.toThrow(
      /409.*module_claimed/
    );
  }
});

test('whoever pairs a gate gets it, and no other', async () => {
  const north = await site.pair('North');
  const operator = await site.join('operator', { gateIds: [] });
  await site.pair('South', operator);
  expect(await gatesOf(operator)).toMatchObject([{ name: 'South' }]);
  expect(await statusOf(operator.call(`DELETE /gates/${north.id}`))).toBe(403);
});

test('settings are checked, and reach the module under a new revision', async () => {
  const gate = await site.pair('North');
  await site.pair('Süd');
  const patch = (fields) => owner.call(`PATCH /gates/${gate.id}`, fields);
  for (const bad of [
    { name: 'SÜD' },
    { name: 'a;b' },
    { pulseMs: 199 },
    { autoCloseSec: 4 },
  ]) {
    expect((await patch(bad)).body.error.field).toBe(Object.keys(bad)[0]);
  }
  expect((await ok(patch({ name: 'NORTH' }))).revision).toBe(1);
  await ok(patch({ pulseMs: 900, autoCloseSec: 30 }));
  world.send(
    gate,
    (await owner.credentials()).find(({ gateId }) => gateId === gate.id),
    'configure'
  );
  expect(gate.unit.flash.settings).toMatchObject({
    revision: 2,
    pulseMs: 900,
    autoCloseSec: 30,
  });
});

test('the time is sealed for the nonce', async () => {
  const gate = await site.pair();
  const nonce = Buffer.alloc(16, 7);
  const before = Math.floor(Date.now() / 1000);
  const { sealedTime } = await ok(
    owner.call(`POST /gates/${gate.id}/time`, { nonce: base64(nonce) })
  );
  const time = unsealTime(
    Buffer.from(gate.unit.flash.gateKey, 'hex'),
    nonce,
    bytes(sealedTime)
  );
  expect(time).toBeGreaterThanOrEqual(before);
  expect(time).toBeLessThanOrEqual(Date.now() / 1000);
});

test('removing a guest’s only gate opens no other, and keeps its history', async () => {
  const north = await site.pair('North');
  await site.pair('South');
  const guest = await site.join('temporary', { gateIds: [north.id] });
  await ok(owner.call(`DELETE /gates/${north.id}`));
  expect(await guest.credentials()).toEqual([]);
  const { events } = await ok(owner.call(`GET /events?gateId=${north.id}`));
  expect(events.map(({ kind }) => kind)).toEqual(['remove', 'pair']);
  expect((await site.pair('North', owner, north.unit)).id).not.toBe(north.id);
});

test('a site can be deleted once it has no gates', async () => {
  const [gate, user] = [await site.pair(), await site.join('user')];
  expect(await statusOf(owner.call(`DELETE ${site.path}`))).toBe(409);
  await ok(owner.call(`DELETE /gates/${gate.id}`));
  await ok(owner.call(`DELETE ${site.path}`));
  expect([await owner.sites(), await user.sites()]).toEqual([[], []]);
  expect(await statusOf(owner.call(`GET ${site.path}/members`))).toBe(404);
});

test('release-module frees a module id', async () => {
  const { moduleId } = await site.pair('Lost');
  const release = () =>
    spawnSync(
      'npm',
      ['run', '-s', 'release-module', '--', moduleId.toUpperCase()],
      {
        cwd: REPOSITORY,
        env: { ...process.env, DATABASE_URL: world.database.url },
        encoding: 'utf8',
      }
    );
  expect(release()).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('"Lost"'),
  });
  expect(release()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('No gate uses'),
  });
});
