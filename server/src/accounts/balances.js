import { allocateByLargestRemainder } from '@banyan/domain/allocation';
import { CONTRIBUTION_SOURCES } from '@banyan/domain/transactionKinds';

import {
  calculateValue,
  formatAmount,
  formatPercent,
  formatPrice,
  formatUnits,
  multiplyAndDivide,
  ONE_HUNDRED_PERCENT,
  sumBy,
} from './fixedPoint.js';
import { getPrice } from './ledger.js';
import { formatDay } from './timeSeries.js';

function listHoldings(ledger, { prices, valuationDay }) {
  return ledger.funds
    .filter((fund) => fund.unitBalances.values.at(-1) !== 0)
    .map(({ fundId, unitBalances, unitsBySource, netInvested }) => {
      const units = unitBalances.values.at(-1);
      const nav = getPrice(prices, fundId, valuationDay);
      const navDay = prices.get(fundId).days.at(-1);
      const value = calculateValue(units, nav);
      return { fundId, units, unitsBySource, nav, navDay, value, gain: value - netInvested };
    });
}

/** Splits `balance` in proportion to the unrounded value of each contribution source that holds units. */
function allocateSourceBalances(balance, holdings) {
  const sources = CONTRIBUTION_SOURCES.filter((source) =>
    holdings.some((holding) => holding.unitsBySource.get(source)),
  );
  const weights = sources.map((source) =>
    holdings.reduce(
      (sum, { unitsBySource, nav }) => sum + BigInt(unitsBySource.get(source) ?? 0) * BigInt(nav),
      0n,
    ),
  );
  return new Map(allocateByLargestRemainder(balance, weights).map((cents, index) => [sources[index], cents]));
}

/** Returns an account's `{ balance, vestedBalance, sourceBalances, holdings }` as fixed-point integers. */
export function calculateBalances({ ledger, vestingPercent }, valuation) {
  const holdings = listHoldings(ledger, valuation);
  const balance = sumBy(holdings, (holding) => holding.value);
  const sourceBalances = allocateSourceBalances(balance, holdings);
  const employerVoluntary = sourceBalances.get('employerVoluntary') ?? 0;
  const vestedVoluntary = multiplyAndDivide(employerVoluntary, vestingPercent, ONE_HUNDRED_PERCENT);
  return { balance, vestedBalance: balance - employerVoluntary + vestedVoluntary, sourceBalances, holdings };
}

function addHoldings(left, right) {
  return {
    ...left,
    units: left.units + right.units,
    value: left.value + right.value,
    gain: left.gain + right.gain,
  };
}

/** Sums results of `calculateBalances`, so that every total equals the accounts' rounded figures. */
export function sumBalances(accountBalances) {
  const sourceTotals = new Map();
  const holdingTotals = new Map();
  for (const { sourceBalances, holdings } of accountBalances) {
    sourceBalances.forEach((cents, source) =>
      sourceTotals.set(source, (sourceTotals.get(source) ?? 0) + cents),
    );
    for (const holding of holdings) {
      const total = holdingTotals.get(holding.fundId);
      holdingTotals.set(holding.fundId, total ? addHoldings(total, holding) : holding);
    }
  }
  return {
    balance: sumBy(accountBalances, (account) => account.balance),
    vestedBalance: sumBy(accountBalances, (account) => account.vestedBalance),
    sourceBalances: sourceTotals,
    holdings: [...holdingTotals.values()],
  };
}

export function formatSourceBalances(sourceBalances) {
  return CONTRIBUTION_SOURCES.filter((source) => sourceBalances.has(source)).map((source) => ({
    contributionSource: source,
    balance: formatAmount(sourceBalances.get(source)),
  }));
}

/** Returns the API's `Holding` list: largest value first, with percentages that sum to 100.00. */
export function formatHoldings(holdings) {
  const sortedHoldings = holdings.toSorted(
    (left, right) => right.value - left.value || (left.fundId < right.fundId ? -1 : 1),
  );
  const values = sortedHoldings.map((holding) => holding.value);
  const percents = allocateByLargestRemainder(ONE_HUNDRED_PERCENT, values);
  return sortedHoldings.map((holding, index) => ({
    fundId: holding.fundId,
    units: formatUnits(holding.units),
    nav: formatPrice(holding.nav),
    navDate: formatDay(holding.navDay),
    value: formatAmount(holding.value),
    percent: formatPercent(percents[index]),
    gain: formatAmount(holding.gain),
  }));
}
