import { randomUUID } from 'node:crypto';

import { getBusinessDate } from '@banyan/domain/dates';

import { expect, test } from './support/fixtures.js';
import {
  denyNotificationPrompt,
  launchFromNotification,
  listPresentedNotifications,
  setNotificationPermission,
  waitForNotification,
} from './support/notifications.js';
import { importRows } from '../dev/seed/importRows.js';

const FUND = { id: 'BMT-HKE', name: 'Hong Kong Equity Fund' };
const DEVICE_TOKEN = 'd'.repeat(64);

/** Opens `path` on a device that already has `alerts`. */
async function openWithAlerts(app, path, { alerts, language = 'en' }) {
  const sendPut = (url, body) => app.server.guest.put(url).set('X-Device-Token', DEVICE_TOKEN).send(body);
  await sendPut('/devices', { language, enabledKinds: [] }).expect(204);
  for (const alert of alerts) {
    const defaults = { fundId: FUND.id, condition: 'gte', threshold: '1', active: true };
    await sendPut(`/alerts/${randomUUID()}`, { ...defaults, ...alert }).expect(200);
  }
  await app.open(path, { language, storageItems: { 'secureStore:deviceToken': DEVICE_TOKEN } });
}

/** Imports tomorrow's price of FUND, 1% above its latest, and resolves to that price. */
async function importNextPrice(server) {
  const { rows } = await server.pool.query(
    'SELECT round(nav * 1.01, 4) AS nav FROM prices WHERE fund_id = $1 ORDER BY date DESC LIMIT 1',
    [FUND.id],
  );
  const [{ nav }] = rows;
  server.clock.advance({ days: 1 });
  await importRows(server, 'prices', [{ fund_id: FUND.id, date: getBusinessDate(server.clock.now()), nav }]);
  return nav;
}

test('an alert goes from the editor, through a price import, to a notification that opens the fund', async ({
  app,
  server,
}) => {
  await app.open('/funds');
  await app.pressButton('Price Alerts');
  await expect(app.getByText('No price alerts yet')).toBeVisible();
  await app.auditScreen('alerts-empty');
  await app.pressButton('New alert');
  await app.getByRole('textbox', 'Target price').fill('12,34');
  await app.pressButton('Save');
  await expect(app.getByText('Choose a fund.')).toBeVisible();
  await expect(app.getByText(/^Enter a number, with a full stop/)).toBeVisible();
  await app.auditScreen('alert-editor-errors');

  await app.getButton(/^Fund, /).click();
  await app
    .getByRole('radio', new RegExp(`^${FUND.name}`))
    .first()
    .click();
  await app.getByRole('textbox', 'Target price').fill('HK$１.５');
  await expect(app.getByText(/^Latest price: HK\$/)).toBeVisible();
  await app.auditScreen('alert-editor');
  await app.pressButton('Save');
  const alertCard = app.getByTestId('alertCard');
  await expect(alertCard).toContainText('At or above HK$1.5000');
  await expect(alertCard).not.toContainText('Notifications off');

  const nav = await importNextPrice(server);
  const notification = await waitForNotification(app, `Price alert: ${FUND.name}`);
  expect(notification.body).toContain(`The unit price was HK$${nav}`);
  await expect(alertCard).toContainText(`Latest price HK$${nav}`);
  await expect(alertCard).toContainText('Last triggered');

  await launchFromNotification(app, notification);
  await expect(app.page).toHaveURL(new RegExp(`/funds/${FUND.id}$`));
});

test('acceptance 7, alert permission: with notifications denied, an alert is stored and labelled', async ({
  app,
  server,
}) => {
  await denyNotificationPrompt(app);
  await app.open(`/alert?fundId=${FUND.id}`);
  await app.getByRole('radio', 'The daily change goes beyond').click();
  await app.getByRole('textbox', 'Change, up or down').fill('0.5%');
  await app.pressButton('Save');
  await expect(app.getByText('Notifications off')).toBeVisible();

  await app.restart('/alerts');
  const alertCard = app.getByTestId('alertCard');
  await expect(alertCard).toContainText('Daily change beyond ±0.50%');
  await expect(alertCard).toContainText('Notifications off');
  const dialogMessages = [];
  app.page.on('dialog', (dialog) => {
    dialogMessages.push(dialog.message());
    return dialog.dismiss();
  });
  await app.pressButton('Settings');
  await expect.poll(() => dialogMessages).toEqual([expect.stringContaining('system settings')]);

  const nav = await importNextPrice(server);
  await expect(alertCard).toContainText(`Latest price HK$${nav}`);
  await expect(alertCard).toContainText('Last triggered');
  expect(await listPresentedNotifications(app)).toEqual([]);
  await app.auditScreen('alerts-notifications-off');

  await setNotificationPermission(app, 'granted');
  await expect(alertCard).not.toContainText('Notifications off');
});

test('an alert is paused, edited, deleted and restored, and stays readable offline', async ({
  app,
  server,
}) => {
  await setNotificationPermission(app, 'granted');
  await openWithAlerts(app, '/alerts', { alerts: [{}] });
  const alertCard = app.getByTestId('alertCard');
  await app.pressButton(/^At or above/);
  await expect(app.getByTestId('priceSummary')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Pause');
  await expect(app.getByText('0 of 20 active')).toBeVisible();

  await app.pressButton('Edit');
  await app.getByRole('radio', 'The price is at or below').click();
  await app.getByRole('textbox', 'Target price').fill('9.25');
  await app.page.route(`${server.url}/alerts/*`, (route) => route.abort(), { times: 1 });
  await app.pressButton('Save');
  await expect(app.getByText(/^We can’t reach Banyan MPF/)).toBeVisible();
  await app.pressButton('Save');
  await expect(alertCard).toContainText(/At or below HK\$9\.2500.*Paused/);

  await app.pressButton('Delete');
  await expect(app.getByText('No price alerts yet')).toBeVisible();
  await app.pressButton('Undo');
  await app.pressButton('Resume');
  await expect
    .poll(async () => (await app.readStorage())['cache:entry:getAlerts(undefined)'])
    .toContain('"active":true');

  await app.page.route(`${server.url}/**`, (route) => route.abort());
  await app.restart('/alerts');
  await expect(alertCard).toContainText('At or below HK$9.2500');
  await app.setOffline(true);
  await expect(app.getByText(/^You’re offline\. Last updated/)).toBeVisible();
  await expect(app.getButton('Pause')).toBeDisabled();
  await expect(app.getByText('Connect to the internet to change your alerts.')).toBeVisible();
  await app.auditScreen('alerts-offline');
});

test('a 21st active alert is refused in the list and in the editor', async ({ app }) => {
  await openWithAlerts(app, '/alerts', { alerts: [...Array(20).fill({}), { active: false }] });
  await app.pressButton('Resume');
  await expect(app.getByText(/^You can have up to 20 active price alerts/)).toBeVisible();
  await expect(app.getByText('20 of 20 active')).toBeVisible();
  await app.pressButton('New alert');
  await expect(app.getByText(/^You already have 20 active alerts/)).toBeVisible();
  await expect(app.getButton('Save')).toBeDisabled();

  await app.pressButton('Back');
  await app.getButton('Edit').last().click();
  await app.pressButton('Delete alert');
  await app.pressDialogButton('Delete');
  await expect(app.getByText('19 of 20 active')).toBeVisible();
});

test('the alert screens are complete in Chinese', async ({ app }) => {
  await setNotificationPermission(app, 'denied');
  const alerts = [
    { fundId: 'BMT-CAF', condition: 'pctMove', threshold: '2', active: false },
    { threshold: '1000000' },
  ];
  await openWithAlerts(app, '/alerts', { alerts, language: 'zh-Hant' });
  await expect(app.getByText('單日變動超出 ±2.00%')).toBeVisible();
  await app.auditScreen('alerts-zh');
  await app.getButton('編輯').last().click();
  await app.getByRole('textbox', '升跌幅度').fill('101');
  await app.pressButton('儲存');
  await expect(app.getByText('請輸入 100 或以下。')).toBeVisible();
  await app.auditScreen('alert-editor-zh');

  await app.restart(`/alert?alertId=${randomUUID()}`);
  await expect(app.getByText('找不到此提示')).toBeVisible();
  await app.auditScreen('alert-not-found-zh');
  await app.pressButton('查看我的提示');
  await expect(app.getByTestId('alertCard')).toHaveCount(2);
});
