import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addToDate, getBusinessDate } from './dates.js';

test('getBusinessDate changes at midnight in Hong Kong', () => {
  assert.equal(getBusinessDate(new Date('2027-01-31T15:59:59Z')), '2027-01-31');
  assert.equal(getBusinessDate(new Date('2027-01-31T16:00:00Z')), '2027-02-01');
});

test('addToDate clamps to the last day of a shorter month', () => {
  assert.equal(addToDate('2024-02-29', { years: -1 }), '2023-02-28');
});
