/** Every key of the secure store. A new installation deletes them all, because iOS keeps them on uninstall. */
export const SECURE_KEYS = {
  accessToken: 'accessToken',
  deviceToken: 'deviceToken',
  biometricCredential: 'biometricCredential',
  accountCacheKey: 'accountCacheKey',
  memberCacheKey: 'memberCacheKey',
};
