import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatCsv } from './csv.js';

test('formatCsv writes a BOM, escapes formulas and keeps negative amounts numeric', () => {
  assert.equal(
    formatCsv(['name', 'note', 'amount'], [['陳, 大文', '=1+1', '-12.50']]),
    '\ufeffname,note,amount\r\n"陳, 大文","\'=1+1",-12.50\r\n',
  );
});
