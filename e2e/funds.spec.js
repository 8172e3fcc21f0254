import { parseCalendarDate } from '@banyan/domain/dates';

import { expect, test } from './support/fixtures.js';
import { importRows } from '../dev/seed/importRows.js';

const formatDate = (date) => parseCalendarDate(date).setLocale('en-US').toFormat('d LLL yyyy');
const formatChange = (percent) => `${percent > 0 ? '+' : ''}${percent.replace('-', '−')}%`;
const fetchBody = async (server, path) => (await server.guest.get(path).expect(200)).body;

test('the list is searched in either language and filtered by scheme and risk class', async ({
  app,
  server,
}) => {
  const fund = await fetchBody(server, '/funds/BMT-CAF');
  const rows = app.getByTestId('fundRow');
  const searchField = app.getByRole('searchbox', 'Search funds');
  await app.open('/funds');
  await expect(app.getByRole('heading', 'Banyan Master Trust Scheme')).toBeVisible();
  await app.auditScreen('funds');

  for (const query of ['核心累積', ' accumulation  ＣＯＲＥ ']) {
    await searchField.fill(query);
    await expect(rows).toHaveCount(1);
    await expect(rows).toContainText(`HK$${fund.nav}${formatChange(fund.dailyChangePercent)}`);
  }
  await searchField.fill('(.*');
  await app.auditScreen('funds-no-matches');
  await app.pressButton('Show all funds');

  await app.pressButton('Filter');
  await app.getByRole('checkbox', 'Banyan Value Scheme').click();
  await app.getByRole('checkbox', '6').click();
  await app.auditScreen('funds-filter');
  await app.pressButton('Show funds (2)');
  await expect(rows).toHaveCount(2);
  await expect(rows.filter({ hasText: 'Index Tracking Fund' })).toHaveCount(2);
  await app.auditScreen('funds-filtered');
  await searchField.fill('65');
  await expect(app.getByText('Try another scheme or risk class.')).toBeVisible();
  await app.pressButton('Clear filters');
  await expect(app.getByText('Age 65 Plus Fund')).toBeVisible();
});

test('a favourite appears on Home, survives a restart and is removed on Fund Detail', async ({ app }) => {
  await app.open('/');
  await app.pressButton(/Choose funds to follow/);
  for (const fundName of ['Core Accumulation Fund', 'Age 65 Plus Fund', 'Balanced Fund']) {
    await app.pressButton(`Add ${fundName} to favourites`);
  }
  await expect.poll(async () => (await app.readStorage())['persist:favourites']).toContain('BMT-BAL');
  await app.restart('/');
  const cards = app.getByTestId('carousel').getByRole('button');
  await expect(cards).toHaveText([/^Core Accumulation FundHK\$/, /^Age 65/, /^Balanced/]);
  await app.auditScreen('home-favourites');

  await cards.first().click();
  await app.pressButton('Remove Core Accumulation Fund from favourites');
  await app.pressButton('Back');
  await expect(cards).toHaveText([/^Age 65/, /^Balanced/]);
});

test('a name that two schemes use has its scheme wherever the schemes are mixed', async ({ app, server }) => {
  await importRows(server, 'funds', [{ id: 'BVS-BAL', scheme_id: 'BVS', name_en: 'Balanced Fund' }]);
  const items = ['BMT-BAL', 'withdrawn', 'BVS-BAL'].map((fundId) => ({ fundId }));
  await app.open('/', { slices: { favourites: { items } } });
  await expect(app.getByTestId('carousel').getByRole('button')).toHaveText([
    /^Balanced Fund \(Banyan Master Trust Scheme\)HK\$/,
    'Balanced Fund (Banyan Value Scheme)No price yet',
  ]);
  await app.pressButton('Factsheets');
  await expect(app.getByText('Balanced Fund (Banyan Value Scheme)')).toBeVisible();
});

test('acceptance 9, offline cache: the fund list shows with its as-of time', async ({ app, server }) => {
  await app.open('/funds');
  await expect(app.getByText('Balanced Fund')).toBeVisible();
  await app.setOffline(true);
  await expect(app.getByText(/^You’re offline\. Last updated \d+ \w+ \d{4}, \d\d:\d\d\.$/)).toBeVisible();

  // Fund Detail was never loaded, so its price and factsheet come from the list.
  await app.getByText('Balanced Fund').click();
  await expect(app.getByTestId('priceSummary')).toContainText(/HK\$\d+\.\d{4}/);
  await expect(app.getButton('Open factsheet')).toBeVisible();
  await app.auditScreen('fund-detail-offline');

  await app.page.route(`${server.url}/**`, (route) => route.abort());
  await app.setOffline(false);
  await app.restart('/funds');
  await expect(app.getByText('Balanced Fund')).toBeVisible();
  await expect(app.getByText(/Last updated/)).toBeVisible();
});

test('acceptance 10, language switch: fund names and tab labels change to Chinese', async ({ app }) => {
  await app.open('/funds');
  await expect(app.getByText('Core Accumulation Fund')).toBeVisible();
  await app.selectTab('Me');
  await app.getByRole('radio', '繁體中文').click();
  for (const name of ['主頁', '理財規劃', '資訊', '我的'])
    await expect(app.getByRole('tab', name)).toBeVisible();
  await app.selectTab('基金');
  await expect(app.getByText('核心累積基金')).toBeVisible();
  await app.auditScreen('funds-zh');

  await app.getByRole('searchbox').fill('healthcare');
  await expect(app.getByText('Global Healthcare Equity Fund')).toBeVisible();
  await app.getByRole('searchbox').fill('core acc');
  await app.getByText('核心累積基金').click();
  await expect(app.getByTestId('keyFactsCard')).toContainText('混合資產基金');
  await app.auditScreen('fund-detail-zh');
});

test('a tap or drag on the chart of each range shows a published price and its date', async ({
  app,
  server,
}) => {
  await app.open('/funds/BMT-HKE');
  const readout = app.getByTestId('chartReadout');
  for (const range of ['1M', '6M', '1Y', '5Y', 'Max']) {
    const { items } = await fetchBody(server, `/funds/BMT-HKE/prices?range=${range}`);
    const publishedTexts = items.map(({ date, nav }) => `${formatDate(date)}HK$${nav}`);
    const readPosition = async () => publishedTexts.indexOf(await readout.textContent()) / items.length;
    await app.getByRole('radio', range).click();
    const chart = app.getByRole(
      'img',
      new RegExp(`^Unit price chart, from .* on ${formatDate(items[0].date)} to`),
    );
    const { x, y, width } = await chart.boundingBox();
    await expect(readout).toHaveText(publishedTexts.at(-1));

    await expect(async () => {
      await chart.click({ position: { x: width / 4, y: 80 } });
      expect(await readPosition()).toBeGreaterThan(0);
      expect(await readPosition()).toBeLessThan(0.5);
    }).toPass();
    await app.page.mouse.down();
    await app.page.mouse.move(x + width * 0.7, y + 80, { steps: 4 });
    await app.page.mouse.up();
    await expect.poll(readPosition).toBeGreaterThan(0.5);
  }
});

test('Fund Detail shows the returns and the dated key facts', async ({ app, server }) => {
  const {
    keyFacts,
    trailingReturns,
    calendarYearReturns,
    objective_en: objective,
  } = await fetchBody(server, '/funds/BMT-APS');
  await app.open('/funds/BMT-APS');
  const factsCard = app.getByTestId('keyFactsCard');
  await expect(factsCard).toContainText(`From the factsheet of ${formatDate(keyFacts.date)}`);
  await expect(factsCard).toContainText(objective);
  await expect(factsCard).toContainText(`HK$${(keyFacts.expenseRatio * 100).toFixed(2)} a year`);
  await expect(app.getByRole('img', /^Risk class 6 of 7/)).toBeVisible();
  for (const section of ['assetAllocation', 'topHoldings']) {
    await expect(app.getByTestId(`${section}Card`).getByRole('group')).toContainText(
      keyFacts[section].map((asset) => `${asset.name_en}${asset.percent}%`),
    );
  }
  await app.auditScreen('fund-detail');

  await app.pressButton(/^Show all \d+ years$/);
  await expect(app.getByTestId('performanceCard').getByRole('group')).toContainText([
    ...trailingReturns.map(({ rateOfReturn }) => formatChange(rateOfReturn)),
    ...calendarYearReturns.reverse().map(({ year, rateOfReturn }) => `${year}${formatChange(rateOfReturn)}`),
  ]);
});

test('a fund without prices or facts omits them, and an unknown fund leads back to the list', async ({
  app,
  server,
}) => {
  await importRows(server, 'funds', [{ id: 'A/B 1', scheme_id: 'BMT', name_en: 'Absolute Return Fund' }]);
  await app.open('/funds/unknown');
  await expect(app.getByText('We can’t find this fund')).toBeVisible();
  await app.auditScreen('fund-detail-unknown');
  await app.pressButton('Browse funds');

  await app.getByText('Absolute Return Fund').click();
  await expect(app.getByTestId('priceSummary')).toContainText('No price yet');
  await expect(app.getByTestId('factsheetCard')).toContainText('Not yet available');
  await expect(app.getByTestId('keyFactsCard')).toHaveText('Key factsRisk classNot yet rated');
  await app.auditScreen('fund-detail-empty');
});

test('the footer opens each editor with the fund chosen, and the picker changes it', async ({ app }) => {
  await app.open('/funds/BMT-GRO');
  const fundField = app.getButton(/^Fund, /);
  await app.pressButton('Add to portfolio');
  await expect(fundField).toContainText('Growth Fund');
  await app.pressButton('Back');
  await app.pressButton('Set alert');
  await expect(fundField).toContainText('Growth Fund');

  await fundField.click();
  await app.auditScreen('fund-picker');
  await app.getByRole('searchbox').fill('亞洲債券');
  await app.getByRole('radio', /^Asian Bond Fund/).click();
  await expect(fundField).toContainText('Asian Bond FundBanyan Value Scheme');
});
