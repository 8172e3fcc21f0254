import assert from 'node:assert/strict';
import path from 'node:path';
import { after, beforeEach, test } from 'node:test';

import { IMPORTERS } from './importers.js';
import { runBackoffice } from '../../testing/childProcesses.js';
import { queryArrays, resetImportFixtures, writeImportFile } from '../../testing/importFixtures.js';
import { startTestServer } from '../../testing/testServer.js';

const context = await startTestServer({ now: '2024-07-01T00:30:00+08:00' });
const { pool } = context;
beforeEach(() => resetImportFixtures(pool));
after(context.close);

const runImportCommand = (...commandArguments) =>
  runBackoffice({ ...context.environment, INIT_CWD: context.temporaryDirectory, TZ: 'America/Vancouver' }, [
    'import',
    ...commandArguments,
  ]);

test("previews, imports and deletes a provider's export, named relative to the operator's directory", async () => {
  const filePath = await writeImportFile(context, 'VALUATION DATE,PRICE_HKD\n03/04/2017,1.5\n');
  const mapping = ['--set', 'fund_id=F1', '--column', 'date=VALUATION DATE', '--column', 'nav=PRICE_HKD'];
  const importPrices = (...flags) =>
    runImportCommand('prices', path.basename(filePath), '--date-order', 'dmy', ...mapping, ...flags);
  assert.match((await importPrices('--dry-run')).stdout, /1 inserted.*Dry run/);
  assert.deepEqual(await importPrices(), {
    exitCode: 0,
    stdout: 'prices: 1 row read, 1 inserted, 0 corrected, 0 unchanged.\n',
    stderr: '',
  });
  assert.deepEqual(await queryArrays(pool, 'SELECT fund_id, date FROM prices WHERE nav = 1.5'), [
    ['F1', '2017-04-03'],
  ]);
  assert.match((await importPrices('--delete')).stdout, /1 deleted, 0 not found/);
});

test('prints the row, column and value of each problem and exits with 1', async () => {
  const filePath = await writeImportFile(context, 'fund_id,date,nav\nF9,2017-04-03,1\nF1,2017-04-03,abc\n');
  const { exitCode, stderr } = await runImportCommand('prices', filePath);
  assert.equal(exitCode, 1);
  assert.deepEqual(stderr.trimEnd().split('\n'), [
    'error: 2 bad rows; nothing was changed',
    'row 2, column fund_id: "F9" is not among the imported funds',
    'row 3, column nav: "abc" is not a number',
  ]);
});

test('warns where an ignored header may be a misspelt optional column', async () => {
  const filePath = await writeImportFile(context, 'id,name_en,Chinese name\nS9,Scheme,計劃\n');
  const { exitCode, stderr } = await runImportCommand('schemes', filePath);
  assert.equal(exitCode, 0);
  assert.match(stderr, /^warning: .*"Chinese name".*name_zh.*--column/);
});

test('names the columns of the type when an option has an unknown one', async () => {
  const { stderr } = await runImportCommand('prices', 'prices.csv', '--set', 'fund=F1');
  assert.match(stderr, /prices has no column fund; its columns are fund_id, date, nav/);
});

test('--help lists the columns of every type without configuration', async () => {
  const { stdout } = await runBackoffice({}, ['import', '--help']);
  for (const { type, columns } of IMPORTERS) {
    assert.match(stdout, new RegExp(`${type}\\s+${Object.keys(columns).join('[*?]?, ')}`));
  }
});
