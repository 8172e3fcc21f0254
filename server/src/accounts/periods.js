import { addToDate } from '@banyan/domain/dates';
import { LRUCache } from 'lru-cache';

import { calculateBalance } from './ledger.js';
import { formatDay, parseDay } from './timeSeries.js';

export const PERIOD_NAMES = ['YTD', '1Y', '3Y', '5Y', 'Max'];

function calculateStartDays(endDay) {
  const endDate = formatDay(endDay);
  const subtractYears = (years) => parseDay(addToDate(endDate, { years: -years }));
  return {
    YTD: parseDay(`${endDate.slice(0, 4)}-01-01`) - 1,
    '1Y': subtractYears(1),
    '3Y': subtractYears(3),
    '5Y': subtractYears(5),
  };
}

// Almost all members share one valuation day, and calendar arithmetic costs more than their figures.
const startDayCache = new LRUCache({ max: 64, memoMethod: calculateStartDays });

/**
 * Returns `{ startDay, openingValue, cashFlows }` of the period `periodName`, which ends on `valuationDay`.
 * Returns null where the period would start before the ledger's first transaction.
 */
export function selectPeriod(ledger, { prices, valuationDay }, periodName) {
  if (ledger.funds.length === 0) return null;
  const firstDay = Math.min(...ledger.funds.map((fund) => fund.unitBalances.days[0]));
  if (periodName === 'Max') return { startDay: firstDay, openingValue: 0, cashFlows: ledger.cashFlows };
  const startDay = startDayCache.memo(valuationDay)[periodName];
  if (startDay < firstDay) return null;
  return {
    startDay,
    openingValue: calculateBalance(ledger, prices, startDay),
    cashFlows: ledger.cashFlows.filter((flow) => flow.day > startDay),
  };
}
