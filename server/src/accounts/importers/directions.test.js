import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { importRows } from '../../../../dev/seed/importRows.js';
import { assertProblems, queryArrays, resetImportFixtures } from '../../../testing/importFixtures.js';
import { startTestServer } from '../../../testing/testServer.js';

const context = await startTestServer({ now: '2024-07-01T00:30:00+08:00' });
const { pool } = context;
beforeEach(() => resetImportFixtures(pool));
after(context.close);

function buildDirection(percentsByFund, overrides) {
  return Object.entries(percentsByFund).map(([fundId, percent]) => ({
    account_no: '001',
    effective_date: '2024-02-01',
    fund_id: fundId,
    percent,
    ...overrides,
  }));
}

const importDirections = (rows, options) => importRows(context, 'directions', rows, options);
const readDirections = () =>
  queryArrays(pool, 'SELECT fund_id, percent, strategy FROM directions ORDER BY account_no, fund_id');

test('the rows of one key replace all of its stored rows, as one audit entry', async () => {
  const otherDirection = buildDirection({ F1: 100 }, { account_no: '002' });
  await importDirections([...buildDirection({ F1: 0, F2: 100 }), ...otherDirection]);
  const summary = await importDirections([...buildDirection({ F2: 100 }), ...otherDirection]);
  assert.deepEqual([summary.correctedCount, summary.unchangedCount], [1, 1]);
  assert.deepEqual(await readDirections(), [
    ['F2', '100.0', 'custom'],
    ['F1', '100.0', 'custom'],
  ]);
  assert.deepEqual(
    await queryArrays(
      pool,
      'SELECT jsonb_array_length(old_values), jsonb_array_length(new_values) FROM audit_entries',
    ),
    [[2, 1]],
  );
});

test('refuses a wrong total, a fund of another scheme, a repeated fund and mixed strategies', async () => {
  const [firstRow, secondRow] = buildDirection({ F1: 50, F2: 50 });
  await assertProblems(importDirections([firstRow]), [[2, 'percent', /sums to 50, not 100/]]);
  await assertProblems(importDirections(buildDirection({ F3: 100 })), [[2, 'fund_id', /is in scheme S2/]]);
  await assertProblems(importDirections([firstRow, firstRow]), [
    [3, 'account_no + effective_date + fund_id', /duplicate of row 2/],
  ]);
  await assert.rejects(
    importDirections([firstRow, { ...secondRow, strategy: 'dis' }]),
    /row 3, column strategy/,
  );
});

test('only the Default Investment Strategy has fractions, and a file without the column keeps it', async () => {
  const fractionalRows = buildDirection({ F1: 66.7, F2: 33.3 });
  await assert.rejects(importDirections(fractionalRows), /whole number/);
  await importDirections(buildDirection({ F1: 100 }, { strategy: 'DIS' }));
  await importDirections(fractionalRows);
  assert.deepEqual(await readDirections(), [
    ['F1', '66.7', 'dis'],
    ['F2', '33.3', 'dis'],
  ]);
});

test('the direction of a completed switch is neither replaced nor deleted', async () => {
  const olderRows = buildDirection({ F1: 100 });
  await importDirections(olderRows);
  await pool.query(`UPDATE directions SET fund_id = 'F2', switch_ref = 'SW1'`);
  assert.equal((await importDirections(olderRows)).skippedCount, 1);
  await assertProblems(importDirections(olderRows, { isDelete: true }), [
    [2, 'effective_date', /completed switch SW1/],
  ]);
  assert.deepEqual(await readDirections(), [['F2', '100.0', 'custom']]);
});
