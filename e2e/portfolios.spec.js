import { expect, test } from './support/fixtures.js';
import { fillFields } from './support/forms.js';
import { insertRows } from '../server/testing/insertRows.js';

const PORTFOLIO = { id: 'portfolio', name: 'Growth', createdAt: '2026-01-05T02:00:00.000Z' };

const createHolding = (fundId, units = '100') => ({
  id: fundId,
  portfolioId: PORTFOLIO.id,
  fundId,
  units,
  buyPrice: '10',
  buyDate: '2026-01-05',
});
const createSlices = (holdings) => ({ portfolios: { portfolios: [PORTFOLIO], holdings } });

test.beforeEach(async ({ server: { pool } }) => {
  await insertRows(pool, 'schemes', [{ id: 'harbour', name_en: 'Harbour Scheme' }]);
  await insertRows(pool, 'funds', [
    {
      id: 'priced',
      scheme_id: 'harbour',
      name_en: 'Harbour Asia Pacific (excluding Japan) Sustainable Equity Fund',
    },
    { id: 'unpriced', scheme_id: 'harbour', name_en: 'Peak Bond Fund' },
  ]);
  await insertRows(pool, 'prices', [{ fund_id: 'priced', date: '2024-02-29', nav: '11' }]);
});

test('acceptance 6, virtual portfolio return: 100 units bought at 10.00 and priced at 11.00, offline', async ({
  app,
}) => {
  await app.open('/portfolios');
  await expect.poll(async () => Object.keys(await app.readStorage()).join()).toContain('getFunds');
  await app.auditScreen('portfolios-empty-en');
  await app.setOffline(true);
  await app.pressButton('New portfolio');
  await fillFields(app, { 'Portfolio name': 'x'.repeat(41) });
  await app.pressDialogButton('Save');
  await expect(app.getByRole('alert')).toHaveText('Use at most 40 characters.');
  await app.auditScreen('portfolio-name-en');
  await fillFields(app, { 'Portfolio name': 'Growth' });
  await app.pressDialogButton('Save');

  await app.pressButton('Add holding');
  await app.pressButton('Fund, Choose a fund');
  await app.page.getByLabel('Search funds').fill('Harbour');
  await app.getByRole('radio', /^Harbour Asia/).click();
  await fillFields(app, { Units: '100', 'Buy price': '10.00' });
  await app.pressButton('Save');
  await expect(app.getByTestId('portfolioValue')).toHaveText(
    'Current valueHK$1,100.00Prices as at 29 Feb 2024',
  );
  await expect(app.getByTestId('portfolioValuation')).toHaveText(
    'CostHK$1,000.00Gain (loss)+HK$100.00Return+10.00%',
  );
  await app.auditScreen('portfolio-en');

  await app.pressButton(/^Harbour Asia/);
  await fillFields(app, { 'Buy price': '12.5' });
  await app.pressButton('Save');
  await expect(app.getByTestId('portfolioValuation')).toContainText('−HK$150.00Return−12.00%');
  await app.pressButton('Rename portfolio');
  await fillFields(app, { 'Portfolio name': 'Asia' });
  await app.pressDialogButton('Save');
  await app.pressButton('Back');
  await app.auditScreen('portfolios-en');

  await app.pressButton(/^Asia 1 holding HK\$1,100\.00/);
  await app.pressButton(/^Harbour Asia/);
  await app.pressButton('Delete holding');
  await app.pressDialogButton('Delete');
  await expect(app.getByText('No holdings yet')).toBeVisible();
  await app.pressButton('Delete portfolio');
  await app.pressDialogButton('Delete');
  await expect(app.getByText('Try out an investment idea')).toBeVisible();
});

test('adding a fund before any portfolio exists creates one, which a restart values from stored prices', async ({
  app,
  server,
}) => {
  await app.open('/funds/priced');
  await app.pressButton('Add to portfolio');
  await expect(app.getByText('Latest price: HK$11.0000 on 29 Feb 2024')).toBeVisible();
  await fillFields(app, { Units: '1,000.5', 'Buy price': '10' });
  await app.auditScreen('holding-editor-en');
  await app.pressButton('Save');
  await expect(app.getByRole('heading', 'My portfolio')).toBeVisible();
  await expect.poll(async () => (await app.readStorage())['persist:portfolios']).toContain('1000.5');

  await app.page.route(`${server.url}/**`, (route) => route.abort());
  await app.restart('/portfolios');
  await expect(app.getButton(/^My portfolio 1 holding HK\$11,005\.50/)).toBeVisible();
  await app.restart('/portfolios/unknown');
  await expect(app.getByText('We can’t find this portfolio')).toBeVisible();
});

test('a holding without a known price gives neither it nor its portfolio a value', async ({
  app,
  server,
}) => {
  await app.page.route(`${server.url}/funds`, (route) => route.abort());
  await app.open('/portfolios/portfolio', {
    slices: createSlices([createHolding('priced'), createHolding('unpriced')]),
  });
  await expect(app.getByText('Value not available')).toHaveCount(3);

  await app.page.unroute(`${server.url}/funds`);
  await app.pressButton('Retry');
  await expect(app.getButton(/^Harbour Asia.*HK\$1,100\.00/)).toBeVisible();
  await expect(app.getButton(/^Peak Bond Fund.*Value not available$/)).toBeVisible();
  await expect(app.getByTestId('portfolioValue')).toHaveCount(0);
  await expect(app.getByTestId('portfolioValuation')).toHaveText('CostHK$2,000.00');
  await app.auditScreen('portfolio-unpriced-en');
});

test('a holding of a withdrawn fund can still be edited', async ({ app }) => {
  await app.open('/portfolios/portfolio', { slices: createSlices([createHolding('withdrawn')]) });
  await app.pressButton(/^Name not available/);
  await expect(app.getButton('Fund, Name not available')).toBeVisible();
  await fillFields(app, { Units: '50' });
  await app.pressButton('Save');
  await expect(app.getByTestId('portfolioValuation')).toHaveText('CostHK$500.00');
});

test('the portfolio screens pass the screen audit in zh-Hant', async ({ app }) => {
  await app.open('/portfolios', {
    language: 'zh-Hant',
    slices: createSlices([createHolding('priced', '1122334.4455')]),
  });
  await expect(app.getByText('HK$12,345,678.90')).toBeVisible();
  await app.auditScreen('portfolios-zh-Hant');
  await app.pressButton(/^Growth/);
  await app.auditScreen('portfolio-zh-Hant');
  await app.restart('/holding?fundId=priced');
  await app.getByRole('radio', '新增組合').click();
  await app.pressButton('儲存');
  await expect(app.getByRole('alert')).toHaveCount(3);
  await app.auditScreen('holding-editor-zh-Hant');
});
