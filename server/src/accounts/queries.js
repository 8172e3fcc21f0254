import { BUSINESS_TIME_ZONE } from '@banyan/domain/dates';

/**
 * Reads a member, the member's accounts with their yearly summaries and the direction that applies at
 * `now`, and the version of the prices. One statement gives all of them one snapshot.
 */
export async function readMemberAccounts(database, { memberId, now }) {
  const { rows } = await database.query({
    name: 'readMemberAccounts',
    text: `
      SELECT members.name_en, members.name_zh, account_no, scheme_id, type, employer_name,
        (vesting_percent * 100)::integer AS vesting_percent,
        direction.strategy, direction.effective_date, direction.items AS direction,
        (SELECT json_agg(summary ORDER BY year) FROM account_summaries WHERE account_no = accounts.account_no)
          AS summaries,
        (SELECT version FROM data_versions WHERE topic = 'funds') AS price_version
      FROM members
      LEFT JOIN accounts ON member_id = members.id
      LEFT JOIN LATERAL (
        SELECT effective_date, min(strategy) AS strategy,
          json_agg(
            json_build_object('fundId', fund_id, 'percent', trim_scale(percent)::text)
            ORDER BY percent DESC, fund_id
          ) AS items
        FROM directions
        WHERE account_no = accounts.account_no AND percent > 0
          AND effective_date <= ($2::timestamptz AT TIME ZONE $3)::date
        GROUP BY effective_date ORDER BY effective_date DESC LIMIT 1
      ) AS direction ON true
      WHERE members.id = $1
      ORDER BY account_no`,
    values: [memberId, now, BUSINESS_TIME_ZONE],
  });
  return rows;
}

/** Reads all prices of `fundId` as a time series of ten-thousandths of a dollar. */
export async function readPriceSeries(database, fundId) {
  const { rows } = await database.query({
    name: 'readAccountPriceSeries',
    text: `
      SELECT coalesce(json_agg(to_epoch_day(date) ORDER BY date), '[]') AS days,
        coalesce(json_agg((nav * 10000)::bigint ORDER BY date), '[]') AS "values"
      FROM prices WHERE fund_id = $1`,
    values: [fundId],
  });
  return rows[0];
}

export async function isAccountOwner(database, { memberId, accountNo }) {
  const { rowCount } = await database.query({
    name: 'isAccountOwner',
    text: 'SELECT FROM accounts WHERE account_no = $1 AND member_id = $2',
    values: [accountNo, memberId],
  });
  return rowCount > 0;
}

/**
 * Reads up to `limit` groups of a member's transactions, in descending order of the key
 * `[date, accountNo, kind, contributionPeriod or '']`, starting after `cursorKey` where it is given.
 */
export async function readTransactionGroups(database, filters) {
  const { memberId, accountNo, kinds, startDate, endDate, limit, cursorKey = [] } = filters;
  const [cursorDate, cursorAccountNo, cursorKind, cursorPeriod] = cursorKey;
  const { rows } = await database.query({
    name: 'readTransactionGroups',
    text: `
      SELECT account_no, groups.*
      FROM accounts, LATERAL (
        SELECT date, kind, coalesce(contribution_period, '') AS period, sum(amount) AS amount,
          json_agg(
            json_build_object(
              'contributionSource', contribution_source, 'fundId', fund_id,
              'amount', amount::text, 'units', units::text
            )
            ORDER BY fund_id, id
          ) AS parts
        FROM transactions
        WHERE account_no = accounts.account_no
          AND ($3::text[] IS NULL OR kind = ANY ($3))
          AND date BETWEEN coalesce($4::date, '-infinity') AND least($5::date, $7::date, 'infinity')
          AND ($7 IS NULL OR (date, account_no, kind, coalesce(contribution_period, '')) < ($7, $8, $9, $10))
        GROUP BY date, kind, period ORDER BY date DESC, kind DESC, period DESC LIMIT $6
      ) AS groups
      WHERE member_id = $1 AND ($2::text IS NULL OR account_no = $2)
      ORDER BY date DESC, account_no DESC, kind DESC, period DESC LIMIT $6`,
    values: [
      memberId,
      accountNo,
      kinds,
      startDate,
      endDate,
      limit,
      cursorDate,
      cursorAccountNo,
      cursorKind,
      cursorPeriod,
    ],
  });
  return rows;
}
