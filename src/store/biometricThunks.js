import { biometricsDisabled, biometricsEnabled } from './biometricsSlice';
import { startSession } from './sessionThunks';
import { selectLanguage } from './settingsSlice';
import { i18n } from '../locales';
import { accessTokenRejected } from '../services/api';
import { issueCredential, revokeCredential } from '../services/biometricService';

/** Converts a `failure` of the biometrics adapter to `{ isCancelled: true }` or `{ error }`. */
function describeFailure(failure) {
  if (failure === 'cancelled') return { isCancelled: true };
  return { error: { code: failure, reason: i18n.t(`biometrics.failures.${failure}`) } };
}

/** Never rejects: a credential that remains is not read again, and the next enrolment replaces it. */
export function deleteStoredCredential({ platform }) {
  return Promise.allSettled([platform.biometrics.deleteCredential()]);
}

/** Works offline: without the phone's copy, nothing can present a credential that the server still holds. */
export const disableBiometrics = () => async (dispatch, _getState, services) => {
  dispatch(biometricsDisabled());
  revokeCredential(services);
  await deleteStoredCredential(services);
};

/** Enrols the phone. Resolves to `{}`, `{ isCancelled: true }` or `{ error }`, such as `otpRequired`. */
export const enableBiometrics =
  ({ otpCode, promptMessage }) =>
  async (dispatch, getState, services) => {
    const accessToken = services.credentials.getAccessToken();
    const hasSessionChanged = () => accessToken !== services.credentials.getAccessToken();

    const { data, error } = await issueCredential(services, otpCode, selectLanguage(getState()));
    if (hasSessionChanged()) return { isCancelled: true };
    if (error?.status === 401) dispatch(accessTokenRejected());
    if (error) return { error };

    const { failure } = await services.platform.biometrics.saveCredential(data.credential, promptMessage);
    if (failure || hasSessionChanged()) {
      await dispatch(disableBiometrics());
      return describeFailure(failure ?? 'cancelled');
    }
    dispatch(biometricsEnabled());
    return {};
  };

/** Shows the prompt. Resolves to `{ credential }`, `{ isCancelled: true }` or `{ error }`. */
export const readBiometricCredential =
  (promptMessage) =>
  async (dispatch, _getState, { platform }) => {
    const { credential, failure } = await platform.biometrics.readCredential(promptMessage);
    if (failure === 'invalidated') await dispatch(disableBiometrics());
    return failure ? describeFailure(failure) : { credential };
  };

/** Starts a session with the credential. Resolves to `{ error }`; cancelling the prompt is not an error. */
export const unlockWithBiometrics = (promptMessage) => async (dispatch) => {
  const { credential, error } = await dispatch(readBiometricCredential(promptMessage));
  if (!credential) return { error };
  const result = await dispatch(startSession({ grantType: 'biometric', credential }));
  if (result.error?.code === 'biometricRejected') await dispatch(disableBiometrics());
  return result;
};
