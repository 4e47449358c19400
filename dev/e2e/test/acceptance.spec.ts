import { readFileSync } from 'node:fs';
import { moduleName } from '@liftbar/protocol';
import { expect, LIST_HEADER, newEmail, test } from './fixtures';

async function fillPairingForm(phone, unit, setupCode) {
  await phone.tap('Add gate');
  await phone.app
    .getByRole('radio', { name: moduleName(unit.moduleId) })
    .click();
  await phone.field('Gate name').fill('South');
  await phone.field('Setup code').fill(setupCode);
}

test('1. Create site', async ({ phone }) => {
  await phone.signIn(newEmail());
  await phone.sees('No sites yet. Create one or ask to be invited.');
  await phone.tap('Create site');
  await phone.field('Site name').fill('North Lot');
  await phone.tap('Create site');
  await expect(phone.button(/^North Lot/)).toContainText('Owner');
});

test('2. Pair gate', async ({ phone, site, stack }) => {
  const unit = await stack.yard.add();
  await phone.signIn(site.owner, site);
  await fillPairingForm(phone, unit, unit.setupCode.replace(/^\d{4}/, '$&-'));
  await phone.tap('Pair gate');
  await phone.tap('Gate settings: South');
  await phone.sees('Active');
  await phone.tap('Open South');
  await phone.toast('Opened');
  expect([unit.pulses.length, site.unit.pulses.length]).toEqual([1, 0]);
});

test('3. Wrong setup code', async ({ phone, site, stack }) => {
  const unit = await stack.yard.add();
  await phone.signIn(site.owner, site);
  await fillPairingForm(
    phone,
    unit,
    unit.setupCode.replace(/\d/, (digit) => (Number(digit) + 1) % 10)
  );
  for (const message of [
    /4 tries left/,
    /3 tries left/,
    /2 tries left/,
    /1 try left/,
    /locked for 10 more minutes/,
  ]) {
    await phone.tap('Pair gate');
    await phone.sees(message);
  }
  await expect(phone.field('Gate name')).toHaveValue('South');
  expect((await site.api.listSites()).sites[0].gates).toHaveLength(1);
});

test('4. Operator limits', async ({ phone, site }) => {
  const user = await site.add('user');
  await phone.signIn((await site.add('operator')).email, site);
  await phone.tap('Members');
  await phone.sees(site.owner);
  await expect(
    phone.button(/Add member|Import list|Export template/)
  ).toHaveCount(0);
  await expect(phone.text(user.email)).toHaveCount(0);
  await phone.back();
  await phone.tap('My guests');
  await phone.sees('Your role cannot invite guests.');
  await phone.back();
  await phone.tap('Gate settings: North');
  await expect(phone.field('Relay pulse (ms)')).toHaveValue('500');
});

test('5. Guest limit', async ({ phone, site }) => {
  const user = await site.add('user');
  await Promise.all(Array.from({ length: 4 }, await site.inviterAs(user)));
  await phone.signIn(user.email, site);
  await phone.tap('My guests');
  await phone.tap('Invite guest');
  await phone.field('E-mail').fill(newEmail());
  await phone.tap('Send invitation');
  await phone.sees('5 of 5 guests');
  await phone.tap('Invite guest');
  await phone.toast('5 of 5');
  await expect(phone.button('Send invitation')).toHaveCount(0);
});

test('6. Window expiry', async ({ phone, site, sql }) => {
  const guest = await site.add('temporary', {
    validUntil: new Date(Date.now() + 60_000).toISOString(),
  });
  await sql(
    `update memberships set valid_from = now() - interval '1 hour', valid_until = now() - interval '1 minute' where id = $1`,
    guest.id
  );
  const frames = site.unit.framesReceived;
  await phone.signIn(guest.email, site);
  await phone.tap('Open North');
  await phone.toast('Access expired');
  await expect
    .poll(site.opens)
    .toMatchObject([{ kind: 'open_denied', result: 'expired' }]);
  expect(site.unit.framesReceived).toBe(frames);
});

test('7. While-allowed toggle', async ({
  phone,
  secondPhone: guestPhone,
  site,
}) => {
  const user = await site.add('user');
  const guest = await (await site.inviterAs(user))();
  await guestPhone.signIn(guest.email, site);
  await guestPhone.sees(/Works offline until/);
  await phone.signIn(user.email, site);
  await phone.tap('My guests');
  await phone.app.getByRole('switch').click();
  await phone.toast('may still open gates offline until');

  await guestPhone.refresh();
  await guestPhone.tap('Open North');
  await guestPhone.toast(/Access expired.*switched your access off/);
  expect(site.unit.pulses).toHaveLength(0);

  await phone.app.getByRole('switch').click();
  await phone.toast('Access switched on');
  await guestPhone.tap('Open North');
  await guestPhone.toast('Opened');
});

test('8. Offline open', async ({ phone, site }) => {
  await phone.signIn((await site.add('user')).email, site);
  await phone.sees(/Works offline until/);
  await phone.setSwitch('Airplane mode', true);
  await phone.launch();
  await phone.tap('Open North');
  await phone.toast('Opened');
  await phone.page.reload();
  await phone.sees('1 event waiting to upload');
  expect([site.unit.pulses.length, await site.opens()]).toEqual([1, []]);

  await phone.setSwitch('Airplane mode', false);
  await expect
    .poll(site.opens)
    .toEqual([{ kind: 'open', result: 'accepted', offline: true }]);
  await expect(phone.text(/waiting to upload/)).toHaveCount(0);
});

test('9. Template round trip', async ({ phone, site }) => {
  await phone.signIn((await site.add('admin')).email, site);
  await phone.tap('Members');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export template'),
  ]);
  const rows = [
    'flat1@example.org,user,,',
    'flat2@example.org,operator,2099-12-31,North',
    'flat3@example.org,user,,West',
  ];
  await phone.shareIn(
    readFileSync(await download.path(), 'utf8') + rows.join('\r\n')
  );
  for (const text of ['2 valid rows', '1 error', 'Unknown gate “West”.'])
    await phone.sees(text);
  await phone.tap('Add 2 members');
  await expect(phone.button(/^flat/)).toHaveCount(2);
  expect(
    (await site.api.listMembers(site.id, { q: 'flat' })).members
  ).toHaveLength(2);
});

test('10. Role ceiling on import', async ({ phone, site }) => {
  await phone.signIn((await site.add('admin')).email, site);
  await phone.tap('Members');
  await phone.giveFile(
    phone.button('Import list'),
    `${LIST_HEADER}boss@example.org,owner,,`
  );
  await phone.sees(/Invalid role/);
  await expect(phone.button('Add 0 members')).toBeDisabled();
});

test('11. Remove module', async ({ phone, site }) => {
  await phone.signIn((await site.add('operator')).email, site);
  await phone.tap('Gate settings: North');
  await phone.tap('Reset and remove module');
  await phone.confirm('Reset and remove');
  await phone.toast('Gate removed');
  await phone.sees('No gates yet');
  expect((await site.api.listSites()).sites[0].gates).toEqual([]);
  await phone.tap('Add gate');
  await phone.sees(moduleName(site.unit.moduleId));
});

test('12. Bluetooth denied', async ({ phone, site }) => {
  await phone.launch();
  await phone.setBluetooth('Denied');
  await phone.signIn((await site.add('user')).email, site);
  await expect(phone.button('Enable Bluetooth')).toBeVisible();
  await expect(phone.button('Open North')).toHaveCount(0);
  await phone.setBluetooth('On');
  await expect(phone.button('Open North')).toBeVisible();
});
