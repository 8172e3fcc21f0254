import { FUND_SCHEME_CHECK } from './accounts.js';
import {
  defineDate,
  defineEnum,
  defineIdentifier,
  makeOptional,
  definePercent,
} from '../../backoffice/columns/index.js';
import { defineImporter } from '../../backoffice/defineImporter.js';

const PERCENT_TOTAL_CHECK = `
  SELECT row_number, 'percent', trim_scale(percent),
         format('is part of a direction (account %s, %s) that sums to %s, not 100',
                account_no, effective_date, trim_scale(total))
  FROM (SELECT *, sum(percent) OVER (PARTITION BY account_no, effective_date) AS total FROM staged_rows) staged
  WHERE total <> 100 AND NOT EXISTS (
    SELECT FROM rejected_rows
    WHERE account_no = staged.account_no AND (effective_date = staged.effective_date OR effective_date IS NULL)
  )`;

const WHOLE_PERCENT_CHECK = `
  SELECT row_number, 'percent', percent, 'must be a whole number unless strategy is dis'
  FROM staged_rows WHERE strategy = 'custom' AND percent <> trunc(percent)`;

const SINGLE_STRATEGY_CHECK = `
  SELECT row_number, 'strategy', strategy, 'differs from another row of the same account and effective date'
  FROM staged_rows WHERE (account_no, effective_date) IN (
    SELECT account_no, effective_date FROM staged_rows GROUP BY 1, 2 HAVING min(strategy) <> max(strategy)
  )`;

const SWITCH_DIRECTION_CHECK = `
  SELECT DISTINCT row_number, 'effective_date', effective_date,
         'is the direction of the completed switch ' || switch_ref || ', which cannot be deleted'
  FROM previous_rows WHERE switch_ref IS NOT NULL`;

const SAME_KEY_SQL =
  '(stored.account_no, stored.effective_date) = (staged.account_no, staged.effective_date)';

async function prepareRows(client, { isDelete, presentColumns }) {
  // A switch that completed during the import would otherwise mix its rows with the file's.
  await client.query('LOCK TABLE directions IN SHARE ROW EXCLUSIVE MODE');
  if (isDelete) return undefined;
  if (!presentColumns.includes('strategy')) {
    // The strategy belongs to the whole direction, so a fund that is new to it takes the stored one too.
    await client.query(`
      UPDATE staged_rows staged SET strategy = stored.strategy
      FROM directions stored WHERE ${SAME_KEY_SQL} AND stored.strategy <> staged.strategy`);
  }
  const { rowCount } = await client.query(`
    DELETE FROM staged_rows staged USING directions stored WHERE ${SAME_KEY_SQL} AND stored.switch_ref IS NOT NULL`);
  return {
    skippedCount: rowCount,
    skipReason: 'a completed switch set the direction of that account and date',
  };
}

export const directionImporter = defineImporter({
  type: 'directions',
  tableName: 'directions',
  keyColumns: ['account_no', 'effective_date'],
  itemColumns: ['fund_id'],
  columns: {
    account_no: defineIdentifier(),
    effective_date: defineDate(),
    fund_id: defineIdentifier(),
    percent: definePercent({ scale: 1 }),
    strategy: makeOptional(defineEnum(['custom', 'dis']), 'custom'),
  },
  prepareRows,
  checks: [FUND_SCHEME_CHECK, PERCENT_TOTAL_CHECK, WHOLE_PERCENT_CHECK, SINGLE_STRATEGY_CHECK],
  deleteChecks: [SWITCH_DIRECTION_CHECK],
});
