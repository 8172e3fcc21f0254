import { addToDate, getBusinessDate } from '@banyan/domain/dates';
import { MAX_ACTIVE_ALERT_COUNT, MAX_ALERT_COUNT, normaliseThreshold } from '@banyan/domain/priceAlerts';

import { runInTransaction } from '../database/pool.js';
import { ApiError } from '../http/ApiError.js';

const NOTIFICATION_RETENTION_DAYS = 30;

const ALERT_COLUMNS = `
  client_id AS id, fund_id AS "fundId", condition, threshold, active,
  (SELECT max(triggered_date) FROM alert_notifications WHERE alert_id = price_alerts.id) AS "lastTriggeredDate"`;

const formatAlert = (row) => ({ ...row, threshold: normaliseThreshold(row.condition, row.threshold) });

export async function listAlerts(pool, deviceId) {
  const { rows } = await pool.query(
    `SELECT ${ALERT_COLUMNS} FROM price_alerts WHERE device_id = $1 ORDER BY price_alerts.id`,
    [deviceId],
  );
  return rows.map(formatAlert);
}

/** Throws if saving the alert would exceed a limit. Locks the device, so concurrent saves are counted in sequence. */
async function assertWithinLimits(client, { deviceId, id, active }) {
  const { rowCount } = await client.query('SELECT FROM devices WHERE id = $1 FOR NO KEY UPDATE', [deviceId]);
  if (rowCount === 0) throw new ApiError('deviceNotRegistered');
  const { rows: otherAlerts } = await client.query(
    'SELECT active FROM price_alerts WHERE device_id = $1 AND client_id <> $2',
    [deviceId, id],
  );
  if (otherAlerts.length >= MAX_ALERT_COUNT) throw new ApiError('alertLimitReached');
  if (active && otherAlerts.filter((alert) => alert.active).length >= MAX_ACTIVE_ALERT_COUNT) {
    throw new ApiError('activeAlertLimitReached');
  }
}

export function saveAlert(pool, { deviceId, id, fundId, condition, threshold, active }) {
  return runInTransaction(pool, async (client) => {
    await assertWithinLimits(client, { deviceId, id, active });
    const { rows } = await client.query(
      `INSERT INTO price_alerts (device_id, client_id, fund_id, condition, threshold, active)
       SELECT $1, $2, id, $4, $5, $6 FROM funds WHERE id = $3
       ON CONFLICT (device_id, client_id) DO UPDATE SET fund_id = $3, condition = $4, threshold = $5, active = $6
       RETURNING ${ALERT_COLUMNS}`,
      [deviceId, id, fundId, condition, normaliseThreshold(condition, threshold), active],
    );
    if (rows.length === 0) throw new ApiError('notFound');
    return formatAlert(rows[0]);
  });
}

export async function deleteAlert(pool, { deviceId, id }) {
  await pool.query('DELETE FROM price_alerts WHERE device_id = $1 AND client_id = $2', [deviceId, id]);
}

/** Deletes old notification records except each alert's latest, which is its `lastTriggeredDate`. */
export async function deleteSupersededNotifications(pool, now) {
  await pool.query(
    `DELETE FROM alert_notifications earlier
     WHERE triggered_date < $1 AND EXISTS (
       SELECT FROM alert_notifications WHERE alert_id = earlier.alert_id AND triggered_date > earlier.triggered_date
     )`,
    [addToDate(getBusinessDate(now), { days: -NOTIFICATION_RETENTION_DAYS })],
  );
}
