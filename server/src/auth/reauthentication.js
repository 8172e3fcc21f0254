import { verifyBiometricCredential } from './biometricCredentials.js';
import { consumeOneTimeCode } from './oneTimeCodes.js';
import { findDeviceTokenHash, getSessionScope } from './requestIdentity.js';
import { ApiError } from '../http/ApiError.js';

/**
 * Verifies a switch's `reauthentication`, `{ method: 'otp', otpCode }` or `{ method: 'biometric', credential }`,
 * for the member, session and device of `request`, which has passed `requireMember`. Uses only `client`.
 *
 * Resolves to null on success, and the code is consumed only if the transaction commits. Resolves to a 403
 * ApiError on failure, and the transaction must still commit, so that the wrong entry counts. Call it before
 * the transaction writes anything, and return the refusal to `runVerification` (oneTimeCodes.js), which
 * commits and then throws it. Rejects with an ApiError past a rate limit.
 *
 * @example
 * await runVerification(pool, async (client) => {
 *   const refusal = await verifyReauthentication(client, request, { reauthentication, now });
 *   if (refusal) return refusal;
 *   return insertInstruction(client, instruction);
 * });
 */
export async function verifyReauthentication(client, request, { reauthentication, now }) {
  const { method, otpCode, credential } = reauthentication;
  if (method === 'otp') {
    return consumeOneTimeCode(client, getSessionScope(request, 'switch'), {
      otpCode,
      ipAddress: request.ip,
      now,
    });
  }
  const deviceTokenHash = findDeviceTokenHash(request);
  const memberId = await verifyBiometricCredential(client, { deviceTokenHash, credential, now });
  return memberId === request.memberId ? null : new ApiError('biometricRejected');
}
