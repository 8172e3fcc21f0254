import { createHash, randomBytes } from 'node:crypto';

import { Duration } from 'luxon';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 digest under which a high-entropy `token` is stored. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest();
}

/** `lifetime` is milliseconds or a Luxon duration such as `{ minutes: 5 }`. */
export function getExpiryTime(now, lifetime) {
  return new Date(now.getTime() + Duration.fromDurationLike(lifetime).toMillis());
}
