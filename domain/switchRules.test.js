import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { allocateByLargestRemainder } from './allocation.js';
import { findSwitchError, SWITCH_TYPES } from './switchRules.js';

const schemeFundIds = ['A', 'B', 'C'];

const listPercents = (percents) => Object.entries(percents).map(([fundId, percent]) => ({ fundId, percent }));

const ACCOUNT = {
  status: 'active',
  holdings: listPercents({ A: '70.00', B: '30.00' }),
  directionStrategy: 'custom',
  direction: listPercents({ A: '100' }),
};

/** Returns the error of each switch type: rebalance, direction, both. */
function findErrors(percents, accountOverrides) {
  const account = { ...ACCOUNT, ...accountOverrides };
  const targets = listPercents(percents);
  return SWITCH_TYPES.map((type) => findSwitchError({ type, targets }, { account, schemeFundIds }));
}

test('a switch must change something that its type covers', () => {
  assert.deepEqual(findErrors({ C: 0, B: 30, A: 70 }), ['switchUnchanged', null, null]);
  assert.deepEqual(findErrors({ A: 100, B: 0 }), [null, 'switchUnchanged', null]);
  const holdings = listPercents({ A: '100.00' });
  assert.deepEqual(findErrors({ A: 100 }, { holdings }), Array(3).fill('switchUnchanged'));
});

test('correcting a drift, or selling a residue, is a change', () => {
  assert.equal(findErrors({ A: 70, B: 30 }, { holdings: listPercents({ A: '70.01', B: '29.99' }) })[0], null);
  assert.equal(findErrors({ A: 100 }, { holdings: listPercents({ A: '100.00', B: '0.00' }) })[0], null);
});

test('leaving the Default Investment Strategy for the same funds is a change', () => {
  assert.deepEqual(findErrors({ A: 100 }, { directionStrategy: 'dis' }), [null, null, null]);
});

test('an account without holdings can change only its direction, and a closed one nothing', () => {
  assert.deepEqual(findErrors({ B: 100 }, { status: 'new', holdings: [] }), [
    'switchNothingToRebalance',
    null,
    'switchNothingToRebalance',
  ]);
  assert.deepEqual(
    findErrors({ B: 100 }, { status: 'closed', holdings: [] }),
    Array(3).fill('switchAccountClosed'),
  );
});

test('whole percentages are accepted exactly where they sum to 100', () => {
  const weightLists = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 3, maxLength: 3 });
  const property = fc.property(weightLists, fc.integer({ min: 98, max: 102 }), (weights, total) => {
    const [A, B, C] = allocateByLargestRemainder(total, weights);
    assert.deepEqual(findErrors({ A, B, C }), Array(3).fill(total === 100 ? null : 'switchTotalInvalid'));
  });
  fc.assert(property, { seed: 1 });
});
