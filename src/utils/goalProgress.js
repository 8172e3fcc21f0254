import { roundDecimal } from '@banyan/domain/decimals';
import Big from 'big.js';

export function calculateNetIncome({ income, expense }) {
  return roundDecimal(Big(income).minus(expense));
}

/**
 * Returns the progress to `targetAmount` for the ledger's goal `totals`.
 * `percent` is a whole number from 0 to 100, rounded down so that 100 means reached.
 */
export function calculateGoalProgress(targetAmount, totals) {
  const savedAmount = Big(calculateNetIncome(totals)).plus(totals.fundBalance ?? 0);
  const percent = savedAmount.times(100).div(targetAmount).round(0, Big.roundDown).toNumber();
  return {
    gap: roundDecimal(Big(targetAmount).minus(savedAmount)),
    isReached: savedAmount.gte(targetAmount),
    percent: Math.min(Math.max(percent, 0), 100),
  };
}
