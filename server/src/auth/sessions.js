import { SESSION_IDLE_TIMEOUT_MS, SESSION_REFRESH_INTERVAL_MS } from '@banyan/domain/sessionLimits';

import { generateToken, getExpiryTime, hashToken } from './tokens.js';
import { ApiError } from '../http/ApiError.js';

const IDLE_LIFETIME_MS = SESSION_IDLE_TIMEOUT_MS + SESSION_REFRESH_INTERVAL_MS;
const MAX_LIFETIME_HOURS = 12;

/**
 * Starts a session for `memberId`. `database` is a pool or a client.
 * `codeVerifiedAt` is when the member entered a one-time code for this sign-in, if there was one.
 */
export async function createSession(database, { memberId, now, codeVerifiedAt }) {
  const accessToken = generateToken();
  const expiresAt = getExpiryTime(now, IDLE_LIFETIME_MS);
  await database.query(
    `INSERT INTO sessions (token_hash, member_id, created_at, expires_at, code_verified_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [hashToken(accessToken), memberId, now, expiresAt, codeVerifiedAt],
  );
  return { accessToken, expiresAt: expiresAt.toISOString(), memberId };
}

/** Restarts the idle timeout of a live session. Throws `unauthorised` for any other `tokenHash`. */
export async function extendSession(pool, { tokenHash, now }) {
  const { rows } = await pool.query({
    name: 'extendSession',
    text: `UPDATE sessions SET expires_at = least($3, created_at + make_interval(hours => $4))
           WHERE token_hash = $1 AND expires_at > $2
           RETURNING member_id, expires_at`,
    values: [tokenHash, now, getExpiryTime(now, IDLE_LIFETIME_MS), MAX_LIFETIME_HOURS],
  });
  if (rows.length === 0) throw new ApiError('unauthorised');
  return { expiresAt: rows[0].expires_at.toISOString(), memberId: rows[0].member_id };
}

export async function deleteSession(pool, tokenHash) {
  await pool.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}
