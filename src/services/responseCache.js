import { SECURE_KEYS } from '../config/secureKeys';
import { createSerialQueue } from '../utils/serialQueue';

const INDEX_KEY = 'cache:index';
const MAX_ENTRY_BYTES = 900_000;
const MAX_TOTAL_BYTES = 3_000_000;
const MAX_ENTRY_COUNT = 300;

/**
 * `public` entries are plain text. `account` and `member` entries are encrypted; `account` is cleared when a
 * session ends, and `member` on sign-out or another member's sign-in.
 */
const ENCRYPTION_KEY_NAMES = { account: SECURE_KEYS.accountCacheKey, member: SECURE_KEYS.memberCacheKey };

const getStorageKey = ({ key }) => `cache:entry:${key}`;

/** Returns the entries past the limits. `index` is newest first; pinned entries are evicted last. */
function findEvictedEntries(index) {
  const entriesByPriority = [
    ...index.filter((entry) => entry.isPinned),
    ...index.filter((entry) => !entry.isPinned),
  ];
  let totalBytes = 0;
  return entriesByPriority.filter((entry, entryIndex) => {
    totalBytes += entry.byteCount;
    return totalBytes > MAX_TOTAL_BYTES || entryIndex >= MAX_ENTRY_COUNT;
  });
}

/** A bounded store of API responses for offline use. A failure of the cache is a miss: no method rejects. */
export function createResponseCache({ storage, secureStore, crypto }) {
  const enqueue = createSerialQueue();
  let index = null;

  function runOperation(operation) {
    return enqueue(async () => {
      index ??= JSON.parse(await storage.getItem(INDEX_KEY)) ?? [];
      return operation();
    }).catch(() => null);
  }

  async function saveIndex(entries, removedEntries) {
    await Promise.all(removedEntries.map((entry) => storage.removeItem(getStorageKey(entry))));
    index = entries.filter((entry) => !removedEntries.includes(entry));
    await storage.setItem(INDEX_KEY, JSON.stringify(index));
  }

  async function loadEncryptionKey(scope) {
    const storedKey = await secureStore.getItem(ENCRYPTION_KEY_NAMES[scope]);
    if (storedKey) return storedKey;
    const encryptionKey = crypto.generateSecret();
    // The background task updates the stored seminar registrations, which are the `member` scope.
    await secureStore.setItem(ENCRYPTION_KEY_NAMES[scope], encryptionKey, {
      isReadableWhileLocked: scope === 'member',
    });
    return encryptionKey;
  }

  async function readEntry(key) {
    const entry = index.find((candidate) => candidate.key === key);
    if (!entry) return null;
    const text = await storage.getItem(getStorageKey(entry));
    if (entry.scope === 'public') return JSON.parse(text);
    return JSON.parse(await crypto.decryptText(text, await loadEncryptionKey(entry.scope)));
  }

  async function writeEntry(key, value, { scope, isPinned }) {
    const json = JSON.stringify(value);
    const text = scope === 'public' ? json : await crypto.encryptText(json, await loadEncryptionKey(scope));
    const entry = { key, scope, isPinned, byteCount: new TextEncoder().encode(text).length };
    const entries = [entry, ...index.filter((candidate) => candidate.key !== key)];
    if (entry.byteCount > MAX_ENTRY_BYTES) return saveIndex(entries, [entry]);
    // The index is written first, so an interruption cannot leave an entry that eviction does not know of.
    await saveIndex(entries, findEvictedEntries(entries));
    await storage.setItem(getStorageKey(entry), text);
  }

  return {
    read: (key) => runOperation(() => readEntry(key)),
    write: (key, value, policy) => runOperation(() => writeEntry(key, value, policy)),

    /** Deletes the key and the entries of an encrypted `scope`. Either deletion alone makes them unreadable. */
    clear: (scope) =>
      Promise.allSettled([
        enqueue(() => secureStore.removeItem(ENCRYPTION_KEY_NAMES[scope])),
        runOperation(() =>
          saveIndex(
            index,
            index.filter((entry) => entry.scope === scope),
          ),
        ),
      ]),
  };
}
