import { matchLanguage } from '@banyan/domain/languages';
import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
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
  const services = { ...createServices(platform), stateStorage };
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
  await new Promise((resolve) => persistStore(store, null, resolve));

  const language = selectLanguage(store.getState()) ?? matchLanguage(platform.locale.getLanguageTag());
  store.dispatch(languageSelected(language));
  await store.dispatch(restoreSession());
  return store;
}

const storePromises = new WeakMap();

/**
 * Resolves to the store of `platform` with its stored state loaded. The screens and background tasks share it,
 * so each storage key has one writer. It rejects if a read fails, and the next call then tries again.
 */
export function loadStore(platform) {
  if (!storePromises.has(platform)) {
    const storePromise = createStore(platform);
    storePromises.set(platform, storePromise);
    storePromise.catch(() => storePromises.delete(platform));
  }
  return storePromises.get(platform);
}
