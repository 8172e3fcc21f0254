import { identifyMember, lockMember } from './members.js';
import { consumeOneTimeCode, maskMobile, runVerification } from './oneTimeCodes.js';
import { hashPassword } from './passwords.js';
import { getAddressCounter, getCounter, incrementCounters, resetCounter } from './rateLimits.js';
import { generateToken, getExpiryTime, hashToken } from './tokens.js';
import { runInTransaction } from '../database/pool.js';
import { ApiError } from '../http/ApiError.js';

export const LINK_LIFETIME = { minutes: 30 };

// Lower runs first. A member is waiting for these emails, so they overtake bulk notifications.
const EMAIL_JOB_PRIORITY = -10;

// A row of each table can be exchanged for one of a later table, so this order also revokes concurrent exchanges.
const REVOKED_TABLES = [
  'password_links',
  'sign_in_attempts',
  'authorization_codes',
  'biometric_credentials',
  'sessions',
];

async function enqueueEmailJob(client, jobName, payload) {
  await client.query('SELECT FROM graphile_worker.add_job($1, $2, priority => $3)', [
    jobName,
    payload,
    EMAIL_JOB_PRIORITY,
  ]);
}

/** Queues the email with the link. It runs the same statements whether or not `username` is a member's. */
export async function requestPasswordLink({ pool, clock }, { username, ipAddress, language }) {
  const now = clock.now();
  const { member, subject } = await identifyMember(pool, username);
  const counters = [getCounter('linksPerMember', subject), getAddressCounter('linksPerAddress', ipAddress)];
  const expiresAt = getExpiryTime(now, LINK_LIFETIME);
  await runInTransaction(pool, async (client) => {
    await incrementCounters(client, counters, { now });
    await enqueueEmailJob(client, 'sendPasswordLink', { memberId: member?.id, language, expiresAt });
  });
}

/** Resolves to the token of a new link. Earlier links stay valid, because anyone can request one. */
export async function createPasswordLink(pool, { memberId, email, expiresAt }) {
  const token = generateToken();
  await pool.query(
    `INSERT INTO password_links (token_hash, member_id, expires_at)
     SELECT $1, id, $2 FROM members WHERE id = $3 AND email = $4`,
    [hashToken(token), expiresAt, memberId, email],
  );
  return token;
}

/** Resolves to the live link of `token`, which is a CodeScope, or throws `passwordLinkExpired`. */
export async function getPasswordLink({ pool, clock }, token) {
  const { rows } = await pool.query(
    `SELECT id, username, mobile FROM password_links JOIN members ON members.id = member_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [hashToken(token), clock.now()],
  );
  if (rows.length === 0) throw new ApiError('passwordLinkExpired');
  const [{ id, username, mobile }] = rows;
  const identifiers = [id, username].filter(Boolean);
  return { memberId: id, token, purpose: 'passwordReset', maskedMobile: maskMobile(mobile), identifiers };
}

/** Verifies `otpCode`, stores `password` and revokes everything that gave access to the member of `link`. */
export async function setPassword({ pool, clock }, link, { password, otpCode, ipAddress, language }) {
  const { memberId } = link;
  const passwordHash = await hashPassword(password);
  await runVerification(pool, async (client) => {
    await lockMember(client, memberId);
    const refusal = await consumeOneTimeCode(client, link, { otpCode, ipAddress, now: clock.now() });
    if (refusal) return refusal;
    await client.query('UPDATE members SET password_hash = $2 WHERE id = $1', [memberId, passwordHash]);
    for (const tableName of REVOKED_TABLES) {
      await client.query(`DELETE FROM ${tableName} WHERE member_id = $1`, [memberId]);
    }
    await client.query('UPDATE devices SET member_id = NULL WHERE member_id = $1', [memberId]);
    await enqueueEmailJob(client, 'sendPasswordChangedEmail', { memberId, language });
  });
  await resetCounter(pool, getCounter('passwordFailuresPerMember', memberId));
}
