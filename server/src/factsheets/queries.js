const SELECT_FACTSHEETS = `
  SELECT fund_id, date, language, document_name, byte_count, page_number, fund_size,
         trim_scale(expense_ratio) AS expense_ratio,
         EXISTS (
           SELECT FROM factsheets other
           WHERE other.document_name = factsheets.document_name AND other.fund_id <> factsheets.fund_id
         ) AS is_scheme_wide
  FROM factsheets`;

/** Resolves to the rows of every fund's newest edition, English first. */
export async function listLatestFactsheets(pool) {
  const { rows } = await pool.query(`
    ${SELECT_FACTSHEETS}
    WHERE (fund_id, date) IN (SELECT fund_id, max(date) FROM factsheets GROUP BY fund_id) ORDER BY language`);
  return rows;
}

/** Resolves to the rows of all of a fund's editions, newest first and English first. */
export async function listFactsheets(pool, fundId) {
  const { rows } = await pool.query(`${SELECT_FACTSHEETS} WHERE fund_id = $1 ORDER BY date DESC, language`, [
    fundId,
  ]);
  return rows;
}

/** Resolves to the rows of both sections of an edition, largest first. */
export async function listHoldings(pool, fundId, date) {
  const { rows } = await pool.query(
    `SELECT section, name_en, name_zh, percent FROM factsheet_holdings
     WHERE fund_id = $1 AND date = $2 ORDER BY percent DESC, name_en`,
    [fundId, date],
  );
  return rows;
}
