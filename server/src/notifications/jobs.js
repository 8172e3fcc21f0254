import { EMAIL_JOB_NAME, sendPendingEmails } from './emails.js';
import { deleteSupersededNotifications } from '../alerts/queries.js';

const DELIVERED_MESSAGE_RETENTION = '1 day';
const UNDELIVERED_MESSAGE_RETENTION = '30 days';
const UNUSED_DEVICE_RETENTION = '30 days';
const DEVICE_RETENTION = '18 months';

/** A device with no member and no alerts expires sooner, because `PUT /devices` restores all that it had. */
async function deleteUnseenDevices(pool, now) {
  await pool.query(
    `DELETE FROM devices
     WHERE last_seen_at < $1::timestamptz - CASE
       WHEN member_id IS NULL AND NOT EXISTS (SELECT FROM price_alerts WHERE device_id = devices.id)
       THEN $2::interval ELSE $3::interval END`,
    [now, UNUSED_DEVICE_RETENTION, DEVICE_RETENTION],
  );
}

async function deleteOldMessages(pool, now) {
  await pool.query(
    `DELETE FROM outbox_messages message
     WHERE dispatched AND created_at < $1::timestamptz - $2::interval
       AND NOT EXISTS (SELECT FROM pending_emails WHERE message_id = message.id)
       AND (created_at < $1::timestamptz - $3::interval
         OR NOT EXISTS (SELECT FROM undelivered_messages WHERE message_id = message.id))`,
    [now, DELIVERED_MESSAGE_RETENTION, UNDELIVERED_MESSAGE_RETENTION],
  );
}

export async function deleteExpiredNotificationData({ pool, clock }) {
  await deleteUnseenDevices(pool, clock.now());
  await deleteOldMessages(pool, clock.now());
  await deleteSupersededNotifications(pool, clock.now());
}

export const NOTIFICATION_JOBS = [
  { name: EMAIL_JOB_NAME, run: sendPendingEmails },
  // 03:30 in Hong Kong.
  { name: 'deleteExpiredNotificationData', schedule: '30 19 * * *', run: deleteExpiredNotificationData },
];
