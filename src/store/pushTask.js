import { loadBackgroundStore } from './loadStore';
import { readMessages } from './pushMessages';

/** The background task: delivers messages while the app is not open. Resolves to `{ error }`. */
export async function runPushTask(platform) {
  const store = await loadBackgroundStore(platform);
  return store.dispatch(readMessages());
}
