// Account figures are computed on integers: amounts in cents, percentages in hundredths, and units and
// prices in ten-thousandths. Sums are exact up to Number.MAX_SAFE_INTEGER, and products use BigInt.

export const ONE_HUNDRED_PERCENT = 10_000;

const UNIT_PRICE_PRODUCT_PER_CENT = 1_000_000;

/** Returns `multiplicand * multiplier / divisor`, rounded half up. The arguments are non-negative integers. */
export function multiplyAndDivide(multiplicand, multiplier, divisor) {
  const exactDivisor = BigInt(divisor);
  return Number((BigInt(multiplicand) * BigInt(multiplier) + exactDivisor / 2n) / exactDivisor);
}

/** Returns the value in cents of `units` at the price `nav`. */
export function calculateValue(units, nav) {
  return multiplyAndDivide(units, nav, UNIT_PRICE_PRODUCT_PER_CENT);
}

export function sumBy(items, getInteger) {
  return items.reduce((total, item) => total + getInteger(item), 0);
}

function formatFixedPoint(integer, decimalPlaces) {
  if (!Number.isSafeInteger(integer)) throw new RangeError(`expected a safe integer, received ${integer}`);
  const digits = String(Math.abs(integer)).padStart(decimalPlaces + 1, '0');
  return `${integer < 0 ? '-' : ''}${digits.slice(0, -decimalPlaces)}.${digits.slice(-decimalPlaces)}`;
}

export const formatAmount = (cents) => formatFixedPoint(cents, 2);
export const formatPercent = (hundredths) => formatFixedPoint(hundredths, 2);
export const formatUnits = (tenThousandths) => formatFixedPoint(tenThousandths, 4);
export const formatPrice = (tenThousandths) => formatFixedPoint(tenThousandths, 4);
