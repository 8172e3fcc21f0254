import { getBusinessDate } from '@banyan/domain/dates';
import { changesHoldings } from '@banyan/domain/switchRules';
import { SWITCH_KINDS, TRANSACTION_SIGNS } from '@banyan/domain/transactionKinds';
import Big from 'big.js';

import { listFunds } from '../../server/src/funds/queries.js';
import { listPendingSwitches } from '../../server/src/switches/queries.js';
import { completeSwitches, processSwitches } from '../../server/src/switches/transitions.js';
import { importRows } from '../seed/importRows.js';
import { createUnitLedger } from '../seed/members/unitLedger.js';

const LAUNCH_NAV = 10;

/** Imports the missing prices of `today`, which repeat each fund's last change. Resolves to a Map of all of them. */
async function publishPrices(context, today) {
  const rows = (await listFunds(context.pool))
    .filter((fund) => fund.nav_date !== today)
    .map(({ id, nav, previous_nav: previousNav }) => ({
      fund_id: id,
      date: today,
      nav: previousNav ? Big(nav).times(nav).div(previousNav).toFixed(4) : (nav ?? LAUNCH_NAV),
    }));
  if (rows.length > 0) await importRows(context, 'prices', rows);
  return new Map((await listFunds(context.pool)).map(({ id, nav }) => [id, nav]));
}

/** Omits the switch's own transactions from the opening units, so a repeated run produces the same rows. */
async function buildTransactions(pool, { ref, accountNo, targets, dealingDate: date }, navsByFundId) {
  const { rows: positions } = await pool.query(
    `SELECT contribution_source AS source, fund_id AS "fundId", sum(units * ($3::jsonb ->> kind)::integer) AS units
     FROM transactions WHERE account_no = $1 AND switch_ref IS DISTINCT FROM $2 GROUP BY 1, 2 ORDER BY 1, 2`,
    [accountNo, ref, TRANSACTION_SIGNS],
  );
  const ledger = createUnitLedger(accountNo, (fundId) => navsByFundId.get(fundId));
  for (const { source, fundId, units } of positions) {
    const amount = Big(units).times(navsByFundId.get(fundId));
    ledger.investAmount({ date, kind: 'transferIn', source, amount, percents: { [fundId]: 100 } });
  }
  ledger.rebalanceHoldings(date, Object.fromEntries(targets.map(({ fundId, percent }) => [fundId, percent])));
  return ledger.rows
    .filter(({ kind }) => SWITCH_KINDS.includes(kind))
    .map((row, index) => ({ ...row, id: `${ref}-${index + 1}`, switch_ref: ref }));
}

/**
 * Acts as the provider's registry and its operator: takes every pending switch to Completed through the back
 * office's own transitions and importers. Resolves to the result of `completeSwitches`.
 */
export async function dealPendingSwitches(context) {
  const { pool, clock } = context;
  const today = getBusinessDate(clock.now());
  const refs = (await listPendingSwitches(pool)).map(({ ref }) => ref);
  // The one step that no real registry takes. Advancing the clock instead would store future prices, and a
  // direction that Account does not show until the dealing date.
  await pool.query('UPDATE switches SET dealing_date = $2 WHERE ref = ANY ($1)', [refs, today]);
  await processSwitches(context, refs);

  const rebalances = (await listPendingSwitches(pool, 'Processing')).filter(({ type }) =>
    changesHoldings(type),
  );
  if (rebalances.length > 0) {
    const navsByFundId = await publishPrices(context, today);
    const rows = [];
    for (const rebalance of rebalances)
      rows.push(...(await buildTransactions(pool, rebalance, navsByFundId)));
    if (rows.length > 0) await importRows(context, 'transactions', rows);
  }
  return completeSwitches(context, refs);
}
