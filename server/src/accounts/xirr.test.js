import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { formatDay } from './timeSeries.js';
import { calculateXirr } from './xirr.js';

const FIRST_DAY = 11_000;

const buildFlows = (entries) =>
  entries.map(([offset, amount]) => ({ date: formatDay(FIRST_DAY + offset), amount }));

function assertRate(entries, expectedRate) {
  const rate = calculateXirr(buildFlows(entries));
  assert.ok(
    rate !== null && Math.abs(rate - expectedRate) < 1e-8 * Math.max(1, expectedRate),
    `expected ${expectedRate}, received ${rate}`,
  );
}

test('solves ordinary, near-total-loss and very large rates', () => {
  for (const [dayCount, closingValue, expectedRate] of [
    [365, 1100, 0.1],
    [730, 1000, 0],
    [365, 0.01, -0.99999],
    [1, 1020, 1.02 ** 365 - 1],
    [9125, 0.01, 0.00001 ** (1 / 25) - 1],
  ]) {
    assertRate(
      [
        [0, -1000],
        [dayCount, closingValue],
      ],
      expectedRate,
    );
  }
});

test('nets flows of one day, in any order', () => {
  assertRate(
    [
      [465, 1100],
      [0, 70],
      [100, -400],
      [0, -70],
      [100, -600],
    ],
    0.1,
  );
});

test('returns the solution near 0% where there are two', () => {
  // 100x² − 305x + 210 has the roots 1.05 and 2.
  assertRate(
    [
      [0, -100],
      [365, 305],
      [730, -210],
    ],
    0.05,
  );
});

test('returns null where no finite rate exists', () => {
  for (const amounts of [[], [-100], [-100, -50], [100, 50], [-100, 0], [-100, 50, -100], [-1, 1e9]]) {
    assert.equal(calculateXirr(buildFlows([...amounts.entries()])), null, `amounts ${amounts}`);
  }
});

test('rejects an invalid date or amount', () => {
  assert.throws(() => calculateXirr([{ date: 'soon', amount: 1 }]), /received soon/);
  assert.throws(() => calculateXirr([{ date: '2024-01-01', amount: NaN }]), /NaN/);
});

test('a history built from a known rate returns that rate', () => {
  const steps = fc.array(
    fc.record({
      payment: fc.integer({ min: 1, max: 500_000 }),
      dayCount: fc.integer({ min: 1, max: 90 }),
      withdrawalShare: fc.constantFrom(0, 0, 0, 0, 0.3, 0.95),
    }),
    { minLength: 1, maxLength: 300, size: 'max' },
  );
  fc.assert(
    fc.property(fc.integer({ min: -9000, max: 10_000 }), steps, (basisPoints, history) => {
      const rate = basisPoints / 10_000;
      const entries = [];
      let offset = 0;
      let balance = 0;
      for (const { payment, dayCount, withdrawalShare } of history) {
        entries.push([offset, -payment], [offset, balance * withdrawalShare]);
        balance = (balance * (1 - withdrawalShare) + payment) * (1 + rate) ** (dayCount / 365);
        offset += dayCount;
      }
      assertRate([[offset, balance], ...entries], rate);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
