import { LANGUAGES } from '@banyan/domain/languages';

import { expect, test, TEST_LOGINS } from './support/fixtures.js';

async function auditLoadedScreen(app, screenshotName) {
  await expect(app.getByRole('heading').first()).toBeVisible();
  await expect(app.page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
  await app.auditScreen(screenshotName);
}

for (const language of LANGUAGES) {
  test(`Onboarding passes the screen audit in ${language}`, async ({ createApp }) => {
    const app = await createApp({ locale: language });
    await app.install();
    await auditLoadedScreen(app, `onboarding-${language}`);
  });

  test(`the guest's Home, Me, Sign-in and Disclosures pass the screen audit in ${language}`, async ({
    app,
  }) => {
    await app.open('/', { language });
    await auditLoadedScreen(app, `home-guest-${language}`);
    for (const path of ['me', 'sign-in', 'disclosures']) {
      await app.restart(`/${path}`);
      await auditLoadedScreen(app, `${path}-guest-${language}`);
    }
  });

  test(`the member's Home and Me pass the screen audit in ${language}`, async ({ app }) => {
    await app.open('/', { language, member: TEST_LOGINS.largeBalance });
    await auditLoadedScreen(app, `home-member-${language}`);
    await app.restart('/me');
    await auditLoadedScreen(app, `me-member-${language}`);
  });

  for (const [memberCase, member] of Object.entries(TEST_LOGINS)) {
    test(`Account of the ${memberCase} member passes the screen audit in ${language}`, async ({ app }) => {
      await app.open('/account', { language, member });
      await auditLoadedScreen(app, `account-${memberCase}-${language}`);
    });
  }
}
