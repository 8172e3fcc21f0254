import { findDevice } from './queries.js';
import { hashToken } from '../auth/tokens.js';
import { ApiError } from '../http/ApiError.js';

// The minimum length keeps out tokens that are short enough to guess.
const DEVICE_TOKEN_PATTERN = /^[\w-]{32,128}$/;

/** Returns the stored form of the X-Device-Token header. Throws `invalidRequest` if it is absent or malformed. */
export function getDeviceTokenHash(request) {
  const deviceToken = request.get('X-Device-Token') ?? '';
  if (!DEVICE_TOKEN_PATTERN.test(deviceToken)) throw new ApiError('invalidRequest');
  return hashToken(deviceToken);
}

/** Returns middleware that sets `request.device` to `{ id, language, enabledKinds }`, or responds with 403. */
export function requireDevice({ pool, clock }) {
  return async (request, _response, next) => {
    request.device = await findDevice(pool, { tokenHash: getDeviceTokenHash(request), now: clock.now() });
    if (!request.device) throw new ApiError('deviceNotRegistered');
    next();
  };
}
