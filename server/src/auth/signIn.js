import { consumeOneTimeCode, maskMobile, runVerification, sendOneTimeCode } from './oneTimeCodes.js';
import { createSession } from './sessions.js';
import { generateToken, getExpiryTime, hashToken } from './tokens.js';
import { ApiError } from '../http/ApiError.js';

const ATTEMPT_LIFETIME = { minutes: 15 };
const AUTHORIZATION_CODE_LIFETIME = { minutes: 1 };

/** Sends a code to a member whose password was correct. Resolves to the attempt, which is a CodeScope. */
export async function startSignInAttempt(context, { memberId, redirectUri, codeChallenge, language }) {
  const scope = { memberId, token: generateToken(), purpose: 'signIn' };
  const expiresAt = getExpiryTime(context.clock.now(), ATTEMPT_LIFETIME);
  await context.pool.query(
    `INSERT INTO sign_in_attempts (token_hash, member_id, redirect_uri, code_challenge, expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [hashToken(scope.token), memberId, redirectUri, codeChallenge, expiresAt],
  );
  const { maskedMobile } = await sendOneTimeCode(context, scope, language);
  return { ...scope, maskedMobile };
}

/** Resolves to the live attempt that was started with the same parameters, or throws `invalidGrant`. */
export async function getSignInAttempt({ pool, clock }, { token, redirectUri, codeChallenge }) {
  const { rows } = await pool.query(
    `SELECT member_id, mobile FROM sign_in_attempts JOIN members ON members.id = member_id
     WHERE token_hash = $1 AND redirect_uri = $2 AND code_challenge = $3 AND expires_at > $4`,
    [hashToken(token), redirectUri, codeChallenge, clock.now()],
  );
  if (rows.length === 0) throw new ApiError('invalidGrant');
  return { memberId: rows[0].member_id, token, purpose: 'signIn', maskedMobile: maskMobile(rows[0].mobile) };
}

/** Verifies `otpCode`, ends `attempt` and resolves to an authorization code. */
export function completeSignInAttempt({ pool, clock }, attempt, { otpCode, ipAddress }) {
  const now = clock.now();
  return runVerification(pool, async (client) => {
    const refusal = await consumeOneTimeCode(client, attempt, { otpCode, ipAddress, now });
    if (refusal) return refusal;
    const code = generateToken();
    const { rowCount } = await client.query(
      `WITH attempt AS (DELETE FROM sign_in_attempts WHERE token_hash = $1 RETURNING *)
       INSERT INTO authorization_codes (code_hash, member_id, redirect_uri, code_challenge, created_at, expires_at)
       SELECT $2, member_id, redirect_uri, code_challenge, $3, $4 FROM attempt`,
      [hashToken(attempt.token), hashToken(code), now, getExpiryTime(now, AUTHORIZATION_CODE_LIFETIME)],
    );
    return rowCount === 1 ? code : new ApiError('invalidGrant');
  });
}

/** Exchanges an authorization code for a session. A failed exchange also consumes the code. */
export function redeemAuthorizationCode({ pool, clock }, { code, codeVerifier, redirectUri }) {
  const now = clock.now();
  return runVerification(pool, async (client) => {
    const { rows } = await client.query(
      `DELETE FROM authorization_codes WHERE code_hash = $1
       RETURNING member_id, created_at, code_challenge = $2 AND redirect_uri = $3 AND expires_at > $4 AS is_valid`,
      [hashToken(code), hashToken(codeVerifier).toString('base64url'), redirectUri, now],
    );
    if (!rows[0]?.is_valid) return new ApiError('invalidGrant');
    return createSession(client, { memberId: rows[0].member_id, now, codeVerifiedAt: rows[0].created_at });
  });
}
