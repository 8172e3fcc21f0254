import { SESSION_IDLE_TIMEOUT_MS, SESSION_REFRESH_INTERVAL_MS } from '@banyan/domain/sessionLimits';

import { activityRecorded, refreshTimeChanged, selectIsMember, selectLastActivityAt } from './sessionSlice';
import { endSession } from './sessionThunks';
import { selectIsOnboarded } from './settingsSlice';
import { accessTokenRejected } from '../services/api';
import { refreshSession } from '../services/authService';

// Limits how often input rewrites the stored session.
const ACTIVITY_RESOLUTION_MS = 1000;

// The absolute value stops a clock that was set back from extending the session indefinitely.
const getIdleTime = (state) => Math.abs(Date.now() - selectLastActivityAt(state));

export const expireIdleSession = () => async (dispatch, getState) => {
  if (selectIsMember(getState()) && getIdleTime(getState()) >= SESSION_IDLE_TIMEOUT_MS) {
    await dispatch(endSession());
  }
};

const extendServerSession = () => async (dispatch, getState, services) => {
  const { lastRefreshAt } = getState().session;
  if (Date.now() - lastRefreshAt < SESSION_REFRESH_INTERVAL_MS) return;
  dispatch(refreshTimeChanged(Date.now()));
  const accessToken = services.credentials.getAccessToken();
  const { error } = await refreshSession(services, accessToken);
  if (!error || accessToken !== services.credentials.getAccessToken()) return;
  dispatch(error.status === 401 ? accessTokenRejected() : refreshTimeChanged(lastRefreshAt));
};

/** Records user input, which is the only thing that keeps a session alive. */
export const recordActivity = () => async (dispatch, getState) => {
  // Timers do not run while the app is suspended, so input can arrive after the timeout.
  await dispatch(expireIdleSession());
  if (!selectIsMember(getState()) || getIdleTime(getState()) < ACTIVITY_RESOLUTION_MS) return;
  dispatch(activityRecorded(Date.now()));
  await dispatch(extendServerSession());
};

/** At launch, resumes the stored session if it has a token and is not idle, and otherwise deletes its remains. */
export const restoreSession =
  () =>
  async (dispatch, getState, { credentials }) => {
    if (!selectIsOnboarded(getState())) await credentials.deleteAll();
    const hasToken = selectIsMember(getState()) && (await credentials.restoreAccessToken());
    await dispatch(hasToken ? expireIdleSession() : endSession());
  };
