import { expect, test, TEST_LOGINS } from './support/fixtures.js';
import {
  launchFromNotification,
  listPresentedNotifications,
  listScheduledNotifications,
  setNotificationPermission,
  waitForNotification,
} from './support/notifications.js';
import { DISTANT_TIMES, importSeminar, requestSeats } from '../server/testing/seminarFixtures.js';

const { longHistory: member, newJoiner: otherMember } = TEST_LOGINS;

const updateSeminar = (server, columns) =>
  importSeminar(server, 'S1', { ...DISTANT_TIMES, capacity: 1, ...columns });
const getCardButton = (app, label) => app.getButton(`${label}: Market outlook`);
const listReminderDates = async (app) =>
  (await listScheduledNotifications(app)).map(({ date }) => date).sort();

/** Resolves to the text of the dialog with which the preview stands in for another app. */
async function pressSystemButton(app, label) {
  const messagePromise = app.page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.accept();
    return dialog.message();
  });
  await app.pressButton(label);
  return messagePromise;
}

test.beforeEach(async ({ server }) => {
  await server.pool.query('TRUNCATE seminars CASCADE');
  await updateSeminar(server);
});

test('two members: the seminar fills, one waits, the other cancels, and the seat passes on', async ({
  createApp,
}) => {
  const [firstApp, secondApp] = [await createApp(), await createApp()];
  await firstApp.open('/seminars', { member });
  await secondApp.open('/seminars', { member: otherMember });
  await expect(secondApp.getByText('1 seat left')).toBeVisible();

  await getCardButton(firstApp, 'Register').click();
  await expect(firstApp.getByText('If you cancel, your seat goes to the next person.')).toBeVisible();
  const reminderDates = ['2090-03-09T11:00:00.000Z', '2090-03-10T10:00:00.000Z'];
  await expect.poll(() => listReminderDates(firstApp)).toEqual(reminderDates);

  await getCardButton(secondApp, 'Register').click();
  await expect(secondApp.getByText('This seminar is now full. You can join the waiting list.')).toBeVisible();
  await expect(secondApp.getByText('Full')).toBeVisible();
  await expect(getCardButton(secondApp, 'Register')).toBeDisabled();
  await secondApp.auditScreen('seminars-full');
  await getCardButton(secondApp, 'Join waiting list').click();
  await expect(secondApp.getByText('No. 1 on the waiting list')).toBeVisible();
  await secondApp.getByText('Market outlook').click();
  await expect(secondApp.getButton('Leave waiting list')).toBeEnabled();
  await secondApp.auditScreen('seminar-waiting');

  await getCardButton(firstApp, 'Cancel registration').click();
  await expect(getCardButton(firstApp, 'Join waiting list')).toBeEnabled();
  await expect.poll(() => listReminderDates(firstApp)).toEqual([]);
  expect(await listPresentedNotifications(firstApp)).toEqual([]);

  const notification = await waitForNotification(secondApp, 'You have a seat: Market outlook');
  await expect(secondApp.getByText('Registered · Full')).toBeVisible();
  await expect.poll(() => listReminderDates(secondApp)).toEqual(reminderDates);
  await launchFromNotification(secondApp, notification);
  await expect(secondApp.getByTestId('confirmation-code')).toHaveText(/^S-\d{4}-\d{4}$/);
});

test('a registration whose response is lost shows as Registered, and a cancellation can be undone', async ({
  app,
}) => {
  await app.open('/seminars', { member });
  // The server commits, and the app times out without its response.
  await app.page.route('**/seminars/S1/registration', (route) => route.fetch(), { times: 1 });
  await app.page.route('**/devices/messages', (route) => route.abort());
  await getCardButton(app, 'Register').click();
  await expect(getCardButton(app, 'Register')).toHaveAttribute('aria-busy', 'true');
  await expect(app.getByText('You’re registered. We’ll email your confirmation.')).toBeVisible();
  await expect(app.getByText('Registered · Full')).toBeVisible();

  await getCardButton(app, 'Cancel registration').click();
  await app.pressButton('Undo');
  await expect(app.getByText('Registered · Full')).toBeVisible();
});

test('a guest abroad follows a link, signs in, registers, and gets the join link and a calendar event', async ({
  createApp,
  server,
}) => {
  const joinUrl = `${server.url}/health`;
  await updateSeminar(server, { online: 'yes', join_url: joinUrl });
  await importSeminar(server, 'S2', { ...DISTANT_TIMES, title_en: 'Bond funds' });
  await requestSeats(server, 'S2', [member.memberId]);
  const app = await createApp({ timezoneId: 'America/Vancouver' });
  await app.open('/seminars/S1');
  await app.signIn(member);
  await expect(app.getByText('Fri, 10 Mar 2090, 19:00–20:30 (Hong Kong time)')).toBeVisible();
  await expect(app.getByText('Overlaps with your registration for “Bond funds”')).toBeVisible();
  await expect(app.getButton('Join online seminar')).toBeHidden();

  await app.pressButton('Register');
  const [popup] = await Promise.all([app.page.waitForEvent('popup'), app.pressButton('Join online seminar')]);
  await expect(popup).toHaveURL(joinUrl);
  await popup.close();
  expect(await pressSystemButton(app, 'Add to calendar')).toContain(
    'Market outlook\n2090-03-10T11:00:00.000Z',
  );
});

test('registrations stay readable offline and without a session, and messages keep them correct', async ({
  app,
  server,
}) => {
  await requestSeats(server, 'S1', [member.memberId]);
  await setNotificationPermission(app, 'granted');
  const linkPromise = app.page.waitForResponse(
    (response) => response.url().endsWith('/devices/messages') && response.ok(),
  );
  await app.open('/', { member });
  await linkPromise;
  await expect(app.getByText('Your next seminar')).toBeVisible();
  await app.auditScreen('home-next-seminar');
  await app.getByText('Market outlook').click();
  expect(await pressSystemButton(app, 'Open in Maps')).toContain('18/F, Central Centre');
  await app.setOffline(true);
  await expect(app.getButton('Cancel registration')).toBeDisabled();
  await expect(app.getByText('Connect to the internet to register or cancel.')).toBeVisible();
  await app.auditScreen('seminar-offline');

  await server.pool.query('DELETE FROM sessions');
  await app.setOffline(false);
  await expect(app.getButton('Member sign-in')).toBeVisible();
  await app.restart('/seminars');
  await expect(app.getByText(/Sign in to refresh or make changes/)).toBeVisible();
  await updateSeminar(server, { starts_at: '2090-03-10 18:00' });
  await expect(app.getByText('Rescheduled from 10 Mar 2090, 19:00')).toBeVisible();
  await expect
    .poll(() => listReminderDates(app))
    .toEqual(['2090-03-09T10:00:00.000Z', '2090-03-10T09:00:00.000Z']);
  await app.auditScreen('seminars-without-session');

  await app.setOffline(true);
  await app.getByText('Market outlook').click();
  await expect(app.getByTestId('confirmation-code')).toBeVisible();
  await updateSeminar(server, { status: 'cancelled' });
  await app.setOffline(false);
  await expect(app.getByText('This seminar has been cancelled')).toBeVisible();
  await expect.poll(() => listReminderDates(app)).toEqual([]);
});

test('filters narrow the list, and each empty list offers the next step', async ({ app, server }) => {
  await importSeminar(server, 'S2', { ...DISTANT_TIMES, title_en: 'Bond funds', online: 'yes' });
  await app.open('/seminars', { member });
  await expect(app.getByText('March 2090')).toBeVisible();
  await app.pressButton('Filter');
  await app.getByRole('radio', 'Online').click();
  await app.pressButton('Show 1 seminar');
  await expect(app.getByText('Showing 1 of 2')).toBeVisible();
  await expect(app.getByText('Market outlook')).toBeHidden();
  await app.auditScreen('seminars-filtered');

  await app.pressButton('Filter');
  await app.getByRole('checkbox', 'Putonghua').click();
  await app.pressDialogButton('Close');
  await app.pressButton('Show all seminars');
  await app.getByRole('radio', 'My registrations').click();
  await app.pressButton('Find a seminar');
  await expect(app.getByText('Market outlook')).toBeVisible();
});
