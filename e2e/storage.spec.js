import { expect, test, TEST_LOGINS } from './support/fixtures.js';
import { fillFields } from './support/forms.js';
import { buildLedgerItems } from './support/ledgerStorage.js';

const MAX_VALUE_BYTES = 1_000_000;
const GOAL = {
  id: 'goal',
  name: 'Retire at 60',
  targetAmount: '1000000',
  targetDate: '2045-03-01',
  creationDate: '2026-08-01',
};

async function openPlanner(app, entryCount) {
  await app.page.clock.setSystemTime('2026-08-20T12:00:00+08:00');
  await app.open('/planner', {
    slices: { goal: { goal: GOAL } },
    storageItems: buildLedgerItems({ entryCount, endDate: '2026-08-20', dayCount: 20 }),
  });
}

/** Runs in the page. Makes `localStorage[methodName]` throw for ledger keys while `window.isStorageFailing`. */
function injectStorageFailure(methodName) {
  const originalMethod = Storage.prototype[methodName];
  window.isStorageFailing = true;
  Storage.prototype[methodName] = function (key, value) {
    if (window.isStorageFailing && key.startsWith('ledger:'))
      throw new Error(`${methodName} failed for ${key}`);
    return originalMethod.call(this, key, value);
  };
}

const clearStorageFailure = (app) => app.page.evaluate(() => (window.isStorageFailing = false));

const expectIncome = (app, amount) =>
  expect(app.getByTestId('monthSummary')).toContainText(`IncomeHK$${amount}`);

async function addIncome(app, amount) {
  await app.pressButton('Add entry');
  await fillFields(app, { Amount: amount, 'Note (optional)': '年終花紅' });
  await app.pressButton('Save');
}

async function viewMaxChart(app, fundId) {
  // Follows the deep link without the cost of a restart.
  await app.page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/funds/${fundId}`);
  await Promise.all([
    app.page.waitForResponse(`**/funds/${fundId}/prices?range=Max`),
    app.getByRole('radio', 'Max').click(),
  ]);
  await expect(app.getByTestId('chartReadout')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.page).not.toHaveURL(/funds\//);
}

test('a failed ledger read offers Retry, and a save meanwhile overwrites nothing', async ({ app }) => {
  await app.page.addInitScript(injectStorageFailure, 'getItem');
  await openPlanner(app, 10);
  await expect(app.getButton('Retry')).toHaveCount(2);
  await app.setOffline(true);
  await app.auditScreen('planner-read-failure-en');
  await expect(app.getByText(/^We couldn’t read the data saved on this phone/)).toHaveCount(2);
  await addIncome(app, '1');
  await expect(app.getByRole('alert')).toContainText('aren’t saved on this phone');
  await app.pressButton('Back');
  await app.pressDialogButton('Discard');

  await clearStorageFailure(app);
  await app.getButton('Retry').last().click();
  await expectIncome(app, '500.00');
  await expect(app.getByTestId('goalCard')).toContainText('HK$999,700.00 to go');
});

test('a failed ledger write is shown, keeps the form’s input, and is saved once on retry', async ({
  app,
}) => {
  await app.page.addInitScript(injectStorageFailure, 'setItem');
  await openPlanner(app, 10);
  await addIncome(app, '20,000');
  await expect(app.getByRole('alert')).toContainText('aren’t saved on this phone');
  await expect(app.getByRole('textbox', 'Amount')).toHaveValue('20,000');
  await app.auditScreen('ledger-entry-write-failure-en');

  await clearStorageFailure(app);
  await app.pressButton('Save');
  await expectIncome(app, '20,500.00');
  await expect(app.getButton(/年終花紅/)).toHaveCount(1);
});

test('20,000 entries and every fund’s Max chart survive a restart, with no value above 1 MB', async ({
  app,
  server,
}) => {
  test.slow();
  await openPlanner(app, 20_000);
  await expectIncome(app, '1,000,000.00');
  const { rows: funds } = await server.pool.query(
    'SELECT fund_id AS id FROM prices GROUP BY fund_id HAVING count(*) > 1',
  );
  for (const fund of funds) await viewMaxChart(app, fund.id);
  await app.selectTab('Planner');
  await addIncome(app, '0.01');
  await expectIncome(app, '1,000,000.01');

  await app.restart('/planner');
  await expectIncome(app, '1,000,000.01');
  await expect(app.getByTestId('goalCard')).toContainText('HK$399,999.99 to go');
  const storageItems = Object.entries(await app.readStorage());
  expect(
    storageItems.filter(([, value]) => Buffer.byteLength(value) > MAX_VALUE_BYTES).map(([key]) => key),
  ).toEqual([]);
  const storedEntries = storageItems
    .filter(([key]) => key.startsWith('ledger:node:'))
    .flatMap(([, value]) => JSON.parse(value).filter(Array.isArray));
  expect(storedEntries).toHaveLength(20_001);
});

test('the ledger, goal, portfolios and scenarios survive sign-out', async ({ app }) => {
  await app.open('/me', {
    member: TEST_LOGINS.largeBalance,
    slices: {
      goal: { goal: GOAL },
      portfolios: { portfolios: [{ id: 'portfolio', name: 'Growth' }], holdings: [] },
      scenarios: {
        scenarios: [
          { id: 'scenario', name: 'Cautious', inputs: { retirementAge: 65, monthlyContribution: 1 } },
        ],
      },
    },
    storageItems: buildLedgerItems({ entryCount: 10, endDate: '2026-08-20', dayCount: 20 }),
  });
  await app.pressButton('Sign out');
  await app.pressDialogButton('Sign out');
  await expect(app.getButton(/Member sign-in/)).toBeVisible();

  await app.restart('/planner');
  await expect(app.getByTestId('goalCard')).toContainText('HK$999,700.00 to go');
  await app.pressButton('Virtual Portfolios');
  await expect(app.getButton(/^Growth/)).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Retirement Calculator');
  await expect(app.getButton(/^Cautious/)).toBeVisible();
});
