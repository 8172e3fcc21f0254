import { getLocalisedField } from '@banyan/domain/languages';

import { formatPasswordChangedEmail, formatPasswordLinkEmail } from './messages.js';
import { createPasswordLink } from './passwordReset.js';

const EXPIRING_TABLES = [
  'sessions',
  'sign_in_attempts',
  'authorization_codes',
  'password_links',
  'one_time_codes',
  'biometric_credentials',
  'rate_limits',
];

export async function deleteExpiredCredentials({ pool, clock }) {
  for (const tableName of EXPIRING_TABLES) {
    // Waiting for a row could deadlock with a request that locks several counters.
    await pool.query(
      `DELETE FROM ${tableName}
       WHERE ctid = ANY (ARRAY(SELECT ctid FROM ${tableName} WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED))`,
      [clock.now()],
    );
  }
}

async function findRecipient(pool, { memberId, language }) {
  const { rows } = await pool.query('SELECT email, name_en, name_zh FROM members WHERE id = $1', [memberId]);
  return rows[0] && { email: rows[0].email, name: getLocalisedField(rows[0], 'name', language) };
}

// The job creates the token, so that the queue never stores it.
async function sendPasswordLink({ config, pool, clock, emailSender }, payload) {
  const { memberId, language, expiresAt } = payload;
  const recipient = await findRecipient(pool, payload);
  const minutes = Math.round((new Date(expiresAt) - clock.now()) / 60_000);
  if (!recipient || minutes <= 0) return;
  const { email, name } = recipient;
  const token = await createPasswordLink(pool, { memberId, email, expiresAt });
  const url = `${config.publicUrl}/auth/password?${new URLSearchParams({ token, ui_locales: language })}`;
  await emailSender.send({ to: email, ...formatPasswordLinkEmail({ name, url, minutes }, language) });
}

async function sendPasswordChangedEmail({ pool, emailSender }, payload) {
  const recipient = await findRecipient(pool, payload);
  if (!recipient) return;
  await emailSender.send({ to: recipient.email, ...formatPasswordChangedEmail(recipient, payload.language) });
}

export const AUTH_JOBS = [
  { name: 'deleteExpiredCredentials', schedule: '*/10 * * * *', run: deleteExpiredCredentials },
  { name: 'sendPasswordLink', run: sendPasswordLink },
  { name: 'sendPasswordChangedEmail', run: sendPasswordChangedEmail },
];
