import { LRUCache } from 'lru-cache';

import { createBatchQueue } from './batchQueue.js';

/** Reads the counter that the `increment_data_version` triggers of `topic` maintain. */
export async function readDataVersion(pool, topic) {
  const { rows } = await pool.query({
    name: 'readDataVersion',
    text: 'SELECT version FROM data_versions WHERE topic = $1',
    values: [topic],
  });
  return rows[0].version;
}

/**
 * Creates an in-process cache of values derived from the tables of `topic`. Every lookup checks the
 * topic's version in PostgreSQL, so the first request after an import is current on every instance.
 */
export function createVersionedCache({ pool, topic, maxEntries }) {
  const entries = new LRUCache({ max: maxEntries });
  const readVersion = createBatchQueue(() => readDataVersion(pool, topic));

  /** As `get`, for a caller whose own query has just read `version` from `data_versions`. */
  function getAtVersion(version, key, loadValue) {
    const cachedEntry = entries.get(key);
    if (cachedEntry?.version === version) return cachedEntry.valuePromise;
    const valuePromise = loadValue();
    entries.set(key, { version, valuePromise });
    valuePromise.catch(() => entries.delete(key));
    return valuePromise;
  }

  return {
    /** Resolves to the cached value of `key`, calling the async `loadValue()` where it is absent or stale. */
    get: async (key, loadValue) => getAtVersion(await readVersion(topic), key, loadValue),
    getAtVersion,
  };
}
