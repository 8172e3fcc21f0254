import {
  BIOMETRIC_PHONE_ITEMS,
  CREDENTIAL_STORAGE_KEY,
  enrolBiometrics,
  pressWithBiometrics,
} from './support/biometrics.js';
import { expect, test, TEST_LOGINS } from './support/fixtures.js';
import { getWrongCode } from '../server/testing/hostedSignIn.js';

const member = TEST_LOGINS.newJoiner;

const getSettingRow = (app) => app.getByRole('switch', /^Biometric unlock/);
const getOffer = (app) => app.getByRole('heading', 'Turn on biometric unlock?');
const countCredentials = async ({ pool }) => (await pool.query('SELECT FROM biometric_credentials')).rowCount;

/** Restarts the app on Account without its access token, which shows the sign-in prompt. */
async function restartWithoutSession(app) {
  await app.page.evaluate(() => localStorage.removeItem('secureStore:accessToken'));
  await app.restart('/account');
}

test('the offer after sign-in enables unlock, which survives a cancellation and ends at sign-out', async ({
  app,
  server,
}) => {
  await app.install('/', BIOMETRIC_PHONE_ITEMS);
  // A fixed server clock keeps the enrolment within 2 minutes of the sign-in.
  server.clock.setTime(Date.now());
  await app.signIn(member);
  await expect(getOffer(app)).toBeVisible();
  await app.auditScreen('biometric-offer-en');
  await pressWithBiometrics(app, 'Turn on');
  await expect(getOffer(app)).toBeHidden();
  expect(server.smsSender.messages).toHaveLength(1);

  await restartWithoutSession(app);
  await pressWithBiometrics(app, 'Unlock with biometrics', { isCancelled: true });
  await app.auditScreen('biometric-unlock-en');
  await expect(app.getByRole('alert')).toBeHidden();
  await pressWithBiometrics(app, 'Unlock with biometrics');
  await expect(app.getByText('Personal rate of return')).toBeVisible();

  await app.pressButton('Back');
  await app.selectTab('Me');
  await expect(getSettingRow(app)).toBeChecked();
  await app.pressButton('Sign out');
  await app.pressDialogButton('Sign out');
  await expect.poll(() => countCredentials(server)).toBe(0);
  expect(Object.keys(await app.readStorage())).not.toContain(CREDENTIAL_STORAGE_KEY);
});

test('a declined offer is not repeated, and enabling later in Me needs a fresh code', async ({
  app,
  server,
}) => {
  await app.install('/', BIOMETRIC_PHONE_ITEMS);
  await app.signIn(member);
  await app.pressDialogButton('No, thanks');
  await app.selectTab('Me');
  await app.pressButton('Sign out');
  await app.pressDialogButton('Sign out');
  await app.pressButton(/Member sign-in/);
  await app.signIn(member);
  await expect(app.getByText('Total balance')).toBeVisible();
  await app.selectTab('Me');
  await expect(getOffer(app)).toBeHidden();

  server.clock.advance({ minutes: 2 });
  await app.page.route(`${server.url}/auth/otp`, (route) => route.abort(), { times: 1 });
  await getSettingRow(app).click();
  await app.pressDialogButton('Turn on');
  await expect(app.getByRole('alert')).toContainText('can’t reach Banyan MPF');
  await app.pressDialogButton('Send a new code');
  await expect(app.getByText('We texted a new code to •••• 0102.')).toBeVisible();

  await app.pressDialogButton('Turn on');
  await expect(app.getByRole('alert')).toContainText('Enter the 6 digits');
  const codeField = app.getByRole('textbox', 'One-time code');
  await codeField.fill(getWrongCode(app.getLatestOtpCode()));
  await app.pressDialogButton('Turn on');
  await expect(app.getByRole('alert')).toContainText('That code is incorrect');
  await app.auditScreen('biometric-code-en');
  await codeField.fill(app.getLatestOtpCode());
  await pressWithBiometrics(app, 'Turn on');
  await expect(getSettingRow(app)).toBeChecked();
  expect(await countCredentials(server)).toBe(1);

  await getSettingRow(app).click();
  await expect(getSettingRow(app)).not.toBeChecked();
  await expect.poll(() => countCredentials(server)).toBe(0);
  await app.setOffline(true);
  await expect(getSettingRow(app)).toBeDisabled();
  await expect(getSettingRow(app)).toContainText('Connect to the internet');
});

test('changed fingerprints disable unlock, and full sign-in offers it again', async ({ app, server }) => {
  await app.open('/me', await enrolBiometrics(server, member));
  await expect(getSettingRow(app)).toBeChecked();
  await app.page.evaluate((key) => localStorage.removeItem(key), CREDENTIAL_STORAGE_KEY);
  await restartWithoutSession(app);
  await app.pressButton('Unlock with biometrics');
  await expect(app.getByRole('alert')).toContainText('Biometric unlock is now off');
  await expect(app.getButton('Unlock with biometrics')).toBeHidden();
  await app.auditScreen('biometric-invalidated-en');
  await app.signIn(member);
  await expect(getOffer(app)).toBeVisible();
});

test('Me says why a phone without biometrics cannot enable unlock', async ({ app }) => {
  await app.open('/me', { member });
  await expect(getSettingRow(app)).toBeDisabled();
  await expect(getSettingRow(app)).toContainText('This phone doesn’t support it');
  await app.auditScreen('biometric-unsupported-en');
});

test('enrolment and unlock work in Chinese', async ({ app }) => {
  await app.open('/me', { member, language: 'zh-Hant', storageItems: BIOMETRIC_PHONE_ITEMS });
  const settingRow = app.getByRole('switch', /^生物認證解鎖/);
  await settingRow.click();
  await app.auditScreen('biometric-offer-zh-Hant');
  await app.pressDialogButton('開啟');
  await expect(app.getByText(/一次性密碼已發送至/)).toBeVisible();
  await app.getByRole('textbox', '一次性密碼').fill(app.getLatestOtpCode());
  await app.auditScreen('biometric-code-zh-Hant');
  await pressWithBiometrics(app, '開啟');
  await expect(settingRow).toBeChecked();

  await restartWithoutSession(app);
  await expect(app.getButton('以生物認證解鎖')).toBeVisible();
  await app.auditScreen('biometric-unlock-zh-Hant');
  await pressWithBiometrics(app, '以生物認證解鎖');
  await expect(app.getByText('個人回報率')).toBeVisible();
});
