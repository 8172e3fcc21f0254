/**
 * Writes a message for `memberId` or `deviceId` to the outbox. `client` is the transaction that caused it.
 * Text is rendered on delivery, by the renderer of `kind`, from `payload`.
 * `sendEmail` requires `memberId`.
 */
export async function enqueueMessage(client, { kind, memberId, deviceId, payload, sendEmail = false, now }) {
  await client.query(
    `INSERT INTO outbox_messages (kind, member_id, device_id, payload, send_email, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [kind, memberId, deviceId, payload, sendEmail, now],
  );
}
