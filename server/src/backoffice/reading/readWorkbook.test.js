import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { readWorkbook } from './readWorkbook.js';

const WORKBOOK_PATH = path.join(import.meta.dirname, '../../../testing/fixtures/cell-types.xlsx');

test('reads error cells, formulas and the dates of a workbook whose epoch is 1904', async () => {
  assert.deepEqual(await readWorkbook(WORKBOOK_PATH), [
    {
      sheetName: 'Cells',
      records: [
        ['error', '#N/A'],
        ['formula with an error', '#DIV/0!'],
        ['formula with a number', '3'],
        ['formula with empty text'],
        ['formula without a result', '#UNCALCULATED!'],
        [],
        ['date', '', '2023-03-14'],
        ['time just short of a second', '2023-03-14 19:30:00'],
        ['boolean', 'false'],
      ],
    },
  ]);
});
