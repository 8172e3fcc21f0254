import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { TRANSACTION_SIGNS } from '@banyan/domain/transactionKinds';
import * as fc from 'fast-check';

import { importRows } from '../../../../dev/seed/importRows.js';
import {
  assertProblems,
  buildTransaction,
  queryArrays,
  resetImportFixtures,
} from '../../../testing/importFixtures.js';
import { startTestServer } from '../../../testing/testServer.js';

const context = await startTestServer({ now: '2024-07-01T00:30:00+08:00' });
const { pool } = context;
beforeEach(() => resetImportFixtures(pool));
after(context.close);

const importTransactions = (rows, options) => importRows(context, 'transactions', rows, options);
const deleteTransactions = (ids) =>
  importTransactions(
    ids.map((id) => ({ id })),
    { isDelete: true },
  );

const CONTRIBUTION = buildTransaction('T1');
const WITHDRAWAL = buildTransaction('T2', { kind: 'withdrawal', date: '2024-03-01' });
const SWITCH_OUT = buildTransaction('T3', { kind: 'switchOut', date: '2024-03-01' });
const SWITCH_IN = buildTransaction('T4', { kind: 'switchIn', date: '2024-03-01', fund_id: 'F2' });

test('refuses unknown accounts, funds of another scheme and dates outside the price history', async () => {
  const overrides = [
    { account_no: '009' },
    { account_no: '1' },
    { fund_id: 'F3' },
    { date: '2024-01-01' },
    { date: '2024-06-29' },
    { date: '2024-01-02' },
    { date: '2024-06-28' },
  ];
  await assertProblems(
    importTransactions(overrides.map((values, index) => buildTransaction(`T${index}`, values))),
    [
      [2, 'account_no', /not among the imported accounts/],
      [3, 'account_no', /"001" without its leading zeros/],
      [4, 'fund_id', /is in scheme S2/],
      [5, 'date', /2024-01-02 to 2024-06-28/],
      [6, 'date', /outside the price history/],
    ],
  );
});

test('an amount may differ from units × price by 0.5% or by HK$1', async () => {
  const rows = [
    buildTransaction('T1', { units: 10, amount: '21.00' }),
    buildTransaction('T2', { units: 10, amount: '21.01' }),
    buildTransaction('T3', { units: 1000, amount: '1990.00' }),
    buildTransaction('T4', { units: 1000, amount: '1989.99' }),
  ];
  await assertProblems(importTransactions(rows), [
    [3, 'amount', /= 20.00/],
    [5, 'amount', /= 2000.00/],
  ]);
});

test('the switches of one account, source and day net to zero within HK$1', async () => {
  await assertProblems(
    importTransactions([
      CONTRIBUTION,
      SWITCH_OUT,
      { ...SWITCH_IN, contribution_source: 'employerMandatory' },
    ]),
    [
      [3, 'amount', /net of -200.00/],
      [4, 'amount', /net of 200.00/],
    ],
  );
  await importTransactions([CONTRIBUTION, SWITCH_OUT, { ...SWITCH_IN, amount: 201 }]);
  await assertProblems(importTransactions([{ ...SWITCH_IN, amount: 201.01, units: 100.5 }]), [
    [2, 'amount', /net of 1.01/],
  ]);
  await assertProblems(deleteTransactions(['T4']), [[2, 'amount', /net of -200.00/]]);
  assert.equal((await deleteTransactions(['T3', 'T4'])).deletedCount, 2);
});

test('units are checked at the end of each day, whatever the order of the rows', async () => {
  await assertProblems(importTransactions([CONTRIBUTION, { ...WITHDRAWAL, date: '2024-01-31' }]), [
    [3, 'units', /negative units \(-100.0000\).*2024-01-31/],
  ]);
  assert.equal(
    (await importTransactions([{ ...WITHDRAWAL, date: CONTRIBUTION.date }, CONTRIBUTION])).insertedCount,
    2,
  );
});

test('no back-dated row, correction or deletion can overdraw a stored withdrawal', async () => {
  await importTransactions([CONTRIBUTION, WITHDRAWAL]);
  const expectedProblems = [[2, 'units', /account 001 with negative units.*2024-03-01/]];
  const corrections = [
    { account_no: '002' },
    { fund_id: 'F2' },
    { contribution_source: 'employerMandatory' },
    { date: '2024-03-02' },
    { units: 99.9999 },
  ];
  for (const correction of corrections) {
    await assertProblems(importTransactions([{ ...CONTRIBUTION, ...correction }]), expectedProblems);
  }
  await assertProblems(
    importTransactions([buildTransaction('T9', { kind: 'fee', units: 1 })]),
    expectedProblems,
  );
  await assertProblems(deleteTransactions(['T1']), expectedProblems);
});

test('a correction can move a whole history to another account', async () => {
  await importTransactions([CONTRIBUTION, WITHDRAWAL]);
  await importTransactions([CONTRIBUTION, WITHDRAWAL].map((row) => ({ ...row, account_no: '002' })));
  assert.deepEqual(await queryArrays(pool, 'SELECT account_no FROM transactions'), [['002'], ['002']]);
});

test('an unreadable row suspends the balance checks of its own account only', async () => {
  const rows = [{ ...CONTRIBUTION, units: 'x' }, WITHDRAWAL, { ...WITHDRAWAL, id: 'T9', account_no: '002' }];
  await assertProblems(importTransactions(rows), [
    [2, 'units', /not a number/],
    [4, 'units', /negative/],
  ]);
});

test('an account or fund with transactions cannot move to another scheme', async () => {
  await importTransactions([CONTRIBUTION]);
  const accounts = ['001', '002'].map((accountNo) => ({
    account_no: accountNo,
    member_id: 'M1',
    scheme_id: 'S2',
    type: 'personal',
  }));
  const funds = ['F1', 'F2'].map((id) => ({ id, scheme_id: 'S2', name_en: id }));
  await assertProblems(importRows(context, 'accounts', accounts), [[2, 'scheme_id', /cannot replace S1/]]);
  await assertProblems(importRows(context, 'funds', funds), [[2, 'scheme_id', /cannot replace S1/]]);
});

function hasNegativeUnits(rows) {
  const sumUnitsUntil = ({ account_no: accountNo, date }) =>
    rows
      .filter((row) => row.account_no === accountNo && row.date <= date)
      .reduce((total, row) => total + TRANSACTION_SIGNS[row.kind] * row.units, 0);
  return rows.some((row) => sumUnitsUntil(row) < 0);
}

test('a sequence of files is refused exactly where the resulting units would be negative', async () => {
  const rowArbitrary = fc
    .record({
      id: fc.constantFrom('T1', 'T2', 'T3', 'T4'),
      account_no: fc.constantFrom('001', '001', '002'),
      date: fc.constantFrom('2024-02-01', '2024-02-02', '2024-02-03'),
      kind: fc.constantFrom('contribution', 'rebate', 'withdrawal'),
      units: fc.integer({ min: 1, max: 3 }),
    })
    .map((values) => buildTransaction(values.id, values));
  const fileArbitrary = fc.record({
    rows: fc.uniqueArray(rowArbitrary, { minLength: 1, selector: (row) => row.id }),
    isDelete: fc.constantFrom(false, false, true),
  });
  const property = fc.asyncProperty(
    fc.array(fileArbitrary, { minLength: 6, maxLength: 6 }),
    async (files) => {
      await pool.query('DELETE FROM transactions');
      let storedRows = [];
      for (const { rows, isDelete } of files) {
        const keptRows = storedRows.filter(({ id }) => !rows.some((row) => row.id === id));
        const resultingRows = isDelete ? keptRows : [...keptRows, ...rows];
        const importPromise = importTransactions(rows, { isDelete });
        if (hasNegativeUnits(resultingRows)) await assert.rejects(importPromise, /negative units/);
        else storedRows = await importPromise.then(() => resultingRows);
      }
    },
  );
  await fc.assert(property, { seed: 20240701, numRuns: 20 });
});
