import { findAccessToken } from './requireMember.js';
import { hashToken } from './tokens.js';

/** Returns the stored form of the X-Device-Token header, or null. */
export function findDeviceTokenHash(request) {
  const deviceToken = request.get('X-Device-Token');
  return deviceToken ? hashToken(deviceToken) : null;
}

/** Returns the CodeScope for `purpose` of a request that has passed `requireMember`. */
export function getSessionScope(request, purpose) {
  return { memberId: request.memberId, token: findAccessToken(request), purpose };
}
