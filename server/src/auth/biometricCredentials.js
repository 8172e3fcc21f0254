import { lockMember } from './members.js';
import { consumeOneTimeCode, runVerification } from './oneTimeCodes.js';
import { createSession } from './sessions.js';
import { generateToken, getExpiryTime, hashToken } from './tokens.js';
import { runInTransaction } from '../database/pool.js';
import { ApiError } from '../http/ApiError.js';

const ENROLMENT_WINDOW = { minutes: 2 };

// Uninstalling the app revokes nothing. The lifetime suits a member who opens it once a year.
const UNUSED_CREDENTIAL_LIFETIME = { days: 400 };

async function verifyEnrolment(client, scope, { otpCode, ipAddress, now }) {
  const { rows } = await client.query('SELECT code_verified_at FROM sessions WHERE token_hash = $1', [
    hashToken(scope.token),
  ]);
  if (rows.length === 0) return new ApiError('unauthorised');
  if (otpCode) return consumeOneTimeCode(client, scope, { otpCode, ipAddress, now });
  const verifiedAt = rows[0].code_verified_at;
  return verifiedAt && now < getExpiryTime(verifiedAt, ENROLMENT_WINDOW) ? null : new ApiError('otpRequired');
}

/** Resolves to a new credential for the device. `scope` is the CodeScope of the member's session. */
export function enrolBiometricCredential({ pool, clock }, scope, { deviceTokenHash, otpCode, ipAddress }) {
  const now = clock.now();
  return runVerification(pool, async (client) => {
    await lockMember(client, scope.memberId);
    const refusal = await verifyEnrolment(client, scope, { otpCode, ipAddress, now });
    if (refusal) return refusal;
    const credential = generateToken();
    await client.query(
      `INSERT INTO biometric_credentials (device_token_hash, member_id, credential_hash, expires_at)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (device_token_hash) DO UPDATE SET member_id = $2, credential_hash = $3, expires_at = $4`,
      [
        deviceTokenHash,
        scope.memberId,
        hashToken(credential),
        getExpiryTime(now, UNUSED_CREDENTIAL_LIFETIME),
      ],
    );
    return credential;
  });
}

/** Extends the device's `credential` and resolves to its member's ID, or to undefined if it is not valid. */
export async function verifyBiometricCredential(client, { deviceTokenHash, credential, now }) {
  const { rows } = await client.query(
    `UPDATE biometric_credentials SET expires_at = $4
     WHERE device_token_hash = $1 AND credential_hash = $2 AND expires_at > $3
     RETURNING member_id`,
    [deviceTokenHash, hashToken(credential), now, getExpiryTime(now, UNUSED_CREDENTIAL_LIFETIME)],
  );
  return rows[0]?.member_id;
}

export function createBiometricSession({ pool, clock }, { deviceTokenHash, credential }) {
  const now = clock.now();
  return runInTransaction(pool, async (client) => {
    const memberId = await verifyBiometricCredential(client, { deviceTokenHash, credential, now });
    if (!memberId) throw new ApiError('biometricRejected');
    return createSession(client, { memberId, now });
  });
}

export async function revokeBiometricCredential(pool, deviceTokenHash) {
  await pool.query('DELETE FROM biometric_credentials WHERE device_token_hash = $1', [deviceTokenHash]);
}
