import AxeBuilder from '@axe-core/playwright';
import { expect, LIST_HEADER, newEmail, test } from './fixtures';

const GATE = 'Underground car park entrance by the old water tower, west 2';
const RAW_TEXT =
  /[0-9a-f]{8}-[0-9a-f]{4}|\b[a-z]+[A-Z]\w+|open_denied|undefined|NaN|\{\{/;
const longEmail = () =>
  newEmail('maximiliana.featherstonehaugh.cholmondeley.residents');

test.use({
  names: {
    site: 'The Residents Association of Upper Kingfisher Meadows, North',
    gate: GATE,
  },
});

function findClipped() {
  const sticksOut = (element) => {
    const { left, right, width } = element.getBoundingClientRect();
    return (
      width > 0 &&
      (left < -1 ||
        right > innerWidth + 1 ||
        element.scrollWidth > element.clientWidth + 1)
    );
  };
  return [...document.querySelectorAll('[dir=auto]:not(input)')]
    .filter(sticksOut)
    .map((element) => element.textContent);
}

/** Checks what is on screen, and leaves a picture of it in test-results. */
async function inspect({ page, app, sees }, name, text) {
  if (text) await sees(text);
  const { width } = page.viewportSize();
  const toastIsSettled = () =>
    [...document.querySelectorAll('[role=status]')].every(
      (toast) =>
        toast.getBoundingClientRect().top > 4 &&
        getComputedStyle(toast.parentElement).opacity === '1'
    );
  await page.waitForFunction(toastIsSettled);
  await page.screenshot({
    path: `test-results/screens/${width}-${name}.png`,
    style: '.panel { display: none }',
  });
  expect(await page.evaluate(findClipped), name).toEqual([]);
  expect(await app.innerText(), name).not.toMatch(RAW_TEXT);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('.panel')
    .analyze();
  const serious = violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical'
  );
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      name
    )
    .toEqual([]);
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test.describe(`${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport });

    test('sign-in, and a new account', async ({ phone, stack }) => {
      const email = longEmail();
      await phone.launch();
      await inspect(phone, 'sign-in', 'E-mail');
      await phone.field('E-mail').fill(email);
      await phone.tap('Sign in with e-mail');
      await phone.field('Sign-in code').fill('12');
      await inspect(phone, 'sign-in-code');
      await phone.tap('Sign in');
      await inspect(phone, 'sign-in-error', /Enter the 6 digits/);
      await phone.field('Sign-in code').fill(stack.mail.lastCode(email));
      await phone.page.route('**/api/sites', (route) => route.abort());
      await phone.tap('Sign in');
      await inspect(phone, 'sites-no-connection', 'No connection');
      await phone.page.unrouteAll();
      await phone.refresh();
      await inspect(phone, 'sites-empty', /No sites yet/);
      await phone.tab('Activity');
      await inspect(phone, 'activity-empty', 'No activity yet');
      await phone.setBluetooth('Off');
      await phone.tab('Settings');
      await inspect(phone, 'settings', 'Off');
      await phone.tab('Sites');
      await phone.tap('Create site');
      await phone.field('Site name').fill('W'.repeat(60));
      await inspect(phone, 'site-new');
      await phone.tap('Create site');
      await phone.tap(/^WWW/);
      await inspect(phone, 'home-empty', 'No gates yet');
      await phone.page.addInitScript(() => {
        Storage.prototype.getItem = () => {
          throw new Error('Locked');
        };
      });
      await phone.launch();
      await inspect(phone, 'storage-unreadable', /Could not read/);
    });

    test('at the gate', async ({ phone, site }) => {
      const user = await site.add('user', { validUntil: '2099-12-31' });
      await phone.signIn(user.email);
      await inspect(phone, 'sites', site.name);
      await phone.tap(new RegExp(site.name));
      await inspect(phone, 'home', 'In range');
      await phone.setSwitch('Airplane mode', true);
      await phone.tap(`Open ${GATE}`);
      await inspect(phone, 'home-opened-offline', 'Opened');
      await phone.setSwitch('Airplane mode', false);
      await site.api.changeMember(site.id, user.id, { state: 'suspended' });
      await phone.page.reload();
      await phone.sees(/is suspended/);
      await phone.tap(`Open ${GATE}`);
      await inspect(phone, 'home-suspended', 'Access expired');
      await phone.setBluetooth('Denied');
      await phone.page.reload();
      await inspect(phone, 'home-bluetooth', 'Enable Bluetooth');
      await phone.tap('Activity');
      await inspect(phone, 'activity', 'Denied');
    });

    test('gates', async ({ phone, site, stack }) => {
      await site.pair('Yard');
      await phone.signIn(site.owner, site);
      await inspect(phone, 'home-owner', 'In range');
      await phone.tap('Add gate');
      await inspect(phone, 'gate-new-empty', /None found yet/);
      await Promise.all([stack.yard.add(), stack.yard.add()]);
      await phone.tap('Pair gate');
      await inspect(phone, 'gate-new-errors', /signal/);
      await phone.back();
      await phone.tap('Activity');
      await inspect(phone, 'activity-manager', 'Paired');
      await phone.setSwitch('In range', false);
      await site.api.changeGate(site.gate.id, { autoCloseSec: 20 });
      await phone.launch(`/sites/${site.id}/gates/${site.gate.id}`);
      await inspect(phone, 'gate-settings', /Changes are waiting/);
      await phone.tap('Reset and remove module');
      await inspect(phone, 'gate-remove');
      await phone.confirm('Cancel');
      await inspect(phone, 'gate-settings-end');
    });

    test('members and import', async ({ phone, site }) => {
      const { email } = await site.add('admin', {
        email: longEmail(),
        validUntil: '2099-12-31',
      });
      await phone.signIn(site.owner, site);
      await phone.tap('Members');
      await inspect(phone, 'members', email);
      await phone.tap(new RegExp(email));
      await inspect(phone, 'member', 'Role');
      await phone.tap(/^Remove member/);
      await inspect(phone, 'member-remove');
      await phone.confirm('Cancel');
      await phone.back();
      await phone.giveFile(
        phone.button('Import list'),
        `${LIST_HEADER}${longEmail()},user,2099-01-01,"${GATE}"\nb@example.org,user,1/2/30,`
      );
      await inspect(phone, 'import', '1 error');
      await phone.back();
      await phone.giveFile(phone.button('Import list'), [0xff]);
      await inspect(phone, 'import-refused', /CSV UTF-8/);
      await phone.back();
      await phone.tap('Add member');
      await inspect(phone, 'member-new', 'Role');
      await phone.choose('Gates', GATE);
      await inspect(phone, 'member-gates');
    });

    test('guests, and the states of a list', async ({ phone, site }) => {
      const user = await site.add('user');
      await phone.signIn(user.email, site);
      const held = new Promise((resolve) =>
        phone.page.route('**/members?*', resolve, { times: 1 })
      );
      await phone.tap('My guests');
      await inspect(phone, 'list-loading');
      await (
        await held
      ).fulfill({
        status: 503,
        json: {
          error: { code: 'unavailable', message: 'Liftbar is unavailable.' },
        },
      });
      await inspect(phone, 'list-error', 'Could not load this');
      await phone.tap('Try again');
      await inspect(phone, 'guests-empty', 'No guests yet');
      const invite = await site.inviterAs(user);
      await invite({ email: longEmail() });
      await invite({
        mode: 'window',
        validFrom: '2099-01-01',
        validUntil: '2099-01-09',
      });
      await phone.page.reload();
      await inspect(phone, 'guests', '2 of 5 guests');
      await phone.setSwitch('Airplane mode', true);
      await inspect(phone, 'list-offline', /^Offline/);
      await phone.tap('Invite guest');
      await inspect(phone, 'guest-new', 'Starts');
      await phone.tap(/^Ends/);
      await inspect(phone, 'guest-calendar');
      await phone.launch(`/sites/${site.id}/members`);
      await inspect(phone, 'not-allowed', 'Not available');
    });
  });
}
