import { expect, newEmail, test } from './fixtures';

const OPENED = { kind: 'open', result: 'accepted', offline: false };

test.describe('a User at the gate', () => {
  let user;
  test.beforeEach(async ({ phone, site }) => {
    user = await site.add('user');
    await phone.signIn(user.email, site);
    await phone.sees(/Works offline until/);
    await phone.sees('In range');
  });

  test('one tap gives one pulse, the toast "Opened" and a stored event', async ({
    phone,
    site,
  }) => {
    await phone.tap('Open North');
    await phone.toast('Opened');
    await expect(
      phone.panel.getByRole('img', { name: 'Arm up' })
    ).toBeVisible();
    await expect.poll(site.opens).toEqual([OPENED]);
    expect(site.unit.pulses).toHaveLength(1);
    await phone.tap('Activity');
    await phone.sees('You');
  });

  test('a dropped link is retried, with one pulse', async ({ phone, site }) => {
    const frames = site.unit.framesReceived;
    await phone.setSwitch('Drop the next link', true);
    await phone.button('Open North').dblclick();
    await phone.toast('Opened');
    expect([
      site.unit.framesReceived - frames,
      site.unit.pulses.length,
    ]).toEqual([2, 1]);
  });

  test('a gate that is out of range says so', async ({ phone }) => {
    await phone.setSwitch('In range', false);
    await phone.sees('Out of range');
    await phone.tap('Open North');
    await phone.sees('Searching…');
    await phone.toast('Out of range');
  });

  test('with a hanging API, Open works and an edit gives up after 10 s', async ({
    phone,
    sql,
  }) => {
    const guest = newEmail();
    await phone.tap('My guests');
    await phone.tap('Invite guest');
    await phone.page.route('**/api/**', () => {});
    await phone.field('E-mail').fill(guest);
    await phone.tap('Send invitation');
    await phone.toast('No connection, changes not saved');
    await expect(phone.field('E-mail')).toHaveValue(guest);
    await phone.launch();
    await phone.tap('Open North');
    await phone.toast('Opened');

    await phone.page.unrouteAll();
    await phone.refresh();
    expect(
      await sql('select 1 from memberships where invite_email = $1', guest)
    ).toEqual([]);
  });

  test('a captive portal wipes nothing', async ({ phone }) => {
    await phone.page.route('**/api/**', (route) =>
      route.fulfill({ status: 401, body: '<h1>Hotel Wi-Fi</h1>' })
    );
    await phone.refresh();
    await phone.launch();
    await phone.tap('Open North');
    await phone.toast('Opened');
  });

  test('after days offline the gates still show, and Open asks to renew', async ({
    phone,
    site,
  }) => {
    await phone.setSwitch('Airplane mode', true);
    await phone.page.clock.setSystemTime(Date.now() + 3 * 86_400_000);
    await phone.launch();
    await phone.tap('Open North');
    await phone.toast(/Access expired.*Connect to the internet to renew/);
    expect(site.unit.pulses).toHaveLength(0);
  });

  test('a 401 leads to Sign-in, and the next account sees nothing of the first', async ({
    phone,
    site,
    sql,
  }) => {
    await sql(
      'delete from sessions using accounts where account_id = id and email = $1',
      user.email
    );
    await phone.page.reload();
    await phone.sees(/Your sign-in has ended/);
    await phone.enterCode(newEmail());
    await phone.sees(/No sites yet/);
    const stored = await phone.page.evaluate(() =>
      JSON.stringify(sessionStorage)
    );
    for (const trace of [site.id, site.gate.id, user.email])
      expect(stored).not.toContain(trace);
    await phone.signOut();
    await expect(phone.field('E-mail')).toBeVisible();
  });

  test('once a manager has been by, a removed member’s offline phone is refused', async ({
    phone,
    secondPhone: manager,
    site,
  }) => {
    await phone.setSwitch('Airplane mode', true);
    await site.api.removeMember(site.id, user.id);
    await manager.signIn(site.owner, site);
    await manager.tap('Open North');
    await expect.poll(() => site.unit.flash.settings.bars).toHaveLength(1);
    await phone.tap('Open North');
    await phone.toast('Module refused');
  });

  test('two drivers tapping together both get through', async ({
    phone,
    secondPhone,
    site,
  }) => {
    await secondPhone.signIn(site.owner, site);
    await secondPhone.sees('In range');
    await Promise.all(
      [phone, secondPhone].map((each) =>
        each.tap('Open North').then(() => each.toast('Opened'))
      )
    );
    await expect.poll(site.opens).toEqual([OPENED, OPENED]);
  });
});

test('the screen changes by itself when a window starts and ends', async ({
  phone,
  site,
}) => {
  const inHours = (hours) =>
    new Date(Date.now() + hours * 3_600_000).toISOString();
  const guest = await site.add('temporary', {
    validFrom: inHours(1),
    validUntil: inHours(2),
  });
  await phone.signIn(guest.email, site);
  await phone.sees(/Your access starts/);
  await phone.setSwitch('Airplane mode', true);
  await phone.page.clock.setSystemTime(inHours(1.5));
  await expect(phone.text(/Your access starts/)).toHaveCount(0);
  await phone.page.clock.setSystemTime(inHours(2.5));
  await phone.sees('Your access to this site has ended.');
});
