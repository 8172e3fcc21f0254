import { readFile } from 'node:fs/promises';

import { expect, test, TEST_LOGINS } from './support/fixtures.js';

async function readTexts(language, namespace) {
  return JSON.parse(await readFile(new URL(`../src/locales/${language}/${namespace}.json`, import.meta.url)));
}

for (const language of ['en', 'zh-Hant']) {
  test(`every seminar state has a finished screen in ${language}`, async ({ app }) => {
    const [texts, commonTexts] = await Promise.all([
      readTexts(language, 'seminars'),
      readTexts(language, 'common'),
    ]);
    await app.open('/seminars', { language, member: TEST_LOGINS.longHistory });
    await expect(app.getByTestId('seminar-account-clinic')).toContainText(texts.status.started);
    await expect(app.getByTestId('seminar-tax-deductions')).toContainText(texts.status.closed);
    await app.auditScreen(`seminars-${language}`);

    await app.pressButton(commonTexts.filter);
    await expect(app.getButton(commonTexts.clearFilters)).toBeInViewport({ ratio: 1 });
    await app.auditScreen(`seminar-filters-${language}`);
    await app.pressDialogButton(commonTexts.close);

    await app.getByRole('radio', `${texts.tabs.registrations} (3)`).click();
    await expect(app.getByTestId('seminar-retirement-after-50')).toContainText(texts.notes.seatPassesOn);
    await app.auditScreen(`seminar-registrations-${language}`);

    const expectedTextsById = {
      'market-outlook': texts.ticket.codeHint,
      'reading-factsheets': new RegExp(texts.notes.overlap.replace('{{title}}', '.+')),
      'bond-funds': new RegExp(texts.notes.rescheduled.replace('{{time}}', '.+')),
      'china-equities': texts.notices.cancelled.title,
      unknown: texts.empty.notFound.title,
    };
    for (const [seminarId, expectedText] of Object.entries(expectedTextsById)) {
      await app.restart(`/seminars/${seminarId}`);
      await expect(app.getByText(expectedText)).toBeVisible();
      await app.auditScreen(`seminar-${seminarId}-${language}`);
    }
  });
}
