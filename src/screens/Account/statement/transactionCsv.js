import { formatCsv } from '@banyan/domain/csv';

import { applyKindSign } from '../../../utils/transactions';

const COLUMNS = ['date', 'account', 'kind', 'payrollMonth', 'source', 'fund', 'units', 'amountInHkd'];

/** Returns one row for each source and fund of `transactions`, with ISO dates and plain signed numbers. */
export function renderTransactionCsv(transactions, funds, { t }) {
  const rows = transactions.flatMap(({ date, accountNo, kind, contributionPeriod, parts }) =>
    parts.map(({ contributionSource, fundId, units, amount }) => [
      date,
      // The prefix stops a spreadsheet from reading the account number as a number and dropping its zeros.
      t('statement.accountNumber', { accountNo }),
      t(`transactions.kinds.${kind}`),
      contributionPeriod,
      t(`account.sources.names.${contributionSource}`),
      funds.getFundName(fundId),
      applyKindSign(kind, units),
      applyKindSign(kind, amount),
    ]),
  );
  return formatCsv(
    COLUMNS.map((column) => t(`statement.columns.${column}`)),
    rows,
  );
}
