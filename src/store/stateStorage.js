import { createSerialQueue } from '../utils/serialQueue';

const launchKeysByStorage = new WeakMap();

/** After a failed read, AsyncStorage on iOS reports the key as absent. For a key listed at launch, that rejects. */
async function readItem(storage, key) {
  if (!launchKeysByStorage.has(storage)) {
    const keysPromise = storage.getAllKeys();
    launchKeysByStorage.set(storage, keysPromise);
    keysPromise.catch(() => launchKeysByStorage.delete(storage));
  }
  const launchKeys = await launchKeysByStorage.get(storage);
  const value = await storage.getItem(key);
  if (value === null && launchKeys.includes(key))
    throw new Error(`storage lists key=${key} but returned no value`);
  return value;
}

/**
 * Wraps `storage` as redux-persist's storage engine. It keeps the latest value of each key whose write failed,
 * for `retryFailedWrites`, and calls `onStatusChange(hasFailedWrites)` when that set empties or fills.
 */
export function createStateStorage(storage, onStatusChange) {
  const enqueue = createSerialQueue();
  const failedWrites = new Map();

  async function writeItem(key, value) {
    const hadFailedWrites = failedWrites.size > 0;
    try {
      await storage.setItem(key, value);
      failedWrites.delete(key);
    } catch {
      failedWrites.set(key, value);
    }
    const hasFailedWrites = failedWrites.size > 0;
    if (hasFailedWrites !== hadFailedWrites) onStatusChange(hasFailedWrites);
  }

  return {
    getItem: (key) => readItem(storage, key),
    setItem: (key, value) => enqueue(() => writeItem(key, value)),
    retryFailedWrites: () =>
      enqueue(async () => {
        for (const [key, value] of [...failedWrites]) await writeItem(key, value);
      }),
  };
}
