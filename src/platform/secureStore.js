import * as SecureStore from 'expo-secure-store';

export const secureStore = {
  getItem: (key) => SecureStore.getItemAsync(key),

  /** With `isReadableWhileLocked`, a background task can read the value on a locked iPhone. */
  setItem: (key, value, { isReadableWhileLocked = false } = {}) =>
    SecureStore.setItemAsync(key, value, {
      keychainAccessible: isReadableWhileLocked
        ? SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
        : SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),

  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
