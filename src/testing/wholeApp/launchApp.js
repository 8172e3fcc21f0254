import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import { renderWithChecks } from './renderWithChecks';
import App from '../../../App';
import { LINK_PREFIX } from '../../config/appIdentity';
import { createNativePlatform } from '../../platform/createNativePlatform';
import { api } from '../../services/api';
import { ledgerApi } from '../../services/ledgerService';
import { loadStore } from '../../store/loadStore';
import { runPushTask } from '../../store/pushTask';
import { sessionStarted } from '../../store/sessionSlice';
import { languageSelected, onboardingCompleted } from '../../store/settingsSlice';

export const SEEDED_API = JSON.parse(process.env.SEEDED_API);

/** A thunk that starts the session of SEEDED_API, as if `grantType` had been exchanged for it. */
export const adoptSession =
  (grantType = 'biometric') =>
  async (dispatch, _getState, { credentials }) => {
    await credentials.saveAccessToken(SEEDED_API.accessToken);
    dispatch(sessionStarted({ memberId: SEEDED_API.memberId, grantType, now: Date.now() }));
  };

let store;

// Cancels the timers of cached queries, and finishes the writes that the next installation must not find.
afterEach(() =>
  store?.dispatch((dispatch, _getState, { flushState }) => {
    [api, ledgerApi].forEach(({ util }) => dispatch(util.resetApiState()));
    return flushState();
  }),
);

/** Renders a new installation at the optional deep link `path`, after dispatching `actions`. */
export async function launchApp(path, { language = 'en', isOnboarded = true, actions = [] } = {}) {
  await AsyncStorage.clear();
  const platform = createNativePlatform();
  platform.backgroundTask.define(() => runPushTask(platform));
  store = await loadStore(platform);
  store.dispatch(languageSelected(language));
  if (isOnboarded) store.dispatch(onboardingCompleted());
  for (const action of actions) await store.dispatch(action);

  Linking.getInitialURL.mockResolvedValue(path && LINK_PREFIX + path);
  renderWithChecks(<App platform={platform} />);
}
