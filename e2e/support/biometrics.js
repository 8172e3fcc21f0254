import { randomBytes } from 'node:crypto';

import { generateToken, hashToken } from '../../server/src/auth/tokens.js';

/** The `storageItems` of a phone with an enrolled fingerprint. Without them, a phone has no biometrics. */
export const BIOMETRIC_PHONE_ITEMS = { 'biometrics:availability': 'available' };

export const CREDENTIAL_STORAGE_KEY = 'secureStore:biometricCredential';

/** Resolves to the options of `app.open` for a session of `member` on a phone with biometric unlock enabled. */
export async function enrolBiometrics(server, member) {
  const deviceToken = randomBytes(32).toString('hex');
  const credential = generateToken();
  await server.pool.query(
    `INSERT INTO biometric_credentials (device_token_hash, member_id, credential_hash, expires_at)
     VALUES ($1, $2, $3, 'infinity')`,
    [hashToken(deviceToken), member.memberId, hashToken(credential)],
  );
  return {
    member,
    slices: { biometrics: { isEnabled: true } },
    storageItems: {
      ...BIOMETRIC_PHONE_ITEMS,
      'secureStore:deviceToken': deviceToken,
      [CREDENTIAL_STORAGE_KEY]: credential,
    },
  };
}

/** Presses the button `buttonName`, and answers the biometric prompt with a match or, if `isCancelled`, cancels it. */
export async function pressWithBiometrics(app, buttonName, { isCancelled = false } = {}) {
  await Promise.all([
    app.page.waitForEvent('dialog').then((prompt) => (isCancelled ? prompt.dismiss() : prompt.accept())),
    app.pressButton(buttonName),
  ]);
}
