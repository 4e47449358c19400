import { randomBytes } from 'node:crypto';
import { startScratchStack } from '@liftbar/stack/browser';
import { signInHeadless } from '@liftbar/stack/demo-data';
import { runSql } from '@liftbar/stand-ins/database';
import { test as base, expect } from '@playwright/test';

export { expect };

export const newEmail = (name = 'person') =>
  `${name}.${randomBytes(3).toString('hex')}@example.org`;

export const LIST_HEADER = 'email,role,valid_until,gates\n';

/** One browser window: the app, and the switches beside it. */
function phoneOn(page, stack) {
  const app = page.locator('.phone');
  const panel = page.locator('.panel');
  const shown = (locator) => locator.filter({ visible: true });
  const button = (name) => app.getByRole('button', { name, exact: true });
  const inDialog = () => page.getByRole('dialog').last();
  const phone = {
    page,
    app,
    panel,
    button,
    text: (text) => shown(app.getByText(text, { exact: true })),
    field: (name) => app.getByRole('textbox', { name, exact: true }),
    tap: (name) => button(name).click(),
    tab: (name) => app.getByRole('tab', { name }).click(),
    back: () => shown(app.getByLabel(/back$/i)).click(),
    confirm: (name) =>
      inDialog().getByRole('button', { name, exact: true }).click(),
    sees: (text) => expect(phone.text(text).first()).toBeVisible(),
    toast: (text) => expect(app.getByRole('status')).toContainText(text),
    setSwitch: (name, on) =>
      panel
        .getByLabel(name)
        .first()
        .evaluate((box, checked) => box.checked === checked || box.click(), on),
    setBluetooth: (label) =>
      panel.getByLabel('Bluetooth').selectOption({ label }, { force: true }),

    async choose(label, name) {
      await page
        .getByRole('button', { name: new RegExp(`^${label}: `) })
        .click();
      await inDialog().getByText(name, { exact: true }).click();
    },
    async refresh() {
      const answers = ['credentials/refresh', 'sites'].map((path) =>
        page.waitForResponse(`**/api/${path}`)
      );
      await panel.getByText('Pull to refresh').dispatchEvent('click');
      for (const answer of answers) await (await answer).finished();
    },
    async giveFile(control, content) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        control.click(),
      ]);
      await chooser.setFiles({
        name: 'list.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(content),
      });
    },
    shareIn: (content) =>
      phone.giveFile(panel.getByText('Share a file into the app'), content),
    launch: (path = '/') => page.goto(stack.url + path),
    async enterCode(email) {
      await phone.field('E-mail').fill(email);
      await phone.tap('Sign in with e-mail');
      await phone.field('Sign-in code').waitFor();
      await phone.field('Sign-in code').fill(stack.mail.lastCode(email));
      await phone.tap('Sign in');
    },
    async signIn(email, site) {
      await phone.launch();
      await phone.enterCode(email);
      if (site) await phone.tap(new RegExp(`^${site.name}`));
    },
    async signOut() {
      await phone.tab('Settings');
      await phone.tap('Sign out');
      await phone.confirm('Sign out');
    },
  };
  return phone;
}

export const test = base.extend({
  stack: [
    async ({ browserName: _ }, use) => {
      const stack = await startScratchStack();
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  sql: ({ stack }, use) =>
    use((text, ...values) => runSql(stack.databaseUrl, text, values)),

  names: [{ site: 'Harbour View', gate: 'North' }, { option: true }],

  /** A site with one paired gate, and no other module in range. */
  async site({ stack, names, sql }, use) {
    stack.yard.units.length = 0;
    const owner = newEmail('owner');
    const { api, pairNewModule } = await signInHeadless(stack, owner);
    const site = await api.createSite({ name: names.site, timeZone: 'UTC' });
    const gate = await pairNewModule(site.id, names.gate);
    const invite = async (by, fields) => {
      const member = await by.addMember(site.id, {
        email: newEmail(fields.role),
        ...fields,
      });
      return { ...member, email: member.inviteEmail };
    };
    await use({
      ...site,
      owner,
      api,
      gate,
      unit: gate.unit,
      pair: (name) => pairNewModule(site.id, name),
      add: (role, fields) => invite(api, { role, ...fields }),
      async inviterAs({ email }) {
        const host = await signInHeadless(stack, email);
        return (fields) =>
          invite(host.api, {
            role: 'temporary',
            mode: 'whileAllowed',
            ...fields,
          });
      },
      opens: () =>
        sql(
          `select kind, result, offline from events where site_id = $1 and kind::text like 'open%' order by at`,
          site.id
        ),
    });
  },

  async phone({ page, stack }, use) {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await use(phoneOn(page, stack));
    expect(crashes).toEqual([]);
  },

  secondPhone: async ({ context, stack }, use) =>
    use(phoneOn(await context.newPage(), stack)),
});
