import { hashToken } from './tokens.js';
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

/** Returns middleware that sets `request.memberId` from a live session, or responds with 401. */
export function requireMember({ pool, clock }) {
  return async (request, _response, next) => {
    const { rows } = await pool.query({
      name: 'findSessionMember',
      text: 'SELECT member_id FROM sessions WHERE token_hash = $1 AND expires_at > $2',
      values: [getAccessTokenHash(request), clock.now()],
    });
    if (rows.length === 0) throw new ApiError('unauthorised');
    request.memberId = rows[0].member_id;
    next();
  };
}
