import {
  CONTRIBUTION_SOURCES,
  SWITCH_KINDS,
  TRANSACTION_KINDS,
  TRANSACTION_SIGNS,
} from '@banyan/domain/transactionKinds';

import { FUND_SCHEME_CHECK } from './accounts.js';
import { AMOUNT_MISMATCH_SQL, selectDealingPrices } from './dealingPrices.js';
import {
  defineDate,
  defineDecimal,
  defineEnum,
  defineIdentifier,
  defineMonth,
  makeOptional,
} from '../../backoffice/columns/index.js';
import { defineImporter } from '../../backoffice/defineImporter.js';

const UNIT_ADDING_KINDS = TRANSACTION_KINDS.filter((kind) => TRANSACTION_SIGNS[kind] > 0);
const SIGN_SQL = `CASE WHEN kind = ANY ('{${UNIT_ADDING_KINDS}}') THEN 1 ELSE -1 END`;
const LEDGER_COLUMNS = 'account_no, contribution_source, fund_id, date, kind, amount, units';

/**
 * Selects the entries whose sums are the state after the import: stored transactions, staged rows, and previous
 * rows with `sign` reversed. It covers each group of `groupColumns` that has a change matching `changeCondition`.
 */
function selectLedgerEntries(groupColumns, changeCondition) {
  return `
    WITH changes AS NOT MATERIALIZED (
      SELECT row_number, ${LEDGER_COLUMNS}, ${SIGN_SQL} AS sign FROM staged_rows
      UNION ALL
      SELECT row_number, ${LEDGER_COLUMNS}, -(${SIGN_SQL}) FROM previous_rows
    ), changed_groups AS (
      SELECT DISTINCT ${groupColumns} FROM changes
      WHERE ${changeCondition} AND NOT EXISTS (SELECT FROM rejected_rows WHERE account_no = changes.account_no)
    )
    SELECT row_number, ${LEDGER_COLUMNS}, sign FROM changes JOIN changed_groups USING (${groupColumns})
    UNION ALL
    SELECT NULL, ${LEDGER_COLUMNS}, ${SIGN_SQL} FROM transactions JOIN changed_groups USING (${groupColumns})`;
}

/** Reports each row of the relation `failures (row_numbers, date, message)` once, with its value of `column`. */
function selectFailedRows(column) {
  return `
    SELECT DISTINCT ON (row_number) row_number, '${column}', coalesce(staged.${column}, previous.${column}), message
    FROM failures CROSS JOIN unnest(row_numbers) AS row_number
    LEFT JOIN staged_rows staged USING (row_number)
    LEFT JOIN previous_rows previous USING (row_number)
    ORDER BY row_number, failures.date`;
}

const PRICE_CHECK = `
  WITH dealing_prices AS MATERIALIZED (${selectDealingPrices({ transactions: 'staged_rows', prices: 'prices' })})
  SELECT row_number, 'date', date::text,
         format('is outside the price history of fund %s (%s)', fund_id,
                coalesce(first_date || ' to ' || last_date, 'no prices are imported'))
  FROM staged_rows JOIN dealing_prices USING (fund_id, date) WHERE nav IS NULL
  UNION ALL
  SELECT row_number, 'amount', amount::text,
         format('differs from units × price (%s × %s = %s) by more than both 0.5%% and HK$1',
                units, nav, round(units * nav, 2))
  FROM staged_rows JOIN dealing_prices USING (fund_id, date) WHERE ${AMOUNT_MISMATCH_SQL}`;

const IS_SWITCH_SQL = `kind = ANY ('{${SWITCH_KINDS}}')`;

const SWITCH_NET_CHECK = `
  WITH failures AS (
    SELECT array_agg(row_number) FILTER (WHERE row_number IS NOT NULL) AS row_numbers, date,
           format('leaves the %s switches of account %s on %s with a net of %s; they must net to zero within HK$1',
                  contribution_source, account_no, date, sum(sign * amount)) AS message
    FROM (${selectLedgerEntries('account_no, contribution_source, date', IS_SWITCH_SQL)}) entries
    WHERE ${IS_SWITCH_SQL}
    GROUP BY account_no, contribution_source, date HAVING abs(sum(sign * amount)) > 1
  )
  ${selectFailedRows('amount')}`;

const HOLDING_COLUMNS = 'account_no, contribution_source, fund_id';

// A negative balance is attributed to the rows that most recently lowered it.
const NEGATIVE_UNITS_CHECK = `
  WITH entries AS (${selectLedgerEntries(HOLDING_COLUMNS, 'sign < 0')}),
  balances AS (
    SELECT ${HOLDING_COLUMNS}, date, sum(sign * units) OVER holding AS closing_units,
           max(date) FILTER (WHERE row_number IS NOT NULL AND sign < 0) OVER holding AS lowered_date
    FROM entries WINDOW holding AS (PARTITION BY ${HOLDING_COLUMNS} ORDER BY date)
  ), negative_balances AS (
    SELECT DISTINCT ON (${HOLDING_COLUMNS}, lowered_date) * FROM balances
    WHERE closing_units < 0 ORDER BY ${HOLDING_COLUMNS}, lowered_date, date
  ), failures AS (
    SELECT ARRAY[row_number] AS row_numbers, negative.date,
           format('leaves account %s with negative units (%s) of fund %s, source %s, on %s',
                  account_no, closing_units, fund_id, contribution_source, negative.date) AS message
    FROM negative_balances negative JOIN entries USING (${HOLDING_COLUMNS})
    WHERE entries.date = lowered_date AND row_number IS NOT NULL AND sign < 0
  )
  ${selectFailedRows('units')}`;

export const transactionImporter = defineImporter({
  type: 'transactions',
  tableName: 'transactions',
  keyColumns: ['id'],
  columns: {
    id: defineIdentifier(),
    account_no: defineIdentifier(),
    date: defineDate(),
    kind: defineEnum(TRANSACTION_KINDS),
    contribution_source: defineEnum(CONTRIBUTION_SOURCES),
    fund_id: defineIdentifier(),
    amount: defineDecimal({ scale: 2, max: 999_999_999_999 }),
    units: defineDecimal({ scale: 4, max: 999_999_999_999 }),
    contribution_period: makeOptional(defineMonth()),
    switch_ref: makeOptional(defineIdentifier()),
  },
  checks: [FUND_SCHEME_CHECK, PRICE_CHECK, SWITCH_NET_CHECK, NEGATIVE_UNITS_CHECK],
});
