import { secureStore } from './secureStore';
import { SECURE_KEYS } from '../../src/config/secureKeys';

const CREDENTIAL_KEY = SECURE_KEYS.biometricCredential;

// An automated browser has no biometrics by default, so that its sign-ins are not followed by the offer.
const getAvailability = () =>
  localStorage.getItem('biometrics:availability') ?? (navigator.webdriver ? 'unsupported' : 'available');

const showPrompt = (promptMessage) =>
  window.confirm(`${promptMessage}\n\nA phone shows its biometric prompt here. OK is a match.`);

/** Stand-in for the biometric prompt. Deleting the stored credential simulates a change of fingerprints. */
export const biometrics = {
  getCapability: async () => ({ availability: getAvailability(), method: 'generic' }),

  async readCredential(promptMessage) {
    const credential = await secureStore.getItem(CREDENTIAL_KEY);
    if (!credential) return { failure: 'invalidated' };
    return showPrompt(promptMessage) ? { credential } : { failure: 'cancelled' };
  },

  async saveCredential(credential, promptMessage) {
    if (!showPrompt(promptMessage)) return { failure: 'cancelled' };
    await secureStore.setItem(CREDENTIAL_KEY, credential);
    return {};
  },

  deleteCredential: () => secureStore.removeItem(CREDENTIAL_KEY),
};
