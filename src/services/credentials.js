import { SECURE_KEYS } from '../config/secureKeys';

/** Keeps the access token and the device token in the secure store, and out of the Redux state. */
export function createCredentials({ secureStore, crypto }) {
  let accessToken = null;
  let deviceTokenPromise = null;

  async function loadDeviceToken() {
    const storedToken = await secureStore.getItem(SECURE_KEYS.deviceToken);
    if (storedToken) return storedToken;
    const deviceToken = crypto.generateSecret();
    await secureStore.setItem(SECURE_KEYS.deviceToken, deviceToken, { isReadableWhileLocked: true });
    return deviceToken;
  }

  return {
    getAccessToken: () => accessToken,

    /** Resolves to the stored access token, or to null if there is none or the read fails. */
    async restoreAccessToken() {
      accessToken = await secureStore.getItem(SECURE_KEYS.accessToken).catch(() => null);
      return accessToken;
    },

    /** If the write fails, the session lasts until the app closes. */
    async saveAccessToken(token) {
      accessToken = token;
      await Promise.allSettled([secureStore.setItem(SECURE_KEYS.accessToken, token)]);
    },

    /** If the removal fails, the next launch repeats it. */
    async deleteAccessToken() {
      accessToken = null;
      await Promise.allSettled([secureStore.removeItem(SECURE_KEYS.accessToken)]);
    },

    /** Generates the token on first use. A failed read rejects and never replaces the stored token. */
    getDeviceToken() {
      deviceTokenPromise ??= loadDeviceToken().catch((error) => {
        deviceTokenPromise = null;
        throw error;
      });
      return deviceTokenPromise;
    },

    deleteAll: () => Promise.allSettled(Object.values(SECURE_KEYS).map((key) => secureStore.removeItem(key))),
  };
}
