import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { importRows } from '../../../dev/seed/importRows.js';
import {
  assertProblems,
  buildTransaction,
  queryArrays,
  resetImportFixtures,
} from '../../testing/importFixtures.js';
import { startTestServer } from '../../testing/testServer.js';

const context = await startTestServer({ now: '2024-07-01T00:30:00+08:00' });
const { pool } = context;
beforeEach(() => resetImportFixtures(pool));
after(context.close);

const importPrice = (date, nav) => importRows(context, 'prices', [{ fund_id: 'F1', date, nav }]);
const deletePrices = (...dates) =>
  importRows(
    context,
    'prices',
    dates.map((date) => ({ fund_id: 'F1', date })),
    { isDelete: true },
  );

test('a price can be dated up to the current Hong Kong date', async () => {
  assert.equal((await importPrice('2024-07-01', 2)).insertedCount, 1);
  await assertProblems(importPrice('2024-07-02', 2), [[2, 'date', /future/]]);
});

test('deleting prices cannot leave a transaction outside the price history', async () => {
  await importRows(context, 'transactions', [buildTransaction('T1')]);
  for (const date of ['2024-01-02', '2024-06-28']) {
    await assertProblems(deletePrices(date), [[2, 'date', /transaction T1 needs/]]);
  }
  await assert.rejects(deletePrices('2024-01-02', '2024-06-28'), /transaction T1 needs/);
});

test('the price that a transaction was dealt at can be corrected but not deleted', async () => {
  await importPrice('2024-02-01', 3);
  await importRows(context, 'transactions', [buildTransaction('T1', { amount: 300 })]);
  await assertProblems(deletePrices('2024-02-01'), [[2, 'date', /transaction T1 needs/]]);
  assert.equal((await importPrice('2024-02-01', 4)).correctedCount, 1);
  assert.equal((await deletePrices('2024-01-02', '2024-06-28')).deletedCount, 2);
});

test("alerts are checked only when a fund's newest price is inserted or corrected", async () => {
  await pool.query(`
    WITH device AS (INSERT INTO devices (token_hash) VALUES ('token') RETURNING id)
    INSERT INTO price_alerts (device_id, client_id, fund_id, condition, threshold, active)
    SELECT id, gen_random_uuid(), 'F1', 'gte', 1, true FROM device`);
  const countNotifications = async () => (await queryArrays(pool, 'TABLE alert_notifications')).length;
  await importPrice('2024-03-01', 5);
  await importPrice('2024-06-28', 2);
  assert.equal(await countNotifications(), 0);
  await importPrice('2024-06-28', 2.5);
  assert.equal(await countNotifications(), 1);
});
