import { parseDecimal, sumDecimals } from '@banyan/domain/decimals';

import { expect, test, TEST_LOGINS } from './support/fixtures.js';
import { importRows } from '../dev/seed/importRows.js';

const member = TEST_LOGINS.longHistory;

const AMOUNT_PATTERN = /[+−]?HK\$[\d,]+\.\d\d(?!\d)/g;

const formatAmount = (amount) =>
  Number(amount).toLocaleString('en-HK', { style: 'currency', currency: 'HKD' });
const readAmounts = async (locator) => (await locator.innerText()).match(AMOUNT_PATTERN).map(parseDecimal);

async function fetchAccount(server, { memberId }) {
  const client = await server.signIn(memberId);
  return (await client.get('/account').expect(200)).body;
}

test('Home and Account show the same total, which the accounts and the sources add up to', async ({
  app,
  server,
}) => {
  const { totalBalance, vestedBalance, accounts } = await fetchAccount(server, member);
  await app.open('/', { member });
  await app.getByText(formatAmount(totalBalance)).click();
  await expect(app.getByRole('group').filter({ hasText: 'Total balance' })).toContainText(
    formatAmount(totalBalance),
  );
  for (const { balance } of accounts) {
    await expect(app.getButton(/ account /).filter({ hasText: formatAmount(balance) })).toContainText(
      'Prices as at',
    );
  }

  await app.pressButton('Balance by source');
  await app.auditScreen('account-sources');
  const amounts = await readAmounts(app.getByRole('dialog'));
  expect(sumDecimals(amounts.slice(0, -2)).toFixed(2)).toBe(totalBalance);
  expect(Number(amounts.at(-1))).toBe(Number(vestedBalance));
});

test('each period shows its rate, a reconciliation that balances and a chart that ends on it', async ({
  app,
  server,
}) => {
  const { returns } = await fetchAccount(server, member);
  await app.open('/account', { member });
  expect(returns).toHaveLength(5);
  for (const [index, { rateOfReturn, annualised, openingValue, closingValue }] of returns.entries()) {
    await app.getByRole('radiogroup', 'Return period').getByRole('radio').nth(index).click();
    await expect(app.getByTestId('reconciliation')).toContainText(formatAmount(openingValue));
    await expect(app.getByTestId('rateOfReturn')).toContainText(
      `${rateOfReturn.replace('-', '−')}%${annualised ? 'a year' : 'for this period'}`,
    );
    const amounts = await readAmounts(app.getByTestId('reconciliation'));
    expect(sumDecimals(amounts.slice(0, 4)).toFixed(2)).toBe(closingValue);
    await expect(app.getByTestId('chartReadout')).toContainText(formatAmount(closingValue));
  }

  await app.getByRole('img', /^Balance chart/).click({ position: { x: 1, y: 80 } });
  await expect(app.getByTestId('chartReadout')).toContainText(returns.at(-1).startDate.slice(0, 4));
  await app.pressButton('How your return is worked out');
  await expect(app.getByRole('dialog')).toContainText(`${formatAmount(returns.at(-1).inflows)} came in`);
  await app.auditScreen('account-explanation');
});

test('one account shows its holdings and direction, and a holding opens Fund Detail', async ({
  app,
  server,
}) => {
  const account = (await fetchAccount(server, member)).accounts.find(({ type }) => type === 'contribution');
  await app.open('/account', { member });
  await app.getByRole('radio', 'Contribution').click();
  const holdingRows = app.getButton(/units ×/);
  await expect(holdingRows).toContainText(
    account.holdings.map(({ percent, value }) => `${percent}%${formatAmount(value)}`),
  );
  await expect(holdingRows).toContainText(account.holdings.map(({ nav }) => `× HK$${nav}`));
  for (const { fundId, percent } of account.direction) {
    const heldPercent = account.holdings.find((holding) => holding.fundId === fundId).percent;
    await expect(app.getByTestId('directionCard')).toContainText(
      `Now ${heldPercent}% of holdings${percent}%`,
    );
  }
  await app.auditScreen('account-single');
  await holdingRows.first().click();
  await expect(app.page).toHaveURL(new RegExp(`/funds/${account.holdings[0].fundId}`));
});

test('the Default Investment Strategy is explained, and a closed account cannot switch', async ({ app }) => {
  await app.open('/account', { member: TEST_LOGINS.defaultStrategy });
  await expect(app.getByTestId('directionCard')).toContainText('Default Investment Strategy');
  await app.pressButton(/Closed/);
  await expect(app.getByText('Account closed')).toBeVisible();
  await expect(app.getButton('Switch Funds')).toBeDisabled();
  await app.auditScreen('account-closed');
});

test('a member has no rate before the first contribution, nor on its day', async ({ app, server }) => {
  const [{ accountNo, direction }] = (await fetchAccount(server, TEST_LOGINS.noTransactions)).accounts;
  await app.open('/account', { member: TEST_LOGINS.noTransactions });
  await expect(app.getByText('Waiting for your first contribution')).toBeVisible();

  const { body: fund } = await server.guest.get(`/funds/${direction[0].fundId}`);
  await importRows(server, 'transactions', [
    {
      id: 'first',
      account_no: accountNo,
      date: fund.navDate,
      kind: 'contribution',
      contribution_source: 'employerMandatory',
      fund_id: fund.id,
      amount: (fund.nav * 1000).toFixed(2),
      units: 1000,
    },
  ]);
  await app.restart('/account');
  await expect(app.getByTestId('rateOfReturn')).toContainText('No rate for this period');
  await app.auditScreen('account-no-rate');
});

test('the latest contribution leads to a history that expands, pages and filters', async ({
  app,
  server,
}) => {
  const { latestContribution } = (await fetchAccount(server, member)).accounts.find(
    ({ type }) => type === 'contribution',
  );
  await app.open('/account', { member });
  await app.getByRole('radio', 'Contribution').click();
  await app.pressButton(/^Latest contribution/);
  const latestRow = app.getButton(/^Contribution \+/).first();
  await expect(latestRow).toContainText(formatAmount(latestContribution.amount));
  await latestRow.click();
  await expect(app.getByTestId('transactionSource')).toContainText([
    /Employer mandatory.*units/,
    /Employee mandatory.*units/,
  ]);
  await app.auditScreen('transactions');

  const monthHeading = app
    .getByRole('heading', new RegExp(` ${latestContribution.date.slice(0, 4) - 4}$`))
    .first();
  await app.page.mouse.move(200, 600);
  await expect(async () => {
    await app.page.mouse.wheel(0, 700);
    await expect(monthHeading).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await app.restart('/account/transactions');
  await app.getByRole('radio', 'Transfers').click();
  await expect(app.getButton(/^Transfer in/).first()).toBeVisible();
  await expect(app.getButton(/^Contribution \+/)).toHaveCount(0);
});

test('hidden amounts are absent from the text and labels of every member screen, after a restart too', async ({
  app,
}) => {
  await app.open('/', { member });
  await app.pressButton('Hide amounts');
  await expect
    .poll(async () => (await app.readStorage())['persist:settings'])
    .toContain('"areAmountsHidden":"true"');
  for (const path of ['/', '/account/transactions', '/account']) {
    await app.restart(path);
    await expect(app.getByText('HK$••••••').first()).toBeVisible();
    await expect(app.page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
    expect((await app.page.content()).match(AMOUNT_PATTERN)).toBeNull();
  }
  await expect(app.getByRole('img', /^Balance chart/)).not.toContainText(/\d[kM]/);
  await expect(app.page.locator('html')).toHaveAttribute('data-screen-privacy');
});

test('without the server, a restarted app shows the last account and chart with their time', async ({
  app,
  server,
}) => {
  await app.open('/account', { member });
  const readoutText = await app.getByTestId('chartReadout').textContent();
  await expect.poll(async () => Object.keys(await app.readStorage()).join()).toContain('getAccountHistory');

  await app.page.route(`${server.url}/**`, (route) => route.abort());
  await app.restart('/account');
  await expect(app.getByTestId('chartReadout')).toHaveText(readoutText);
  await expect(app.getByText(/We couldn’t refresh. Last updated \d/)).toBeVisible();
  await app.setOffline(true);
  await expect(app.getByText(/You’re offline. Last updated \d/)).toBeVisible();
  await app.auditScreen('account-offline');
});
