import {
  memberRemoved,
  selectMemberId,
  sessionEnded,
  sessionStarted,
  signOutPendingChanged,
} from './sessionSlice';
import { onboardingCompleted, selectLanguage } from './settingsSlice';
import { api } from '../services/api';
import {
  checkAvailability,
  createSession,
  requestAuthorization,
  revokeSession,
} from '../services/authService';

/** Ends the session on the phone and deletes the account data, in memory and in storage. */
export const endSession =
  () =>
  async (dispatch, _getState, { credentials, responseCache }) => {
    const deletions = [credentials.deleteAccessToken(), responseCache.clear('account')];
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
    await Promise.all(deletions);
  };

const removeMember =
  () =>
  async (dispatch, _getState, { responseCache }) => {
    const deletion = responseCache.clear('member');
    dispatch(memberRemoved());
    dispatch(api.util.resetApiState());
    await deletion;
  };

/** Reports a pending sign-out to the server. Resolves to `{ error }`; without an error none is pending. */
export const confirmSignOut =
  (accessToken = null) =>
  async (dispatch, getState, services) => {
    if (!getState().session.isSignOutPending) return {};
    const { error } = await revokeSession(services, accessToken);
    if (!error) dispatch(signOutPendingChanged(false));
    return { error };
  };

/** Deletes the member's data at once. Offline, the server learns of it on the next connection. */
export const signOut =
  () =>
  async (dispatch, _getState, { credentials }) => {
    const accessToken = credentials.getAccessToken();
    dispatch(signOutPendingChanged(true));
    await Promise.all([
      dispatch(endSession()),
      dispatch(removeMember()),
      dispatch(confirmSignOut(accessToken)),
    ]);
  };

/** Exchanges `grant`, a body of `POST /auth/session`, for a session. Resolves to `{ error }`. */
export const startSession = (grant) => async (dispatch, getState, services) => {
  // Confirmed later, an earlier sign-out would revoke what this session sets up on the device.
  const signOutResult = await dispatch(confirmSignOut());
  if (signOutResult.error) return signOutResult;

  const { data: session, error } = await createSession(services, grant, selectLanguage(getState()));
  if (error) return { error };

  const previousMemberId = selectMemberId(getState());
  if (previousMemberId && previousMemberId !== session.memberId) await dispatch(removeMember());
  await services.credentials.saveAccessToken(session.accessToken);
  dispatch(onboardingCompleted());
  dispatch(sessionStarted({ memberId: session.memberId, grantType: grant.grantType, now: Date.now() }));
  return {};
};

/** Signs in on the hosted page. Resolves to `{ error }`; closing the page is not an error. */
export const signIn = () => async (dispatch, getState, services) => {
  const language = selectLanguage(getState());
  // The system browser does not report a page that fails to load.
  const { error } = await checkAvailability(services, language);
  if (error) return { error };
  try {
    const grant = await requestAuthorization(services, language);
    return grant ? dispatch(startSession(grant)) : {};
  } catch {
    return { error: { code: 'signInFailed' } };
  }
};
