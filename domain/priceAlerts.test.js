import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { normaliseThreshold, priceAlertSchema } from './priceAlerts.js';

describe('alert thresholds', () => {
  for (const [condition, text, expected] of [
    ['gte', 'HK$1,200.5', '1200.5000'],
    ['lte', '０．０００１', '0.0001'],
    ['pctMove', ' 100 ', '100.00'],
  ]) {
    it(`reads "${text}" for ${condition} as ${expected}`, () => {
      assert.ok(priceAlertSchema.isValidSync({ fundId: 'HKE', condition, threshold: text }));
      assert.equal(normaliseThreshold(condition, text), expected);
    });
  }

  for (const [condition, threshold, message] of [
    ['gte', undefined, 'required'],
    ['gte', '12,34', 'invalidNumber'],
    ['lte', '0', 'notPositive'],
    ['gte', '1000000.0001', 'tooLarge'],
    ['gte', '1.00001', 'tooManyDecimals'],
    ['pctMove', '100.01', 'tooLarge'],
    ['pctMove', '1.001', 'tooManyDecimals'],
  ]) {
    it(`refuses "${threshold}" for ${condition} with ${message}`, () => {
      const alert = { fundId: 'HKE', condition, threshold };
      assert.throws(() => priceAlertSchema.validateSync(alert), { path: 'threshold', message });
    });
  }
});
