import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { SECURE_KEYS } from '../config/secureKeys';

const CREDENTIAL_KEY = SECURE_KEYS.biometricCredential;

// On each platform, expo-secure-store gives every outcome of the prompt one error code, so only the message
// distinguishes them. Any other rejection means that the stored value cannot be decrypted.
const PROMPT_FAILURE_PATTERNS = {
  // Android's code 5 is a cancellation by the system, as when the screen locks.
  cancelled: /User canceled|\(code: 5\)/,
  lockedOut: /Lockout/,
  notVerified: /Could not Authenticate the user|Authentication failed|User interaction is not allowed/,
};

function findPromptFailure({ message }) {
  return Object.keys(PROMPT_FAILURE_PATTERNS).find((name) => PROMPT_FAILURE_PATTERNS[name].test(message));
}

const getStoreOptions = (promptMessage) => ({
  requireAuthentication: true,
  authenticationPrompt: promptMessage,
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
});

async function getAvailability() {
  // Unlike isEnrolledAsync, this excludes Android's weak biometrics, which cannot protect a key.
  if (SecureStore.canUseBiometricAuthentication()) return 'available';
  return (await LocalAuthentication.hasHardwareAsync()) ? 'notEnrolled' : 'unsupported';
}

async function getMethod() {
  // Android lists its sensors, but not the one that its prompt will use.
  if (Platform.OS === 'android') return 'generic';
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  return types.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
}

async function readCredential(promptMessage) {
  try {
    // The result is null once the enrolled fingerprints or face have changed.
    const credential = await SecureStore.getItemAsync(CREDENTIAL_KEY, getStoreOptions(promptMessage));
    return credential ? { credential } : { failure: 'invalidated' };
  } catch (error) {
    return { failure: findPromptFailure(error) ?? 'invalidated' };
  }
}

async function saveCredential(credential, promptMessage) {
  try {
    // iOS would otherwise update an existing item, which fails if that item is invalidated.
    await deleteCredential();
    await SecureStore.setItemAsync(CREDENTIAL_KEY, credential, getStoreOptions(promptMessage));
  } catch (error) {
    return { failure: findPromptFailure(error) ?? 'notSaved' };
  }
  // Android prompts on the write. iOS prompts, and asks for permission to use Face ID, only on a read.
  return Platform.OS === 'ios' ? { failure: (await readCredential(promptMessage)).failure } : {};
}

function deleteCredential() {
  return SecureStore.deleteItemAsync(CREDENTIAL_KEY);
}

/**
 * Keeps one credential behind the phone's biometric prompt. Reading and saving never reject: a `failure` is
 * `cancelled`, `lockedOut`, `notVerified`, `notSaved` or, if the credential can never be read again, `invalidated`.
 */
export const biometrics = {
  getCapability: async () => ({ availability: await getAvailability(), method: await getMethod() }),
  readCredential,
  saveCredential,
  deleteCredential,
};
