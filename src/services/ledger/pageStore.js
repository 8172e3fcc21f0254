import { calculateTotals, splitPage } from './ledgerPages';

const FORMAT_VERSION = 1;
const ROOT_KEY = 'ledger:root';
const NODE_KEY_PREFIX = 'ledger:node:';
const READ_TIMEOUT_MS = 10_000;

const getNodeKey = (nodeId) => NODE_KEY_PREFIX + nodeId;
const encodeEntry = ({ id, date, kind, amount, category, note }) => [id, date, kind, amount, category, note];
const decodeEntry = ([id, date, kind, amount, category, note]) => ({
  id,
  date,
  kind,
  amount,
  category,
  note,
});

/**
 * Copy-on-write storage of the ledger. The root names an index node, which lists the page nodes, newest first, as
 * `{ id, startDate, endDate, income, expense, fundBalance }`. Calls must not overlap with `commit`.
 *
 * `multiSet` is a transaction on Android only. iOS keeps values of up to 1,024 characters in one atomically
 * replaced manifest, and each longer value in its own file. So nodes are never overwritten, and a change takes
 * effect with the single write of the short root.
 */
export function createPageStore({ storage, crypto }) {
  // Read once: after a failed write, iOS answers reads with the value that it did not store.
  let committedPages = null;

  function readItem(key) {
    let timeoutId;
    const timeout = new Promise((_resolve, reject) => {
      const error = new Error(`reading ${key} exceeded ${READ_TIMEOUT_MS} ms`);
      timeoutId = setTimeout(() => reject(error), READ_TIMEOUT_MS);
    });
    return Promise.race([storage.getItem(key), timeout]).finally(() => clearTimeout(timeoutId));
  }

  async function readNode(nodeId) {
    const json = await readItem(getNodeKey(nodeId));
    if (json === null) throw new Error(`ledger node ${nodeId} is missing`);
    return JSON.parse(json);
  }

  async function readIndex() {
    const root = JSON.parse(await readItem(ROOT_KEY));
    if (root === null) return [];
    if (root.version !== FORMAT_VERSION)
      throw new RangeError(`ledger version must be ${FORMAT_VERSION}, received ${root.version}`);
    return readNode(root.indexId);
  }

  async function removeUnreferencedNodes(referencedIds) {
    const referencedKeys = new Set(referencedIds.map(getNodeKey));
    const keys = (await storage.getAllKeys()).filter(
      (key) => key.startsWith(NODE_KEY_PREFIX) && !referencedKeys.has(key),
    );
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  return {
    listPages: async () => (committedPages ??= await readIndex()),

    readEntries: async (page) => (await readNode(page.id)).map(decodeEntry),

    /** Stores `pages` as the ledger. `entriesByPage` maps each changed page to its new entries. */
    async commit(pages, entriesByPage) {
      const items = [];
      function addNode(value) {
        const nodeId = crypto.generateUuid();
        items.push([getNodeKey(nodeId), JSON.stringify(value)]);
        return nodeId;
      }
      const addPage = (entries) => ({
        id: addNode(entries.map(encodeEntry)),
        startDate: entries.at(-1).date,
        endDate: entries[0].date,
        ...calculateTotals(entries),
      });
      const nextPages = pages.flatMap((page) =>
        entriesByPage.has(page) ? splitPage(entriesByPage.get(page)).map(addPage) : page,
      );
      const indexId = addNode(nextPages);

      await storage.multiSet(items);
      await storage.setItem(ROOT_KEY, JSON.stringify({ version: FORMAT_VERSION, indexId }));
      committedPages = nextPages;
      // The change is stored, and the next commit removes whatever a failure leaves here.
      await removeUnreferencedNodes([indexId, ...nextPages.map((page) => page.id)]).catch(() => {});
    },
  };
}
