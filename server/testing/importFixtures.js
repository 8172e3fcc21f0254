import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { insertMembers, insertRows } from './insertRows.js';
import { ImportError } from '../src/backoffice/importErrors.js';

/**
 * Replaces the imported data with: funds F1 and F2 in scheme S1 and F3 in S2, priced at 2 from 2024-01-02 to
 * 2024-06-28; and member M1 with the accounts 001 and 002 in S1.
 */
export async function resetImportFixtures(pool) {
  const tableNames = [
    'audit_entries',
    'directions',
    'transactions',
    'accounts',
    'members',
    'prices',
    'funds',
    'schemes',
  ];
  await pool.query(tableNames.map((tableName) => `DELETE FROM ${tableName};`).join(''));
  const funds = Object.entries({ F1: 'S1', F2: 'S1', F3: 'S2' }).map(([id, schemeId]) => ({
    id,
    scheme_id: schemeId,
    name_en: id,
  }));
  const prices = funds.flatMap(({ id }) =>
    ['2024-01-02', '2024-06-28'].map((date) => ({ fund_id: id, date, nav: 2 })),
  );
  const accounts = ['001', '002'].map((accountNo) => ({
    account_no: accountNo,
    member_id: 'M1',
    scheme_id: 'S1',
    type: 'personal',
  }));
  await insertRows(
    pool,
    'schemes',
    ['S1', 'S2'].map((id) => ({ id, name_en: id })),
  );
  await insertRows(pool, 'funds', funds);
  await insertRows(pool, 'prices', prices);
  await insertMembers(pool, ['M1']);
  await insertRows(pool, 'accounts', accounts);
}

/** Returns a row of a transactions file that is valid on the fixtures: 100 units of F1 into account 001. */
export function buildTransaction(id, overrides = {}) {
  const { units = 100 } = overrides;
  return {
    id,
    account_no: '001',
    date: '2024-02-01',
    kind: 'contribution',
    contribution_source: 'employeeMandatory',
    fund_id: 'F1',
    amount: (units * 2).toFixed(2),
    units,
    ...overrides,
  };
}

/** Writes `content` to a new file in the test server's temporary directory, and returns its path. */
export async function writeImportFile({ temporaryDirectory }, content, extension = 'csv') {
  const filePath = path.join(temporaryDirectory, `匯入 (${randomUUID()}).${extension}`);
  await writeFile(filePath, content);
  return filePath;
}

/** Asserts that an import is refused with exactly `expectedProblems`: `[rowNumber, column, messagePattern]`. */
export function assertProblems(importPromise, expectedProblems) {
  return assert.rejects(importPromise, (error) => {
    assert.ok(error instanceof ImportError, error);
    assert.deepEqual(
      error.problems.map(({ rowNumber, column }) => [rowNumber, column]),
      expectedProblems.map(([rowNumber, column]) => [rowNumber, column]),
      error.message,
    );
    expectedProblems.forEach(([, , pattern], index) => assert.match(error.problems[index].message, pattern));
    return true;
  });
}

/** Resolves to the rows of `text` as arrays. */
export async function queryArrays(pool, text) {
  return (await pool.query({ text, rowMode: 'array' })).rows;
}
