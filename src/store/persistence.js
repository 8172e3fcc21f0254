import { createMigrate, getStoredState, persistReducer } from 'redux-persist';

import { STATE_MIGRATIONS } from './stateMigrations';

/**
 * Reads and migrates the stored state of `slice`, then returns its persisting reducer.
 * Left to itself, redux-persist overwrites stored state with the initial state when a read rejects or takes
 * over 5 s. Here the read precedes the reducer, so a failure rejects before anything can be written.
 */
export async function loadPersistedReducer(slice, storage) {
  const migrations = STATE_MIGRATIONS[slice.name] ?? {};
  const version = Math.max(1, ...Object.keys(migrations));
  const config = { key: slice.name, version, storage, timeout: 0 };
  const storedState = await createMigrate(migrations)(await getStoredState(config), version);
  return persistReducer({ ...config, getStoredState: async () => storedState }, slice.reducer);
}
