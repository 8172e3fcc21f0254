import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { allocateByLargestRemainder } from './allocation.js';

test('gives the remainder to the largest fractions, and to the lower index among equal ones', () => {
  assert.deepEqual(allocateByLargestRemainder(10, [1, 2, 4]), [1, 3, 6]);
  assert.deepEqual(allocateByLargestRemainder(10_000, [100, 100, 100]), [3334, 3333, 3333]);
});

test('splits equally where every weight is zero, and returns nothing for no weights', () => {
  assert.deepEqual(allocateByLargestRemainder(101, [0, 0]), [51, 50]);
  assert.deepEqual(allocateByLargestRemainder(100, []), []);
});

test('shares sum to the total and each is within 1 of its exact proportion', () => {
  const weightLists = fc
    .array(fc.bigInt({ min: 0n, max: 10n ** 24n }), { minLength: 1 })
    .filter((weights) => weights.some(Boolean));
  fc.assert(
    fc.property(fc.maxSafeNat(), weightLists, (total, weights) => {
      const shares = allocateByLargestRemainder(total, weights);
      const weightTotal = weights.reduce((sum, weight) => sum + weight);
      assert.equal(
        shares.reduce((sum, share) => sum + share),
        total,
      );
      shares.forEach((share, index) => {
        const scaledError = BigInt(share) * weightTotal - BigInt(total) * weights[index];
        assert.ok(-weightTotal < scaledError && scaledError < weightTotal);
      });
    }),
    { seed: 1, numRuns: 1000 },
  );
});
