import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { createPortfolioReader } from './portfolio.js';
import { buildTransaction, MEMBER_ID, startAccountServer } from '../../testing/accountFixtures.js';
import { createPool, runInTransaction } from '../database/pool.js';

// 00:30 on 1 July in Hong Kong.
const NOW = '2025-06-30T16:30:00.000Z';
const DATE = '2025-01-10';

let server;
before(async () => (server = await startAccountServer({ now: NOW })));
after(() => server.close());

const buildDirection = (effectiveDate, fundId, percent, strategy = 'custom') => ({
  account_no: 'A1',
  effective_date: effectiveDate,
  fund_id: fundId,
  percent,
  strategy,
});

test('a member without accounts has zero totals and no valuation date', async () => {
  assert.deepEqual(await server.loadOverview({ accounts: {} }), {
    member: { id: MEMBER_ID, name_en: 'Member M1', name_zh: null },
    asOf: NOW,
    valuationDate: null,
    totalBalance: '0.00',
    vestedBalance: '0.00',
    returns: [],
    sourceBalances: [],
    holdings: [],
    latestContribution: null,
    accounts: [],
  });
});

test('an account is new without transactions, and closed without units', async () => {
  const { accounts } = await server.loadOverview({
    accounts: { A1: {}, A2: {}, A3: {} },
    prices: { equity: { [DATE]: 10 } },
    transactions: [
      buildTransaction(DATE, 100, 10),
      buildTransaction(DATE, 100, 10, { account_no: 'A3' }),
      buildTransaction(DATE, 100, 10, { account_no: 'A3', kind: 'transferOut' }),
    ],
  });
  assert.deepEqual(
    accounts.map((account) => account.status),
    ['active', 'new', 'closed'],
  );
  const [, newAccount, closedAccount] = accounts;
  assert.deepEqual(
    [newAccount.rateOfReturn, newAccount.rorPeriodStart, newAccount.returns],
    [null, null, []],
  );
  assert.deepEqual(
    [closedAccount.balance, closedAccount.holdings, closedAccount.sourceBalances],
    ['0.00', [], []],
  );
});

test('three equal holdings are 33.34%, 33.33% and 33.33%', async () => {
  const { holdings, accounts } = await server.loadOverview({
    prices: { bond: { [DATE]: 10 }, equity: { [DATE]: 10 }, growth: { [DATE]: 10 } },
    transactions: ['bond', 'equity', 'growth'].map((id) => buildTransaction(DATE, 100, 10, { fund_id: id })),
  });
  assert.deepEqual(
    holdings.map((holding) => holding.percent),
    ['33.34', '33.33', '33.33'],
  );
  assert.deepEqual(accounts[0].holdings, holdings);
});

test("holdings use each fund's last price, round half up, and count fees and rebates in the gain", async () => {
  const { holdings, valuationDate } = await server.loadOverview({
    prices: { bond: { [DATE]: 1, '2025-03-03': 1.0005 }, equity: { [DATE]: 1, '2025-03-05': 2 } },
    transactions: [
      buildTransaction(DATE, 100, 100),
      buildTransaction(DATE, 10, 10, { kind: 'switchOut' }),
      buildTransaction(DATE, 10, 10, { kind: 'switchIn', fund_id: 'bond' }),
      buildTransaction(DATE, 3, 3, { kind: 'fee' }),
      buildTransaction(DATE, 1, 1, { kind: 'rebate' }),
    ],
  });
  assert.equal(valuationDate, '2025-03-05');
  assert.deepEqual(holdings.map(Object.values), [
    ['equity', '88.0000', '2.0000', '2025-03-05', '176.00', '94.62', '86.00'],
    ['bond', '10.0000', '1.0005', '2025-03-03', '10.01', '5.38', '0.01'],
  ]);
});

test("only the employer's voluntary balance is subject to each account's vesting", async () => {
  const voluntary = { contribution_source: 'employerVoluntary' };
  const overview = await server.loadOverview({
    accounts: { A1: { vesting_percent: 30 }, A2: {} },
    prices: { equity: { [DATE]: 10, '2025-03-03': 11 } },
    transactions: [
      buildTransaction(DATE, 1000, 100),
      buildTransaction(DATE, 500, 50, voluntary),
      buildTransaction(DATE, 200, 20, { ...voluntary, account_no: 'A2' }),
    ],
  });
  const [{ vestingPercent, balance, vestedBalance }] = overview.accounts;
  assert.deepEqual([vestingPercent, balance, vestedBalance], ['30.00', '1650.00', '1265.00']);
  assert.deepEqual([overview.totalBalance, overview.vestedBalance], ['1870.00', '1485.00']);
  assert.deepEqual(overview.sourceBalances, [
    { contributionSource: 'employeeMandatory', balance: '1100.00' },
    { contributionSource: 'employerVoluntary', balance: '770.00' },
  ]);
});

test('the latest contribution is the last payroll month of the last dealing date', async () => {
  const { latestContribution, accounts } = await server.loadOverview({
    accounts: { A1: {}, A2: {}, A3: {} },
    prices: { equity: { '2024-11-11': 1, [DATE]: 1 } },
    transactions: [
      buildTransaction('2024-12-10', 70, 70, { contribution_period: '2024-10' }),
      buildTransaction('2024-12-10', 100, 100, { contribution_period: '2024-11' }),
      buildTransaction('2024-12-10', 150, 150, { contribution_period: '2024-11' }),
      buildTransaction(DATE, 900, 900, { kind: 'transferIn' }),
      buildTransaction('2024-11-11', 40, 40, { account_no: 'A2' }),
    ],
  });
  assert.deepEqual(latestContribution, {
    accountNo: 'A1',
    date: '2024-12-10',
    contributionPeriod: '2024-11',
    amount: '250.00',
  });
  assert.deepEqual(
    accounts.map((account) => account.latestContribution?.amount),
    ['250.00', '40.00', undefined],
  );
});

test('the direction is the latest that is effective in Hong Kong, without funds at 0%', async () => {
  const { accounts } = await server.loadOverview({
    accounts: { A1: {}, A2: {} },
    directions: [
      buildDirection('2020-01-01', 'growth', 100),
      buildDirection('2025-07-01', 'bond', 33.3, 'dis'),
      buildDirection('2025-07-01', 'equity', 66.7, 'dis'),
      buildDirection('2025-07-01', 'growth', 0, 'dis'),
      buildDirection('2025-07-02', 'bond', 100),
    ],
  });
  assert.deepEqual(
    [accounts[0].directionStrategy, accounts[0].directionEffectiveDate],
    ['dis', '2025-07-01'],
  );
  assert.deepEqual(accounts[0].direction, [
    { fundId: 'equity', percent: '66.7' },
    { fundId: 'bond', percent: '33.3' },
  ]);
  assert.deepEqual([accounts[1].directionStrategy, accounts[1].direction], [null, []]);
});

test('a transaction does not wait for prices whose query needs its connection', async (testContext) => {
  await server.replaceData({
    prices: { equity: { [DATE]: 10 } },
    transactions: [buildTransaction(DATE, 100, 10)],
  });
  const pool = createPool({ ...server.config, databasePoolSize: 1 });
  testContext.after(() => pool.end());
  const readPortfolio = createPortfolioReader(pool);
  const request = { memberId: MEMBER_ID, now: server.clock.now() };
  const [poolResult, transactionResult] = await Promise.all([
    readPortfolio(pool, request),
    runInTransaction(pool, (client) => readPortfolio(client, request)),
  ]);
  assert.deepEqual(transactionResult, poolResult);
});
