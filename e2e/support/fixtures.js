import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver.js';
import { startTestServer } from '../../server/testing/testServer.js';

export { TEST_LOGINS } from '../../dev/seed/testLogins.js';
export { expect };

export const test = baseTest.extend({
  /** The production API on this test's own copy of the seeded database. */
  async server({}, use) {
    const { PREVIEW_URL, SEED_TEMPLATE_NAME, SEED_DOCUMENT_DIRECTORY } = process.env;
    const server = await startTestServer({
      templateName: SEED_TEMPLATE_NAME,
      environment: {
        AUTH_REDIRECT_URIS: `${PREVIEW_URL}/auth`,
        CORS_ORIGINS: PREVIEW_URL,
        DOCUMENT_DIRECTORY: SEED_DOCUMENT_DIRECTORY,
      },
    });
    await use(server);
    await server.close();
  },

  /** Resolves to an AppDriver on a new phone. The test fails if any phone logs a console error. */
  async createApp({ browser, server }, use) {
    const apps = [];
    await use(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      const app = new AppDriver({
        page: await context.newPage(),
        server,
        previewUrl: process.env.PREVIEW_URL,
      });
      apps.push(app);
      return app;
    });
    await Promise.all(apps.map((app) => app.page.context().close()));
    expect(apps.flatMap((app) => app.consoleErrors)).toEqual([]);
  },

  async app({ createApp }, use) {
    await use(await createApp());
  },
});
