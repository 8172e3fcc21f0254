// A direction that was scheduled after the dealing date, by the default strategy's de-risking or through this
// same rule, would undo the switch. It is overwritten, not deleted, because `switch_ref` then protects its key
// from a repeated import.
const SELECT_REPLACED_KEYS = `
  SELECT id AS switch_id, account_no, dealing_date AS effective_date FROM switches WHERE id = ANY ($1)
  UNION
  SELECT id, account_no, effective_date FROM switches JOIN directions USING (account_no)
  WHERE id = ANY ($1) AND effective_date > dealing_date AND (strategy = 'dis' OR switch_ref IS NOT NULL)`;

const KEYS_SQL = 'json_to_recordset($1) AS keys (switch_id bigint, account_no text, effective_date date)';

/** Makes the targets of `switchIds` their accounts' directions, and audits the directions that they replace. */
export async function writeSwitchDirections(client, switchIds, { command, now }) {
  const { rows: keys } = await client.query(SELECT_REPLACED_KEYS, [switchIds]);
  const keysJson = JSON.stringify(keys);
  await client.query(
    `WITH deleted AS (
       DELETE FROM directions
       WHERE (account_no, effective_date) IN (SELECT account_no, effective_date FROM ${KEYS_SQL}) RETURNING *
     )
     INSERT INTO audit_entries (recorded_at, command, table_name, row_key, old_values)
     SELECT $3, $2, 'directions', jsonb_build_object('account_no', account_no, 'effective_date', effective_date),
       jsonb_agg(deleted)
     FROM deleted GROUP BY account_no, effective_date`,
    [keysJson, command, now],
  );
  await client.query(
    `INSERT INTO directions (account_no, effective_date, fund_id, percent, switch_ref)
     SELECT keys.account_no, effective_date, fund_id, percent, ref
     FROM ${KEYS_SQL} JOIN switch_targets USING (switch_id) JOIN switches ON switches.id = switch_id`,
    [keysJson],
  );
}
