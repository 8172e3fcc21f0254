import { addToDate } from '@banyan/domain/dates';
import { range, sum } from 'd3-array';
import fc from 'fast-check';

import { createLedger } from './createLedger';
import { MAX_PAGE_ENTRY_COUNT } from './ledgerPages';
import { createPageStore } from './pageStore';
import { createTestPlatform } from '../../testing/testPlatform';

const ALL_DATES = { startDate: '2000-01-01', endDate: '2099-12-31' };
const KINDS = ['income', 'expense', 'fundBalance'];
const DATES = range(31).map((days) => addToDate('2026-08-31', { days: -days }));
const NEW_ENTRY = {
  id: 'new',
  date: DATES[0],
  kind: 'income',
  amount: '20000',
  category: 'salary',
  note: '',
};

function createEntries(entryCount, { entriesPerDay = 100, note = '' } = {}) {
  return range(entryCount).map((index) => ({
    id: `entry-${index}`,
    date: DATES[1 + Math.floor(index / entriesPerDay)],
    kind: KINDS[index % KINDS.length],
    amount: String(index),
    category: 'salary',
    note,
  }));
}

/** Resolves to a platform that stores `entries` in full pages. */
async function createPlatformWithEntries(entries) {
  const previousPlatform = createTestPlatform();
  const entriesByPage = new Map(
    range(0, entries.length, MAX_PAGE_ENTRY_COUNT).map((index) => [
      {},
      entries.slice(index, index + MAX_PAGE_ENTRY_COUNT),
    ]),
  );
  await createPageStore(previousPlatform).commit([...entriesByPage.keys()], entriesByPage);
  return createTestPlatform({ previousPlatform });
}

async function listAllEntries(ledger, dateRange, cursor = 0) {
  const { items, nextCursor } = await ledger.listEntries(dateRange, cursor);
  return nextCursor === null ? items : [...items, ...(await listAllEntries(ledger, dateRange, nextCursor))];
}

async function expectEntries(ledger, allEntries, dateRange = ALL_DATES) {
  const entries = allEntries.filter(({ date }) => date >= dateRange.startDate && date <= dateRange.endDate);
  const listAmounts = (kind) => entries.filter((entry) => entry.kind === kind).map(({ amount }) => amount);
  expect(JSON.stringify(await listAllEntries(ledger, dateRange))).toBe(JSON.stringify(entries));
  expect(await ledger.getTotals(dateRange)).toEqual({
    income: String(sum(listAmounts('income'))),
    expense: String(sum(listAmounts('expense'))),
    fundBalance: listAmounts('fundBalance')[0] ?? null,
  });
}

/** Applies `operation` to `ledger`, and returns the result of applying it to the plain list `entries`. */
async function applyOperation(ledger, entries, { type, entryIndex, ...fields }) {
  const storedEntry = type === 'add' ? undefined : entries[entryIndex % entries.length];
  const otherEntries = entries.filter((entry) => entry !== storedEntry);
  if (storedEntry && type === 'delete') {
    await ledger.deleteEntry(storedEntry);
    return otherEntries;
  }
  const entry = { ...NEW_ENTRY, ...fields, id: storedEntry?.id ?? fields.id };
  await ledger.saveEntry(entry, storedEntry?.date);
  if (entry.date === storedEntry?.date)
    return entries.map((candidate) => (candidate === storedEntry ? entry : candidate));
  return [entry, ...otherEntries].sort((left, right) => DATES.indexOf(left.date) - DATES.indexOf(right.date));
}

test('any sequence of changes gives the entries and totals of a plain list', async () => {
  const date = fc.constantFrom(...DATES.slice(0, 8));
  const operation = fc.record({
    type: fc.constantFrom('add', 'edit', 'delete'),
    entryIndex: fc.nat(),
    id: fc.uuid(),
    date,
    kind: fc.constantFrom(...KINDS),
    amount: fc.nat(1_000_000).map(String),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0, 1, 251, 750),
      fc.constantFrom(100, 250, 600),
      fc.uniqueArray(operation, { selector: ({ id }) => id, minLength: 5, maxLength: 20 }),
      fc.tuple(date, date),
      async (entryCount, entriesPerDay, operations, dates) => {
        let entries = createEntries(entryCount, { entriesPerDay });
        const platform = await createPlatformWithEntries(entries);
        const ledger = createLedger(platform);
        for (const nextOperation of operations)
          entries = await applyOperation(ledger, entries, nextOperation);
        const [startDate, endDate] = [...dates].sort();
        await expectEntries(ledger, entries, { startDate, endDate });
        await expectEntries(createLedger(platform), entries);
      },
    ),
    { seed: 7, numRuns: 100 },
  );
});

test('a write that stops after any key changes nothing, and a repeated retry applies it once', async () => {
  const entries = createEntries(500);
  const movedEntry = { ...entries.at(-1), date: DATES[0] };
  // The move writes the source page, both halves of the target page, the index and the root.
  for (const writableKeyCount of range(5)) {
    const platform = await createPlatformWithEntries(entries);
    const { items } = platform.storage;
    const setSpy = jest.spyOn(items, 'set').mockImplementation((key, value) => {
      if (setSpy.mock.calls.length > writableKeyCount) throw new Error('disk full');
      Map.prototype.set.call(items, key, value);
    });
    const ledger = createLedger(platform);
    const moveEntry = () => ledger.saveEntry(movedEntry, entries.at(-1).date);
    await expect(moveEntry()).rejects.toThrow('disk full');
    await expectEntries(ledger, entries);
    await expectEntries(createLedger(platform), entries);

    setSpy.mockRestore();
    await Promise.all([moveEntry(), moveEntry()]);
    await expectEntries(createLedger(platform), [movedEntry, ...entries.slice(0, -1)]);
    expect(items.size).toBe(5);
  }
});

test('a root write that rejects but takes effect is not duplicated by a retry', async () => {
  const platform = createTestPlatform();
  platform.storage.setItem.mockImplementationOnce(async (key, value) => {
    platform.storage.items.set(key, value);
    throw new Error('failed to write manifest');
  });
  const ledger = createLedger(platform);
  await expect(ledger.saveEntry(NEW_ENTRY)).rejects.toThrow('failed to write manifest');
  await expectEntries(createLedger(platform), [NEW_ENTRY]);
  await ledger.saveEntry(NEW_ENTRY);
  await expectEntries(createLedger(platform), [NEW_ENTRY]);
});

test('a failure to remove replaced nodes does not fail the save', async () => {
  const entries = createEntries(3);
  const platform = await createPlatformWithEntries(entries);
  platform.storage.multiRemove.mockRejectedValueOnce(new Error('database is locked'));
  await createLedger(platform).saveEntry(NEW_ENTRY);
  await expectEntries(createLedger(platform), [NEW_ENTRY, ...entries]);
});

describe('reads', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['a rejected root', 0, () => Promise.reject(new Error('database is locked')), 'database is locked'],
    ['a root that never arrives', 0, () => new Promise(() => {}), 'exceeded 10000 ms'],
    ['a root of a later version', 0, async () => '{"version":2}', 'received 2'],
    ['a missing index', 1, async () => null, 'is missing'],
    ['a truncated page', 2, async () => '[["entry-0"', 'JSON'],
  ])(
    '%s leads to no write, and the next attempt succeeds',
    async (_name, readIndex, readItem, expectedMessage) => {
      const entries = createEntries(3);
      const platform = await createPlatformWithEntries(entries);
      const { getItem, items } = platform.storage;
      const expectedItems = new Map(items);
      getItem.mockImplementation(async (key) =>
        getItem.mock.calls.length === readIndex + 1 ? readItem() : items.get(key),
      );
      const ledger = createLedger(platform);
      await Promise.all([
        expect(ledger.saveEntry(NEW_ENTRY)).rejects.toThrow(expectedMessage),
        jest.advanceTimersByTimeAsync(10_000),
      ]);
      expect(items).toEqual(expectedItems);

      await ledger.saveEntry(NEW_ENTRY);
      await expectEntries(createLedger(platform), [NEW_ENTRY, ...entries]);
    },
  );

  test('a save waits for a first read that takes 6 s', async () => {
    const entries = createEntries(3);
    const platform = await createPlatformWithEntries(entries);
    const { getItem, items } = platform.storage;
    getItem.mockImplementationOnce(
      (key) => new Promise((resolve) => setTimeout(resolve, 6000, items.get(key))),
    );
    await Promise.all([createLedger(platform).saveEntry(NEW_ENTRY), jest.advanceTimersByTimeAsync(6000)]);
    await expectEntries(createLedger(platform), [NEW_ENTRY, ...entries]);
  });
});

test('goal totals start on the given date, with the latest fund balance of any date', async () => {
  const ledger = createLedger(createTestPlatform());
  const entries = [
    { kind: 'fundBalance', date: '2026-07-01', amount: '1' },
    { kind: 'fundBalance', date: '2026-07-01', amount: '300000' },
    { kind: 'fundBalance', date: '2026-06-30', amount: '2' },
    { kind: 'income', date: '2026-08-14', amount: '5' },
    { kind: 'income', date: '2026-08-15', amount: '0.1' },
    { kind: 'income', date: '2027-01-01', amount: '0.2' },
  ];
  await Promise.all(
    entries.map((fields, index) => ledger.saveEntry({ ...NEW_ENTRY, ...fields, id: String(index) })),
  );
  expect(await ledger.getGoalTotals('2026-08-15')).toEqual({
    income: '0.3',
    expense: '0',
    fundBalance: '300000',
  });
});

test('with 20,000 long entries in one month, opening and saving touch a few values, none above 1 MB', async () => {
  const entries = createEntries(20_000, { entriesPerDay: 700, note: '𨋢'.repeat(200) });
  const platform = await createPlatformWithEntries(entries);
  const { getItem, multiSet, items } = platform.storage;
  const month = { startDate: '2026-08-01', endDate: '2026-08-31' };
  const ledger = createLedger(platform);
  await Promise.all([ledger.listEntries(month), ledger.getTotals(month), ledger.getGoalTotals('2026-08-15')]);
  await ledger.saveEntry(NEW_ENTRY);

  expect(getItem.mock.calls.length).toBeLessThanOrEqual(5);
  expect(multiSet.mock.calls.flat(2)).toHaveLength(3);
  expect(Math.max(...[...items.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(1_000_000);
  await expectEntries(createLedger(platform), [NEW_ENTRY, ...entries]);
});
