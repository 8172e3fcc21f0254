import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { formatCsv } from '@banyan/domain/csv';

import { runBackoffice } from '../../testing/childProcesses.js';
import { createDeployment } from '../../testing/deployment.js';
import {
  buildTransaction,
  queryArrays,
  resetImportFixtures,
  writeImportFile,
} from '../../testing/importFixtures.js';
import { createPauseTriggers, interruptTransaction } from '../../testing/interruptTransaction.js';

const ROW_COUNT = 5000;
const UNAVAILABLE_PATTERN = /^error: PostgreSQL is unavailable .*\n$/;

const deployment = await createDeployment();
const { pool, databaseProxy, environment } = deployment;
before(() => createPauseTriggers(pool, ['account_summaries']));
beforeEach(() => resetImportFixtures(pool));
after(deployment.close);

const rows = Array.from({ length: ROW_COUNT }, (_, index) => buildTransaction(`T${index}`));
const filePath = await writeImportFile(deployment, formatCsv(Object.keys(rows[0]), rows.map(Object.values)));
const importFile = (signal) => runBackoffice(environment, ['import', 'transactions', filePath], signal);

/** Repeats the import, which must insert `insertedCount` rows and leave each of the file's rows stored once. */
async function assertRepeatInserts(insertedCount) {
  const { stdout } = await importFile();
  assert.match(stdout, new RegExp(` ${insertedCount} inserted, 0 corrected`));
  const [[transactionCount, summary]] = await queryArrays(
    pool,
    'SELECT count(*)::integer, (SELECT summary FROM account_summaries) FROM transactions',
  );
  const [[, inflowCents]] = summary.cashFlows;
  assert.deepEqual([transactionCount, inflowCents], [ROW_COUNT, ROW_COUNT * 20_000]);
}

test('an import that is killed before its commit stores nothing', async () => {
  const controller = new AbortController();
  const { stdout } = await interruptTransaction(
    pool,
    () => importFile(controller.signal),
    () => controller.abort(),
  );
  assert.equal(stdout, '');
  await assertRepeatInserts(ROW_COUNT);
});

test('an import that loses the database before its commit says so and stores nothing', async () => {
  const { exitCode, stderr } = await interruptTransaction(pool, importFile, databaseProxy.stop);
  await databaseProxy.start();
  assert.equal(exitCode, 1);
  assert.match(stderr, UNAVAILABLE_PATTERN);
  await assertRepeatInserts(ROW_COUNT);
});

test('an import whose commit reply is lost is not applied again', async () => {
  databaseProxy.dropCommitReply('INSERT INTO transactions');
  assert.match((await importFile()).stderr, UNAVAILABLE_PATTERN);
  await assertRepeatInserts(0);
});
