import { expect, test, TEST_LOGINS } from './support/fixtures.js';

const member = TEST_LOGINS.longHistory;

async function expectNoAccountData(app) {
  const listMemberKeys = async () =>
    Object.keys(await app.readStorage()).filter((key) => /accessToken|accountCacheKey|getAccount/.test(key));
  await expect.poll(listMemberKeys).toEqual([]);
  await expect(app.getByText('Total balance')).toBeHidden();
}

test('a member signs in from Onboarding, sees the balance and stays signed in after a restart', async ({
  app,
}) => {
  await app.install();
  await app.signIn(member);
  await expect(app.getByText('Total balance')).toBeVisible();
  await app.restart('/account');
  await expect(app.getByText('Personal rate of return')).toBeVisible();
});

test('a wrong password shows the message of the sign-in service and sends no code', async ({
  app,
  server,
}) => {
  await app.install();
  const hostedPage = await app.submitPassword(member, 'not-the-password');
  await expect(hostedPage.getByRole('alert')).toContainText('password');
  expect(server.smsSender.messages).toEqual([]);
});

test('a wrong code is refused, and the right code then signs in', async ({ app }) => {
  await app.install();
  const hostedPage = await app.submitPassword(member);
  await expect(hostedPage.getByLabel('One-time code')).toBeVisible();
  await app.submitOtpCode(hostedPage, app.getLatestOtpCode() === '000000' ? '111111' : '000000');
  await expect(hostedPage.getByRole('alert')).toContainText('code');
  await app.submitOtpCode(hostedPage);
  await expect(app.getByText('Total balance')).toBeVisible();
});

test('an unreachable server offers Retry and blocks no guest feature', async ({ app, server }) => {
  await app.page.route(`${server.url}/**`, (route) => route.abort());
  await app.install();
  await app.pressButton('Member sign-in');
  await expect(app.getByRole('alert')).toContainText('can’t reach Banyan MPF');
  await expect(app.getButton('Retry')).toBeVisible();

  await app.pressButton('Continue as guest');
  await app.pressButton('Calculator');
  await expect(app.getByRole('textbox', 'Current age')).toBeEditable();
});

test('a request without a response times out, and Retry loads the screen', async ({ app, server }) => {
  await app.page.route(`${server.url}/account`, () => {});
  await app.open('/account', { member });
  await expect(app.getByText(/This is taking too long/)).toBeVisible({ timeout: 40_000 });
  await app.auditScreen('account-error');
  await app.page.unroute(`${server.url}/account`);
  await app.pressButton('Retry');
  await expect(app.getByText('Personal rate of return')).toBeVisible();
});

test('acceptance 11, session timeout: after 15 idle minutes, Account asks for sign-in', async ({ app }) => {
  await app.page.clock.install();
  await app.open('/', { member });
  await expect(app.getByText('Total balance')).toBeVisible();
  await app.page.clock.fastForward('15:00');
  await app.pressButton('Account');
  await expect(app.getByRole('heading', 'Please sign in again')).toBeVisible();
  await expectNoAccountData(app);

  await app.signIn(member);
  await expect(app.getByText('Personal rate of return')).toBeVisible();
});

test('input keeps the session alive in the app and on the server', async ({ app, server }) => {
  await app.page.clock.install();
  await app.open('/', { member });
  await expect(app.getByText('Total balance')).toBeVisible();
  for (const tabName of ['Me', 'Home']) {
    server.clock.advance({ minutes: 10 });
    await app.page.clock.fastForward('10:00');
    await Promise.all([app.page.waitForResponse('**/auth/refresh'), app.selectTab(tabName)]);
  }
  await Promise.all([
    app.page.waitForResponse((response) => response.url().includes('/account/history') && response.ok()),
    app.pressButton('Account'),
  ]);
  await expect(app.getByText('Personal rate of return')).toBeVisible();
});

test('a 401 clears the account data and returns to sign-in', async ({ app, server }) => {
  await app.open('/', { member });
  await expect(app.getByText('Total balance')).toBeVisible();
  await app.page.waitForLoadState('networkidle');
  await server.pool.query('DELETE FROM sessions');
  await app.pressButton('Refresh');
  await expect(app.getByRole('heading', 'Sign in')).toBeVisible();
  await expectNoAccountData(app);
});

test('sign-out clears the account data and ends the session on the server', async ({ app, server }) => {
  await app.open('/me', { member });
  await app.pressButton('Sign out');
  await app.auditScreen('sign-out');
  await app.pressDialogButton('Sign out');
  await expect(app.getButton(/Member sign-in/)).toBeVisible();
  await expectNoAccountData(app);
  await expect.poll(async () => (await server.pool.query('SELECT FROM sessions')).rowCount).toBe(0);
});
