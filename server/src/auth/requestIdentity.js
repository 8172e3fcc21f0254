import { findAccessToken } from './requireMember.js';
import { getDeviceTokenHash } from '../notifications/requireDevice.js';

/** Returns the stored form of the X-Device-Token header, or null if it is absent. */
export function findDeviceTokenHash(request) {
  return request.get('X-Device-Token') ? getDeviceTokenHash(request) : null;
}

/** Returns the CodeScope for `purpose` of a request that has passed `requireMember`. */
export function getSessionScope(request, purpose) {
  return { memberId: request.memberId, token: findAccessToken(request), purpose };
}
