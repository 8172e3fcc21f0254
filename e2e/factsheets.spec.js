import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getBusinessDate } from '@banyan/domain/dates';
import { extractText } from 'unpdf';

import { expect, test, TEST_LOGINS } from './support/fixtures.js';
import { importRows } from '../dev/seed/importRows.js';
import { writePdf } from '../server/testing/pdfFixtures.js';

const DOCUMENT_URL_PATTERN = '**/documents/*.pdf';
const DETAILS_PATTERN = /\d+\s\w{3}\s\d{4}\s·\sEnglish\s·\s\d+\sKB/;

/** Runs in the page. Records what the system viewer receives; `isViewerMissing` makes it refuse. */
function installViewer() {
  window.openedUrls = [];
  window.open = (url) => (window.isViewerMissing ? null : { index: window.openedUrls.push(url) });
}

const listOpenedUrls = (app) => app.page.evaluate(() => window.openedUrls);
const countSavedFiles = (app) =>
  app.page.evaluate(async () => (await (await caches.open('savedFiles')).keys()).length);

/** Waits for the viewer to receive one URL, and resolves to it with the text of the page that it opens at. */
async function readOpenedPdf(app) {
  await expect.poll(() => listOpenedUrls(app)).toHaveLength(1);
  const { url, bytes } = await app.page.evaluate(async () => {
    const url = window.openedUrls.pop();
    return { url, bytes: [...new Uint8Array(await (await fetch(url)).arrayBuffer())] };
  });
  const { text: pageTexts } = await extractText(Uint8Array.from(bytes));
  const [, pageNumber = 1] = url.split('#page=');
  return { url, text: pageTexts[pageNumber - 1] };
}

async function expectOpenedText(app, ...expectedTexts) {
  const { url, text } = await readOpenedPdf(app);
  for (const expectedText of expectedTexts) expect(text).toContain(expectedText);
  return url;
}

async function publishEdition(server, fundId, fileName = 'edition.pdf') {
  const filePath = await writePdf(path.join(server.temporaryDirectory, fileName), ['Newest edition']);
  const date = getBusinessDate(server.clock.now());
  await importRows(server, 'factsheets', [{ fund_id: fundId, date, language: 'en', file_path: filePath }]);
  return date;
}

test.beforeEach(({ app }) => app.page.addInitScript(installViewer));

test('Fund Detail opens the newest edition, the other language and an earlier edition', async ({
  app,
  server,
}) => {
  const { factsheets } = (await server.guest.get('/funds/BMT-CAF')).body;
  const card = app.getByTestId('factsheetCard');
  await app.open('/funds/BMT-CAF');
  await expect(card).toContainText(DETAILS_PATTERN);
  await app.pressButton('Open factsheet');
  await expectOpenedText(app, 'Core Accumulation Fund', 'Investment objective');
  await app.pressButton(/^中文版/);
  await expectOpenedText(app, '核心累積基金', '投資目標');

  await app.pressButton('Earlier editions');
  await app.getByTestId('editionList').getByRole('button').first().click();
  expect(await expectOpenedText(app, 'Core Accumulation Fund')).toBe(factsheets[2].documentUrl);
  await expect(app.getByText('New')).toBeHidden();
  await app.auditScreen('factsheet-editions');

  await publishEdition(server, 'BMT-CAF');
  await app.restart('/funds/BMT-CAF');
  await expect(app.getByText('New')).toBeVisible();
  await app.pressButton('Open factsheet');
  await expectOpenedText(app, 'Newest edition');
  await expect(app.getByText('New')).toBeHidden();
});

test('a holding and a direction row open the factsheet, and the request has no token', async ({ app }) => {
  await app.open('/account', { member: TEST_LOGINS.defaultStrategy });
  const buttons = app.getButton(/^Factsheet, Core Accumulation Fund/);
  await expect(buttons.first()).toContainText(DETAILS_PATTERN);
  for (const button of [buttons.first(), app.getByTestId('directionCard').locator(buttons).first()]) {
    const [request] = await Promise.all([app.page.waitForRequest(DOCUMENT_URL_PATTERN), button.click()]);
    const headerNames = Object.keys(await request.allHeaders());
    expect(headerNames).toContain('range');
    expect(headerNames.filter((name) => /authorization|token|cookie/.test(name))).toEqual([]);
    await expectOpenedText(app, 'Core Accumulation Fund');
  }
  await app.auditScreen('factsheet-account');
});

test('the Factsheets screen lists held funds, then favourites, and opens one in a tap', async ({ app }) => {
  const favourites = { items: [{ fundId: 'BVS-HKI' }, { fundId: 'BMT-CAF' }, { fundId: 'BMT-GRB' }] };
  await app.open('/factsheets', { member: TEST_LOGINS.defaultStrategy, slices: { favourites } });
  const orderedTexts = [
    'Your funds',
    'Core Accumulation Fund',
    'Favourites',
    'Not yet available',
    'Hong Kong Index Tracking Fund',
    'Banyan Master Trust Scheme',
  ];
  await expect(async () => {
    const boxes = await Promise.all(orderedTexts.map((text) => app.getByText(text).boundingBox()));
    expect(boxes).toEqual(boxes.toSorted((upper, lower) => upper.y - lower.y));
  }).toPass();
  await app.auditScreen('factsheets');

  await app.getByRole('searchbox').fill('美國指數');
  await app.pressButton(/^US Index Tracking Fund.*Page\s5$/);
  expect(await expectOpenedText(app, 'US Index Tracking Fund')).toMatch(/#page=5$/);
});

test('in Chinese, an English-only edition is labelled and a scheme-wide one shows its page', async ({
  app,
}) => {
  await app.open('/factsheets', { language: 'zh-Hant' });
  await app.pressButton(/^歐洲股票基金.*只有英文版/);
  await expectOpenedText(app, 'European Equity Fund');
  await app.auditScreen('factsheets-zh');

  await app.getByRole('searchbox').fill('香港指數');
  await app.pressButton('更多選項，香港指數追蹤基金');
  await app.pressButton('過往期數');
  await expect(app.getByRole('dialog')).toContainText('此基金載於第4頁');
  await app.auditScreen('factsheet-options-zh');
  await app.pressButton('開啟基金便覽');
  await expectOpenedText(app, '香港指數追蹤基金');
});

test('each failure has its own message, opens no viewer, and is followed by a successful Retry', async ({
  app,
}) => {
  const interceptRequest = (handler) => app.page.route(DOCUMENT_URL_PATTERN, handler);
  const setViewerMissing = (isMissing) =>
    app.page.evaluate((value) => (window.isViewerMissing = value), isMissing);
  const failures = {
    'isn’t a PDF': () => interceptRequest((route) => route.fulfill({ body: '<html>Wi-Fi sign-in</html>' })),
    'can’t be found': () => interceptRequest((route) => route.fulfill({ status: 404 })),
    'can’t reach the factsheet': () => interceptRequest((route) => route.abort()),
    'taking too long': () => interceptRequest(() => {}),
    'No app on this phone can open PDFs': () => setViewerMissing(true),
    async 'isn’t saved on this phone'() {
      await app.setOffline(true);
      await expect(app.getByText(/^You’re offline/)).toBeVisible();
    },
  };
  await app.open('/factsheets');
  for (const [index, [message, causeFailure]] of Object.entries(failures).entries()) {
    // The same fund twice in quick succession would be a double tap.
    const fundName = index % 2 ? 'Balanced Fund' : 'Age 65 Plus Fund';
    await expect(app.getByText(fundName)).toBeVisible();
    await causeFailure();
    await app.getByText(fundName).click();
    await expect(app.getByRole('dialog')).toContainText(message);
    expect(await listOpenedUrls(app)).toEqual([]);
    if (index === 0) await app.auditScreen('factsheet-error');

    await Promise.all([
      app.page.unroute(DOCUMENT_URL_PATTERN),
      setViewerMissing(false),
      app.setOffline(false),
    ]);
    await expect(app.page.getByText(/^You’re offline\./)).toHaveCount(0);
    await app.pressDialogButton('Retry');
    await expectOpenedText(app, fundName);
  }
});

test('a saved copy opens offline, shows a newer edition, and is shared and removed', async ({
  app,
  server,
}) => {
  await app.open('/funds/BVS-HKI');
  await app.pressButton('Save for offline reading');
  await expect(app.getByText(/^Saved\./)).toBeVisible();
  await app.auditScreen('factsheet-saved');

  // The scheme-wide document is saved for the scheme's other funds too.
  await publishEdition(server, 'BVS-HKI');
  await app.restart('/factsheets');
  await app.getByRole('searchbox').fill('Asian Bond');
  await expect(app.getButton(/^Asian Bond Fund Saved/)).toBeVisible();
  await app.setOffline(true);
  await app.pressButton(/^Asian Bond Fund Saved/);
  expect(await expectOpenedText(app, 'Banyan Value Scheme')).toMatch(/^blob:/);

  await app.pressButton('Clear search');
  await app.getByRole('radio', 'Saved (1)').click();
  await expect(app.getByText(/^Saved copies use \d+ KB/)).toBeVisible();
  await expect(app.getByText('Newer edition available')).toBeVisible();
  await app.auditScreen('factsheets-saved');
  await app.pressButton(/^Banyan Value Scheme/);
  await expectOpenedText(app, 'Banyan Value Scheme');
  await app.pressButton('View');
  await app.auditScreen('factsheet-options');
  await app.pressButton('Open saved copy');
  await expectOpenedText(app, 'Banyan Value Scheme');
  await app.pressButton('Close');

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Share Banyan Value Scheme'),
  ]);
  expect(download.suggestedFilename()).toMatch(/^Banyan Value Scheme Factsheet [\d-]{10}\.pdf$/);
  await app.pressButton('Remove Banyan Value Scheme');
  await app.pressDialogButton('Remove');
  await expect(app.getByText('No saved factsheets')).toBeVisible();
  await expect.poll(() => countSavedFiles(app)).toBe(0);
});

test('the saved copies do not wait for a fund list that has never loaded', async ({ app, server }) => {
  await app.page.route(`${server.url}/funds`, (route) => route.abort());
  await app.open('/factsheets');
  await expect(app.getButton('Retry')).toBeVisible();
  await app.getByRole('radio', 'Saved (0)').click();
  await expect(app.getByText('No saved factsheets')).toBeVisible();
});

test('a cancelled or truncated download leaves no file, and Retry saves it', async ({ app }) => {
  const interceptDownload = (handler) =>
    app.page.route(DOCUMENT_URL_PATTERN, (route) =>
      route.request().headers().range ? route.continue() : handler(route),
    );
  await app.open('/factsheets');
  await app.pressButton('More options, Balanced Fund');
  await interceptDownload(() => {});
  await app.pressButton('Save for offline reading');
  await expect(app.getByRole('progressbar', 'Downloading')).toBeVisible();
  await app.auditScreen('factsheet-downloading');
  await app.pressButton('Cancel download');
  await expect(app.getByRole('progressbar', 'Downloading')).toBeHidden();
  await expect(app.getByRole('alert')).toBeHidden();

  await interceptDownload((route) => route.fulfill({ body: '%PDF-1.3' }));
  await app.pressButton('Save for offline reading');
  await expect(app.getByRole('alert')).toContainText('The download didn’t finish');
  expect(await countSavedFiles(app)).toBe(0);

  await app.page.unroute(DOCUMENT_URL_PATTERN);
  await app.pressButton('Retry');
  await expect(app.getByText(/^Saved\./)).toBeVisible();
  expect(await countSavedFiles(app)).toBe(1);
});

test('names with spaces, brackets, a slash and Chinese import, open and share under a readable name', async ({
  app,
  server,
}) => {
  await importRows(server, 'funds', [
    { id: 'BMT-GRB', scheme_id: 'BMT', name_en: 'HK/China [A] (Acc) Fund' },
  ]);
  const date = await publishEdition(server, 'BMT-GRB', '基金便覽 (final) [2].pdf');
  await app.open('/funds/BMT-GRB');
  await app.pressButton('Open factsheet');
  await expectOpenedText(app, 'Newest edition');

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Share factsheet'),
  ]);
  expect(download.suggestedFilename()).toBe(`HK-China (A) (Acc) Fund Factsheet ${date}.pdf`);
  const { text } = await extractText(new Uint8Array(await readFile(await download.path())));
  expect(text).toEqual(['Newest edition']);
});
