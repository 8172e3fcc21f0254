import { roundDecimal, sumDecimals } from '@banyan/domain/decimals';
import { SWITCH_KINDS, TRANSACTION_SIGNS } from '@banyan/domain/transactionKinds';
import Big from 'big.js';

/** The kinds that move money into or out of an account, and so count in its rate of return. */
const EXTERNAL_KINDS = ['contribution', 'transferIn', 'withdrawal', 'transferOut', 'forfeiture'];

/**
 * A test oracle that sums `transactions` (table rows) directly with big.js, sharing no code with the API.
 * `prices` is `{ [fundId]: { [date]: nav } }`.
 */
export function createAccountReference(transactions, prices) {
  const accountNos = [...new Set(transactions.map((row) => row.account_no))];
  const sumSigned = (column, predicate) =>
    sumDecimals(
      transactions.filter(predicate).map((row) => Big(row[column]).times(TRANSACTION_SIGNS[row.kind])),
    );

  function listFundValues(date, predicate) {
    return Object.entries(prices).map(([fundId, navsByDate]) => {
      const priceDate = Object.keys(navsByDate)
        .sort()
        .findLast((candidate) => candidate <= date);
      const units = sumSigned('units', (row) => row.fund_id === fundId && row.date <= date && predicate(row));
      return units.eq(0) ? units : units.times(navsByDate[priceDate]);
    });
  }

  return {
    getBalance(date) {
      const values = accountNos.flatMap((accountNo) =>
        listFundValues(date, (row) => row.account_no === accountNo),
      );
      return roundDecimal(sumDecimals(values.map((value) => roundDecimal(value))));
    },
    /** Sums the external cash flows after `openingDate`, up to and including `endDate`. */
    getCashFlows(openingDate, endDate) {
      const flows = transactions.filter(
        (row) => EXTERNAL_KINDS.includes(row.kind) && row.date > openingDate && row.date <= endDate,
      );
      const sumFlows = (sign) =>
        roundDecimal(
          sumDecimals(flows.filter((row) => TRANSACTION_SIGNS[row.kind] === sign).map((row) => row.amount)),
        );
      return { inflows: sumFlows(1), outflows: sumFlows(-1) };
    },
    getNetInvested: (fundId) =>
      sumSigned(
        'amount',
        (row) => row.fund_id === fundId && [...EXTERNAL_KINDS, ...SWITCH_KINDS].includes(row.kind),
      ),
    getSourceValue: (source, date) =>
      sumDecimals(listFundValues(date, (row) => row.contribution_source === source)),
    getUnits: (fundId) =>
      roundDecimal(
        sumSigned('units', (row) => row.fund_id === fundId),
        4,
      ),
  };
}
