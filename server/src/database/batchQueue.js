/**
 * Returns `enqueue(key, item)`, which resolves to the result of a `processBatch(key, items)` that includes `item`
 * and starts after the call. One batch per `key` runs at a time; the items that arrive meanwhile form the next.
 */
export function createBatchQueue(processBatch) {
  const latestBatches = new Map();

  function appendBatch(key, previousBatch) {
    const batch = { items: [], isStarted: false };
    async function startBatch() {
      batch.isStarted = true;
      try {
        return await processBatch(key, batch.items);
      } finally {
        if (latestBatches.get(key) === batch) latestBatches.delete(key);
      }
    }
    batch.resultPromise = Promise.resolve(previousBatch?.resultPromise).then(startBatch, startBatch);
    latestBatches.set(key, batch);
    return batch;
  }

  return function enqueue(key, item) {
    const latestBatch = latestBatches.get(key);
    const batch = latestBatch?.isStarted === false ? latestBatch : appendBatch(key, latestBatch);
    batch.items.push(item);
    return batch.resultPromise;
  };
}
