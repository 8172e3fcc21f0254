import { createHmac, randomInt } from 'node:crypto';

import { formatCodeMessage } from './messages.js';
import {
  assertBelowLimits,
  decrementCounter,
  getAddressCounter,
  getCounter,
  incrementCounters,
  resetCounter,
} from './rateLimits.js';
import { getExpiryTime, hashToken } from './tokens.js';
import { runInTransaction } from '../database/pool.js';
import { ApiError } from '../http/ApiError.js';

export const CODE_LIFETIME = { minutes: 5 };

/**
 * @typedef {object} CodeScope What a one-time code is bound to.
 * @property {string} memberId
 * @property {string} token The token of a sign-in attempt, a password link or a session.
 * @property {'signIn' | 'passwordReset' | 'switch' | 'biometricEnrolment'} purpose
 */

// The key is never stored, so a copy of the database is not enough to try the million possible codes.
const hashCode = (code, scope) => createHmac('sha256', scope.token).update(code).digest();

// A reset has its own counters, so that someone who knows the password cannot prevent its replacement.
const getMemberCounter = (name, { memberId, purpose }) =>
  getCounter(name, `${purpose === 'passwordReset' ? 'reset' : 'session'}:${memberId}`);

const getUnusedCodeCounter = (scope) => getMemberCounter('unusedCodesPerMember', scope);

const getScopeCounter = ({ purpose, token }) => getCounter('codeFailuresPerScope', `${purpose}:${token}`);

const getFailureCounters = (scope) => [
  getScopeCounter(scope),
  getMemberCounter('codeFailuresPerMember', scope),
];

export function maskMobile(mobile) {
  return `•••• ${mobile.slice(-4)}`;
}

/** Sends a code that replaces the earlier one of `scope`. A gateway failure leaves the earlier one valid. */
export async function sendOneTimeCode({ pool, clock, smsSender }, scope, language) {
  const now = clock.now();
  await assertBelowLimits(pool, getFailureCounters(scope), now);
  const sendCounters = [getUnusedCodeCounter(scope), getMemberCounter('codesPerMember', scope)];
  await runInTransaction(pool, (client) => incrementCounters(client, sendCounters, { now }));

  const { rows } = await pool.query('SELECT mobile FROM members WHERE id = $1', [scope.memberId]);
  const [{ mobile }] = rows;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const text = formatCodeMessage({ code, purpose: scope.purpose, ...CODE_LIFETIME }, language);
  try {
    await smsSender.send({ to: mobile, text });
  } catch (cause) {
    for (const counter of sendCounters) await decrementCounter(pool, counter);
    throw new ApiError('smsUnavailable', { cause });
  }

  const expiresAt = getExpiryTime(now, CODE_LIFETIME);
  await pool.query(
    `INSERT INTO one_time_codes (scope_hash, purpose, member_id, code_hash, expires_at)
     SELECT $1, $2, id, $3, $4 FROM members WHERE id = $5 AND mobile = $6
     ON CONFLICT (scope_hash, purpose) DO UPDATE SET code_hash = $3, expires_at = $4`,
    [hashToken(scope.token), scope.purpose, hashCode(code, scope), expiresAt, scope.memberId, mobile],
  );
  return { maskedMobile: maskMobile(mobile), expiresAt: expiresAt.toISOString() };
}

/**
 * Deletes the code of `scope` and resolves to null if `otpCode` matches it. Otherwise resolves to a 403
 * ApiError, and the transaction of `client` must commit for the wrong entry to count: see `runVerification`.
 */
export async function consumeOneTimeCode(client, scope, { otpCode, ipAddress, now }) {
  const code = otpCode.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, '');
  if (!/^\d{6}$/.test(code)) return new ApiError('otpMalformed');

  const codeKey = [hashToken(scope.token), scope.purpose];
  const { rows } = await client.query(
    `SELECT code_hash = $3 AS "isCorrect" FROM one_time_codes
     WHERE scope_hash = $1 AND purpose = $2 AND expires_at > $4 FOR UPDATE`,
    [...codeKey, hashCode(code, scope), now],
  );
  if (rows.length === 0) return new ApiError('otpExpired');

  const [{ isCorrect }] = rows;
  const counters = [...getFailureCounters(scope), getAddressCounter('failuresPerAddress', ipAddress)];
  const [remainingEntryCount] = await incrementCounters(client, counters, {
    now,
    increment: isCorrect ? 0 : 1,
  });
  if (!isCorrect && remainingEntryCount > 0) return new ApiError('otpIncorrect');

  await client.query('DELETE FROM one_time_codes WHERE scope_hash = $1 AND purpose = $2', codeKey);
  if (!isCorrect) return new ApiError('otpAttemptsExceeded');
  await resetCounter(client, getScopeCounter(scope));
  await decrementCounter(client, getUnusedCodeCounter(scope));
  return null;
}

/** Like `runInTransaction`, but an ApiError that `callback` returns is thrown after the commit. */
export async function runVerification(pool, callback) {
  const result = await runInTransaction(pool, callback);
  if (result instanceof ApiError) throw result;
  return result;
}
