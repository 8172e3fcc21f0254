/**
 * Selects, for each fund and date in the relation `transactions`, the last price on or before that date in the
 * relation `prices`. `nav` is null where the date is outside the fund's `first_date` to `last_date`.
 */
export function selectDealingPrices({ transactions, prices }) {
  return `
    WITH histories AS MATERIALIZED (
      SELECT id AS fund_id,
             (SELECT min(date) FROM ${prices} WHERE fund_id = funds.id) AS first_date,
             (SELECT max(date) FROM ${prices} WHERE fund_id = funds.id) AS last_date
      FROM funds
    )
    SELECT fund_id, dealt.date, first_date, last_date, price.date AS price_date, price.nav
    FROM (SELECT DISTINCT fund_id, date FROM ${transactions}) dealt
    JOIN histories USING (fund_id)
    LEFT JOIN LATERAL (
      SELECT date, nav FROM ${prices}
      WHERE fund_id = dealt.fund_id AND date <= dealt.date AND dealt.date BETWEEN first_date AND last_date
      ORDER BY date DESC LIMIT 1
    ) price ON true`;
}

/** SQL condition: `amount` differs from `units` × `nav` by more than both 0.5% and HK$1. */
export const AMOUNT_MISMATCH_SQL = 'abs(amount - units * nav) > greatest(units * nav * 0.005, 1)';
