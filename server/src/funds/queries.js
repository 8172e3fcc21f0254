const SELECT_FUNDS = `
  SELECT funds.*, latest.nav, latest.date AS nav_date, previous.nav AS previous_nav
  FROM funds
  LEFT JOIN LATERAL (
    SELECT date, nav FROM prices WHERE fund_id = funds.id ORDER BY date DESC LIMIT 1
  ) latest ON true
  LEFT JOIN LATERAL (
    SELECT nav FROM prices WHERE fund_id = funds.id ORDER BY date DESC OFFSET 1 LIMIT 1
  ) previous ON true`;

export async function listSchemes(pool) {
  const { rows } = await pool.query('SELECT id, name_en, name_zh FROM schemes ORDER BY id');
  return rows;
}

/** Resolves to every fund's row with its two latest prices, sorted by scheme and English name. */
export async function listFunds(pool) {
  const { rows } = await pool.query(`${SELECT_FUNDS} ORDER BY scheme_id, name_en, id`);
  return rows;
}

/** Resolves to a row of the same shape as those of `listFunds`, or to undefined. */
export async function findFund(pool, fundId) {
  const { rows } = await pool.query(`${SELECT_FUNDS} WHERE id = $1`, [fundId]);
  return rows[0];
}

/** Resolves to the fund's `[{ date, nav }]`, sorted by date, ascending. */
export async function listPrices(pool, fundId) {
  const { rows } = await pool.query('SELECT date, nav FROM prices WHERE fund_id = $1 ORDER BY date', [
    fundId,
  ]);
  return rows;
}
