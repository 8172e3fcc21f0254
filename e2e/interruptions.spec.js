import { expect, test, TEST_LOGINS } from './support/fixtures.js';
import { tapNotification } from './support/notifications.js';
import { enterTargets, selectType, submitByApi, TARGETS } from './support/switches.js';

const { longHistory, newJoiner } = TEST_LOGINS;
const CONTRIBUTION_ACCOUNT_NO = '20481573';

test('a 401 to the session refresh asks for sign-in, which returns to the same screen', async ({
  app,
  server,
}) => {
  await app.page.clock.install();
  await app.open('/disclosures', { member: longHistory });
  await app.page.waitForLoadState('networkidle');
  await app.page.route(
    `${server.url}/auth/refresh`,
    async (route) => {
      await server.pool.query('DELETE FROM sessions');
      await route.continue();
    },
    { times: 1 },
  );
  await app.page.clock.fastForward('02:00');
  await app.getByRole('heading', 'Investment involves risks').click();
  await app.signIn(longHistory);
  await expect(app.getByRole('heading', 'Investment involves risks')).toBeVisible();
});

test("another member who signs in on an account's transactions sees their own", async ({ app }) => {
  await app.page.clock.install();
  await app.open(`/account/transactions?accountNo=${CONTRIBUTION_ACCOUNT_NO}`, { member: longHistory });
  await expect(app.getByRole('radio', 'Contribution')).toBeChecked();
  await app.page.clock.fastForward('15:01');
  await app.signIn(newJoiner);
  await expect(app.getButton(/^Contribution \+/).first()).toContainText('HK$2,200.00');
});

test('a guest who taps a notification on the sign-in screen signs in and stays on its seminar', async ({
  app,
}) => {
  await app.open('/sign-in');
  await expect(app.getButton('Member sign-in')).toBeVisible();
  await tapNotification(app, { data: { kind: 'seminar', payload: { seminarId: 'market-outlook' } } });
  await expect(app.page).toHaveURL(/market-outlook/);
  await app.signIn(longHistory);
  await expect(app.getByText('Confirmation code')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getByText('Total balance')).toBeVisible();
});

test('a switch submitted on another phone returns the form to the blocking message', async ({
  app,
  server,
}) => {
  await app.page.route(`${server.url}/devices/messages`, (route) => route.abort());
  await app.open('/switch-funds', { member: longHistory });
  await selectType(app, /Both/);
  await enterTargets(app, TARGETS);
  const ref = await submitByApi(server, longHistory, { accountNo: CONTRIBUTION_ACCOUNT_NO });
  await app.pressButton('Next');
  await expect(app.getByText(new RegExp(`Switch ${ref} is due`))).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getByText('Total balance')).toBeVisible();
});
