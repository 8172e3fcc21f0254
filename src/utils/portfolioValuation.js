import { calculatePercentChange, roundDecimal, sumDecimals } from '@banyan/domain/decimals';
import Big from 'big.js';

const sumRoundedAmounts = (amounts) =>
  roundDecimal(sumDecimals(amounts.map((amount) => roundDecimal(amount))));

/**
 * Values virtual `holdings` at the latest prices of `findFund(fundId)`. Returns `{ cost, value, gain, returnPercent }`.
 * Amounts are sums of each holding's rounded amounts, so rows add up to their total. Without holdings, or if any
 * price is unknown, only `cost` is set and the other figures are null: a partial value would read as a loss.
 */
export function calculateValuation(holdings, findFund) {
  const costs = holdings.map(({ units, buyPrice }) => Big(units).times(buyPrice));
  const cost = sumRoundedAmounts(costs);
  const prices = holdings.map(({ fundId }) => findFund(fundId)?.nav);
  if (holdings.length === 0 || !prices.every(Boolean))
    return { cost, value: null, gain: null, returnPercent: null };

  const values = holdings.map(({ units }, index) => Big(units).times(prices[index]));
  const value = sumRoundedAmounts(values);
  return {
    cost,
    value,
    gain: roundDecimal(Big(value).minus(cost)),
    returnPercent: calculatePercentChange(sumDecimals(costs), sumDecimals(values)),
  };
}
