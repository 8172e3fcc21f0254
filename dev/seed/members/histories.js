import { parseCalendarDate } from '@banyan/domain/dates';

import { ACCOUNTS } from './accounts.js';
import { createUnitLedger } from './unitLedger.js';

// Employers must remit by the 10th of the month after the payroll month.
const DEFAULT_REMITTANCE = { day: 8, lagMonths: 1 };

const getMonthStart = (today, monthsAgo) =>
  parseCalendarDate(today).startOf('month').minus({ months: monthsAgo });

/** Returns the rows of the `directions` import. Each takes effect on the first day of its month. */
export function generateDirections(today) {
  return ACCOUNTS.flatMap(({ account_no, history }) =>
    history.directions.flatMap(({ monthsAgo, percents, strategy = 'custom' }) =>
      Object.entries(percents).map(([fund_id, percent]) => ({
        account_no,
        effective_date: getMonthStart(today, monthsAgo).toISODate(),
        fund_id,
        percent,
        strategy,
      })),
    ),
  );
}

/** Returns the account's one dealing date in each month, from its first direction to the latest price. */
function listDealingMonths({ directions, remittance = DEFAULT_REMITTANCE }, today, priceDates) {
  const months = [];
  for (let monthsAgo = directions[0].monthsAgo; monthsAgo >= 0; monthsAgo -= 1) {
    const remittanceDate = getMonthStart(today, monthsAgo).set({ day: remittance.day }).toISODate();
    const date = priceDates.find((priceDate) => priceDate >= remittanceDate);
    const payrollMonth = getMonthStart(today, monthsAgo + remittance.lagMonths).toISODate({
      precision: 'month',
    });
    if (date) months.push({ monthsAgo, date, payrollMonth });
  }
  return months;
}

function recordMonth(ledger, history, { monthsAgo, date, payrollMonth }, transferAmount) {
  const { directions, getContributions, annualFeePercent = 0, annualRebatePercent = 0 } = history;
  const direction = directions.findLast((candidate) => candidate.monthsAgo >= monthsAgo);
  const { percents } = direction;
  if (direction.isRebalance && direction.monthsAgo === monthsAgo) ledger.rebalanceHoldings(date, percents);
  if ((directions[0].monthsAgo - monthsAgo) % 12 === 0) {
    ledger.adjustHoldings(date, 'fee', -annualFeePercent);
    ledger.adjustHoldings(date, 'rebate', annualRebatePercent);
  }
  if (transferAmount) {
    ledger.investAmount({
      date,
      kind: 'transferIn',
      source: 'formerEmployment',
      amount: transferAmount,
      percents,
    });
  }
  for (const [source, amount] of Object.entries(getContributions?.(monthsAgo) ?? {})) {
    const period = source === 'taxDeductibleVoluntary' ? null : payrollMonth;
    ledger.investAmount({ date, kind: 'contribution', source, amount, percents, payrollMonth: period });
  }
}

/** Returns the rows of the `transactions` import, dealt at `prices`, the rows of the `prices` import. */
export function generateTransactions(today, prices) {
  const navsByDate = {};
  for (const { fund_id, date, nav } of prices) (navsByDate[date] ??= {})[fund_id] = nav;
  const priceDates = Object.keys(navsByDate).sort();
  const transfersByAccount = Object.fromEntries(
    ACCOUNTS.map(({ account_no, history }) => [account_no, { ...history.transfersIn }]),
  );

  return ACCOUNTS.flatMap(({ account_no, history }) => {
    const ledger = createUnitLedger(account_no, (fundId, date) => navsByDate[date][fundId]);
    for (const month of listDealingMonths(history, today, priceDates)) {
      if (month.monthsAgo === history.closure?.monthsAgo) {
        const proceeds = ledger.adjustHoldings(month.date, 'transferOut', -100).abs();
        transfersByAccount[history.closure.toAccountNo][month.monthsAgo] = proceeds;
        break;
      }
      recordMonth(ledger, history, month, transfersByAccount[account_no][month.monthsAgo]);
    }
    return ledger.rows;
  });
}
