import { SESSION_IDLE_TIMEOUT_MS, SESSION_REFRESH_INTERVAL_MS } from '@banyan/domain/sessionLimits';

import { generateToken, hashToken } from './tokens.js';

/** Starts a session for `memberId`. `database` is a pool or a client. */
export async function createSession(database, { memberId, now }) {
  const accessToken = generateToken();
  const expiresAt = new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS + SESSION_REFRESH_INTERVAL_MS);
  await database.query(
    'INSERT INTO sessions (token_hash, member_id, created_at, expires_at) VALUES ($1, $2, $3, $4)',
    [hashToken(accessToken), memberId, now, expiresAt],
  );
  return { accessToken, expiresAt: expiresAt.toISOString(), memberId };
}
