import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Client } from 'pg';
import { eventAt, listOf, ok, useServer } from '../../test/harness';

const world = useServer();
let site, admin, gates;
beforeEach(async () => {
  site = await world.site();
  gates = [await site.pair('North'), await site.pair('Süd')];
  admin = await site.join('admin');
});

const sample = (name) =>
  readFileSync(join(__dirname, '../../test/import-samples', name));
const clean = sample('clean.csv').toString();
const HEADER = 'email,role,valid_until,gates\n';
const commit = (file) => admin.call(`POST ${site.path}/import`, file);
const preview = (file) =>
  admin.call(`POST ${site.path}/import?dryRun=true`, file);
const errorsOf = async (file) =>
  (await ok(preview(file))).rows.map(({ error }) => error);

test('the template is the header alone, with a byte order mark', async () => {
  const template = await ok(admin.call(`GET ${site.path}/template`));
  expect(template.toString()).toBe('\uFEFFemail,role,valid_until,gates\r\n');
  expect(await ok(commit(template))).toEqual({ rows: [], added: 0 });
});

test.each([
  ['clean.csv', 4],
  ['excel-semicolons.csv', 4],
  ['typed-by-hand.csv', 7],
])('%s adds two members, once', async (name, line) => {
  expect((await ok(preview(sample(name)))).added).toBe(0);
  const { rows, added } = await ok(commit(sample(name)));
  expect(added).toBe(2);
  expect(rows[2]).toMatchObject({ line, error: 'Unknown gate “West”.' });
  expect((await ok(commit(sample(name)))).added).toBe(0);
  expect(await site.members(admin, 'q=flat')).toMatchObject([
    {
      inviteEmail: 'flat1@example.org',
      role: 'user',
      allGates: true,
      validUntil: null,
    },
    {
      role: 'operator',
      allGates: false,
      gateIds: gates.map(({ id }) => id),
      validUntil: '2099-12-31T23:00:00.000Z',
    },
  ]);
});

test('row-errors.csv has six errors', async () => {
  expect(await errorsOf(sample('row-errors.csv'))).toEqual(
    [
      /Invalid role/,
      /2030-12-31/,
      /needs an end/,
      /more than once/,
      /more than once/,
      /e-mail address/,
    ].map((reason) => expect.stringMatching(reason))
  );
});

test.each([
  ['old Mac line ends', clean.replaceAll('\n', '\r'), 2],
  ['mixed line ends', clean.replace('\n', '\r\n'), 2],
  ['tabs', clean.replaceAll(',', '\t'), 2],
  ['a sep= line', `\uFEFFsep=,\r\n${clean}`, 2],
  ['title rows', `"Residents;\nblock A"\nEmail, the office\n,,,\n${clean}`, 5],
  ['capitals', clean.toUpperCase().replace('WEST', 'West'), 2],
  ['decomposed accents', clean.normalize('NFD'), 2],
  ['no-break spaces', clean.replaceAll(',', '\u00a0,'), 2],
  ['a space before a quote', clean.replace('North;Süd', ' "North; Süd;" '), 2],
  ['extra columns', clean.replace(/^(?=.)/gm, 'note,'), 2],
  ['another column order', clean.replace(/^([^,\n]*),(.*)$/gm, '$2,$1'), 2],
  ['short rows', clean.replace('user,,\n', 'user\n'), 2],
])('%s read as the clean file does', async (_, file, firstLine) => {
  const expected = (await ok(preview(clean))).rows.map((row, index) => ({
    ...row,
    line: firstLine + index,
  }));
  expect((await ok(preview(file))).rows).toEqual(expected);
});

test.each([
  ['windows-1252.csv', sample('windows-1252.csv'), 400, /CSV UTF-8/],
  ['UTF-16', Buffer.from(HEADER, 'utf16le'), 400, /CSV UTF-8/],
  ['a workbook', Buffer.from('504b030414000600', 'hex'), 400, /CSV UTF-8/],
  ['an empty file', '', 400, /no header/],
  ['a misspelt column', clean.replace('gates', 'gate'), 400, /missing: gates/],
  [
    'a repeated column',
    clean.replace('gates', 'gates,Gates'),
    400,
    /gates twice/,
  ],
  ['an unclosed quote', clean.replace('North', '"North'), 400, /Line 3/],
  ['501 rows', listOf(501), 413, /500 rows/],
  ['over 1 MB', clean.padEnd(2 ** 20 + 1), 413, /1 MB/],
])('%s is refused whole', async (_, file, status, reason) => {
  expect(await commit(file)).toMatchObject({
    status,
    body: { error: { message: expect.stringMatching(reason) } },
  });
  expect(await site.members()).toHaveLength(2);
});

test('each row is judged by the rules of a new membership', async () => {
  const rows = [
    ['a@example.org,Administrator,,', null],
    [`b@example.org,Temporary user,${world.inHours(48)},north`, null],
    ['c@example.org,temporary,2099-01-01,', /30 days/],
    ['d@example.org,user,2020-01-01,', /past/],
    ['e@example.org,user,2099-01-01T10:00:00,', /\+01:00/],
    ['f@example.org,user,,North,Süd', /more cells/],
    ['g@example.org,user,,;', /Unknown gate/],
    [`${admin.email},user,,`, /already a member/],
  ];
  expect(await errorsOf(HEADER + rows.map(([row]) => row).join('\n'))).toEqual(
    rows.map(([, reason]) => reason && expect.stringMatching(reason))
  );
});

test('no import, upload or list makes a query per row', async () => {
  // Invitation mail is sent one by one, after the answer. Keep it out of the count.
  await world.sql(
    'create rule hold as on insert to invitation_mails do instead nothing; delete from invitation_mails'
  );
  const query = jest.spyOn(Client.prototype, 'query');
  await ok(commit(listOf(500)));
  await ok(
    admin.call('POST /events', {
      events: Array.from({ length: 200 }, () =>
        eventAt(gates[0], { revision: 1 })
      ),
    })
  );
  await site.members();
  await ok(admin.call('GET /events'));
  expect(query.mock.calls.length).toBeGreaterThan(10);
  expect(query.mock.calls.length).toBeLessThan(40);
});
