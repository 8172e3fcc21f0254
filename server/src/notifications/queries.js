/**
 * Inserts or updates a device and resolves to whether it is new. An undefined `memberId` keeps the link, and the
 * linked member's own ID keeps the messages that await the device.
 */
export async function upsertDevice(client, { tokenHash, memberId, language, enabledKinds, now }) {
  const { rows } = await client.query(
    `INSERT INTO devices AS stored
       (token_hash, member_id, linked_after_message_id, language, enabled_kinds, last_seen_at)
     VALUES ($1, $2, nextval('outbox_messages_id_seq'), $3, $4, $5)
     ON CONFLICT (token_hash) DO UPDATE SET
       member_id = coalesce($2, stored.member_id),
       linked_after_message_id = CASE WHEN $2 IS NULL OR $2 = stored.member_id
         THEN stored.linked_after_message_id ELSE excluded.linked_after_message_id END,
       language = $3, enabled_kinds = $4, last_seen_at = $5
     RETURNING xmax = 0 AS "isNew"`,
    [tokenHash, memberId, language, enabledKinds, now],
  );
  return rows[0].isNew;
}

/** Resolves to the device of `tokenHash`, or undefined. Updates its `last_seen_at` at most once a day. */
export async function findDevice(pool, { tokenHash, now }) {
  const { rows } = await pool.query({
    name: 'findDevice',
    text: `WITH seen AS (
             UPDATE devices SET last_seen_at = $2
             WHERE token_hash = $1 AND last_seen_at < $2::timestamptz - interval '1 day'
           )
           SELECT id, language, enabled_kinds AS "enabledKinds" FROM devices WHERE token_hash = $1`,
    values: [tokenHash, now],
  });
  return rows[0];
}

export async function unlinkDevice(pool, tokenHash) {
  await pool.query('UPDATE devices SET member_id = NULL WHERE token_hash = $1', [tokenHash]);
}

export async function listUndeliveredMessages(pool, { deviceId, limit }) {
  const { rows } = await pool.query({
    name: 'listUndeliveredMessages',
    // MATERIALIZED stops the planner from satisfying ORDER BY with a scan of the whole outbox.
    text: `WITH messages AS MATERIALIZED (SELECT * FROM undelivered_messages WHERE device_id = $1)
           SELECT message_id AS id, kind, payload, created_at AS "createdAt"
           FROM messages ORDER BY message_id LIMIT $2`,
    values: [deviceId, limit],
  });
  return rows;
}

export async function acknowledgeMessages(pool, { deviceId, messageIds }) {
  await pool.query(
    `INSERT INTO message_receipts (message_id, device_id)
     SELECT message_id, device_id FROM undelivered_messages
     WHERE device_id = $1 AND message_id = ANY($2) ORDER BY message_id
     ON CONFLICT DO NOTHING`,
    [deviceId, messageIds],
  );
}
