import { createSerialQueue } from '../utils/serialQueue';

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
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => enqueue(() => writeItem(key, value)),
    retryFailedWrites: () =>
      enqueue(async () => {
        for (const [key, value] of [...failedWrites]) await writeItem(key, value);
      }),
  };
}
