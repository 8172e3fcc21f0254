import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { addToDate } from '@banyan/domain/dates';
import { roundDecimal, sumDecimals } from '@banyan/domain/decimals';
import { CONTRIBUTION_SOURCES, TRANSACTION_KINDS, TRANSACTION_SIGNS } from '@banyan/domain/transactionKinds';
import Big from 'big.js';
import fc from 'fast-check';

import { buildTransaction, FUND_IDS, startAccountServer } from '../../testing/accountFixtures.js';
import { createAccountReference } from '../../testing/accountReference.js';

const FIRST_DATE = '2018-06-01';
const LAST_OFFSET = 2400;

const getDate = (offset) => addToDate(FIRST_DATE, { days: offset });
const sumField = (items, field) => roundDecimal(sumDecimals(items.map((item) => item[field])));

const dates = fc.nat(LAST_OFFSET).map(getDate);
const generateDecimals = (divisor) =>
  fc.integer({ min: 1, max: 99_999_999 }).map((integer) => Big(integer).div(divisor).toFixed());
const generateEntries = (sign) =>
  fc.record({
    date: dates,
    kind: fc.constantFrom(...TRANSACTION_KINDS.filter((kind) => TRANSACTION_SIGNS[kind] === sign)),
    amount: generateDecimals(100),
    units: generateDecimals(10_000),
  });
const priceHistories = fc
  .tuple(generateDecimals(10_000), fc.dictionary(dates, generateDecimals(10_000)), fc.nat(3))
  .map(([nav, navsByDate, delay]) => ({
    [FIRST_DATE]: nav,
    [getDate(LAST_OFFSET + delay)]: nav,
    ...navsByDate,
  }));

// A lot is a purchase and an optional later sale of no more units, so any set of lots is a valid history.
const lots = fc.record({
  position: fc.record({
    account_no: fc.constantFrom('A1', 'A2'),
    fund_id: fc.constantFrom(...FUND_IDS),
    contribution_source: fc.constantFrom(...CONTRIBUTION_SOURCES),
  }),
  purchase: generateEntries(1),
  sale: fc.option(generateEntries(-1), { freq: 2 }),
});
// A batch maps lot IDs to a lot, which inserts or corrects, or to null, which deletes.
const batches = fc.dictionary(fc.constantFrom(...'abcdefghijkl'), fc.option(lots, { freq: 4 }), {
  minKeys: 3,
});

function listLotRows(lotId, { position, purchase, sale }) {
  const purchaseRow = { id: `${lotId}1`, ...position, ...purchase };
  if (!sale) return [purchaseRow];
  const [purchaseDate, saleDate] = [purchase.date, sale.date].sort();
  const units = Big(sale.units).gt(purchase.units) ? purchase.units : sale.units;
  return [
    { ...purchaseRow, date: purchaseDate },
    { id: `${lotId}2`, ...position, ...sale, date: saleDate, units },
  ];
}

let server;
before(async () => (server = await startAccountServer()));
after(() => server.close());

async function applyBatch(batch) {
  const rows = Object.entries(batch).flatMap(([lotId, lot]) => (lot ? listLotRows(lotId, lot) : []));
  const columns = ['account_no', 'date', 'kind', 'contribution_source', 'fund_id', 'amount', 'units'];
  await server.pool.query('DELETE FROM transactions WHERE left(id, 1) = ANY ($1) AND id <> ALL ($2)', [
    Object.keys(batch),
    rows.map((row) => row.id),
  ]);
  await server.pool.query(
    `INSERT INTO transactions SELECT * FROM json_populate_recordset(null::transactions, $1)
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`)}`,
    [JSON.stringify(rows)],
  );
}

function assertBalances({ balance, holdings, sourceBalances }, reference, valuationDate) {
  assert.equal(balance, reference.getBalance(valuationDate));
  assert.equal(sumField(holdings, 'value'), balance);
  assert.equal(sumField(sourceBalances, 'balance'), balance);
  assert.equal(sumField(holdings, 'percent'), holdings.length > 0 ? '100.00' : '0.00');
  for (const { fundId, units } of holdings) assert.equal(units, reference.getUnits(fundId));
  for (const source of sourceBalances) {
    const error = reference.getSourceValue(source.contributionSource, valuationDate).minus(source.balance);
    assert.ok(error.abs().lt('0.05'), `${source.contributionSource} differs by ${error}`);
  }
}

async function assertPeriod(periodReturn, reference, accountNo) {
  const { period, startDate, endDate, openingValue, inflows, outflows, gain, closingValue } = periodReturn;
  const openingDate = period === 'Max' ? addToDate(startDate, { days: -1 }) : startDate;
  assert.equal(openingValue, reference.getBalance(openingDate));
  assert.equal(closingValue, reference.getBalance(endDate));
  assert.deepEqual({ inflows, outflows }, reference.getCashFlows(openingDate, endDate));
  assert.equal(roundDecimal(Big(openingValue).plus(inflows).minus(outflows).plus(gain)), closingValue);

  const { body } = await server.member.get('/account/history').query({ period, accountNo }).expect(200);
  const lastPoint = body.items.at(-1);
  assert.deepEqual(
    [body.items[0].date, lastPoint.date, lastPoint.balance],
    [startDate, endDate, closingValue],
  );
  assert.equal(roundDecimal(Big(lastPoint.balance).minus(lastPoint.netContributions)), gain);
  for (const point of body.items.filter((_, index) => index % 20 === 0)) {
    const flows = reference.getCashFlows(openingDate, point.date);
    assert.equal(point.balance, reference.getBalance(point.date));
    assert.equal(
      point.netContributions,
      roundDecimal(Big(openingValue).plus(flows.inflows).minus(flows.outflows)),
    );
  }
}

async function assertFigures(prices) {
  const { rows } = await server.pool.query('SELECT * FROM transactions');
  const { body: overview } = await server.member.get('/account').expect(200);
  for (const figures of [{ ...overview, balance: overview.totalBalance }, ...overview.accounts]) {
    const { accountNo } = figures;
    const reference = createAccountReference(
      rows.filter((row) => !accountNo || row.account_no === accountNo),
      prices,
    );
    assertBalances(figures, reference, overview.valuationDate);
    for (const { fundId, value, gain } of accountNo ? figures.holdings : []) {
      assert.equal(gain, roundDecimal(Big(value).minus(reference.getNetInvested(fundId))));
    }
    for (const periodReturn of figures.returns) await assertPeriod(periodReturn, reference, accountNo);
  }
}

test('figures reconcile and equal a direct summation after random inserts, corrections and deletes', async () => {
  const fundPrices = fc.record(Object.fromEntries(FUND_IDS.map((fundId) => [fundId, priceHistories])));
  await fc.assert(
    fc.asyncProperty(
      fundPrices,
      fc.array(batches, { minLength: 2, maxLength: 4 }),
      async (prices, changes) => {
        await server.replaceData({ accounts: { A1: {}, A2: {} }, prices });
        for (const batch of changes) {
          await applyBatch(batch);
          await assertFigures(prices);
        }
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

test('contributions to a fund that grows at a known rate return that rate', async () => {
  const contributionLists = fc.array(fc.tuple(fc.nat(LAST_OFFSET), fc.integer({ min: 1, max: 500 })), {
    maxLength: 60,
    size: 'max',
  });
  // The offsets of the 5Y, 3Y and 1Y start dates, which need a price as each contribution's date does.
  const boundaryOffsets = [1827, 1096, 366, 0].map((dayCount) => LAST_OFFSET - dayCount);
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: -3000, max: 4000 }),
      contributionLists,
      async (basisPoints, laterContributions) => {
        const contributions = [[0, 100], ...laterContributions];
        const getNav = (offset) => (10_000 * (1 + basisPoints / 10_000) ** (offset / 365)).toFixed(4);
        const offsets = [...boundaryOffsets, ...contributions.map(([offset]) => offset)];
        const { returns } = await server.loadOverview({
          prices: { equity: Object.fromEntries(offsets.map((offset) => [getDate(offset), getNav(offset)])) },
          transactions: contributions.map(([offset, units]) =>
            buildTransaction(getDate(offset), units * getNav(offset), units),
          ),
        });
        assert.deepEqual(
          returns.filter(({ annualised }) => annualised).map(({ rateOfReturn }) => rateOfReturn),
          Array(4).fill(roundDecimal(basisPoints / 100)),
        );
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});
