import { BUSINESS_TIME_ZONE } from '@banyan/domain/dates';
import { omitZeroPercents } from '@banyan/domain/switchRules';

// A literal, so that the planner can use the partial index `switches_pending_account`.
export const IS_PENDING_SQL = `status IN ('Submitted', 'Processing')`;

const SWITCH_COLUMNS = `
  switches.id, ref, switches.member_id AS "memberId", account_no AS "accountNo", accounts.type AS "accountType",
  switches.type, status, submitted_at AS "submittedAt", dealing_date AS "dealingDate", reason_en, reason_zh,
  (SELECT json_agg(json_build_object('fundId', fund_id, 'percent', percent) ORDER BY percent DESC, fund_id)
   FROM switch_targets WHERE switch_id = switches.id) AS targets`;

const SWITCH_TABLES = 'switches JOIN accounts USING (account_no)';

const SELECT_MEMBER_SWITCHES = `SELECT ${SWITCH_COLUMNS} FROM ${SWITCH_TABLES} WHERE switches.member_id = $1`;

/** Reads up to `limit` of a member's switches, newest first, with an ID below `cursor` where it is given. */
export async function listMemberSwitches(database, { memberId, pendingOnly, cursor, limit }) {
  const { rows } = await database.query({
    name: 'listMemberSwitches',
    text: `${SELECT_MEMBER_SWITCHES} AND (NOT $2 OR ${IS_PENDING_SQL}) AND ($3::bigint IS NULL OR switches.id < $3)
           ORDER BY switches.id DESC LIMIT $4`,
    values: [memberId, pendingOnly, cursor, limit],
  });
  return rows;
}

export async function findSwitchByRef(database, { memberId, ref }) {
  const { rows } = await database.query({
    name: 'findSwitchByRef',
    text: `${SELECT_MEMBER_SWITCHES} AND ref = $2`,
    values: [memberId, ref],
  });
  return rows[0];
}

export async function findSwitchByIdempotencyKey(database, { memberId, idempotencyKey }) {
  const { rows } = await database.query({
    name: 'findSwitchByIdempotencyKey',
    text: `${SELECT_MEMBER_SWITCHES} AND idempotency_key = $2`,
    values: [memberId, idempotencyKey],
  });
  return rows[0];
}

/** Reads every member's pending switches, oldest first: all of them, or those in `status`. */
export async function listPendingSwitches(database, status) {
  const { rows } = await database.query(
    `SELECT ${SWITCH_COLUMNS} FROM ${SWITCH_TABLES}
     WHERE ${IS_PENDING_SQL} AND status = coalesce($1, status) ORDER BY switches.id`,
    [status],
  );
  return rows;
}

/**
 * Locks and reads the switches that match the SQL `condition`. Each also has `isDealt` (its transactions are
 * imported), `accountMemberId` and `foreignFundIds` (its targets that are outside the account's scheme).
 */
export async function lockSwitches(client, condition, values) {
  const { rows } = await client.query(
    `SELECT ${SWITCH_COLUMNS}, accounts.member_id AS "accountMemberId",
       (SELECT count(DISTINCT kind) = 2 FROM transactions
        WHERE switch_ref = ref AND account_no = accounts.account_no AND kind IN ('switchIn', 'switchOut'))
         AS "isDealt",
       ARRAY(SELECT fund_id FROM switch_targets JOIN funds ON funds.id = fund_id
             WHERE switch_id = switches.id AND funds.scheme_id <> accounts.scheme_id) AS "foreignFundIds"
     FROM ${SWITCH_TABLES} WHERE ${condition} ORDER BY switches.id FOR NO KEY UPDATE OF switches`,
    values,
  );
  return rows;
}

/** Reads what a new instruction for `accountNo` depends on, beyond the account's own figures. */
export async function readSwitchConstraints(database, { accountNo, now }) {
  const { rows } = await database.query({
    name: 'readSwitchConstraints',
    text: `
      SELECT ARRAY(SELECT id FROM funds JOIN accounts USING (scheme_id) WHERE account_no = $1) AS "schemeFundIds",
        EXISTS (SELECT FROM switches WHERE account_no = $1 AND ${IS_PENDING_SQL}) AS "hasPendingSwitch",
        ARRAY(SELECT date FROM non_dealing_days WHERE date >= ($2::timestamptz AT TIME ZONE $3)::date)
          AS "nonDealingDates"`,
    values: [accountNo, now, BUSINESS_TIME_ZONE],
  });
  return rows[0];
}

/** Resolves to `{ ref, status, dealingDate }`. */
export async function insertSwitch(client, instruction, { memberId, idempotencyKey, dealingDate, now }) {
  const { accountNo, type, targets, reauthentication } = instruction;
  const targetsJson = JSON.stringify(omitZeroPercents(targets), ['fundId', 'percent']);
  const { rows } = await client.query({
    name: 'insertSwitch',
    text: `
      WITH inserted AS (
        INSERT INTO switches
          (member_id, idempotency_key, account_no, type, reauthentication_method, submitted_at, dealing_date)
        VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *
      ), inserted_targets AS (
        INSERT INTO switch_targets (switch_id, fund_id, percent)
        SELECT id, "fundId", percent FROM inserted, json_to_recordset($8) AS target ("fundId" text, percent smallint)
      )
      SELECT ref, status, dealing_date AS "dealingDate" FROM inserted`,
    values: [
      memberId,
      idempotencyKey,
      accountNo,
      type,
      reauthentication.method,
      now,
      dealingDate,
      targetsJson,
    ],
  });
  return rows[0];
}

/**
 * Applies `changes`, `[{ id, status?, dealing_date?, reason_en?, reason_zh? }]`, to switches that `client` has
 * locked. Each gets an audit entry under `command` and a message, which also goes by email unless it only
 * announces that processing has started.
 */
export async function updateSwitches(client, changes, { command, now }) {
  await client.query(
    `WITH updated AS (
       UPDATE switches SET status = coalesce(change.status, previous.status),
         dealing_date = coalesce(change.dealing_date, previous.dealing_date),
         reason_en = change.reason_en, reason_zh = change.reason_zh
       FROM json_populate_recordset(null::switches, $1) change JOIN switches previous USING (id)
       WHERE switches.id = change.id
       RETURNING switches.*, change.status IS NULL AS is_rescheduled,
         to_jsonb(previous) AS old_values, to_jsonb(switches) AS new_values
     ), audited AS (
       INSERT INTO audit_entries (recorded_at, command, table_name, row_key, old_values, new_values)
       SELECT $3, $2, 'switches', jsonb_build_object('ref', ref), old_values, new_values FROM updated
     )
     INSERT INTO outbox_messages (kind, member_id, payload, send_email, created_at)
     SELECT 'switch', member_id,
       jsonb_build_object(
         'switchRef', ref, 'status', status, 'dealingDate', dealing_date, 'isRescheduled', is_rescheduled
       ),
       is_rescheduled OR status <> 'Processing', $3
     FROM updated`,
    [JSON.stringify(changes), command, now],
  );
}
