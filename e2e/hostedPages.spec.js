import { LANGUAGES } from '@banyan/domain/languages';

import { auditScreen } from './support/auditScreen.js';
import { expect, test, TEST_LOGINS } from './support/fixtures.js';
import { TEST_PASSWORD } from '../dev/seed/testLogins.js';
import { PAGE_TEXT } from '../server/src/auth/hosted/pageText.js';
import { createAuthorizationRequest, getLatestCode, getWrongCode } from '../server/testing/hostedSignIn.js';
import { waitUntil } from '../server/testing/waitUntil.js';

const member = TEST_LOGINS.newJoiner;
const NEW_PASSWORD = 'ferry lantern mango';

async function openSignInPage(page, server, language) {
  const parameters = { ui_locales: language, redirect_uri: server.environment.AUTH_REDIRECT_URIS };
  await page.goto(createAuthorizationRequest(server.url, parameters).url);
}

/** Fills the fields of `valuesByLabel`, presses the button `buttonName` and waits for the next page. */
async function submitForm(page, buttonName, valuesByLabel = {}) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
  await page.waitForLoadState();
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: buttonName, exact: true }).click(),
  ]);
}

async function expectHeading(page, heading) {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
  await page.waitForLoadState();
}

/** Goes from the sign-in page to a saved NEW_PASSWORD. Calls `checkPage(heading, pageName)` on each page. */
async function setPassword(page, server, text, checkPage) {
  await page.getByRole('link', { name: text.resetTitle }).click();
  await checkPage(text.resetTitle, 'request-link');
  await submitForm(page, text.emailLink, { [text.username]: member.memberId });
  await checkPage(text.linkSentTitle, 'link-sent');

  const email = await waitUntil(() => server.emailSender.messages.find(({ to }) => to === member.email));
  await page.goto(/http\S+/.exec(email.text)[0]);
  await checkPage(text.setPasswordTitle, 'send-code');
  await submitForm(page, text.sendCode);

  const fields = { [text.code]: getLatestCode(server.smsSender, member), [text.newPassword]: NEW_PASSWORD };
  await submitForm(page, text.savePassword, { ...fields, [text.confirmPassword]: `${NEW_PASSWORD}s` });
  await expect(page.getByRole('alert')).toHaveText(text.passwordViolations.mismatch);
  await checkPage(text.setPasswordTitle, 'set-password');
  await submitForm(page, text.savePassword, { ...fields, [text.confirmPassword]: NEW_PASSWORD });
  await checkPage(text.passwordSavedTitle, 'password-saved');
}

for (const language of LANGUAGES) {
  test(`every hosted page passes the audit in ${language}`, async ({ app: { page }, server }) => {
    const text = PAGE_TEXT[language];
    async function auditPage(heading, pageName) {
      await expectHeading(page, heading);
      await auditScreen(page, `hosted-${pageName}-${language}`);
    }

    await openSignInPage(page, server, language);
    await auditPage(text.signInTitle, 'sign-in');
    await submitForm(page, text.continue, {
      [text.username]: member.username,
      [text.password]: NEW_PASSWORD,
    });
    await expect(page.getByRole('alert')).toBeVisible();
    await auditPage(text.signInTitle, 'wrong-password');
    await submitForm(page, text.continue, { [text.password]: TEST_PASSWORD });
    await submitForm(page, text.resendCode);
    await auditPage(text.codeTitle, 'code');
    await submitForm(page, text.signIn, {
      [text.code]: getWrongCode(getLatestCode(server.smsSender, member)),
    });
    await expect(page.getByRole('alert')).toBeVisible();
    await auditPage(text.codeTitle, 'wrong-code');

    await openSignInPage(page, server, language);
    await setPassword(page, server, text, auditPage);
    await page.goto(`${server.url}/auth/authorize?ui_locales=${language}`);
    await auditPage(text.errorTitle, 'error');
  });
}

test('a member without a password activates from the emailed link, without JavaScript, and signs in', async ({
  app,
  createApp,
  server,
}) => {
  await server.pool.query('UPDATE members SET username = NULL, password_hash = NULL WHERE id = $1', [
    member.memberId,
  ]);
  const { page } = await createApp({ javaScriptEnabled: false });
  await openSignInPage(page, server, 'en');
  await setPassword(page, server, PAGE_TEXT.en, (heading) => expectHeading(page, heading));

  await app.install();
  await app.submitOtpCode(await app.submitPassword({ username: member.memberId }, NEW_PASSWORD));
  await expect(app.getByText('Total balance')).toBeVisible();
});
