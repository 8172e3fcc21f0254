import { getExpiryTime, hashToken } from './tokens.js';
import { ApiError } from '../http/ApiError.js';
import { getSubscriberAddress } from '../http/subscriberAddress.js';

/** A counter refuses further events once it has `maxCount` of them within `window` of the first. */
const RATE_LIMITS = {
  passwordFailuresPerMember: { maxCount: 10, window: { minutes: 15 } },
  failuresPerAddress: { maxCount: 100, window: { minutes: 15 } },
  // The window covers the lifetime of a sign-in attempt and of a password link.
  codeFailuresPerScope: { maxCount: 5, window: { minutes: 30 }, errorCode: 'otpAttemptsExceeded' },
  codeFailuresPerMember: { maxCount: 15, window: { hours: 1 } },
  unusedCodesPerMember: { maxCount: 10, window: { minutes: 30 } },
  codesPerMember: { maxCount: 100, window: { hours: 1 } },
  linksPerMember: { maxCount: 5, window: { minutes: 30 } },
  linksPerAddress: { maxCount: 100, window: { minutes: 15 } },
  // Thousands of a mobile carrier's customers can share one address.
  newDevicesPerAddress: { maxCount: 1000, window: { hours: 1 } },
  // These two bound the emails and rows that a member can cause by repeatedly undoing an action.
  seminarCancellationsPerMember: { maxCount: 50, window: { hours: 1 } },
  switchesPerMember: { maxCount: 50, window: { hours: 1 } },
};

/** Identifies the counter of `subject` under the limit `name` of RATE_LIMITS. */
export function getCounter(name, subject) {
  return { name, subjectHash: hashToken(subject), ...RATE_LIMITS[name] };
}

export function getAddressCounter(name, ipAddress) {
  return getCounter(name, getSubscriberAddress(ipAddress));
}

function createLimitError({ errorCode = 'tooManyRequests' }, expiresAt, now) {
  return new ApiError(errorCode, { headers: { 'Retry-After': Math.ceil((expiresAt - now) / 1000) } });
}

/** Throws if any of `counters` has reached its limit. Takes no lock, so it only saves work. */
export async function assertBelowLimits(database, counters, now) {
  for (const counter of counters) {
    const { rows } = await database.query(
      `SELECT expires_at FROM rate_limits
       WHERE name = $1 AND subject_hash = $2 AND expires_at > $3 AND event_count >= $4`,
      [counter.name, counter.subjectHash, now, counter.maxCount],
    );
    if (rows.length > 0) throw createLimitError(counter, rows[0].expires_at, now);
  }
}

/**
 * Adds `increment` to each of `counters`, and throws if one had already reached its limit. The transaction
 * of `client` must then roll back. The counters stay locked until it ends, so concurrent requests are decided
 * in sequence: a correct guess passes `increment: 0`, and is refused like a wrong one once the limit is reached.
 * Resolves to the number of events that each counter still allows.
 */
export async function incrementCounters(client, counters, { now, increment = 1 }) {
  const remainingCounts = [];
  for (const counter of counters) {
    const { rows } = await client.query(
      `INSERT INTO rate_limits AS stored (name, subject_hash, event_count, expires_at)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (name, subject_hash) DO UPDATE SET
         event_count = CASE WHEN stored.expires_at > $5 THEN stored.event_count ELSE 0 END + $3,
         expires_at = CASE WHEN stored.expires_at > $5 AND stored.event_count > 0
                           THEN stored.expires_at ELSE $4 END
       RETURNING event_count AS "eventCount", expires_at AS "expiresAt"`,
      [counter.name, counter.subjectHash, increment, getExpiryTime(now, counter.window), now],
    );
    const [{ eventCount, expiresAt }] = rows;
    if (eventCount - increment >= counter.maxCount) throw createLimitError(counter, expiresAt, now);
    remainingCounts.push(counter.maxCount - eventCount);
  }
  return remainingCounts;
}

export async function decrementCounter(database, { name, subjectHash }) {
  await database.query(
    `UPDATE rate_limits SET event_count = event_count - 1
     WHERE name = $1 AND subject_hash = $2 AND event_count > 0`,
    [name, subjectHash],
  );
}

export async function resetCounter(database, { name, subjectHash }) {
  await database.query('DELETE FROM rate_limits WHERE name = $1 AND subject_hash = $2', [name, subjectHash]);
}
