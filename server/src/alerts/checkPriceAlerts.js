import { getBusinessDate } from '@banyan/domain/dates';

const CHECK_ALERTS = `
  WITH newest_prices AS MATERIALIZED (
    SELECT fund.id AS fund_id, newest.date, newest.nav, previous.nav AS previous_nav,
      jsonb_build_object(
        'fundId', fund.id, 'fundName_en', fund.name_en, 'fundName_zh', fund.name_zh,
        'navDate', newest.date, 'nav', newest.nav::text, 'previousNav', previous.nav::text
      ) AS payload
    FROM funds fund
    CROSS JOIN LATERAL (SELECT date, nav FROM prices WHERE fund_id = fund.id ORDER BY date DESC LIMIT 1) newest
    LEFT JOIN LATERAL (
      SELECT nav FROM prices WHERE fund_id = fund.id AND date < newest.date ORDER BY date DESC LIMIT 1
    ) previous ON true
    WHERE fund.id = ANY($1)
  ), matches AS (
    SELECT alert.*, price.date AS price_date
    FROM price_alerts alert JOIN newest_prices price USING (fund_id)
    WHERE alert.active AND CASE alert.condition
      WHEN 'gte' THEN price.nav >= alert.threshold
      WHEN 'lte' THEN price.nav <= alert.threshold
      WHEN 'pctMove' THEN abs(price.nav - price.previous_nav) * 100 > alert.threshold * price.previous_nav
    END
    -- Without the lock, an alert deleted during this statement would fail the import on a foreign key.
    FOR KEY SHARE OF alert SKIP LOCKED
  ), deliverable_matches AS (
    SELECT matches.* FROM matches
    CROSS JOIN LATERAL (SELECT FROM devices WHERE id = matches.device_id FOR KEY SHARE SKIP LOCKED) device
  ), notifications AS (
    INSERT INTO alert_notifications (alert_id, triggered_date, price_date)
    SELECT id, $2, price_date FROM deliverable_matches
    ON CONFLICT DO NOTHING
    RETURNING alert_id
  )
  INSERT INTO outbox_messages (kind, device_id, payload, created_at)
  SELECT 'priceAlert', alert.device_id,
    price.payload || jsonb_build_object(
      'alertId', alert.client_id, 'condition', alert.condition, 'threshold', alert.threshold::text
    ),
    $3
  FROM notifications
  JOIN price_alerts alert ON alert.id = notifications.alert_id
  JOIN newest_prices price USING (fund_id)`;

/**
 * Checks the active alerts of `fundIds` against each fund's newest price and writes a message for each that
 * triggers. `client` is the price import's transaction. Resolves to the number of messages.
 */
export async function checkPriceAlerts(client, { fundIds, now }) {
  // With a million alerts, JIT compilation takes 0.6 s and the default `work_mem` sends the joins to disk.
  await client.query("SET LOCAL jit = off; SET LOCAL work_mem = '64MB'");
  const { rowCount } = await client.query(CHECK_ALERTS, [fundIds, getBusinessDate(now), now]);
  return rowCount;
}
