import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication');
jest.mock('expo-secure-store');

// The messages of SecureStoreExceptions.swift, and of AuthenticationPrompt.kt and the exceptions that wrap it.
const REJECTIONS = Platform.select({
  ios: [
    ['User canceled the operation.', 'cancelled'],
    ['Authentication failed. Provided passphrase/PIN is incorrect', 'notVerified'],
    ['User interaction is not allowed.', 'notVerified'],
    ['Unable to decode the provided data.', 'invalidated'],
  ],
  android: [
    ['Could not Authenticate the user: User canceled the authentication. 取消', 'cancelled'],
    ['Could not Authenticate the user: Unknown error (code: 5). 指紋操作已取消', 'cancelled'],
    ['Could not Authenticate the user: Lockout. Too many attempts.', 'lockedOut'],
    ['Could not Authenticate the user: Lockout permanent. Too many attempts.', 'lockedOut'],
    ['Could not Authenticate the user: Timeout. Try again.', 'notVerified'],
    ["Could not decrypt the value for key 'biometricCredential' under keychain 'key_v1'.", 'invalidated'],
  ],
});

const PROTECTED_OPTIONS = expect.objectContaining({
  requireAuthentication: true,
  authenticationPrompt: 'Unlock',
});

beforeEach(() => jest.resetAllMocks());

test('the credential is written and read with authentication required', async () => {
  SecureStore.getItemAsync.mockResolvedValue('secret');
  expect(await biometrics.saveCredential('secret', 'Unlock')).toEqual({});
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('biometricCredential', 'secret', PROTECTED_OPTIONS);
  expect(await biometrics.readCredential('Unlock')).toEqual({ credential: 'secret' });
  expect(SecureStore.getItemAsync).toHaveBeenLastCalledWith('biometricCredential', PROTECTED_OPTIONS);
});

test('saving reports a cancellation of the call that prompts on this platform', async () => {
  const promptingMethod = Platform.select({
    ios: SecureStore.getItemAsync,
    android: SecureStore.setItemAsync,
  });
  promptingMethod.mockRejectedValue(new Error(REJECTIONS[0][0]));
  expect(await biometrics.saveCredential('secret', 'Unlock')).toEqual({ failure: 'cancelled' });
});

test('a read that finds nothing is an invalidation', async () => {
  SecureStore.getItemAsync.mockResolvedValue(null);
  expect(await biometrics.readCredential('Unlock')).toEqual({ failure: 'invalidated' });
});

test.each(REJECTIONS)('the rejection "%s" is %s', async (message, failure) => {
  SecureStore.getItemAsync.mockRejectedValue(new Error(message));
  expect(await biometrics.readCredential('Unlock')).toEqual({ failure });
});

test.each([
  ['available', true, true],
  ['notEnrolled', false, true],
  ['unsupported', false, false],
])(
  'the availability is %s for canProtectKey=%s and hasHardware=%s',
  async (availability, canProtectKey, hasHardware) => {
    SecureStore.canUseBiometricAuthentication.mockReturnValue(canProtectKey);
    LocalAuthentication.hasHardwareAsync.mockResolvedValue(hasHardware);
    LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue([
      LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION,
    ]);
    const method = Platform.select({ ios: 'faceId', android: 'generic' });
    expect(await biometrics.getCapability()).toEqual({ availability, method });
  },
);
