import { hashToken } from './tokens.js';
import { createBatchQueue } from '../database/batchQueue.js';
import { ApiError } from '../http/ApiError.js';

/** Returns the request's Bearer token, or undefined. */
export function findAccessToken(request) {
  return /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
}

/** Returns the stored form of the request's Bearer token. Throws `unauthorised` where there is none. */
export function getAccessTokenHash(request) {
  const accessToken = findAccessToken(request);
  if (!accessToken) throw new ApiError('unauthorised');
  return hashToken(accessToken);
}

/** Resolves to a map from the hexadecimal form of each of `tokenHashes` that has a live session to its member ID. */
async function findSessionMembers(pool, tokenHashes, now) {
  const { rows } = await pool.query({
    name: 'findSessionMembers',
    // The subquery hides the length of `$1` from the planner, which would otherwise plan every execution anew.
    text: `SELECT encode(token_hash, 'hex'), member_id FROM sessions
           WHERE token_hash = ANY((SELECT $1::bytea[])::bytea[]) AND expires_at > $2`,
    values: [tokenHashes, now],
    rowMode: 'array',
  });
  return new Map(rows);
}

/**
 * Returns middleware that sets `request.memberId` from a live session, or responds with 401. Concurrent requests
 * share one query, which starts after each of them, so an ended session is never accepted.
 */
export function requireMember({ pool, clock }) {
  const enqueueLookup = createBatchQueue((_key, tokenHashes) =>
    findSessionMembers(pool, tokenHashes, clock.now()),
  );
  return async (request, _response, next) => {
    const tokenHash = getAccessTokenHash(request);
    const memberIds = await enqueueLookup('sessions', tokenHash);
    request.memberId = memberIds.get(tokenHash.toString('hex'));
    if (request.memberId === undefined) throw new ApiError('unauthorised');
    next();
  };
}
