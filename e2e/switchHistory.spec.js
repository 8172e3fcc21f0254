import { expect, test, TEST_LOGINS } from './support/fixtures.js';
import { submitByApi } from './support/switches.js';
import { dealPendingSwitches } from '../dev/registry/dealPendingSwitches.js';
import { processSwitches, rejectSwitches } from '../server/src/switches/transitions.js';

const member = TEST_LOGINS.longHistory;
const accountNo = '20481573';

const TEXTS = {
  en: { back: 'Back', cancel: 'Cancel switch', cancelled: 'Cancelled', reason: 'The fund is suspended.' },
  'zh-Hant': { back: '返回', cancel: '取消指示', cancelled: '已取消', reason: '基金暫停交易。' },
};

for (const [language, texts] of Object.entries(TEXTS)) {
  test(`History gives the reason for a rejection and cancels a Submitted switch, in ${language}`, async ({
    app,
    server,
  }) => {
    await submitByApi(server, member, { accountNo, type: 'direction' });
    await dealPendingSwitches(server);
    const rejectedRef = await submitByApi(server, member, { accountNo, type: 'rebalance' });
    await rejectSwitches(server, [rejectedRef], {
      reason: TEXTS.en.reason,
      reasonZh: TEXTS['zh-Hant'].reason,
    });
    await submitByApi(server, member, { accountNo: '70158426' });
    await processSwitches(server);
    const ref = await submitByApi(server, member, { accountNo });

    await app.open('/switches', { member, language });
    await app.pressButton(new RegExp(rejectedRef));
    await expect(app.getByRole('alert')).toContainText(texts.reason);
    await expect(app.getButton(texts.cancel)).toBeHidden();
    await app.auditScreen(`switch-rejected-${language}`);
    await app.pressButton(texts.back);

    await app.pressButton(new RegExp(ref));
    await expect(app.getByTestId('switchTargets')).toContainText(/70%.*30%/);
    await app.auditScreen(`switch-detail-${language}`);
    await app.pressButton(texts.cancel);
    await app.pressDialogButton(texts.cancel);
    await expect(app.getByText(texts.cancelled)).toBeVisible();
    await app.pressButton(texts.back);
    await expect(app.getButton(new RegExp(ref))).toContainText(texts.cancelled);
    await app.auditScreen(`switch-history-${language}`);
  });
}

test('a cancellation needs a connection, and one that is too late shows the new status', async ({
  app,
  server,
}) => {
  const ref = await submitByApi(server, member, { accountNo });
  await app.open(`/switches/${ref}`, { member });
  await expect(app.getButton('Cancel switch')).toBeEnabled();
  await app.setOffline(true);
  await expect(app.getButton('Cancel switch')).toBeDisabled();
  await app.setOffline(false);

  await app.page.route('**/cancel', (route) => processSwitches(server).then(() => route.continue()));
  await app.pressButton('Cancel switch');
  await app.pressDialogButton('Cancel switch');
  await expect(app.getByText(/because we have already acted on it/)).toBeVisible();
  await expect(app.getByText('Processing')).toBeVisible();
});

test('an unknown reference leads to an empty History, which leads to Switch Funds', async ({ app }) => {
  await app.open('/switches/SW1', { member });
  await expect(app.getByText('We couldn’t find this switch')).toBeVisible();
  await app.pressButton('Switch History');
  await expect(app.getByText('No switches yet')).toBeVisible();
  await app.auditScreen('switch-history-empty-en');
  await app.pressButton('Switch Funds');
  await expect(app.getByText('Step 1 of 4')).toBeVisible();
});
