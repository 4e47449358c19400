import { expect, LIST_HEADER, newEmail, test } from './fixtures';

async function pickDayOfNextMonth(phone, day) {
  await phone.confirm('Next');
  await phone.confirm(day);
}

test('a member is added, changed, suspended, reinstated and removed', async ({
  phone,
  site,
  stack,
}) => {
  const email = newEmail();
  const stored = async () =>
    (await site.api.listMembers(site.id, { q: email })).members[0];
  await phone.signIn(site.owner, site);
  await phone.tap('Members');
  await phone.tap('Add member');
  await phone.field('E-mail').fill(site.owner);
  await phone.choose('Role', 'Operator');
  await phone.choose('Gates', 'North');
  await phone.confirm('Done');
  await phone.tap(/^End date/);
  await pickDayOfNextMonth(phone, '15');
  await phone.confirm('Done');
  await phone.tap('Add member');
  await phone.sees('This person is already a member.');
  await phone.field('E-mail').fill(email);
  await phone.tap('Add member');
  await expect.poll(() => stack.mail.mailTo(email)).toHaveLength(1);
  expect(await stored()).toMatchObject({
    role: 'operator',
    gateIds: [site.gate.id],
    validUntil: expect.stringContaining('-16T00:00'),
  });

  await phone.field('Search by e-mail').fill(email.slice(0, 10));
  await expect(phone.text(site.owner)).toHaveCount(0);
  await phone.tap(new RegExp(`^${email}`));
  await phone.choose('Role', 'User');
  await phone.choose('Gates', 'All gates');
  await phone.confirm('Done');
  await phone.tap(/^End date/);
  await phone.confirm('20');
  await phone.confirm('Done');
  await phone.tap('Save changes');
  await expect.poll(stored).toMatchObject({
    role: 'user',
    allGates: true,
    validUntil: expect.stringContaining('-21T00:00'),
  });
  await phone.tap(/^Suspend:/);
  await phone.confirm('Suspend');
  await phone.tap('Reinstate');
  await phone.toast('Member reinstated');
  await expect(phone.button('Save changes')).toBeDisabled();
  await phone.tap(/^Remove member/);
  await phone.confirm('Remove member');
  await phone.sees('Nobody matches');
});

test('a guest’s window is picked by date and time, and checked at the field', async ({
  phone,
  site,
}) => {
  await phone.signIn(site.owner, site);
  await phone.tap('My guests');
  await phone.tap('Invite guest');
  await phone.field('E-mail').fill('visitor@example.org');
  await phone.tap(/^Starts/);
  await pickDayOfNextMonth(phone, '10');
  await phone.choose('Hour', '08');
  await phone.choose('Minute', '30');
  await phone.confirm('Done');
  await phone.sees(/10 \w+.*, 08:30/);
  await phone.tap('Send invitation');
  await phone.sees('The end must come after the start.');

  await phone.back();
  await phone.confirm('Cancel');
  await phone.app.getByRole('radio', { name: 'While I allow' }).click();
  await phone.tap('Send invitation');
  await phone.tap(/^Revoke/);
  await phone.confirm('Revoke');
  await phone.sees('No guests yet');
});

test('settings wait for the gate, and reach it once it is in range', async ({
  phone,
  site,
}) => {
  await phone.launch();
  await phone.setSwitch('In range', false);
  await phone.signIn(site.owner, site);
  await phone.tap('Gate settings: North');
  await phone.field('Relay pulse (ms)').fill('90');
  await phone.tap('Save changes');
  await phone.sees(/whole number from 200 to 5000/);
  await phone.field('Relay pulse (ms)').fill('900');
  await phone.app.getByRole('switch').click();
  await phone.tap('Save changes');
  await phone.sees(/Changes are waiting/);
  await phone.setSwitch('In range', true);
  await expect(phone.text(/Changes are waiting/)).toHaveCount(0);
  expect(site.unit.flash.settings).toMatchObject({
    pulseMs: 900,
    autoCloseSec: 30,
  });
  await expect
    .poll(
      async () =>
        (await site.api.listSites()).sites[0].gates[0].deliveredRevision
    )
    .toBe(2);
  await expect(phone.button('Save changes')).toBeDisabled();
});

test('a removal made offline, over a dropped link, finishes later; then the site can go', async ({
  phone,
  site,
}) => {
  await phone.signIn(site.owner, site);
  await phone.tap('Gate settings: North');
  await phone.setSwitch('Airplane mode', true);
  await phone.setSwitch('Drop the next link', true);
  await phone.tap('Reset and remove module');
  await phone.confirm('Reset and remove');
  await phone.confirm('Remove gate');
  await phone.toast('when this phone is online');
  await phone.page.reload();
  await phone.sees('No gates yet');
  await phone.setSwitch('Airplane mode', false);
  await expect
    .poll(async () => (await site.api.listSites()).sites[0].gates)
    .toEqual([]);

  await phone.tap('Delete site');
  await phone.confirm('Delete site');
  await phone.sees(/No sites yet/);
});

test('a 403 shows its reason', async ({ phone, site }) => {
  const admin = await site.add('admin');
  await phone.signIn(admin.email, site);
  await phone.tap('Members');
  await phone.tap('Add member');
  await phone.field('E-mail').fill(newEmail());
  await site.api.changeMember(site.id, admin.id, { state: 'suspended' });
  await phone.tap('Add member');
  await phone.toast('Your access to this site is suspended.');
});

test('a shared file outlasts sign-in, and the app asks which site it is for', async ({
  phone,
  site,
}) => {
  await site.api.createSite({ name: 'Second Yard', timeZone: 'UTC' });
  await phone.launch();
  await phone.shareIn(`${LIST_HEADER}flat1@example.org,user,,`);
  await phone.enterCode(site.owner);
  await phone.sees('Which site is this list for?');
  await phone.tap(/^Second Yard/);
  await phone.tap('Add 1 member');
  await phone.toast(/1 member added.*Second Yard/);
  await expect(phone.button('Create site')).toBeVisible();
});
