import { scheduleEmailJob } from './emails.js';
import { SIGNAL_CHANNEL } from './signalChannel.js';
import { startLoop } from '../startLoop.js';

const POLL_INTERVAL_MS = 200;
const BATCH_SIZE = 5000;

// A NOTIFY payload is limited to 8,000 bytes, and an ID with its separator takes at most 20.
const DEVICES_PER_NOTIFICATION = 350;

// Without SKIP LOCKED, instances dispatch one after another, so emails are queued in ID order.
const DISPATCH_MESSAGES = `
  WITH messages AS (
    UPDATE outbox_messages SET dispatched = true
    WHERE id = ANY(ARRAY(
      SELECT id FROM outbox_messages WHERE NOT dispatched ORDER BY id LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE
    ))
    RETURNING id, member_id, device_id, send_email
  ), emails AS (
    INSERT INTO pending_emails (message_id, member_id) SELECT id, member_id FROM messages WHERE send_email
  ), recipients AS (
    SELECT device_id FROM messages WHERE device_id IS NOT NULL
    UNION
    SELECT devices.id FROM messages JOIN devices USING (member_id)
  )
  SELECT pg_notify('${SIGNAL_CHANNEL}', string_agg(device_id::text, ','))
  FROM (SELECT device_id, row_number() OVER () AS row_index FROM recipients) numbered_recipients
  GROUP BY row_index / ${DEVICES_PER_NOTIFICATION}`;

/**
 * Signals the devices of committed outbox messages and queues their email. Returns `{ stop }`.
 * It polls because a NOTIFY in the writer's transaction would hold a database-wide lock during its commit.
 */
export function startDispatcher({ pool, logger }) {
  return startLoop({ name: 'dispatchMessages', delayMs: POLL_INTERVAL_MS, logger }, async () => {
    await pool.query(DISPATCH_MESSAGES);
    await scheduleEmailJob(pool);
  });
}
