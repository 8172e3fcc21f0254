import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { calculatePercentChange, parseDecimal, roundDecimal, sumDecimals } from './decimals.js';

test('parseDecimal reads amounts as people type them', () => {
  for (const text of ['20,000', 'HK$20,000.00', '２００００', ' hkd 20 000 ', '２０，０００', '20000.']) {
    assert.equal(parseDecimal(text), '20000', text);
  }
  assert.equal(parseDecimal('.5'), '0.5');
  assert.equal(parseDecimal('−HK$1.50'), '-1.5');
});

test('parseDecimal returns null for ambiguous or malformed text', () => {
  for (const text of ['12,34', '0,123', '1.234,56', '1e5', '', '.', 'HK$', '--1', '1.2.3']) {
    assert.equal(parseDecimal(text), null, text);
  }
});

test('parseDecimal inverts en-HK digit grouping', () => {
  fc.assert(
    fc.property(fc.bigInt({ min: 0n, max: 10n ** 18n }), (value) => {
      assert.equal(parseDecimal(value.toLocaleString('en-HK')), String(value));
    }),
    { seed: 1 },
  );
});

test('roundDecimal rounds half up and has no negative zero', () => {
  assert.equal(roundDecimal('1.005'), '1.01');
  assert.equal(roundDecimal('-0.004'), '0.00');
});

test('sums and percent changes are exact', () => {
  assert.equal(sumDecimals(['0.1', '0.2']).toFixed(), '0.3');
  assert.equal(calculatePercentChange('10.00', '11.00'), '10.00');
});
