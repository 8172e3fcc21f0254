import { sumDecimals } from '@banyan/domain/decimals';
import Big from 'big.js';

/** Splits `amount` by `percents` (keyed by fund ID). The first fund takes the rounding difference. */
function splitAmount(amount, percents) {
  const [[firstFundId], ...otherEntries] = Object.entries(percents);
  const shares = otherEntries.map(([fundId, percent]) => [
    fundId,
    Big(amount).times(percent).div(100).round(2),
  ]);
  const firstShare = Big(amount).minus(sumDecimals(shares.map(([, share]) => share)));
  return new Map([[firstFundId, firstShare], ...shares]);
}

/**
 * Records one account's dealings at the prices of `getNav(fundId, date)`, as `rows` of the `transactions`
 * import. Its functions must be called in date order.
 */
export function createUnitLedger(accountNo, getNav) {
  const rows = [];
  const unitsBySource = {};

  function getFundValues(date, source) {
    const entries = Object.entries(unitsBySource[source]);
    return new Map(entries.map(([fundId, units]) => [fundId, units.times(getNav(fundId, date)).round(2)]));
  }

  /** A negative `amount` sells units. `isFullSale` sells all of them, which leaves no rounding residue. */
  function addTransaction({ date, kind, source, fundId, amount, isFullSale, payrollMonth }) {
    if (amount.eq(0)) return;
    const heldUnits = (unitsBySource[source] ??= {});
    const units = isFullSale ? heldUnits[fundId].neg() : amount.div(getNav(fundId, date)).round(4);
    heldUnits[fundId] = units.plus(heldUnits[fundId] ?? 0);
    rows.push({
      id: `T${accountNo}-${String(rows.length + 1).padStart(5, '0')}`,
      account_no: accountNo,
      date,
      kind,
      contribution_source: source,
      fund_id: fundId,
      amount: amount.abs().toFixed(2),
      units: units.abs().toFixed(4),
      contribution_period: payrollMonth,
    });
  }

  function investAmount({ amount, percents, ...details }) {
    for (const [fundId, share] of splitAmount(amount, percents)) {
      addTransaction({ ...details, fundId, amount: share });
    }
  }

  /** Changes every holding by `percent` of its value and returns the signed total. */
  function adjustHoldings(date, kind, percent) {
    let total = Big(0);
    for (const source of Object.keys(unitsBySource)) {
      for (const [fundId, value] of getFundValues(date, source)) {
        const amount = value.times(percent).div(100).round(2);
        addTransaction({ date, kind, source, fundId, amount, isFullSale: percent === -100 });
        total = total.plus(amount);
      }
    }
    return total;
  }

  function rebalanceHoldings(date, percents) {
    for (const source of Object.keys(unitsBySource)) {
      const values = getFundValues(date, source);
      const targets = splitAmount(sumDecimals([...values.values()]), percents);
      for (const fundId of new Set([...values.keys(), ...targets.keys()])) {
        const amount = Big(targets.get(fundId) ?? 0).minus(values.get(fundId) ?? 0);
        const kind = amount.gt(0) ? 'switchIn' : 'switchOut';
        addTransaction({ date, kind, source, fundId, amount, isFullSale: !targets.has(fundId) });
      }
    }
  }

  return { rows, investAmount, adjustHoldings, rebalanceHoldings };
}
