import Big from 'big.js';

const DECIMAL_PATTERN = /^([+-]?)\s*(?:HK\$|HKD|\$)?\s*([+-]?)([1-9]\d{0,2}(?:[, ]\d{3})+|\d*)(?:\.(\d*))?$/i;

/**
 * Parses a number as people type it: thousands separators, a currency prefix and full-width characters.
 * Returns a plain decimal string, or null where `text` is not a number or is ambiguous, such as `12,34`.
 */
export function parseDecimal(text) {
  const match = DECIMAL_PATTERN.exec(text.normalize('NFKC').replace('−', '-').replace('。', '.').trim());
  if (!match) return null;
  const [, outerSign, innerSign, integerDigits, fractionDigits = ''] = match;
  if ((outerSign && innerSign) || (!integerDigits && !fractionDigits)) return null;
  const sign = outerSign + innerSign === '-' ? '-' : '';
  return Big(`${sign}0${integerDigits.replace(/\D/g, '')}.${fractionDigits}0`).toFixed();
}

/**
 * Returns null if `text`, as typed, is a number from `min` to `max` with at most `decimalPlaces`, or else an error
 * code. Without `min` the number must be above zero.
 */
export function findDecimalError(text, { min, max, decimalPlaces }) {
  if (!text?.trim()) return 'required';
  const decimal = parseDecimal(text);
  if (decimal === null) return decimalPlaces === 0 ? 'notInteger' : 'invalidNumber';
  const value = Big(decimal);
  if (min === undefined && value.lte(0)) return 'notPositive';
  if (min !== undefined && value.lt(min)) return 'tooSmall';
  if (value.gt(max)) return 'tooLarge';
  if (value.eq(value.round(decimalPlaces))) return null;
  return decimalPlaces === 0 ? 'notInteger' : 'tooManyDecimals';
}

/** Returns the sum of `values` (decimal strings or Big) as a Big. */
export function sumDecimals(values) {
  return values.reduce((total, value) => total.plus(value), Big(0));
}

/** Rounds half up to `decimalPlaces` and returns a fixed-point string. The result is never `-0.00`. */
export function roundDecimal(value, decimalPlaces = 2) {
  return Big(value).round(decimalPlaces, Big.roundHalfUp).toFixed(decimalPlaces);
}

/** Returns the change from `startValue` to `endValue` in percent, to 2 places. `startValue` is not zero. */
export function calculatePercentChange(startValue, endValue) {
  return roundDecimal(Big(endValue).minus(startValue).times(100).div(startValue));
}
