import Big from 'big.js';
import { boolean, object, string } from 'yup';

import { parseDecimal, roundDecimal } from './decimals.js';

export const MAX_ACTIVE_ALERT_COUNT = 20;

/** Limit on the active and paused alerts of one device. */
export const MAX_ALERT_COUNT = 100;

const PRICE_THRESHOLD_RULE = { decimalPlaces: 4, maximum: '1000000' };

/** `gte` and `lte` compare the unit price; `pctMove` compares the daily change in percent, in either direction. */
export const THRESHOLD_RULES = {
  gte: PRICE_THRESHOLD_RULE,
  lte: PRICE_THRESHOLD_RULE,
  pctMove: { decimalPlaces: 2, maximum: '100' },
};

export const ALERT_CONDITIONS = Object.keys(THRESHOLD_RULES);

/**
 * Returns null if `text`, as typed, is a valid threshold for `condition`. Otherwise returns `required`,
 * `invalidNumber`, `notPositive`, `tooLarge` or `tooManyDecimals`.
 */
export function findThresholdError(condition, text) {
  if (!text?.trim()) return 'required';
  const decimal = parseDecimal(text);
  if (decimal === null) return 'invalidNumber';
  const threshold = Big(decimal);
  const { decimalPlaces, maximum } = THRESHOLD_RULES[condition];
  if (threshold.lte(0)) return 'notPositive';
  if (threshold.gt(maximum)) return 'tooLarge';
  return threshold.eq(threshold.round(decimalPlaces)) ? null : 'tooManyDecimals';
}

/** Returns a valid threshold `text` as a decimal string with the decimal places of `condition`. */
export function normaliseThreshold(condition, text) {
  return roundDecimal(parseDecimal(text), THRESHOLD_RULES[condition].decimalPlaces);
}

/** Validates the alert form and the body of `PUT /alerts/{id}`. Each message is an error code. */
export const priceAlertSchema = object({
  fundId: string().required('required'),
  condition: string().required('required').oneOf(ALERT_CONDITIONS, 'required'),
  threshold: string().test('threshold', (text, { parent: { condition }, createError }) => {
    const message = ALERT_CONDITIONS.includes(condition) && findThresholdError(condition, text);
    return message ? createError({ message }) : true;
  }),
  active: boolean(),
});
