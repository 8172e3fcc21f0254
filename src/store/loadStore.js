import { matchLanguage } from '@banyan/domain/languages';
import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';

import { LISTENERS } from './listeners';
import { loadPersistedReducer } from './persistence';
import { restoreSession } from './sessionExpiry';
import { languageSelected, selectLanguage } from './settingsSlice';
import { PERSISTED_SLICES, TRANSIENT_SLICES } from './slices';
import { createStateStorage } from './stateStorage';
import { writeStatusChanged } from './storageStatusSlice';
import { api } from '../services/api';
import { createServices } from '../services/createServices';
import { ledgerApi } from '../services/ledgerService';

async function createStore(platform) {
  const stateStorage = createStateStorage(platform.storage, (hasFailedWrites) =>
    store.dispatch(writeStatusChanged(hasFailedWrites)),
  );
  const persistedReducers = await Promise.all(
    PERSISTED_SLICES.map(async (slice) => ({
      [slice.name]: await loadPersistedReducer(slice, stateStorage),
    })),
  );
  const services = {
    ...createServices(platform),
    stateStorage,
    flushState: () => persistor.flush(),
  };
  const listenerMiddleware = createListenerMiddleware({ extra: services });
  LISTENERS.forEach((listener) => listenerMiddleware.startListening(listener));

  const store = configureStore({
    reducer: combineSlices(api, ledgerApi, ...TRANSIENT_SLICES, ...persistedReducers),
    // The development checks traverse whole price histories on each action, and reject redux-persist's actions.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware, ledgerApi.middleware),
  });
  let persistor;
  await new Promise((resolve) => (persistor = persistStore(store, null, resolve)));

  const language = selectLanguage(store.getState()) ?? matchLanguage(platform.locale.getLanguageTag());
  store.dispatch(languageSelected(language));
  return store;
}

/** Caches the promise of `load(platform)` unless it rejects. */
function memoiseByPlatform(load) {
  const promises = new WeakMap();
  return (platform) => {
    if (!promises.has(platform)) {
      const promise = load(platform);
      promises.set(platform, promise);
      promise.catch(() => promises.delete(platform));
    }
    return promises.get(platform);
  };
}

async function waitForForeground() {
  if (AppState.currentState !== 'background') return;
  await new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/**
 * As `loadStore`, without restoring the session. A locked iPhone cannot read the access token, so restoring it
 * there would end a live session.
 */
export const loadBackgroundStore = memoiseByPlatform(createStore);

/**
 * Resolves to the store of `platform` with its stored state and session loaded. The screens and background tasks
 * share it, so each storage key has one writer. It rejects if a read fails, and the next call then tries again.
 */
export const loadStore = memoiseByPlatform(async (platform) => {
  const store = await loadBackgroundStore(platform);
  // iOS also mounts the root component when it launches the app for a background task.
  await waitForForeground();
  await store.dispatch(restoreSession());
  return store;
});
