import { randomUUID } from 'node:crypto';

import { addToDate } from '@banyan/domain/dates';

const PAGE_ENTRY_COUNT = 200;

/** Entries alternate between these, newest first. */
const ENTRY_TEMPLATES = [
  { kind: 'income', amount: 100, category: 'salary' },
  { kind: 'expense', amount: 40, category: 'food' },
];

const sumAmounts = (entries, kind) =>
  String(entries.reduce((total, entry) => total + (entry.kind === kind ? entry.amount : 0), 0));

/**
 * Returns the storage items of a version 1 ledger whose `entryCount` entries are spread evenly over the
 * `dayCount` days that end on `endDate`. It shares no code with the app, so it also pins the stored format.
 */
export function buildLedgerItems({ entryCount, endDate, dayCount, note = '' }) {
  const dates = Array.from({ length: dayCount }, (_, index) => addToDate(endDate, { days: -index }));
  const entries = Array.from({ length: entryCount }, (_, index) => ({
    ...ENTRY_TEMPLATES[index % ENTRY_TEMPLATES.length],
    date: dates[Math.floor((index * dayCount) / entryCount)],
  }));

  const items = {};
  function addNode(value) {
    const nodeId = randomUUID();
    items[`ledger:node:${nodeId}`] = JSON.stringify(value);
    return nodeId;
  }

  const pages = Array.from({ length: Math.ceil(entryCount / PAGE_ENTRY_COUNT) }, (_, pageIndex) => {
    const pageEntries = entries.slice(pageIndex * PAGE_ENTRY_COUNT, (pageIndex + 1) * PAGE_ENTRY_COUNT);
    return {
      id: addNode(
        pageEntries.map(({ date, kind, amount, category }) => [
          randomUUID(),
          date,
          kind,
          String(amount),
          category,
          note,
        ]),
      ),
      startDate: pageEntries.at(-1).date,
      endDate: pageEntries[0].date,
      income: sumAmounts(pageEntries, 'income'),
      expense: sumAmounts(pageEntries, 'expense'),
      fundBalance: null,
    };
  });
  items['ledger:root'] = JSON.stringify({ version: 1, indexId: addNode(pages) });
  return items;
}
