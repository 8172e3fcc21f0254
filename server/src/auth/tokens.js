import { createHash, randomBytes } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 digest under which a high-entropy `token` is stored. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest();
}
