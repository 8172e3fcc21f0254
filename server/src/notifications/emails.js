import { MESSAGE_RENDERERS } from './renderers.js';
import { runInTransaction } from '../database/pool.js';

export const EMAIL_JOB_NAME = 'sendPendingEmails';

/** At the maximum delay, this many attempts span about four days. */
export const MAX_EMAIL_ATTEMPT_COUNT = 1200;
const MAX_RETRY_DELAY_SECONDS = 300;

// A job ends after this many emails, so that a backlog does not starve other jobs of workers.
const EMAILS_PER_JOB = 50;

// The row lock is the claim on an email: unlike a job's lock, it ends with the process that holds it.
// Retry times use the database's clock, as the job queue's do.
const CLAIM_DUE_EMAIL = `
  SELECT * FROM pending_emails email
  WHERE next_attempt_at <= now()
    AND message_id = (SELECT min(message_id) FROM pending_emails WHERE member_id = email.member_id)
  ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED`;

/**
 * Queues the email job if an unclaimed email is due. The job key merges it with a job that is waiting, but not with
 * a locked one, so a job left locked by a killed process delays nothing.
 */
export async function scheduleEmailJob(pool) {
  await pool.query(
    `SELECT graphile_worker.add_job($1, job_key => $1, max_attempts => 1) FROM (${CLAIM_DUE_EMAIL}) email`,
    [EMAIL_JOB_NAME],
  );
}

async function claimDueEmail(client) {
  const { rows } = await client.query(
    `SELECT message.id, message.kind, message.payload, message.created_at AS "createdAt",
       email.attempt_count AS "attemptCount",
       (SELECT to_json(member) FROM (
          SELECT id, name_en, name_zh, members.email, language FROM members WHERE id = message.member_id
        ) member) AS member
     FROM (${CLAIM_DUE_EMAIL}) email JOIN outbox_messages message ON message.id = email.message_id`,
  );
  return rows[0];
}

async function deletePendingEmail(client, { id }) {
  await client.query('DELETE FROM pending_emails WHERE message_id = $1', [id]);
}

async function recordFailure(client, email, { error, logger }) {
  const attemptCount = email.attemptCount + 1;
  const logFields = { err: error, messageId: email.id, attemptCount };
  if (attemptCount >= MAX_EMAIL_ATTEMPT_COUNT) {
    logger.error(logFields, 'email discarded after its last attempt');
    await deletePendingEmail(client, email);
    return;
  }
  logger.warn(logFields, 'email attempt failed');
  await client.query(
    `UPDATE pending_emails
     SET attempt_count = $2, next_attempt_at = clock_timestamp() + make_interval(secs => $3)
     WHERE message_id = $1`,
    [email.id, attemptCount, Math.min(2 ** email.attemptCount, MAX_RETRY_DELAY_SECONDS)],
  );
}

function composeEmail({ id, kind, payload, createdAt, member }, config) {
  return {
    ...MESSAGE_RENDERERS[kind].renderEmail({ payload, member, config }),
    to: member.email,
    // Constant across attempts, so a mailbox can discard the copy that a crash just after sending causes.
    messageId: `<${id}.${createdAt.getTime()}@${new URL(config.publicUrl).hostname}>`,
  };
}

// Emails that the SMTP server accepted and whose rows are not yet deleted. This process does not repeat them
// after a database outage.
const unrecordedMessageIds = new Set();

/** Attempts the email that has been due longest. Resolves to false if none is due or the SMTP server failed. */
async function sendNextEmail({ pool, config, logger, emailSender }) {
  let message;
  const canContinue = await runInTransaction(pool, async (client) => {
    const email = await claimDueEmail(client);
    if (!email) return false;
    try {
      message = composeEmail(email, config);
      if (!unrecordedMessageIds.has(message.messageId)) await emailSender.send(message);
    } catch (error) {
      await recordFailure(client, email, { error, logger });
      // EENVELOPE is nodemailer's code for a rejected address, which says nothing about the next email.
      return error.code === 'EENVELOPE';
    }
    unrecordedMessageIds.add(message.messageId);
    await deletePendingEmail(client, email);
    return true;
  });
  unrecordedMessageIds.delete(message?.messageId);
  return canContinue;
}

/** Sends due emails. An email waits for the earlier emails of its member, and for no others. */
export async function sendPendingEmails(context, _payload, { abortSignal }) {
  for (let emailCount = 0; emailCount < EMAILS_PER_JOB && !abortSignal.aborted; emailCount += 1) {
    if (!(await sendNextEmail(context))) return;
  }
}
