import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { importRows } from '../../../dev/seed/importRows.js';
import { assertProblems, queryArrays, resetImportFixtures } from '../../testing/importFixtures.js';
import { startTestServer } from '../../testing/testServer.js';
import { waitUntil } from '../../testing/waitUntil.js';

const context = await startTestServer({ now: '2024-07-01T00:30:00+08:00' });
const { pool } = context;
beforeEach(() => resetImportFixtures(pool));
after(context.close);

const FUND = { id: 'F9', scheme_id: 'S1', name_en: 'Say "\\N", fund', name_zh: '基金', risk_class: 3 };
const ZERO_COUNTS = { insertedCount: 0, correctedCount: 0, deletedCount: 0, unchangedCount: 0 };

const importFunds = (rows, options) => importRows(context, 'funds', rows, options);
const readFund = () => queryArrays(pool, `SELECT name_en, name_zh, risk_class FROM funds WHERE id = 'F9'`);
const readAuditEntries = () =>
  queryArrays(
    pool,
    `SELECT command, file_name, row_key, old_values->>'name_en', new_values->>'name_en' FROM audit_entries`,
  );

test('importing a file twice writes nothing the second time', async () => {
  const readVersions = () => queryArrays(pool, 'SELECT version FROM data_versions ORDER BY topic');
  assert.deepEqual(await importFunds([FUND]), { ...ZERO_COUNTS, rowCount: 1, insertedCount: 1 });
  const versions = await readVersions();
  assert.deepEqual(await importFunds([FUND]), { ...ZERO_COUNTS, rowCount: 1, unchangedCount: 1 });
  assert.deepEqual(await readVersions(), versions);
  assert.deepEqual(await readFund(), [[FUND.name_en, '基金', 3]]);
  assert.deepEqual(await readAuditEntries(), []);
});

test('a correction is counted and audited; an absent column is kept and an empty cell is cleared', async () => {
  await importFunds([FUND]);
  const summary = await importFunds([{ id: 'F9', scheme_id: 'S1', name_en: 'Renamed', risk_class: '' }]);
  assert.deepEqual(summary, { ...ZERO_COUNTS, rowCount: 1, correctedCount: 1 });
  assert.deepEqual(await readFund(), [['Renamed', '基金', null]]);
  assert.deepEqual(await readAuditEntries(), [
    ['import funds', 'funds.csv', { id: 'F9' }, FUND.name_en, 'Renamed'],
  ]);
});

test('a dry run reports the changes without writing them', async () => {
  const summary = await importFunds([FUND, { ...FUND, id: 'F1' }], { isDryRun: true });
  assert.deepEqual(summary, { ...ZERO_COUNTS, rowCount: 2, insertedCount: 1, correctedCount: 1 });
  assert.deepEqual([await readFund(), await readAuditEntries()], [[], []]);
});

test('one run lists bad cells, duplicate keys and unknown references, and applies no row', async () => {
  const rows = [
    FUND,
    { ...FUND, id: 'F8', name_en: '', risk_class: 8 },
    FUND,
    { ...FUND, id: 'F7', scheme_id: 'S9' },
  ];
  await assertProblems(importFunds(rows), [
    [3, 'name_en', /required/],
    [3, 'risk_class', /at most 7/],
    [4, 'id', /duplicate of row 2/],
    [5, 'scheme_id', /not among the imported schemes/],
  ]);
  assert.deepEqual(await readFund(), []);
});

test('a deletion needs only the keys, is audited and is safe to repeat', async () => {
  await importFunds([FUND]);
  assert.equal((await importFunds([{ id: 'F9' }], { isDelete: true })).deletedCount, 1);
  assert.deepEqual(await importFunds([FUND], { isDelete: true }), {
    ...ZERO_COUNTS,
    rowCount: 1,
    unchangedCount: 1,
  });
  assert.deepEqual(await readFund(), []);
  assert.deepEqual(await readAuditEntries(), [
    ['import funds --delete', 'funds.csv', { id: 'F9' }, FUND.name_en, null],
  ]);
});

test('a referenced row cannot be deleted', async () => {
  await assertProblems(importFunds([{ id: 'F1' }], { isDelete: true }), [[2, 'id', /prices refer to it/]]);
});

test('concurrent imports of one file apply it once', async () => {
  const summaries = await Promise.all([1, 2, 3].map(() => importFunds([FUND])));
  assert.deepEqual(summaries.map((summary) => summary.insertedCount).sort(), [0, 0, 1]);
});

test('an import that loses its connection while writing leaves nothing, and can be repeated', async () => {
  const rows = [FUND, { ...FUND, id: 'F1' }];
  const lockClient = await pool.connect();
  try {
    // The version trigger on `funds` blocks on this lock, after the audit entry and the correction are written.
    await lockClient.query('BEGIN; LOCK TABLE data_versions');
    const terminateBlockedBackend = async () => {
      const { rowCount } = await pool.query(`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event = 'relation' AND backend_type = 'client backend'`);
      return rowCount > 0;
    };
    await Promise.all([assert.rejects(importFunds(rows), /terminat/), waitUntil(terminateBlockedBackend)]);
  } finally {
    lockClient.release(true);
  }
  assert.deepEqual(await readAuditEntries(), []);
  assert.deepEqual(await importFunds(rows), {
    ...ZERO_COUNTS,
    rowCount: 2,
    insertedCount: 1,
    correctedCount: 1,
  });
});
