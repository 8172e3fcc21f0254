import { findBusinessDay } from './dealingDates.js';
import { IS_PENDING_SQL, lockSwitches, updateSwitches } from './queries.js';
import { defineDate, defineText, makeOptional } from '../backoffice/columns/index.js';
import { defineImporter } from '../backoffice/defineImporter.js';

/** Moves the undealt switches of each new non-dealing day, such as a typhoon closure, to the next business day. */
async function rescheduleSwitches(client, { now }) {
  const { rows } = await client.query('SELECT date FROM non_dealing_days');
  const nonDealingDates = rows.map(({ date }) => date);
  const switches = await lockSwitches(client, `${IS_PENDING_SQL} AND dealing_date = ANY ($1)`, [
    nonDealingDates,
  ]);
  const changes = [];
  for (const { id, dealingDate, isDealt } of switches) {
    if (!isDealt) changes.push({ id, dealing_date: await findBusinessDay(dealingDate, nonDealingDates) });
  }
  await updateSwitches(client, changes, { command: 'import non-dealing-days', now });
}

// A submission reads this table in its transaction. It then either commits first and is rescheduled, or waits
// and sees the new days.
async function lockNonDealingDays(client) {
  await client.query('LOCK TABLE non_dealing_days IN ACCESS EXCLUSIVE MODE');
}

const nonDealingDayImporter = defineImporter({
  type: 'non-dealing-days',
  tableName: 'non_dealing_days',
  keyColumns: ['date'],
  columns: { date: defineDate(), reason: makeOptional(defineText()) },
  prepareRows: lockNonDealingDays,
  afterApply: rescheduleSwitches,
});

export const SWITCH_IMPORTERS = [nonDealingDayImporter];
