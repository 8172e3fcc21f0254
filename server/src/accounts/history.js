import { formatAmount } from './fixedPoint.js';
import { calculateBalance } from './ledger.js';
import { selectPeriod } from './periods.js';
import { formatDay } from './timeSeries.js';

const MAX_POINT_COUNT = 130;

/** Returns evenly spaced, distinct days that include `startDay` and `endDay`. */
function sampleDays(startDay, endDay) {
  const pointCount = Math.min(endDay - startDay + 1, MAX_POINT_COUNT);
  const interval = (endDay - startDay) / Math.max(pointCount - 1, 1);
  return Array.from({ length: pointCount }, (_, index) => startDay + Math.round(index * interval));
}

/** Returns the chart points of `periodName`, or none where the history of `ledger` does not cover it. */
export function calculateHistory(ledger, valuation, periodName) {
  const period = selectPeriod(ledger, valuation, periodName);
  if (!period) return [];
  const { startDay, openingValue, cashFlows } = period;
  let netContributions = openingValue;
  let flowIndex = 0;
  return sampleDays(startDay, valuation.valuationDay).map((day) => {
    for (; flowIndex < cashFlows.length && cashFlows[flowIndex].day <= day; flowIndex += 1) {
      netContributions += cashFlows[flowIndex].inflow - cashFlows[flowIndex].outflow;
    }
    return {
      date: formatDay(day),
      balance: formatAmount(calculateBalance(ledger, valuation.prices, day)),
      netContributions: formatAmount(netContributions),
    };
  });
}
