import { expect, test, TEST_LOGINS } from './support/fixtures.js';
import {
  launchFromNotification,
  listPresentedNotifications,
  setNotificationPermission,
  tapNotification,
  waitForNotification,
} from './support/notifications.js';
import { spawnServer } from '../server/testing/childProcesses.js';
import { enqueueMessage } from '../server/testing/outbox.js';

const MEMBER = TEST_LOGINS.newJoiner;

// Above the app's longest backoff delay.
const RECONNECTION_TIMEOUT_MS = 90_000;

async function readDevice(server) {
  const { rows } = await server.pool.query(
    'SELECT member_id AS "memberId", language, enabled_kinds AS "enabledKinds" FROM devices',
  );
  return rows[0] ?? {};
}

const waitForDevice = (server, expectedFields) =>
  expect.poll(() => readDevice(server)).toMatchObject(expectedFields);

const waitForAcknowledgements = (server) =>
  expect.poll(async () => (await server.pool.query('SELECT FROM undelivered_messages')).rowCount).toBe(0);

const sendMessage = (server, kind, payload) =>
  enqueueMessage(server.pool, { kind, memberId: MEMBER.memberId, payload, now: server.clock.now() });

const sendSwitchMessage = (server, status) =>
  sendMessage(server, 'switch', { switchRef: 'SW-1', status, dealingDate: '2026-01-05' });

const sendSeminarMessage = (server) =>
  sendMessage(server, 'seminar', {
    seminarId: 'S-1',
    event: 'cancelled',
    status: 'cancelled',
    title_en: 'Market outlook',
    title_zh: '市場展望',
    online: true,
    startsAt: '2026-01-05T11:00:00.000Z',
    endsAt: '2026-01-05T12:00:00.000Z',
  });

test('sign-in links the device, and a message whose acknowledgement is lost is shown once', async ({
  app,
  server,
}) => {
  await setNotificationPermission(app, 'granted');
  await app.open('/sign-in');
  await waitForDevice(server, { memberId: null });
  await app.signIn(MEMBER);
  await waitForDevice(server, { memberId: MEMBER.memberId });

  await app.page.route('**/acknowledgements', (route) => route.abort());
  await sendSwitchMessage(server, 'Completed');
  await tapNotification(app, await waitForNotification(app, 'Your fund switch is completed'));
  await expect(app.page).toHaveURL(/\/switches\/SW-1$/);

  await app.restart();
  await app.page.waitForRequest('**/acknowledgements');
  await app.page.unrouteAll();
  await waitForAcknowledgements(server);
  expect(await listPresentedNotifications(app)).toEqual([]);
  expect(JSON.stringify(await app.readStorage())).not.toContain('SW-1');

  await sendSeminarMessage(server);
  await launchFromNotification(app, await waitForNotification(app, 'Seminar cancelled: Market outlook'));
  await expect(app.page).toHaveURL(/\/seminars\/S-1$/);
  await app.pressButton('Back');
  await expect(app.getByRole('tab', 'Home')).toBeVisible();
});

test("after an offline sign-out, the device unlinks before it reads the member's messages", async ({
  app,
  server,
}) => {
  await setNotificationPermission(app, 'granted');
  await app.open('/me', { member: MEMBER });
  await waitForDevice(server, { memberId: MEMBER.memberId });
  await sendSwitchMessage(server, 'Processing');
  await waitForNotification(app, 'Your fund switch is being processed');
  await waitForAcknowledgements(server);

  await app.setOffline(true);
  await app.pressButton('Sign out');
  await app.pressDialogButton('Sign out');
  await expect(app.getButton(/^Member sign-in/)).toBeVisible();
  await sendSwitchMessage(server, 'Completed');

  const [response] = await Promise.all([
    app.page.waitForResponse('**/devices/messages'),
    app.setOffline(false),
  ]);
  expect((await response.json()).items).toEqual([]);
  expect(await readDevice(server)).toMatchObject({ memberId: null });
  expect(await listPresentedNotifications(app)).toEqual([]);
});

test('the settings show the permission, and the server follows the language and kinds', async ({
  app,
  server,
}) => {
  await app.open('/me', { member: MEMBER });
  await app.pressButton('Notifications');
  await expect(app.getByText('Notifications aren’t on yet')).toBeVisible();
  await app.auditScreen('notifications-undetermined');
  await app.pressButton('Allow notifications');
  await expect(app.getByText('Notifications are on')).toBeVisible();
  await app.getByRole('switch', /^Fund switches/).click();
  await app.auditScreen('notifications-granted');

  await app.pressButton('Back');
  await app.getByRole('radio', '繁體中文').click();
  await waitForDevice(server, { language: 'zh-Hant', enabledKinds: ['seminar', 'priceAlert'] });
  await sendSwitchMessage(server, 'Completed');
  await sendSeminarMessage(server);
  await waitForAcknowledgements(server);
  expect(await listPresentedNotifications(app)).toMatchObject([
    { title: expect.stringContaining('市場展望') },
  ]);

  await app.pressButton('通知設定');
  await setNotificationPermission(app, 'denied');
  await expect(app.getByText('通知已關閉')).toBeVisible();
  await expect(app.getButton('前往手機設定')).toBeVisible();
  await app.auditScreen('notifications-denied-zh');
});

test('a message committed before the server is killed arrives after its restart, and the app reconnects', async ({
  app,
  server,
}) => {
  let apiProcess = await spawnServer(server.environment);
  const { url } = apiProcess;
  let signalCount = 0;
  app.page.on('websocket', (socket) => socket.on('framereceived', () => signalCount++));
  try {
    app.server = { ...server, url };
    await setNotificationPermission(app, 'granted');
    await app.open('/me', { member: MEMBER });
    await expect.poll(() => signalCount).toBeGreaterThan(0);

    // A suspended process cannot deliver the message before it is killed.
    process.kill(apiProcess.pid, 'SIGSTOP');
    await sendSwitchMessage(server, 'Completed');
    await apiProcess.stop('SIGKILL');
    expect(await listPresentedNotifications(app)).toEqual([]);

    signalCount = 0;
    apiProcess = await spawnServer({ ...server.environment, PORT: new URL(url).port });
    await expect.poll(() => signalCount, { timeout: RECONNECTION_TIMEOUT_MS }).toBeGreaterThan(0);
    await waitForAcknowledgements(server);
    expect(await listPresentedNotifications(app)).toMatchObject([{ title: 'Your fund switch is completed' }]);
  } finally {
    await apiProcess.stop('SIGKILL');
  }
});
