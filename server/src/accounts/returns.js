import { roundDecimal } from '@banyan/domain/decimals';

import { formatAmount, sumBy } from './fixedPoint.js';
import { calculateBalance } from './ledger.js';
import { PERIOD_NAMES, selectPeriod } from './periods.js';
import { formatDay } from './timeSeries.js';
import { DAYS_PER_YEAR, solveLogRate } from './xirr.js';

// Discarding the solver's floating-point error first lets an exact 1.005% round up to 1.01%.
const SOLVER_DECIMAL_PLACES = 8;

const describeUnavailableRate = (unavailableReason) => ({
  rateOfReturn: null,
  annualised: false,
  unavailableReason,
});

function calculateRate({ startDay, openingValue, cashFlows }, endDay, closingValue) {
  const firstInvestedDay = openingValue > 0 ? startDay : cashFlows.find((flow) => flow.inflow > 0)?.day;
  if (firstInvestedDay === undefined) return describeUnavailableRate('noMoneyInvested');
  const lastInvestedDay = closingValue === 0 ? (cashFlows.at(-1)?.day ?? endDay) : endDay;
  const dayCount = lastInvestedDay - firstInvestedDay;
  if (dayCount === 0) return describeUnavailableRate('zeroDayCount');

  const logRate = solveLogRate([
    { day: startDay, amount: -openingValue },
    ...cashFlows.map(({ day, inflow, outflow }) => ({ day, amount: outflow - inflow })),
    { day: endDay, amount: closingValue },
  ]);
  const percent = 100 * Math.expm1((logRate ?? NaN) * Math.min(dayCount / DAYS_PER_YEAR, 1));
  if (!Number.isFinite(percent)) return describeUnavailableRate('noSolution');
  return {
    rateOfReturn: roundDecimal(percent.toFixed(SOLVER_DECIMAL_PLACES)),
    annualised: dayCount >= DAYS_PER_YEAR,
    unavailableReason: null,
  };
}

/** Returns the `PeriodReturn` of each period that the history of `ledger` covers. */
export function calculateReturns(ledger, valuation) {
  const { prices, valuationDay } = valuation;
  const closingValue = calculateBalance(ledger, prices, valuationDay);
  const returns = [];
  for (const periodName of PERIOD_NAMES) {
    const period = selectPeriod(ledger, valuation, periodName);
    if (!period) continue;
    const inflows = sumBy(period.cashFlows, (flow) => flow.inflow);
    const outflows = sumBy(period.cashFlows, (flow) => flow.outflow);
    returns.push({
      period: periodName,
      startDate: formatDay(period.startDay),
      endDate: formatDay(valuationDay),
      openingValue: formatAmount(period.openingValue),
      inflows: formatAmount(inflows),
      outflows: formatAmount(outflows),
      gain: formatAmount(closingValue - period.openingValue - inflows + outflows),
      closingValue: formatAmount(closingValue),
      ...calculateRate(period, valuationDay, closingValue),
    });
  }
  return returns;
}
