import { calculateValue, sumBy } from './fixedPoint.js';
import { findValueOnOrBefore, formatDay } from './timeSeries.js';

function createFundLedger(fundId) {
  return { fundId, unitBalances: { days: [], values: [] }, unitsBySource: new Map(), netInvested: 0 };
}

function appendUnitChanges(unitBalances, days, changes) {
  let units = unitBalances.values.at(-1) ?? 0;
  days.forEach((day, index) => {
    units += changes[index];
    unitBalances.days.push(day);
    unitBalances.values.push(units);
  });
}

/**
 * Joins an account's rows of `account_summaries`, oldest first, into
 * `{ funds, cashFlows: [{ day, inflow, outflow }], latestContribution }`.
 */
export function buildLedger(summaries) {
  const fundsById = new Map();
  const cashFlows = [];
  let latestContribution = null;
  for (const summary of summaries) {
    for (const [fundId, days, changes] of summary.unitChanges) {
      if (!fundsById.has(fundId)) fundsById.set(fundId, createFundLedger(fundId));
      appendUnitChanges(fundsById.get(fundId).unitBalances, days, changes);
    }
    for (const [fundId, source, units, netInvested] of summary.positions) {
      const fund = fundsById.get(fundId);
      fund.unitsBySource.set(source, (fund.unitsBySource.get(source) ?? 0) + units);
      fund.netInvested += netInvested;
    }
    for (const [day, inflow, outflow] of summary.cashFlows) cashFlows.push({ day, inflow, outflow });
    if (summary.latestContribution) {
      const [day, contributionPeriod, amount] = summary.latestContribution;
      latestContribution = { day, contributionPeriod, amount };
    }
  }
  return { funds: [...fundsById.values()], cashFlows, latestContribution };
}

/** Pools several accounts' ledgers. Their funds stay separate, so each holding is rounded as in its account. */
export function mergeLedgers(ledgers) {
  if (ledgers.length === 1) return ledgers[0];
  return {
    funds: ledgers.flatMap((ledger) => ledger.funds),
    cashFlows: ledgers.flatMap((ledger) => ledger.cashFlows).sort((left, right) => left.day - right.day),
  };
}

/** Returns the price of `fundId` on `day`. `prices` maps each fund ID to its time series. */
export function getPrice(prices, fundId, day) {
  const nav = findValueOnOrBefore(prices.get(fundId), day);
  if (nav === undefined) throw new RangeError(`fund ${fundId} has no price on or before ${formatDay(day)}`);
  return nav;
}

/** Returns the balance of `ledger` in cents at the end of `day`. */
export function calculateBalance(ledger, prices, day) {
  return sumBy(ledger.funds, ({ fundId, unitBalances }) => {
    const units = findValueOnOrBefore(unitBalances, day);
    return units ? calculateValue(units, getPrice(prices, fundId, day)) : 0;
  });
}
