import { isAttending } from '@banyan/domain/seminars';

/** The payload is a snapshot: enough to render an email, and for a phone to correct itself without a session. */
function buildPayload({ id, joinUrl, ...seminar }, event, confirmationCode) {
  const registered = confirmationCode !== null && event !== 'unregistered';
  return {
    ...seminar,
    event,
    seminarId: id,
    registered,
    confirmationCode,
    joinUrl: isAttending({ registered, status: seminar.status }) ? joinUrl : null,
  };
}

/**
 * Writes an outbox message about `event` for each of `participants`, `[{ memberId, confirmationCode }]`, in one
 * statement. `seminar` is a result of `lockSeminar`. Every message also goes by email.
 */
export async function notifyMembers(client, { seminar, event, participants, isSilent, now }) {
  if (participants.length === 0) return;
  const messages = participants.map(({ memberId, confirmationCode }) => ({
    member_id: memberId,
    payload: { ...buildPayload(seminar, event, confirmationCode), isSilent },
  }));
  await client.query({
    name: 'insertSeminarMessages',
    text: `INSERT INTO outbox_messages (kind, member_id, payload, send_email, created_at)
           SELECT 'seminar', member_id, payload, true, $2
           FROM jsonb_to_recordset($1) AS message (member_id text, payload jsonb)`,
    values: [JSON.stringify(messages), now],
  });
}
