import { boolean, object, string } from 'yup';

import { findDecimalError, parseDecimal, roundDecimal } from './decimals.js';

export const MAX_ACTIVE_ALERT_COUNT = 20;

/** Limit on the active and paused alerts of one device. */
export const MAX_ALERT_COUNT = 100;

const PRICE_THRESHOLD_RULE = { decimalPlaces: 4, max: 1_000_000 };

/** `gte` and `lte` compare the unit price; `pctMove` compares the daily change in percent, in either direction. */
export const THRESHOLD_RULES = {
  gte: PRICE_THRESHOLD_RULE,
  lte: PRICE_THRESHOLD_RULE,
  pctMove: { decimalPlaces: 2, max: 100 },
};

export const ALERT_CONDITIONS = Object.keys(THRESHOLD_RULES);

/** Returns a valid threshold `text` as a decimal string with the decimal places of `condition`. */
export function normaliseThreshold(condition, text) {
  return roundDecimal(parseDecimal(text), THRESHOLD_RULES[condition].decimalPlaces);
}

/** Validates the body of `PUT /alerts/{id}`. Each message is an error code. */
export const priceAlertSchema = object({
  fundId: string().required('required'),
  condition: string().required('required').oneOf(ALERT_CONDITIONS, 'required'),
  threshold: string().test('threshold', (text, { parent: { condition }, createError }) => {
    const message =
      ALERT_CONDITIONS.includes(condition) && findDecimalError(text, THRESHOLD_RULES[condition]);
    return message ? createError({ message }) : true;
  }),
  active: boolean(),
});
