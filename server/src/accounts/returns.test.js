import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { buildTransaction, startAccountServer } from '../../testing/accountFixtures.js';

let server;
before(async () => (server = await startAccountServer()));
after(() => server.close());

/** Resolves to the member's returns by period name. `navsByDate` are the prices of the one fund. */
async function loadReturns(navsByDate, transactions) {
  const { returns } = await server.loadOverview({
    accounts: { A1: {}, A2: {} },
    prices: { equity: navsByDate },
    transactions,
  });
  return Object.fromEntries(returns.map((periodReturn) => [periodReturn.period, periodReturn]));
}

const getRate = ({ rateOfReturn, annualised, unavailableReason }) => [
  rateOfReturn,
  annualised,
  unavailableReason,
];

for (const [name, closingDate, closingNav, expectedRate] of [
  ['a gain of 2% in one day is not annualised', '2022-03-02', 102, ['2.00', false, null]],
  ['a loss of 99% in one day', '2022-03-02', 1, ['-99.00', false, null]],
  ['a tenfold gain in one day', '2022-03-02', 1000, ['900.00', false, null]],
  ['a gain of exactly 1.005% rounds up', '2022-03-09', 101.005, ['1.01', false, null]],
  ['a loss below 0.005% has no minus sign', '2022-03-09', 99.999, ['0.00', false, null]],
  ['364 days are not annualised', '2023-02-28', 110, ['10.00', false, null]],
  ['a loss of 99% in 365 days', '2023-03-01', 1, ['-99.00', true, null]],
  ['21% in 730 days is 10% a year', '2024-02-29', 121, ['10.00', true, null]],
  [
    'a first contribution on the valuation date has no rate',
    '2022-03-01',
    100,
    [null, false, 'zeroDayCount'],
  ],
]) {
  test(name, async () => {
    const navsByDate = { '2022-03-01': 100, [closingDate]: closingNav };
    const returns = await loadReturns(navsByDate, [buildTransaction('2022-03-01', 5000, 50)]);
    assert.deepEqual(getRate(returns.Max), expectedRate);
  });
}

test('an emptied account keeps its rate, and has none for later periods', async () => {
  const returns = await loadReturns({ '2021-03-01': 10, '2022-03-01': 11, '2024-06-03': 30 }, [
    buildTransaction('2021-03-01', 10_000, 1000),
    buildTransaction('2022-03-01', 11_000, 1000, { kind: 'withdrawal' }),
  ]);
  assert.deepEqual(getRate(returns.Max), ['10.00', true, null]);
  assert.deepEqual(getRate(returns['3Y']), ['10.00', false, null]);
  assert.deepEqual(getRate(returns['1Y']), [null, false, 'noMoneyInvested']);
});

test('a balance that fees consume has no solution', async () => {
  const returns = await loadReturns({ '2024-01-10': 1, '2024-06-03': 1 }, [
    buildTransaction('2024-01-10', 5, 5),
    buildTransaction('2024-02-10', 5, 5),
    buildTransaction('2024-03-10', 10, 10, { kind: 'fee' }),
  ]);
  assert.deepEqual([returns.Max.gain, ...getRate(returns.Max)], ['-10.00', null, false, 'noSolution']);
});

test('a large second account at constant prices leaves the total at 0.00%', async () => {
  const returns = await loadReturns({ '2024-01-10': 10, '2024-12-02': 10 }, [
    buildTransaction('2024-01-10', 1000, 100),
    buildTransaction('2024-08-12', 500_000, 50_000, { account_no: 'A2', kind: 'transferIn' }),
  ]);
  assert.deepEqual([returns.Max.rateOfReturn, returns.Max.gain], ['0.00', '0.00']);
});

test("a transfer between the member's accounts is in both flows and does not change the rate", async () => {
  const returns = await loadReturns({ '2022-03-01': 10, '2022-09-01': 8, '2023-03-01': 11 }, [
    buildTransaction('2022-03-01', 1000, 100),
    buildTransaction('2022-09-01', 800, 100, { kind: 'transferOut' }),
    buildTransaction('2022-09-01', 800, 100, { kind: 'transferIn', account_no: 'A2' }),
  ]);
  const { inflows, outflows, rateOfReturn } = returns.Max;
  assert.deepEqual([inflows, outflows, rateOfReturn], ['1800.00', '800.00', '10.00']);
});

test("a flow on a period's start date is in its opening value, and longer periods are omitted", async () => {
  const returns = await loadReturns({ '2023-02-28': 10, '2023-12-29': 12, '2024-02-29': 15 }, [
    buildTransaction('2023-02-28', 1000, 100),
    buildTransaction('2023-03-01', 100, 10),
  ]);
  assert.deepEqual(
    Object.values(returns).map(({ period, startDate, openingValue, inflows }) => [
      period,
      startDate,
      openingValue,
      inflows,
    ]),
    [
      ['YTD', '2023-12-31', '1320.00', '0.00'],
      ['1Y', '2023-02-28', '1000.00', '100.00'],
      ['Max', '2023-02-28', '0.00', '1100.00'],
    ],
  );
});

test('a short history has a point for each day, and none for a period that it does not cover', async () => {
  await loadReturns({ '2024-03-01': 10, '2024-03-04': 12 }, [
    buildTransaction('2024-03-01', 1000, 100),
    buildTransaction('2024-03-03', 200, 20, { kind: 'withdrawal' }),
  ]);
  const { body } = await server.member.get('/account/history?period=Max').expect(200);
  assert.deepEqual(body.items, [
    { date: '2024-03-01', balance: '1000.00', netContributions: '1000.00' },
    { date: '2024-03-02', balance: '1000.00', netContributions: '1000.00' },
    { date: '2024-03-03', balance: '800.00', netContributions: '800.00' },
    { date: '2024-03-04', balance: '960.00', netContributions: '800.00' },
  ]);
  await server.member.get('/account/history?period=YTD').expect(200, { items: [] });
  await server.member.get('/account/history?accountNo=A2').expect(200, { items: [] });
  await server.member.get('/account/history?period=2Y').expect(400);
});
