import { calculateTotals, findFundBalance, mergeTotals, omitEntry, upsertEntry } from './ledgerPages';
import { createPageStore } from './pageStore';
import { createSerialQueue } from '../../utils/serialQueue';

const MIN_LIST_ENTRY_COUNT = 50;
const MAX_DATE = '9999-12-31';
const EMPTY_PAGE = {};

const isInRange = (date, { startDate, endDate }) => date >= startDate && date <= endDate;

/**
 * The ledger's entries, `{ id, date, kind, amount, category, note }`, ordered by date and then by when they were
 * added, newest first. A `range` is `{ startDate, endDate }`, inclusive. Each method reads only the pages that it
 * needs, and rejects if storage fails.
 */
export function createLedger(platform) {
  const { listPages, readEntries, commit } = createPageStore(platform);
  const enqueue = createSerialQueue();

  const listPagesInRange = async ({ startDate, endDate }) =>
    (await listPages()).filter((page) => page.endDate >= startDate && page.startDate <= endDate);

  const readEntriesInRange = async (page, range) =>
    (await readEntries(page)).filter(({ date }) => isInRange(date, range));

  async function locateEntry({ id, date }) {
    for (const page of await listPagesInRange({ startDate: date, endDate: date })) {
      const entries = await readEntries(page);
      const entry = entries.find((candidate) => candidate.id === id);
      if (entry) return { page, entries, entry };
    }
    return null;
  }

  async function getTotals(range) {
    const getPageTotals = async (page) =>
      isInRange(page.startDate, range) && isInRange(page.endDate, range)
        ? page
        : calculateTotals(await readEntriesInRange(page, range));
    return mergeTotals(await Promise.all((await listPagesInRange(range)).map(getPageTotals)));
  }

  async function getGoalTotals(startDate) {
    const { income, expense } = await getTotals({ startDate, endDate: MAX_DATE });
    return { income, expense, fundBalance: findFundBalance(await listPages()) };
  }

  async function listEntries(range, cursor) {
    const pages = await listPagesInRange(range);
    const items = [];
    let pageIndex = cursor;
    while (pageIndex < pages.length && items.length < MIN_LIST_ENTRY_COUNT)
      items.push(...(await readEntriesInRange(pages[pageIndex++], range)));
    return { items, nextCursor: pageIndex < pages.length ? pageIndex : null };
  }

  async function saveEntry(entry, previousDate) {
    const pages = await listPages();
    if (pages.length === 0) return commit([EMPTY_PAGE], new Map([[EMPTY_PAGE, [entry]]]));

    const entriesByPage = new Map();
    const source = previousDate && (await locateEntry({ id: entry.id, date: previousDate }));
    if (source?.entry.date === entry.date)
      return commit(pages, entriesByPage.set(source.page, upsertEntry(source.entries, entry)));
    if (source) entriesByPage.set(source.page, omitEntry(source.entries, entry));

    const targetPage = pages.find((page) => page.startDate <= entry.date) ?? pages.at(-1);
    const targetEntries = entriesByPage.get(targetPage) ?? (await readEntries(targetPage));
    return commit(pages, entriesByPage.set(targetPage, upsertEntry(targetEntries, entry)));
  }

  async function deleteEntry(entry) {
    const source = await locateEntry(entry);
    if (source) await commit(await listPages(), new Map([[source.page, omitEntry(source.entries, entry)]]));
  }

  return {
    /** Resolves to the entry with `id` and `date`, or null. */
    findEntry: ({ id, date }) => enqueue(async () => (await locateEntry({ id, date }))?.entry ?? null),

    /** Resolves to `{ items, nextCursor }`. `nextCursor` is null after the last entry of `range`. */
    listEntries: (range, cursor = 0) => enqueue(() => listEntries(range, cursor)),

    /** Resolves to the `income`, the `expense` and the latest `fundBalance` (or null) of `range`. */
    getTotals: (range) => enqueue(() => getTotals(range)),

    /** As `getTotals` from `startDate` onwards, but with the latest `fundBalance` of any date. */
    getGoalTotals: (startDate) => enqueue(() => getGoalTotals(startDate)),

    /** Adds `entry`, or replaces the stored entry with its ID, which is dated `previousDate`. It is idempotent. */
    saveEntry: (entry, previousDate) => enqueue(() => saveEntry(entry, previousDate)),

    deleteEntry: (entry) => enqueue(() => deleteEntry(entry)),
  };
}
