import { enrolBiometrics, pressWithBiometrics } from './support/biometrics.js';
import { expect, test, TEST_LOGINS } from './support/fixtures.js';
import { setNotificationPermission, tapNotification, waitForNotification } from './support/notifications.js';
import {
  enterTargets,
  goToReauthentication,
  readSwitchRef,
  selectType,
  submitByApi,
  submitWithCode,
  TARGETS,
} from './support/switches.js';
import { dealPendingSwitches } from '../dev/registry/dealPendingSwitches.js';
import { processSwitches } from '../server/src/switches/transitions.js';

const { longHistory, newJoiner, defaultStrategy, noTransactions, largeBalance } = TEST_LOGINS;

test('acceptance 3, switch total: targets of 90 show 90/100 and disable Next', async ({ app }) => {
  await app.open('/switch-funds', { member: longHistory });
  await expect(app.getButton('Next')).toBeDisabled();
  await app.auditScreen('switch-type-en');
  await selectType(app, /Change future direction/);

  const states = [
    [{ 'Core Accumulation Fund': '50', 'Hong Kong Equity Fund': '40' }, '90/100', 'Add 10% to reach 100%.'],
    [{ 'Global Bond Fund': '20' }, '110/100', 'Remove 10% to get back to 100%.'],
    [{ 'Hong Kong Equity Fund': '３０％' }, '100/100', 'This is your current mix. Change at least one fund.'],
    [{ 'Global Bond Fund': '19.5' }, '80/100', 'Enter a whole number from 0 to 100.'],
  ];
  for (const [targets, expectedSum, expectedMessage] of states) {
    await enterTargets(app, targets);
    await expect(app.getByText(expectedSum)).toBeVisible();
    await expect(app.getByText(expectedMessage)).toBeVisible();
    await expect(app.getButton('Next')).toBeDisabled();
  }
  await app.auditScreen('switch-targets-en');

  await app.pressButton('Back');
  await expect(app.getByRole('radio', /Change future direction/)).toBeChecked();
  await app.pressButton('Back');
  await app.pressDialogButton('Keep editing');
  await app.pressButton('Next');
  await expect(app.getByRole('textbox', 'Core Accumulation Fund')).toHaveValue('50');
});

test('acceptance 4, switch submission: History shows it as Submitted, and Account its result', async ({
  app,
  server,
}) => {
  await setNotificationPermission(app, 'granted');
  await app.open('/account', { member: longHistory });
  await app.getByRole('radio', 'TVC').click();
  await app.pressButton('Switch Funds');
  await selectType(app, /Both/);
  await enterTargets(app, TARGETS);
  await app.pressButton('Next');
  await expect(app.getByTestId('switchSummary')).toContainText(
    /70158426.*Indicative dealing date\w{3}, \d+ \w{3} \d{4}/,
  );
  await expect(app.getByRole('group', 'Core Accumulation Fund: 70% before, 0% after')).toBeVisible();
  await expect(app.getByRole('group', 'Global Bond Fund: 0% before, 60% after')).toHaveCount(2);
  await expect(app.getButton(/factsheet/i)).toHaveCount(8);
  await expect(app.getByText(/leaving the Default Investment Strategy/)).toBeHidden();
  await expect(app.getButton('Next')).toBeDisabled();
  await app.auditScreen('switch-review-en');
  await app.getByRole('checkbox').click();
  await app.pressButton('Next');

  await submitWithCode(app, '12345');
  await expect(app.getByRole('alert')).toHaveText('Enter the 6 digits from the text message.');
  await app.auditScreen('switch-code-en');
  await submitWithCode(app);
  const ref = await readSwitchRef(app);
  await expect(app.getByText('Submitted')).toBeVisible();
  await app.auditScreen('switch-result-en');

  await app.pressButton('Switch History');
  await expect(app.getButton(new RegExp(ref))).toContainText('Submitted');
  await app.pressButton('Back');
  await expect(app.getByText('Switch submitted')).toBeVisible();
  await app.auditScreen('switch-banner-en');

  // Account stays open, so only the push message can refresh it.
  await dealPendingSwitches(server);
  await expect(app.getByText('Switch submitted')).toBeHidden();
  const directionCard = app.getByTestId('directionCard');
  await expect(directionCard).toContainText(
    /Global Bond FundNow 60\.00% of holdings60%.*Hong Kong Equity FundNow 40\.00% of holdings40%/,
  );
  await expect(directionCard).not.toContainText('Core Accumulation Fund');
  await tapNotification(app, await waitForNotification(app, 'Your fund switch is completed'));
  await expect(app.getByTestId('switchSummary')).toContainText(`${ref}StatusCompleted`);
  expect(JSON.stringify(await app.readStorage())).not.toMatch(new RegExp(`${ref}|Switch(es)?\\(`));
});

test('acceptance 5, second switch blocked: a switch in Processing blocks only its own account', async ({
  app,
  server,
}) => {
  const ref = await submitByApi(server, longHistory, { accountNo: '20481573' });
  await processSwitches(server);
  await app.open('/switch-funds', { member: longHistory });
  await expect(app.getByText('A switch is already in progress')).toBeVisible();
  await expect(app.getByText(new RegExp(`We are processing switch ${ref}`))).toBeVisible();
  await expect(app.getButton('Next')).toBeDisabled();
  await app.auditScreen('switch-blocked-en');

  await app.pressButton('View this switch');
  await expect(app.getByText('Processing')).toBeVisible();
  await expect(app.getButton('Cancel switch')).toBeHidden();
  await app.pressButton('Back');
  await app.getByRole('radio', 'Personal').click();
  await selectType(app, /Both/);
  await expect(app.getByText('0/100')).toBeVisible();
  await expect(app.getByRole('textbox', 'Hong Kong Equity Fund')).toBeHidden();
});

test('acceptance 9, offline: Switch Funds is disabled, and keeps what was entered', async ({ app }) => {
  const reason = app.getByText('Connect to the internet to switch funds.');
  await app.open('/', { member: noTransactions });
  await expect(app.getButton('Switch')).toBeVisible();
  await app.setOffline(true);
  await app.pressButton('Switch');
  await expect(reason).toBeVisible();
  await expect(app.getButton('Next')).toBeHidden();
  await app.auditScreen('switch-offline-en');

  await app.setOffline(false);
  await expect(app.getByRole('radio', /Rebalance current holdings/)).toBeDisabled();
  await app.auditScreen('switch-no-holdings-en');
  await selectType(app, /Change future direction/);
  await enterTargets(app, TARGETS);
  await app.setOffline(true);
  await expect(reason).toBeVisible();
  await expect(app.getButton('Next')).toBeDisabled();
  await app.setOffline(false);
  await expect(app.getButton('Next')).toBeEnabled();
});

test('a failed preview can be retried, an edit clears the tick box, and a lost response is safe', async ({
  app,
  server,
}) => {
  await app.open('/switch-funds', { member: defaultStrategy });
  await app.page.route('**/switches/preview', (route) => route.abort(), { times: 1 });
  await selectType(app, /Both/);
  await enterTargets(app, TARGETS);
  await app.pressButton('Next');
  await expect(app.getByText('You are leaving the Default Investment Strategy')).toBeVisible();
  await app.getByRole('checkbox').click();
  await expect(app.getButton('Next')).toBeDisabled();
  await app.pressButton('Retry');
  await expect(app.getButton('Next')).toBeEnabled();
  await app.auditScreen('switch-default-strategy-en');

  await app.pressButton('Back');
  await enterTargets(app, { 'Global Bond Fund': '100', 'Hong Kong Equity Fund': '' });
  await app.pressButton('Next');
  await expect(app.getByRole('checkbox')).not.toBeChecked();
  await app.getByRole('checkbox').click();
  await app.pressButton('Next');

  await app.page.route(`${server.url}/switches`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await submitWithCode(app);
  await expect(app.getByRole('alert')).toContainText('It won’t be placed twice.');
  const { rows } = await server.pool.query('SELECT ref FROM switches');
  await app.pressButton('Submit switch');
  expect(rows).toEqual([{ ref: await readSwitchRef(app) }]);
});

test('a biometric check submits a switch, and a revoked credential falls back to a code', async ({
  app,
  server,
}) => {
  await app.open('/switch-funds', await enrolBiometrics(server, newJoiner));
  await goToReauthentication(app);
  await app.auditScreen('switch-biometric-en');
  await pressWithBiometrics(app, 'Submit switch', { isCancelled: true });
  await pressWithBiometrics(app, 'Submit switch');
  await readSwitchRef(app);
  expect(server.smsSender.messages).toEqual([]);

  await server.pool.query('DELETE FROM switches; DELETE FROM biometric_credentials');
  await app.pressButton('Done');
  await app.pressButton('Switch');
  await goToReauthentication(app);
  await pressWithBiometrics(app, 'Submit switch');
  await expect(app.getByRole('alert')).toContainText(/biometric/i);
  await expect(app.getButton('Use biometrics instead')).toBeHidden();
  await submitWithCode(app);
  await readSwitchRef(app);
});

test('every step fits in Chinese, with a long fund name and a large balance', async ({ app }) => {
  await app.open('/switch-funds', { member: largeBalance, language: 'zh-Hant' });
  await app.getByRole('radio', /重組現有投資組合/).click();
  await app.auditScreen('switch-type-zh');
  await app.pressButton('下一步');
  await enterTargets(app, { 核心累積基金: '100' });
  await app.auditScreen('switch-targets-zh');
  await app.pressButton('下一步');
  await expect(app.getByText('預計交易日')).toBeVisible();
  await app.getByRole('checkbox').click();
  await app.auditScreen('switch-review-zh');
  await app.pressButton('下一步');
  await expect(app.getByText(/一次性密碼已發送/)).toBeVisible();
  await app.getByRole('textbox', '一次性密碼').fill(app.getLatestOtpCode());
  await app.auditScreen('switch-code-zh');
  await app.pressButton('提交指示');
  await expect(app.getByText('已提交')).toBeVisible();
  await app.auditScreen('switch-result-zh');
});
